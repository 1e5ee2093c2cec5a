import { t } from '../../i18n';
import { formatNumber, joinParts } from '../../utils/format';
import { formatComponentInSentence } from '../report/complaints';
import type { YearCount } from './yearCounts';

function formatComplaintDetail({ complaintStatus, topComponent }: YearCount): string | null {
  if (complaintStatus !== 'ok') return t(`report.years.complaintStatuses.${complaintStatus}`);
  return (
    topComponent && t('report.years.top', { component: formatComponentInSentence(topComponent) })
  );
}

function formatRecallDetail(stat: YearCount): string | null {
  if (stat.recallStatus === 'ok') return t('common.recallCount', { count: stat.recallCount ?? 0 });
  const hasNoData = stat.recallStatus === 'no_data' && stat.complaintStatus === 'no_data';
  return hasNoData ? null : t(`report.years.recallStatuses.${stat.recallStatus}`);
}

/** The lines of a year's row: its top component or why it has no count, then recalls and marks. */
export function listYearDetails(stat: YearCount): string[] {
  const secondLine = joinParts([
    formatRecallDetail(stat),
    stat.mayBeIncomplete && t('report.mayBeIncomplete'),
    stat.isStillCounting && t('report.years.legend.open'),
  ]);
  return [formatComplaintDetail(stat), secondLine].filter((line): line is string => Boolean(line));
}

export function formatComplaintFigure({ complaintStatus, complaintCount }: YearCount): string {
  if (complaintCount === null) return '?';
  return complaintStatus === 'no_data' ? '—' : formatNumber(complaintCount);
}

/** A year's row as a screen reader speaks it. */
export function describeYear(stat: YearCount, isSelected: boolean): string {
  const count = stat.complaintStatus === 'ok' ? stat.complaintCount : null;
  return [
    stat.year,
    isSelected && t('report.years.thisReport'),
    count !== null && t('common.complaintCount', { count }),
    ...listYearDetails(stat),
  ]
    .filter(Boolean)
    .join(', ');
}
