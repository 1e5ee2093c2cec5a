import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';
import { registerReport, VIN } from '../../../../test/factories/report';
import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

const OTHER_VIN = '2HKRW1H56JH512846';
const LABEL = `GVWR 4678 LBS\nVIN: ${VIN}\nTYPE: MPV`;

let services;
let vinReader;

const getField = () => screen.getByLabelText('Enter a VIN');
const waitUntilReading = () =>
  waitFor(() => expect(vinReader.getCameraProps()?.isReading).toBe(true));

async function openScanner() {
  await renderApp(services);
  await pressButton('Scan');
}

async function startScanning() {
  await openScanner();
  await waitUntilReading();
}

function changeAppState(status) {
  const calls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return act(async () => calls.forEach(([, listener]) => listener(status)));
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
  TextInput.prototype.focus.mockClear();
  services = createFakeServices();
  vinReader = services.vinReader;
  registerReport(services.api);
});

afterEach(() => jest.useRealTimers());

describe('reading', () => {
  it('acceptance check 4: the sheet shows the exact VIN, and using it opens the report', async () => {
    await startScanning();

    vinReader.emitFrames(LABEL, LABEL);
    expect(screen.getByText(VIN)).toBeOnTheScreen();
    expect(screen.getByText('Check digit matches')).toBeOnTheScreen();
    await pressButton('Use this VIN');

    expect(await screen.findByRole('heading', { name: '2017 Nissan Rogue' })).toBeOnTheScreen();
    expect(vinReader.getCameraProps()).toBeNull();
  });

  it('offers nothing after one frame', async () => {
    await startScanning();

    vinReader.emitFrames(LABEL);

    expect(screen.queryByText('Is this the VIN?')).not.toBeOnTheScreen();
  });

  it('offers a barcode at once, with one haptic, and stops reading', async () => {
    await startScanning();

    vinReader.emitBarcode(`I${VIN}`);
    vinReader.emitBarcode(OTHER_VIN);

    expect(screen.getByText(VIN)).toBeOnTheScreen();
    expect(services.haptics.play.mock.calls).toEqual([['success']]);
  });

  it('warns about a wrong check digit', async () => {
    await startScanning();

    vinReader.emitBarcode('5N1AT2MV8HC800123');

    expect(screen.getByText("Check digit doesn't match—verify VIN")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this VIN' })).toBeEnabled();
  });

  it('starts from no votes after Rescan', async () => {
    await startScanning();
    vinReader.emitFrames(LABEL, LABEL);

    await pressButton('Rescan');
    await waitUntilReading();
    vinReader.emitFrames(OTHER_VIN, OTHER_VIN);

    expect(screen.getByText(OTHER_VIN)).toBeOnTheScreen();
  });

  it('does not offer the barcode still in view straight after Rescan', async () => {
    await startScanning();
    vinReader.emitBarcode(VIN);

    await pressButton('Rescan');
    vinReader.emitBarcode(VIN);

    expect(screen.queryByText('Is this the VIN?')).not.toBeOnTheScreen();
  });

  it("puts the VIN in Home's field on Edit", async () => {
    await startScanning();
    vinReader.emitBarcode(VIN);

    await pressButton('Edit');

    expect(getField()).toHaveDisplayValue(VIN);
    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
  });

  it('switches the torch on', async () => {
    await startScanning();

    await userEvent.press(screen.getByRole('switch', { name: 'Flashlight' }));

    expect(vinReader.getCameraProps().isTorchOn).toBe(true);
  });

  it('suggests the door label or typing when nothing matches', async () => {
    await startScanning();

    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.getByText(/No VIN yet/)).toBeOnTheScreen();
  });

  it('releases the camera in the background, and resumes in the foreground', async () => {
    await startScanning();

    await changeAppState('background');
    expect(vinReader.getCameraProps()).toBeNull();
    await changeAppState('active');

    expect(vinReader.getCameraProps().isReading).toBe(true);
  });
});

describe('photo', () => {
  it('offers the VIN in its text', async () => {
    vinReader.readPhoto.mockResolvedValue({ text: LABEL, barcodePayloads: [] });
    await startScanning();

    await pressButton('Choose a photo');

    expect(screen.getByText(VIN)).toBeOnTheScreen();
  });

  it('prefers its barcode to a misread text', async () => {
    vinReader.readPhoto.mockResolvedValue({ text: 'SN1AT2MV0HC800123', barcodePayloads: [VIN] });
    await startScanning();

    await pressButton('Choose a photo');

    expect(screen.getByText('Check digit matches')).toBeOnTheScreen();
  });

  it('asks which of several VINs is meant, then confirms it', async () => {
    vinReader.readPhoto.mockResolvedValue({ text: `${VIN}\n${OTHER_VIN}`, barcodePayloads: [] });
    await startScanning();

    await pressButton('Choose a photo');
    await pressButton(OTHER_VIN);

    expect(screen.getByText('Is this the VIN?')).toBeOnTheScreen();
    expect(screen.getByText(OTHER_VIN)).toBeOnTheScreen();
  });

  it.each([
    [/No VIN found in that photo/, async () => ({ text: 'One owner', barcodePayloads: [] })],
    [/Couldn't read that photo/, () => Promise.reject(new Error('recognition failed'))],
  ])('says %s and keeps scanning', async (message, readPhoto) => {
    vinReader.readPhoto.mockImplementation(readPhoto);
    await startScanning();

    await pressButton('Choose a photo');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(vinReader.getCameraProps().isReading).toBe(true);
  });
});

describe('denied camera', () => {
  beforeEach(() => vinReader.requestPermission.mockResolvedValue(false));

  it('acceptance check 3: a denial shows the message, Settings and "Type instead"', async () => {
    await renderApp(services);
    expect(vinReader.requestPermission).not.toHaveBeenCalled();

    await pressButton('Scan');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type instead' })).toBeOnTheScreen();
  });

  it('starts the camera on return from Settings, without asking again', async () => {
    await openScanner();
    await pressButton('Open settings');

    await changeAppState('background');
    vinReader.hasPermission.mockResolvedValue(true);
    await changeAppState('active');

    await waitUntilReading();
    expect(services.links.openSettings).toHaveBeenCalled();
    expect(vinReader.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('gives instructions where Settings cannot be opened', async () => {
    services.links.openSettings.mockRejectedValue(new Error('not supported'));
    await openScanner();

    await pressButton('Open settings');

    expect(screen.getByText(/in your device or browser settings/)).toBeOnTheScreen();
  });

  it('focuses the field on "Type instead", and keeps its text', async () => {
    await renderApp(services);
    await userEvent.type(getField(), '5N1');
    await pressButton('Scan');
    await screen.findByText('Camera access is off');

    await pressButton('Type instead');

    expect(getField()).toHaveDisplayValue('5N1');
    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
  });
});

describe('no scanner', () => {
  it('goes to the field without asking for the camera when there is no recognizer', async () => {
    vinReader.isAvailable = false;

    await openScanner();

    expect(await screen.findByText(/Scanning isn't available here/)).toBeOnTheScreen();
    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
    expect(vinReader.requestPermission).not.toHaveBeenCalled();
  });

  it('goes to the field when the camera fails', async () => {
    await startScanning();

    act(() => vinReader.getCameraProps().onFailure());

    expect(await screen.findByText(/The camera isn't available/)).toBeOnTheScreen();
  });
});
