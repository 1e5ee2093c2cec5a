import { t } from '../i18n';
import type { Removal } from '../services/garage/entryList';
import { formatVehicleTitle } from '../services/vehicle/vehicleText';
import { removeGarageEntry, restoreGarageEntries } from './garageStore';
import { isToastShown, showToast, type ToastMessage } from './toastStore';

let lastUndoOffer: { toast: ToastMessage; removals: Removal[] } | null = null;

function offerUndo(removals: Removal[], title: string): void {
  async function undoRemovals(): Promise<void> {
    if (!(await restoreGarageEntries(removals))) offerUndo(removals, title);
  }
  const toast = {
    message: t('garage.removed', { count: removals.length, title }),
    action: { label: t('common.undo'), onPress: undoRemovals },
  };
  lastUndoOffer = { toast, removals };
  showToast(toast);
}

/** Removals that are made while an Undo is on screen join it, so that it restores them all. */
export async function removeEntryWithUndo(id: string): Promise<void> {
  const removal = await removeGarageEntry(id);
  if (!removal) return;
  const earlierRemovals =
    lastUndoOffer && isToastShown(lastUndoOffer.toast) ? lastUndoOffer.removals : [];
  offerUndo([...earlierRemovals, removal], formatVehicleTitle(removal.entry.query));
}
