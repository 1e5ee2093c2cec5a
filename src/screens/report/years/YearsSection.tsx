import { type ReactElement, useState } from 'react';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useYears } from '../../../hooks/useYears';
import { t } from '../../../i18n';
import { buildQueryForYear } from '../../../services/vehicle/vehicleQuery';
import {
  buildYearCounts,
  COUNT_PERIODS,
  type CountPeriod,
  hasFailedCount,
} from '../../../services/years/yearCounts';
import { formatYearsHeadline } from '../../../services/years/yearRanking';
import { useReport, useReportNavigation } from '../ReportContext';
import { SectionPage } from '../section/SectionPage';
import { SectionSkeleton } from '../section/SectionSkeleton';
import { Caption, Headline, Notice } from '../section/SectionText';
import { YearChart } from './YearChart';
import { YearRows } from './YearRows';

interface YearComparisonProps {
  years: Schemas['YearStat'][];
  isRefreshing: boolean;
  onRetry: () => void;
}

function YearComparison({ years, isRefreshing, onRetry }: YearComparisonProps) {
  const navigation = useReportNavigation();
  const { query, setFocus } = useReport();
  const [period, setPeriod] = useState<CountPeriod>('allTime');
  const counts = buildYearCounts(years, period);

  function openYear(year: number) {
    if (year === query.year) setFocus({ section: 'overview' });
    else navigation.push('Report', buildQueryForYear(query, year));
  }

  return (
    <>
      <Headline title={formatYearsHeadline(counts, period)}>
        <Caption>{t('report.years.hint')}</Caption>
      </Headline>
      {hasFailedCount(years) && (
        <Notice message={t('report.years.someFailed')}>
          <Button
            variant="text"
            label={t('common.retry')}
            isLoading={isRefreshing}
            onPress={onRetry}
          />
        </Notice>
      )}
      <SegmentedControl
        label={t('report.years.periodLabel')}
        options={COUNT_PERIODS.map((value) => ({
          value,
          label: t(`report.years.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <YearChart counts={counts} selectedYear={query.year} onOpenYear={openYear} />
      <Caption>{t(`report.years.caveats.${period}`)}</Caption>
      <YearRows counts={counts} selectedYear={query.year} onOpenYear={openYear} />
    </>
  );
}

export function YearsSection(): ReactElement {
  const state = useYears(useReport().query);
  const isRefreshing = state.status === 'ready' && state.isRefreshing;
  return (
    <SectionPage
      section="years"
      state={state}
      skeleton={<SectionSkeleton hasHeadline cardHeights={[50, 310, 76]} />}
    >
      {({ years }) => (
        <YearComparison years={years} isRefreshing={isRefreshing} onRetry={state.retry} />
      )}
    </SectionPage>
  );
}
