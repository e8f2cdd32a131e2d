const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// A directory of src/ imports only from its own row and the rows below it.
const layers = [
  ['features'],
  ['store'],
  ['ui', 'sync'],
  ['database'],
  ['nntp', 'mime', 'threading'],
  ['adapters'],
  ['primitives'],
];
const getPaths = (directories) => directories.map((directory) => `./src/${directory}`);
const layerZones = layers.slice(1).map((directories, index) => ({
  target: getPaths(directories),
  from: getPaths(layers.slice(0, index + 1).flat()),
}));

const restrictedPackages = [
  { name: 'expo-constants', message: 'It is installed only as a peer of expo-router.' },
  {
    name: 'phosphor-react-native',
    allowTypeImports: true,
    message: 'Import phosphor-react-native/src/icons/<Name>: the index module adds 6 MB.',
  },
];
const testFiles = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'android', 'ios', 'dist', 'coverage', 'playwright-report']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript checks imports; these rules parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: './app' },
            { target: './src/ui', from: './src/sync' },
            { target: './src/sync', from: './src/ui' },
            { target: ['./index.ts', './app', './src'], from: ['./dev', './test', './bench'] },
            { target: ['./app', './src/!(adapters)/**'], from: './src/adapters/phone' },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: restrictedPackages, patterns: ['node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'parse', message: 'Hermes misreads RFC 5322 dates.' },
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
        { property: 'groupBy', message: 'Hermes lacks Object.groupBy and Map.groupBy.' },
        { object: 'Array', property: 'fromAsync', message: 'Hermes lacks it.' },
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks it." },
        { object: 'signal', property: 'reason', message: "React Native's AbortSignal lacks it." },
      ],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: 'The app connects only to news servers, through openSocket.',
        })),
        { name: 'TextDecoder', message: 'Hermes decodes only UTF-8. Use decodeText.' },
        { name: 'Buffer', message: 'Hermes has no global Buffer. Import it from "buffer".' },
      ],
    },
  },
  {
    files: ['src/{sync,database,nntp,mime,threading,primitives}/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(node:|@?react|@?expo)' }] }],
    },
  },
]);
