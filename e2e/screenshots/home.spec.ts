import { expect, test } from '../support/screenshots';
import { seedStorage } from '../support/storage';

const HOUR_MS = 3_600_000;

const buildLookup = (hoursAgo, fields) => ({
  id: String(hoursAgo),
  createdAt: new Date(Date.now() - hoursAgo * HOUR_MS).toISOString(),
  ...fields,
});

const buildDecodedLookup = (hoursAgo, query) => buildLookup(hoursAgo, { status: 'decoded', query });

const LOOKUPS = [
  buildDecodedLookup(2, {
    vin: '5N1AT2MV0HC800123',
    year: 2017,
    make: 'Nissan',
    model: 'Rogue',
    bodyStyle: 'suv',
  }),
  buildDecodedLookup(26, { year: 2019, make: 'Ford', model: 'F-150', bodyStyle: 'pickup' }),
  buildDecodedLookup(80, {
    vin: 'WDC0J6EB8KF586127',
    year: 2019,
    make: 'Mercedes-Benz',
    model: 'GLC-Class AMG GLC43 4MATIC Coupe',
    bodyStyle: 'suv',
  }),
];

const getField = (page) => page.getByRole('textbox', { name: 'Enter a VIN' });

test('first start', async ({ page, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByText('No lookups yet')).toBeAttached();
  await captureScreen('home-empty');
});

test('typing, with recent lookups', async ({ page, captureScreen }) => {
  await seedStorage(page, 'lotlantern.recentLookups', { lookups: LOOKUPS });
  await page.goto('/');
  await getField(page).fill('5N1AT2MV0HC');
  await captureScreen('home');
});

test('pending lookup while offline', async ({ page, context, captureScreen }) => {
  const pendingLookup = buildLookup(0, { status: 'pending', vin: '2HKRW1H56JH512846' });
  await seedStorage(page, 'lotlantern.recentLookups', { lookups: [pendingLookup, ...LOOKUPS] });
  await page.route('**/vin/*', (route) => route.abort());
  await page.goto('/');
  await expect(getField(page)).toBeVisible();
  await page.waitForFunction(
    () => document.images.length > 1 && [...document.images].every((image) => image.naturalWidth),
  );
  await context.setOffline(true);
  await expect(page.getByText(/Loads when online/)).toBeAttached();
  await page.getByText(/Mercedes-Benz/).evaluate((element) => element.scrollIntoView());
  await captureScreen('home-recent-pending');
});

for (const [name, text, message] of [
  ['forbidden-letter', '5N1AT2MVOHC800123', /never contains the letter O/],
  ['check-digit', '5N1AT2MV8HC800123', /Check digit doesn't match/],
  ['paste-no-vin', 'Clean title, one owner, call for details', /no VIN in what you pasted/],
  ['paste-choice', 'Rogue 5N1AT2MV8HC800123 or CR-V 2HKRW1H56JH512846', 'Which VIN?'],
]) {
  test(name, async ({ page, captureScreen }) => {
    await page.goto('/');
    await getField(page).fill(text);
    await expect(page.getByText(message)).toBeInViewport();
    await captureScreen(`home-${name}`);
  });
}

test('VIN locations', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Where is it?' }).click();
  await expect(page.getByText('Where to find the VIN')).toBeInViewport();
  await captureScreen('home-vin-locations');
});
