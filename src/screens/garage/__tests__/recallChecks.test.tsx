import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { waitForCachedRecords } from '../../../../test/deviceStorage';
import {
  ACCORD,
  buildEntries,
  buildEntry,
  buildRecallsOfCount,
  OLD_DATE,
  readStoredEntries,
  ROGUE,
} from '../../../../test/factories/garage';
import { buildRecallsResponse } from '../../../../test/factories/report';
import { pressButton } from '../../../../test/pressButton';
import { renderGarage } from '../../../../test/renderGarage';

const DUE_ENTRY = buildEntry(ROGUE, { lastCheckedAt: OLD_DATE });
const UNMATCHED_RECALLS = buildRecallsOfCount(0, { isModelMatched: false });

const answerRecalls = (body) => ({ configureApi: (api) => api.respondWith('/recalls', body) });

const pullToRefresh = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

/** Opens the Garage with one car whose fresh copy has one recall, while the server has two. */
async function renderGarageBeforeNewRecall() {
  const { api } = await renderGarage([buildEntry(ROGUE)]);
  await waitForCachedRecords(6);
  api.respondWith('/recalls', buildRecallsOfCount(2));
  return api;
}

it('checks only the entries that are due when the Garage opens', async () => {
  await renderGarage([DUE_ENTRY, buildEntry(ACCORD)], answerRecalls(buildRecallsOfCount(2)));

  expect(await screen.findByText('New recall')).toBeOnTheScreen();
  await waitForCachedRecords(11);
  expect(screen.getByText('2 recalls')).toBeOnTheScreen();
  expect(screen.getByText('1 recall')).toBeOnTheScreen();
});

it('checks a few entries at a time', async () => {
  const { api } = await renderGarage(buildEntries(20, { lastCheckedAt: OLD_DATE }), {
    configureApi: (fakeApi) => fakeApi.deferResponse('/recalls'),
  });

  await waitForCachedRecords(8);

  expect(api.getRequests('/recalls')).toHaveLength(3);
});

it('checks every entry with the server on pull to refresh', async () => {
  await renderGarageBeforeNewRecall();

  await pullToRefresh();

  expect(screen.getByText('New recall')).toBeOnTheScreen();
  expect(screen.getByText('Recall counts checked')).toBeOnTheScreen();
});

it('changes nothing, and says so, when the check fails', async () => {
  await renderGarage([DUE_ENTRY], { configureApi: (api) => api.failWith('/recalls', 502) });

  await pullToRefresh();

  expect(screen.getByText(/Couldn't check every car/)).toBeOnTheScreen();
  expect(await readStoredEntries()).toEqual([DUE_ENTRY]);
});

it('changes nothing, and says so, when the model is unmatched', async () => {
  await renderGarage([DUE_ENTRY], answerRecalls(UNMATCHED_RECALLS));

  await pullToRefresh();

  expect(screen.getByText(/Couldn't check every car/)).toBeOnTheScreen();
  expect(await readStoredEntries()).toEqual([DUE_ENTRY]);
});

it('does not show an unknown count as 0', async () => {
  const entry = buildEntry(ROGUE, { lastRecallCount: null, lastCheckedAt: null });
  await renderGarage([entry], answerRecalls(UNMATCHED_RECALLS));

  await waitForCachedRecords(6);

  expect(screen.getByText('Recalls unknown')).toBeOnTheScreen();
});

it('checks a due entry when the connection returns', async () => {
  const options = { isOnline: false, ...answerRecalls(buildRecallsOfCount(2)) };
  const { network } = await renderGarage([DUE_ENTRY], options);
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();

  act(() => network.setOnline(true));

  expect(await screen.findByText('New recall')).toBeOnTheScreen();
});

it('asks the server once when an entry opens, and keeps the flag while the recalls are unseen', async () => {
  const api = await renderGarageBeforeNewRecall();

  await pressButton(/2017 Nissan Rogue SV/);
  await screen.findByText('New recall');
  await pressButton('Back');

  expect(await screen.findByText('2 recalls')).toBeOnTheScreen();
  expect(screen.getByText('New recall')).toBeOnTheScreen();
  expect(api.getRequests('/recalls')).toHaveLength(2);
});

it('clears the flag once the recalls have been seen', async () => {
  await renderGarageBeforeNewRecall();
  await pressButton(/2017 Nissan Rogue SV/);
  await screen.findByText('New recall');

  await userEvent.press(screen.getByRole('tab', { name: /Recalls/ }));

  await waitFor(async () =>
    expect(await readStoredEntries()).toMatchObject([{ hasNewRecall: false }]),
  );
  expect(screen.getByText('New recall')).toBeOnTheScreen();
});

it('opens a flagged entry on its recalls, and keeps the flag if they do not load', async () => {
  await renderGarage([buildEntry(ROGUE, { hasNewRecall: true })], {
    configureApi: (api) => api.failWith('/recalls', 502),
  });

  await pressButton(/2017 Nissan Rogue SV/);

  expect(await screen.findByText("Recalls didn't load")).toBeOnTheScreen();
  expect(await readStoredEntries()).toMatchObject([{ hasNewRecall: true }]);
});

it('dates a count of zero that could not be checked again', async () => {
  await renderGarage([buildEntry(ACCORD, { lastRecallCount: 0, lastCheckedAt: OLD_DATE })], {
    isOnline: false,
  });

  expect(screen.getByText('No recalls as of Jan 8, 2024')).toBeOnTheScreen();
});

it("replaces a dealer's description, and its count, once the VIN decodes", async () => {
  const dealerQuery = { year: 2017, make: 'Nissan', model: 'Rogue Sport', vin: ROGUE.vin };
  const details = { note: 'Ask about tires', price: 13_450 };

  await renderGarage([buildEntry(dealerQuery, { ...details, lastRecallCount: 0 })]);

  await screen.findByText('1 recall');
  await waitForCachedRecords(6);
  expect(await readStoredEntries()).toMatchObject([
    { ...details, query: ROGUE, hasNewRecall: false },
  ]);
});

it("ignores a late count for a dealer's description that a decode has replaced", async () => {
  const dealerQuery = { year: 2017, make: 'Nissan', model: 'Rogue Sport', vin: ROGUE.vin };
  let answerDealerQuery;
  const lateResponse = new Promise((resolve) => (answerDealerQuery = resolve));
  const configureApi = (api) =>
    api.respondWith('/recalls', ({ model }) =>
      model === 'Rogue' ? buildRecallsResponse() : lateResponse,
    );
  await renderGarage([buildEntry(dealerQuery, { lastRecallCount: null, lastCheckedAt: null })], {
    configureApi,
  });
  await screen.findByText('1 recall');

  answerDealerQuery(buildRecallsOfCount(5));
  await waitForCachedRecords(7);

  expect(await readStoredEntries()).toMatchObject([{ lastRecallCount: 1, hasNewRecall: false }]);
});
