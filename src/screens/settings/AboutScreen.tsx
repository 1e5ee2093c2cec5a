import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import appIcon from '../../../assets/images/icon.png';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Screen, useFullScreenContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useSettings } from '../../store/settingsStore';
import { radii, spacing } from '../../theme';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

const PRIVACY_TOPICS = [
  { name: 'vin', icon: 'barcode' },
  { name: 'vehicle', icon: 'car' },
  { name: 'location', icon: 'location-dot' },
  { name: 'links', icon: 'globe' },
  { name: 'device', icon: 'lock' },
] as const;

const SOURCES = [
  { name: 'nhtsa', url: 'https://www.nhtsa.gov' },
  { name: 'epa', url: 'https://www.fueleconomy.gov' },
  { name: 'geoNames', url: 'https://www.geonames.org' },
  { name: 'fontAwesome', url: 'https://fontawesome.com' },
  { name: 'license', url: 'https://creativecommons.org/licenses/by/4.0/' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { openPage } = useDeviceActions();
  const distance = t(`settings.about.locationPrecision.${useSettings(({ units }) => units)}`);
  const version = Constants.expoConfig?.version;

  return (
    <Screen>
      <ScreenHeader title={t('settings.about.title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={useFullScreenContentStyle()}>
        <View style={styles.identity}>
          <Image source={appIcon} accessibilityLabel="" aria-hidden style={styles.appIcon} />
          <View style={styles.name}>
            <AppText variant="title">{t('settings.about.name')}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('settings.about.promise')}
            </AppText>
            {version && (
              <AppText variant="caption" color="textMuted">
                {t('settings.about.version', { version })}
              </AppText>
            )}
          </View>
        </View>
        <SettingsGroup title={t('settings.about.disclaimerTitle')}>
          <View style={styles.disclaimer}>
            <AppText>{t('common.disclaimer')}</AppText>
            <AppText color="textMuted">{t('settings.about.recallCaveat')}</AppText>
          </View>
        </SettingsGroup>
        <SettingsGroup title={t('settings.about.privacyTitle')}>
          {PRIVACY_TOPICS.map(({ name, icon }) => (
            <SettingsRow
              key={name}
              icon={icon}
              title={t(`settings.about.privacy.${name}.title`)}
              subtitle={t(`settings.about.privacy.${name}.text`, { distance })}
            />
          ))}
        </SettingsGroup>
        <SettingsGroup title={t('settings.about.sourcesTitle')}>
          {SOURCES.map(({ name, url }) => (
            <ListRow
              key={name}
              title={t(`settings.about.sources.${name}.title`)}
              subtitle={t(`settings.about.sources.${name}.text`)}
              pressIcon="arrow-up-right-from-square"
              onPress={() => openPage(url)}
            />
          ))}
        </SettingsGroup>
        <AppText variant="caption" color="textMuted">
          {t('settings.about.independence')}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  appIcon: { width: 60, height: 60, borderRadius: radii.control },
  name: { flex: 1, gap: 2 },
  disclaimer: { gap: spacing.md, padding: spacing.lg },
});
