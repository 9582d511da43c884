import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const NON_PRODUCTION = ['**/dev/**', '**/test/**', '**/bench/**', '@wrenchbook/dev', '@wrenchbook/preview'];
const SERVER = ['@wrenchbook/server/*', '**/server/**'];
const MOBILE = ['@wrenchbook/mobile/*', '**/mobile/**'];
const TEST_FILES = ['**/*.test.{js,jsx}', '**/test/**'];

/** From the top down. A layer may import the layers after it, never those before it. */
const SERVER_LAYERS = [['routes', 'portal', 'jobs', 'http', 'openapi'], ['services'], ['repositories', 'adapters']];
const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['repositories'],
  ['sync'],
  ['network', 'services'],
];

function restrictImports(files, group) {
  const message = 'This import goes against the import directions in docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

function restrictLayers(workspace, layers, forbiddenImports) {
  const layerConfigs = layers.map((directories, index) => {
    const upperLayers = layers
      .slice(0, index)
      .flatMap((names) => names.flatMap((name) => [`../**/${name}/**`, `\\#${name}/**`]));
    const files = directories.map((name) => `${workspace}/src/${name}/**`);
    return restrictImports(files, [...forbiddenImports, ...upperLayers]);
  });
  return [restrictImports([`${workspace}/**`], forbiddenImports), ...layerConfigs];
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { property: 'formatRange' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const ITERATOR_HELPER_CALL = {
  selector:
    'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
    '[object.callee.property.name=/^(values|keys|entries)$/][object.arguments.length=0]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

const DATE_FNS_INDEX_IMPORT = {
  selector: "ImportDeclaration[source.value='date-fns']",
  message: "Metro would bundle all of date-fns. Import from the function's module, such as date-fns/addDays.",
};

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/', 'dev/preview/public/', 'screenshots/']),
  {
    files: ['**/*.{js,jsx,cjs}'],
    extends: [js.configs.recommended],
    rules: { eqeqeq: 'error', 'prefer-const': 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  { ignores: ['domain/src/**', 'mobile/src/**'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/**/*.{js,jsx}', 'dev/preview/**/*.{js,jsx}', 'test/**/*.jsx'],
    extends: [expoConfig],
    // Metro and Jest resolve the package.json `imports`; these rules would only parse every dependency again.
    rules: {
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-duplicate-imports': 'error',
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['domain/src/**', 'mobile/src/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL, DATE_FNS_INDEX_IMPORT],
    },
  },
  restrictImports(['domain/**'], [...NON_PRODUCTION, ...SERVER, ...MOBILE, 'node:*', 'react', 'react-native']),
  restrictLayers('server', SERVER_LAYERS, [...NON_PRODUCTION, ...MOBILE]),
  restrictLayers('mobile', MOBILE_LAYERS, [...NON_PRODUCTION, ...SERVER, 'node:*']),
]);
