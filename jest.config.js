// These ship Flow, JSX, worklets or ES modules. Babel takes most of a first run, so it skips all other packages.
const TRANSFORMED_PACKAGES = [
  'react-native/',
  'react-native-(gesture-handler|reanimated|worklets|dialog|web)/',
  'react-native-(safe-area-context|device-info)/jest/',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@notifee',
  'standard-navigation',
];

// Jest has no UI runtime, so a worklet needs no source text.
const BABEL_OPTIONS = {
  configFile: false,
  presets: ['module:@react-native/babel-preset'],
  plugins: [['react-native-worklets/plugin', { disableSourceMaps: true, omitNativeOnlyData: true }]],
};

module.exports = {
  preset: '@react-native/jest-preset',
  // The preset defaults to iOS.
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', BABEL_OPTIONS],
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')}).*\\.(js|ts|tsx)$`],
  // The package's own mock renders the content of a closed sheet, so tests use its sources.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts' },
  // The first test of a file includes the Babel transform of React Native when the cache is empty.
  testTimeout: 120_000,
  // A worker's heap grows with each file that loads React Native, to over 1 GB, so workers are restarted.
  workerIdleMemoryLimit: '600MB',
};
