import { buildVinResource } from '../api/report';
import type { Schemas } from '../api/types';
import { type ResourceState, useResource } from './useResource';

/** Decodes `vin`. With null it requests nothing and stays loading. */
export function useVinDecode(vin: string | null): ResourceState<Schemas['VinResponse']> {
  return useResource(buildVinResource(vin ?? ''), vin !== null);
}
