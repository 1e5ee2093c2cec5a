import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, type Ref, useContext, useState } from 'react';
import {
  Platform,
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  ThemeContext,
  useThemeColors,
} from '../theme';
import { AppText } from './AppText';
import { IsInsideSheetContext } from './Sheet';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose row or placeholder already shows the label. */
  isLabelHidden?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  // The sheet's own input lifts it above the keyboard, but throws on blur in a browser.
  const isInNativeSheet = useContext(IsInsideSheetContext) && Platform.OS !== 'web';
  const Input = isInNativeSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && <AppText variant="bodyStrong">{label}</AppText>}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={useContext(ThemeContext)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...props}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The frame shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
