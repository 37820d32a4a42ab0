const nodeProject = require('./test/nodeProject');
const phoneProject = require('./test/phones/phoneProject');

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/test/(contract|operations)/',
      ],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/server/**/*.spec.ts'],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
