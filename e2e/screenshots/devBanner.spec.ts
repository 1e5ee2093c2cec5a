import { expect, test } from '../support/screenshots';

test('dev banner', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sample data' }).click();
  await expect(page.getByText('5N1AT2MV0HC800123')).toBeInViewport();
  await captureScreen('dev-samples');
  await page.getByRole('radio', { name: 'Source faults' }).click();
  await expect(page.getByText('VIN decoder')).toBeVisible();
  await captureScreen('dev-faults');
});
