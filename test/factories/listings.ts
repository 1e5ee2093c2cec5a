import { VIN } from './report';

export const AUSTIN = {
  postalCode: '78704',
  lat: 30.2428,
  lng: -97.7658,
  city: 'Austin',
  state: 'TX',
};
export const AUSTIN_LOCATION = {
  lat: 30.24,
  lng: -97.77,
  postal: '78704',
  placeName: 'Austin, TX',
};

export const buildListing = (fields = {}) => ({
  id: 'rogue-sv',
  vin: VIN,
  year: 2017,
  make: 'Nissan',
  model: 'Rogue',
  trim: 'SV',
  price: 13_450,
  mileage: 74_210,
  lat: 30.21,
  lng: -97.8,
  city: 'Austin',
  state: 'TX',
  distanceMiles: 3.2,
  photos: ['/photos/1-gallery.jpg', '/photos/2-gallery.jpg', '/photos/3-gallery.jpg'],
  cardPhoto: '/photos/1-card.jpg',
  dealerName: 'Barton Creek Motors',
  dealerUrl: 'https://www.bartoncreek.example/cars/rogue-sv',
  updatedAt: new Date().toISOString(),
  priceContext: { medianPrice: 14_350, difference: -900, comparableCount: 8 },
  lastPriceCut: { amount: 500, changedAt: '2026-12-28T12:00:00Z' },
  ...fields,
});

export const buildListingResponse = (fields = {}) =>
  buildListing({
    comparablePrices: [12_300, 13_000, 13_900, 14_300, 14_400, 15_000, 15_500, 16_100],
    ...fields,
  });

export const buildListingsResponse = (listings, fields = {}) => ({
  listings,
  totalCount: listings.length,
  page: 1,
  hasNextPage: false,
  ...fields,
});

/** Cars whose trims are "Car 1", "Car 2" and so on. */
export const buildNumberedListings = (count, firstNumber = 1) =>
  Array.from({ length: count }, (_, index) =>
    buildListing({ id: `car-${firstNumber + index}`, trim: `Car ${firstNumber + index}` }),
  );
