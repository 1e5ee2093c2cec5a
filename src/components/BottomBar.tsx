import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../theme';

/** Holds a screen's main action above the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return <View style={[useStyles().bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
