import Constants from 'expo-constants';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, BackHandler } from 'react-native';

export interface SystemUi {
  appVersion: string;
  /** Sets the scheme of system controls, and the colour behind the app's own views. */
  applyAppearance(colorScheme: 'light' | 'dark', backgroundColor: string): void;
  hideSplash(): void;
  /** Handles Android's Back button ahead of navigation. Returns the function that removes it. */
  interceptBack(onBack: () => void): () => void;
}

export const deviceSystemUi: SystemUi = {
  appVersion: Constants.expoConfig?.version ?? '',
  applyAppearance(colorScheme, backgroundColor) {
    Appearance.setColorScheme(colorScheme);
    // Android rejects while it has no activity. The colour shows only behind a rotating screen.
    setBackgroundColorAsync(backgroundColor).catch(() => undefined);
  },
  hideSplash: hide,
  interceptBack(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  },
};
