module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
  globalSetup: '<rootDir>/test/e2e/support/globalSetup.ts',
  transform: require('../support/nodeTransform'),
  testTimeout: 180_000,
  maxWorkers: 2,
  maxConcurrency: 4,
};
