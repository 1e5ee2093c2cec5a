import type { Schemas } from '../../api/types';
import type { GarageEntry } from './garageEntry';

/** Returns `entry` with the count of `response`, or `entry` itself if `response` adds nothing. */
export function applyRecallCheck(
  entry: GarageEntry,
  { isModelMatched, recalls, fetchedAt }: Schemas['RecallsResponse'],
): GarageEntry {
  if (!isModelMatched) return entry;
  const checkedAt = new Date(fetchedAt).toISOString();
  const hasRisen = entry.lastRecallCount !== null && recalls.length > entry.lastRecallCount;
  // An older copy must not lower the count: the next check would then flag a known recall as new.
  if (!hasRisen && entry.lastCheckedAt !== null && checkedAt <= entry.lastCheckedAt) return entry;
  return {
    ...entry,
    lastRecallCount: recalls.length,
    lastCheckedAt: checkedAt,
    hasNewRecall: entry.hasNewRecall || hasRisen,
  };
}

/** Clears the flag, unless `shownRecalls` is an older list that lacks the new recall. */
export function acknowledgeRecalls(
  entry: GarageEntry,
  shownRecalls: Schemas['RecallsResponse'],
): GarageEntry {
  const isNewRecallShown = shownRecalls.recalls.length >= (entry.lastRecallCount ?? 0);
  return entry.hasNewRecall && isNewRecallShown ? { ...entry, hasNewRecall: false } : entry;
}
