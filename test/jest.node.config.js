import { availableParallelism } from 'node:os';

/** Runs every `*.test.js` on Node, as native ES modules: domain, server, sync client, portal and contract tests. */
export default {
  rootDir: '..',
  roots: ['domain', 'server', 'mobile/src', 'dev', 'test'],
  testMatch: ['**/*.test.js'],
  transform: {},
  globalSetup: '<rootDir>/test/support/createTemplateDatabase.js',
  globalTeardown: '<rootDir>/test/support/dropTemplateDatabase.js',
  testTimeout: 60_000,
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
};
