import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Screen, useFullScreenContentStyle } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateCard } from '../../components/StateCard';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { showToast } from '../../store/toastStore';
import type { ScanSession } from './useScanSession';

interface CameraDeniedProps {
  session: ScanSession;
  onClose: () => void;
  onType: () => void;
}

export function CameraDenied({ session, onClose, onType }: CameraDeniedProps): ReactElement {
  const { links } = useServices();
  const openSettings = () =>
    links.openSettings().catch(() => showToast({ message: t('scanner.denied.instructions') }));

  return (
    <Screen hasPattern>
      <ScreenHeader title={t('scanner.title')} onBack={onClose} />
      <ScrollView contentContainerStyle={[useFullScreenContentStyle(), styles.content]}>
        <StateCard
          icon="camera"
          iconColor="accentText"
          title={t('scanner.denied.title')}
          message={t('scanner.denied.message')}
        >
          <Button
            icon="gear"
            label={t('scanner.denied.openSettings')}
            onPress={openSettings}
            style={styles.button}
          />
          <Button
            variant="secondary"
            icon="keyboard"
            label={t('scanner.typeInstead')}
            onPress={onType}
          />
          <Button
            variant="text"
            icon="image"
            label={t('scanner.choosePhoto')}
            isLoading={session.phase === 'readingPhoto'}
            onPress={session.choosePhoto}
          />
        </StateCard>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  button: { minWidth: 220 },
});
