import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

interface FilterActionsProps {
  clearLabel: string;
  onClear: () => void;
  onApply: () => void;
}

export function FilterActions({ clearLabel, onClear, onApply }: FilterActionsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="secondary" label={clearLabel} onPress={onClear} style={styles.button} />
      <Button label={t('listings.filters.apply')} onPress={onApply} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1 },
});
