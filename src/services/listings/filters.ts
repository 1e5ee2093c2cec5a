import type { ListingSearch } from '../../api/listings';
import { t } from '../../i18n';
import type { Coordinates } from '../device/location';
import type { VehicleQuery } from '../vehicle/vehicleQuery';

const YEAR_SPREAD = 2;
const MIN_MODEL_YEAR = 1981;

export const SORT_ORDERS = ['distance', 'price', 'mileage'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

/** The model of a report, which a search opened from that report cannot change. */
export type ListingSubject = Pick<
  VehicleQuery,
  'year' | 'make' | 'model' | 'series' | 'powertrain'
>;

export interface YearRange {
  yearFrom?: number;
  yearTo?: number;
}

/** What the shopper can clear. `maxMileage` is in miles. */
export interface ListingFilters extends YearRange {
  make?: string;
  model?: string;
  maxPrice?: number;
  maxMileage?: number;
}

export interface SearchCriteria {
  subject?: ListingSubject;
  filters: ListingFilters;
  sort: SortOrder;
  origin: Coordinates;
  radiusMiles: number;
}

/** Cars of next year's models go on sale this year. */
function getMaxModelYear(): number {
  return new Date().getFullYear() + 1;
}

export function buildDefaultFilters(subject?: ListingSubject): ListingFilters {
  if (!subject) return {};
  return {
    yearFrom: Math.max(subject.year - YEAR_SPREAD, MIN_MODEL_YEAR),
    yearTo: Math.min(subject.year + YEAR_SPREAD, Math.max(subject.year, getMaxModelYear())),
  };
}

export function hasFilters(filters: ListingFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export function buildSearch(criteria: SearchCriteria): ListingSearch {
  const { subject, filters, sort, origin, radiusMiles } = criteria;
  return {
    ...filters,
    make: subject?.make ?? filters.make,
    model: subject?.model ?? filters.model,
    series: subject?.series,
    powertrain: subject?.powertrain,
    // The API takes integers, and a limit in kilometres converts to a fraction of a mile.
    maxPrice: filters.maxPrice && Math.round(filters.maxPrice),
    maxMileage: filters.maxMileage && Math.round(filters.maxMileage),
    lat: origin.lat,
    lng: origin.lng,
    radius: radiusMiles,
    sort,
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
