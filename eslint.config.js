const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const globals = require('globals');

const PRODUCT_FILES = ['index.ts', '{src,domain,functions/src}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Each layer may import only the layers after it. */
const APP_LAYERS = [
  ['./src/screens'],
  ['./src/hooks', './src/components'],
  ['./src/store'],
  ['./src/services'],
];

const layerZones = APP_LAYERS.slice(1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(0, index + 1).flat(),
}));

const screenZones = readdirSync('src/screens').map((screen) => ({
  target: `./src/screens/${screen}`,
  from: './src/screens',
  except: [`./${screen}`],
}));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '.emulators',
    '**/dist',
    'dist-native',
    'functions/lib',
    'generated',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and the rules are slow because they parse every dependency.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Playwright requires a destructuring pattern in every fixture.
  { files: ['test/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './src', './domain', './functions'],
              from: ['./dev', './test', './bench'],
            },
            { target: './domain', from: ['./src', './functions'] },
            { target: './functions', from: './src' },
            { target: './src', from: './functions' },
            ...layerZones,
            ...screenZones,
          ],
        },
      ],
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|NODE_ENV|FUNCTIONS_EMULATOR)$/]',
          message: 'Product code receives adapters and never checks its environment.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Image', 'Pressable', 'Text', 'TouchableOpacity'],
              message: 'Use the component kit in src/components/ui.',
            },
          ],
          patterns: [{ regex: '^firebase/', message: 'Only src/services may call Firebase.' }],
        },
      ],
    },
  },
  {
    files: ['src/components/ui/{AppText,Touchable}.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
]);
