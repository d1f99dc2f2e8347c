import { nodeProject } from './jest.config.js';

// These suites need more than Node (a package registry, PostgreSQL), so each has its own script.
export default {
  ...nodeProject,
  testMatch: ['<rootDir>/tests/(install|postgres)/**/*.test.js'],
  testTimeout: 120_000,
  maxWorkers: 1,
};
