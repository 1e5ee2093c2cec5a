import { type ComponentType, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import type { ReportFocus, ReportSection } from '../../navigation/routes';
import { buildVehicleQuery, type VehicleQuery } from '../../services/vehicle/vehicleQuery';
import { type ReportChoices, ReportContext, useReportNavigation } from './ReportContext';
import { ReportHeader } from './ReportHeader';
import { SectionTabs } from './SectionTabs';
import { ComplaintsSection } from './complaints/ComplaintsSection';
import { FuelSection } from './fuel/FuelSection';
import { OverviewSection } from './overview/OverviewSection';
import { RatingsSection } from './ratings/RatingsSection';
import { NewRecallProvider } from './recalls/NewRecallBadge';
import { RecallsSection } from './recalls/RecallsSection';
import { YearsSection } from './years/YearsSection';

const SECTION_COMPONENTS: Record<ReportSection, ComponentType> = {
  overview: OverviewSection,
  recalls: RecallsSection,
  complaints: ComplaintsSection,
  ratings: RatingsSection,
  fuel: FuelSection,
  years: YearsSection,
};

function getFocusedSection({ section, component, campaignId }: ReportFocus): ReportSection {
  if (section) return section;
  if (campaignId) return 'recalls';
  return component ? 'complaints' : 'overview';
}

interface VehicleReportProps {
  query: VehicleQuery;
  focus: ReportFocus;
}

/** Subscribes to no section, so that one section's arrival re-renders no other. */
export function VehicleReport({ query, focus }: VehicleReportProps): ReactElement {
  const navigation = useReportNavigation();
  const [choices, setChoices] = useState<ReportChoices>({ fuelTexts: {} });
  const section = getFocusedSection(focus);
  const Section = SECTION_COMPONENTS[section];
  const fuelVehicleId = choices.fuelVehicleId ?? query.fuelVehicleId;

  const report = {
    query,
    chosenQuery: buildVehicleQuery({ ...query, fuelVehicleId }),
    choices,
    updateChoices: (changes: Partial<ReportChoices>) =>
      setChoices((current) => ({ ...current, ...changes })),
    focus,
    setFocus: (next: ReportFocus) =>
      navigation.setParams({ component: undefined, campaignId: undefined, ...next }),
  };

  function openListings() {
    const { year, make, model, series, powertrain } = query;
    navigation.push('Listings', { year, make, model, series, powertrain });
  }

  return (
    <ReportContext value={report}>
      <Screen>
        <ReportHeader isVehicleShown={section !== 'overview'} />
        <SectionTabs selectedSection={section} />
        <NewRecallProvider isRecallsSectionVisible={section === 'recalls'}>
          <View style={styles.section}>
            <Section />
          </View>
        </NewRecallProvider>
        <BottomBar>
          <Button label={t('report.seeListings')} icon="tags" onPress={openListings} />
        </BottomBar>
      </Screen>
    </ReportContext>
  );
}

const styles = StyleSheet.create({ section: { flex: 1 } });
