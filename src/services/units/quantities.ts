import { t } from '../../i18n';
import { formatDollars, formatNumber } from '../../utils/format';
import { KILOMETERS_PER_MILE, LITERS_PER_GALLON, type Units } from './units';

/** A number that shoppers type. Values and limits are in US units, as they are stored. */
export interface Quantity {
  minimum: number;
  maximum: number;
  example: number;
  metricFactor: number;
  fractionDigits: number;
  isMoney: boolean;
}

const distance = { metricFactor: KILOMETERS_PER_MILE, fractionDigits: 0, isMoney: false };
const money = { metricFactor: 1, fractionDigits: 2, isMoney: true };

export const quantities = {
  annualDistance: { ...distance, minimum: 100, maximum: 200_000, example: 12_000 },
  odometer: { ...distance, minimum: 1, maximum: 1_000_000, example: 74_000 },
  fuelPrice: {
    ...money,
    metricFactor: 1 / LITERS_PER_GALLON,
    minimum: 0.5,
    maximum: 20,
    example: 3.5,
  },
  electricityPrice: { ...money, minimum: 0.01, maximum: 2, example: 0.15 },
  askingPrice: { ...money, fractionDigits: 0, minimum: 100, maximum: 5_000_000, example: 13_500 },
} satisfies Record<string, Quantity>;

export type ParsedQuantity = { value: number; error?: never } | { value?: never; error: string };

const GROUPED_NUMBER_PATTERN = /^-?([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d*)?$/;
// The decimal keypad of many locales has a comma and no point.
const DECIMAL_COMMA_PATTERN = /^-?\d*,\d{1,2}$/;
// In a whole number, "74,21" is a typo and "74.210" may mean 74,210. Neither is 74.
const AMBIGUOUS_WHOLE_NUMBER_PATTERN = /,\d{1,2}$|\.\d{3}$/;

function parseNumber(text: string, { fractionDigits }: Quantity): number {
  const digits = text.replace(/[$\s]/g, '');
  if (fractionDigits === 0 && AMBIGUOUS_WHOLE_NUMBER_PATTERN.test(digits)) return NaN;
  if (DECIMAL_COMMA_PATTERN.test(digits)) return parseFloat(digits.replace(',', '.'));
  return GROUPED_NUMBER_PATTERN.test(digits) ? parseFloat(digits.replaceAll(',', '')) : NaN;
}

function getFactor(quantity: Quantity, units: Units): number {
  return units === 'metric' ? quantity.metricFactor : 1;
}

/** Formats a stored `value` as it appears in a field: "12,000" or "$3.50". */
export function formatQuantity(value: number, quantity: Quantity, units: Units): string {
  const format = quantity.isMoney ? formatDollars : formatNumber;
  return format(value * getFactor(quantity, units), quantity.fractionDigits);
}

/** Parses typed `text` in the shopper's `units` into a value in US units, or a field error. */
export function parseQuantity(text: string, quantity: Quantity, units: Units): ParsedQuantity {
  const typedValue = parseNumber(text, quantity);
  if (Number.isNaN(typedValue)) {
    const example = formatQuantity(quantity.example, quantity, units);
    return { error: t('common.quantity.notANumber', { example }) };
  }
  // The limits are compared as displayed, so that typing a displayed limit is accepted.
  const minimum = formatQuantity(quantity.minimum, quantity, units);
  const maximum = formatQuantity(quantity.maximum, quantity, units);
  if (typedValue < parseNumber(minimum, quantity) || typedValue > parseNumber(maximum, quantity)) {
    return { error: t('common.quantity.outOfRange', { minimum, maximum }) };
  }
  return { value: typedValue / getFactor(quantity, units) };
}
