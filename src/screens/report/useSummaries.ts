import type { Schemas } from '../../api/types';
import { useComplaints } from '../../hooks/useComplaints';
import { useRatings } from '../../hooks/useRatings';
import { useRecalls } from '../../hooks/useRecalls';
import type { ResourceState } from '../../hooks/useResource';
import { useYears } from '../../hooks/useYears';
import {
  summarizeComplaints,
  summarizeFuel,
  summarizeRatings,
  summarizeRecalls,
  summarizeYears,
  type Summary,
} from '../../services/report/summaries';
import { useSettings } from '../../store/settingsStore';
import { useReport } from './ReportContext';
import { useFuelEstimate } from './fuel/useFuelEstimate';

export interface SummarizedSection<Data> {
  state: ResourceState<Data>;
  /** Undefined while the section is loading or has failed. */
  summary: Summary | undefined;
}

interface SummarizedSections {
  recalls: SummarizedSection<Schemas['RecallsResponse']>;
  complaints: SummarizedSection<Schemas['ComplaintsResponse']>;
  ratings: SummarizedSection<Schemas['RatingsResponse']>;
  fuel: SummarizedSection<Schemas['FuelResponse']>;
  years: SummarizedSection<Schemas['YearsResponse']>;
}

export function useRecallsSummary(): SummarizedSections['recalls'] {
  const state = useRecalls(useReport().query);
  return { state, summary: state.data && summarizeRecalls(state.data) };
}

export function useComplaintsSummary(): SummarizedSections['complaints'] {
  const state = useComplaints(useReport().query);
  return { state, summary: state.data && summarizeComplaints(state.data) };
}

export function useRatingsSummary(): SummarizedSections['ratings'] {
  const { query, choices } = useReport();
  const state = useRatings(query);
  return { state, summary: state.data && summarizeRatings(state.data, choices.variantId) };
}

export function useFuelSummary(): SummarizedSections['fuel'] {
  const units = useSettings((settings) => settings.units);
  const { state, estimate } = useFuelEstimate();
  const yearlyCost = estimate?.yearlyCost ?? null;
  return { state, summary: state.data && summarizeFuel(state.data, yearlyCost, units) };
}

export function useYearsSummary(): SummarizedSections['years'] {
  const { query } = useReport();
  const state = useYears(query);
  return { state, summary: state.data && summarizeYears(state.data, query.year) };
}

/** Re-renders on every section's arrival, so call it only from a leaf component. */
export function useAllSummaries(): SummarizedSections {
  return {
    recalls: useRecallsSummary(),
    complaints: useComplaintsSummary(),
    ratings: useRatingsSummary(),
    fuel: useFuelSummary(),
    years: useYearsSummary(),
  };
}
