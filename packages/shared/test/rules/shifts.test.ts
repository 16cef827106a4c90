// Which trips serve which shift, over nights, midnight and clock changes.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  servesShift,
  shiftServedBy,
  shiftSpan,
  tripsServing,
} from '../../src/rules/shifts';
import { addDays, HOUR_MS, instantAt, MINUTE_MS } from '../../src/rules/time';

const BERLIN = 'Europe/Berlin';
const RUN_MS = 45 * MINUTE_MS;
const NIGHT = { startTime: '22:00', endTime: '06:00' };

const leaving = (direction, departAt: number) => ({
  direction,
  departAt,
  finishAt: departAt + RUN_MS,
});
const trip = (direction, date: string, time: string) =>
  leaving(direction, +instantAt(date, time, BERLIN));
const waiting = (direction, span, minutes: number) =>
  leaving(
    direction,
    direction === 'to_work'
      ? span.startAt - minutes * MINUTE_MS - RUN_MS
      : span.endAt + minutes * MINUTE_MS
  );

const times = fc.oneof(
  fc.constantFrom('00:00', '02:00', '02:30', '06:00', '22:00'),
  fc
    .nat(95)
    .map(quarter =>
      new Date(quarter * 15 * MINUTE_MS).toISOString().slice(11, 16)
    )
);
const cases = fc.record({
  hours: fc.record({ startTime: times, endTime: times }),
  date: fc
    .tuple(
      fc.constantFrom(
        '2027-03-14',
        '2027-03-28',
        '2027-09-05',
        '2027-10-31',
        '2027-12-31'
      ),
      fc.integer({ min: -1, max: 1 })
    )
    .map(([date, days]) => addDays(date, days)),
  timezone: fc.constantFrom(
    BERLIN,
    'America/New_York',
    'America/Santiago',
    'Asia/Kolkata'
  ),
  direction: fc.constantFrom('to_work', 'to_home'),
  wait: fc.integer({ min: -30, max: 120 }),
});

test('a trip serves a shift just when the wait is 0 to 90 minutes, and leads back to its day', () => {
  fc.assert(
    fc.property(cases, ({ hours, date, timezone, direction, wait }) => {
      const span = shiftSpan(date, hours, timezone);
      const bus = waiting(direction, span, wait);
      const serves = wait >= 0 && wait <= 90;
      expect(servesShift(bus, span)).toBe(serves);
      expect(shiftServedBy(bus, [hours], timezone)?.date).toBe(
        serves ? date : undefined
      );
    }),
    { seed: 17, numRuns: 1000 }
  );
});

test('the nearest trip comes first', () => {
  fc.assert(
    fc.property(
      cases,
      fc.array(fc.nat(150)),
      ({ hours, date, timezone, direction }, waits) => {
        const span = shiftSpan(date, hours, timezone);
        const buses = waits.map(wait => ({
          ...waiting(direction, span, wait),
          wait,
        }));
        expect(
          tripsServing(buses, span, direction).map(({ wait }) => wait)
        ).toEqual(waits.filter(wait => wait <= 90).sort((a, b) => a - b));
      }
    ),
    { seed: 17 }
  );
});

test.each([
  ['2027-03-27', 7],
  ['2027-10-30', 9],
])(
  'the night of %s lasts %i hours, and the 06:15 still takes it home',
  (date, hours) => {
    const span = shiftSpan(date, NIGHT, BERLIN);
    expect(span.endAt - span.startAt).toBe(hours * HOUR_MS);
    expect(servesShift(trip('to_home', addDays(date, 1), '06:15'), span)).toBe(
      true
    );
    expect(servesShift(trip('to_home', date, '06:15'), span)).toBe(false);
  }
);

test('a 00:00 start is served by the evening before', () => {
  const shift = { startTime: '00:00', endTime: '08:00' };
  expect(
    shiftServedBy(
      trip('to_work', '2027-01-17', '23:00'),
      [NIGHT, shift],
      BERLIN
    )
  ).toMatchObject({ shift, date: '2027-01-18' });
});
