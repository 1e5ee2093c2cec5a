import type { AxiosInstance } from 'axios';
import type { Coordinates } from '../services/device/location';
import { buildUrl, type Resource } from './resource';
import type { QueryParameters, Schemas } from './types';

/** Later pages would push reports out of the device cache. */
const MAX_PERSISTED_PAGE = 5;

export type Listing = Schemas['Listing'];
export type ListingSearch = Omit<QueryParameters<'search_listings'>, 'page'>;

export function buildListingsResource(
  search: ListingSearch,
  page: number,
): Resource<Schemas['ListingsResponse']> {
  return {
    url: buildUrl('/listings', { ...search, page }),
    isPersisted: page <= MAX_PERSISTED_PAGE,
  };
}

export function buildListingResource(
  id: string,
  origin: Coordinates | null,
): Resource<Schemas['ListingResponse']> {
  return {
    url: buildUrl(`/listings/${encodeURIComponent(id)}`, { lat: origin?.lat, lng: origin?.lng }),
    isPersisted: true,
  };
}

export const listedMakesResource: Resource<Schemas['ListedMakesResponse']> = {
  url: '/listings/makes',
  isPersisted: true,
};

export function buildPhotoUrl(client: AxiosInstance, path: string): string {
  return client.getUri({ url: path });
}
