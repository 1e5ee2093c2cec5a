import { ACCORD, buildEntry, OLD_DATE, ROGUE } from '../../../../test/factories/garage';
import {
  buildComplaintsResponse,
  buildCrashRating,
  buildFuelEconomy,
  buildFuelResponse,
  buildRatingsResponse,
  buildRecall,
  buildRecallsResponse,
} from '../../../../test/factories/report';
import { ApiError } from '../../../api/ApiError';
import { buildComparison } from '../comparison';
import { buildComparisonText, formatCarName, formatCell } from '../comparisonText';

const SETTINGS = {
  milesPerYear: 12_000,
  priceOverride: null,
  electricityPriceOverride: null,
  units: 'us',
};

const buildCar = (entry, sections = {}) => ({
  entry,
  recalls: { data: buildRecallsResponse() },
  complaints: { data: buildComplaintsResponse() },
  ratings: { data: buildRatingsResponse() },
  fuel: { data: buildFuelResponse() },
  ...sections,
});

const ROGUE_CAR = buildCar(buildEntry(ROGUE, { price: 13_450, mileage: 74_210, note: 'Offer 12' }));

/** The cells of the Rogue and `car` as text, by row label. */
function compareWithRogue(car, settings = {}) {
  const rows = buildComparison([ROGUE_CAR, car], { ...SETTINGS, ...settings });
  return Object.fromEntries(rows.map(({ label, cells }) => [label, cells.map(formatCell)]));
}

it('marks urgent recalls', () => {
  const recalls = [buildRecall({ isParkOutside: true }), buildRecall({ isDoNotDrive: true })];
  const car = buildCar(buildEntry(ACCORD), {
    recalls: { data: buildRecallsResponse({ recalls }) },
  });

  expect(compareWithRogue(car).Recalls).toEqual(['1', '2 · Do not drive · Park outside']);
});

it('prices gasoline and electric cars at the same yearly miles', () => {
  const configuration = buildFuelEconomy({
    fuelType: 'electricity',
    combined: 130,
    kwhPer100Miles: 26,
  });
  const car = buildCar(buildEntry(ACCORD), {
    fuel: { data: buildFuelResponse({ configuration }) },
  });

  expect(compareWithRogue(car, { milesPerYear: 15_000 })).toMatchObject({
    'Combined MPG': ['30', '130 · MPGe'],
    'Fuel a year, at 15,000 mi': ['$1,750', '$585 · Electricity'],
  });
});

it('uses metric units in every row', () => {
  expect(compareWithRogue(buildCar(buildEntry(ACCORD)), { units: 'metric' })).toMatchObject({
    Mileage: ['119,429 km', 'Not known'],
    'Combined L/100 km': ['7.8', '7.8'],
    'Fuel a year, at 19,312 km': ['$1,400', '$1,400'],
  });
});

it('marks stars that are not comparable across 2011', () => {
  const variants = [buildCrashRating({ overall: null })];
  const car = buildCar(buildEntry({ ...ACCORD, year: 2010 }), {
    ratings: { data: buildRatingsResponse({ variants, usesPre2011Scale: true }) },
  });

  expect(compareWithRogue(car)['Crash rating']).toEqual([
    '4 of 5 overall',
    '3–5 stars · Pre-2011 scale, not comparable',
  ]);
});

it('marks a complaint count that may be incomplete', () => {
  const data = buildComplaintsResponse({ totalCount: 17, mayBeIncomplete: true });
  const car = buildCar(buildEntry(ACCORD), { complaints: { data } });

  expect(compareWithRogue(car)['Owner complaints']).toEqual(['612', '17 · May be incomplete']);
});

it('tells two cars of one model apart by their VINs', () => {
  const entries = [buildEntry(ROGUE), buildEntry({ ...ROGUE, vin: '5N1AT2MV0HC800999' })];

  expect(formatCarName(entries[1], entries)).toBe('2017 Nissan Rogue SV …800999');
});

it('shares no note, and no zero for a failed, unmatched or loading section', () => {
  const cars = [
    ROGUE_CAR,
    buildCar(buildEntry(ACCORD), {
      recalls: { error: new ApiError('timeout') },
      complaints: { data: buildComplaintsResponse({ isModelMatched: false, totalCount: 0 }) },
      ratings: { data: buildRatingsResponse({ variants: [] }) },
      fuel: {},
    }),
  ];
  const entries = cars.map(({ entry }) => entry);

  expect(buildComparisonText(entries, buildComparison(cars, SETTINGS), OLD_DATE)).toBe(
    `Comparing 2 cars

2017 Nissan Rogue SV
VIN 5N1AT2MV0HC800123
Asking price: $13,450
Mileage: 74,210 mi
Recalls: 1
Owner complaints: 612
Most reported: Automatic braking · 31% of complaints
Crash rating: 4 of 5 overall
Combined MPG: 30
Fuel a year, at 12,000 mi: $1,400

2018 Honda Accord
Recalls: Didn't load
Owner complaints: Couldn't match
Most reported: Couldn't match
Crash rating: Not rated
Combined MPG: Didn't load
Fuel a year, at 12,000 mi: Didn't load

Saved on Jan 8, 2024
From LotLantern. Public NHTSA and EPA data, not a vehicle history report.`,
  );
});

it('does not say that no part is named when the complaints may be incomplete', () => {
  const data = buildComplaintsResponse({
    totalCount: 0,
    componentCounts: [],
    mayBeIncomplete: true,
  });
  const car = buildCar(buildEntry(ACCORD), { complaints: { data } });

  expect(compareWithRogue(car)['Most reported'][1]).toBe('May be incomplete');
});

it('names the version behind the stars when versions differ', () => {
  const variants = [buildCrashRating(), buildCrashRating({ variantId: 2, overall: 5 })];
  const car = buildCar(buildEntry(ACCORD), {
    ratings: { data: buildRatingsResponse({ variants }) },
  });

  expect(compareWithRogue(car)['Crash rating'][1]).toBe('4 of 5 overall · SUV AWD');
});
