import { type ReactElement, useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '../components/Toast';
import { hideToast, type ToastMessage, useToastStore } from '../store/toastStore';
import { sizes, spacing, ThemeContext } from '../theme';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;
/** Clears the tab bar with its scan button, and a screen's bottom bar. */
const BOTTOM_OFFSET = 92;

export function ToastHost(): ReactElement | null {
  const { toast, actionToast } = useToastStore();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const inverseScheme = useContext(ThemeContext) === 'dark' ? 'light' : 'dark';

  if (!toast && !actionToast) return null;
  return (
    <KeyboardStickyView offset={{ opened: bottom - spacing.md }} style={[styles.host, { bottom }]}>
      <ThemeContext value={inverseScheme}>
        {toast && <TimedToast toast={toast} />}
        {actionToast && <TimedToast toast={actionToast} />}
      </ThemeContext>
    </KeyboardStickyView>
  );
}

function TimedToast({ toast }: { toast: ToastMessage }) {
  useEffect(() => {
    const duration = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timeout = setTimeout(() => hideToast(toast), duration);
    return () => clearTimeout(timeout);
  }, [toast]);

  const handleAction = () => {
    hideToast(toast);
    toast.action?.onPress();
  };
  return (
    <Animated.View key={toast.message} entering={FadeInDown.duration(200)}>
      <Toast
        message={toast.message}
        action={toast.action && { ...toast.action, onPress: handleAction }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
