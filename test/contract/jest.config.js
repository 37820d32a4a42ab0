const nodeProject = require('../nodeProject');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/test/contract/*.test.ts'],
  testTimeout: 180_000,
};
