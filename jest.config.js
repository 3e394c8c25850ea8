const expoPreset = require('jest-expo/jest-preset');

const resolver = '<rootDir>/test/support/resolver.js';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(simulator|test)/(.*)$': '<rootDir>/$1/$2',
  // The React Native build of axios would reach a stub of fetch.
  '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
};

const plainModules = 'arktype|@exodus|@ark|arkregex|tinybase|@noble|uqr|@point-of-sale|@formatjs';
const nativeModules =
  'react-native|@react-native|expo|@expo|standard-navigation|burnt|@shopify/flash-list|d3-|internmap';

// Metro turns import() into a late load; in Jest it has to become a require().
const [babelJest, babelOptions] = expoPreset.transform['\\.[jt]sx?$'];
const babel = [
  babelJest,
  { ...babelOptions, plugins: [require.resolve('babel-plugin-dynamic-import-node')] },
];

const onNode = {
  testEnvironment: 'node',
  resolver,
  transform: { '\\.m?[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${plainModules}))`],
  moduleNameMapper,
};

module.exports = {
  testTimeout: 120_000,
  testSequencer: '<rootDir>/test/support/sequencer.js',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...onNode,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/', '<rootDir>/test/builds/'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      resolver,
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native-views.js'],
      transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
      transformIgnorePatterns: [
        `/node_modules/(?!(${plainModules}|${nativeModules}))`,
        ...expoPreset.transformIgnorePatterns.slice(1),
      ],
      moduleNameMapper,
    },
    {
      ...onNode,
      displayName: 'browser',
      globalSetup: '<rootDir>/test/support/browser-build.js',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'builds',
      globalSetup: '<rootDir>/test/support/browser-build.js',
      testMatch: ['<rootDir>/test/builds/**/*.test.ts'],
    },
  ],
};
