import dayjs from 'dayjs';
import { formatDate, formatDollars, joinParts } from '../../utils/format';
import { formatDistance, type Units } from '../units/units';
import type { GarageEntry } from './garageEntry';

/** "Jan 8" in the current year, and "Jan 8, 2026" in any other. */
export function formatSavedDate(savedAt: string): string {
  const date = dayjs(savedAt);
  return date.isSame(dayjs(), 'year') ? date.format('MMM D') : formatDate(savedAt);
}

/** "$13,450 · 74,210 mi", or an empty string if neither is known. */
export function formatOffer({ price, mileage }: GarageEntry, units: Units): string {
  return joinParts([
    price !== null && formatDollars(price),
    mileage !== null && formatDistance(mileage, units),
  ]);
}
