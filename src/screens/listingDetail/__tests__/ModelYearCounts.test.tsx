import { screen } from '@testing-library/react-native';
import { buildListingResponse } from '../../../../test/factories/listings';
import {
  buildComplaintsResponse,
  buildRecall,
  buildRecallsResponse,
  VIN,
} from '../../../../test/factories/report';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { createListingServices } from '../../listings/__tests__/listingFixtures';

const ZERO_COUNT_PATTERN = /^(0 |No open recalls|No complaints)/;

let services;
let api;

beforeEach(() => {
  services = createListingServices();
  api = services.api;
});

const renderDetail = () => renderApp(services, 'ListingDetail', { id: 'rogue-sv' });

it("asks about the decoded VIN rather than the dealer's model name", async () => {
  api.respondWith('/listings/rogue-sv', buildListingResponse({ model: 'Rogue AWD 4dr' }));

  await renderDetail();

  await screen.findByText('1 recall');
  await screen.findByText('612 complaints');
  expect(api.getRequests('/recalls')).toMatchObject([
    { parameters: { model: 'Rogue', driveType: 'awd' } },
  ]);
});

it("falls back to the dealer's description for an unsupported VIN, also in the report", async () => {
  api.failWith(`/vin/${VIN}`, 404);
  await renderDetail();

  await pressButton(/1 recall/);

  expect(await screen.findByText(/Water can reach a harness/)).toBeVisible();
  expect(api.getRequests('/recalls').map(({ parameters }) => parameters)).toEqual([
    { year: '2017', make: 'Nissan', model: 'Rogue', trim: 'SV' },
  ]);
});

it('does not guess when the decode fails', async () => {
  api.failWith(`/vin/${VIN}`, 504);

  await renderDetail();

  expect(await screen.findByText("Recalls didn't load")).toBeVisible();
  expect(screen.getByText("Complaints didn't load")).toBeVisible();
  expect(api.getRequests('/recalls')).toEqual([]);
});

it('shows the recalls while the complaints are still loading', async () => {
  api.deferResponse('/complaints');

  await renderDetail();

  expect(await screen.findByText('1 recall')).toBeVisible();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('shows a failed count as failed, and recovers when it is pressed', async () => {
  api.failWith('/recalls', 504);
  await renderDetail();
  await screen.findByText('612 complaints');
  await screen.findByText("Recalls didn't load");
  expect(screen.queryByText(ZERO_COUNT_PATTERN)).toBeNull();

  api.respondWith('/recalls', buildRecallsResponse());
  await pressButton(/Recalls didn't load/);

  expect(await screen.findByText('1 recall')).toBeVisible();
});

it('shows an unmatched model as unknown', async () => {
  api.respondWith('/recalls', buildRecallsResponse({ isModelMatched: false, recalls: [] }));
  api.respondWith('/complaints', buildComplaintsResponse({ isModelMatched: false, totalCount: 0 }));

  await renderDetail();

  expect(await screen.findByText('Recalls unknown')).toBeVisible();
  expect(await screen.findByText('Complaints unknown')).toBeVisible();
  expect(screen.queryByText(ZERO_COUNT_PATTERN)).toBeNull();
});

it('warns of a do-not-drive recall', async () => {
  const recalls = [buildRecall({ isDoNotDrive: true })];
  api.respondWith('/recalls', buildRecallsResponse({ recalls }));

  await renderDetail();

  expect(await screen.findByText(/Do not drive/)).toBeVisible();
});

it('marks a complaint count that may be incomplete', async () => {
  api.respondWith('/complaints', buildComplaintsResponse({ mayBeIncomplete: true }));

  await renderDetail();

  expect(await screen.findByText(/may be incomplete/)).toBeVisible();
});

it('does not show an incomplete list of no complaints as none', async () => {
  api.respondWith('/complaints', buildComplaintsResponse({ totalCount: 0, mayBeIncomplete: true }));

  await renderDetail();

  expect(await screen.findByText('Complaints unknown')).toBeVisible();
  expect(screen.queryByText(ZERO_COUNT_PATTERN)).toBeNull();
});
