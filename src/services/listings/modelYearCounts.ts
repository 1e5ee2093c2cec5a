import type { Schemas } from '../../api/types';
import { t } from '../../i18n';
import { listUrgentNotices } from '../report/recalls';

export interface CountDescription {
  title: string;
  detail: string;
  tone: 'urgent' | 'normal' | 'unknown';
}

function describeUnmatched(section: 'recalls' | 'complaints'): CountDescription {
  const title = t(`listings.counts.${section}.unknown`);
  return { title, detail: t('report.unmatched.title'), tone: 'unknown' };
}

export function describeRecalls(response: Schemas['RecallsResponse']): CountDescription {
  if (!response.isModelMatched) return describeUnmatched('recalls');
  const count = response.recalls.length;
  const title = count > 0 ? t('common.recallCount', { count }) : t('report.recalls.emptyTitle');
  const [notice] = listUrgentNotices(response.recalls);
  return notice
    ? { title, detail: `${notice.title}. ${notice.message}`, tone: 'urgent' }
    : { title, detail: t('listings.counts.scope'), tone: 'normal' };
}

export function describeComplaints(response: Schemas['ComplaintsResponse']): CountDescription {
  if (!response.isModelMatched) return describeUnmatched('complaints');
  const count = response.totalCount;
  if (count === 0 && response.mayBeIncomplete) {
    const title = t('listings.counts.complaints.unknown');
    return { title, detail: t('listings.counts.partialScope'), tone: 'unknown' };
  }
  return {
    title: count > 0 ? t('common.complaintCount', { count }) : t('listings.counts.complaints.none'),
    detail: t(response.mayBeIncomplete ? 'listings.counts.partialScope' : 'listings.counts.scope'),
    tone: 'normal',
  };
}
