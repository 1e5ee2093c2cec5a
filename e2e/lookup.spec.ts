import { expect, test } from '@playwright/test';

const VIN = '5N1AT2MV0HC800123';

const getField = (page) => page.getByRole('textbox', { name: 'Enter a VIN' });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getReportTitle = (page, name) => page.getByRole('heading', { name });

async function chooseOption(page, listName, optionName) {
  await getButton(page, listName).click();
  await page.getByRole('textbox', { name: 'Search' }).fill(optionName);
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

test('acceptance check 1: a VIN containing O shows an error and makes no request', async ({
  page,
}) => {
  const vinRequests = [];
  page.on('request', (request) => request.url().includes('/vin/') && vinRequests.push(request));
  await page.goto('/');

  await getField(page).pressSequentially('5n1at2mvohc800123');
  await getButton(page, 'Check this car').click();

  await expect(page.getByText(/A VIN never contains the letter O/)).toBeVisible();
  await expect(getField(page)).toHaveValue('5N1AT2MVOHC800123');
  expect(vinRequests).toEqual([]);
});

test('acceptance check 3: a denied camera offers Settings and typing', async ({ page }) => {
  await page.goto('/?camera=denied');

  await getButton(page, 'Scan').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await getButton(page, 'Type instead').click();

  await expect(getField(page)).toBeFocused();
});

test('acceptance check 4: a scanned VIN is confirmed and opens the report', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'Scan').click();
  await expect(page.getByRole('dialog').getByText(VIN, { exact: true })).toBeVisible();
  await getButton(page, 'Use this VIN').click();

  await expect(getReportTitle(page, '2017 Nissan Rogue')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Rescan reads the next label, and Edit puts it in the field', async ({ page }) => {
  await page.goto('/scan');

  await getButton(page, 'Rescan').click();
  await expect(page.getByRole('dialog').getByText('JM1GL1VM9M1604718')).toBeVisible();
  await getButton(page, 'Edit').click();

  await expect(getField(page)).toHaveValue('JM1GL1VM9M1604718');
  await expect(getField(page)).toBeFocused();
});

test('Paste finds the VIN in a copied ad', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  const ad = `2017 Nissan Rogue SV\n74,210 miles, $13,450\nVIN: ${VIN}\nStock 4417`;
  await page.evaluate((text) => navigator.clipboard.writeText(text), ad);

  await getButton(page, 'Paste').click();

  await expect(getField(page)).toHaveValue(VIN);
});

test('a multi-line ad pasted into the field leaves its VIN', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  await page.evaluate((text) => navigator.clipboard.writeText(text), `Rogue SV\n${VIN}\n74210`);

  await getField(page).press('ControlOrMeta+V');

  await expect(getField(page)).toHaveValue(VIN);
});

test('year, make and model open a report, which Home then lists', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Look up by year/make/model').click();

  await chooseOption(page, 'Year, Choose a year', '2018');
  await chooseOption(page, 'Make, Choose a make', 'Honda');
  await chooseOption(page, 'Model, Choose a model', 'CR-V');
  await getButton(page, 'See the report').click();
  await expect(getReportTitle(page, '2018 Honda CR-V')).toBeVisible();
  await page.goto('/');

  await expect(page.getByRole('button', { name: /2018 Honda CR-V No VIN/ })).toBeVisible();
});
