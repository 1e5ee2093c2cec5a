import { buildUncountedYearStat, buildYearStat } from '../../../../test/factories/report';
import { formatYearRank, formatYearsHeadline, sortByComplaints } from '../yearRanking';

/** Years from 2010 on, with these complaint counts. */
const buildYears = (counts) =>
  counts.map((complaintCount, index) => buildYearStat({ year: 2010 + index, complaintCount }));

const UNRANKABLE_YEARS = [
  buildUncountedYearStat(2020, 'failed'),
  buildUncountedYearStat(2021, 'unmatched'),
  buildUncountedYearStat(2022, 'no_data'),
  buildYearStat({ year: 2023, complaintCount: 900, mayBeIncomplete: true }),
];

describe('formatYearRank', () => {
  it.each([
    [[9, 1, 2], 'Most complaints of 3 years'],
    [[1, 2, 9], 'Fewest complaints of 3 years'],
    [[5, 9, 1], '2nd most complaints of 3 years'],
    [[2, 1, 8, 9], '2nd fewest complaints of 4 years'],
    [[5, 9, 8, 1, 2], '3rd most complaints of 5 years'],
    [[5, 9, 8, 7, 1, 2, 3], '4th most complaints of 7 years'],
    [[9, 9, 1], 'Tied for most complaints of 3 years'],
    [[5, 5, 9, 1], 'Tied for 2nd most complaints of 4 years'],
    [[1, 1, 9], 'Tied for fewest complaints of 3 years'],
    [[0, 0], 'No complaints in 2 compared years'],
    [[4, 4, 4], 'Same number of complaints in all 3 years'],
  ])('ranks the first of %j', (counts, expectedRank) => {
    expect(formatYearRank(buildYears(counts), 2010)).toBe(expectedRank);
  });

  it('leaves out years that failed, are unmatched, have no data or may be incomplete', () => {
    const years = [...buildYears([9, 1]), ...UNRANKABLE_YEARS];

    expect(formatYearRank(years, 2010)).toBe('Most complaints of 2 years');
  });

  it.each([2020, 2021, 2022, 2023])('gives no rank to the unrankable year %i', (year) => {
    expect(formatYearRank([...buildYears([9, 1]), ...UNRANKABLE_YEARS], year)).toBeNull();
  });

  it('gives no rank to the only counted year', () => {
    expect(formatYearRank(buildYears([9]), 2010)).toBeNull();
  });
});

it.each([
  [[1, 9], '2011 drew the most complaints'],
  [[9, 9, 1], '2 years tie for the most complaints'],
  [[0, 0], 'No complaints in 2 compared years'],
  [[9], 'Not enough years to compare'],
])('headlines %j without the unrankable years', (counts, expectedHeadline) => {
  const years = [...buildYears(counts), ...UNRANKABLE_YEARS];

  expect(formatYearsHeadline(years, 'allTime')).toBe(expectedHeadline);
});

it('sorts unrankable years after a year with no complaints', () => {
  const years = sortByComplaints([...UNRANKABLE_YEARS, ...buildYears([0, 9])]);

  expect(years.map(({ year }) => year)).toEqual([2011, 2010, 2023, 2022, 2021, 2020]);
});
