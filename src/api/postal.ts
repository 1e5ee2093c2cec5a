import type { Resource } from './resource';
import type { Schemas } from './types';

export function buildPostalResource(postalCode: string): Resource<Schemas['PostalResponse']> {
  return { url: `/postal/${encodeURIComponent(postalCode)}`, isPersisted: false };
}
