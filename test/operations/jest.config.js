const nodeProject = require('../nodeProject');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/test/operations/*.test.ts'],
  globalSetup: '<rootDir>/test/operations/buildServer.js',
  testTimeout: 180_000,
  maxWorkers: 1,
};
