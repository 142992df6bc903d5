import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { Feedback } from '../../types/device';
import { ignoreFailure } from './nativeErrors';

const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const feedback: Feedback = {
  vibrate: (outcome) => ignoreFailure(notificationAsync(HAPTIC_TYPES[outcome])),

  // Without `queue`, the message and the label of the pressed button interrupt each other.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};
