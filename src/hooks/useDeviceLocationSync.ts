import { useQuery } from '@tanstack/react-query';
import type { LocationProvider } from '../services/device/location';
import {
  buildDeviceLocation,
  hasMoved,
  type SearchLocation,
} from '../services/listings/searchLocation';
import { settingsStore, useSettings } from '../store/settingsStore';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

export const POSITION_QUERY_KEY = ['devicePosition'];
const POSITION_STALE_TIME_MS = 5 * 60 * 1000;

/** Resolves with null if the permission was withdrawn. A one-time permission is requested again. */
async function readDeviceLocation(provider: LocationProvider): Promise<SearchLocation | null> {
  let permission = await provider.getPermission();
  if (permission === 'undetermined') permission = await provider.requestPermission();
  return permission === 'granted' ? buildDeviceLocation(await provider.getCoordinates()) : null;
}

async function syncDeviceLocation(provider: LocationProvider): Promise<SearchLocation | null> {
  const location = await readDeviceLocation(provider);
  await settingsStore.update((settings) => {
    // A ZIP code may have been chosen while the position was being read.
    if (settings.location?.postal !== null) return settings;
    return location && !hasMoved(settings.location, location)
      ? settings
      : { ...settings, location };
  });
  return location;
}

/** Moves a stored device location along with the phone. Without a position, the last one stays. */
export function useDeviceLocationSync(isEnabled: boolean): void {
  const { locationProvider } = useServices();
  const isDeviceChosen = useSettings(({ location }) => location?.postal === null);
  // Offline, the device has listings only for the last position.
  const isOnline = useIsOnline();
  useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => syncDeviceLocation(locationProvider),
    enabled: isEnabled && isDeviceChosen && isOnline,
    staleTime: POSITION_STALE_TIME_MS,
    notifyOnChangeProps: [],
  });
}
