import type { Schemas } from '../../api/types';
import { t } from '../../i18n';

type Recall = Schemas['Recall'];

export interface UrgentNotice {
  kind: 'doNotDrive' | 'parkOutside';
  campaignId: string;
  title: string;
  message: string;
}

export function isUrgent({ isDoNotDrive, isParkOutside }: Recall): boolean {
  return isDoNotDrive || isParkOutside;
}

/** The recall named by `campaignId`, or else the first if it is urgent or the only one. */
export function selectExpandedRecall(recalls: Recall[], campaignId?: string): Recall | undefined {
  return (
    recalls.find((recall) => recall.campaignId === campaignId) ??
    (recalls.length === 1 ? recalls[0] : recalls.find(isUrgent))
  );
}

function formatUrgentMessage({ isAftermarket, variantNames }: Recall): string {
  if (isAftermarket) return t('report.recalls.urgent.aftermarketMessage');
  return variantNames.length > 0
    ? t('report.recalls.urgent.variantMessage', { names: variantNames.join(', ') })
    : t('report.recalls.urgent.message');
}

function buildUrgentNotices(kind: UrgentNotice['kind'], recalls: Recall[]): UrgentNotice[] {
  // A recall of the model itself speaks for the rest, so that a narrower one never hides it.
  const recall =
    recalls.find(
      ({ isAftermarket, variantNames }) => !isAftermarket && variantNames.length === 0,
    ) ?? recalls[0];
  if (!recall) return [];
  const title = t(`report.recalls.urgent.${kind}`);
  return [{ kind, campaignId: recall.campaignId, title, message: formatUrgentMessage(recall) }];
}

/** At most one notice for do-not-drive recalls, then at most one for park-outside recalls. */
export function listUrgentNotices(recalls: Recall[]): UrgentNotice[] {
  const doNotDriveRecalls = recalls.filter((recall) => recall.isDoNotDrive);
  const parkOutsideRecalls = recalls.filter((recall) => recall.isParkOutside);
  return [
    ...buildUrgentNotices('doNotDrive', doNotDriveRecalls),
    ...buildUrgentNotices('parkOutside', parkOutsideRecalls),
  ];
}

/** The newest `reportDate`. The list is not in date order, because urgent recalls lead it. */
export function findLatestRecallDate(recalls: Recall[]): string | undefined {
  return recalls
    .flatMap(({ reportDate }) => reportDate ?? [])
    .sort()
    .pop();
}
