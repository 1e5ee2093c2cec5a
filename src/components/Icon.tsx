import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6';
import solidFont from '@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf';
import type { ReactElement } from 'react';
import { type ColorName, useThemeColors } from '../theme';

export type IconName = FontAwesome6SolidIconName;

export const iconFontAssets = { 'FontAwesome6Free-Solid': solidFont };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: screen readers skip it, so its control needs a label. */
export function Icon({ name, size = 16, color = 'text' }: IconProps): ReactElement {
  return (
    <FontAwesome6
      iconStyle="solid"
      name={name}
      size={size}
      color={useThemeColors()[color]}
      aria-hidden
    />
  );
}
