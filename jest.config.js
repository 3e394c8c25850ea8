const { readdirSync } = require('node:fs');
const { join, parse } = require('node:path');
const expoPreset = require('jest-expo/jest-preset');

// Each file in test/device stands in for the native package that it is named after.
const deviceFakes = Object.fromEntries(
  readdirSync(join(__dirname, 'test/device'))
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => [`^${parse(file).name.replace('+', '/')}$`, `<rootDir>/test/device/${file}`]),
);

const moduleNameMapper = {
  ...deviceFakes,
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(simulator|test)/(.*)$': '<rootDir>/$1/$2',
  // The React Native build of axios would reach a stub of fetch.
  '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
};

const plainModules = 'arktype|@ark|arkregex|tinybase|@noble|uqr|@point-of-sale|@formatjs';
const nativeModules =
  'react-native|@react-native|expo|@expo|standard-navigation|burnt|@shopify/flash-list|d3-|internmap';

const onNode = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${plainModules}))`],
  moduleNameMapper,
};

module.exports = {
  testTimeout: 60_000,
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
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native-views.js'],
      transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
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
