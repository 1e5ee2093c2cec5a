import { AUSTIN_LOCATION } from '../../test/factories/listings';
import { failRequests, hangRequests, overrideResponse } from '../support/api';
import { denyLocation, getCards, ROGUE_SEARCH_PATH } from '../support/listings';
import { expect, test } from '../support/screenshots';

const NO_CARS = { listings: [], totalCount: 0, hasNextPage: false };

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test.describe('without a location', () => {
  test('location prompt', async ({ page, captureScreen }) => {
    await page.goto('/for-sale');
    await expect(page.getByRole('button', { name: 'Use my location' })).toBeVisible();
    await captureScreen('listings-location-prompt');
  });

  test('location denied', async ({ page, baseURL, captureScreen }) => {
    await denyLocation(page, baseURL);
    await page.goto(ROGUE_SEARCH_PATH);
    await expect(page.getByText('Location is off')).toBeVisible();
    await captureScreen('listings-location-denied');

    await page.getByRole('textbox', { name: 'ZIP code' }).fill('00000');
    await pressButton(page, 'Use this ZIP code');
    await expect(page.getByText("We don't know that ZIP code")).toBeVisible();
    await captureScreen('listings-zip-unknown');
  });
});

test.describe('in Austin', () => {
  test.use({ settings: { location: AUSTIN_LOCATION } });

  test('every make', async ({ page, context, captureScreen }) => {
    await page.goto('/for-sale');
    await expect(getCards(page).first()).toBeVisible();
    await captureScreen('listings-for-sale');

    await context.setOffline(true);
    await expect(page.getByText('Saved on')).toBeVisible();
    await captureScreen('listings-saved');

    await pressButton(page, 'Search radius: 50 miles');
    await page.getByRole('radio', { name: '100 miles' }).click();
    await expect(page.getByText("You're offline")).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    await captureScreen('listings-offline');
  });

  test('one model', async ({ page, captureScreen }) => {
    await page.goto(ROGUE_SEARCH_PATH);
    await expect(getCards(page).first()).toBeVisible();
    await captureScreen('listings-model');

    await page.getByText('No photo yet').scrollIntoViewIfNeeded();
    await captureScreen('listings-no-photo');
  });

  test('long names', async ({ page, captureScreen }) => {
    await page.goto('/listings?year=2019&make=Mercedes-Benz&model=GLC-Class');
    await expect(getCards(page).first()).toBeVisible();
    await captureScreen('listings-long-names');
  });

  test('sheets', async ({ page, captureScreen }) => {
    const chipNames = {
      location: 'Change location: Austin, TX',
      radius: 'Search radius: 50 miles',
      make: 'Make',
      years: 'Years',
      price: 'Price',
      mileage: 'Mileage',
      sort: 'Sort',
    };
    await page.goto('/for-sale');
    await expect(getCards(page).first()).toBeVisible();
    for (const [sheetName, chipName] of Object.entries(chipNames)) {
      await pressButton(page, chipName);
      await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport();
      await expect(page.getByRole('progressbar').and(page.locator('[role=dialog] *'))).toBeHidden();
      await captureScreen(`listings-sheet-${sheetName}`);
      await pressButton(page, 'Close');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  });

  test('loading', async ({ page, captureScreen }) => {
    await hangRequests(page, '/listings');
    await page.goto('/for-sale');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen('listings-loading');
  });

  test('failed', async ({ page, captureScreen }) => {
    await failRequests(page, '/listings');
    await page.goto('/for-sale');
    await expect(page.getByText("Cars didn't load")).toBeVisible();
    await captureScreen('listings-failed');
  });

  test('empty', async ({ page, captureScreen }) => {
    await overrideResponse(page, '/listings', NO_CARS);
    await page.goto(ROGUE_SEARCH_PATH);
    await expect(page.getByText('No cars found; widen radius.')).toBeVisible();
    await captureScreen('listings-empty');

    await pressButton(page, 'Search within 100 miles');
    await pressButton(page, 'Search within 250 miles');
    await expect(page.getByText('No cars within 250 miles')).toBeVisible();
    await captureScreen('listings-none-in-range');
  });

  test('empty because of filters', async ({ page, captureScreen }) => {
    await page.goto('/listings?year=1995&make=Nissan&model=Rogue');
    await expect(page.getByRole('button', { name: 'Clear filters' })).toBeVisible();
    await captureScreen('listings-empty-filtered');
  });
});
