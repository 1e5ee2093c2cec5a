import { useIsFocused } from '@react-navigation/native';
import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { toApiError } from '../api/ApiError';
import { buildListingResource, type Listing } from '../api/listings';
import type { Resource } from '../api/resource';
import type { Schemas } from '../api/types';
import { useSettings } from '../store/settingsStore';
import {
  getSavedAt,
  getStaleTime,
  loadSnapshot,
  PRICE_REFETCH_INTERVAL_MS,
  type Snapshot,
} from './listingSnapshots';
import { useIsOnline } from './useIsOnline';
import { findSearchResult, invalidateSearches } from './useListings';
import type { ResourceState } from './useResource';
import { type Services, useServices } from './useServices';

/** A search result stands in for the detail, and has no `comparablePrices`. */
export type ListingDetail = Listing & Partial<Schemas['ListingResponse']>;

const DELISTED = { isDelisted: true };

type ListingSnapshot = Snapshot<ListingDetail | typeof DELISTED>;

async function loadListing(
  services: Services,
  queryClient: QueryClient,
  resource: Resource<ListingDetail>,
): Promise<ListingSnapshot> {
  try {
    return await loadSnapshot(services, resource);
  } catch (error) {
    if (toApiError(error).kind !== 'not_found') throw error;
    // This replaces the device's copy, so that the car does not come back offline.
    const record = { payload: DELISTED, fetchedAt: new Date().toISOString() };
    await services.responseCache.write({ ...record, key: resource.url }).catch(console.warn);
    void invalidateSearches(queryClient);
    return { ...record, isSavedCopy: false };
  }
}

/** A live detail wins. Otherwise the newer of the device's copy and the search result does. */
function selectSnapshot(
  detail: ListingSnapshot | undefined,
  searchResult: ListingSnapshot | null,
): ListingSnapshot | null {
  if (!detail || !searchResult) return detail ?? searchResult;
  return detail.isSavedCopy && searchResult.fetchedAt > detail.fetchedAt ? searchResult : detail;
}

/** Loads one listing, and shows its search result meanwhile. `data` is null if it is delisted. */
export function useListing(id: string): ResourceState<ListingDetail | null> {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const location = useSettings((settings) => settings.location);
  const resource = buildListingResource(id, location);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [resource.url],
    queryFn: () => loadListing(services, queryClient, resource),
    enabled: useIsFocused(),
    staleTime: ({ state }) => getStaleTime(state.data ? [state.data] : []),
    refetchInterval: PRICE_REFETCH_INTERVAL_MS,
  });
  const retry = () => void refetch();

  const snapshot = selectSnapshot(data, findSearchResult(queryClient, id));
  if (snapshot) {
    const savedAt = getSavedAt([snapshot], isOnline && !error && !data?.isSavedCopy);
    const listing = 'isDelisted' in snapshot.payload ? null : snapshot.payload;
    return { status: 'ready', data: listing, isRefreshing: isFetching, savedAt, retry };
  }
  if (error && !isFetching) return { status: 'failed', error: toApiError(error), retry };
  return { status: 'loading', retry };
}
