import { t } from '../../i18n';
import { MIN_MODEL_YEAR } from '../vehicle/vehicleQuery';

const YEAR_SPREAD = 2;

export interface YearRange {
  yearFrom?: number;
  yearTo?: number;
}

/** Cars of next year's models go on sale this year. */
function getMaxModelYear(): number {
  return new Date().getFullYear() + 1;
}

export function buildRangeAroundYear(year: number): YearRange {
  return {
    yearFrom: Math.max(year - YEAR_SPREAD, MIN_MODEL_YEAR),
    yearTo: Math.min(year + YEAR_SPREAD, Math.max(year, getMaxModelYear())),
  };
}

export type YearTexts = Record<keyof YearRange, string>;
export type YearErrors = Partial<YearTexts>;

function validateYear(text: string): string | undefined {
  const maximum = getMaxModelYear();
  const isValid =
    text === '' ||
    (/^[0-9]{4}$/.test(text) && Number(text) >= MIN_MODEL_YEAR && Number(text) <= maximum);
  if (isValid) return undefined;
  return t('listings.filters.yearOutOfRange', { minimum: MIN_MODEL_YEAR, maximum });
}

/** Parses the two typed years. An empty field leaves that end open. */
export function parseYearRange(texts: YearTexts): { range: YearRange } | { errors: YearErrors } {
  const [fromText, toText] = [texts.yearFrom.trim(), texts.yearTo.trim()];
  const errors = { yearFrom: validateYear(fromText), yearTo: validateYear(toText) };
  if (errors.yearFrom || errors.yearTo) return { errors };
  const yearFrom = Number(fromText) || undefined;
  const yearTo = Number(toText) || undefined;
  if (yearFrom && yearTo && yearFrom > yearTo) {
    return { errors: { yearTo: t('listings.filters.yearsReversed', { year: yearFrom }) } };
  }
  return { range: { yearFrom, yearTo } };
}

/** "2015–2019", "2017", "2015 or newer", or undefined without a limit. */
export function formatYearRange({ yearFrom, yearTo }: YearRange): string | undefined {
  if (yearFrom && yearTo) return yearFrom === yearTo ? `${yearFrom}` : `${yearFrom}–${yearTo}`;
  if (yearFrom) return t('listings.filters.fromYear', { year: yearFrom });
  return yearTo ? t('listings.filters.toYear', { year: yearTo }) : undefined;
}
