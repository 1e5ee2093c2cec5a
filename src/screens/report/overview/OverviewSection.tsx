import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { screenStyles } from '../../../components/Screen';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { ChecklistLink } from '../../checklist/ChecklistLink';
import { useReport } from '../ReportContext';
import { OverviewFooter, OverviewSavedBanner } from './OverviewDates';
import { OverviewTiles } from './OverviewTiles';
import { UrgentBanners } from './UrgentBanners';
import { VehicleHeading } from './VehicleHeading';

export function OverviewSection(): ReactElement {
  const { query } = useReport();
  return (
    <ScrollView contentContainerStyle={screenStyles.content}>
      <OverviewSavedBanner />
      <VehicleHeading query={query} />
      <UrgentBanners />
      <OverviewTiles />
      <AppText variant="heading" role="heading" style={styles.heading}>
        {t('report.overview.beforeYouBuy')}
      </AppText>
      <ChecklistLink query={query} />
      <OverviewFooter />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xs } });
