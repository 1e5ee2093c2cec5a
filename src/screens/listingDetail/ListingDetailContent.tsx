import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { CardGroup } from '../../components/Card';
import { CopyableVin } from '../../components/CopyableVin';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { SavedBanner } from '../../components/SavedBanner';
import { screenStyles } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import type { ListingDetail } from '../../hooks/useListing';
import { useListingVehicle } from '../../hooks/useListingVehicle';
import { t } from '../../i18n';
import type { ReportSection } from '../../navigation/routes';
import {
  buildListingShareText,
  formatDealerDistance,
  formatUpdatedAt,
} from '../../services/listings/listingText';
import { useSettings } from '../../store/settingsStore';
import { spacing } from '../../theme';
import { formatDate, formatDollars, joinParts } from '../../utils/format';
import { SaveButton } from '../garage/SaveButton';
import { ListingHeadline } from '../listings/ListingHeadline';
import { ModelYearCounts } from './ModelYearCounts';
import { PriceContextCard } from './PriceContextCard';
import { DealerPageButton } from './dealerPage/DealerPageButton';
import { Gallery } from './gallery/Gallery';

interface ListingDetailContentProps {
  listing: ListingDetail;
  savedAt: string | null;
  isRefreshing: boolean;
  retry: () => void;
}

export function ListingDetailContent({
  listing,
  savedAt,
  isRefreshing,
  retry,
}: ListingDetailContentProps): ReactElement {
  const navigation = useNavigation();
  const units = useSettings((settings) => settings.units);
  const { copyVin, shareText } = useDeviceActions();
  const vehicle = useListingVehicle(listing);
  const { vin, price, mileage, lastPriceCut } = listing;

  function openReport(section?: ReportSection) {
    const subject = vehicle.status === 'ready' ? vehicle.query : { vin };
    navigation.navigate('Report', { ...subject, ...(section && { section }) });
  }

  return (
    <>
      <ScreenHeader title={t('listings.detail.title')} onBack={navigation.goBack}>
        <IconButton
          icon="arrow-up-from-bracket"
          label={t('common.share')}
          onPress={() => shareText(buildListingShareText(listing, units, savedAt))}
        />
        <SaveButton query={vehicle.query} price={price} mileage={mileage} />
      </ScreenHeader>
      <ScrollView>
        <Gallery key={listing.photos.join()} paths={listing.photos} cardPath={listing.cardPhoto} />
        <View style={screenStyles.content}>
          {savedAt && <SavedBanner savedAt={savedAt} isRefreshing={isRefreshing} onRetry={retry} />}
          <View style={styles.summary}>
            <ListingHeadline listing={listing} priceVariant="display" />
            <CopyableVin vin={vin} onCopy={() => copyVin(vin)} />
          </View>
          {lastPriceCut && (
            <View style={styles.badges}>
              <Badge
                color="info"
                label={t('listings.detail.priceCutOn', {
                  amount: formatDollars(lastPriceCut.amount),
                  date: formatDate(lastPriceCut.changedAt),
                })}
              />
            </View>
          )}
          <PriceContextCard listing={listing} isLoading={isRefreshing} />
          <ModelYearCounts vehicle={vehicle} onOpenSection={openReport} />
          <CardGroup>
            <ListRow
              leading={<IconCircle icon="store" color="info" />}
              title={listing.dealerName}
              subtitle={joinParts([
                `${listing.city}, ${listing.state}`,
                formatDealerDistance(listing, units),
                formatUpdatedAt(listing.updatedAt),
              ])}
            />
          </CardGroup>
          <AppText variant="caption" color="textMuted" isCentered>
            {t('listings.detail.caveat')}
          </AppText>
        </View>
      </ScrollView>
      <BottomBar>
        <View style={styles.actions}>
          <DealerPageButton listing={listing} style={styles.action} />
          <Button
            label={t('listings.detail.researchVin')}
            onPress={() => openReport()}
            style={styles.action}
          />
        </View>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  badges: { flexDirection: 'row' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
