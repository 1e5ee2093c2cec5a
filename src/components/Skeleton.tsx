import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { t } from '../i18n';
import { spacing, useThemeColors } from '../theme';

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its `SkeletonBlock`s, and reads as one "Loading" element. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(0.6);
  useEffect(() => opacity.set(withRepeat(withTiming(1, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = 7,
}: SkeletonBlockProps): ReactElement {
  return <View style={{ width, height, borderRadius, backgroundColor: useThemeColors().border }} />;
}
