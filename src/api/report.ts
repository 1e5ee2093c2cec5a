import { getVehicle, type VehicleQuery } from '../services/vehicle/vehicleQuery';
import { hasFailedCount } from '../services/years/yearCounts';
import { buildUrl, type Resource } from './resource';
import type { QueryParameters, Schemas } from './types';

export type ComplaintFilters = Pick<
  QueryParameters<'get_complaints'>,
  'component' | 'severity' | 'search'
>;

export function buildVinResource(vin: string): Resource<Schemas['VinResponse']> {
  return { url: `/vin/${encodeURIComponent(vin)}`, isPersisted: true };
}

export function buildRecallsResource(query: VehicleQuery): Resource<Schemas['RecallsResponse']> {
  return { url: buildUrl('/recalls', getVehicle(query)), isPersisted: true };
}

/** Only the unfiltered first page is kept on the device. */
export function buildComplaintsResource(
  query: VehicleQuery,
  filters: ComplaintFilters = {},
  page = 1,
): Resource<Schemas['ComplaintsResponse']> {
  return {
    url: buildUrl('/complaints', { ...getVehicle(query), ...filters, page }),
    isPersisted: page === 1 && !Object.values(filters).some(Boolean),
  };
}

export function buildRatingsResource(query: VehicleQuery): Resource<Schemas['RatingsResponse']> {
  return { url: buildUrl('/ratings', getVehicle(query)), isPersisted: true };
}

export function buildFuelResource(query: VehicleQuery): Resource<Schemas['FuelResponse']> {
  return {
    url: buildUrl('/fuel', { ...getVehicle(query), fuelVehicleId: query.fuelVehicleId }),
    isPersisted: true,
  };
}

export function buildYearsResource(query: VehicleQuery): Resource<Schemas['YearsResponse']> {
  return {
    url: buildUrl('/years', getVehicle(query)),
    isPersisted: true,
    isComplete: ({ years }) => !hasFailedCount(years),
  };
}

/** Every persisted resource of one report. */
export function buildReportResources(query: VehicleQuery): Resource<object>[] {
  return [
    ...(query.vin ? [buildVinResource(query.vin)] : []),
    buildRecallsResource(query),
    buildComplaintsResource(query),
    buildRatingsResource(query),
    buildFuelResource(query),
    buildYearsResource(query),
  ];
}
