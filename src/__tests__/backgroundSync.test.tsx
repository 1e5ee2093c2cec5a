import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildIncompressibleText,
  restartOffline,
  waitForCachedRecords,
} from '../../test/deviceStorage';
import { ACCORD, buildEntries, buildEntry, ROGUE, storeGarage } from '../../test/factories/garage';
import {
  buildRatingsResponse,
  buildYearsResponse,
  buildYearStat,
  registerReport,
} from '../../test/factories/report';
import { renderWithReport } from '../../test/renderGarage';
import * as recentLookups from '../screens/home/RecentLookups';
import { createResponseCache } from '../services/storage/responseCache';
import { addPendingLookup, recentLookupsStore } from '../store/recentLookupsStore';

const VIN_PATH = `/vin/${ROGUE.vin}`;

function reconnect(network) {
  act(() => network.setOnline(false));
  act(() => network.setOnline(true));
}

async function renderHomeWithSavedCar(configureApi = undefined) {
  await storeGarage([buildEntry(ROGUE)]);
  return renderWithReport('Home', undefined, { configureApi });
}

describe('saved cars', () => {
  it('open offline although their reports were never viewed', async () => {
    await renderHomeWithSavedCar();
    await waitForCachedRecords(6);

    await restartOffline('Report', ROGUE);

    expect(await screen.findByText('612')).toBeOnTheScreen();
    expect(await screen.findByText(/\$1,400/)).toBeOnTheScreen();
    expect(screen.queryByText("You're offline")).toBeNull();
  });

  it('still open offline after other reports have filled the cache', async () => {
    const padding = buildIncompressibleText(680_000);
    await renderHomeWithSavedCar();
    await waitForCachedRecords(6);
    screen.unmount();
    const cache = createResponseCache(() => new Set());
    for (const key of ['/a', '/b', '/c', '/d']) {
      await cache.write({ key, payload: { padding }, fetchedAt: '2027-01-08T12:00:00Z' });
    }
    await renderWithReport('Report', ACCORD, {
      configureApi: (api) => api.respondWith('/ratings', buildRatingsResponse({ padding })),
    });
    await waitFor(async () => expect(await cache.listKeys()).not.toContain('/a'));

    await restartOffline('Report', { vin: ROGUE.vin });

    expect(await screen.findByText('612')).toBeOnTheScreen();
  });

  it('get only the missing section after a reconnect', async () => {
    const { api, network } = await renderHomeWithSavedCar((fakeApi) =>
      fakeApi.failWith('/fuel', 502),
    );
    await waitForCachedRecords(5);
    registerReport(api);
    api.requests.length = 0;

    reconnect(network);

    await waitForCachedRecords(6);
    expect(api.requests.map(({ path }) => path)).toEqual(['/fuel']);
  });

  it('get partly failed years again after a reconnect', async () => {
    const years = [buildYearStat({ recallStatus: 'failed', recallCount: null })];
    const { api, network } = await renderHomeWithSavedCar((fakeApi) =>
      fakeApi.respondWith('/years', buildYearsResponse({ years })),
    );
    await waitForCachedRecords(6);

    reconnect(network);

    await waitFor(() => expect(api.getRequests('/years')).toHaveLength(2));
  });

  it('are all downloaded in a Garage of 100', async () => {
    await storeGarage(buildEntries(100));

    const { api } = await renderWithReport('Home');

    await waitForCachedRecords(500);
    expect(api.requests).toHaveLength(500);
  });

  it('cause no read of the response cache before Home appears', async () => {
    const renderHome = jest.spyOn(recentLookups, 'RecentLookups');
    jest.clearAllMocks();

    await renderHomeWithSavedCar();
    await waitForCachedRecords(6);

    const [homeOrder] = renderHome.mock.invocationCallOrder;
    const { calls, invocationCallOrder } = AsyncStorage.getItem.mock;
    const keysBeforeHome = calls
      .filter((_, index) => invocationCallOrder[index] < homeOrder)
      .flat();
    expect(keysBeforeHome.sort()).toEqual([
      'lotlantern.checklists',
      'lotlantern.garage',
      'lotlantern.recentLookups',
      'lotlantern.settings',
    ]);
    expect(AsyncStorage.getAllKeys.mock.invocationCallOrder[0]).toBeGreaterThan(homeOrder);
  });
});

describe('a pending lookup', () => {
  beforeEach(async () => {
    await recentLookupsStore.load();
    await addPendingLookup(ROGUE.vin);
  });

  it('is decoded on reconnect while the shopper is on another screen', async () => {
    const { network } = await renderWithReport('Settings', undefined, { isOnline: false });

    act(() => network.setOnline(true));
    await waitForCachedRecords(1);

    await userEvent.press(screen.getByRole('tab', { name: 'Home' }));
    expect(await screen.findByText('2017 Nissan Rogue')).toBeOnTheScreen();
  });

  it('stays pending through a failed decode, and loads on the next reconnect', async () => {
    const { api, network } = await renderWithReport('Home', undefined, {
      configureApi: (fakeApi) => fakeApi.failWith(VIN_PATH, 502),
    });
    await waitFor(() => expect(api.getRequests(VIN_PATH)).toHaveLength(1));
    expect(screen.getByText(/Pending/)).toBeOnTheScreen();
    registerReport(api);

    reconnect(network);

    expect(await screen.findByText('2017 Nissan Rogue')).toBeOnTheScreen();
  });

  it('is removed with a message if its vehicle is not supported', async () => {
    await renderWithReport('Home', undefined, {
      configureApi: (api) => api.failWith(VIN_PATH, 404),
    });

    expect(await screen.findByText(/Vehicle not supported: 5N1AT2MV0HC800123/)).toBeOnTheScreen();
    expect(screen.queryByText(/Pending/)).toBeNull();
  });
});
