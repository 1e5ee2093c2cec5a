import { AUSTIN_LOCATION } from '../../test/factories/listings';
import { failRequests, hangRequests, overrideResponse } from '../support/api';
import { getCards, ROGUE_SEARCH_PATH } from '../support/listings';
import { expect, test } from '../support/screenshots';

const UNKNOWN_LISTING_PATH = '/listing/00000000-0000-0000-0000-000000000000';

test.use({ settings: { location: AUSTIN_LOCATION } });

async function openFirstCar(page, searchPath = ROGUE_SEARCH_PATH) {
  await page.goto(searchPath);
  await getCards(page).first().click();
  await expect(page.getByRole('button', { name: 'Research this VIN' })).toBeVisible();
}

const getComplaintCount = (page) => page.getByRole('button', { name: /\d complaints/ });
const scrollToEnd = (page) => page.getByText('The dealer supplies').scrollIntoViewIfNeeded();

test('a car', async ({ page, context, captureScreen }) => {
  const lastPriceCut = { amount: 500, changedAt: new Date().toISOString() };
  await overrideResponse(page, '/listings/', { lastPriceCut });
  await openFirstCar(page);
  await expect(getComplaintCount(page)).toBeVisible();
  await captureScreen('listing-detail');

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('listing-detail-saved');

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
  await scrollToEnd(page);
  await captureScreen('listing-detail-end');
});

test('the full-screen viewer', async ({ page, captureScreen }) => {
  await openFirstCar(page);
  await page.getByRole('button', { name: /Enlarge photo/ }).click();
  await expect(page.getByRole('dialog').getByAltText(/Photo 1 of/)).toBeVisible();
  await captureScreen('listing-photo-viewer');
});

test('long names and large numbers', async ({ page, captureScreen }) => {
  await overrideResponse(page, '/listings/', {
    trim: 'AMG GLC43 4MATIC Coupe',
    price: 249_900,
    priceContext: { medianPrice: 36_500, difference: 213_400, comparableCount: 8 },
    comparablePrices: [31_000, 33_500, 35_000, 36_000, 37_000, 38_500, 41_000, 44_000],
    dealerName: 'Lone Star Certified Pre-Owned Luxury Imports of Greater Austin',
  });
  await openFirstCar(page, '/listings?year=2019&make=Mercedes-Benz&model=GLC-Class');
  await expect(getComplaintCount(page)).toBeVisible();
  await captureScreen('listing-detail-long-names');
});

test('missing details, and counts that are unknown', async ({ page, captureScreen }) => {
  await overrideResponse(page, '/listings/', {
    photos: [],
    cardPhoto: null,
    price: null,
    mileage: null,
    priceContext: null,
    lastPriceCut: null,
  });
  await failRequests(page, '/recalls');
  await overrideResponse(page, '/complaints', { isModelMatched: false });
  await openFirstCar(page);
  await expect(page.getByText("Recalls didn't load")).toBeVisible();
  await expect(page.getByText('Complaints unknown')).toBeVisible();
  await captureScreen('listing-detail-missing');
});

test('counts and price plot loading', async ({ page, captureScreen }) => {
  await hangRequests(page, '/listings/');
  await hangRequests(page, '/vin');
  await openFirstCar(page);
  await captureScreen('listing-detail-counts-loading');
});

test('loading', async ({ page, captureScreen }) => {
  await hangRequests(page, '/listings/');
  await page.goto(UNKNOWN_LISTING_PATH);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('listing-detail-loading');
});

test('failed', async ({ page, captureScreen }) => {
  await failRequests(page, '/listings/');
  await page.goto(UNKNOWN_LISTING_PATH);
  await expect(page.getByText("This car didn't load")).toBeVisible();
  await captureScreen('listing-detail-failed');
});

test('delisted', async ({ page, captureScreen }) => {
  await page.goto(UNKNOWN_LISTING_PATH);
  await expect(page.getByText('This car is no longer listed')).toBeVisible();
  await captureScreen('listing-detail-delisted');
});
