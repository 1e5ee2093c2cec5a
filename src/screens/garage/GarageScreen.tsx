import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef } from 'react';
import { type FlatList, StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { Screen, screenStyles } from '../../components/Screen';
import { ThemedRefreshControl } from '../../components/ThemedRefreshControl';
import { useGarageRefresh } from '../../hooks/useGarageRefresh';
import { useServices } from '../../hooks/useServices';
import type { TabScreenProps } from '../../navigation/routes';
import { removeEntryWithUndo } from '../../store/garageRemoval';
import { useGarage } from '../../store/garageStore';
import { EmptyGarage } from './EmptyGarage';
import { type EntryActions, EntryCard } from './EntryCard';
import { GarageHeader } from './GarageHeader';
import { useDetailsSheet } from './useDetailsSheet';

export function GarageScreen({ navigation }: TabScreenProps<'Garage'>): ReactElement {
  const { haptics } = useServices();
  const entryIds = useGarage(useShallow(({ entries }) => entries.map(({ id }) => id)));
  const { isRefreshing, refreshAll } = useGarageRefresh();
  const { detailsSheet, editDetails } = useDetailsSheet();
  const listRef = useRef<FlatList<string>>(null);
  useScrollToTop(listRef);

  const actions = useMemo<EntryActions>(
    () => ({
      open: ({ query, hasNewRecall }) =>
        navigation.navigate('Report', hasNewRecall ? { ...query, section: 'recalls' } : query),
      edit: editDetails,
      remove: ({ id }) => {
        haptics.play('warning');
        void removeEntryWithUndo(id);
      },
    }),
    [navigation, editDetails, haptics],
  );

  return (
    <Screen hasPattern>
      <Animated.FlatList
        ref={listRef}
        data={entryIds}
        keyExtractor={(id) => id}
        renderItem={({ item: id }) => <EntryCard id={id} actions={actions} />}
        itemLayoutAnimation={LinearTransition}
        initialNumToRender={6}
        windowSize={7}
        ListHeaderComponent={<GarageHeader entryIds={entryIds} />}
        ListEmptyComponent={<EmptyGarage onLookUp={() => navigation.navigate('Home')} />}
        refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={refreshAll} />}
        contentContainerStyle={[screenStyles.tabContent, styles.content]}
      />
      {detailsSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
