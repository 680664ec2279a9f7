import * as ExpoHaptics from 'expo-haptics';
import type { Haptics } from '../types/adapters/system';

const FEEDBACK_PLAYERS = {
  tap: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  playFeedback: (kind) => void FEEDBACK_PLAYERS[kind](),
};
