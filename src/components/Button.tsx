import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  type ColorName,
  createThemedStyles,
  fonts,
  radii,
  sizes,
  spacing,
  useThemeColors,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onFill',
  text: 'accentText',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText
        color={color}
        isCentered
        style={[styles.label, variant === 'text' && styles.textLabel]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={14} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerFill },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1, fontFamily: fonts.bold, fontSize: 16 },
  textLabel: { fontSize: 14 },
}));
