import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildElectricEconomy,
  buildFuelEconomy,
  buildFuelResponse,
  buildPlugInEconomy,
} from '../../../../test/factories/report';
import {
  createReportServices,
  getTile,
  openReport,
  openSection,
  fireButtonPress,
  waitUntilLoaded,
} from '../../../../test/reportScreen';
import { updateSettings } from '../../../store/settingsStore';

const OPTIONS = [
  { fuelVehicleId: '38001', label: 'AWD · 2.5L 4-cyl · CVT' },
  { fuelVehicleId: '38002', label: 'FWD · 2.5L 4-cyl · CVT' },
];

async function openFuel(fields = {}) {
  const services = createReportServices({
    '/fuel': ({ fuelVehicleId }) =>
      buildFuelResponse({
        options: OPTIONS,
        ...fields,
        ...(fuelVehicleId && { configuration: buildFuelEconomy({ ...OPTIONS[1], combined: 35 }) }),
      }),
  });
  await openReport(services, { section: 'fuel' });
  return services;
}

const typeInto = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function chooseConfiguration(label) {
  fireButtonPress(/engine and drive/i);
  fireEvent.press(screen.getByRole('radio', { name: label }));
  await waitUntilLoaded();
}

it('acceptance check 6: 30 MPG at $3.50 costs $1,400 for 12,000 miles, $1,750 for 15,000', async () => {
  await openFuel();
  expect(screen.getByLabelText('Miles a year')).toHaveDisplayValue('12,000');
  expect(screen.getByLabelText('Price per gallon')).toHaveDisplayValue('$3.50');
  expect(screen.getByText('$1,400')).toBeVisible();

  typeInto('Miles a year', '15,000');

  expect(screen.getByText('$1,750')).toBeVisible();
});

it('keeps a typed price and a chosen configuration across tabs, and Overview agrees', async () => {
  await openFuel();
  typeInto('Price per gallon', '7');
  await chooseConfiguration('FWD · 2.5L 4-cyl · CVT');

  await openSection('Overview');

  expect(getTile('Fuel')).toHaveTextContent(/\$2,400.*35 MPG combined/);
  await openSection('Fuel');
  expect(screen.getByLabelText('Price per gallon')).toHaveDisplayValue('7');
  expect(screen.getByText('$2,400')).toBeVisible();
});

it('shows an error and no cost for an invalid number', async () => {
  await openFuel();

  typeInto('Miles a year', '0');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number from 100 to 200,000.');
  expect(screen.queryByText('$1,400')).toBeNull();
});

it('restores the default when a field is left blank', async () => {
  await openFuel();

  typeInto('Miles a year', '');
  fireEvent(screen.getByLabelText('Miles a year'), 'blur');

  expect(screen.getByLabelText('Miles a year')).toHaveDisplayValue('12,000');
});

it('can return to the first configuration when another fails to load', async () => {
  const services = await openFuel();
  services.api.failWith('/fuel', 502);
  await chooseConfiguration('FWD · 2.5L 4-cyl · CVT');
  expect(screen.getByText("Fuel economy didn't load")).toBeVisible();

  await chooseConfiguration('AWD · 2.5L 4-cyl · CVT');

  expect(screen.getByText('$1,400')).toBeVisible();
});

it('says when several configurations with different MPG fit', async () => {
  await openFuel({ combinedRange: { minimum: 27, maximum: 30 } });

  expect(screen.getByText(/Several versions fit this car, from 27 to 30 MPG/)).toBeVisible();
});

it("shows an electric car's MPGe, range, EPA cost and own cost", async () => {
  await openFuel({ configuration: buildElectricEconomy() });

  expect(screen.getByText('Fuel economy, in MPGe')).toBeVisible();
  expect(screen.getByText('353 mi')).toBeVisible();
  expect(screen.getByText("EPA's estimate, at 15,000 mi a year")).toBeVisible();
  expect(screen.getByText('$550')).toBeVisible();
  expect(screen.getByText('At your 12,000 mi a year')).toBeVisible();
  expect(screen.getByText('$450')).toBeVisible();
  expect(screen.queryByLabelText('Price per gallon')).toBeNull();
});

it('blends both fuels of a plug-in hybrid', async () => {
  await openFuel({ configuration: buildPlugInEconomy() });

  expect(screen.getByText('$992')).toBeVisible();
  expect(screen.getByText(/assumes 60% of driving on electricity/)).toBeVisible();
  expect(screen.getByLabelText('Price per kWh')).toHaveDisplayValue('$0.15');
});

it('shows a heavy-duty pickup as not available', async () => {
  await openFuel({ configuration: null, options: [], isHeavyDuty: true });

  expect(screen.getByText('Not available')).toBeVisible();
  expect(screen.getByText(/heavy-duty pickups/)).toBeVisible();
});

it("offers EPA's other engines when this car's is not rated", async () => {
  await openFuel({ configuration: null });
  expect(screen.getByText('Not available')).toBeVisible();

  await chooseConfiguration('FWD · 2.5L 4-cyl · CVT');

  expect(screen.getByText('$1,200')).toBeVisible();
});

it('shows and takes metric units', async () => {
  await openFuel();
  await act(() => updateSettings({ units: 'metric' }));
  expect(screen.getByText('Fuel economy, in L/100 km')).toBeVisible();
  expect(screen.getByText('7.8')).toBeVisible();

  typeInto('Kilometers a year', '10,000');
  typeInto('Price per liter', '2');

  expect(screen.getByText('$1,568')).toBeVisible();
});
