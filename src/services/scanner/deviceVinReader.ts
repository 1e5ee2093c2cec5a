import TextRecognition from '@react-native-ml-kit/text-recognition';
import { Camera, scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { NativeModules } from 'react-native';
import { DeviceVinCamera } from './DeviceVinCamera';
import type { PhotoContents, VinReader } from './VinReader';
import { VIN_BARCODE_TYPES } from './barcodeTypes';

async function readPhoto(): Promise<PhotoContents | null> {
  const uri = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri;
  if (!uri) return null;
  try {
    const { text } = await TextRecognition.recognize(uri);
    // The barcode scan rejects on Android without Google Play services. The text still counts.
    const barcodes = await scanFromURLAsync(uri, VIN_BARCODE_TYPES).catch(console.warn);
    return { text, barcodePayloads: barcodes?.map(({ raw, data }) => raw ?? data) ?? [] };
  } finally {
    // The picker hands over a copy in the app's cache directory, never the original.
    new File(uri).delete();
  }
}

export const deviceVinReader: VinReader = {
  isAvailable: Boolean(NativeModules.TextRecognition),
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Camera: DeviceVinCamera,
  readPhoto,
};
