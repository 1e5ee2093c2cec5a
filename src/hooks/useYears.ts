import { buildYearsResource } from '../api/report';
import type { Schemas } from '../api/types';
import type { VehicleQuery } from '../services/vehicle/vehicleQuery';
import { type ResourceState, useResource } from './useResource';

export function useYears(query: VehicleQuery): ResourceState<Schemas['YearsResponse']> {
  return useResource(buildYearsResource(query));
}
