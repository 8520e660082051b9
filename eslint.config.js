const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

const forbid = (regex, message) => ({ regex, message });
const forbidDirectories = (names, message) =>
  forbid(`^(\\.\\.?/)+(src/)?(${names.join('|')})(/|$)`, message);

const NO_DEV_CODE = forbidDirectories(
  ['dev', 'test', 'bench'],
  'Shipped code never imports dev/, test/ or bench/.',
);
const NO_FIREBASE = forbid(
  '^@?firebase(/|$)',
  'Only src/api/ and src/services/native/ import the Firebase client SDK.',
);
const NO_SERVER_CODE = forbid(
  '^firebase-(admin|functions)|^(\\.\\.?/)+(functions|scripts)/',
  'Server code stays out of the app and the domain.',
);
const NO_APP_CODE = forbid(
  '^(\\.\\./)+src/|^react(-native)?$',
  'domain/ and functions/ do not depend on the app.',
);
const NO_RELATIVE_DOMAIN = forbid('^(\\.\\.?/)+domain/', 'Import @garaa/domain/<area>/<file>.');
const NO_INTERFACE = forbid(
  '^(\\.\\./)+(screens|navigation|components)/',
  'Imports run one way: screens → queries → api → domain.',
);
const NO_QUERIES = forbid(
  '^(\\.\\./)+(queries|context)/|^react$',
  'src/api/ does not depend on React or on the hooks that call it.',
);
const NO_API = {
  ...forbid(
    '^(\\.\\./)+api/(?!core/errors$)',
    'The interface reaches src/api/ through src/queries/.',
  ),
  allowTypeImports: true,
};

/** A later entry replaces an earlier one for the same file, so each lists all of its patterns. */
const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [NO_DEV_CODE, NO_RELATIVE_DOMAIN, ...patterns] },
    ],
  },
});

const COLOR_PATTERN = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const COLOR_MESSAGE = 'Colours are defined in src/theme/.';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', '.cache', 'dev/.data', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every imported package, and TypeScript reports the same mistakes.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Only the app's bundler inlines environment variables.
    files: ['{bench,dev,functions,scripts,test}/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  restrictImports(['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'], [NO_SERVER_CODE, NO_FIREBASE]),
  restrictImports(
    ['src/{screens,components}/**/*.{ts,tsx}'],
    [NO_SERVER_CODE, NO_FIREBASE, NO_API],
  ),
  restrictImports(
    ['src/queries/**/*.{ts,tsx}'],
    [NO_SERVER_CODE, NO_FIREBASE, { ...NO_INTERFACE, regex: '^(\\.\\./)+screens/' }],
  ),
  restrictImports(['src/api/**/*.ts'], [NO_SERVER_CODE, NO_INTERFACE, NO_QUERIES]),
  restrictImports(['src/services/native/**/*.{ts,tsx}'], [NO_SERVER_CODE]),
  restrictImports(['domain/**/*.ts'], [NO_SERVER_CODE, NO_FIREBASE, NO_APP_CODE]),
  restrictImports(['functions/**/*.ts'], [NO_FIREBASE, NO_APP_CODE]),
  restrictImports(['scripts/**/*.ts'], [NO_FIREBASE]),
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
        { selector: `TemplateElement[value.raw=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
      ],
    },
  },
]);
