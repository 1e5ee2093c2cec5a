import { onlineManager, type QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { fetchResource, type Resource } from '../api/resource';
import type { Services } from './useServices';

const FRESH_DURATION_MS = 24 * 60 * 60 * 1000;

/** The time of the upstream fetch, for the responses that carry one. */
export function getFetchedAt(data: object): string | null {
  return 'fetchedAt' in data && typeof data.fetchedAt === 'string' ? data.fetchedAt : null;
}

export function isExpired(fetchedAt: string): boolean {
  return Date.now() - Date.parse(fetchedAt) > FRESH_DURATION_MS;
}

function isFresh<Data extends object>(resource: Resource<Data>, data: Data): boolean {
  const fetchedAt = getFetchedAt(data);
  return fetchedAt !== null && !isExpired(fetchedAt) && (resource.isComplete?.(data) ?? true);
}

/** Requests `resource` from the server and keeps a copy on the device. Offline, it rejects at once. */
export async function downloadResource<Data extends object>(
  { apiClient, responseCache }: Services,
  resource: Resource<Data>,
): Promise<Data> {
  if (!onlineManager.isOnline()) throw new ApiError('offline');
  const payload = await fetchResource(apiClient, resource);
  if (resource.isPersisted) {
    const fetchedAt = getFetchedAt(payload) ?? new Date().toISOString();
    responseCache.write({ key: resource.url, payload, fetchedAt }).catch(console.warn);
  }
  return payload;
}

/** Returns the device's copy while it is fresh. An older copy is shown during the download. */
async function loadResource<Data extends object>(
  services: Services,
  queryClient: QueryClient,
  resource: Resource<Data>,
): Promise<Data> {
  if (resource.isPersisted && queryClient.getQueryData([resource.url]) === undefined) {
    const record = await services.responseCache.read<Data>(resource.url).catch(console.warn);
    if (record && isFresh(resource, record.payload)) return record.payload;
    if (record) queryClient.setQueryData([resource.url], record.payload);
  }
  return downloadResource(services, resource);
}

export function buildResourceQuery<Data extends object>(
  services: Services,
  resource: Resource<Data>,
): UseQueryOptions<Data, Error, Data, string[]> {
  return {
    queryKey: [resource.url],
    queryFn: ({ client }) => loadResource(services, client, resource),
    staleTime: ({ state }) => (state.data && isFresh(resource, state.data) ? Infinity : 0),
  };
}
