import type { AxiosInstance } from 'axios';
import type { Clipboard } from './device/clipboard';
import type { Haptics } from './device/haptics';
import type { ExternalLinks } from './device/links';
import type { LocationProvider } from './device/location';
import type { NetworkMonitor } from './device/network';
import type { Sharing } from './device/sharing';
import type { VinReader } from './scanner/VinReader';

/** Everything outside the app that it depends on. The entry point hands these to `App`. */
export interface AppServices {
  apiClient: AxiosInstance;
  clipboard: Clipboard;
  haptics: Haptics;
  links: ExternalLinks;
  locationProvider: LocationProvider;
  network: NetworkMonitor;
  sharing: Sharing;
  vinReader: VinReader;
}
