import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, getTint, radii, useThemeColors } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  color?: ColorName;
  diameter?: number;
}

export function IconCircle({
  icon,
  color = 'accentText',
  diameter = 36,
}: IconCircleProps): ReactElement {
  const backgroundColor = getTint(useThemeColors()[color]);
  return (
    <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
      <Icon name={icon} color={color} size={Math.round(diameter * 0.42)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
