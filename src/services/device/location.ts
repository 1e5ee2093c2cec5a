import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationPermissionResponse,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 5 * 60 * 1000;

type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationProvider {
  /** Never shows the system prompt. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt, unless the permission is granted or permanently denied. */
  requestPermission(): Promise<LocationPermission>;
  /** Resolves with an approximate position. Rejects if there is none within 10 s. */
  getCoordinates(): Promise<Coordinates>;
}

function toPermission({ status }: LocationPermissionResponse): LocationPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  return status === PermissionStatus.DENIED ? 'denied' : 'undetermined';
}

async function readCoordinates(): Promise<Coordinates> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Low }));
  return { lat: coords.latitude, lng: coords.longitude };
}

export const deviceLocationProvider: LocationProvider = {
  getPermission: () => getForegroundPermissionsAsync().then(toPermission),
  requestPermission: () => requestForegroundPermissionsAsync().then(toPermission),
  // expo-location has no timeout option, and indoors a request can stay pending.
  getCoordinates: () =>
    new Promise((resolve, reject) => {
      const timeout = setTimeout(
        () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
        POSITION_TIMEOUT_MS,
      );
      void readCoordinates()
        .then(resolve, reject)
        .finally(() => clearTimeout(timeout));
    }),
};
