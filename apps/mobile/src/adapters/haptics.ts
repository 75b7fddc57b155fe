import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../interfaces/haptics';

const FEEDBACK_TYPES = { success: NotificationFeedbackType.Success, error: NotificationFeedbackType.Error };

export const haptics: Haptics = {
  playFeedback: (type) => void notificationAsync(FEEDBACK_TYPES[type]),
};
