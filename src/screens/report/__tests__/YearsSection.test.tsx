import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildUncountedYearStat,
  buildYearsResponse,
  buildYearStat,
  registerReport,
  VIN,
} from '../../../../test/factories/report';
import {
  createReportServices,
  openReport,
  fireButtonPress,
  waitUntilLoaded,
} from '../../../../test/reportScreen';
import { useRecentLookups } from '../../../store/recentLookupsStore';

async function openYears(years = buildYearsResponse().years) {
  const services = createReportServices({ '/years': buildYearsResponse({ years }) });
  await openReport(services, { section: 'years' });
  return services;
}

const getBar = (year) => screen.getByTestId(`year-bar-${year}`);

it('acceptance check 7: the chart has ten bars, and one opens its year without the VIN', async () => {
  const services = await openYears();
  expect(screen.getAllByTestId(/^year-bar-/)).toHaveLength(10);

  fireEvent.press(getBar(2015));

  expect(await screen.findByRole('heading', { name: '2015 Nissan Rogue' })).toBeVisible();
  await waitUntilLoaded();
  expect(screen.queryByText(VIN)).toBeNull();
  expect(services.api.getRequests('/recalls').at(-1).parameters.year).toBe('2015');
});

it('opens a year from its row, which speaks every figure', async () => {
  await openYears();

  fireButtonPress('2018, 701 complaints, Top: engine, 4 recalls');

  expect(await screen.findByRole('heading', { name: '2018 Nissan Rogue' })).toBeVisible();
  await waitUntilLoaded();
});

it('does not record another year as a recent lookup', async () => {
  await openYears();

  fireEvent.press(getBar(2015));

  await waitUntilLoaded();
  expect(useRecentLookups.getState().lookups.map(({ id }) => id)).toEqual([VIN]);
});

it("keeps the VIN when the report's own year is pressed", async () => {
  await openYears();

  fireEvent.press(getBar(2017));

  expect(screen.getByRole('tab', { name: 'Overview' })).toBeSelected();
  expect(screen.getByText(VIN)).toBeVisible();
});

it('shows no data as a zero, and an unmatched count as a question mark without Retry', async () => {
  await openYears([
    buildUncountedYearStat(2015, 'no_data'),
    buildUncountedYearStat(2016, 'unmatched'),
    buildYearStat(),
  ]);

  expect(within(getBar(2015)).getAllByText('0')).toHaveLength(2);
  expect(within(getBar(2016)).getByText('?')).toBeVisible();
  expect(screen.getByRole('button', { name: '2015, No data' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('fills in a failed count on Retry', async () => {
  const services = await openYears([buildUncountedYearStat(2016, 'failed'), buildYearStat()]);
  expect(screen.getByRole('button', { name: /^2016, Complaints didn't load/ })).toBeVisible();

  registerReport(services.api);
  fireButtonPress('Retry');

  expect(await screen.findByRole('button', { name: /^2016, 505 complaints/ })).toBeVisible();
});

it('compares the first three years, and marks a window that is still open', async () => {
  await openYears([
    buildYearStat({ complaintCount: 612, earlyComplaintCount: 240 }),
    buildYearStat({
      year: 2018,
      complaintCount: 300,
      earlyComplaintCount: 300,
      isEarlyWindowOpen: true,
    }),
  ]);

  fireEvent.press(screen.getByRole('radio', { name: 'First 3 years' }));

  expect(screen.getByText('2018 drew the most early complaints')).toBeVisible();
  expect(within(getBar(2017)).getByText('240')).toBeVisible();
  expect(screen.getByRole('button', { name: /^2018.*Still counting$/ })).toBeVisible();
});

it('marks a year that may be incomplete', async () => {
  await openYears([buildYearStat({ complaintCount: 17, mayBeIncomplete: true })]);

  expect(screen.getByRole('button', { name: /17 complaints.*May be incomplete$/ })).toBeVisible();
});
