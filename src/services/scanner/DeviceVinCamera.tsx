import { CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../utils/size';
import type { VinCameraProps } from './VinReader';
import { VIN_BARCODE_TYPES } from './barcodeTypes';
import { startCaptureLoop } from './captureLoop';
import { createFrameReader } from './frameReader';

const BARCODE_SETTINGS = { barcodeTypes: VIN_BARCODE_TYPES };

export function DeviceVinCamera({
  scanArea,
  isTorchOn,
  isReading,
  onText,
  onBarcode,
  onFailure,
}: VinCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [preview, setPreview] = useState<Size>();
  const handleText = useEffectEvent(onText);
  const handleFailure = useEffectEvent((error: unknown) => {
    console.warn(error);
    onFailure();
  });

  useEffect(() => {
    if (!isReading || !isReady || !preview || !cameraRef.current) return;
    return startCaptureLoop({
      readFrame: createFrameReader(cameraRef.current, preview, scanArea),
      onText: (text) => handleText(text),
      onFailure: (error) => handleFailure(error),
    });
  }, [isReading, isReady, preview, scanArea]);

  return (
    <View
      onLayout={({ nativeEvent }) => setPreview(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <CameraView
        ref={cameraRef}
        animateShutter={false}
        pictureSize="1920x1080"
        enableTorch={isTorchOn}
        barcodeScannerSettings={BARCODE_SETTINGS}
        // Removing this handler would restart the camera on Android. There, `data` is ML Kit's
        // display value and `raw` the whole payload; iOS sends only `data`.
        onBarcodeScanned={({ raw, data }) => isReading && onBarcode(raw ?? data)}
        onCameraReady={() => setIsReady(true)}
        onMountError={onFailure}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
