const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const PHONE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  'expo-background-task',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-picker',
  'expo-media-library',
  'expo-network',
  'expo-secure-store',
  'expo-share-intent',
  'expo-sharing',
  'expo-task-manager',
  'react-native-zeroconf',
];
const NOT_ON_PHONES = ['Buffer', 'process', 'window', 'document', 'URL', 'Intl', 'structuredClone', 'fetch'];
const JS_TIMERS = ['setTimeout', 'setInterval'];

const noTools = { group: ['**/tools/*', '**/tests/*', 'node:*'], message: 'This would reach a phone bundle.' };
const noPhonePackages = { group: PHONE_PACKAGES, message: 'Go through src/platform.' };
const noScreens = { group: ['@/components/*'], message: 'Imports run from screens to stores, not back.' };
const noReact = {
  regex: '^(react|expo|@/(stores|hooks)/|@/platform$|@/platform/(phone|web)|zustand$)',
  message: 'The engine is plain TypeScript on the platform interfaces.',
};
const restrict = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      'android',
      'ios',
      'public',
      '.expo',
      '.tools',
      '.homeshelf',
      'expo-env.d.ts',
      '**/uniwind-types.d.ts',
    ],
  },
  expo,
  { files: ['*.js', 'modules/**/*.js', 'tools/**', 'tests/**'], languageOptions: { globals: globals.node } },
  { files: ['tools/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{app,src,modules,tools}/**/*.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['app/**', 'src/components/**'], rules: restrict(noTools, noPhonePackages) },
  { files: ['src/stores/**', 'src/hooks/**'], rules: restrict(noTools, noPhonePackages, noScreens) },
  {
    files: ['src/lib/**', 'src/api/**'],
    rules: {
      ...restrict(noTools, noPhonePackages, noScreens, noReact),
      'no-restricted-globals': ['error', ...NOT_ON_PHONES, ...JS_TIMERS],
    },
  },
]);
