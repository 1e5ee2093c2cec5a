import { expect, test } from '../support/screenshots';

test('scanning', async ({ page, captureScreen }) => {
  await page.goto('/scan?camera=blank');
  await expect(page.getByText(/Try the driver's door jamb/)).toBeVisible();
  await captureScreen('scanner');
  await page.getByRole('switch', { name: 'Flashlight' }).click();
  await expect(page.getByText(/No VIN yet/)).toBeVisible();
  await captureScreen('scanner-slow');
});

for (const [name, scenario, message] of [
  ['confirm', 'text', 'Use this VIN'],
  ['confirm-check-digit', 'mismatch', 'Use this VIN'],
  ['denied', 'denied', 'Camera access is off'],
  ['no-camera', 'failed', /The camera isn't available/],
]) {
  test(name, async ({ page, captureScreen }) => {
    await page.goto(`/scan?camera=${scenario}`);
    await expect(page.getByText(message)).toBeInViewport();
    await captureScreen(`scanner-${name}`);
  });
}

test('photo with several VINs', async ({ page, captureScreen }) => {
  await page.goto('/scan?camera=blank');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await expect(page.getByText('Which VIN?')).toBeInViewport();
  await captureScreen('scanner-photo-choice');
});
