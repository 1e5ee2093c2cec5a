import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '../../api/listings';
import { AppText } from '../../components/AppText';
import { t } from '../../i18n';
import { formatPrice } from '../../services/listings/listingText';
import { formatDistance } from '../../services/units/units';
import { formatVehicleTitle } from '../../services/vehicle/vehicleText';
import { useSettings } from '../../store/settingsStore';
import { fonts, spacing } from '../../theme';

interface ListingHeadlineProps {
  listing: Listing;
  priceVariant: 'title' | 'display';
}

/** The car's name, price and mileage. */
export function ListingHeadline({ listing, priceVariant }: ListingHeadlineProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  const mileage = listing.mileage === null ? null : formatDistance(listing.mileage, units);
  return (
    <View style={styles.headline}>
      <AppText variant="heading">
        {formatVehicleTitle(listing)}
        {listing.trim ? (
          <AppText variant="heading" color="textMuted" style={styles.trim}>
            {` ${listing.trim}`}
          </AppText>
        ) : null}
      </AppText>
      <View style={styles.figures}>
        <AppText variant={priceVariant}>{formatPrice(listing.price)}</AppText>
        <AppText
          variant="bodyStrong"
          color="textMuted"
          role={mileage ? undefined : 'img'}
          aria-label={mileage ? undefined : t('listings.noMileageLabel')}
        >
          {mileage ?? t('listings.noMileage')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  trim: { fontFamily: fonts.regular },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
