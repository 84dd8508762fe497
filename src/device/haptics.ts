import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

export type HapticKind = 'key' | 'success' | 'error';

export interface Haptics {
  play(kind: HapticKind): void;
}

// These three exist on every Android version and need no permission.
const ANDROID_FEEDBACK: Record<HapticKind, ExpoHaptics.AndroidHaptics> = {
  key: ExpoHaptics.AndroidHaptics.Keyboard_Tap,
  success: ExpoHaptics.AndroidHaptics.Context_Click,
  error: ExpoHaptics.AndroidHaptics.Long_Press,
};

function playFeedback(kind: HapticKind): Promise<void> {
  if (Platform.OS === 'android')
    return ExpoHaptics.performAndroidHapticsAsync(ANDROID_FEEDBACK[kind]);
  if (kind === 'key') return ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light);
  const { Success, Error: Failure } = ExpoHaptics.NotificationFeedbackType;
  return ExpoHaptics.notificationAsync(kind === 'success' ? Success : Failure);
}

export const deviceHaptics: Haptics = {
  play(kind) {
    // A phone without a haptic motor rejects, and the key press must still count.
    playFeedback(kind).catch(() => undefined);
  },
};
