import { t } from '../../i18n';
import { joinLines } from '../../utils/format';
import { formatSavedOn } from '../share/savedOnText';
import { buildReportLink } from '../share/shareLinks';
import type { VehicleQuery } from '../vehicle/vehicleQuery';
import { formatVehicleTitleWithTrim } from '../vehicle/vehicleText';
import type { UrgentNotice } from './recalls';
import { DATA_SECTIONS, type DataSection } from './sections';
import { formatSummary, type Summary } from './summaries';

/** The report as a short message. A section without a summary is shared as not loaded. */
export function buildReportText(
  query: VehicleQuery,
  sections: Record<DataSection, { summary: Summary | undefined }>,
  urgentNotices: UrgentNotice[],
  savedAt: string | null,
): string {
  const formatSectionLine = (section: DataSection) => {
    const { summary } = sections[section];
    return t('report.share.line', {
      label: t(`report.sectionTitles.${section}`),
      text: summary ? formatSummary(summary) : t('common.didNotLoad'),
    });
  };
  return joinLines([
    formatVehicleTitleWithTrim(query),
    query.vin && t('report.share.vin', { vin: query.vin }),
    '',
    ...urgentNotices.map(({ title, message }) => t('report.share.urgent', { title, message })),
    ...DATA_SECTIONS.map(formatSectionLine),
    '',
    formatSavedOn(savedAt),
    t('report.share.footer'),
    buildReportLink(query),
  ]);
}
