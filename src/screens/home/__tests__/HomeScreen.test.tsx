import { screen } from '@testing-library/react-native';
import { registerReport, VEHICLE, VIN } from '../../../../test/factories/report';
import { createFakeNetwork } from '../../../../test/fakes/fakeNetwork';
import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import {
  addPendingLookup,
  addRecentLookup,
  recentLookupsStore,
} from '../../../store/recentLookupsStore';

beforeEach(async () => {
  jest.useFakeTimers();
  await recentLookupsStore.load();
});

afterEach(() => jest.useRealTimers());

it('shows the disclaimer and an empty list on first start', async () => {
  await renderApp(createFakeServices());

  expect(screen.getByText(/Not a vehicle history report/)).toBeOnTheScreen();
  expect(screen.getByText('No lookups yet')).toBeOnTheScreen();
});

it('shows the three places of the VIN', async () => {
  await renderApp(createFakeServices());

  await pressButton('Where is it?');

  expect(screen.getByRole('img', { name: /three places/ })).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Dashboard|Driver's door jamb|Papers)$/)).toHaveLength(3);
});

it('lists lookups newest first, with the end of the VIN or "No VIN"', async () => {
  await addRecentLookup({ ...VEHICLE, vin: VIN });
  await addRecentLookup({ year: 2019, make: 'Chevrolet', model: 'Silverado', series: '1500' });

  await renderApp(createFakeServices());

  const [first, second] = screen.getAllByRole('button', { name: /ago/ });
  expect(first).toHaveTextContent(/2019 Chevrolet Silverado 1500No VIN/);
  expect(second).toHaveTextContent(/2017 Nissan Rogue…HC800123/);
});

it('opens a lookup with the hints of its decode', async () => {
  await addRecentLookup({ year: 2019, make: 'Chevrolet', model: 'Silverado', series: '1500' });
  const services = createFakeServices();
  registerReport(services.api);
  await renderApp(services);

  await pressButton(/2019 Chevrolet Silverado 1500/);

  await screen.findByText('612');
  expect(services.api.getRequests('/recalls')[0].parameters).toMatchObject({ series: '1500' });
});

it('marks a VIN that is still to be decoded as pending', async () => {
  await addPendingLookup(VIN);

  await renderApp(createFakeServices({ network: createFakeNetwork(false) }));

  expect(screen.getByRole('button', { name: new RegExp(VIN) })).toHaveTextContent(
    /Pending lookup.*Loads when online/,
  );
});
