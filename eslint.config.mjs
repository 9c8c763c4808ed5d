import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const NATIVE_IMPORTS = [
  { name: 'react-native', importNames: ['NativeModules', 'NativeEventEmitter', 'PermissionsAndroid', 'Platform'] },
  { name: '@notifee/react-native' },
  { name: 'react-native-device-info' },
  { name: 'react-native-dialog' },
  { name: 'react-native-localize' },
].map((entry) => ({ ...entry, message: 'Only src/api and index.js may import platform-bound modules.' }));

function restrictImports(files, directories, paths = NATIVE_IMPORTS) {
  const regex = `^\\.\\.?/(.*/)?(${[...directories, 'dev', 'test'].join('|')})(/|$)`;
  const message = 'Imports run from router to pages to components and stores to utils. See docs/architecture.md.';
  return { files, rules: { 'no-restricted-imports': ['error', { paths, patterns: [{ regex, message }] }] } };
}

const REQUIRE_ACCESSIBILITY_ROLE = {
  selector:
    "JSXOpeningElement[name.name=/^(Pressable|Touchable|TouchableRipple)$/]:not(:has(JSXAttribute[name.name='role']))",
  message: 'A pressable element needs a role for TalkBack.',
};

export default [
  { ignores: ['build/', 'android/'] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { curly: ['error', 'multi-line'], eqeqeq: 'error', 'no-nested-ternary': 'error', 'prefer-const': 'error' },
  },
  { files: ['index.js', 'src/**', 'dev/**/*.js'], ...reactHooks.configs.flat.recommended },
  {
    files: ['index.js', 'src/**'],
    languageOptions: {
      globals: { setTimeout: 'readonly', clearTimeout: 'readonly', ErrorUtils: 'readonly', TextEncoder: 'readonly' },
    },
    rules: { 'no-restricted-syntax': ['error', REQUIRE_ACCESSIBILITY_ROLE] },
  },
  { files: ['dev/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['*.config.js', '**/*.mjs', 'dev/benchmark/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  restrictImports(['index.js'], [], []),
  restrictImports(['src/App.js', 'src/router/**'], ['api']),
  restrictImports(['src/pages/**'], ['api', 'router', 'App']),
  restrictImports(['src/components/**'], ['api', 'router', 'pages', 'stores', 'App']),
  restrictImports(['src/stores/**'], ['api', 'router', 'pages', 'components', 'App']),
  restrictImports(['src/utils/**'], ['api', 'router', 'pages', 'components', 'stores', 'App']),
  restrictImports(['src/api/**'], ['router', 'pages', 'components', 'stores', 'App'], []),
];
