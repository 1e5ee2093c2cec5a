import { z } from 'zod';
import { buildLenientArraySchema } from '../services/storage/versionedValue';
import { createPersistedStore } from './createPersistedStore';

const checklistSchema = z.object({
  checkedItemIdsByVehicleId: z.record(z.string(), z.array(z.string())),
});

/** One car's invalid ticks do not cost the others theirs. */
const salvageSchema = z.object({
  checkedItemIdsByVehicleId: z.record(z.string(), buildLenientArraySchema(z.string()).catch([])),
});

export const checklistStore = createPersistedStore<z.infer<typeof checklistSchema>>(
  { key: 'lotlantern.checklists', version: 1, schema: checklistSchema, salvageSchema },
  { checkedItemIdsByVehicleId: {} },
);

const NO_ITEM_IDS: string[] = [];

export function useCheckedItemIds(vehicleId: string): string[] {
  return checklistStore.useStore(
    (state) => state.checkedItemIdsByVehicleId[vehicleId] ?? NO_ITEM_IDS,
  );
}

export function toggleChecklistItem(vehicleId: string, itemId: string): Promise<boolean> {
  return checklistStore.update(({ checkedItemIdsByVehicleId }) => {
    const itemIds = checkedItemIdsByVehicleId[vehicleId] ?? [];
    return {
      checkedItemIdsByVehicleId: {
        ...checkedItemIdsByVehicleId,
        [vehicleId]: itemIds.includes(itemId)
          ? itemIds.filter((id) => id !== itemId)
          : [...itemIds, itemId],
      },
    };
  });
}
