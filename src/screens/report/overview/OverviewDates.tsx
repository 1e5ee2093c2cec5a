import type { ReactElement, ReactNode } from 'react';
import { SavedBanner } from '../../../components/SavedBanner';
import { findOldestSavedAt, type ResourceState } from '../../../hooks/useResource';
import { t } from '../../../i18n';
import { DATA_SECTIONS } from '../../../services/report/sections';
import { findOldestDate } from '../../../utils/collections';
import { formatDate } from '../../../utils/format';
import { Footer } from '../section/SectionFooter';
import type { SectionData } from '../section/SectionPage';
import { useAllSummaries } from '../useSummaries';

function useSectionStates(): ResourceState<SectionData>[] {
  const sections = useAllSummaries();
  return DATA_SECTIONS.map((section) => sections[section].state);
}

/** One banner for every section that shows a saved copy, dated by the oldest. */
export function OverviewSavedBanner(): ReactNode {
  const states = useSectionStates();
  const readyStates = states.filter((state) => state.status === 'ready');
  const savedAt = findOldestSavedAt(states);
  if (!savedAt) return null;
  const retryOutdated = () =>
    states
      .filter((state) => state.status === 'failed' || (state.status === 'ready' && state.savedAt))
      .forEach((state) => state.retry());
  return (
    <SavedBanner
      savedAt={savedAt}
      isRefreshing={readyStates.some((state) => state.isRefreshing)}
      onRetry={retryOutdated}
    />
  );
}

export function OverviewFooter(): ReactElement {
  const fetchedAt = findOldestDate(useSectionStates().flatMap(({ data }) => data?.fetchedAt ?? []));
  const line = fetchedAt
    ? t('report.source.overviewWithDate', { date: formatDate(fetchedAt) })
    : t('report.source.overview');
  return <Footer lines={[line]} />;
}
