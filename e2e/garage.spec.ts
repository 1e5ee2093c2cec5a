import { expect, test } from '@playwright/test';
import { buildEntry, CARS, seedGarage, swipeCard } from './support/garage';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('acceptance check 8: a car saved from a report is listed once', async ({ page }) => {
  await page.goto(`/report?vin=${CARS.rogue.vin}`);

  await getButton(page, 'Save to Garage').click();
  await getButton(page, 'Saved in Garage').click();
  await expect(page.getByText('This car is already in your Garage')).toBeVisible();
  await page.goto('/garage');

  await expect(page.getByText('1 saved car')).toBeVisible();
  await expect(page.getByRole('button', { name: /Rogue SV.*4 recalls/ })).toBeVisible();
});

test('acceptance check 9: Undo restores a swiped and deleted entry', async ({ page }) => {
  await seedGarage(page, [buildEntry(CARS.focus, { note: 'Call Sam', price: 5_900 })]);
  await page.goto('/garage');

  await swipeCard(page, '2014 Ford Focus');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Your Garage is empty')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(page.getByText('Call Sam')).toBeVisible();
  await expect(page.getByText('$5,900')).toBeVisible();
});

test('a note survives a restart', async ({ page }) => {
  await seedGarage(page, [buildEntry(CARS.focus)]);
  await page.goto('/garage');

  await page.getByRole('button', { name: /Add a note or price/ }).click();
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('Call Sam');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await expect(page.getByText('Call Sam')).toBeVisible();
});

test('three cars are compared at the miles from Settings, and shared', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.setViewportSize({ width: 360, height: 740 });
  const entries = [CARS.rogue, CARS.focus, CARS.tesla].map((car) =>
    buildEntry(car, { note: 'Private' }),
  );
  await seedGarage(page, entries);
  await page.goto('/settings');
  await page.getByRole('button', { name: /Miles a year/ }).click();
  await page.getByLabel('Miles you drive in a year').fill('15,000');
  await getButton(page, 'Save').click();

  await openTab(page, 'Garage');
  await getButton(page, 'Compare').click();
  for (const name of [/Rogue/, /Focus/, /Tesla/])
    await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Compare 3 cars').click();

  await expect(getButton(page, '2021 Tesla Model 3')).toBeInViewport({ ratio: 1 });
  await expect(
    page.getByLabel('2017 Nissan Rogue SV, Fuel a year, at 15,000 mi: $1,944'),
  ).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await getButton(page, 'Share').click();
  await expect(page.getByText(/^Copied/)).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain('Recalls: 4 · Park outside');
  expect(text).not.toContain('Private');
});
