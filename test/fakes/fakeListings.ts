import { settingsStore, updateSettings } from '../../src/store/settingsStore';
import {
  AUSTIN,
  AUSTIN_LOCATION,
  buildListing,
  buildListingResponse,
  buildListingsResponse,
} from '../factories/listings';

const NO_PRICE_HISTORY = { priceContext: null, lastPriceCut: null };

const FEW_LISTINGS = [
  buildListing(),
  buildListing({
    ...NO_PRICE_HISTORY,
    id: 'rogue-sl',
    year: 2018,
    trim: 'SL',
    price: null,
    mileage: 58_930,
    distanceMiles: 7.9,
    dealerName: 'Hill Country Auto',
  }),
  buildListing({
    ...NO_PRICE_HISTORY,
    id: 'rogue-s',
    year: 2016,
    trim: 'S',
    price: 9_900,
    mileage: null,
    distanceMiles: 21.4,
    photos: [],
    cardPhoto: null,
    dealerName: 'Round Rock Cars',
  }),
];

const MAKES = [
  { make: 'Honda', models: ['Accord', 'CR-V'] },
  { make: 'Nissan', models: ['Rogue', 'Rogue Sport'] },
];

const SEARCH_SCENARIOS = {
  few: (api) => api.respondWith('/listings', buildListingsResponse(FEW_LISTINGS)),
  empty: (api) => api.respondWith('/listings', buildListingsResponse([])),
  timeout: (api) => api.failWithTimeout('/listings'),
};

/** Registers the listings endpoints on the fake `api`. `scenario` is few, empty or timeout. */
export function registerListings(api, scenario = 'few') {
  SEARCH_SCENARIOS[scenario](api);
  FEW_LISTINGS.forEach((listing) =>
    api.respondWith(`/listings/${listing.id}`, buildListingResponse(listing)),
  );
  api.respondWith('/listings/makes', { makes: MAKES });
  api.respondWith(`/postal/${AUSTIN.postalCode}`, AUSTIN);
}

/** Stores the settings of a shopper who has chosen Austin, before the app starts. */
export async function storeSearchSettings(settings = {}) {
  await settingsStore.load();
  await updateSettings({ location: AUSTIN_LOCATION, ...settings });
}
