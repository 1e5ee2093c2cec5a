import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { restartOffline, waitForCachedRecords } from '../../../../test/deviceStorage';
import {
  ACCORD,
  buildEntries,
  buildEntry,
  buildRecallsOfCount,
  FOCUS,
  ROGUE,
  storeGarage,
} from '../../../../test/factories/garage';
import { pressButton } from '../../../../test/pressButton';
import { renderGarage, renderWithReport } from '../../../../test/renderGarage';

const ROGUE_ENTRY = buildEntry(ROGUE, { price: 13_450, note: 'Offer 12,000' });
const ACCORD_ENTRY = buildEntry(ACCORD);
const PARAMS = { first: ROGUE_ENTRY.id, second: ACCORD_ENTRY.id };

async function renderComparison(options = {}) {
  await storeGarage([ROGUE_ENTRY, ACCORD_ENTRY]);
  return renderWithReport('Compare', PARAMS, options);
}

const findCell = (label) => screen.findByLabelText(label);
const toggleCar = (name) => userEvent.press(screen.getByRole('checkbox', { name }));
const setFontScale = (fontScale) =>
  Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale } });

beforeEach(() => setFontScale(1));

describe('choosing', () => {
  it('compares the only two cars at once', async () => {
    await renderGarage([ROGUE_ENTRY, ACCORD_ENTRY]);

    await pressButton('Compare');

    expect(await findCell('2018 Honda Accord, Owner complaints: 612')).toBeOnTheScreen();
  });

  it('compares the chosen cars only', async () => {
    await renderGarage([ROGUE_ENTRY, ACCORD_ENTRY, buildEntry(FOCUS)]);
    await pressButton('Compare');
    await toggleCar(/Rogue/);
    expect(screen.getByRole('button', { name: 'Choose 2 or 3 cars' })).toBeDisabled();
    await toggleCar(/Focus/);

    await pressButton('Compare 2 cars');

    expect(await findCell('2014 Ford Focus, Recalls: 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Accord, Recalls/)).toBeNull();
  });

  it('refuses a fourth car', async () => {
    await renderGarage(buildEntries(4), { isOnline: false });
    await pressButton('Compare');

    for (const name of [/Model 0/, /Model 1/, /Model 2/, /Model 3/]) await toggleCar(name);

    expect(screen.getByText('You can compare up to 3 cars.')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });

  it('leads to the Garage when the cars are not saved', async () => {
    await renderWithReport('Compare', PARAMS);

    await pressButton('Open Garage');

    expect(await screen.findByText('Your Garage is empty')).toBeOnTheScreen();
  });
});

it('shows the other cells while one section loads', async () => {
  await renderComparison({ configureApi: (api) => api.deferResponse('/fuel') });

  await findCell('2018 Honda Accord, Crash rating: 4 of 5 overall');

  expect(screen.getAllByRole('progressbar')).toHaveLength(4);
});

it('retries one failed cell', async () => {
  const { api } = await renderComparison({
    configureApi: (fake) => fake.failWith('/recalls', 504),
  });
  await waitForCachedRecords(9);
  api.respondWith('/recalls', buildRecallsOfCount(6));

  await pressButton("2018 Honda Accord, Recalls: Didn't load. Retry");

  expect(await findCell('2018 Honda Accord, Recalls: 6')).toBeOnTheScreen();
  expect(screen.getByText("Didn't load")).toBeOnTheScreen();
});

it('does not show an unmatched model as 0', async () => {
  const body = buildRecallsOfCount(0, { isModelMatched: false });

  await renderComparison({ configureApi: (api) => api.respondWith('/recalls', body) });

  expect(await findCell("2018 Honda Accord, Recalls: Couldn't match")).toBeOnTheScreen();
});

it('takes an asking price for a private sale', async () => {
  await renderComparison();
  await pressButton('2018 Honda Accord, Asking price: Not known. Edit');
  fireEvent.changeText(screen.getByLabelText('Asking price'), '17900');

  await pressButton('Save');

  expect(await screen.findByText('$17,900')).toBeOnTheScreen();
});

it('works offline after a restart', async () => {
  await renderComparison();
  await waitForCachedRecords(11);

  await restartOffline('Compare', PARAMS);

  expect(await findCell('2018 Honda Accord, Fuel a year, at 12,000 mi: $1,400')).toBeOnTheScreen();
  expect(screen.getByText(/Saved on/)).toBeOnTheScreen();
});

it('loads on reconnect when it had no copy', async () => {
  const { network } = await renderComparison({ isOnline: false });
  await screen.findAllByText("Didn't load");
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();

  act(() => network.setOnline(true));

  expect(await findCell('2018 Honda Accord, Recalls: 1')).toBeOnTheScreen();
});

it('names the car in every row when large text leaves no room for columns', async () => {
  setFontScale(2);

  await renderComparison();

  expect(await screen.findAllByText('2018 Honda Accord')).toHaveLength(8);
});

it('shares the comparison without the notes', async () => {
  const { sharing } = await renderComparison();
  await findCell('2018 Honda Accord, Owner complaints: 612');

  await pressButton('Share');

  const [text] = sharing.shareText.mock.lastCall;
  expect(text).toContain('Asking price: $13,450');
  expect(text).not.toContain('Offer');
});
