import { formatQuantity, parseQuantity, quantities, type Quantity } from '../units/quantities';
import type { Units } from '../units/units';
import type { EntryDetails } from './garageEntry';

export type DetailsTexts = Record<keyof EntryDetails, string>;
export type DetailsErrors = Partial<DetailsTexts>;

type ParsedDetails =
  { details: EntryDetails; errors?: never } | { details?: never; errors: DetailsErrors };

function formatOptional(value: number | null, quantity: Quantity, units: Units): string {
  return value === null ? '' : formatQuantity(value, quantity, units);
}

export function formatDetails({ note, price, mileage }: EntryDetails, units: Units): DetailsTexts {
  return {
    note,
    price: formatOptional(price, quantities.askingPrice, units),
    mileage: formatOptional(mileage, quantities.odometer, units),
  };
}

/** An untouched `text` keeps `storedValue`, which parsing could round, or refuse if it is a dealer's. */
function parseOptional(
  text: string,
  storedValue: number | null,
  quantity: Quantity,
  units: Units,
): { value?: number | null; error?: string } {
  if (text === formatOptional(storedValue, quantity, units)) return { value: storedValue };
  return text.trim() === '' ? { value: null } : parseQuantity(text, quantity, units);
}

export function parseDetails(
  texts: DetailsTexts,
  stored: EntryDetails,
  units: Units,
): ParsedDetails {
  const price = parseOptional(texts.price, stored.price, quantities.askingPrice, units);
  const mileage = parseOptional(texts.mileage, stored.mileage, quantities.odometer, units);
  if (price.value === undefined || mileage.value === undefined) {
    return { errors: { price: price.error, mileage: mileage.error } };
  }
  return { details: { note: texts.note.trim(), price: price.value, mileage: mileage.value } };
}
