import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen, screenStyles, useFullScreenContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { FailureCard, StateCard } from '../../components/StateCard';
import { useListing } from '../../hooks/useListing';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { createThemedStyles, radii } from '../../theme';
import { PHOTO_ASPECT_RATIO } from '../listings/ListingPhoto';
import { ListingDetailContent } from './ListingDetailContent';

export function ListingDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ListingDetail'>): ReactElement {
  const state = useListing(route.params.id);
  const contentStyle = useFullScreenContentStyle();

  if (state.status === 'ready' && state.data) {
    return (
      <Screen>
        <ListingDetailContent key={state.data.id} {...state} listing={state.data} />
      </Screen>
    );
  }

  function showOtherCars() {
    const isFromReportSearch = navigation.getState().routes.at(-2)?.name === 'Listings';
    if (isFromReportSearch) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'ForSale' });
  }

  return (
    <Screen>
      <ScreenHeader title={t('listings.detail.title')} onBack={navigation.goBack} />
      {state.status === 'loading' ? (
        <DetailSkeleton />
      ) : (
        <ScrollView contentContainerStyle={contentStyle}>
          {state.status === 'failed' ? (
            <FailureCard
              title={t('listings.detail.failedTitle')}
              message={t('listings.detail.failedMessage')}
              isOffline={state.error.kind === 'offline'}
              onRetry={state.retry}
            />
          ) : (
            <StateCard
              icon="tag"
              title={t('listings.detail.delistedTitle')}
              message={t('listings.detail.delistedMessage')}
            >
              <Button label={t('listings.detail.seeOtherCars')} onPress={showOtherCars} />
            </StateCard>
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

function DetailSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.photo} />
      <View style={screenStyles.content}>
        <SkeletonBlock width="60%" height={18} />
        <SkeletonBlock width="40%" height={30} />
        <SkeletonBlock width="55%" />
        <SkeletonBlock height={130} borderRadius={radii.card} />
        <SkeletonBlock height={130} borderRadius={radii.card} />
      </View>
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { flex: 1, gap: 0, overflow: 'hidden' },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, backgroundColor: colors.border },
}));
