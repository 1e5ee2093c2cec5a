import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  buildListing,
  buildListingsResponse,
  buildNumberedListings,
} from '../../../../test/factories/listings';
import { registerListings, storeSearchSettings } from '../../../../test/fakes/fakeListings';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { createListingServices, getLastSearch, ROGUE } from './listingFixtures';

let services;

beforeEach(async () => {
  services = createListingServices();
  await storeSearchSettings();
});

const respondWithPrice = (price) =>
  services.api.respondWith('/listings', buildListingsResponse([buildListing({ price })]));

describe('a card', () => {
  it('shows the price with its context, the mileage and the photo count', async () => {
    await renderApp(services, 'ForSale');

    const card = await screen.findByRole('button', { name: /2017 Nissan Rogue SV/ });

    expect(card).toHaveTextContent(
      /\$13,450.*74,210 mi.*\$900 below similar cars.*Price cut \$500/,
    );
    expect(screen.getAllByLabelText('3 photos')).toHaveLength(2);
  });

  it('marks a missing price, mileage and photo', async () => {
    await renderApp(services, 'ForSale');

    expect(await screen.findByText('Call dealer')).toBeVisible();
    expect(screen.getByLabelText('Mileage not listed')).toHaveTextContent('—');
    expect(screen.getByText('No photo yet')).toBeVisible();
  });

  it('uses metric units', async () => {
    await storeSearchSettings({ units: 'metric' });

    await renderApp(services, 'ForSale');

    expect(await screen.findByText('119,429 km')).toBeVisible();
    expect(screen.getByText(/^5\.1 km · Barton Creek Motors/)).toBeVisible();
  });
});

describe('a search', () => {
  it('shows a skeleton while it loads', async () => {
    services.api.deferResponse('/listings');

    await renderApp(services, 'ForSale');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows a timeout as a failure, not as an empty list, and recovers on Retry', async () => {
    registerListings(services.api, 'timeout');
    await renderApp(services, 'ForSale');
    await screen.findByText("Cars didn't load");
    expect(screen.queryByText(/No cars|0 cars/)).toBeNull();

    registerListings(services.api, 'few');
    await pressButton('Retry');

    expect(await screen.findByText('3 cars · Nearest first')).toBeVisible();
  });

  it('reloads when it is pulled down', async () => {
    await renderApp(services, 'ForSale');
    await screen.findByText('$13,450');

    respondWithPrice(12_900);
    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('$12,900')).toBeVisible();
  });
});

describe('an empty list', () => {
  it('widens the radius to the next step', async () => {
    registerListings(services.api, 'empty');
    await renderApp(services, 'ForSale');
    await screen.findByText('No cars found; widen radius.');

    registerListings(services.api, 'few');
    await pressButton('Search within 100 miles');

    await screen.findByText('$13,450');
    expect(getLastSearch(services)).toMatchObject({ radius: '100' });
  });

  it('says at 250 miles that none are in range', async () => {
    await storeSearchSettings({ radiusMiles: 250 });
    registerListings(services.api, 'empty');

    await renderApp(services, 'ForSale');

    expect(await screen.findByText('No cars within 250 miles')).toBeVisible();
    expect(screen.queryByText(/widen radius/)).toBeNull();
  });

  it('offers to clear the filters that hide cars, and keeps the model', async () => {
    services.api.respondWith('/listings', ({ yearFrom }) =>
      buildListingsResponse(yearFrom ? [] : [buildListing({ year: 2012 })]),
    );
    await renderApp(services, 'Listings', ROGUE);
    await screen.findByText('Your filters hide 1 car within 50 miles.');

    await pressButton('Clear filters');

    expect(await screen.findByText(/2012 Nissan Rogue/)).toBeVisible();
    expect(getLastSearch(services)).toMatchObject({ model: 'Rogue' });
  });

  it('does not offer to clear filters that hide nothing', async () => {
    registerListings(services.api, 'empty');

    await renderApp(services, 'Listings', ROGUE);

    await screen.findByText('Nothing matches within 50 miles.');
    await act(async () => {});
    expect(services.api.getRequests('/listings')).toHaveLength(2);
    expect(screen.queryByText('Clear filters')).toBeNull();
  });
});

