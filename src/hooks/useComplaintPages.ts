import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { type ApiError, toApiError } from '../api/ApiError';
import { buildComplaintsResource, type ComplaintFilters } from '../api/report';
import type { Schemas } from '../api/types';
import { joinComplaintPages } from '../services/report/complaints';
import type { VehicleQuery } from '../services/vehicle/vehicleQuery';
import { buildResourceQuery } from './resourceQuery';
import { useServices } from './useServices';

export interface ComplaintPages {
  complaints: Schemas['Complaint'][];
  /** Undefined until the first page has loaded. */
  filteredCount: number | undefined;
  /** Whether the last requested page is loading. */
  isLoading: boolean;
  /** Why the last requested page has no data. */
  error: ApiError | null;
  loadNextPage: () => void;
  retry: () => void;
}

/** Each page is its own query, so that the first shares `useComplaints`' request and device copy. */
export function useComplaintPages(query: VehicleQuery, filters: ComplaintFilters): ComplaintPages {
  const services = useServices();
  const listKey = buildComplaintsResource(query, filters).url;
  const [paging, setPaging] = useState({ listKey, pageCount: 1 });
  const pageCount = paging.listKey === listKey ? paging.pageCount : 1;
  if (paging.listKey !== listKey) setPaging({ listKey, pageCount });

  const results = useQueries({
    queries: Array.from({ length: pageCount }, (_, index) =>
      buildResourceQuery(services, buildComplaintsResource(query, filters, index + 1)),
    ),
  });
  const pages = results.flatMap(({ data }) => (data?.isModelMatched ? data : []));
  const last = results[pageCount - 1];
  // The totals were matched, so an unmatched page is a failure and not an empty result.
  const lastPage = last?.data?.isModelMatched ? last.data : undefined;
  const hasFailed = last && !lastPage && !last.isPending && !last.isFetching;
  const error = hasFailed ? toApiError(last.error) : null;
  const hasNextPage = lastPage?.hasNextPage ?? false;

  return {
    complaints: joinComplaintPages(pages),
    filteredCount: pages[0]?.filteredCount,
    isLoading: !lastPage && !error,
    error,
    loadNextPage: () => hasNextPage && setPaging({ listKey, pageCount: pageCount + 1 }),
    retry: () => void last?.refetch(),
  };
}
