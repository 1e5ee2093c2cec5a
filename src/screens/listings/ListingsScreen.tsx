import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ListingsView } from './ListingsView';

export function ListingsScreen({ navigation, route }: RootScreenProps<'Listings'>): ReactElement {
  return (
    <Screen>
      {/* A link can replace the parameters of this screen, and the filters must then start anew. */}
      <ListingsView
        key={JSON.stringify(route.params)}
        subject={route.params}
        bottomPadding={useSafeAreaInsets().bottom + spacing.lg}
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
