import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export interface Haptics {
  play(feedback: 'success' | 'warning'): void;
}

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
};

export const deviceHaptics: Haptics = {
  play(feedback) {
    notificationAsync(FEEDBACK_TYPES[feedback]).catch(console.warn);
  },
};
