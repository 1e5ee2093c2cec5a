import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Screen, screenStyles } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { t } from '../../i18n';

export function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  return (
    <Screen hasPattern>
      <ScrollView contentContainerStyle={[screenStyles.content, styles.content]}>
        <StateCard
          icon="screwdriver-wrench"
          iconColor="accentText"
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
        >
          <Button label={t('common.recovery.action')} icon="arrows-rotate" onPress={onRestart} />
        </StateCard>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
