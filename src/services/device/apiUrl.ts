import Constants from 'expo-constants';
import { Platform } from 'react-native';

const LOCAL_API_PORT = 8000;

/** EXPO_PUBLIC_API_URL, or else the API on the machine that serves the JavaScript bundle. */
export function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '');
  const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  if (!bundleHost) throw new Error('EXPO_PUBLIC_API_URL must be set when building a release');
  return `http://${bundleHost.split(':')[0]}:${LOCAL_API_PORT}`;
}
