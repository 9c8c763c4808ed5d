// These ship Flow, or worklets whose dependencies the plugin must find.
const BABEL_PACKAGES = [
  'react-native/',
  '@react-native/',
  '@gorhom',
  'react-native-(safe-area-context|device-info)/jest/',
];

// These ship only JSX, TypeScript or ES modules. SWC compiles them in a few seconds, where Babel takes a minute.
const SWC_PACKAGES = [
  'react-native-(gesture-handler|reanimated|worklets|dialog)/',
  '@react-native-',
  '@react-navigation',
  '@shopify',
  '@notifee',
  'standard-navigation',
];

// Node runs classes and async functions faster than their transformed forms.
const PRESET_OPTIONS = {
  unstable_transformProfile: 'hermes-stable',
  customTransformOptions: { unstable_preserveAsync: true, unstable_preserveClassPrivate: true },
};

// Jest has no UI runtime, so a worklet needs no source text.
const BABEL_OPTIONS = {
  configFile: false,
  presets: [['module:@react-native/babel-preset', PRESET_OPTIONS]],
  plugins: [['react-native-worklets/plugin', { disableSourceMaps: true, omitNativeOnlyData: true }]],
};

const SWC_OPTIONS = {
  sourceMaps: false,
  jsc: { parser: { syntax: 'typescript', tsx: true }, transform: { react: { runtime: 'automatic' } } },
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
    [`node_modules/(${SWC_PACKAGES.join('|')}).*\\.(js|ts|tsx)$`]: ['@swc/jest', SWC_OPTIONS],
    '^.+\\.(js|ts|tsx)$': ['babel-jest', BABEL_OPTIONS],
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`node_modules/(?!${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')}).*\\.(js|ts|tsx)$`],
  // The package's own mock renders the content of a closed sheet, so tests use its sources.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts' },
  // The first test of a file includes the Babel transform of React Native when the cache is empty.
  testTimeout: 120_000,
  // A restart costs a worker its resolved paths and compiled code, so only a heap that has grown this far causes one.
  workerIdleMemoryLimit: '1200MB',
};
