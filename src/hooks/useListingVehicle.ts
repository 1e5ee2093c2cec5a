import { isUnsupportedVinError } from '../api/ApiError';
import type { Listing } from '../api/listings';
import { buildVehicleQuery, type VehicleQuery } from '../services/vehicle/vehicleQuery';
import { useVinDecode } from './useVinDecode';

export interface ListingVehicle {
  status: 'loading' | 'failed' | 'ready';
  /** The decoded VIN. Until it is known, and for an unsupported VIN, the dealer's description. */
  query: VehicleQuery;
  retry(): void;
}

/** The vehicle that a listing's report is about. Dealers' model names are too loose to come first. */
export function useListingVehicle({ vin, year, make, model, trim }: Listing): ListingVehicle {
  const decode = useVinDecode(vin);
  const isUnsupported = decode.status === 'failed' && isUnsupportedVinError(decode.error);
  return {
    status: isUnsupported ? 'ready' : decode.status,
    query: buildVehicleQuery({ ...(decode.data ?? { year, make, model, trim }), vin }),
    retry: decode.retry,
  };
}
