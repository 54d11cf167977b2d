/** Packages that ship ES modules or untranspiled React Native code. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@flyerhq',
  '@shopify',
  '@bugsnag',
  '@gorhom',
  '@reduxjs',
  '@jsamr',
  'react-redux',
  'immer',
  'marked',
  'remend',
  'github-slugger',
  'react-syntax-highlighter',
];

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/watch/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // remend exports only an `import` entry, which jest does not resolve.
    '^remend$': '<rootDir>/node_modules/remend/dist/index.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  testTimeout: 120_000,
};
