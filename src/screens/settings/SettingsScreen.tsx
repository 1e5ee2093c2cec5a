import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { Screen, screenStyles } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { t } from '../../i18n';
import type { TabScreenProps } from '../../navigation/routes';
import { formatRadius } from '../../services/listings/radius';
import { formatLocation } from '../../services/listings/searchLocation';
import {
  clearRecentLookups,
  restoreRecentLookups,
  useRecentLookups,
} from '../../store/recentLookupsStore';
import { updateSettings, useSettings } from '../../store/settingsStore';
import { showToast } from '../../store/toastStore';
import { LocationSheet } from '../listings/LocationSheet';
import { RadiusSheet } from '../listings/RadiusSheet';
import { FuelSettingRow } from './FuelSettingRow';
import { ChoiceRow, SettingsGroup, SettingsRow } from './SettingsGroup';

const UNIT_OPTIONS = (['us', 'metric'] as const).map((value) => ({
  value,
  label: t(`settings.units.${value}`),
}));

const THEME_OPTIONS = (['dark', 'light', 'automatic'] as const).map((value) => ({
  value,
  label: t(`settings.theme.${value}`),
}));

async function clearLookupsWithUndo(): Promise<void> {
  const { lookups } = useRecentLookups.getState();
  if (lookups.length === 0) return showToast({ message: t('settings.noLookups') });
  if (!(await clearRecentLookups())) return;
  showToast({
    message: t('settings.lookupsCleared'),
    action: { label: t('common.undo'), onPress: () => restoreRecentLookups(lookups) },
  });
}

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { location, radiusMiles, units, theme } = useSettings();
  const [openSheet, setOpenSheet] = useState<'location' | 'radius' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen hasPattern>
      <ScrollView contentContainerStyle={screenStyles.tabContent}>
        <TabHeader title={t('common.tabs.Settings')} />
        <SettingsGroup title={t('settings.groups.fuel')}>
          <FuelSettingRow name="milesPerYear" />
          <FuelSettingRow name="priceOverride" />
          <FuelSettingRow name="electricityPriceOverride" />
        </SettingsGroup>
        <SettingsGroup title={t('settings.groups.listings')}>
          <SettingsRow
            icon="location-dot"
            title={t('settings.location')}
            value={formatLocation(location)}
            onPress={() => setOpenSheet('location')}
          />
          <SettingsRow
            icon="circle-dot"
            title={t('settings.radius')}
            value={formatRadius(radiusMiles, units)}
            onPress={() => setOpenSheet('radius')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.groups.app')}>
          <ChoiceRow
            icon="ruler"
            label={t('settings.units.title')}
            options={UNIT_OPTIONS}
            value={units}
            onChange={(value) => updateSettings({ units: value })}
          />
          <ChoiceRow
            icon="moon"
            label={t('settings.theme.title')}
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => updateSettings({ theme: value })}
          />
          <SettingsRow
            icon="clock-rotate-left"
            title={t('settings.clearLookups')}
            pressIcon={null}
            onPress={clearLookupsWithUndo}
          />
          <SettingsRow
            icon="circle-info"
            title={t('settings.about.link')}
            onPress={() => navigation.navigate('About')}
          />
        </SettingsGroup>
      </ScrollView>
      <LocationSheet isOpen={openSheet === 'location'} onClose={closeSheet} />
      <RadiusSheet isOpen={openSheet === 'radius'} onClose={closeSheet} />
    </Screen>
  );
}
