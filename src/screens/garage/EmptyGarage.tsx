import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { StateCard } from '../../components/StateCard';
import { VehicleArt } from '../../components/VehicleArt';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export function EmptyGarage({ onLookUp }: { onLookUp: () => void }): ReactElement {
  return (
    <View style={styles.container}>
      <StateCard
        illustration={<VehicleArt bodyStyle="hatchback" width={220} />}
        title={t('garage.empty.title')}
        message={t('garage.empty.message')}
      >
        <Button label={t('garage.empty.action')} onPress={onLookUp} />
      </StateCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xxl },
});
