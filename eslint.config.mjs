import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const HERMES_MESSAGE = 'Hermes or React Native does not provide this API.';
const UNAVAILABLE_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
];
const ITERATOR_HELPER_SELECTOR =
  'CallExpression[callee.property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]';

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'server/target/',
    'dev/.data/',
    'e2e/.output/',
    'bench/.output/',
    'common/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      // A Playwright fixture without dependencies has to take `{}`.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // axios and i18next document calls on their default export.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.mjs', '**/*.config.js', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // bench/ has its own package.json, which `npm ci` at the root does not install.
    files: ['bench/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['mobile/**/*.{js,jsx}', 'common/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '@meguri/dev', 'react-native-web', 'react-dom'],
              message: 'The phone app must not import development or browser code.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'localStorage', 'TextDecoder'],
      'no-restricted-properties': [
        'error',
        ...UNAVAILABLE_PROPERTIES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE }],
    },
  },
  {
    files: ['**/*.test.{js,jsx}', 'mobile/test/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['warn', { assertFunctionNames: ['expect*'] }] },
    languageOptions: { globals: globals.node },
  },
]);
