import { listedMakesResource } from '../api/listings';
import type { Schemas } from '../api/types';
import { type ResourceState, useResource } from './useResource';

export function useListedMakes(): ResourceState<Schemas['ListedMakesResponse']> {
  return useResource(listedMakesResource);
}
