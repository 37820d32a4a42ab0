const path = require('node:path');

const ESM_ONLY_PACKAGES = [
  '@exodus',
  'boolbase',
  'css-select',
  'css-what',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'encoding-sniffer',
  'entities',
  'htmlparser2',
  'nth-check',
  'p-queue',
  'p-timeout',
  'request-filtering-agent',
  'uuid',
];

/** Jest settings for tests that run in plain Node. */
module.exports = {
  rootDir: path.join(__dirname, '..'),
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/server/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`,
  ],
  transform: {
    '\\.[jt]s$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', decorators: true },
          transform: {
            legacyDecorator: true,
            decoratorMetadata: true,
            useDefineForClassFields: false,
          },
        },
      },
    ],
  },
};
