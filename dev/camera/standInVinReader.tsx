import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import type { VinCameraProps, VinReader } from '../../src/services/scanner/VinReader';
import { SampleLabelView } from './SampleLabelView';
import { NO_LABEL, SAMPLE_LABELS, SAMPLE_PHOTO_TEXT, type SampleLabel } from './sampleLabels';

const FRAME_INTERVAL_MS = 700;

/** In a browser, `?camera=` takes "denied", "failed", or the name of the first sample label. */
const scenario = Platform.OS === 'web' ? new URLSearchParams(location.search).get('camera') : null;
const labels = Object.values(SAMPLE_LABELS);
const firstLabelIndex = Math.max(Object.keys(SAMPLE_LABELS).indexOf(scenario ?? ''), 0);

/** Shows the next label each time reading resumes, as if the shopper had moved on. */
function useSampleLabel(isReading: boolean): SampleLabel {
  const [state, setState] = useState({ index: firstLabelIndex, isReading });
  if (isReading !== state.isReading) {
    setState({ index: state.index + Number(isReading), isReading });
  }
  return labels[state.index] ?? NO_LABEL;
}

function StandInCamera(props: VinCameraProps): ReactElement {
  const { scanArea, isTorchOn, isReading, onText, onBarcode, onFailure } = props;
  const { text, barcodePayload } = useSampleLabel(isReading);
  const emitFrame = useEffectEvent(() => {
    if (scenario === 'failed') onFailure();
    else if (barcodePayload) onBarcode(barcodePayload);
    else onText(text ?? '');
  });

  useEffect(() => {
    if (!isReading) return;
    const interval = setInterval(() => emitFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isReading]);

  return <SampleLabelView text={text} area={scanArea} isTorchOn={isTorchOn} />;
}

const getPermission = async (): Promise<boolean> => scenario !== 'denied';

/** Takes the place of the camera and the recognizer in a browser and in Expo Go. */
export const standInVinReader: VinReader = {
  isAvailable: true,
  hasPermission: getPermission,
  requestPermission: getPermission,
  Camera: StandInCamera,
  readPhoto: async () => ({ text: SAMPLE_PHOTO_TEXT, barcodePayloads: [] }),
};
