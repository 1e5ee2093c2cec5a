import { useQuery } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import type { Resource } from '../api/resource';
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

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError('failed');
}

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
