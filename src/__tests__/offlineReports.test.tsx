import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { restartOffline, waitForCachedRecords } from '../../test/deviceStorage';
import { buildRecallsOfCount, OLD_DATE, ROGUE } from '../../test/factories/garage';
import { buildYearsResponse, buildYearStat, registerReport } from '../../test/factories/report';
import { pressButton } from '../../test/pressButton';
import { renderWithReport } from '../../test/renderGarage';
import { buildYearsResource } from '../api/report';
import { createResponseCache } from '../services/storage/responseCache';

const NEW_VIN = '1FADP3K24EL273905';
const RECALLS_ROUTE = { ...ROGUE, section: 'recalls' };

const findRecallsTab = (count) => screen.findByRole('tab', { name: `Recalls, ${count} listed` });

async function viewReport(configureApi = undefined) {
  await renderWithReport('Report', { vin: ROGUE.vin }, { configureApi });
  await waitForCachedRecords(6);
}

async function restartWithOldRecalls(configureApi) {
  await viewReport((api) =>
    api.respondWith('/recalls', buildRecallsOfCount(2, { fetchedAt: OLD_DATE })),
  );
  screen.unmount();
  return renderWithReport('Report', RECALLS_ROUTE, { configureApi });
}

it('acceptance check 10: offline, a viewed report opens with its date and a new VIN does not', async () => {
  await viewReport();

  await restartOffline('Report', { vin: ROGUE.vin });
  expect(await screen.findByText(/^Saved on \w{3} \d+, \d{4}$/)).toBeOnTheScreen();
  expect(await screen.findByText('612')).toBeOnTheScreen();
  await pressButton('Back');
  fireEvent.changeText(await screen.findByLabelText('Enter a VIN'), NEW_VIN);
  await pressButton('Check this car');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('opens a fresh report after a restart without a request or a banner', async () => {
  await viewReport();
  screen.unmount();

  const { api } = await renderWithReport('Report', { vin: ROGUE.vin });

  expect(await screen.findByText('612')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
  expect(screen.queryByText(/Saved on/)).toBeNull();
});

it('shows an old copy at once while the connection is silent, then the answer', async () => {
  let answerRequest;
  await restartWithOldRecalls((api) => (answerRequest = api.deferResponse('/recalls')));
  await findRecallsTab(2);
  expect(screen.getByText('Saved on Jan 8, 2024')).toBeOnTheScreen();

  answerRequest(buildRecallsOfCount(3));

  await findRecallsTab(3);
  expect(screen.queryByText(/Saved on/)).toBeNull();
});

it('ends in the old copy with Retry when the refresh times out', async () => {
  await restartWithOldRecalls((api) => api.failWithTimeout('/recalls'));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled());

  expect(screen.getByText('Saved on Jan 8, 2024')).toBeOnTheScreen();
});

it('ends in Retry when a request times out and there is no copy', async () => {
  await renderWithReport('Report', RECALLS_ROUTE, {
    configureApi: (api) => api.failWithTimeout('/recalls'),
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('loads an open report on reconnect without a tap', async () => {
  const { network } = await renderWithReport('Report', { vin: ROGUE.vin }, { isOnline: false });
  await screen.findByText("You're offline");

  act(() => network.setOnline(true));

  expect(await screen.findByText('612')).toBeOnTheScreen();
});

it("removes a saved car's banner on reconnect, although its refresh failed offline", async () => {
  await viewReport();
  await pressButton('Save to Garage');
  await screen.findByText('Saved to your Garage');
  const { api, network } = await restartOffline('Report', RECALLS_ROUTE);
  await screen.findByText(/Saved on/);
  registerReport(api);
  api.respondWith('/recalls', buildRecallsOfCount(2));

  act(() => network.setOnline(true));

  expect(await screen.findByText('New recall')).toBeOnTheScreen();
  expect(screen.queryByText(/Saved on/)).toBeNull();
});

it('keeps a complete copy of the years when a later answer is partly failed', async () => {
  const completeYears = buildYearsResponse({ fetchedAt: OLD_DATE });
  const failedYear = buildYearStat({ complaintStatus: 'failed', complaintCount: null });
  await viewReport((api) => api.respondWith('/years', completeYears));
  screen.unmount();

  await renderWithReport(
    'Report',
    { ...ROGUE, section: 'years' },
    {
      configureApi: (api) => api.respondWith('/years', buildYearsResponse({ years: [failedYear] })),
    },
  );

  await waitFor(() => expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled());
  expect(screen.getByText('2018 drew the most complaints')).toBeOnTheScreen();
  const record = await createResponseCache(() => new Set()).read(buildYearsResource(ROGUE).url);
  expect(record.payload).toEqual(completeYears);
});
