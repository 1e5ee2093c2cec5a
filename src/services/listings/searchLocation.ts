import type { Schemas } from '../../api/types';
import { t } from '../../i18n';
import type { Coordinates } from '../device/location';

/** Two steps of the rounding, so that jitter across one step does not restart a search. */
const MIN_MOVE_DEGREES = 0.015;
const POSTAL_CODE_PATTERN = /^([0-9]{5})(?:[- ]?[0-9]{4})?$/;

/** The centre of a search. `postal` is null for the device's position. */
export interface SearchLocation extends Coordinates {
  postal: string | null;
  placeName: string | null;
}

/** Two decimals are about 1 km. No finer position is stored or sent. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

export function buildDeviceLocation(coordinates: Coordinates): SearchLocation {
  return { ...roundCoordinates(coordinates), postal: null, placeName: null };
}

export function buildPostalLocation(place: Schemas['PostalResponse']): SearchLocation {
  return {
    ...roundCoordinates(place),
    postal: place.postalCode,
    placeName: `${place.city}, ${place.state}`,
  };
}

export function hasMoved(from: Coordinates, to: Coordinates): boolean {
  return Math.hypot(to.lat - from.lat, to.lng - from.lng) > MIN_MOVE_DEGREES;
}

/** Returns the five digits of a ZIP code or a ZIP+4, or null if `text` is neither. */
export function parsePostalCode(text: string): string | null {
  return POSTAL_CODE_PATTERN.exec(text.trim())?.[1] ?? null;
}

/** "Austin, TX" or "Near you". */
export function formatPlaceName(location: SearchLocation): string {
  return location.placeName ?? t('listings.location.device');
}

/** "Austin, TX 78704", "Near you" or "Not set". */
export function formatLocation(location: SearchLocation | null): string {
  if (!location) return t('listings.location.notSet');
  return [formatPlaceName(location), location.postal].filter(Boolean).join(' ');
}
