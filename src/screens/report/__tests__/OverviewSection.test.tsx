import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildRatingsResponse,
  buildRecall,
  buildRecallsResponse,
  registerReport,
  registerUnmatchedReport,
  VIN,
} from '../../../../test/factories/report';
import { renderApp } from '../../../../test/renderApp';
import {
  createReportServices,
  getTile,
  openReport,
  fireButtonPress,
} from '../../../../test/reportScreen';
import * as tileModule from '../overview/Tile';

afterEach(() => jest.restoreAllMocks());

async function shareReport(services) {
  await act(async () => fireButtonPress('Share'));
  return services.sharing.shareText.mock.lastCall[0];
}

it('opens a section from its tile', async () => {
  await openReport(createReportServices());

  fireButtonPress(/^Crash rating/);

  expect(screen.getByRole('tab', { name: 'Crash' })).toBeSelected();
  expect(screen.getByRole('heading', { name: '2017 Nissan Rogue SV' })).toBeVisible();
});

it('opens an urgent recall from its banner', async () => {
  const recalls = [
    buildRecall({ campaignId: '20V000001', isDoNotDrive: true }),
    buildRecall({ campaignId: '20V000002', isParkOutside: true, summary: 'A module can ignite.' }),
  ];
  await openReport(createReportServices({ '/recalls': buildRecallsResponse({ recalls }) }));
  expect(screen.getByText('Do not drive until repaired')).toBeVisible();

  fireButtonPress(/^Fire risk: park outside/);

  expect(screen.getByText('A module can ignite.')).toBeVisible();
});

it('shows the other sections when one fails, and retries it from its tile', async () => {
  const services = createReportServices();
  services.api.failWith('/fuel', 502);
  await openReport(services);
  expect(getTile('Fuel')).toHaveTextContent(/Didn't load/);
  expect(getTile('Complaints')).toHaveTextContent(/612/);

  registerReport(services.api);
  fireButtonPress('Retry');

  expect(await screen.findByText(/^\$1,400/)).toBeVisible();
});

it('shows unmatched sections as unknown, never as zero', async () => {
  const services = createReportServices();
  registerUnmatchedReport(services.api);

  await openReport(services);

  expect(screen.getAllByText('Unknown')).toHaveLength(5);
  expect(screen.queryByText('0')).toBeNull();
});

it('dates one banner by the oldest saved section', async () => {
  const services = createReportServices({
    '/recalls': buildRecallsResponse({ fetchedAt: '2020-03-09T12:00:00Z' }),
    '/ratings': buildRatingsResponse({ fetchedAt: '2020-03-05T12:00:00Z' }),
  });

  await openReport(services);

  expect(screen.getByText('Saved on Mar 5, 2020')).toBeVisible();
});

it('copies the VIN', async () => {
  const services = createReportServices();
  await openReport(services);

  await act(async () => fireButtonPress(`Copy VIN ${VIN}`));

  expect(services.clipboard.writeText).toHaveBeenCalledWith(VIN);
});

it('shares the report as short text', async () => {
  const recalls = [buildRecall({ isParkOutside: true })];
  const services = createReportServices({ '/recalls': buildRecallsResponse({ recalls }) });
  await openReport(services);

  expect((await shareReport(services)).split('\n')).toEqual([
    '2017 Nissan Rogue SV',
    `VIN ${VIN}`,
    '',
    'Fire risk: park outside. A recall covers some cars of this year.',
    'Recalls: 1 · Latest: Apr 2021',
    'Complaints: 612 · 31% about automatic braking',
    'Crash rating: 4 of 5 overall',
    'Fuel: $1,400 / year · 30 MPG combined',
    'Years: 2nd most complaints of 10 years',
    '',
    'From LotLantern. Public NHTSA and EPA data, not a vehicle history report.',
  ]);
});

it('never shares a failed or unmatched section as zero', async () => {
  const services = createReportServices();
  registerUnmatchedReport(services.api);
  services.api.failWith('/complaints', 502);
  await openReport(services);

  const text = await shareReport(services);

  expect(text).toContain("Recalls: Unknown · We couldn't match this model\n");
  expect(text).toContain("Complaints: Didn't load\n");
});

it.each([
  ['recalls', buildRecallsResponse(), 'Latest: Apr 2021'],
  ['ratings', buildRatingsResponse(), '4 of 5 overall'],
])('re-renders no other section when %s arrive', async (section, response, loadedText) => {
  const services = createReportServices();
  const resolveResponse = services.api.deferResponse(`/${section}`);
  const tileSpy = jest.spyOn(tileModule, 'Tile');
  await renderApp(services, 'Report', { vin: VIN });
  await screen.findByRole('tab', { name: 'Overview' });
  await waitFor(() => expect(screen.getAllByLabelText('Loading').length).toBe(1));
  tileSpy.mockClear();

  resolveResponse(response);

  await screen.findByText(loadedText);
  expect(tileSpy.mock.calls.map(([props]) => props.section)).toEqual([section]);
});
