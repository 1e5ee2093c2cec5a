import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Screen, screenStyles } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { t } from '../../i18n';

export function ForSaleScreen(): ReactElement {
  return (
    <Screen hasPattern>
      <ScrollView contentContainerStyle={screenStyles.tabContent}>
        <TabHeader title={t('common.tabs.ForSale')} />
      </ScrollView>
    </Screen>
  );
}
