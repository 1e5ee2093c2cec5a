import type { ReactElement } from 'react';
import { Screen, screenStyles } from '../../components/Screen';
import { ListingsView } from './ListingsView';

export function ForSaleScreen(): ReactElement {
  return (
    <Screen>
      <ListingsView bottomPadding={screenStyles.tabContent.paddingBottom} />
    </Screen>
  );
}
