import dayjs from 'dayjs';
import type { Listing } from '../../api/listings';
import type { Schemas } from '../../api/types';
import { t } from '../../i18n';
import { formatDollars, joinLines, joinParts } from '../../utils/format';
import { formatSavedOn } from '../share/savedOnText';
import { buildListingLink } from '../share/shareLinks';
import { formatDistance, type Units } from '../units/units';
import { formatVehicleTitle } from '../vehicle/vehicleText';
import { formatRadius } from './radius';

const MAX_FRACTIONAL_DISTANCE_MILES = 10;

export function formatPrice(price: number | null): string {
  return price === null ? t('listings.callDealer') : formatDollars(price);
}

export function formatDealerDistance({ distanceMiles }: Listing, units: Units): string | null {
  if (distanceMiles === null) return null;
  return formatRadius(distanceMiles, units, distanceMiles < MAX_FRACTIONAL_DISTANCE_MILES ? 1 : 0);
}

/** "Updated today", "Updated yesterday" or "Updated 3 days ago", in the phone's calendar days. */
export function formatUpdatedAt(updatedAt: string): string {
  const dayCount = dayjs().startOf('day').diff(dayjs(updatedAt).startOf('day'), 'day');
  return t('listings.updated', { count: Math.max(dayCount, 0) });
}

interface PriceDifference {
  direction: 'below' | 'above' | 'equal';
  amount: string;
}

export function describePriceDifference({ difference }: Schemas['PriceContext']): PriceDifference {
  const amount = formatDollars(Math.abs(difference));
  if (difference === 0) return { direction: 'equal', amount };
  return { direction: difference < 0 ? 'below' : 'above', amount };
}

/** Leaves out the distance, which would tell the recipient where the shopper is. */
export function buildListingShareText(
  listing: Listing,
  units: Units,
  savedAt: string | null = null,
): string {
  return joinLines([
    [formatVehicleTitle(listing), listing.trim].filter(Boolean).join(' '),
    joinParts([
      formatPrice(listing.price),
      listing.mileage !== null && formatDistance(listing.mileage, units),
    ]),
    joinParts([listing.dealerName, `${listing.city}, ${listing.state}`]),
    t('report.share.vin', { vin: listing.vin }),
    formatSavedOn(savedAt),
    buildListingLink(listing.id) ?? listing.dealerUrl,
  ]);
}
