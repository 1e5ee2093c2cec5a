import { expect, test } from '../support/screenshots';

test('Settings', async ({ page, captureScreen }) => {
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: /Miles a year/ })).toBeVisible();
  await captureScreen('settings');

  await page.getByRole('button', { name: /Miles a year/ }).click();
  await page.getByLabel('Miles you drive in a year').fill('0');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen('settings-miles-invalid');
});

test.describe('with metric units and overrides', () => {
  test.use({
    settings: {
      units: 'metric',
      priceOverride: 3.5,
      electricityPriceOverride: 0.18,
      location: { lat: 30.24, lng: -97.77, postal: '78704', placeName: 'Austin, TX' },
    },
  });

  test('Settings', async ({ page, captureScreen }) => {
    await page.goto('/settings');
    await page.getByRole('button', { name: 'About and disclaimer' }).scrollIntoViewIfNeeded();
    await captureScreen('settings-metric');

    await page.getByRole('button', { name: /Fuel price/ }).click();
    await expect(page.getByRole('button', { name: 'Use the national average' })).toBeInViewport();
    await captureScreen('settings-fuel-price');
  });
});

test('About', async ({ page, captureScreen }) => {
  await page.goto('/about');
  await expect(page.getByText('What leaves your phone')).toBeVisible();
  await captureScreen('about');

  await page.getByText(/not affiliated/).scrollIntoViewIfNeeded();
  await captureScreen('about-scrolled');
});
