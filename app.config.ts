import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.karstline';
/** The rock around the cave, as in dev/icon/icon.svg. */
const ICON_BACKGROUND_COLOR = '#3B6A86';
/** Black, since the app may be launched underground before it has read the night mode. */
const LAUNCH_BACKGROUND_COLOR = '#000000';
/** The mark alone, within the circle that Android keeps of an adaptive or splash icon. */
const MARK_IMAGE = './src/assets/adaptiveIcon.png';

/** Expo's template and libraries declare these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// Only a development build needs the network, to load its code from Metro.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Karstline',
  slug: 'karstline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: LAUNCH_BACKGROUND_COLOR,
  icon: './src/assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: MARK_IMAGE,
      monochromeImage: './src/assets/monochromeIcon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    blockedPermissions: isDevelopmentBuild
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
  },
  plugins: [
    // Android would otherwise put a pale scrim behind its navigation buttons.
    ['expo-navigation-bar', { enforceContrast: false, style: 'light' }],
    [
      'expo-splash-screen',
      { image: MARK_IMAGE, imageWidth: 240, backgroundColor: LAUNCH_BACKGROUND_COLOR },
    ],
  ],
};

export default config;
