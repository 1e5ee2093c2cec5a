import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, fonts, getTint, radii, spacing, useThemeColors } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'textMuted', icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(useThemeColors()[color]) }]}>
      {icon && <Icon name={icon} size={11} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1, fontFamily: fonts.bold },
});
