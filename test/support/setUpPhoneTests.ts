import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Metro resolves this entry to the source, whose callbacks Babel turns into worklets; Jest does not.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// React Navigation reads this deprecated module on import, and React Native warns of it once.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
void jest.requireActual('react-native').InteractionManager;
warnSpy.mockRestore();

setUpTests();
jest.useFakeTimers();
