import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '../../api/listings';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { TouchableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { t } from '../../i18n';
import {
  describePriceDifference,
  formatDealerDistance,
  formatUpdatedAt,
} from '../../services/listings/listingText';
import { useSettings } from '../../store/settingsStore';
import { spacing } from '../../theme';
import { formatDollars, joinParts } from '../../utils/format';
import { ListingHeadline } from './ListingHeadline';
import { ListingPhoto, PHOTO_ASPECT_RATIO } from './ListingPhoto';
import { PhotoBadge } from './PhotoBadge';

const PRICE_BADGE_STYLES = {
  below: { icon: 'arrow-down', color: 'success' },
  above: { icon: 'arrow-up', color: 'textMuted' },
  equal: { icon: 'equals', color: 'textMuted' },
} as const;

interface ListingCardProps {
  listing: Listing;
  onPress: (id: string) => void;
}

export const ListingCard = memo(function ListingCard({ listing, onPress }: ListingCardProps) {
  const units = useSettings((settings) => settings.units);
  const { photos, priceContext, lastPriceCut } = listing;
  return (
    <TouchableCard onPress={() => onPress(listing.id)} style={styles.card}>
      <View style={styles.body}>
        <ListingHeadline listing={listing} priceVariant="title" />
        {(priceContext ?? lastPriceCut) && (
          <View style={styles.badges}>
            {priceContext && <PriceBadge context={priceContext} />}
            {lastPriceCut && (
              <Badge
                color="info"
                label={t('listings.priceCut', { amount: formatDollars(lastPriceCut.amount) })}
              />
            )}
          </View>
        )}
        <View style={styles.dealer}>
          <Icon name="location-dot" size={12} color="textMuted" />
          <AppText variant="caption" color="textMuted" style={styles.dealerText}>
            {joinParts([
              formatDealerDistance(listing, units),
              listing.dealerName,
              formatUpdatedAt(listing.updatedAt),
            ])}
          </AppText>
        </View>
      </View>
      <View style={styles.photo}>
        <ListingPhoto path={listing.cardPhoto} />
        {photos.length > 1 && (
          <PhotoBadge
            icon="camera"
            text={String(photos.length)}
            label={t('listings.photoCount', { count: photos.length })}
          />
        )}
      </View>
    </TouchableCard>
  );
});

function PriceBadge({ context }: { context: Schemas['PriceContext'] }) {
  const { direction, amount } = describePriceDifference(context);
  return (
    <Badge
      {...PRICE_BADGE_STYLES[direction]}
      label={t(`listings.priceBadge.${direction}`, { amount })}
    />
  );
}

const styles = StyleSheet.create({
  // Reversed, so that screen readers say the car's name before its photo count.
  card: { flexDirection: 'column-reverse', padding: 0, marginBottom: spacing.md },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  dealer: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  dealerText: { flex: 1 },
});
