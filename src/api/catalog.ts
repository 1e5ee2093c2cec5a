import { buildUrl, type Resource } from './resource';
import type { Schemas } from './types';

/** The picker's choices so far. A list is requested once the choices before it are made. */
export interface CatalogSelection {
  year?: number;
  make?: string;
  model?: string;
}

export function buildCatalogYearsResource(): Resource<Schemas['CatalogYearsResponse']> {
  return { url: '/catalog/years', isPersisted: true };
}

export function buildMakesResource({
  year,
}: CatalogSelection): Resource<Schemas['CatalogMakesResponse']> {
  return { url: buildUrl('/catalog/makes', { year }), isPersisted: true };
}

export function buildModelsResource({
  year,
  make,
}: CatalogSelection): Resource<Schemas['CatalogModelsResponse']> {
  return { url: buildUrl('/catalog/models', { year, make }), isPersisted: true };
}

export function buildTrimsResource({
  year,
  make,
  model,
}: CatalogSelection): Resource<Schemas['CatalogTrimsResponse']> {
  return { url: buildUrl('/catalog/trims', { year, make, model }), isPersisted: true };
}
