import { buildRatingsResource } from '../api/report';
import type { Schemas } from '../api/types';
import type { VehicleQuery } from '../services/vehicle/vehicleQuery';
import { type ResourceState, useResource } from './useResource';

export function useRatings(query: VehicleQuery): ResourceState<Schemas['RatingsResponse']> {
  return useResource(buildRatingsResource(query));
}
