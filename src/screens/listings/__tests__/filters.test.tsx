import { fireEvent, screen } from '@testing-library/react-native';
import { storeSearchSettings } from '../../../../test/fakes/fakeListings';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { useSettings } from '../../../store/settingsStore';
import { chooseOption, createListingServices, getLastSearch, ROGUE } from './listingFixtures';

let services;

beforeEach(async () => {
  services = createListingServices();
  await storeSearchSettings();
});

async function openListings(...route) {
  await renderApp(services, ...route);
  await screen.findByText('$13,450');
}

async function waitForSearch(chipName) {
  await screen.findByRole('button', { name: chipName });
  await screen.findByText('$13,450');
  return getLastSearch(services);
}

it("searches a report's model, two years either way", async () => {
  const lightning = { year: 2023, make: 'Ford', model: 'F-150', powertrain: 'electric' };

  await openListings('Listings', { ...lightning, series: 'F-Series' });

  expect(screen.getByRole('heading', { name: 'Ford F-150' })).toBeVisible();
  expect(getLastSearch(services)).toEqual({
    make: 'Ford',
    model: 'F-150',
    series: 'F-Series',
    powertrain: 'electric',
    yearFrom: '2021',
    yearTo: '2025',
    lat: '30.24',
    lng: '-97.77',
    radius: '50',
    sort: 'distance',
    page: '1',
  });
});

it('searches and remembers the chosen radius', async () => {
  await openListings('ForSale');

  await pressButton('Search radius: 50 miles');
  await chooseOption('250 miles');

  expect(await waitForSearch('Search radius: 250 miles')).toMatchObject({ radius: '250' });
  expect(useSettings.getState().radiusMiles).toBe(250);
});

describe('make and model', () => {
  async function chooseHondaCrv() {
    await openListings('ForSale');
    await pressButton('Make');
    await chooseOption('Honda');
    await pressButton('Model');
    await chooseOption('CR-V');
  }

  it('are chosen from those that are for sale', async () => {
    await chooseHondaCrv();

    expect(await waitForSearch('Model: CR-V')).toMatchObject({ make: 'Honda', model: 'CR-V' });
  });

  it('drop the model when the make changes', async () => {
    await chooseHondaCrv();

    await pressButton('Make: Honda');
    await chooseOption('Nissan');

    expect(await waitForSearch('Make: Nissan')).not.toHaveProperty('model');
  });

  it('show a failure rather than an empty list', async () => {
    services.api.failWith('/listings/makes', 502);
    await openListings('ForSale');

    await pressButton('Make');

    expect(await screen.findByText("Makes didn't load")).toBeVisible();
  });
});

describe('years', () => {
  it('can be left open at one end', async () => {
    await openListings('Listings', ROGUE);

    await pressButton('Years: 2015–2019');
    fireEvent.changeText(screen.getByLabelText('To year'), '');
    await pressButton('Show cars');

    expect(await waitForSearch('Years: 2015 or newer')).not.toHaveProperty('yearTo');
  });

  it('are refused in reverse order', async () => {
    await openListings('Listings', ROGUE);

    await pressButton('Years: 2015–2019');
    fireEvent.changeText(screen.getByLabelText('To year'), '2012');
    await pressButton('Show cars');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 2015 or later.');
    expect(services.api.getRequests('/listings')).toHaveLength(1);
  });
});

describe('limits', () => {
  it('searches up to a typed price', async () => {
    await openListings('ForSale');

    await pressButton('Price');
    fireEvent.changeText(screen.getByLabelText('Maximum price'), '$13,500');
    await pressButton('Show cars');

    expect(await waitForSearch('Price: Up to $13,500')).toMatchObject({ maxPrice: '13500' });
  });

  it('refuses a price that is not a number', async () => {
    await openListings('ForSale');

    await pressButton('Price');
    fireEvent.changeText(screen.getByLabelText('Maximum price'), 'cheap');
    await pressButton('Show cars');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number, like $13,500.');
  });

  it('sends a limit in kilometres as whole miles', async () => {
    await storeSearchSettings({ units: 'metric' });
    await openListings('ForSale');

    await pressButton('Mileage');
    await pressButton('100,000');

    expect(await waitForSearch('Mileage: Up to 100,000 km')).toMatchObject({ maxMileage: '62137' });
  });
});

it('sorts by price', async () => {
  await openListings('ForSale');

  await pressButton('Sort');
  await chooseOption('Lowest price');

  expect(await waitForSearch('Sort: Lowest price')).toMatchObject({ sort: 'price' });
  expect(screen.getByText('3 cars · Lowest price')).toBeVisible();
});
