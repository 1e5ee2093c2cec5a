import { expect, test } from '@playwright/test';
import { AUSTIN_LOCATION } from '../test/factories/listings';
import { denyLocation, getCards, ROGUE_SEARCH_PATH } from './support/listings';
import { seedSettings } from './support/storage';

const isSearchRequest = (request) =>
  request.resourceType() === 'xhr' && new URL(request.url()).pathname === '/listings';

/** The list reuses its rows, so the order of the page is not the order on screen. */
function readDistancesFromTop(page) {
  return getCards(page).evaluateAll((cards) =>
    cards
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((card) => Number(card.innerText.match(/([\d.]+) miles/)[1])),
  );
}

test('acceptance check 11: with location denied, a ZIP code lists cars by distance', async ({
  page,
  baseURL,
}) => {
  await denyLocation(page, baseURL);
  // Tall enough to mount cars from several dealers.
  await page.setViewportSize({ width: 390, height: 6000 });
  await page.goto('/listings?year=2021&make=Tesla&model=Model 3');
  await expect(page.getByText('Enter a ZIP code instead.')).toBeVisible();

  await page.getByRole('textbox', { name: 'ZIP code' }).fill('78704');
  await page.getByRole('button', { name: 'Use this ZIP code' }).click();

  await expect.poll(async () => new Set(await readDistancesFromTop(page)).size).toBeGreaterThan(1);
  const distances = await readDistancesFromTop(page);
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
  await expect(page.getByRole('button', { name: 'Change location: Austin, TX' })).toBeVisible();
});

test.describe('with the location permission', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 30.24567, longitude: -97.76391 },
  });

  test('only two decimals of the position leave the device', async ({ page }) => {
    await page.goto('/for-sale');
    const request = page.waitForRequest(isSearchRequest);

    await page.getByRole('button', { name: 'Use my location' }).click();

    expect((await request).url()).toContain('lat=30.25&lng=-97.76&');
    await expect(getCards(page).first()).toBeVisible();
  });
});

test.describe('in Austin', () => {
  test.beforeEach(async ({ page }) => {
    await seedSettings(page, { location: AUSTIN_LOCATION });
    await page.goto(ROGUE_SEARCH_PATH);
    await expect(getCards(page).first()).toBeVisible();
  });

  test('scrolling loads every page, and mounts only a few cards', async ({ page }) => {
    await getCards(page).first().hover();

    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(page.getByText("That's every match")).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0] });

    expect(await getCards(page).count()).toBeLessThanOrEqual(12);
  });

  test('the dealer page opens in a new tab in a browser', async ({ page, context }) => {
    await getCards(page).first().click();
    const tab = context.waitForEvent('page');

    await page.getByRole('button', { name: 'Open dealer page' }).click();

    await expect(await tab).toHaveURL(/\/dealers\/barton-creek-motors\//);
  });

  test("a listing's report opens from its link, with the same complaint count", async ({
    page,
  }) => {
    await getCards(page).first().click();
    await expect(page).toHaveURL(/\/listing\//);
    await page.reload();
    const [count] = (await page.getByText(/^[\d,]+ complaints$/).innerText()).split(' ');

    await page.getByRole('button', { name: 'Research this VIN' }).click();

    await expect(
      page.getByRole('button', { name: new RegExp(`Complaints.*${count}`) }),
    ).toBeVisible();
  });

  test('a double tap zooms a full-screen photo in, and another zooms it out', async ({ page }) => {
    await getCards(page).first().click();
    await page.getByRole('button', { name: /Enlarge photo/ }).click();
    const photo = page.getByRole('dialog').getByAltText(/Photo 1 of/);
    const readWidth = async () => Math.round((await photo.boundingBox()).width);
    await expect.poll(readWidth).toBe(390);

    await page.mouse.dblclick(195, 422);
    await expect.poll(readWidth).toBe(975);

    await page.mouse.dblclick(195, 422);
    await expect.poll(readWidth).toBe(390);
  });
});
