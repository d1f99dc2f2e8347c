// Jest loads everything as CommonJS, so packages that ship only ES modules are compiled too.
const ES_MODULE_PACKAGES = ['@noble', '@peculiar', 'asn1js', 'yaml/browser'];
const NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
];

const compileOnly = packages => [`node_modules/(?!(.*/node_modules/)?(${packages.join('|')}))`];

/** Settings for tests that run in plain Node, as the server does: only the module syntax changes. */
export const nodeProject = {
  testEnvironment: 'node',
  roots: ['<rootDir>/tests'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] },
    ],
  },
  transformIgnorePatterns: compileOnly(ES_MODULE_PACKAGES),
};

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/tests/(browser|device|install|postgres|screens)/'],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      roots: ['<rootDir>/tests'],
      testMatch: ['<rootDir>/tests/(device|screens)/**/*.test.js'],
      setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/native/mockLibraries.js'],
      transformIgnorePatterns: compileOnly([...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES]),
    },
  ],
};
