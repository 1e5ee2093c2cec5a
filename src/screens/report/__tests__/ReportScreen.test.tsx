import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registerReport, VEHICLE, VIN } from '../../../../test/factories/report';
import { createFakeLocationProvider } from '../../../../test/fakes/fakeLocationProvider';
import { renderApp } from '../../../../test/renderApp';
import {
  createReportServices,
  getTile,
  openReport,
  fireButtonPress,
  waitUntilLoaded,
} from '../../../../test/reportScreen';
import { useRecentLookups } from '../../../store/recentLookupsStore';

const expectLookups = (lookups) =>
  waitFor(() => expect(useRecentLookups.getState().lookups).toMatchObject(lookups));

it('acceptance check 2: a valid VIN shows the make, model, year and all five sections', async () => {
  await renderApp(createReportServices());

  fireEvent.changeText(screen.getByLabelText('Enter a VIN'), VIN);
  fireButtonPress('Check this car');

  expect(await screen.findByRole('heading', { name: '2017 Nissan Rogue' })).toBeVisible();
  await waitUntilLoaded();
  expect(getTile('Recalls')).toHaveTextContent(/Latest: Apr 2021/);
  expect(getTile('Complaints')).toHaveTextContent(/612/);
  expect(getTile('Crash rating')).toHaveTextContent(/4 of 5 overall/);
  expect(getTile('Fuel')).toHaveTextContent(/\$1,400/);
  expect(getTile('Years')).toHaveTextContent(/2nd most complaints of 10/);
});

it('sends the VIN to the decode only', async () => {
  const services = createReportServices();

  await openReport(services);

  const sectionRequests = services.api.requests.filter(({ path }) => !path.startsWith('/vin/'));
  expect(JSON.stringify(sectionRequests)).not.toContain(VIN);
});

it('requests every section once, whichever tab is open', async () => {
  const services = createReportServices();

  await openReport(services, { section: 'complaints' });

  expect(services.api.requests.map(({ path }) => path).sort()).toEqual([
    '/complaints',
    '/fuel',
    '/ratings',
    '/recalls',
    `/vin/${VIN}`,
    '/years',
  ]);
});

it('records a decoded VIN in the recent lookups', async () => {
  await openReport(createReportServices());

  await expectLookups([{ status: 'decoded', query: { ...VEHICLE, vin: VIN } }]);
});

it('shows a known vehicle without decoding its VIN', async () => {
  const services = createReportServices();

  await openReport(services, VEHICLE);

  expect(screen.getByText('SV · 2.5L 4-cyl · AWD')).toBeVisible();
  expect(services.api.getRequests(`/vin/${VIN}`)).toEqual([]);
});

it('shows a skeleton while the VIN is decoded', async () => {
  const services = createReportServices();
  services.api.deferResponse(`/vin/${VIN}`);

  await renderApp(services, 'Report', { vin: VIN });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.getByText(VIN)).toBeVisible();
});

it('loads the report when Retry follows a failed decode', async () => {
  const services = createReportServices();
  services.api.failWith(`/vin/${VIN}`, 504);
  await renderApp(services, 'Report', { vin: VIN });
  await screen.findByText("This VIN didn't load");

  registerReport(services.api);
  fireButtonPress('Retry');

  expect(await screen.findByText('2017 Nissan Rogue')).toBeVisible();
  await waitUntilLoaded();
});

it('keeps a VIN entered offline as pending, and loads it on reconnect', async () => {
  const services = createReportServices();
  services.network.setOnline(false);
  await renderApp(services, 'Report', { vin: VIN });
  await screen.findByText("You're offline");
  await expectLookups([{ status: 'pending', vin: VIN }]);

  act(() => services.network.setOnline(true));

  expect(await screen.findByText('2017 Nissan Rogue')).toBeVisible();
  await waitUntilLoaded();
  await expectLookups([{ status: 'decoded' }]);
});

it('leads from an unsupported VIN to the picker, with its year and make', async () => {
  const fetchedAt = new Date().toISOString();
  const services = createReportServices({
    '/catalog/years': { years: [2019], fetchedAt },
    '/catalog/makes': { makes: ['Toyota'], fetchedAt },
    '/catalog/models': { models: ['Camry'], fetchedAt },
  });
  services.api.failWith(`/vin/${VIN}`, 404, { year: 2019, make: 'Toyota' });
  await renderApp(services, 'Report', { vin: VIN });
  await screen.findByText('Vehicle not supported');

  fireButtonPress('Look up by year/make/model');

  expect(await screen.findByRole('button', { name: 'Make, Toyota' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Year, 2019' })).toBeVisible();
  await screen.findByText('Choose a model');
  await expectLookups([]);
});

it('opens the cars for sale of the same model', async () => {
  const locationProvider = createFakeLocationProvider({ permission: 'denied' });
  await openReport({ ...createReportServices(), locationProvider });

  await act(async () => fireButtonPress('See cars for sale'));

  await screen.findByRole('button', { name: 'Turn on location in Settings' });
  expect(screen.getByRole('heading', { name: 'Nissan Rogue' })).toBeVisible();
});
