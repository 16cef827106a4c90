// `npm run test:browser`: Vitest runs the tests, and Playwright drives Chromium.

import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { slowFirst } from '../slowFirst.ts';

export default defineConfig({
  root: fileURLToPath(new URL('../..', import.meta.url)),
  test: {
    include: ['test/browser/**/*.test.ts'],
    globalSetup: 'test/browser/support/pageBuilder.ts',
    // Much of a test is waiting, so a core has room for a server and a browser.
    maxWorkers: Math.min(availableParallelism(), 4),
    // Loading the server for each file would take a quarter of the run.
    isolate: false,
    sequence: { sequencer: slowFirst(['phoneAccess']) },
    // The sheet reader is a child process, which inherits these.
    execArgv: ['--import', 'tsx'],
    // A shared CI machine can stall a page. The report marks each retry.
    retry: process.env.CI ? 1 : 0,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    env: { TZ: 'America/Los_Angeles' },
  },
});
