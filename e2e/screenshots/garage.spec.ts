import { buildEntry, CARS, seedGarage, swipeCard } from '../support/garage';
import { expect, test } from '../support/screenshots';

const LONG_NOTE = 'The seller says that the brakes were done in spring, but has no receipt. '
  .repeat(7)
  .slice(0, 500);

const ENTRIES = [
  buildEntry(CARS.rogue, {
    note: 'Ask about the brake sensor update',
    price: 13_450,
    mileage: 74_210,
    lastRecallCount: 3,
    lastCheckedAt: '2020-01-01T00:00:00.000Z',
  }),
  buildEntry(CARS.focus),
  buildEntry(CARS.pickup),
];

async function openGarage(page, entries) {
  await seedGarage(page, entries);
  await page.goto('/garage');
  await expect(page.getByRole('heading', { name: 'Garage', exact: true })).toBeVisible();
}

test('empty Garage', async ({ page, captureScreen }) => {
  await openGarage(page, []);
  await captureScreen('garage-empty');
});

test('Garage with cars', async ({ page, context, captureScreen }) => {
  await openGarage(page, ENTRIES);
  await expect(page.getByText('New recall')).toBeVisible();
  await expect(page.getByText('Recalls unknown')).toHaveCount(0);
  await captureScreen('garage');

  await context.setOffline(true);
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await captureScreen('garage-offline');
});

test('deleting a car', async ({ page, captureScreen }) => {
  await openGarage(page, ENTRIES.slice(0, 2));
  await expect(page.getByText('8 recalls')).toBeVisible();
  await swipeCard(page, '2014 Ford Focus');
  await captureScreen('garage-swiped');

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen('garage-undo');
});

test('Garage with awkward data', async ({ page, captureScreen }) => {
  await openGarage(page, [
    buildEntry(CARS.mercedes, {
      note: LONG_NOTE,
      price: 249_900,
      mileage: 174_210,
      hasNewRecall: true,
      savedAt: '2025-11-28T12:00:00.000Z',
    }),
    buildEntry(CARS.mclaren),
    buildEntry(CARS.mazda),
  ]);
  await expect(page.getByText('24 recalls')).toBeVisible();
  await captureScreen('garage-awkward');

  await page.getByRole('button', { name: /Edit the note or price/ }).click();
  await expect(page.getByText('500/500')).toBeInViewport();
  await captureScreen('garage-details-full');
});

test('details sheet', async ({ page, captureScreen }) => {
  await openGarage(page, [buildEntry(CARS.focus)]);
  await page.getByRole('button', { name: /Add a note or price/ }).click();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeInViewport();
  await captureScreen('garage-details');

  await page.getByLabel('Asking price').fill('0');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen('garage-details-invalid');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Discard' })).toBeInViewport();
  await captureScreen('garage-details-discard');
});
