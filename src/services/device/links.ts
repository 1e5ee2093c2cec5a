import { openSettings, openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';

export interface ExternalLinks {
  /** Opens `url` in the system browser, or in a new tab on the web. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. Rejects on the web. */
  openSettings(): Promise<void>;
}

export const deviceLinks: ExternalLinks = {
  async openUrl(url) {
    // On the web, expo-linking replaces the current page, while React Native's opens a tab.
    await (Platform.OS === 'web' ? Linking.openURL(url) : openURL(url));
  },
  openSettings: async () => openSettings(),
};
