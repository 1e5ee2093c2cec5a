import { expect, test } from '@playwright/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the link in a shared report opens that report', async ({ page }) => {
  await page.goto('/report?vin=5N1AT2MV0HC800123');
  await expect(page.getByText('Fire risk: park outside')).toBeVisible();
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Copied. Paste it into a message.')).toBeVisible();
  const sharedText = await page.evaluate(() => navigator.clipboard.readText());
  await page.goto('/');

  await page.goto(sharedText.match(/http\S+/)[0]);

  await expect(page.getByRole('heading', { name: '2017 Nissan Rogue' })).toBeVisible();
});

test('a malformed link lands on Home with a message', async ({ page }) => {
  await page.goto('/report?vin=123');

  await expect(page.getByText("That link didn't work")).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});
