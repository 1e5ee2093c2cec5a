import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useCloseOnBlur } from '../../components/useCloseOnBlur';

interface FullScreenModalProps {
  label: string;
  animationType: 'fade' | 'slide';
  onClose: () => void;
  /** Replaces `onClose` for Android's back button, a keyboard's Escape and VoiceOver's escape gesture. */
  onBack?: () => void;
  children: ReactNode;
}

/** Covers the screen, system bars included, while it is mounted. */
export function FullScreenModal({
  label,
  animationType,
  onClose,
  onBack = onClose,
  children,
}: FullScreenModalProps): ReactElement {
  useCloseOnBlur(true, onClose);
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
