const ES_MODULE_PACKAGES = [
  '@exodus',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  '@sentry',
  'immer',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.m?js$': 'babel-jest' },
  transformIgnorePatterns: ['node_modules/(?!@exodus/)'],
};

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

const emulatorProject = {
  ...nodeProject,
  globalSetup: '<rootDir>/__tests__/support/globalSetup.js',
  globalTeardown: '<rootDir>/__tests__/support/globalTeardown.js',
};

const matchTests = (...directories) =>
  directories.map(directory => `<rootDir>/__tests__/${directory}/**/*.test.js`);

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: matchTests(
        'backoffice',
        'dev',
        'functions',
        'native',
        'repositories',
        'services',
        'store',
        'theme',
        'utils',
      ),
    },
    {
      ...reactNativeProject,
      displayName: 'screens',
      testMatch: matchTests('components', 'screens'),
    },
    ...['android', 'ios'].map(platform => ({
      ...reactNativeProject,
      displayName: platform,
      // Resolves `.android.js` or `.ios.js` files, as Metro does.
      haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
      testMatch: matchTests('adapters', 'entries'),
    })),
    {
      ...emulatorProject,
      displayName: 'emulator',
      testMatch: matchTests('emulator'),
    },
    {
      ...emulatorProject,
      displayName: 'journeys',
      globalSetup: '<rootDir>/__tests__/support/journeySetup.js',
      testMatch: matchTests('journeys'),
    },
  ],
};
