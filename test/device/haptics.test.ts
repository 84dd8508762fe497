import * as ExpoHaptics from 'expo-haptics';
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
    ['key', 'performAndroidHapticsAsync', 'keyboard-tap'],
    ['success', 'performAndroidHapticsAsync', 'context-click'],
    ['error', 'performAndroidHapticsAsync', 'long-press'],
  ] as const,
  default: [
    ['key', 'impactAsync', 'light'],
    ['success', 'notificationAsync', 'success'],
    ['error', 'notificationAsync', 'error'],
  ] as const,
});

test.each(EXPECTED_CALLS)('plays %s with %s(%s)', (kind, functionName, expectedType) => {
  jest.mocked(ExpoHaptics[functionName]).mockResolvedValue();

  deviceHaptics.play(kind);

  expect(ExpoHaptics[functionName]).toHaveBeenLastCalledWith(expectedType);
});

test('handles the rejection of a phone that has no haptics', () => {
  const [[kind, functionName]] = EXPECTED_CALLS;
  const rejection = Promise.reject(new Error('Haptics are not supported'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(ExpoHaptics[functionName]).mockReturnValue(rejection);

  deviceHaptics.play(kind);

  expect(catchSpy).toHaveBeenCalled();
});
