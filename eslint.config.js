const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const { importX, createNodeResolver } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const ts = require('typescript-eslint');

const TOOLING = ['dev', 'e2e', 'bench', 'test', 'server/test'];
const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** Each row may import only from the rows below it. */
const APP_LAYERS = [
  ['index.js', 'native'],
  ['App.tsx', 'navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['contexts'],
  ['services'],
  ['theme'],
  ['shared'],
];
const APP = APP_LAYERS.flat().filter(place => place !== 'shared');

const zones = [
  ...APP_LAYERS.flatMap((target, row) =>
    [...TOOLING, 'server', ...APP_LAYERS.slice(0, row).flat()].map(from => ({
      target,
      from,
      except:
        target.includes('screens') && from === 'navigation'
          ? ['./types.ts']
          : [],
    })),
  ),
  { target: 'server/src', from: [...TOOLING, ...APP] },
];

const nativeLibraries = {
  message: 'Native abilities come through the Device.',
  group: [
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-mmkv-storage',
    'react-native-nitro-*',
    'react-native-notify-kit',
    'react-native-share',
    'react-native-vision-camera',
  ],
};
const allIcons = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import icons one by one: the root import adds 1.9 MB.',
};
const restrictImports = (...paths) => ({
  'no-restricted-imports': ['error', { paths, patterns: [nativeLibraries] }],
});

module.exports = defineConfig(
  globalIgnores(['**/dist/', 'android/', 'ios/', 'test-results/']),
  js.configs.recommended,
  ts.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] }),
      ],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    ignores: TESTS,
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  { ignores: ['index.js', 'native/**'], rules: restrictImports(allIcons) },
  {
    files: ['services/**', 'shared/**'],
    rules: restrictImports(
      { name: 'react', allowTypeImports: true },
      { name: 'react-native' },
    ),
  },
  {
    files: ['**/*.tsx', '{hooks,screens,components,contexts}/**/*.ts'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: [
      '**/*.{js,mjs,mts}',
      '*.config.ts',
      ...TESTS,
      ...TOOLING.map(folder => `${folder}/**`),
    ],
    extends: [ts.configs.disableTypeChecked],
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
