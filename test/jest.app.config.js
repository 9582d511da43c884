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

// These need Expo's platform constants, the worklets plugin or, in the picker, `const` compiled to `var`.
// SWC compiles the rest many times faster.
const BABEL_PACKAGES = [
  'expo',
  '@expo',
  'reanimated-color-picker',
  'react-native-zoom-toolkit',
  '@react-native-picker',
];
const FLOW_PARSER = { syntax: 'flow', jsx: true, enums: true, components: true, patternMatching: true };

function defineSwcTransform(parser) {
  return [
    '@swc/jest',
    {
      jsc: { parser, target: 'es2022', transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false } },
    },
  ];
}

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
    // Reading a global is slow in a vm context, so modules receive the most used ones as parameters.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Number', 'Object', 'Set', 'String', 'Symbol'],
    haste,
    moduleFileExtensions,
    moduleNameMapper,
    resolver,
    setupFiles,
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setUpAppTests.jsx'],
    // The first matching pattern applies.
    transform: {
      [`/node_modules/(${BABEL_PACKAGES.join('|')}).*\\.[jt]sx?$`]: ['babel-jest', babelOptions],
      '/node_modules/(react-native/|@react-native).*\\.js$': defineSwcTransform(FLOW_PARSER),
      '\\.jsx?$': defineSwcTransform({ syntax: 'ecmascript', jsx: true }),
      '\\.tsx?$': defineSwcTransform({ syntax: 'typescript' }),
      ...transform,
    },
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
  // `npm test` runs one process per platform. Workers would each compile and resolve the whole app for both.
  maxWorkers: 1,
};
