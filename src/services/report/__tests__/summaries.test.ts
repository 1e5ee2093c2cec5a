import {
  buildComplaintsResponse,
  buildCrashRating,
  buildFuelResponse,
  buildRatingsResponse,
  buildRecall,
  buildRecallsResponse,
  buildUncountedYearStat,
  buildYearsResponse,
  buildYearStat,
} from '../../../../test/factories/report';
import {
  formatSummary,
  summarizeComplaints,
  summarizeFuel,
  summarizeRatings,
  summarizeRecalls,
  summarizeYears,
} from '../summaries';

it('dates the recalls by the newest, not the first', () => {
  const recalls = ['2019-02-01', null, '2022-11-30'].map((reportDate) =>
    buildRecall({ reportDate }),
  );

  expect(formatSummary(summarizeRecalls(buildRecallsResponse({ recalls })))).toBe(
    '3 · Latest: Nov 2022',
  );
});

it.each([
  [{ mayBeIncomplete: true }, '612 · May be incomplete'],
  [{ totalCount: 0, componentCounts: [] }, '0 · None listed for this year'],
  [
    {
      componentCounts: [
        { component: 'other', count: 400 },
        { component: 'engine', count: 153 },
      ],
    },
    '612 · 25% about engine',
  ],
])('summarizes complaints with %j', (fields, expectedText) => {
  expect(formatSummary(summarizeComplaints(buildComplaintsResponse(fields)))).toBe(expectedText);
});

it.each([
  [{ variants: [] }, 'Not rated · No NHTSA test'],
  [{ variants: [buildCrashRating({ overall: null })] }, 'Partly rated · No overall rating'],
  [
    { variants: [buildCrashRating({ overall: null })], usesPre2011Scale: true },
    '3–5 stars · On the pre-2011 scale',
  ],
])('summarizes ratings %#', (fields, expectedText) => {
  expect(formatSummary(summarizeRatings(buildRatingsResponse(fields)))).toBe(expectedText);
});

it.each([
  [{}, null, 'us', '30 MPG · Combined'],
  [{}, 1400, 'metric', '$1,400 / year · 7.8 L/100 km combined'],
  [
    { combinedRange: { minimum: 27, maximum: 30 } },
    1400,
    'us',
    '$1,400 / year · 30 MPG combined · Varies by version',
  ],
  [
    { configuration: null, isHeavyDuty: true },
    null,
    'us',
    'Not available · Too heavy for an EPA rating',
  ],
])('summarizes fuel with %j at a cost of %s in %s units', (fields, cost, units, expectedText) => {
  expect(formatSummary(summarizeFuel(buildFuelResponse(fields), cost, units))).toBe(expectedText);
});

it.each([
  [buildUncountedYearStat(2017, 'failed'), "This year's count is unknown"],
  [buildYearStat({ mayBeIncomplete: true }), "This year's count may be incomplete"],
  [buildYearStat(), 'Not enough years to compare'],
])('explains missing rank %#', (stat, detail) => {
  const summary = summarizeYears(buildYearsResponse({ years: [stat] }), 2017);

  expect(summary).toEqual({ value: 'Not ranked', detail, isMissing: true });
});
