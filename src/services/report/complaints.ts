import type { Component, Schemas } from '../../api/types';
import { t } from '../../i18n';
import { deduplicateById } from '../../utils/collections';
import { formatDate, joinParts } from '../../utils/format';

type ComponentCount = Schemas['ComponentCount'];

const SEVERITIES = ['crash', 'fire', 'injury', 'death'] as const;
export type Severity = (typeof SEVERITIES)[number];

export function listReportedSeverities(counts: Schemas['SeverityCounts']): Severity[] {
  return SEVERITIES.filter((severity) => counts[severity] > 0);
}

/** "automatic braking", for use inside a sentence. */
export function formatComponentInSentence(component: Component): string {
  return t(`components.${component}`).toLowerCase();
}

/** Moves "Other", which names no part, to the end of `componentCounts`. */
export function rankComponents(componentCounts: ComponentCount[]): ComponentCount[] {
  const isOther = ({ component }: ComponentCount) => component === 'other';
  return [...componentCounts.filter((item) => !isOther(item)), ...componentCounts.filter(isOther)];
}

/** The most reported part with its share of all complaints, or null if no part is named. */
export function findTopComponent({
  componentCounts,
  totalCount,
}: Schemas['ComplaintsResponse']): { component: Component; percent: number } | null {
  const [top] = rankComponents(componentCounts);
  if (!top || top.component === 'other') return null;
  return { component: top.component, percent: Math.round((100 * top.count) / totalCount) };
}

/** Joins `pages` in order. A complaint that moved to the next page between requests stays once. */
export function joinComplaintPages(pages: Schemas['ComplaintsResponse'][]): Schemas['Complaint'][] {
  return deduplicateById(pages.flatMap((page) => page.complaints));
}

/** What a complaint reports beyond the fault, with the numbers of people hurt. */
export function listComplaintFlags(
  complaint: Schemas['Complaint'],
): { severity: Severity; label: string }[] {
  const { crash, fire, injuries, deathCount } = complaint;
  const labels = {
    crash: crash && t('report.complaints.severities.crash'),
    fire: fire && t('report.complaints.severities.fire'),
    injury: injuries > 0 && t('report.complaints.injuries', { count: injuries }),
    death: deathCount > 0 && t('report.complaints.deaths', { count: deathCount }),
  };
  return SEVERITIES.flatMap((severity) => {
    const label = labels[severity];
    return label ? { severity, label } : [];
  });
}

/** "Filed Mar 14, 2024 · Happened Mar 10, 2024", with the dates that are known. */
export function formatComplaintDates({ filedDate, incidentDate }: Schemas['Complaint']): string {
  return joinParts([
    filedDate && t('report.complaints.filedDate', { date: formatDate(filedDate) }),
    incidentDate && t('report.complaints.incidentDate', { date: formatDate(incidentDate) }),
  ]);
}
