import { failRequests, hangRequests } from '../support/api';
import { buildEntry, CARS, openComparison, seedGarage } from '../support/garage';
import { expect, test } from '../support/screenshots';

const ROGUE = buildEntry(CARS.rogue, { price: 13_450, mileage: 74_210 });
const CIVIC = buildEntry(CARS.civic, { price: 17_900, mileage: 68_400 });

async function waitForCells(page) {
  await expect(page.getByRole('heading', { name: 'Recalls' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

test('choosing cars', async ({ page, captureScreen }) => {
  await seedGarage(page, [ROGUE, CIVIC, buildEntry(CARS.mercedes), buildEntry(CARS.pickup)]);
  await page.goto('/choose-cars');
  await expect(page.getByRole('checkbox')).toHaveCount(4);
  await captureScreen('compare-selection-empty');

  await page.getByRole('checkbox', { name: /Rogue/ }).click();
  await page.getByRole('checkbox', { name: /Mercedes/ }).click();
  await captureScreen('compare-selection');
});

test('two cars', async ({ page, context, captureScreen }) => {
  await openComparison(page, [ROGUE, CIVIC]);
  await waitForCells(page);
  await captureScreen('compare');

  await context.setOffline(true);
  await expect(page.getByText(/Saved on/)).toBeVisible();
  await captureScreen('compare-offline');
});

test('three cars', async ({ page, captureScreen }) => {
  await openComparison(page, [
    buildEntry(CARS.focus, { price: 5_900, mileage: 118_300 }),
    buildEntry(CARS.accord),
    buildEntry(CARS.tesla, { price: 24_500, mileage: 41_050 }),
  ]);
  await waitForCells(page);
  await captureScreen('compare-three');

  await page.getByText(/Sources: NHTSA and EPA/).scrollIntoViewIfNeeded();
  await captureScreen('compare-three-scrolled');
});

test('awkward and unmatched cars', async ({ page, captureScreen }) => {
  await openComparison(page, [
    buildEntry(CARS.mercedes, { price: 36_800, mileage: 174_210 }),
    buildEntry(CARS.mclaren, { price: 249_900 }),
    ROGUE,
  ]);
  await waitForCells(page);
  await captureScreen('compare-awkward');
});

test('loading and failed cells', async ({ page, captureScreen }) => {
  await hangRequests(page, '/complaints');
  await failRequests(page, '/recalls');
  await openComparison(page, [ROGUE, CIVIC]);
  await expect(page.getByText("Didn't load")).toHaveCount(2);
  await captureScreen('compare-loading-failed');
});

test('cars that are not in the Garage', async ({ page, captureScreen }) => {
  await page.goto('/compare?first=a&second=b');
  await expect(page.getByText('Nothing to compare')).toBeVisible();
  await captureScreen('compare-missing');
});
