import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** Runs every `*.test.js` on Node: domain, server, sync client, portal and contract tests. */
export default defineConfig({
  test: {
    include: ['{domain,server,mobile/src,dev,test}/**/*.test.js'],
    globals: true,
    globalSetup: 'test/support/setUpTemplateDatabase.js',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: Math.min(4, availableParallelism()),
    // The files of a worker share their modules, because loading the server takes longer than most files' tests.
    isolate: false,
    restoreMocks: true,
    unstubGlobals: true,
    // Node itself loads everything but the test files, untransformed, as it does in production.
    server: { deps: { external: [/(?<!\.test)\.js$/] } },
  },
});
