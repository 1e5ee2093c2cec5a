import { fireEvent, screen } from '@testing-library/react-native';
import { buildListingResponse } from '../../../../test/factories/listings';
import { VIN } from '../../../../test/factories/report';
import { registerListings, storeSearchSettings } from '../../../../test/fakes/fakeListings';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { useGarage } from '../../../store/garageStore';
import { createListingServices } from '../../listings/__tests__/listingFixtures';

const LISTING_PATH = '/listings/rogue-sv';
const DELISTED_TITLE = 'This car is no longer listed';

let services;

beforeEach(async () => {
  services = createListingServices();
  await storeSearchSettings();
});

const renderDetail = (id = 'rogue-sv') => renderApp(services, 'ListingDetail', { id });

async function openDetail(id) {
  await renderDetail(id);
  await screen.findByText('612 complaints');
}

async function viewDetailAndQuit() {
  await openDetail();
  screen.unmount();
}

describe('a listed car', () => {
  it('shows its price, mileage, VIN and dealer', async () => {
    await openDetail();

    expect(screen.getByText('$13,450')).toBeVisible();
    expect(screen.getByText('74,210 mi')).toBeVisible();
    expect(screen.getByText(VIN)).toBeVisible();
    expect(screen.getByText('Price cut $500 on Dec 28, 2026')).toBeVisible();
    expect(screen.getByText('Barton Creek Motors')).toBeVisible();
    expect(screen.getByText('Austin, TX · 3.2 miles · Updated today')).toBeVisible();
  });

  it('plots its price among similar cars, with a text equivalent', async () => {
    await openDetail();

    expect(screen.getByText('$900 below the middle price')).toBeVisible();
    expect(
      screen.getByRole('img', {
        name: 'This car is $13,450. Similar cars run from $12,300 to $16,100, with $14,350 in the middle.',
      }),
    ).toBeVisible();
  });

  it('has no price context without enough similar cars', async () => {
    await openDetail('rogue-s');

    expect(screen.queryByText(/middle price/i)).toBeNull();
  });

  it('is saved to the Garage with its price, mileage and decoded hints', async () => {
    await openDetail();

    await pressButton('Save to Garage');

    await screen.findByRole('button', { name: 'Saved in Garage' });
    expect(useGarage.getState().entries).toMatchObject([
      { price: 13_450, mileage: 74_210, query: { vin: VIN, driveType: 'awd' } },
    ]);
  });

  it("is shared without the shopper's distance", async () => {
    await openDetail();

    await pressButton('Share');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      [
        '2017 Nissan Rogue SV',
        '$13,450 · 74,210 mi',
        'Barton Creek Motors · Austin, TX',
        `VIN ${VIN}`,
        'https://www.bartoncreek.example/cars/rogue-sv',
      ].join('\n'),
    );
  });

  it('opens its report from "Research this VIN"', async () => {
    await openDetail();

    await pressButton('Research this VIN');

    expect(await screen.findByRole('button', { name: 'See cars for sale' })).toBeVisible();
    expect(screen.getByText(VIN)).toBeVisible();
    await screen.findByText(/MPG combined/);
  });
});

describe('the gallery', () => {
  it('turns to the next photo', async () => {
    await openDetail();

    await pressButton('Next photo');

    expect(screen.getByText('2 / 3')).toBeVisible();
  });

  it('stays on the photo where the full-screen viewer was closed', async () => {
    await openDetail();

    await pressButton('Enlarge photo 1 of 3');
    await screen.findByText('Pinch or double-tap to zoom');
    fireEvent.press(screen.getAllByRole('button', { name: 'Next photo' }).at(-1));
    await pressButton('Close');

    expect(screen.queryByText('Pinch or double-tap to zoom')).toBeNull();
    expect(screen.getByText('2 / 3')).toBeVisible();
  });

  it('says so when there is no photo', async () => {
    await openDetail('rogue-s');

    expect(screen.getByText('No photo yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Enlarge/ })).toBeNull();
  });
});

describe('a car that does not load', () => {
  it('is not called delisted, and recovers on Retry', async () => {
    services.api.failWithTimeout(LISTING_PATH);
    await renderDetail();
    await screen.findByText("This car didn't load");

    services.api.respondWith(LISTING_PATH, buildListingResponse());
    await pressButton('Retry');

    expect(await screen.findByText('612 complaints')).toBeVisible();
  });

  it("is shown offline from the device's copy, with its date", async () => {
    await viewDetailAndQuit();
    services.network.setOnline(false);

    await openDetail();

    expect(screen.getByText(/^Saved on /)).toBeVisible();
    expect(screen.getByText('$13,450')).toBeVisible();
  });

  it('is shown offline from the list, if only the list was seen', async () => {
    await renderApp(services, 'ForSale');
    await screen.findByText('$13,450');
    screen.unmount();
    services.network.setOnline(false);
    await renderApp(services, 'ForSale');

    await pressButton(/2017 Nissan Rogue SV/);

    await screen.findByText("Recalls didn't load");
    expect(screen.getByText(VIN)).toBeVisible();
    expect(screen.getByText(/^Saved on /)).toBeVisible();
  });
});

describe('a delisted car', () => {
  it('says so even though the device has a copy', async () => {
    await viewDetailAndQuit();
    services.api.failWith(LISTING_PATH, 404);

    await renderDetail();

    expect(await screen.findByText(DELISTED_TITLE)).toBeVisible();
    expect(screen.queryByText('$13,450')).toBeNull();
  });

  it('does not come back offline', async () => {
    await viewDetailAndQuit();
    services.api.failWith(LISTING_PATH, 404);
    await renderDetail();
    await screen.findByText(DELISTED_TITLE);
    screen.unmount();
    services.network.setOnline(false);

    await renderDetail();

    expect(await screen.findByText(DELISTED_TITLE)).toBeVisible();
  });

  it('is gone from the list that the shopper returns to', async () => {
    await renderApp(services, 'ForSale');
    await screen.findByText('$13,450');
    registerListings(services.api, 'empty');
    services.api.failWith(LISTING_PATH, 404);

    await pressButton(/2017 Nissan Rogue SV/);
    await pressButton('See other cars');

    expect(await screen.findByText('No cars found; widen radius.')).toBeVisible();
  });
});
