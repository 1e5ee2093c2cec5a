import { toApiError } from '../api/ApiError';
import type { Resource } from '../api/resource';
import { findOldestDate } from '../utils/collections';
import { downloadResource } from './resourceQuery';
import type { Services } from './useServices';

const PRICE_STALE_TIME_MS = 5 * 60 * 1000;

/** How often a screen that stays open reloads its prices. */
export const PRICE_REFETCH_INTERVAL_MS = 30 * 60 * 1000;

/** A response with the time of its download. */
export interface Snapshot<Payload> {
  payload: Payload;
  fetchedAt: string;
  /** The download failed, and this is the device's copy. */
  isSavedCopy: boolean;
}

/**
 * Unlike a report, a price can change within the day, so the device's copy is only a fallback.
 * A 404 has no fallback: the copy would show a car that is no longer for sale.
 */
export async function loadSnapshot<Payload extends object>(
  services: Services,
  resource: Resource<Payload>,
): Promise<Snapshot<Payload>> {
  try {
    const payload = await downloadResource(services, resource);
    return { payload, fetchedAt: new Date().toISOString(), isSavedCopy: false };
  } catch (error) {
    if (toApiError(error).kind === 'not_found') throw error;
    const record = await services.responseCache.read<Payload>(resource.url).catch(console.warn);
    if (!record) throw error;
    return { payload: record.payload, fetchedAt: record.fetchedAt, isSavedCopy: true };
  }
}

export function getStaleTime(snapshots: Snapshot<unknown>[]): number {
  return snapshots.some(({ isSavedCopy }) => isSavedCopy) ? 0 : PRICE_STALE_TIME_MS;
}

/** The date for "Saved on", which is that of the oldest snapshot, or null if all are live. */
export function getSavedAt(snapshots: Snapshot<unknown>[], canRefresh: boolean): string | null {
  const savedSnapshots = snapshots.filter(({ isSavedCopy }) => isSavedCopy || !canRefresh);
  return findOldestDate(savedSnapshots.map(({ fetchedAt }) => fetchedAt));
}
