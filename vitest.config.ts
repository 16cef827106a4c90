import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'packages/{shared,server,portal}/test/**/*.test.ts',
      'test/{operations,release}/**/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    // The sheet reader's process inherits this, and so can load TypeScript.
    execArgv: ['--import', 'tsx'],
    // Far from every organisation in the tests, to show up any use of it.
    env: { TZ: 'America/Los_Angeles' },
  },
});
