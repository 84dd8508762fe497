import { impactAsync, notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { deviceHaptics } from '../../src/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

/** Android's `impactAsync` and `notificationAsync` need the VIBRATE permission, which is blocked. */
const EXPECTED_CALLS = Platform.select({
  android: [
    ['key', 'keyboard-tap', performAndroidHapticsAsync],
    ['success', 'context-click', performAndroidHapticsAsync],
    ['error', 'long-press', performAndroidHapticsAsync],
  ] as const,
  default: [
    ['key', 'light', impactAsync],
    ['success', 'success', notificationAsync],
    ['error', 'error', notificationAsync],
  ] as const,
});

test.each(EXPECTED_CALLS)('plays %s as %s', (kind, expectedType, playAsync) => {
  jest.mocked(playAsync).mockResolvedValue();

  deviceHaptics.play(kind);

  expect(playAsync).toHaveBeenLastCalledWith(expectedType);
});

test('handles the rejection of a phone that has no haptics', () => {
  const [[kind, , playAsync]] = EXPECTED_CALLS;
  const rejection = Promise.reject(new Error('Haptics are not supported'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(playAsync).mockReturnValue(rejection);

  deviceHaptics.play(kind);

  expect(catchSpy).toHaveBeenCalled();
});
