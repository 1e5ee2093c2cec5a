import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { type ApiError, toApiError } from '../api/ApiError';
import { buildListingsResource, type Listing, type ListingSearch } from '../api/listings';
import type { Schemas } from '../api/types';
import { deduplicateById } from '../utils/collections';
import {
  getSavedAt,
  getStaleTime,
  loadSnapshot,
  PRICE_REFETCH_INTERVAL_MS,
  type Snapshot,
} from './listingSnapshots';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const SEARCH_QUERY_KEY = ['listingSearch'];

type Page = Snapshot<Schemas['ListingsResponse']>;

export interface LoadedListings {
  status: 'ready';
  listings: Listing[];
  totalCount: number;
  savedAt: string | null;
  isRefreshing: boolean;
  nextPageStatus: 'none' | 'available' | 'failed';
  loadNextPage(): void;
}

export type ListingsState = { refresh(): Promise<void> } & (
  { status: 'loading' } | { status: 'failed'; error: ApiError } | LoadedListings
);

/** An import between two page loads shifts the rows, so a car can arrive twice. */
function mergePages(pages: Page[]): Listing[] {
  return deduplicateById(pages.flatMap(({ payload }) => payload.listings));
}

/** Loads the pages of `search` while the screen is focused, and again once they are stale. */
export function useListings(search: ListingSearch, isEnabled = true): ListingsState {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const queryKey = [...SEARCH_QUERY_KEY, search];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadSnapshot(services, buildListingsResource(search, pageParam)),
    initialPageParam: 1,
    getNextPageParam: ({ payload }) => (payload.hasNextPage ? payload.page + 1 : null),
    enabled: isEnabled && isFocused,
    staleTime: ({ state }) => getStaleTime(state.data?.pages ?? []),
    refetchInterval: PRICE_REFETCH_INTERVAL_MS,
  });
  const pages = query.data?.pages;
  const listings = useMemo(() => mergePages(pages ?? []), [pages]);

  async function refresh() {
    // A refetch requests every loaded page in turn, but the shopper is back at the top.
    queryClient.setQueryData<InfiniteData<Page>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    await query.refetch();
  }

  if (!pages?.[0]) {
    return query.error && !query.isFetching
      ? { status: 'failed', error: toApiError(query.error), refresh }
      : { status: 'loading', refresh };
  }
  const hasNextPageFailed = query.isFetchNextPageError && !query.isFetching;
  return {
    status: 'ready',
    listings,
    totalCount: pages[0].payload.totalCount,
    savedAt: getSavedAt(pages, isOnline && !query.isRefetchError),
    isRefreshing: query.isRefetching,
    nextPageStatus: hasNextPageFailed ? 'failed' : query.hasNextPage ? 'available' : 'none',
    loadNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
    refresh,
  };
}

/** The newest copy of a listing among the searches in memory. */
export function findSearchResult(queryClient: QueryClient, id: string): Snapshot<Listing> | null {
  const [newestResult] = queryClient
    .getQueriesData<InfiniteData<Page>>({ queryKey: SEARCH_QUERY_KEY })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => {
      const listing = page.payload.listings.find((candidate) => candidate.id === id);
      return listing ? [{ ...page, payload: listing }] : [];
    })
    .sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt));
  return newestResult ?? null;
}

export function invalidateSearches(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SEARCH_QUERY_KEY });
}
