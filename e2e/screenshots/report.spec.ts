import { buildUncountedYearStat, buildYearStat } from '../../test/factories/report';
import { failRequests, hangRequests, overrideResponse } from '../support/api';
import { openReport, openSection, SAMPLE_VINS } from '../support/report';
import { expect, test } from '../support/screenshots';

const SECTION_PATHS = ['/recalls', '/complaints', '/ratings', '/fuel', '/years'];
const SECTION_NAMES = ['Recalls', 'Complaints', 'Crash', 'Fuel', 'Years'];

async function waitUntilLoaded(page) {
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

function scrollToFooter(page) {
  return scrollToTop(page.getByText(/^Public data, for research only/).filter({ visible: true }));
}

/** Captures the top of each section in `sectionNames` as `report-<name>-<section>`. */
async function captureSections({ page, captureScreen }, name, sectionNames) {
  for (const sectionName of sectionNames) {
    await openSection(page, sectionName);
    await waitUntilLoaded(page);
    await captureScreen(`report-${name}-${sectionName.toLowerCase()}`);
  }
}

const SECTIONS_BY_SAMPLE = {
  noRecalls: ['Recalls'],
  doNotDrive: ['Overview', 'Recalls', 'Complaints'],
  electric: ['Overview', 'Fuel'],
  plugIn: ['Fuel'],
  heavyDuty: ['Overview', 'Crash', 'Fuel'],
  pre2011: ['Overview', 'Recalls', 'Crash'],
  incomplete: ['Overview', 'Complaints', 'Years'],
  largest: ['Overview', 'Recalls', 'Complaints', 'Years'],
  unmatched: ['Overview', ...SECTION_NAMES],
};

for (const [sample, sectionNames] of Object.entries(SECTIONS_BY_SAMPLE)) {
  test(`report of the ${sample} sample`, async ({ page, captureScreen }) => {
    await openReport(page, SAMPLE_VINS[sample]);
    await captureSections({ page, captureScreen }, sample, sectionNames);
  });
}

test('every section, at its top and its end', async ({ page, captureScreen }) => {
  await openReport(page, SAMPLE_VINS.rogue);
  for (const sectionName of ['Overview', 'Recalls', 'Crash', 'Fuel', 'Years']) {
    await captureSections({ page, captureScreen }, 'rogue', [sectionName]);
    await scrollToFooter(page);
    await captureScreen(`report-rogue-${sectionName.toLowerCase()}-end`);
  }
});

test('complaint filters', async ({ page, captureScreen }) => {
  await openReport(page, SAMPLE_VINS.rogue);
  await captureSections({ page, captureScreen }, 'rogue', ['Complaints']);
  await page.getByRole('checkbox', { name: /^Automatic braking/ }).click();
  const searchField = page.getByRole('textbox', { name: 'Search complaints' });
  await searchField.fill('dealer');
  await expect(page.getByText('dealer', { exact: true }).first()).toBeVisible();
  await scrollToTop(searchField);
  await captureScreen('report-complaints-filtered');
  await searchField.fill('submarine');
  await scrollToTop(page.getByText('No complaints match'));
  await captureScreen('report-complaints-no-match');
});

test('a recall of one variant', async ({ page, captureScreen }) => {
  await page.goto('/report?year=2019&make=Toyota&model=RAV4&section=recalls');
  await scrollToTop(page.getByRole('button', { name: /^Listed for RAV4/ }));
  await captureScreen('report-variant-recall');
});

test('a vehicle without a VIN', async ({ page, captureScreen }) => {
  await page.goto('/report?year=2018&make=Ford&model=F-150');
  await captureSections({ page, captureScreen }, 'no-vin', ['Overview']);
});

test('several versions', async ({ page, captureScreen }) => {
  await openReport(page, SAMPLE_VINS.severalVersions);
  await captureSections({ page, captureScreen }, 'severalVersions', ['Crash', 'Fuel']);
  await page.getByRole('textbox', { name: 'Miles a year' }).fill('0');
  await scrollToTop(page.getByRole('alert'));
  await captureScreen('report-fuel-invalid');
  await page.getByRole('button', { name: /^Engine and drive/ }).click();
  await expect(page.getByRole('radio').first()).toBeInViewport();
  await captureScreen('report-fuel-sheet');
});

test('years with counts that are open, failed and unmatched', async ({ page, captureScreen }) => {
  const years = [
    buildUncountedYearStat(2015, 'no_data'),
    buildUncountedYearStat(2016, 'failed'),
    buildYearStat({ year: 2017 }),
    buildYearStat({
      year: 2018,
      earlyComplaintCount: 310,
      recallCount: null,
      recallStatus: 'unmatched',
    }),
    buildYearStat({ year: 2019, earlyComplaintCount: 90, isEarlyWindowOpen: true }),
  ];
  await overrideResponse(page, '/years', { years });
  await openReport(page, SAMPLE_VINS.rogue, { section: 'years' });
  await page.getByRole('radio', { name: 'First 3 years' }).click();
  await scrollToTop(page.getByText("Some counts didn't load."));
  await captureScreen('report-years-partial');
  await scrollToFooter(page);
  await captureScreen('report-years-partial-end');
});

test('loading sections', async ({ page, captureScreen }) => {
  await Promise.all(SECTION_PATHS.map((path) => hangRequests(page, path)));
  await openReport(page, SAMPLE_VINS.rogue);
  for (const sectionName of ['Overview', 'Recalls', 'Fuel']) {
    await openSection(page, sectionName);
    await captureScreen(`report-loading-${sectionName.toLowerCase()}`);
  }
});

test('failed sections', async ({ page, captureScreen }) => {
  await Promise.all(SECTION_PATHS.map((path) => failRequests(page, path)));
  await openReport(page, SAMPLE_VINS.rogue);
  await captureSections({ page, captureScreen }, 'failed', ['Overview', ...SECTION_NAMES]);
});

test('offline, with some sections saved', async ({ page, context, captureScreen }) => {
  await failRequests(page, '/fuel');
  await openReport(page, SAMPLE_VINS.rogue);
  await waitUntilLoaded(page);
  await context.setOffline(true);
  await expect(page.getByText(/^Saved on/)).toBeVisible();
  await captureSections({ page, captureScreen }, 'offline', ['Fuel', 'Overview', 'Complaints']);
});

test('a VIN that is being decoded', async ({ page, captureScreen }) => {
  await hangRequests(page, '/vin');
  await openReport(page, SAMPLE_VINS.rogue);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('report-decode-loading');
});

test('a decode that failed', async ({ page, captureScreen }) => {
  await failRequests(page, '/vin');
  await openReport(page, SAMPLE_VINS.rogue);
  await expect(page.getByText("This VIN didn't load")).toBeVisible();
  await captureScreen('report-decode-failed');
});

test('a vehicle that is not supported', async ({ page, captureScreen }) => {
  await openReport(page, SAMPLE_VINS.unsupported);
  await expect(page.getByText('Vehicle not supported')).toBeVisible();
  await captureScreen('report-decode-unsupported');
});

test.describe('in metric units', () => {
  test.use({ settings: { units: 'metric' } });

  test('a plug-in hybrid', async ({ page, captureScreen }) => {
    await openReport(page, SAMPLE_VINS.plugIn);
    await captureSections({ page, captureScreen }, 'metric', ['Overview', 'Fuel']);
  });
});
