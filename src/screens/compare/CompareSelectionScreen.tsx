import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { TouchableCard } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Screen, screenStyles } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { MAX_COMPARED_COUNT } from '../../services/compare/comparison';
import type { GarageEntry } from '../../services/garage/garageEntry';
import { useGarage } from '../../store/garageStore';
import { showToast } from '../../store/toastStore';
import { createThemedStyles, spacing } from '../../theme';
import { EntrySummary } from '../garage/EntrySummary';

export function CompareSelectionScreen({
  navigation,
}: RootScreenProps<'CompareSelection'>): ReactElement {
  const styles = useStyles();
  const entries = useGarage((garage) => garage.entries);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [first, second, third] = selectedIds;

  function toggleEntry(id: string) {
    if (selectedIds.includes(id)) setSelectedIds(selectedIds.filter((other) => other !== id));
    else if (selectedIds.length < MAX_COMPARED_COUNT) setSelectedIds([...selectedIds, id]);
    else showToast({ message: t('compare.selection.limit', { limit: MAX_COMPARED_COUNT }) });
  }

  function renderEntry({ item: entry }: { item: GarageEntry }) {
    const isSelected = selectedIds.includes(entry.id);
    return (
      <TouchableCard
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => toggleEntry(entry.id)}
        style={[styles.row, isSelected && styles.selected]}
      >
        <EntrySummary entry={entry} isCompact />
        <Checkbox isChecked={isSelected} />
      </TouchableCard>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('compare.selection.title')} onBack={navigation.goBack} />
      <FlatList
        data={entries}
        extraData={selectedIds}
        renderItem={renderEntry}
        contentContainerStyle={screenStyles.content}
      />
      <BottomBar>
        {first && second ? (
          <Button
            icon="scale-balanced"
            label={t('compare.selection.confirm', { count: selectedIds.length })}
            onPress={() => navigation.navigate('Compare', { first, second, third })}
          />
        ) : (
          <Button disabled label={t('compare.selection.incomplete')} />
        )}
      </BottomBar>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  selected: { borderColor: colors.accent },
}));
