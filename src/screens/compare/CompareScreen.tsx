import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { InlineNotice } from '../../components/InlineNotice';
import { SavedBanner } from '../../components/SavedBanner';
import { Screen, screenStyles, useFullScreenContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateCard } from '../../components/StateCard';
import { type ComparedEntries, useComparedCars } from '../../hooks/useComparedCars';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { buildComparison } from '../../services/compare/comparison';
import { buildComparisonText } from '../../services/compare/comparisonText';
import { useGarage } from '../../store/garageStore';
import { useSettings } from '../../store/settingsStore';
import { spacing } from '../../theme';
import { useDetailsSheet } from '../garage/useDetailsSheet';
import { CarNames, CarPictures } from './CarHeadings';
import { ComparisonTable } from './ComparisonTable';
import { useTableLayout } from './useTableLayout';

export function CompareScreen({ navigation, route }: RootScreenProps<'Compare'>): ReactElement {
  const savedEntries = useGarage(({ entries }) => entries);
  const ids = new Set([route.params.first, route.params.second, route.params.third]);
  const [first, second, third] = [...ids].flatMap((id) =>
    savedEntries.filter((entry) => entry.id === id),
  );
  if (first && second) return <Comparison comparedEntries={[first, second, third]} />;

  return (
    <Screen>
      <ScreenHeader title={t('compare.title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={screenStyles.content}>
        <StateCard
          icon="scale-balanced"
          title={t('compare.missing.title')}
          message={t('compare.missing.message')}
        >
          <Button
            label={t('compare.missing.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Garage' })}
          />
        </StateCard>
      </ScrollView>
    </Screen>
  );
}

function Comparison({ comparedEntries }: { comparedEntries: ComparedEntries }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { shareText } = useDeviceActions();
  const { detailsSheet, editDetails } = useDetailsSheet();
  const { cars, savedAt, isRefreshing, retryAll } = useComparedCars(comparedEntries);
  const layout = useTableLayout(cars.length);
  const entries = cars.map(({ entry }) => entry);
  const rows = buildComparison(cars, useSettings());

  return (
    <Screen>
      <ScreenHeader title={t('compare.title')} onBack={navigation.goBack}>
        <IconButton
          icon="arrow-up-from-bracket"
          label={t('common.share')}
          onPress={() => shareText(buildComparisonText(entries, rows, savedAt))}
        />
      </ScreenHeader>
      <ScrollView
        stickyHeaderIndices={layout.isStacked ? [] : [1]}
        contentContainerStyle={[useFullScreenContentStyle(), styles.content]}
      >
        <View style={styles.top}>
          {savedAt && (
            <SavedBanner savedAt={savedAt} isRefreshing={isRefreshing} onRetry={retryAll} />
          )}
          {!savedAt && !isOnline && <InlineNotice icon="wifi" message={t('compare.offline')} />}
          <CarPictures entries={entries} layout={layout} />
        </View>
        <CarNames
          entries={entries}
          layout={layout}
          onPress={({ query }) => navigation.navigate('Report', query)}
        />
        <ComparisonTable rows={rows} layout={layout} onEdit={editDetails} />
        <AppText variant="caption" color="textMuted" style={styles.disclaimer}>
          {t('compare.sources')} {t('common.disclaimer')}
        </AppText>
      </ScrollView>
      {detailsSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: spacing.sm },
  top: { gap: spacing.md },
  disclaimer: { paddingTop: spacing.md },
});
