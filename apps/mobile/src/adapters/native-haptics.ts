import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../dependencies';

export const nativeHaptics: Haptics = {
  signalSelection: () => void selectionAsync(),
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
