import { createApiClient } from '../api/client';
import type { AppServices } from './AppServices';
import { getApiUrl } from './device/apiUrl';
import { deviceClipboard } from './device/clipboard';
import { deviceHaptics } from './device/haptics';
import { deviceLinks } from './device/links';
import { deviceLocationProvider } from './device/location';
import { deviceNetworkMonitor } from './device/network';
import { deviceSharing } from './device/sharing';
import { deviceVinReader } from './scanner/deviceVinReader';

export function createDeviceServices(): AppServices {
  return {
    apiClient: createApiClient(getApiUrl()),
    clipboard: deviceClipboard,
    haptics: deviceHaptics,
    links: deviceLinks,
    locationProvider: deviceLocationProvider,
    network: deviceNetworkMonitor,
    sharing: deviceSharing,
    vinReader: deviceVinReader,
  };
}
