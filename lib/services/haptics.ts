import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export type Haptics = Record<'selection' | 'success' | 'warning' | 'error', () => Promise<void>>;

export const phoneHaptics: Haptics = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};
