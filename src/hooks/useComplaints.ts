import { buildComplaintsResource } from '../api/report';
import type { Schemas } from '../api/types';
import type { VehicleQuery } from '../services/vehicle/vehicleQuery';
import { type ResourceState, useResource } from './useResource';

export function useComplaints(query: VehicleQuery): ResourceState<Schemas['ComplaintsResponse']> {
  return useResource(buildComplaintsResource(query));
}
