const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const APP_DIRECTORIES = ['app', 'components', 'hooks', 'lib'];

/** Each directory, with the directories that it must not import from. */
const FORBIDDEN_IMPORTS = {
  app: [],
  components: ['app'],
  hooks: ['app', 'components'],
  lib: ['app', 'components', 'hooks'],
  'lib/domain': [
    ...['app', 'components', 'hooks'],
    ...['lib/store', 'lib/sync', 'lib/transfer', 'lib/services'],
  ],
};

const BARREL_MODULES = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: the barrel doubles the bundle’s module count.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this.';

function restrictImports(files, directories) {
  const patterns = [
    { group: [...directories, 'dev', 'e2e'].map((directory) => `@/${directory}/*`) },
    { group: ['../*'], message: 'Import other directories through the @/ alias.' },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_MODULES, patterns }],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'ios/', 'android/', '**/*.generated.ts'] },
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc resolves every import, and these rules parse each dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', jest: 'readonly', afterEach: 'readonly' },
    },
  },
  restrictImports(['index.ts'], []),
  ...Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbidden]) =>
    restrictImports([`${directory}/**/*.{ts,tsx}`], forbidden)
  ),
  {
    files: APP_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'Iterator'],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'supportedValuesOf' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|some|every|find|reduce|flatMap|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(values|keys|entries)$/]',
          message: `Iterator helper. ${HERMES_MESSAGE}`,
        },
      ],
    },
  },
]);
