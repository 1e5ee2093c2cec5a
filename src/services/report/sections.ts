import type { ApiError } from '../../api/ApiError';
import { t } from '../../i18n';

/** In characters: with the rest of its sentence, about one line. */
const MAX_SHOWN_NAMES_LENGTH = 34;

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

/** Null if no name was searched. Names are quoted, or EPA's "6" would read as a count. */
export function formatSearchedNames(searchedNames: string[]): string | null {
  if (searchedNames.length === 0) return null;
  const shownNames = searchedNames.filter(
    (_, index) =>
      index === 0 || searchedNames.slice(0, index + 1).join(', ').length <= MAX_SHOWN_NAMES_LENGTH,
  );
  const names = shownNames.map((name) => `“${name}”`).join(', ');
  const count = searchedNames.length - shownNames.length;
  return count > 0
    ? t('report.source.searchedWithMore', { names, count })
    : t('report.source.searched', { names });
}
