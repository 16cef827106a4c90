// Random sequences of actions, with the server checked against a model.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { serveLines } from './model';
import { createMorning, expectAgreement } from './morning';
import { STEPS } from './steps';

const { MODEL_SEED = 510, MODEL_RUNS = 15 } = process.env;

const server = await startTestServer();
const tookEffect = new Set<string>();
let seatedFromLines = 0;

const snapshotOf = model => JSON.stringify([model, [...model.deactivated]]);

const commands = Object.entries(STEPS).flatMap(
  ([name, { weight, picks, take }]) =>
    Array(weight).fill(
      fc.record(picks).map(picked => ({
        toString: () => `${name} ${JSON.stringify(picked)}`,
        check: ({ seats }) => !(picked.seat >= seats.length),
        async run(model, real) {
          const before = snapshotOf(model);
          const [isAllowed, replying] = take(model, real, {
            ...picked,
            trip: model.trips[picked.trip],
            seat: model.seats.toReversed()[picked.seat],
          });
          const { status, body } = await replying;
          expect(String(status), body.message).toMatch(isAllowed ? /^2/ : /^4/);
          seatedFromLines += serveLines(model);
          await expectAgreement(model, real);
          if (snapshotOf(model) !== before) tookEffect.add(name);
        },
      }))
    )
);

test(
  'the seat, double-booking and state rules hold after each of any steps',
  { timeout: Number(MODEL_RUNS) * 10_000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.commands(commands, { maxCommands: 70, size: 'max' }),
        steps => fc.asyncModelRun(() => createMorning(server), steps)
      ),
      { seed: Number(MODEL_SEED), numRuns: Number(MODEL_RUNS), unbiased: true }
    );
    expect([...tookEffect].sort()).toEqual(Object.keys(STEPS).sort());
    expect(seatedFromLines).toBeGreaterThan(3);
  }
);
