import { buildDefaultFilters } from '../filters';
import { formatYearRange, parseYearRange } from '../yearRange';

const OUT_OF_RANGE_ERROR = 'Enter a year from 1981 to 2028.';

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00') }));
afterAll(() => jest.useRealTimers());

it.each([
  [2017, { yearFrom: 2015, yearTo: 2019 }],
  [1982, { yearFrom: 1981, yearTo: 1984 }],
  [2027, { yearFrom: 2025, yearTo: 2028 }],
])('starts a search for model year %d at %j', (year, expected) => {
  expect(buildDefaultFilters({ year, make: 'Honda', model: 'Accord' })).toEqual(expected);
});

it.each([
  [' 2015 ', '2015', { range: { yearFrom: 2015, yearTo: 2015 } }],
  ['', '', { range: {} }],
  ['15', '', { errors: { yearFrom: OUT_OF_RANGE_ERROR } }],
  ['1980', '', { errors: { yearFrom: OUT_OF_RANGE_ERROR } }],
  ['', '2029', { errors: { yearTo: OUT_OF_RANGE_ERROR } }],
  ['', '2e03', { errors: { yearTo: OUT_OF_RANGE_ERROR } }],
])('parses the years %j and %j', (yearFrom, yearTo, expected) => {
  expect(parseYearRange({ yearFrom, yearTo })).toEqual(expected);
});

it.each([
  [{ yearFrom: 2017, yearTo: 2017 }, '2017'],
  [{ yearTo: 2012 }, '2012 or older'],
  [{}, undefined],
])('formats the range %j as %j', (range, expected) => {
  expect(formatYearRange(range)).toBe(expected);
});
