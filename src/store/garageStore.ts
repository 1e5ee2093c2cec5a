import { z } from 'zod';
import { buildReportResources } from '../api/report';
import type { Schemas } from '../api/types';
import {
  describeRemoval,
  findSaveRefusal,
  type Removal,
  type SaveRefusal,
  undoRemovals,
} from '../services/garage/entryList';
import {
  applyVinDecode,
  buildGarageEntry,
  type EntryDetails,
  type GarageEntry,
  garageEntrySchema,
  type Offer,
} from '../services/garage/garageEntry';
import { acknowledgeRecalls, applyRecallCheck } from '../services/garage/recallCheck';
import { buildLenientArraySchema } from '../services/storage/versionedValue';
import type { VehicleQuery } from '../services/vehicle/vehicleQuery';
import { createPersistedStore } from './createPersistedStore';

/** `entries` are newest first. */
export const garageStore = createPersistedStore<{ entries: GarageEntry[] }>(
  {
    key: 'lotlantern.garage',
    version: 1,
    schema: z.object({ entries: z.array(garageEntrySchema) }),
    salvageSchema: z.object({ entries: buildLenientArraySchema(garageEntrySchema) }),
  },
  { entries: [] },
);

export const useGarage = garageStore.useStore;

export function useGarageEntry(id: string): GarageEntry | undefined {
  return useGarage(({ entries }) => entries.find((entry) => entry.id === id));
}

/** The keys of the saved cars' responses in the device cache. */
export function getSavedResponseKeys(): Set<string> {
  const resources = useGarage
    .getState()
    .entries.flatMap(({ query }) => buildReportResources(query));
  return new Set(resources.map(({ url }) => url));
}

export async function addGarageEntry(
  query: VehicleQuery,
  offer: Offer = {},
): Promise<'saved' | 'failed' | SaveRefusal> {
  const entry = buildGarageEntry(query, offer);
  let refusal: SaveRefusal | null = null;
  const isStored = await garageStore.update((state) => {
    refusal = findSaveRefusal(state.entries, entry.id);
    return refusal ? state : { entries: [entry, ...state.entries] };
  });
  return isStored ? (refusal ?? 'saved') : 'failed';
}

/** Returns what `restoreGarageEntries` needs, or null if nothing was removed. */
export async function removeGarageEntry(id: string): Promise<Removal | null> {
  let removal: Removal | null = null;
  const isStored = await garageStore.update((state) => {
    removal = describeRemoval(state.entries, id);
    return removal ? { entries: state.entries.filter((entry) => entry.id !== id) } : state;
  });
  return isStored ? removal : null;
}

export function restoreGarageEntries(removals: Removal[]): Promise<boolean> {
  return garageStore.update(({ entries }) => ({ entries: undoRemovals(entries, removals) }));
}

/** The other entries keep their identity, so that their rows do not render again. */
function updateEntry(id: string, reduce: (entry: GarageEntry) => GarageEntry): Promise<boolean> {
  return garageStore.update((state) => {
    const entries = state.entries.map((entry) => (entry.id === id ? reduce(entry) : entry));
    return entries.some((entry, index) => entry !== state.entries[index]) ? { entries } : state;
  });
}

export function updateEntryDetails(id: string, details: EntryDetails): Promise<boolean> {
  return updateEntry(id, (entry) => ({ ...entry, ...details }));
}

export function recordVinDecode(id: string, decodedQuery: VehicleQuery): Promise<boolean> {
  return updateEntry(id, (entry) => applyVinDecode(entry, decodedQuery));
}

export function recordRecallCheck(
  id: string,
  response: Schemas['RecallsResponse'],
): Promise<boolean> {
  return updateEntry(id, (entry) => applyRecallCheck(entry, response));
}

export function markRecallsSeen(
  id: string,
  shownRecalls: Schemas['RecallsResponse'],
): Promise<boolean> {
  return updateEntry(id, (entry) => acknowledgeRecalls(entry, shownRecalls));
}
