// `npm run test:browser`: Vitest runs the tests, and Playwright drives Chromium.

import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: fileURLToPath(new URL('../..', import.meta.url)),
  test: {
    include: ['test/browser/**/*.test.ts'],
    globalSetup: 'test/browser/support/pageBuilder.ts',
    // Much of a test is waiting for the next position, so two share two cores.
    maxWorkers: 2,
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
