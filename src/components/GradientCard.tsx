import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { gradients, radii } from '../theme';

interface GradientCardProps extends ViewProps {
  gradient?: keyof typeof gradients;
}

/** An unpadded card whose text uses the `onFill` and `onFillMuted` colours. */
export function GradientCard({
  gradient = 'hero',
  style,
  ...props
}: GradientCardProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.card, overflow: 'hidden' } });
