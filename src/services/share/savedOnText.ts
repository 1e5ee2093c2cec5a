import { t } from '../../i18n';
import { formatDate } from '../../utils/format';

/** "Saved on Jan 8, 2027", which keeps a saved copy from reading as current. Null for live data. */
export function formatSavedOn(savedAt: string | null): string | null {
  return savedAt && t('common.savedOn', { date: formatDate(savedAt) });
}
