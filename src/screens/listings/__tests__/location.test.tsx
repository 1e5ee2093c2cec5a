import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { storeSearchSettings } from '../../../../test/fakes/fakeListings';
import { createFakeLocationProvider } from '../../../../test/fakes/fakeLocationProvider';
import { createFakeNetwork } from '../../../../test/fakes/fakeNetwork';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { createListingServices, getLastSearch, ROGUE } from './listingFixtures';

const DENIED_MESSAGE = 'Location is off for LotLantern. Enter a ZIP code instead.';
const DEVICE_LOCATION = { lat: 30.25, lng: -97.77, postal: null, placeName: null };

const createServices = (options) =>
  createListingServices({ locationProvider: createFakeLocationProvider(options) });

async function submitPostalCode(text) {
  fireEvent.changeText(await screen.findByLabelText('ZIP code'), text);
  await pressButton('Use this ZIP code');
}

describe('the device location', () => {
  it('gives the reason before it shows the system prompt', async () => {
    const services = createServices();
    await renderApp(services, 'ForSale');

    expect(await screen.findByText(/approximate location is used only/)).toBeVisible();
    expect(services.locationProvider.requestPermission).not.toHaveBeenCalled();
    expect(services.api.getRequests('/listings')).toEqual([]);
  });

  it('is sent rounded to two decimals', async () => {
    const services = createServices({ coordinates: { lat: 30.24567, lng: -97.76391 } });
    await renderApp(services, 'ForSale');

    await pressButton('Use my location');

    await screen.findByText('$13,450');
    expect(getLastSearch(services)).toMatchObject({ lat: '30.25', lng: '-97.76' });
  });

  it('says so when the phone gives no position', async () => {
    const services = createServices();
    services.locationProvider.getCoordinates.mockRejectedValue(new Error('timeout'));
    await renderApp(services, 'ForSale');

    await pressButton('Use my location');

    expect(await screen.findByText(/We couldn't find your location/)).toBeVisible();
  });

  it('follows the phone when it has moved', async () => {
    await storeSearchSettings({ location: DEVICE_LOCATION });
    const coordinates = { lat: 32.7767, lng: -96.797 };
    const services = createServices({ permission: 'granted', coordinates });

    await renderApp(services, 'ForSale');

    await waitFor(() => expect(getLastSearch(services)).toMatchObject({ lat: '32.78' }));
    await screen.findByText('$13,450');
  });

  it('keeps the last position when the phone gives none', async () => {
    await storeSearchSettings({ location: DEVICE_LOCATION });
    const services = createServices({ permission: 'granted' });
    services.locationProvider.getCoordinates.mockRejectedValue(new Error('timeout'));

    await renderApp(services, 'ForSale');

    await screen.findByText('$13,450');
    expect(getLastSearch(services)).toMatchObject({ lat: '30.25' });
  });

  it('stays where the saved listings are while the phone is offline', async () => {
    await storeSearchSettings({ location: DEVICE_LOCATION });
    const services = createServices({ permission: 'granted' });
    await renderApp(services, 'ForSale');
    await screen.findByText('$13,450');
    screen.unmount();
    services.network.setOnline(false);
    services.locationProvider.getCoordinates.mockClear();

    await renderApp(services, 'ForSale');

    expect(await screen.findByText(/^Saved on /)).toBeVisible();
    expect(services.locationProvider.getCoordinates).not.toHaveBeenCalled();
  });

  it('gives way to the ZIP prompt when the permission was withdrawn', async () => {
    await storeSearchSettings({ location: DEVICE_LOCATION });

    await renderApp(createServices({ permission: 'denied' }), 'ForSale');

    expect(await screen.findByText(DENIED_MESSAGE)).toBeVisible();
  });

  it('offers the system settings once it is denied', async () => {
    const services = createServices({ permission: 'denied' });
    await renderApp(services, 'ForSale');

    await pressButton('Turn on location in Settings');

    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a ZIP code', () => {
  it('acceptance check 11: after a denial, a valid code lists cars by distance', async () => {
    const services = createServices({ promptAnswer: 'denied' });
    await renderApp(services, 'Listings', ROGUE);

    await pressButton('Use my location');
    await screen.findByText(DENIED_MESSAGE);
    await submitPostalCode('78704');

    const dealerLines = await screen.findAllByText(/miles · .* · Updated/);
    expect(dealerLines.map(({ props }) => props.children)).toEqual([
      '3.2 miles · Barton Creek Motors · Updated today',
      '7.9 miles · Hill Country Auto · Updated today',
      '21 miles · Round Rock Cars · Updated today',
    ]);
    expect(getLastSearch(services)).toMatchObject({
      lat: '30.24',
      lng: '-97.77',
      sort: 'distance',
    });
  });

  it('is refused without a request if it is malformed', async () => {
    const services = createServices();
    await renderApp(services, 'ForSale');

    await submitPostalCode('787');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a 5-digit ZIP code.');
    expect(services.api.requests).toEqual([]);
  });

  it.each([
    [404, /We don't know that ZIP code/],
    [502, /We couldn't look up that ZIP code/],
  ])('shows an inline error for status %d, and keeps the text', async (status, expectedError) => {
    const services = createServices();
    services.api.failWith('/postal/00000', status);
    await renderApp(services, 'ForSale');

    await submitPostalCode('00000');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue('00000');
  });

  it('is not called unknown when the phone is offline', async () => {
    await renderApp(createListingServices({ network: createFakeNetwork(false) }), 'ForSale');

    await submitPostalCode('78704');

    expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
  });

  it('is remembered after a restart, without reading the position', async () => {
    const services = createServices({ permission: 'granted' });
    await renderApp(services, 'ForSale');
    await submitPostalCode('78704');
    await screen.findByText('$13,450');
    screen.unmount();

    await renderApp(services, 'ForSale');

    await screen.findByText('$13,450');
    expect(screen.getByRole('button', { name: 'Change location: Austin, TX' })).toBeVisible();
    expect(services.locationProvider.getCoordinates).not.toHaveBeenCalled();
  });

  it('replaces the location from the sheet, which then closes', async () => {
    await storeSearchSettings();
    const services = createServices();
    const boston = { postalCode: '02108', lat: 42.357, lng: -71.064, city: 'Boston', state: 'MA' };
    services.api.respondWith('/postal/02108', boston);
    await renderApp(services, 'ForSale');

    await pressButton('Change location: Austin, TX');
    await submitPostalCode('02108');

    await screen.findByText('Boston, MA');
    await screen.findByText('$13,450');
    expect(getLastSearch(services)).toMatchObject({ lat: '42.36', lng: '-71.06' });
    expect(screen.queryByLabelText('ZIP code')).toBeNull();
  });
});
