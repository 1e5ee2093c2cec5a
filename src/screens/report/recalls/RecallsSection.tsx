import { type ReactElement, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { Schemas } from '../../../api/types';
import { StateCard } from '../../../components/StateCard';
import { useRecalls } from '../../../hooks/useRecalls';
import { t } from '../../../i18n';
import { selectExpandedRecall } from '../../../services/report/recalls';
import { spacing } from '../../../theme';
import { useReport } from '../ReportContext';
import { SectionPage } from '../section/SectionPage';
import { AgencyButton } from '../section/SectionProblems';
import { SectionSkeleton } from '../section/SectionSkeleton';
import { Caption, Headline } from '../section/SectionText';
import { NewRecallBadge } from './NewRecallBadge';
import { RecallCard } from './RecallCard';

function NoRecallsCard() {
  return (
    <StateCard
      icon="clipboard-list"
      iconColor="info"
      title={t('report.recalls.emptyTitle')}
      message={t('report.recalls.emptyMessage')}
    >
      <AgencyButton section="recalls" />
    </StateCard>
  );
}

interface RecallListProps {
  recalls: Schemas['Recall'][];
  /** Called once, with the offset of the recall that starts expanded. */
  onLocateExpanded: (offset: number) => void;
}

function RecallList({ recalls, onLocateExpanded }: RecallListProps) {
  const { campaignId } = useReport().focus;
  const expandedRecall = selectExpandedRecall(recalls, campaignId);
  // The first recall is in view already, under the caveat that belongs with it.
  const isLocatedRef = useRef(expandedRecall === recalls[0]);

  function handleExpandedLayout({ nativeEvent }: LayoutChangeEvent) {
    if (!isLocatedRef.current) onLocateExpanded(nativeEvent.layout.y);
    isLocatedRef.current = true;
  }

  return (
    <>
      <Headline title={t('common.recallCount', { count: recalls.length })}>
        <NewRecallBadge />
        <Caption>{t('report.recalls.caveat')}</Caption>
      </Headline>
      <AgencyButton section="recalls" />
      {recalls.map((recall) => (
        <RecallCard
          key={recall.campaignId}
          recall={recall}
          isInitiallyExpanded={recall === expandedRecall}
          onLayout={recall === expandedRecall ? handleExpandedLayout : undefined}
        />
      ))}
    </>
  );
}

export function RecallsSection(): ReactElement {
  const { query, focus } = useReport();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToOffset = (offset: number) =>
    scrollRef.current?.scrollTo({ y: offset - spacing.md, animated: false });
  return (
    <SectionPage
      section="recalls"
      state={useRecalls(query)}
      scrollRef={scrollRef}
      skeleton={<SectionSkeleton hasHeadline cardHeights={[50, 120, 120, 120]} />}
    >
      {({ recalls }) =>
        recalls.length === 0 ? (
          <NoRecallsCard />
        ) : (
          <RecallList key={focus.campaignId} recalls={recalls} onLocateExpanded={scrollToOffset} />
        )
      }
    </SectionPage>
  );
}
