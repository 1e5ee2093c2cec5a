import type { ListingSearch } from '../../api/listings';
import type { Coordinates } from '../device/location';
import type { VehicleQuery } from '../vehicle/vehicleQuery';
import { buildRangeAroundYear, type YearRange } from './yearRange';

export const SORT_ORDERS = ['distance', 'price', 'mileage'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

/** The model of a report, which a search opened from that report cannot change. */
export type ListingSubject = Pick<
  VehicleQuery,
  'year' | 'make' | 'model' | 'series' | 'powertrain'
>;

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

export function buildDefaultFilters(subject?: ListingSubject): ListingFilters {
  return subject ? buildRangeAroundYear(subject.year) : {};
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
