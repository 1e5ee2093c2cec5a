import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

interface FullScreenModalProps {
  label: string;
  animationType: 'fade' | 'slide';
  /** Called for Android's back button, a keyboard's Escape and VoiceOver's escape gesture. */
  onBack: () => void;
  children: ReactNode;
}

/** Covers the screen, system bars included, while it is mounted. */
export function FullScreenModal({
  label,
  animationType,
  onBack,
  children,
}: FullScreenModalProps): ReactElement {
  return (
    <Modal
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : animationType}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onBack}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onBack} style={styles.root}>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
