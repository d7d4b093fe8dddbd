const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEVELOPMENT_CODE = ['**/dev/**', '**/tests/**', '**/e2e/**'];
const DEVICE_CODE = [
  '**/platform/device/**',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  'react-native-maps',
  'react-native-map-clustering',
  ...[
    'constants',
    'contacts',
    'crypto',
    'file-system',
    'haptics',
    'linking',
    'localization',
    'location',
    'screen-capture',
    'secure-store',
    'sms',
    'splash-screen',
  ].map((name) => `expo-${name}`),
];
const VIEW_CODE = ['**/screens/**', '**/components/**', '**/navigation/**', '**/hooks/**'];

/** Forbids `files` to import `patterns`, development code and device implementations. */
function restrictImports(files, patterns) {
  const group = [...DEVELOPMENT_CODE, ...DEVICE_CODE, ...patterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] } };
}

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'src/api/schema.ts', 'test-results']),
  expoConfig,
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['{src,dev,scripts,benchmarks}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['src/**'], []),
  restrictImports(['src/{components,hooks}/**'], ['**/screens/**']),
  restrictImports(['src/store/**'], VIEW_CODE),
  restrictImports(['src/{storage,api}/**'], [...VIEW_CODE, '**/store/**']),
  restrictImports(
    ['src/domain/**'],
    [...VIEW_CODE, '**/store/**', '**/storage/**', '**/api/**', 'react*', 'expo*'],
  ),
  {
    files: ['index.ts', 'src/platform/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group: DEVELOPMENT_CODE }] }] },
  },
]);
