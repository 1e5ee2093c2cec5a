import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, fonts, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A pill inside a 44-point target. As a toggle, give it a radio or checkbox `role` and `aria-checked`. */
export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable style={[styles.target, style]} {...props}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={13} color={isSelected ? color : 'accentText'} />}
        <AppText color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={11} color={color} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls out to the screen's edges. Its parent has the screen margin. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1, fontFamily: fonts.semiBold, fontSize: 14 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
