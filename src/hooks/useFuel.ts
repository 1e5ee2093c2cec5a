import { buildFuelResource } from '../api/report';
import type { Schemas } from '../api/types';
import type { VehicleQuery } from '../services/vehicle/vehicleQuery';
import { type ResourceState, useResource } from './useResource';

export function useFuel(query: VehicleQuery): ResourceState<Schemas['FuelResponse']> {
  return useResource(buildFuelResource(query));
}
