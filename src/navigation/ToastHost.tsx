import { type ReactElement, useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast } from '../components/Toast';
import { hideToast, useToastStore } from '../store/toastStore';
import { sizes, spacing, ThemeContext } from '../theme';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;
/** Clears the tab bar with its scan button, and a screen's bottom bar. */
const BOTTOM_OFFSET = 92;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const inverseScheme = useContext(ThemeContext) === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const handleAction = () => {
    hideToast();
    toast.action?.onPress();
  };
  return (
    <KeyboardStickyView offset={{ opened: bottom - spacing.md }} style={[styles.host, { bottom }]}>
      <Animated.View key={toast.message} entering={FadeInDown.duration(200)}>
        <ThemeContext value={inverseScheme}>
          <Toast
            message={toast.message}
            action={toast.action && { ...toast.action, onPress: handleAction }}
          />
        </ThemeContext>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
