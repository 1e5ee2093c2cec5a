import { failRequests, hangRequests } from '../support/api';
import { expect, test } from '../support/screenshots';

const PREFILLED_PATH = '/lookup?year=2017&make=NISSAN&model=rogue';

const getList = (page, name) => page.getByRole('button', { name });

test('nothing chosen', async ({ page, captureScreen }) => {
  await page.goto('/lookup');
  await expect(getList(page, 'Year, Choose a year')).toBeEnabled();
  await captureScreen('picker-empty');
});

test('chosen', async ({ page, captureScreen }) => {
  await page.goto(PREFILLED_PATH);
  await expect(getList(page, 'Trim, Any trim')).toBeEnabled();
  await captureScreen('picker');
  await getList(page, 'Trim, Any trim').click();
  await expect(page.getByRole('radio', { name: 'Any trim' })).toBeVisible();
  await captureScreen('picker-trims');
});

test('open list', async ({ page, captureScreen }) => {
  await page.goto(PREFILLED_PATH);
  await getList(page, 'Make, Nissan').click();
  await expect(page.getByRole('radio', { name: 'Nissan' })).toBeInViewport();
  await captureScreen('picker-makes');
  await page.getByRole('textbox', { name: 'Search' }).fill('zz');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen('picker-no-matches');
});

test('loading', async ({ page, captureScreen }) => {
  await hangRequests(page, '/catalog/makes');
  await page.goto(PREFILLED_PATH);
  await expect(getList(page, 'Make, Loading…')).toBeVisible();
  await captureScreen('picker-loading');
});

test('failed', async ({ page, captureScreen }) => {
  await failRequests(page, '/catalog/models');
  await page.goto(PREFILLED_PATH);
  await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
  await captureScreen('picker-failed');
});

test('offline', async ({ page, context, captureScreen }) => {
  await page.goto('/lookup');
  await getList(page, 'Year, Choose a year').click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: '2020' }).click();
  await page.getByText(/You're offline/).scrollIntoViewIfNeeded();
  await captureScreen('picker-offline');
});
