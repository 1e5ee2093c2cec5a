import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildListingResponse } from '../../../../test/factories/listings';
import { webViewCommands } from '../../../../test/mocks/webView';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { createListingServices } from '../../listings/__tests__/listingFixtures';

const DEALER_URL = 'https://www.bartoncreek.example/cars/rogue-sv';
const FINANCING_URL = 'https://loans.example/apply';
const FAILED_TITLE = "The dealer's page didn't load";

let services;

beforeEach(() => {
  services = createListingServices();
  jest.clearAllMocks();
});

const getWebView = () => screen.getByTestId('web-view');
const pressAndroidBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
const followLink = () =>
  fireEvent(getWebView(), 'navigationStateChange', { url: FINANCING_URL, canGoBack: true });

async function openDealerPage() {
  await renderApp(services, 'ListingDetail', { id: 'rogue-sv' });
  await screen.findByText('612 complaints');
  await pressButton('Open dealer page');
}

it('acceptance check 12: "Open dealer page" opens the in-app browser at the dealer link', async () => {
  await openDealerPage();

  expect(getWebView()).toHaveProp('source', { uri: DEALER_URL });
  expect(screen.getByText('bartoncreek.example')).toBeVisible();
  expect(services.links.openUrl).not.toHaveBeenCalled();
});

it('shows progress until the page has loaded', async () => {
  await openDealerPage();

  fireEvent(getWebView(), 'loadProgress', { nativeEvent: { progress: 0.4 } });
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });

  fireEvent(getWebView(), 'loadProgress', { nativeEvent: { progress: 1 } });
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('names the site that a link has led to', async () => {
  await openDealerPage();

  followLink();

  expect(screen.getByText('loans.example')).toBeVisible();
});

it("goes back through the site's pages on Android's back button", async () => {
  await openDealerPage();
  followLink();

  pressAndroidBack();

  expect(webViewCommands.goBack).toHaveBeenCalledTimes(1);
  expect(getWebView()).toBeOnTheScreen();
});

it("closes on Android's back button from the first page", async () => {
  await openDealerPage();

  pressAndroidBack();

  expect(screen.queryByTestId('web-view')).toBeNull();
});

it('closes from any page', async () => {
  await openDealerPage();
  followLink();

  await pressButton('Close');

  expect(screen.queryByTestId('web-view')).toBeNull();
});

it.each([
  ['error', { code: -2 }],
  ['httpError', { statusCode: 404 }],
  ['renderProcessGone', { didCrash: true }],
])('shows a failure after %s, and loads the page again on Retry', async (event, nativeEvent) => {
  await openDealerPage();
  fireEvent(getWebView(), event, { nativeEvent });
  expect(screen.getByText(FAILED_TITLE)).toBeVisible();

  await pressButton('Retry');

  expect(getWebView()).toHaveProp('source', { uri: DEALER_URL });
});

it("leaves a site's bot check on show", async () => {
  await openDealerPage();

  fireEvent(getWebView(), 'httpError', { nativeEvent: { statusCode: 403 } });

  expect(screen.queryByText(FAILED_TITLE)).toBeNull();
});

it('follows only http and https links, and hands none to another app', async () => {
  await openDealerPage();
  const { originWhitelist, onShouldStartLoadWithRequest } = getWebView().props;
  const urls = [FINANCING_URL, 'intent://store#Intent;end', 'file:///data/app.db', 'tel:5550100'];

  const followedUrls = urls.filter((url) =>
    onShouldStartLoadWithRequest({ url, isTopFrame: true }),
  );

  expect(followedUrls).toEqual([FINANCING_URL]);
  expect(originWhitelist).toEqual(['*']);
});

it("opens a new window's web link in place, and no other link", async () => {
  await openDealerPage();

  fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl: 'javascript:void(0)' } });
  fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl: FINANCING_URL } });

  expect(webViewCommands.injectJavaScript.mock.calls).toEqual([
    ['window.location.assign("https://loans.example/apply"); true;'],
  ]);
});

it('does not open a dealer link that is not http or https', async () => {
  const listing = buildListingResponse({ dealerUrl: 'javascript:void(0)' });
  services.api.respondWith('/listings/rogue-sv', listing);

  await openDealerPage();

  expect(screen.getByText("This dealer's link doesn't work.")).toBeOnTheScreen();
  expect(screen.queryByTestId('web-view')).toBeNull();
});
