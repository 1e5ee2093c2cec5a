import type { ReactElement } from 'react';
import { StateCard } from '../../../components/StateCard';
import { useComplaints } from '../../../hooks/useComplaints';
import { t } from '../../../i18n';
import { useReport } from '../ReportContext';
import { SECTION_ICONS } from '../icons';
import { SectionPage, SectionSavedBanner } from '../section/SectionPage';
import { AgencyButton } from '../section/SectionProblems';
import { SectionSkeleton } from '../section/SectionSkeleton';
import { ComplaintList } from './ComplaintList';

function NoComplaintsCard({ mayBeIncomplete }: { mayBeIncomplete: boolean }) {
  return mayBeIncomplete ? (
    <StateCard
      icon="circle-info"
      iconColor="info"
      title={t('report.mayBeIncomplete')}
      message={t('report.complaints.incompleteEmptyMessage')}
    >
      <AgencyButton section="complaints" />
    </StateCard>
  ) : (
    <StateCard
      icon={SECTION_ICONS.complaints}
      iconColor="info"
      title={t('report.complaints.emptyTitle')}
      message={t('report.complaints.emptyMessage')}
    />
  );
}

export function ComplaintsSection(): ReactElement {
  const state = useComplaints(useReport().query);
  if (state.data && state.data.totalCount > 0) {
    return <ComplaintList totals={state.data} banner={<SectionSavedBanner state={state} />} />;
  }
  return (
    <SectionPage
      section="complaints"
      state={state}
      skeleton={<SectionSkeleton hasHeadline cardHeights={[230, 50, 130]} />}
    >
      {({ mayBeIncomplete }) => <NoComplaintsCard mayBeIncomplete={mayBeIncomplete} />}
    </SectionPage>
  );
}
