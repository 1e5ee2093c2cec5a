import { t } from '../../i18n';
import { formatNumber } from '../../utils/format';
import { formatDistance, type Units } from '../units/units';

export const RADIUS_OPTIONS_MILES = [25, 50, 100, 250];

/** The next larger option, or undefined at the largest. */
export function getWiderRadius(radiusMiles: number): number | undefined {
  return RADIUS_OPTIONS_MILES.find((option) => option > radiusMiles);
}

/** "50 miles" or "80 km". Unlike a mileage, a distance on the map spells out "miles". */
export function formatRadius(miles: number, units: Units, fractionDigits = 0): string {
  return units === 'metric'
    ? formatDistance(miles, units, fractionDigits)
    : t('listings.miles', { distance: formatNumber(miles, fractionDigits) });
}
