const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** A directory may import from its own layer and from later layers only. */
const LAYERS = [['app'], ['components', 'hooks'], ['context'], ['services'], ['lib', 'constants']];
const TEST_FILES = ['**/*.test.{js,ts,tsx}'];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: app > components, hooks > context > services > lib, constants.',
}));

const devZone = {
  target: [...LAYERS.flat(), 'index.ts', 'app.config.js'],
  from: ['dev', 'e2e'],
  message: 'Production code must not import from dev/ or e2e/.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'server', 'lib/api/schema.d.ts']),
  globalIgnores(['.data', 'coverage', 'playwright-report', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, devZone] },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['dev/testing/*.js', '**/*.test.js'],
    languageOptions: {
      globals: Object.fromEntries(
        [
          'afterAll',
          'afterEach',
          'beforeAll',
          'beforeEach',
          'describe',
          'expect',
          'it',
          'jest',
          'test',
        ].map((name) => [name, 'readonly']),
      ),
    },
  },
]);