describe('paging', () => {
  const FIRST_PAGE = buildListingsResponse(buildNumberedListings(2), { hasNextPage: true });
  const SECOND_PAGE = buildListingsResponse(buildNumberedListings(2, 2), { page: 2 });

  it('appends the next page, without a car that both pages hold', async () => {
    services.api.respondWith('/listings', ({ page }) => (page === '1' ? FIRST_PAGE : SECOND_PAGE));

    await renderApp(services, 'ForSale');

    await screen.findByText("That's every match within 50 miles.");
    expect(screen.getAllByRole('button', { name: /Rogue Car/ })).toHaveLength(3);
  });

  it('keeps the loaded cars when the next page fails, and recovers on Retry', async () => {
    services.api.respondWith('/listings', ({ page }) =>
      page === '1' ? FIRST_PAGE : Promise.reject(new Error('Network Error')),
    );
    await renderApp(services, 'ForSale');
    await screen.findByText("More cars didn't load.");
    expect(screen.getAllByRole('button', { name: /Rogue Car/ })).toHaveLength(2);

    services.api.respondWith('/listings', SECOND_PAGE);
    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: /Car 3/ })).toBeVisible();
  });

  it('mounts only the visible rows of 1,000 loaded listings', async () => {
    services.api.respondWith('/listings', buildListingsResponse(buildNumberedListings(1000)));

    await renderApp(services, 'ForSale');

    await screen.findByText('1,000 cars · Nearest first');
    expect(screen.getAllByRole('button', { name: /Rogue Car/ }).length).toBeLessThanOrEqual(12);
  });
});

describe('the device copy', () => {
  async function viewListAndQuit() {
    await renderApp(services, 'ForSale');
    await screen.findByText('$13,450');
    screen.unmount();
  }

  it('is shown offline with its date', async () => {
    await viewListAndQuit();
    services.network.setOnline(false);

    await renderApp(services, 'ForSale');

    expect(await screen.findByText(/^Saved on /)).toBeVisible();
    expect(screen.getByText('$13,450')).toBeVisible();
  });

  it('is shown with its date when the server times out', async () => {
    await viewListAndQuit();
    registerListings(services.api, 'timeout');

    await renderApp(services, 'ForSale');

    expect(await screen.findByText(/^Saved on /)).toBeVisible();
  });

  it("never stands in for today's price while online", async () => {
    await viewListAndQuit();
    respondWithPrice(12_900);

    await renderApp(services, 'ForSale');

    expect(await screen.findByText('$12,900')).toBeVisible();
    expect(screen.queryByText(/^Saved on /)).toBeNull();
  });

  it('is replaced on reconnect', async () => {
    await viewListAndQuit();
    services.network.setOnline(false);
    await renderApp(services, 'ForSale');
    await screen.findByText(/^Saved on /);

    respondWithPrice(12_900);
    act(() => services.network.setOnline(true));

    expect(await screen.findByText('$12,900')).toBeVisible();
    expect(screen.queryByText(/^Saved on /)).toBeNull();
  });

  it('is missing for a new search, which says that the phone is offline', async () => {
    services.network.setOnline(false);

    await renderApp(services, 'ForSale');

    expect(await screen.findByText("You're offline")).toBeVisible();
  });
});

it('reloads prices when the shopper returns to the tab a day later', async () => {
  await renderApp(services, 'ForSale');
  await screen.findByText('$13,450');
  fireEvent.press(screen.getByRole('tab', { name: 'Garage' }));
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 24 * 60 * 60 * 1000);

  respondWithPrice(12_900);
  fireEvent.press(screen.getByRole('tab', { name: 'For sale' }));

  expect(await screen.findByText('$12,900')).toBeVisible();
  dateSpy.mockRestore();
});
