import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { CardGroup } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface OptionsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { label: string; value: Value }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single-choice list, for use in a `Sheet`. */
export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: OptionsProps<Value>): ReactElement {
  return (
    <CardGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </CardGroup>
  );
}

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ label, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
      </AppText>
      {isSelected && <Icon name="check" color="accentText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  label: { flex: 1 },
});
