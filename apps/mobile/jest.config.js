const { transform } = require('@react-native/jest-preset');

// These ship syntax that Node cannot run.
const untranspiled = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@notifee',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'moti',
  'react-redux',
  'standard-navigation',
];

const onBothPlatforms = ['**/acceptance.test.ts', '**/notifeeNotifications.test.ts'];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch,
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { ...transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  clearMocks: true,
  restoreMocks: true,
});

module.exports = {
  projects: [
    project('ios', ['**/*.test.{ts,tsx}', '!**/*.android.test.ts']),
    project('android', ['**/*.android.test.ts', ...onBothPlatforms]),
  ],
  globalSetup: '<rootDir>/test/globalSetup.mjs',
  globalTeardown: '<rootDir>/test/globalTeardown.mjs',
  // One for each of the two long files. On two cores Jest would choose one.
  maxWorkers: 2,
  testTimeout: 180_000,
};
