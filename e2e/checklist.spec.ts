import { expect, test } from '@playwright/test';

const FOCUS_VIN = '1FADP3K24EL273905';

test('a tick on the checklist survives a reload', async ({ page }) => {
  await page.goto(`/report?vin=${FOCUS_VIN}`);
  await page.getByRole('button', { name: /Test-drive checklist/ }).click();
  const firstItem = page.getByRole('checkbox').first();
  await expect(firstItem).toContainText('Was the do-not-drive recall repaired?');

  await firstItem.click();
  await expect(firstItem).toBeChecked();
  await page.reload();

  await expect(page.getByRole('checkbox', { name: /do-not-drive recall/ })).toBeChecked();
});
