import { buildFuelEconomy, buildFuelResponse } from '../../../../test/factories/report';
import { estimateFuelCost } from '../fuelEstimate';
import { explainCombinedRange } from '../fuelText';

const { prices } = buildFuelResponse();
const SETTINGS = {
  milesPerYear: 12_000,
  priceOverride: null,
  electricityPriceOverride: null,
  units: 'us',
};

const listOrigins = ({ fields }) => fields.map(({ origin }) => origin);

it('names where each default comes from', () => {
  const estimate = estimateFuelCost(buildFuelEconomy(), prices, SETTINGS, {});

  expect(listOrigins(estimate)).toEqual(['settings', 'national']);
});

it("names a price override as the shopper's own", () => {
  const estimate = estimateFuelCost(
    buildFuelEconomy(),
    prices,
    { ...SETTINGS, priceOverride: 5 },
    {},
  );

  expect(listOrigins(estimate)).toEqual(['settings', 'settings']);
  expect(estimate.yearlyCost).toBe(2000);
});

it('uses the default for a blank text', () => {
  const estimate = estimateFuelCost(buildFuelEconomy(), prices, SETTINGS, { milesPerYear: ' ' });

  expect(estimate.yearlyCost).toBe(1400);
});

it.each([{ milesPerYear: 'abc' }, { fuelPrice: '-3' }])('gives no cost for %j', (texts) => {
  expect(estimateFuelCost(buildFuelEconomy(), prices, SETTINGS, texts).yearlyCost).toBeNull();
});

it('ignores an invalid text of a field that the configuration does not have', () => {
  const estimate = estimateFuelCost(buildFuelEconomy(), prices, SETTINGS, {
    electricityPrice: 'x',
  });

  expect(estimate.yearlyCost).toBe(1400);
});

it('takes a typed price when no national price is known', () => {
  const unknownPrices = { ...prices, regular: null };

  const estimate = estimateFuelCost(buildFuelEconomy(), unknownPrices, SETTINGS, {
    fuelPrice: '$3',
  });

  expect(estimate.yearlyCost).toBe(1200);
});

it('has no fields and no cost for hydrogen', () => {
  const estimate = estimateFuelCost(
    buildFuelEconomy({ fuelType: 'hydrogen' }),
    prices,
    SETTINGS,
    {},
  );

  expect(estimate).toMatchObject({ fields: [], yearlyCost: null });
});

it('gives a metric range from low to high', () => {
  const text = explainCombinedRange(buildFuelEconomy(), { minimum: 20, maximum: 30 }, 'metric');

  expect(text).toContain('from 7.8 to 11.8 L/100 km');
});
