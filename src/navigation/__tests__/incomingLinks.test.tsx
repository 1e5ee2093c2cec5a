import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { VIN } from '../../../test/factories/report';
import { registerListings } from '../../../test/fakes/fakeListings';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createReportServices, openReport, waitUntilLoaded } from '../../../test/reportScreen';
import { App } from '../../App';

const ACCORD_LINK = 'lotlantern://report?year=2018&make=Honda&model=Accord';

async function receiveAccordLink() {
  const [, handleLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleLink({ url: ACCORD_LINK }));
  await screen.findByText('2018 Honda Accord');
  await waitUntilLoaded();
}

function launchWithLink(url) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  render(<App services={createReportServices()} />);
}

it.each([
  'exp://192.168.1.20:8081',
  'exp+lotlantern://expo-development-client/?url=http%3A%2F%2F192.168.1.20%3A8081',
  'lotlantern://expo-development-client/?url=http%3A%2F%2F192.168.1.20%3A8081',
  'lotlantern://',
  'lotlantern:///',
])('starts on Home without a message when launched with %s', async (url) => {
  launchWithLink(url);

  expect(await screen.findByText('Recent lookups')).toBeOnTheScreen();
  expect(screen.queryByText(/That link didn't work/)).toBeNull();
});

it('starts on the report of the link that launched it', async () => {
  launchWithLink(`lotlantern://report?vin=${VIN}`);

  expect(await screen.findByText('612')).toBeOnTheScreen();
  await waitUntilLoaded();
});

it('returns to the report that was open when a link arrived', async () => {
  await openReport(createReportServices());
  await receiveAccordLink();

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: '2017 Nissan Rogue' })).toBeOnTheScreen();
});

it('closes a sheet that would cover the linked screen', async () => {
  await renderApp(createReportServices());
  await pressButton('Where is it?');

  await receiveAccordLink();

  expect(screen.queryByText('Where to find the VIN', { includeHiddenElements: true })).toBeNull();
});

it("closes a dealer's page that would cover the linked screen", async () => {
  const services = createReportServices();
  registerListings(services.api);
  await renderApp(services, 'ListingDetail', { id: 'rogue-sv' });
  await pressButton('Open dealer page');

  await receiveAccordLink();

  expect(screen.queryByTestId('web-view', { includeHiddenElements: true })).toBeNull();
});
