import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { FailureCard, StateCard } from '../../../components/StateCard';
import type { ComplaintPages } from '../../../hooks/useComplaintPages';
import { t } from '../../../i18n';
import { formatFailureCause, getAgencyName } from '../../../services/report/sections';
import { SectionSkeleton } from '../section/SectionSkeleton';
import { Notice } from '../section/SectionText';

interface ComplaintListStatusProps {
  pages: ComplaintPages;
  onClearFilters: () => void;
}

/** What follows the loaded rows: the next page's skeleton or failure, or that nothing matches. */
export function ComplaintListStatus({
  pages,
  onClearFilters,
}: ComplaintListStatusProps): ReactNode {
  const { complaints, isLoading, error, retry } = pages;
  const hasRows = complaints.length > 0;
  const isOffline = error?.kind === 'offline';

  if (isLoading) return <SectionSkeleton cardHeights={hasRows ? [130] : [130, 130, 130]} />;
  if (error && hasRows) {
    return (
      <Notice message={t(`report.complaints.${isOffline ? 'moreOffline' : 'moreFailed'}`)}>
        <Button variant="text" label={t('common.retry')} onPress={retry} />
      </Notice>
    );
  }
  if (error) {
    return (
      <FailureCard
        title={t('report.complaints.filterFailedTitle')}
        message={formatFailureCause(error, getAgencyName('complaints'))}
        isOffline={isOffline}
        onRetry={retry}
      />
    );
  }
  if (hasRows) return null;
  return (
    <StateCard
      icon="magnifying-glass"
      title={t('report.complaints.noMatchTitle')}
      message={t('report.complaints.noMatchMessage')}
    >
      <Button
        variant="secondary"
        label={t('report.complaints.clearFilters')}
        onPress={onClearFilters}
      />
    </StateCard>
  );
}
