import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler } from 'react-native';

import { deviceSystemUi } from '../../src/device/systemUi';

jest.mock('expo-constants', () => ({ expoConfig: { version: '4.5.6' } }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

test('reports the version of the configuration', () => {
  expect(deviceSystemUi.appVersion).toBe('4.5.6');
});

test('sets the colour scheme and the root background', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  deviceSystemUi.applyAppearance('dark', '#000000');

  expect(setColorScheme).toHaveBeenCalledWith('dark');
  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#000000');
});

test('handles the rejection of a background change with no activity', () => {
  const rejection = Promise.reject(new Error('The current activity is no longer available'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(setBackgroundColorAsync).mockReturnValueOnce(rejection);

  deviceSystemUi.applyAppearance('dark', '#000000');

  expect(catchSpy).toHaveBeenCalled();
});

test('hides the splash', () => {
  deviceSystemUi.hideSplash();

  expect(hide).toHaveBeenCalledTimes(1);
});

test('consumes the Back button while it is intercepted', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  deviceSystemUi.interceptBack(onBack);
  const [eventName, handler] = addEventListener.mock.lastCall!;

  expect([eventName, handler()]).toEqual(['hardwareBackPress', true]);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('removes its Back handler', () => {
  const remove = jest.fn();
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce({ remove });

  const stopIntercepting = deviceSystemUi.interceptBack(jest.fn());
  stopIntercepting();

  expect(remove).toHaveBeenCalledTimes(1);
});
