import { expect, test } from '@playwright/test';
import { failRequests } from './support/api';
import { openReport, openSection, SAMPLE_VINS } from './support/report';

const getTile = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

test('acceptance check 2: a valid VIN shows the vehicle and all five sections', async ({
  page,
}) => {
  await page.goto('/');

  await page.getByRole('textbox', { name: 'Enter a VIN' }).fill(SAMPLE_VINS.rogue);
  await page.getByRole('button', { name: 'Check this car' }).click();

  await expect(page.getByRole('heading', { name: '2017 Nissan Rogue' })).toBeVisible();
  await expect(getTile(page, 'Recalls')).toContainText('4');
  await expect(getTile(page, 'Complaints')).toContainText('612');
  await expect(getTile(page, 'Crash rating')).toContainText('4 of 5 overall');
  await expect(getTile(page, 'Fuel')).toContainText('27 MPG combined');
  await expect(getTile(page, 'Years')).toContainText('2nd most complaints of 9 years');
});

test('acceptance check 5: a vehicle with no recalls says so, with the disclaimer', async ({
  page,
}) => {
  await openReport(page, SAMPLE_VINS.noRecalls);

  await openSection(page, 'Recalls');

  await expect(page.getByText('No open recalls found')).toBeVisible();
  await expect(page.getByText(/This is not a vehicle history report/).last()).toBeVisible();
});

test('acceptance check 6: the yearly fuel cost follows the miles', async ({ page }) => {
  await openReport(page, SAMPLE_VINS.thirtyMpg, { section: 'fuel' });
  await expect(page.getByRole('textbox', { name: 'Price per gallon' })).toHaveValue('$3.50');
  await expect(page.getByText('$1,400')).toBeVisible();

  await page.getByRole('textbox', { name: 'Miles a year' }).fill('15,000');

  await expect(page.getByText('$1,750')).toBeVisible();
  await openSection(page, 'Overview');
  await expect(getTile(page, 'Fuel')).toContainText('$1,750');
});

test("acceptance check 7: a bar opens that year's report", async ({ page }) => {
  await openReport(page, SAMPLE_VINS.rogue, { section: 'years' });
  await expect(page.getByTestId(/^year-bar-/)).toHaveCount(10);

  await page.getByTestId('year-bar-2018').tap();

  await expect(page.getByRole('heading', { name: '2018 Nissan Rogue' })).toBeVisible();
  await expect(getTile(page, 'Complaints')).toContainText('701');
  await expect(page).not.toHaveURL(/vin=/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: '2017 Nissan Rogue SV' })).toBeVisible();
});

test('a failed section blocks no other, and loads on Retry', async ({ page }) => {
  await failRequests(page, '/recalls');
  await openReport(page, SAMPLE_VINS.rogue);
  await expect(getTile(page, 'Recalls')).toContainText("Didn't load");
  await expect(getTile(page, 'Complaints')).toContainText('612');

  await page.unrouteAll();
  await getTile(page, 'Recalls').click();

  await expect(page.getByText('Fire risk: park outside')).toBeVisible();
});

test('scrolling the complaints loads further pages, and mounts few rows', async ({ page }) => {
  const requestedPages = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname === '/complaints') requestedPages.push(url.searchParams.get('page'));
  });
  await openReport(page, SAMPLE_VINS.largest, { section: 'complaints' });
  await page.getByText('5,133 owner complaints').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(requestedPages).toContain('4');
  }).toPass({ intervals: [100] });

  expect(requestedPages.slice(0, 4)).toEqual(['1', '2', '3', '4']);
  expect(await page.getByText(/^Filed /).count()).toBeLessThan(25);
});

test('the search field keeps the focus while its results change', async ({ page }) => {
  await openReport(page, SAMPLE_VINS.rogue, { section: 'complaints' });
  const searchField = page.getByRole('textbox', { name: 'Search complaints' });

  await searchField.pressSequentially('railroad');

  await expect(page.getByText(/complaints match$/)).toBeVisible();
  await expect(searchField).toBeFocused();
});

test('a link to a recall scrolls to it and expands it', async ({ page }) => {
  const recallsResponse = page.waitForResponse((response) => response.url().includes('/recalls?'));
  await openReport(page, SAMPLE_VINS.largest);
  const { campaignId } = (await (await recallsResponse).json()).recalls[15];

  await openReport(page, SAMPLE_VINS.largest, { campaignId });

  const recall = page.getByRole('button', { name: campaignId, expanded: true });
  await expect(recall).toBeInViewport();
});

test('the open section survives a reload', async ({ page }) => {
  await openReport(page, SAMPLE_VINS.rogue);
  await openSection(page, 'Crash');

  await page.reload();

  await expect(page.getByText('Overall rating')).toBeVisible();
});
