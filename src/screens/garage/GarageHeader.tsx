import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { InlineNotice } from '../../components/InlineNotice';
import { TabHeader } from '../../components/TabHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme';

export function GarageHeader({ entryIds }: { entryIds: string[] }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const count = entryIds.length;

  function startComparison() {
    const [first, second, third] = entryIds;
    if (!first || !second) showToast({ message: t('garage.needsAnotherCar') });
    else if (third) navigation.navigate('CompareSelection');
    else navigation.navigate('Compare', { first, second });
  }

  if (count === 0) return <TabHeader title={t('common.tabs.Garage')} />;
  return (
    <View style={styles.header}>
      <TabHeader title={t('common.tabs.Garage')} subtitle={t('garage.carCount', { count })}>
        <Chip icon="scale-balanced" label={t('compare.title')} onPress={startComparison} />
      </TabHeader>
      {!isOnline && <InlineNotice icon="wifi" message={t('garage.offline')} />}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
