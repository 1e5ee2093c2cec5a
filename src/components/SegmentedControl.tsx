import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import type { OptionsProps } from './OptionList';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: OptionsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="captionStrong" color={isSelected ? 'text' : 'textMuted'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 10, borderRadius: 10 },
  selected: { backgroundColor: colors.border },
}));
