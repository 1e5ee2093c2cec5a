import type { Schemas } from '../../api/types';
import { parseQuantity, quantities } from '../units/quantities';
import type { Units } from '../units/units';
import {
  calculateYearlyFuelCost,
  type FuelCostInputs,
  type FuelSettings,
  getFuelCostInputs,
} from './fuelCost';

type FuelEconomy = Schemas['FuelEconomy'];

type FuelFieldName = keyof FuelCostInputs;
export type FuelFieldTexts = Partial<Record<FuelFieldName, string>>;

/** An editable input of the yearly cost. Its values are in US units. */
export interface FuelField {
  name: FuelFieldName;
  defaultValue: number | null;
  /** The typed value, or `defaultValue` if the field is untouched or blank. Null with `error`. */
  value: number | null;
  origin: 'settings' | 'national' | 'typed' | 'unknown';
  error?: string;
}

export interface FuelEstimate {
  fields: FuelField[];
  milesPerYear: number | null;
  yearlyCost: number | null;
}

export const FUEL_FIELD_QUANTITIES = {
  milesPerYear: quantities.annualDistance,
  fuelPrice: quantities.fuelPrice,
  electricityPrice: quantities.electricityPrice,
};

function listFieldNames({ fuelType, plugIn }: FuelEconomy): FuelFieldName[] {
  // Hydrogen is sold by the kilogram, and EPA publishes no price for it.
  if (fuelType === 'hydrogen') return [];
  if (fuelType === 'electricity') return ['milesPerYear', 'electricityPrice'];
  return plugIn ? ['milesPerYear', 'fuelPrice', 'electricityPrice'] : ['milesPerYear', 'fuelPrice'];
}

function getDefaultOrigin(
  name: FuelFieldName,
  defaultValue: number | null,
  settings: FuelSettings,
): FuelField['origin'] {
  if (defaultValue === null) return 'unknown';
  const settingsValues = {
    milesPerYear: settings.milesPerYear,
    fuelPrice: settings.priceOverride,
    electricityPrice: settings.electricityPriceOverride,
  };
  return defaultValue === settingsValues[name] ? 'settings' : 'national';
}

/** The yearly cost from the typed `texts` and the defaults. An invalid text gives no cost. */
export function estimateFuelCost(
  economy: FuelEconomy,
  prices: Schemas['FuelPrices'],
  settings: FuelSettings & { units: Units },
  texts: FuelFieldTexts,
): FuelEstimate {
  const defaults = getFuelCostInputs(economy, prices, settings);
  const buildField = (name: FuelFieldName): FuelField => {
    const defaultValue = defaults[name];
    const text = texts[name]?.trim();
    if (!text) {
      const origin = getDefaultOrigin(name, defaultValue, settings);
      return { name, defaultValue, value: defaultValue, origin };
    }
    const { value, error } = parseQuantity(text, FUEL_FIELD_QUANTITIES[name], settings.units);
    return { name, defaultValue, value: value ?? null, origin: 'typed', error };
  };

  const fields = listFieldNames(economy).map(buildField);
  const getValue = (name: FuelFieldName) =>
    fields.find((field) => field.name === name)?.value ?? null;
  const milesPerYear = getValue('milesPerYear');
  const yearlyCost =
    milesPerYear &&
    calculateYearlyFuelCost(economy, {
      milesPerYear,
      fuelPrice: getValue('fuelPrice'),
      electricityPrice: getValue('electricityPrice'),
    });
  return { fields, milesPerYear, yearlyCost };
}
