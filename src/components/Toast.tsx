import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useThemeColors } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({ message, action }: ToastProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: useThemeColors().surfaceRaised }]}>
      <AppText variant="bodyStrong" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
