import { t } from '../../i18n';
import { joinLines } from '../../utils/format';
import { formatSavedOn } from '../share/savedOnText';
import { buildReportLink } from '../share/shareLinks';
import type { VehicleQuery } from '../vehicle/vehicleQuery';
import { formatVehicleTitle } from '../vehicle/vehicleText';
import { CHECKLIST_GROUPS, type ChecklistItem, hasDoNotDriveItem } from './checklistItems';

export interface ChecklistContent {
  items: ChecklistItem[];
  /** Why the list is incomplete; empty if it is not. */
  gapMessages: string[];
  savedAt: string | null;
}

export function buildChecklistText(
  query: VehicleQuery,
  { items, gapMessages, savedAt }: ChecklistContent,
  checkedItemIds: string[],
): string {
  const groupLines = CHECKLIST_GROUPS.flatMap((group) => {
    const itemLines = items
      .filter((item) => item.group === group)
      .map((item) => {
        const box = checkedItemIds.includes(item.id) ? '☑' : '☐';
        return item.urgency ? `${box} ${item.title} (${item.detail})` : `${box} ${item.title}`;
      });
    return itemLines.length > 0 ? ['', t(`checklist.groups.${group}`), ...itemLines] : [];
  });
  return joinLines([
    t('checklist.shareTitle', { vehicle: formatVehicleTitle(query) }),
    formatSavedOn(savedAt),
    hasDoNotDriveItem(items) && t('checklist.doNotDriveWarning'),
    gapMessages.length > 0 && [`${t('checklist.incomplete')}.`, ...gapMessages].join(' '),
    ...groupLines,
    buildReportLink(query),
  ]);
}
