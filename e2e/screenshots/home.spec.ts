import { expect, test } from '../support/screenshots';

test('home', async ({ page, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await captureScreen('home');
});
