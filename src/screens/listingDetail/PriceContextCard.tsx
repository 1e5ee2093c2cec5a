import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import type { ListingDetail } from '../../hooks/useListing';
import { t } from '../../i18n';
import { describePriceDifference } from '../../services/listings/listingText';
import { spacing } from '../../theme';
import { PriceDotPlot } from './PriceDotPlot';

const PLOT_HEIGHT = 66;

interface PriceContextCardProps {
  listing: ListingDetail;
  /** Reserves the plot's space while the comparable prices are on their way. */
  isLoading: boolean;
}

export function PriceContextCard({
  listing: { price, priceContext, comparablePrices },
  isLoading,
}: PriceContextCardProps): ReactElement | null {
  if (price === null || !priceContext) return null;
  const { direction, amount } = describePriceDifference(priceContext);
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" role="heading">
          {t(`listings.price.${direction}`, { amount })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('listings.price.basis', { count: priceContext.comparableCount })}
        </AppText>
      </View>
      {comparablePrices && (
        <PriceDotPlot
          price={price}
          medianPrice={priceContext.medianPrice}
          comparablePrices={comparablePrices}
        />
      )}
      {!comparablePrices && isLoading && (
        <Skeleton>
          <SkeletonBlock height={PLOT_HEIGHT} />
        </Skeleton>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, text: { gap: 2 } });
