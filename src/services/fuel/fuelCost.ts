import type { Schemas } from '../../api/types';

type FuelEconomy = Schemas['FuelEconomy'];

export interface FuelCostInputs {
  milesPerYear: number;
  /** Dollars a gallon; null if no price is known. */
  fuelPrice: number | null;
  /** Dollars a kWh; null if no price is known. */
  electricityPrice: number | null;
}

export interface FuelSettings {
  milesPerYear: number;
  priceOverride: number | null;
  electricityPriceOverride: number | null;
}

/** Whether `city`, `highway` and `combined` are MPGe. */
export function isGasolineEquivalent({ fuelType }: FuelEconomy): boolean {
  return fuelType === 'electricity' || fuelType === 'natural_gas' || fuelType === 'hydrogen';
}

/** The shopper's overrides where set, or else the national prices for this car's fuel. */
export function getFuelCostInputs(
  { fuelType }: FuelEconomy,
  prices: Schemas['FuelPrices'],
  settings: FuelSettings,
): FuelCostInputs {
  const fuelPrices = {
    regular: settings.priceOverride ?? prices.regular,
    midgrade: settings.priceOverride ?? prices.midgrade,
    premium: settings.priceOverride ?? prices.premium,
    diesel: settings.priceOverride ?? prices.diesel,
    natural_gas: prices.naturalGas,
    electricity: null,
    hydrogen: null,
  };
  return {
    milesPerYear: settings.milesPerYear,
    fuelPrice: fuelPrices[fuelType],
    electricityPrice: settings.electricityPriceOverride ?? prices.electricity,
  };
}

/** Whole dollars a year, or null if a price or a consumption figure that it needs is unknown. */
export function calculateYearlyFuelCost(
  economy: FuelEconomy,
  { milesPerYear, fuelPrice, electricityPrice }: FuelCostInputs,
): number | null {
  const electricShare =
    economy.fuelType === 'electricity' ? 1 : (economy.plugIn?.electricShare ?? 0);
  let costPerMile = 0;
  if (electricShare < 1) {
    if (fuelPrice === null) return null;
    costPerMile += ((1 - electricShare) * fuelPrice) / economy.combined;
  }
  if (electricShare > 0) {
    if (electricityPrice === null || economy.kwhPer100Miles === null) return null;
    costPerMile += (electricShare * electricityPrice * economy.kwhPer100Miles) / 100;
  }
  return Math.round(milesPerYear * costPerMile);
}
