import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { buildDeviceLocation } from '../services/listings/searchLocation';
import { updateSettings } from '../store/settingsStore';
import { POSITION_QUERY_KEY } from './useDeviceLocationSync';
import { useServices } from './useServices';

const PERMISSION_QUERY_KEY = ['locationPermission'];

interface DeviceLocation {
  isDenied: boolean;
  isPending: boolean;
  /** The device gave no position: its location service is off, or it timed out. */
  isUnavailable: boolean;
  request(): void;
}

/** Asks for the device's position and stores it as the search location. */
export function useDeviceLocation(onStored?: () => void): DeviceLocation {
  const { locationProvider } = useServices();
  const queryClient = useQueryClient();
  // A query, so that it is read again when the shopper returns from the system settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => locationProvider.getPermission(),
  });
  const { isPending, isError, mutate } = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const answer = await locationProvider.requestPermission();
      queryClient.setQueryData(PERMISSION_QUERY_KEY, answer);
      if (answer !== 'granted') return;
      const location = buildDeviceLocation(await locationProvider.getCoordinates());
      queryClient.setQueryData(POSITION_QUERY_KEY, location);
      if (await updateSettings({ location })) onStored?.();
    },
  });

  return {
    isDenied: permission === 'denied',
    isPending,
    isUnavailable: isError,
    request: () => mutate(),
  };
}
