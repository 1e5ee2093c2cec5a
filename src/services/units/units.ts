import { formatNumber } from '../../utils/format';

export type Units = 'us' | 'metric';

export const KILOMETERS_PER_MILE = 1.609344;
export const LITERS_PER_GALLON = 3.785411784;

function convertMiles(miles: number, units: Units): number {
  return units === 'metric' ? miles * KILOMETERS_PER_MILE : miles;
}

/** "74,210 mi" or "119,429 km". */
export function formatDistance(miles: number, units: Units, fractionDigits = 0): string {
  const unit = units === 'metric' ? 'km' : 'mi';
  return `${formatNumber(convertMiles(miles, units), fractionDigits)} ${unit}`;
}

/** The number without its unit: "27" in MPG, or "8.7" in L/100 km. */
export function formatEconomy(milesPerGallon: number, units: Units): string {
  return units === 'metric'
    ? formatNumber((100 * LITERS_PER_GALLON) / (milesPerGallon * KILOMETERS_PER_MILE), 1)
    : formatNumber(milesPerGallon);
}

/** `isEquivalent` selects the gasoline-equivalent unit of electric, gas and hydrogen cars. */
export function getEconomyUnit(units: Units, isEquivalent = false): string {
  if (units === 'metric') return isEquivalent ? 'Le/100 km' : 'L/100 km';
  return isEquivalent ? 'MPGe' : 'MPG';
}
