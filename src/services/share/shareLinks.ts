import { buildUrl } from '../../api/resource';
import { buildVehicleQuery, type VehicleQuery } from '../vehicle/vehicleQuery';

/** The web version's address for `path`, or null if EXPO_PUBLIC_WEB_URL is not set. */
function buildWebLink(path: string): string | null {
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
  return webUrl ? webUrl.replace(/\/$/, '') + path : null;
}

export function buildReportLink(query: VehicleQuery): string | null {
  return buildWebLink(
    buildUrl('/report', query.vin ? { vin: query.vin } : buildVehicleQuery(query)),
  );
}

export function buildListingLink(listingId: string): string | null {
  return buildWebLink(`/listing/${encodeURIComponent(listingId)}`);
}
