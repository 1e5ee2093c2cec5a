import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import patternImage from '../../assets/images/pattern.png';
import { createThemedStyles, sizes, spacing } from '../theme';

interface ScreenProps {
  hasPattern?: boolean;
  children: ReactNode;
}

/** The background, the top safe area and the centred column of every screen. */
export function Screen({ hasPattern, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.column, { paddingTop: top }]}>
        {hasPattern && (
          <Image
            source={patternImage}
            contentPosition="top"
            accessibilityLabel=""
            aria-hidden
            style={styles.pattern}
          />
        )}
        {children}
      </View>
    </View>
  );
}

/** Content container styles of a screen's scroll view. */
export const screenStyles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
  tabContent: {
    padding: spacing.lg,
    paddingBottom: spacing.lg + sizes.tabBarOverhang,
    gap: spacing.md,
  },
});

/** The content container style of a screen with neither a tab bar nor a `BottomBar`. */
export function useFullScreenContentStyle(): object[] {
  return [screenStyles.content, { paddingBottom: spacing.lg + useSafeAreaInsets().bottom }];
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  pattern: { ...StyleSheet.absoluteFill, opacity: 0.07 },
}));
