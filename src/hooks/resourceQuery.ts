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

export function isComplete<Data extends object>(resource: Resource<Data>, data: Data): boolean {
  return resource.isComplete?.(data) ?? true;
}

function isFresh<Data extends object>(resource: Resource<Data>, data: Data): boolean {
  const fetchedAt = getFetchedAt(data);
  return fetchedAt !== null && !isExpired(fetchedAt) && isComplete(resource, data);
}

/** A storage error counts as a miss, so that the server can still answer. */
export async function readDeviceCopy<Data extends object>(
  { responseCache }: Services,
  resource: Resource<Data>,
): Promise<Data | null> {
  if (!resource.isPersisted) return null;
  const record = await responseCache.read<Data>(resource.url).catch(console.warn);
  return record?.payload ?? null;
}

/**
 * Requests `resource` from the server and keeps a copy on the device. Offline, it rejects at once.
 * A response with failed parts gives way to a complete copy on the device.
 */
export async function downloadResource<Data extends object>(
  services: Services,
  resource: Resource<Data>,
): Promise<Data> {
  if (!onlineManager.isOnline()) throw new ApiError('offline');
  const payload = await fetchResource(services.apiClient, resource);
  if (!isComplete(resource, payload)) {
    const copy = await readDeviceCopy(services, resource);
    if (copy && isComplete(resource, copy)) return copy;
  }
  if (resource.isPersisted) {
    const fetchedAt = getFetchedAt(payload) ?? new Date().toISOString();
    services.responseCache.write({ key: resource.url, payload, fetchedAt }).catch(console.warn);
  }
  return payload;
}

/** Returns the device's copy while it is fresh. An older copy is shown during the download. */
async function loadResource<Data extends object>(
  services: Services,
  queryClient: QueryClient,
  resource: Resource<Data>,
): Promise<Data> {
  if (queryClient.getQueryData([resource.url]) === undefined) {
    const copy = await readDeviceCopy(services, resource);
    if (copy && isFresh(resource, copy)) return copy;
    if (copy) queryClient.setQueryData([resource.url], copy);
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

/** Asks the server even if the device's copy is fresh. Screens show that copy meanwhile. */
export async function refreshResource<Data extends object>(
  services: Services,
  queryClient: QueryClient,
  resource: Resource<Data>,
): Promise<Data> {
  const query = buildResourceQuery(services, resource);
  const copy = await readDeviceCopy(services, resource);
  // A query without data would answer with a fresh copy, so that load has to finish first.
  if (copy && isFresh(resource, copy)) await queryClient.ensureQueryData(query);
  return queryClient.fetchQuery({ ...query, staleTime: 0 });
}
