import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
  useThemeColors,
} from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
