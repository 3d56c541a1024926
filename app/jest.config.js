const ES_MODULES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/device.ts', '<rootDir>/test/support/links.ts'],
  // Node has no XMLHttpRequest, so axios runs its Node build against the real server.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  maxWorkers: '100%',
  testTimeout: 120_000,
  // The app keeps timers for as long as it runs.
  forceExit: true,
};
