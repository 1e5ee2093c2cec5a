import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useThemeColors } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface DropdownTriggerProps {
  label: string;
  selectedLabel: string | undefined;
  placeholder: string;
  isExpanded: boolean;
  isDisabled: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function DropdownTrigger({
  label,
  selectedLabel,
  placeholder,
  isExpanded,
  isDisabled,
  isLoading,
  onPress,
}: DropdownTriggerProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const text = selectedLabel ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      aria-expanded={isExpanded}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.trigger, isExpanded && styles.expanded]}
    >
      <AppText color={selectedLabel ? 'text' : 'textMuted'} style={styles.text}>
        {text}
      </AppText>
      {isLoading ? (
        <ActivityIndicator color={colors.accentText} aria-hidden />
      ) : (
        <Icon name="chevron-down" size={13} color="textMuted" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  trigger: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  expanded: { borderColor: colors.accent },
  text: { flex: 1, fontSize: 16 },
}));
