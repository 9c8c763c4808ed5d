const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@notifee',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // The preset defaults to iOS.
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
  transform: { '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js') },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // The package's own mock renders the content of a closed sheet, so tests use its sources.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts' },
  // The first test of a file includes the Babel transform of React Native when the cache is empty.
  testTimeout: 120_000,
  // A worker's heap grows with each file that loads React Native, to over 1 GB, so workers are restarted.
  workerIdleMemoryLimit: '600MB',
};
