import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { showToast } from '../../store/toastStore';
import { createThemedStyles, spacing } from '../../theme';
import { PostalCodeForm } from './PostalCodeForm';

interface LocationFormProps {
  isCentered?: boolean;
  onStored?: () => void;
}

/** Gives the reason before any system prompt. Once that is denied, only the ZIP code is offered. */
export function LocationForm({ isCentered, onStored }: LocationFormProps): ReactElement {
  const styles = useStyles();
  const { isDenied, isPending, isUnavailable, request } = useDeviceLocation(onStored);
  useAnnouncement(isDenied ? t('listings.location.denied') : null);

  return (
    <View style={styles.form}>
      <AppText color={isDenied ? 'text' : 'textMuted'} isCentered={isCentered} aria-live="polite">
        {t(isDenied ? 'listings.location.denied' : 'listings.location.reason')}
      </AppText>
      {!isDenied && (
        <>
          <Button
            icon="location-arrow"
            label={t('listings.location.useDevice')}
            isLoading={isPending}
            onPress={request}
          />
          {isUnavailable && <FieldError message={t('listings.location.unavailable')} />}
          <View style={styles.separator}>
            <View style={styles.line} />
            <AppText variant="caption" color="textMuted">
              {t('listings.location.or')}
            </AppText>
            <View style={styles.line} />
          </View>
        </>
      )}
      <PostalCodeForm isPrimary={isDenied} onStored={onStored} />
      {isDenied && Platform.OS !== 'web' && <OpenSettingsButton />}
    </View>
  );
}

function OpenSettingsButton() {
  const { links } = useServices();
  const openSettings = () =>
    links.openSettings().catch(() => showToast({ message: t('listings.location.settingsFailed') }));
  return (
    <Button variant="text" label={t('listings.location.openSettings')} onPress={openSettings} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  form: { alignSelf: 'stretch', gap: spacing.md },
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
