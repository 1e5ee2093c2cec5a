import { buildUncountedYearStat, buildYearStat } from '../../../../test/factories/report';
import { buildYearBars, getBarHeight } from '../yearBars';
import { buildYearCounts } from '../yearCounts';

const buildBars = (years, period = 'allTime') => buildYearBars(buildYearCounts(years, period));

it('scales complaints and recalls separately', () => {
  const [first] = buildBars([
    buildYearStat({ complaintCount: 100, recallCount: 4 }),
    buildYearStat({ complaintCount: 400, recallCount: 2 }),
  ]);

  expect([first.complaints.fraction, first.recalls.fraction]).toEqual([0.25, 1]);
});

it.each([
  [buildYearStat({ complaintCount: 0 }), '0', 'solid'],
  [buildYearStat({ complaintCount: 5133 }), '5.1k', 'solid'],
  [buildYearStat({ complaintCount: 9990 }), '10k', 'solid'],
  [buildYearStat({ complaintCount: 17, mayBeIncomplete: true }), '17', 'incomplete'],
  [buildUncountedYearStat(2017, 'no_data'), '0', 'hatched'],
  [buildUncountedYearStat(2017, 'failed'), '?', 'unknown'],
  [buildUncountedYearStat(2017, 'unmatched'), '?', 'unknown'],
])('labels and styles bar %#', (stat, label, barStyle) => {
  expect(buildBars([stat])[0].complaints).toMatchObject({ label, barStyle });
});

it('marks an open window only in the first three years', () => {
  const years = [buildYearStat({ isEarlyWindowOpen: true })];

  expect(buildBars(years, 'firstThreeYears')[0].complaints.barStyle).toBe('open');
  expect(buildBars(years, 'allTime')[0].complaints.barStyle).toBe('solid');
});

it('draws an unknown count taller than a count of zero', () => {
  expect(getBarHeight({ fraction: 0, barStyle: 'unknown' }, 150, 16)).toBe(16);
  expect(getBarHeight({ fraction: 0, barStyle: 'solid' }, 150, 16)).toBe(2);
});
