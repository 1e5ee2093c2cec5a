import { useQuery } from '@tanstack/react-query';
import { type ApiError, toApiError } from '../api/ApiError';
import type { Resource } from '../api/resource';
import { findOldestDate } from '../utils/collections';
import { buildResourceQuery, getFetchedAt, isExpired } from './resourceQuery';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

export type ResourceState<Data> = { retry: () => void } & (
  | { status: 'loading'; data?: never }
  | { status: 'failed'; data?: never; error: ApiError }
  | {
      status: 'ready';
      data: Data;
      isRefreshing: boolean;
      /** The date for "Saved on": set when offline, after a failed refresh, or for old data. */
      savedAt: string | null;
    }
);

/** Loads `resource` through the device cache. While `isEnabled` is false it stays loading. */
export function useResource<Data extends object>(
  resource: Resource<Data>,
  isEnabled = true,
): ResourceState<Data> {
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = useQuery({
    ...buildResourceQuery(useServices(), resource),
    enabled: isEnabled,
  });
  const retry = () => void refetch();

  if (data) {
    const fetchedAt = getFetchedAt(data);
    const isSavedCopy = !isOnline || error !== null || (fetchedAt !== null && isExpired(fetchedAt));
    const savedAt = isSavedCopy ? fetchedAt : null;
    return { status: 'ready', data, isRefreshing: isFetching, savedAt, retry };
  }
  if (error && !isFetching) return { status: 'failed', error: toApiError(error), retry };
  return { status: 'loading', retry };
}

/** The date for one "Saved on" that covers all of `states`, or null if none shows a saved copy. */
export function findOldestSavedAt(states: ResourceState<unknown>[]): string | null {
  return findOldestDate(
    states.flatMap((state) => (state.status === 'ready' && state.savedAt) || []),
  );
}
