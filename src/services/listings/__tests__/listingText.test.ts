import { buildListing } from '../../../../test/factories/listings';
import { buildListingShareText, describePriceDifference, formatUpdatedAt } from '../listingText';

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-10T08:00:00') }));
afterAll(() => jest.useRealTimers());
afterEach(() => delete process.env.EXPO_PUBLIC_WEB_URL);

it.each([
  ['2027-01-10T00:30:00', 'Updated today'],
  ['2027-01-09T23:30:00', 'Updated yesterday'],
  ['2026-12-28T12:00:00', 'Updated 13 days ago'],
  ['2027-01-11T01:00:00', 'Updated today'],
])('formats the update time %s as %j', (updatedAt, expected) => {
  expect(formatUpdatedAt(updatedAt)).toBe(expected);
});

it.each([
  [-900, { direction: 'below', amount: '$900' }],
  [1250, { direction: 'above', amount: '$1,250' }],
  [0, { direction: 'equal', amount: '$0' }],
])('describes a price difference of %d', (difference, expected) => {
  expect(describePriceDifference({ difference })).toEqual(expected);
});

it("shares the web version's link, and leaves out what the dealer did not list", () => {
  process.env.EXPO_PUBLIC_WEB_URL = 'https://lotlantern.example';
  const listing = buildListing({ trim: null, price: null, mileage: null });

  expect(buildListingShareText(listing, 'us').split('\n')).toEqual([
    '2017 Nissan Rogue',
    'Call dealer',
    'Barton Creek Motors · Austin, TX',
    'VIN 5N1AT2MV0HC800123',
    'https://lotlantern.example/listing/rogue-sv',
  ]);
});
