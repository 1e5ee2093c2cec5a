import { failRequests, hangRequests } from '../support/api';
import { expect, test } from '../support/screenshots';

const ROGUE_PATH = '/checklist?year=2017&make=Nissan&model=Rogue';

test('checklist', async ({ page, captureScreen }) => {
  await page.goto(ROGUE_PATH);
  await expect(page.getByText('0 of 11 done')).toBeVisible();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen('checklist');
  await page.getByText('Public data, for research only').scrollIntoViewIfNeeded();
  await captureScreen('checklist-end');
});

test('checklist with a do-not-drive recall', async ({ page, captureScreen }) => {
  await page.goto('/checklist?year=2014&make=Ford&model=Focus');
  await expect(page.getByText('On the drive')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen('checklist-do-not-drive');
});

test('checklist loading', async ({ page, captureScreen }) => {
  await hangRequests(page, '/recalls');
  await hangRequests(page, '/complaints');
  await page.goto(ROGUE_PATH);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('checklist-loading');
});

test('checklist incomplete', async ({ page, captureScreen }) => {
  await failRequests(page, '/recalls');
  await page.goto(ROGUE_PATH);
  await expect(page.getByText('This list is incomplete')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen('checklist-incomplete');
});
