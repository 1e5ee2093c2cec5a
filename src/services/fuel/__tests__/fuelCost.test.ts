import {
  buildElectricEconomy,
  buildFuelEconomy,
  buildFuelResponse,
  buildPlugInEconomy,
} from '../../../../test/factories/report';
import { calculateYearlyFuelCost, getFuelCostInputs, isGasolineEquivalent } from '../fuelCost';

const { prices } = buildFuelResponse();
const INPUTS = { milesPerYear: 12_000, fuelPrice: 3.5, electricityPrice: 0.15 };
const SETTINGS = { milesPerYear: 12_000, priceOverride: null, electricityPriceOverride: null };

describe('calculateYearlyFuelCost', () => {
  it('divides the miles by the combined MPG, and rounds to whole dollars', () => {
    expect(calculateYearlyFuelCost(buildFuelEconomy({ combined: 27 }), INPUTS)).toBe(1556);
  });

  it('prices an electric car by its kWh, without a fuel price', () => {
    expect(calculateYearlyFuelCost(buildElectricEconomy(), { ...INPUTS, fuelPrice: null })).toBe(
      450,
    );
  });

  it('blends a plug-in hybrid by its electric share', () => {
    expect(calculateYearlyFuelCost(buildPlugInEconomy(), INPUTS)).toBe(992);
  });

  it.each([
    ['fuel price', buildFuelEconomy(), { fuelPrice: null }],
    ['electricity price', buildPlugInEconomy(), { electricityPrice: null }],
    ['consumption', buildElectricEconomy({ kwhPer100Miles: null }), {}],
  ])('is null without the %s', (_, economy, inputs) => {
    expect(calculateYearlyFuelCost(economy, { ...INPUTS, ...inputs })).toBeNull();
  });
});

describe('getFuelCostInputs', () => {
  it.each([
    ['regular', 3.5],
    ['midgrade', 4],
    ['premium', 4.5],
    ['diesel', 4.2],
    ['natural_gas', 3],
    ['hydrogen', null],
  ])('takes the national price of %s', (fuelType, expectedPrice) => {
    const inputs = getFuelCostInputs(buildFuelEconomy({ fuelType }), prices, SETTINGS);

    expect(inputs.fuelPrice).toBe(expectedPrice);
  });

  it('prefers the overrides', () => {
    const settings = { milesPerYear: 9000, priceOverride: 5, electricityPriceOverride: 0.3 };

    expect(getFuelCostInputs(buildPlugInEconomy(), prices, settings)).toEqual({
      milesPerYear: 9000,
      fuelPrice: 5,
      electricityPrice: 0.3,
    });
  });
});

it('rates an electric car in MPGe, and a plug-in hybrid in MPG', () => {
  expect(isGasolineEquivalent(buildElectricEconomy())).toBe(true);
  expect(isGasolineEquivalent(buildPlugInEconomy())).toBe(false);
});
