import type { ApiError } from '../../api/ApiError';
import { t } from '../../i18n';

const MAX_SHOWN_NAME_COUNT = 4;

/** The sections that load data, in tab order. Overview summarizes them. */
export const DATA_SECTIONS = ['recalls', 'complaints', 'ratings', 'fuel', 'years'] as const;
export type DataSection = (typeof DATA_SECTIONS)[number];

export function getAgencyName(section: DataSection): string {
  return section === 'fuel' ? 'EPA' : 'NHTSA';
}

/** Where a shopper can search the agency's records directly. */
export const AGENCY_PAGE_URLS: Record<Exclude<DataSection, 'recalls'>, string> = {
  complaints: 'https://www.nhtsa.gov/recalls#vehicle',
  ratings: 'https://www.nhtsa.gov/ratings',
  fuel: 'https://www.fueleconomy.gov/feg/findacar.shtml',
  years: 'https://www.nhtsa.gov/recalls#vehicle',
};

/** "NHTSA didn't answer in time." */
export function formatFailureCause({ kind }: ApiError, agency: string): string {
  if (kind === 'unreachable') return t('report.failure.unreachable');
  return t(kind === 'timeout' ? 'report.failure.timeout' : 'report.failure.failed', { agency });
}

/** "Searched as: Silverado, Silverado 1500", or null if no name was searched. */
export function formatSearchedNames(searchedNames: string[]): string | null {
  if (searchedNames.length === 0) return null;
  const names = searchedNames.slice(0, MAX_SHOWN_NAME_COUNT).join(', ');
  const count = searchedNames.length - MAX_SHOWN_NAME_COUNT;
  return count > 0
    ? t('report.source.searchedWithMore', { names, count })
    : t('report.source.searched', { names });
}
