import { expect, test } from '@playwright/test';
import { hangRequests } from './support/api';
import { buildEntry, CARS, seedGarage } from './support/garage';

const REPORT_RECORD_COUNT = 6;

function waitForCachedReport(page) {
  return page.waitForFunction(
    (count) =>
      Object.keys(localStorage).filter((key) => key.includes('.response.')).length >= count,
    REPORT_RECORD_COUNT,
  );
}

async function lookUpVin(page, vin) {
  await page.getByRole('textbox', { name: 'Enter a VIN' }).fill(vin);
  await page.getByRole('button', { name: 'Check this car' }).click();
}

test('acceptance check 10: offline, a viewed report opens and a new VIN does not', async ({
  page,
  context,
}) => {
  await page.goto(`/report?vin=${CARS.rogue.vin}`);
  await waitForCachedReport(page);
  await page.goto('/');
  await expect(page.getByText('2017 Nissan Rogue')).toBeVisible();
  await context.setOffline(true);

  await lookUpVin(page, CARS.rogue.vin);
  await expect(page.getByText(/^Saved on \w{3} \d+, \d{4}$/)).toBeVisible();
  await expect(page.getByText('612', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await lookUpVin(page, CARS.focus.vin);

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a VIN entered offline loads when the connection returns', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByText('No lookups yet')).toBeVisible();
  await context.setOffline(true);
  await lookUpVin(page, CARS.focus.vin);
  await expect(page.getByText("You're offline")).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText(/Pending/)).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText('2014 Ford Focus')).toBeVisible();
});

test('a saved car whose report was never viewed opens offline', async ({ page, context }) => {
  await seedGarage(page, [buildEntry(CARS.rogue)]);
  await page.goto('/garage');
  await waitForCachedReport(page);
  await page.reload();
  await expect(page.getByText('4 recalls')).toBeVisible();
  await context.setOffline(true);

  await page.getByText('2017 Nissan Rogue SV').click();
  await page.getByRole('tab', { name: 'Complaints' }).click();

  await expect(page.getByText('612 owner complaints')).toBeVisible();
});

test('a silent connection ends in Retry', async ({ page }) => {
  await hangRequests(page, '/vin');

  await page.goto(`/report?vin=${CARS.rogue.vin}`);

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 30_000 });
});
