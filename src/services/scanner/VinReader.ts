import type { ComponentType } from 'react';
import type { LayoutRectangle } from 'react-native';

export interface VinCameraProps {
  /** The framing box, in points from the top left of the camera view, which fills its parent. */
  scanArea: LayoutRectangle;
  isTorchOn: boolean;
  /** While false, the preview runs but `onText` and `onBarcode` are not called. */
  isReading: boolean;
  /** Receives the text recognized in `scanArea`, once for each frame. */
  onText: (text: string) => void;
  onBarcode: (payload: string) => void;
  /** Called when the camera does not start, or stops delivering frames. */
  onFailure: () => void;
}

export interface PhotoContents {
  text: string;
  barcodePayloads: string[];
}

/** The camera and the on-device recognizer. It delivers raw text; `services/vin` finds the VIN. */
export interface VinReader {
  /** False where there is no recognizer: in a browser, and in Expo Go. */
  isAvailable: boolean;
  /** Resolves with whether the camera is allowed, without asking the shopper. */
  hasPermission(): Promise<boolean>;
  /** Asks the shopper, if the system still permits asking. */
  requestPermission(): Promise<boolean>;
  Camera: ComponentType<VinCameraProps>;
  /** Opens the system's photo picker. Resolves with null if the shopper chooses nothing. */
  readPhoto(): Promise<PhotoContents | null>;
}
