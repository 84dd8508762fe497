const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      transform: require('./test/support/nodeTransform'),
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
