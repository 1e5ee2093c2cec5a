import { buildRecallsResource } from '../api/report';
import type { Schemas } from '../api/types';
import type { VehicleQuery } from '../services/vehicle/vehicleQuery';
import { type ResourceState, useResource } from './useResource';

export function useRecalls(query: VehicleQuery): ResourceState<Schemas['RecallsResponse']> {
  return useResource(buildRecallsResource(query));
}
