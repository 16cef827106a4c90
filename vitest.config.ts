import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { slowFirst } from './test/slowFirst.ts';

export default defineConfig({
  test: {
    include: [
      'packages/{shared,server,portal}/test/**/*.test.ts',
      'test/{operations,release}/**/*.test.ts',
    ],
    // Loading the server takes longer than most files take to run.
    isolate: false,
    // More than four would use up PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    sequence: {
      sequencer: slowFirst([
        'operations/month',
        'access/malformed',
        'access/routes',
        'operations/outages',
        'operations/killedServer',
        'operations/demo',
        'model/sequences',
      ]),
    },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    // The sheet reader's process inherits this, and so can load TypeScript.
    execArgv: ['--import', 'tsx'],
    // Far from every organisation in the tests, to show up any use of it.
    env: { TZ: 'America/Los_Angeles' },
  },
});
