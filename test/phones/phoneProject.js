const path = require('node:path');

const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

/** Jest settings that render the app with one platform's components. */
module.exports = platform => ({
  displayName: platform,
  rootDir: path.join(__dirname, '../..'),
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/phones/*.test.tsx'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  globals: { platformUnderTest: platform },
  resolver: 'react-native-reanimated/jest/resolver',
  modulePathIgnorePatterns: ['<rootDir>/server/dist'],
  transform: {
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/phones/setUp.js'],
});
