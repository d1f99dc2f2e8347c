import { nodeProject } from './jest.config.js';

export default {
  ...nodeProject,
  testMatch: ['<rootDir>/tests/browser/**/*.test.js'],
  globalSetup: '<rootDir>/tests/support/browser/globalSetup.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/browser/closeAfterEach.js'],
  testTimeout: 180_000,
  maxWorkers: 2,
};
