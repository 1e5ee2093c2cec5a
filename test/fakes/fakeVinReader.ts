import { act } from '@testing-library/react-native';
import { useEffect } from 'react';

/** A `VinReader` whose camera draws nothing. `getCameraProps` returns null while it is unmounted. */
export function createFakeVinReader(overrides = {}) {
  let cameraProps = null;

  function Camera(props) {
    useEffect(() => {
      cameraProps = props;
      return () => {
        cameraProps = null;
      };
    });
    return null;
  }

  return {
    isAvailable: true,
    hasPermission: jest.fn(async () => false),
    requestPermission: jest.fn(async () => true),
    readPhoto: jest.fn(async () => null),
    Camera,
    getCameraProps: () => cameraProps,
    emitFrames(...texts) {
      texts.forEach((text) => act(() => void (cameraProps?.isReading && cameraProps.onText(text))));
    },
    emitBarcode(payload) {
      act(() => void (cameraProps?.isReading && cameraProps.onBarcode(payload)));
    },
    ...overrides,
  };
}
