import { createApiClient } from '../api/client';
import type { AppServices } from './AppServices';
import { getApiUrl } from './device/apiUrl';
import { deviceClipboard } from './device/clipboard';
import { deviceHaptics } from './device/haptics';
import { deviceLinks } from './device/links';
import { deviceNetworkMonitor } from './device/network';
import { deviceSharing } from './device/sharing';

export function createDeviceServices(): AppServices {
  return {
    apiClient: createApiClient(getApiUrl()),
    clipboard: deviceClipboard,
    haptics: deviceHaptics,
    links: deviceLinks,
    network: deviceNetworkMonitor,
    sharing: deviceSharing,
  };
}
