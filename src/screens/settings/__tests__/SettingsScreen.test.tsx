import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { limitStorage, restartOffline } from '../../../../test/deviceStorage';
import { ACCORD, buildEntry, ROGUE, storeGarage } from '../../../../test/factories/garage';
import { pressButton } from '../../../../test/pressButton';
import { renderWithReport } from '../../../../test/renderGarage';
import { addRecentLookup, recentLookupsStore } from '../../../store/recentLookupsStore';
import { useSettings } from '../../../store/settingsStore';

async function submitValue(rowName, fieldLabel, text) {
  await pressButton(rowName);
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await pressButton('Save');
}

const submitMiles = (text) => submitValue(/Miles a year/, 'Miles you drive in a year', text);
const submitFuelPrice = (text) => submitValue(/Fuel price/, 'Price per gallon', text);
const pressTab = (name) => userEvent.press(screen.getByRole('tab', { name }));

async function chooseOption(name) {
  await userEvent.press(screen.getByRole('radio', { name }));
  await screen.findByRole('radio', { name, checked: true });
}

it('uses the saved miles and fuel price in a report after a restart', async () => {
  await renderWithReport('Settings');
  await submitMiles('15,000');
  await submitFuelPrice('$4.00');
  await screen.findByText('$4.00 a gallon');
  screen.unmount();

  await renderWithReport('Report', ROGUE);

  expect(await screen.findByText(/\$2,000/)).toBeOnTheScreen();
});

it('saves a price for electricity', async () => {
  await renderWithReport('Settings');

  await submitValue(/Electricity price/, 'Price per kWh', '0.18');

  expect(await screen.findByText('$0.18 a kWh')).toBeOnTheScreen();
});

it.each([
  ['0', 'Enter a number from 100 to 200,000.'],
  ['-12,000', 'Enter a number from 100 to 200,000.'],
  ['9,000,000', 'Enter a number from 100 to 200,000.'],
  ['', 'Enter a number, like 12,000.'],
])('refuses "%s" miles a year inline', async (text, message) => {
  await renderWithReport('Settings');

  await submitMiles(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(useSettings.getState().milesPerYear).toBe(12_000);
});

it('returns to the national average', async () => {
  await renderWithReport('Settings');
  await submitFuelPrice('3.50');
  await screen.findByText('$3.50 a gallon');

  await pressButton(/Fuel price/);
  await pressButton('Use the national average');

  await waitFor(() => expect(screen.getAllByText('National average')).toHaveLength(2));
});

it('keeps the typed value when the save fails', async () => {
  await renderWithReport('Settings');
  limitStorage(0);

  await submitMiles('15,000');

  expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('15,000')).toBeOnTheScreen();
});

it('shows metric units in Settings and in the Garage', async () => {
  await storeGarage([buildEntry(ACCORD, { mileage: 74_210 })]);
  await renderWithReport('Settings', undefined, { isOnline: false });
  await submitFuelPrice('3.50');

  await chooseOption('Metric');

  ['19,312', '$0.92 a liter', '80 km'].forEach((text) =>
    expect(screen.getByText(text)).toBeOnTheScreen(),
  );
  await pressTab('Garage');
  expect(await screen.findByText('119,429 km')).toBeOnTheScreen();
});

it('does not round a value that is saved unchanged in metric units', async () => {
  await renderWithReport('Settings');
  await chooseOption('Metric');

  await pressButton(/Kilometers a year/);
  await pressButton('Save');

  expect(useSettings.getState().milesPerYear).toBe(12_000);
});

it('keeps the light theme across a restart', async () => {
  await renderWithReport('Settings');
  await chooseOption('Light');

  await restartOffline('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#101a2e' });
});

it('changes the search radius', async () => {
  await renderWithReport('Settings');
  await pressButton(/Search radius/);

  await userEvent.press(screen.getByRole('radio', { name: '100 miles' }));

  await waitFor(() => expect(useSettings.getState().radiusMiles).toBe(100));
  expect(screen.getByRole('button', { name: /Search radius/ })).toHaveTextContent(/100 miles/);
});

it('clears recent lookups, and restores them on Undo', async () => {
  await recentLookupsStore.load();
  await addRecentLookup(ACCORD);
  await renderWithReport('Settings');

  await pressButton('Clear recent lookups');
  await pressTab('Home');
  expect(await screen.findByText('No lookups yet')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(await screen.findByText('2018 Honda Accord')).toBeOnTheScreen();
});

describe('About', () => {
  it('has the disclaimer and says what happens to a VIN', async () => {
    await renderWithReport('Settings');

    await pressButton('About and disclaimer');

    expect(await screen.findByText(/not a vehicle history report/)).toBeOnTheScreen();
    expect(screen.getByText(/neither stores nor logs it/)).toBeOnTheScreen();
  });

  it.each([
    ['NHTSA', 'https://www.nhtsa.gov'],
    ['EPA', 'https://www.fueleconomy.gov'],
    ['ZIP code locations, under CC BY 4.0', 'https://www.geonames.org'],
    ['Icons by Fonticons, under CC BY 4.0', 'https://fontawesome.com'],
  ])('credits %s with a link', async (name, url) => {
    const { links } = await renderWithReport('About');

    await pressButton(name);

    expect(links.openUrl).toHaveBeenCalledWith(url);
  });
});
