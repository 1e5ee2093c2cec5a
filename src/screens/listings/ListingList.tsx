import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '../../api/listings';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FailureCard } from '../../components/StateCard';
import { ThemedRefreshControl } from '../../components/ThemedRefreshControl';
import type { ListingsState, LoadedListings } from '../../hooks/useListings';
import { t } from '../../i18n';
import { formatRadius } from '../../services/listings/radius';
import { useSettings } from '../../store/settingsStore';
import { spacing } from '../../theme';
import { ListingCard } from './ListingCard';
import { ListingSkeleton } from './ListingSkeleton';

const NO_LISTINGS: Listing[] = [];
/** In screen heights from the end. */
const NEXT_PAGE_THRESHOLD = 2;

interface ListingListProps {
  state: ListingsState;
  bottomPadding: number;
  /** Shown when the search found no cars. */
  children: ReactElement;
}

export function ListingList({ state, bottomPadding, children }: ListingListProps): ReactElement {
  const navigation = useNavigation();

  const [isPulling, setIsPulling] = useState(false);
  const loaded = state.status === 'ready' ? state : null;
  const openListing = useCallback(
    (id: string) => navigation.navigate('ListingDetail', { id }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: Listing }) => <ListingCard listing={item} onPress={openListing} />,
    [openListing],
  );

  async function handlePull() {
    setIsPulling(true);
    await state.refresh();
    setIsPulling(false);
  }

  return (
    <FlashList
      data={loaded?.listings ?? NO_LISTINGS}
      keyExtractor={(listing) => listing.id}
      renderItem={renderItem}
      ListEmptyComponent={loaded ? children : <PendingListings state={state} />}
      ListFooterComponent={loaded?.listings.length ? <ListFooter loaded={loaded} /> : null}
      onEndReached={loaded?.nextPageStatus === 'available' ? loaded.loadNextPage : null}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      // By default, cars that a refresh adds at the top would stay out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<ThemedRefreshControl refreshing={isPulling} onRefresh={handlePull} />}
      // Lets a keyboard scroll the skeleton, which has no control to focus.
      tabIndex={loaded ? undefined : 0}
      contentContainerStyle={{ ...styles.content, paddingBottom: bottomPadding }}
    />
  );
}

function PendingListings({ state }: { state: ListingsState }) {
  if (state.status !== 'failed') return <ListingSkeleton cardCount={2} />;
  return (
    <FailureCard
      title={t('listings.list.failedTitle')}
      message={t('listings.list.failedMessage')}
      isOffline={state.error.kind === 'offline'}
      onRetry={state.refresh}
    />
  );
}

function ListFooter({ loaded }: { loaded: LoadedListings }) {
  const radius = useSettings(({ radiusMiles, units }) => formatRadius(radiusMiles, units));
  if (loaded.nextPageStatus === 'available') return <ListingSkeleton cardCount={1} />;
  const hasFailed = loaded.nextPageStatus === 'failed';
  return (
    <View style={styles.footer}>
      <AppText color="textMuted" isCentered aria-live="polite">
        {hasFailed ? t('listings.list.moreFailed') : t('listings.list.end', { radius })}
      </AppText>
      {hasFailed && (
        <Button
          variant="secondary"
          icon="arrows-rotate"
          label={t('common.retry')}
          onPress={loaded.loadNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: 2 },
  footer: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
