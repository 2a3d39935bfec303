const fs = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const SHIPPED_SOURCE = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];
const DEVELOPMENT_SOURCE = ['dev/{phone,preview,stand-ins}/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}'];

/** A layer may import only from itself and from the layers after it. */
const LAYERS = [
  ['app'],
  ['src/features'],
  ['src/components'],
  ['src/hooks', 'src/providers'],
  ['src/store'],
  ['src/services'],
  ['src/design-system', 'src/i18n', 'src/config', 'src/utils'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: `Dependencies run one way: ${LAYERS.map((layer) => layer.join(', ')).join(' → ')}.`,
}));

const featureDirectories = fs
  .readdirSync(path.join(__dirname, 'src/features'))
  .map((featureName) => `src/features/${featureName}`);

const featureZones = featureDirectories.map((directory) => ({
  target: ['app', ...featureDirectories.filter((other) => other !== directory)],
  from: directory,
  except: ['./index.ts'],
  message: `Import from ${directory}/index.ts.`,
}));

const shippedCodeZones = [
  { from: ['dev', 'test', 'e2e', 'bench'], message: 'Development code must not ship.' },
  { from: 'server', except: ['./src/domain'], message: 'The app shares only server/src/domain.' },
].map((zone) => ({ ...zone, target: ['index.ts', 'app', 'src'] }));

const apisMissingFromHermes = [
  { property: 'toSorted' },
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig(
  // The server's own configuration covers server/ and dev/server/.
  globalIgnores([
    'server',
    'dev/server',
    'android',
    'ios',
    '**/dist',
    '**/.expo',
    '**/*.generated.ts',
    'coverage',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // These parse every imported package, and tsc reports the same errors.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: [...SHIPPED_SOURCE, ...DEVELOPMENT_SOURCE],
    ignores: TESTS,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: SHIPPED_SOURCE,
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...apisMissingFromHermes],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...shippedCodeZones] },
      ],
    },
  },
  {
    // Every cycle between features passes through their index files.
    files: ['src/features/*/index.ts'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    // tsc does not check tests, so they have no type information.
    files: TESTS,
    extends: [typescriptEslint.configs.disableTypeChecked],
  },
  {
    // Playwright's fixtures call a parameter named `use` and destructure an empty object.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
);
