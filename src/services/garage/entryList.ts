import { type GarageEntry, MAX_ENTRY_COUNT } from './garageEntry';

export type SaveRefusal = 'duplicate' | 'full';

/** A removed entry. Its position counts from the end, because new entries are prepended. */
export interface Removal {
  entry: GarageEntry;
  olderEntryCount: number;
}

export function findSaveRefusal(entries: GarageEntry[], id: string): SaveRefusal | null {
  if (entries.some((entry) => entry.id === id)) return 'duplicate';
  return entries.length >= MAX_ENTRY_COUNT ? 'full' : null;
}

export function describeRemoval(entries: GarageEntry[], id: string): Removal | null {
  const index = entries.findIndex((entry) => entry.id === id);
  const entry = entries[index];
  return entry ? { entry, olderEntryCount: entries.length - 1 - index } : null;
}

/** Replaces a copy that was saved again meanwhile, and may exceed MAX_ENTRY_COUNT: Undo loses nothing. */
function undoRemoval(entries: GarageEntry[], { entry, olderEntryCount }: Removal): GarageEntry[] {
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  const index = Math.max(0, otherEntries.length - olderEntryCount);
  return [...otherEntries.slice(0, index), entry, ...otherEntries.slice(index)];
}

/** `removals` are in the order in which they were made. */
export function undoRemovals(entries: GarageEntry[], removals: Removal[]): GarageEntry[] {
  return removals.reduceRight(undoRemoval, entries);
}
