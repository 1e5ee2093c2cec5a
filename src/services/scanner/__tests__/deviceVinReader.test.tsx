import TextRecognition from '@react-native-ml-kit/text-recognition';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, scanFromURLAsync } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { deviceVinReader } from '../deviceVinReader';

const mockFiles = new Set();
const mockTakePicture = jest.fn();

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { delete: () => mockFiles.delete(uri) };
  },
}));
jest.mock('expo-camera', () => ({
  scanFromURLAsync: jest.fn(),
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture;
    render = () => null;
  },
}));

const VIN = '5N1AT2MV0HC800123';
const SCAN_AREA = { x: 36, y: 216, width: 328, height: 118 };

let references;
let contexts;
let warn;

/** A native object that stays in `references` until it is released. */
function createReference(fields) {
  const reference = { ...fields, release: () => references.delete(reference) };
  references.add(reference);
  return reference;
}

const createPicture = () => createReference({ width: 1200, height: 1600 });

function createContext() {
  const uri = `file:///cache/${contexts.length}.jpg`;
  const saveAsync = async () => (mockFiles.add(uri), { uri });
  const context = createReference({
    rotate: jest.fn(() => context),
    crop: jest.fn(() => context),
    renderAsync: jest.fn(async () => createReference({ saveAsync })),
  });
  contexts.push(context);
  return context;
}

function deferPicture() {
  let resolvePicture;
  mockTakePicture.mockReturnValueOnce(new Promise((resolve) => (resolvePicture = resolve)));
  return () => act(async () => resolvePicture(createPicture()));
}

const getCameraView = () => screen.UNSAFE_getByType(CameraView);
const runNextTimer = () => act(() => jest.runOnlyPendingTimersAsync());

function renderCamera(overrides = {}) {
  const props = {
    scanArea: SCAN_AREA,
    isTorchOn: false,
    isReading: true,
    onText: jest.fn(),
    onBarcode: jest.fn(),
    onFailure: jest.fn(),
    ...overrides,
  };
  render(<deviceVinReader.Camera {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  return props;
}

async function startCamera(overrides) {
  const props = renderCamera(overrides);
  await act(async () => getCameraView().props.onCameraReady());
  return props;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'queueMicrotask', 'nextTick'] });
  references = new Set();
  contexts = [];
  mockFiles.clear();
  mockTakePicture.mockReset().mockImplementation(async () => createPicture());
  ImageManipulator.manipulate.mockReset().mockImplementation(createContext);
  TextRecognition.recognize.mockReset().mockResolvedValue({ text: VIN });
  warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  warn.mockRestore();
  jest.useRealTimers();
});

describe('capture loop', () => {
  it('takes no picture before the camera is ready', () => {
    renderCamera();

    expect(mockTakePicture).not.toHaveBeenCalled();
  });

  it('delivers the text of the framing box, frame after frame', async () => {
    const { onText } = await startCamera();
    await runNextTimer();

    expect(onText.mock.calls).toEqual([[VIN], [VIN]]);
    expect(mockTakePicture).toHaveBeenCalledWith({ shutterSound: false, pictureRef: true });
    expect(contexts[0].crop).toHaveBeenCalledWith({
      originX: 240,
      originY: 400,
      width: 720,
      height: 300,
    });
  });

  it('turns the picture over after a frame without a VIN, and keeps a turn that reads', async () => {
    TextRecognition.recognize.mockResolvedValueOnce({ text: '' });

    await startCamera();
    await runNextTimer();
    await runNextTimer();

    expect(contexts.map(({ rotate }) => rotate.mock.calls)).toEqual([[], [[180]], [[180]]]);
  });

  it('keeps one capture in flight when it renders again', async () => {
    deferPicture();
    const props = await startCamera();

    screen.rerender(<deviceVinReader.Camera {...props} isTorchOn onText={jest.fn()} />);

    expect(mockTakePicture).toHaveBeenCalledTimes(1);
  });

  it('continues after a capture times out, and drops its late picture', async () => {
    const resolvePicture = deferPicture();
    const { onText } = await startCamera();

    await runNextTimer();
    await runNextTimer();
    await resolvePicture();

    expect(onText).toHaveBeenCalledTimes(1);
    expect([...references, ...mockFiles]).toEqual([]);
  });

  it('gives up after four failures in a row', async () => {
    mockTakePicture.mockRejectedValue(new Error('camera is closed'));

    const { onFailure } = await startCamera();
    await act(() => jest.runAllTimersAsync());

    expect(mockTakePicture).toHaveBeenCalledTimes(4);
    expect(onFailure).toHaveBeenCalledTimes(1);
  });

  it('stops on unmount, and cleans up the capture in flight', async () => {
    const resolvePicture = deferPicture();
    const { onText } = await startCamera();

    screen.unmount();
    await resolvePicture();
    await act(() => jest.runAllTimersAsync());

    expect(onText).not.toHaveBeenCalled();
    expect(mockTakePicture).toHaveBeenCalledTimes(1);
    expect([...references, ...mockFiles]).toEqual([]);
  });

  it('delivers neither frames nor barcodes while it is not reading', async () => {
    const { onBarcode } = await startCamera({ isReading: false });

    getCameraView().props.onBarcodeScanned({ data: VIN });

    expect(mockTakePicture).not.toHaveBeenCalled();
    expect(onBarcode).not.toHaveBeenCalled();
  });
});

describe('clean-up', () => {
  it('leaves no file and no native reference after a frame', async () => {
    await startCamera();

    expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///cache/0.jpg');
    expect([...references, ...mockFiles]).toEqual([]);
  });

  it('leaves none when the recognizer fails', async () => {
    TextRecognition.recognize.mockRejectedValue(new Error('recognition failed'));

    await startCamera();

    expect(contexts).toHaveLength(1);
    expect([...references, ...mockFiles]).toEqual([]);
  });

  it('leaves none when the crop fails', async () => {
    ImageManipulator.manipulate.mockImplementation(() => {
      const context = createContext();
      context.renderAsync.mockRejectedValue(new Error('invalid crop'));
      return context;
    });

    await startCamera();

    expect(contexts).toHaveLength(1);
    expect([...references, ...mockFiles]).toEqual([]);
  });
});

it("delivers a barcode's whole payload", async () => {
  const { onBarcode } = await startCamera();

  getCameraView().props.onBarcodeScanned({ data: '@', raw: `@\nVAD${VIN}` });

  expect(onBarcode).toHaveBeenCalledWith(`@\nVAD${VIN}`);
});

describe('photo', () => {
  beforeEach(() => {
    mockFiles.add('file:///cache/photo.jpg');
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/photo.jpg' }] });
    scanFromURLAsync.mockResolvedValue([{ data: `I${VIN}` }]);
  });

  it("reads the text and the barcodes, and deletes the picker's copy", async () => {
    expect(await deviceVinReader.readPhoto()).toEqual({ text: VIN, barcodePayloads: [`I${VIN}`] });
    expect([...mockFiles]).toEqual([]);
  });

  it('keeps the text when the barcode scan fails', async () => {
    scanFromURLAsync.mockRejectedValue(new Error('ML Kit is unavailable'));

    expect(await deviceVinReader.readPhoto()).toEqual({ text: VIN, barcodePayloads: [] });
  });

  it('resolves with null when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceVinReader.readPhoto()).toBeNull();
  });
});
