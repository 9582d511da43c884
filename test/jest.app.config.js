import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  'reanimated-color-picker',
];

function defineProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset.js`);
  const babelOptions = { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } };
  const { haste, moduleFileExtensions, moduleNameMapper, resolver, setupFiles, transform } = preset;

  return {
    displayName: platform,
    rootDir: ROOT_DIRECTORY,
    roots: ['mobile/src', 'test'],
    testMatch: ['**/*.test.jsx'],
    testEnvironment: '<rootDir>/test/support/app/AppEnvironment.cjs',
    haste,
    moduleFileExtensions,
    moduleNameMapper,
    resolver,
    setupFiles,
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setUpAppTests.jsx'],
    transform: { ...transform, '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

/** Runs every `*.test.jsx` as an iOS and as an Android component tree, against one real server. */
export default {
  rootDir: ROOT_DIRECTORY,
  projects: ['ios', 'android'].map(defineProject),
  globalSetup: '<rootDir>/test/support/app/startAppTestServer.cjs',
  globalTeardown: '<rootDir>/test/support/app/stopAppTestServer.cjs',
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
};
