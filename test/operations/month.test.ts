// A month at a small plant. The benchmark `month` runs the same at a large one.

import { expect, test } from 'vitest';
import { HAPPENINGS, runMonth } from '../../bench/month/runMonth';

const { MONTH_SEED = 1 } = process.env;

test(
  'seats, no-shows, notices and records are right on every day of a month',
  { timeout: 600_000 },
  async () => {
    const { faults, errors, counts } = await runMonth(
      { people: 24, lines: 2 },
      Number(MONTH_SEED)
    );

    expect(faults).toEqual([]);
    expect(errors).toEqual([]);
    const expected = [
      ...HAPPENINGS,
      'leftBehind',
      'walkOnSeated',
      'notice: waits ended',
    ];
    expect(expected.filter(name => !counts.get(name))).toEqual([]);
    expect(counts.get('ride')).toBeGreaterThan(600);
  }
);
