// Timetables held against shifts, and the shifts that they imply.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  coverageOf,
  daysAfterShiftStart,
  impliedShifts,
  legsLost,
  shiftsMissed,
  suggestDeparture,
} from '../../src/rules/shiftCoverage';
import { nameHours, shiftServedBy } from '../../src/rules/shifts';
import { addMinutes, daysBetween, instantAt } from '../../src/rules/time';

const route = (direction, times: string, weekdays = [1, 2, 3, 4, 5]) => ({
  direction,
  runMin: 45,
  departures: times.split(' ').map(departTime => ({ departTime, weekdays })),
});
const times = fc
  .nat(287)
  .map(step => new Date(step * 300_000).toISOString().slice(11, 16));

test('agrees with the rule for dated trips, and suggests a time that serves', () => {
  const day = '2027-01-18';
  fc.assert(
    fc.property(
      fc.record({
        direction: fc.constantFrom('to_work', 'to_home'),
        runMin: fc.nat(180),
      }),
      fc.record({ startTime: times, endTime: times }),
      times,
      (run, hours, anyTime) => {
        const suggested = suggestDeparture(run, hours);
        expect(daysAfterShiftStart(run, suggested, hours)).toBeDefined();
        for (const time of [anyTime, suggested]) {
          const departAt = instantAt(day, time, 'UTC');
          const trip = {
            ...run,
            departAt,
            finishAt: addMinutes(departAt, run.runMin),
          };
          const served = shiftServedBy(trip, [hours], 'UTC');
          expect(daysAfterShiftStart(run, time, hours)).toBe(
            served && daysBetween(served.date, day)
          );
        }
      }
    ),
    { seed: 17, numRuns: 500 }
  );
});

test('a 06:15 from Monday to Friday leaves Friday’s night shift at work', () => {
  const line = [route('to_work', '21:00'), route('to_home', '06:15')];
  expect(
    coverageOf(line, { startTime: '22:00', endTime: '06:00' })
  ).toMatchObject([
    { times: ['21:00'], servedDays: [1, 2, 3, 4, 5, 7], missingDays: [7] },
    { times: ['06:15'], missingDays: [5], isGap: true },
  ]);
});

test.each([
  [
    '05:00 13:00 21:00',
    '14:15 22:15 06:15',
    '06:00–14:00 14:00–22:00 22:00–06:00',
  ],
  ['04:30 05:00 17:00', '18:10 18:45 06:10', '06:00–18:00 18:00–06:00'],
  ['07:35', '17:10', '08:30–17:00'],
  ['23:00', '08:15', '00:00–08:00'],
  ['05:00', '07:00', ''],
])('buses at %s and %s imply %s', (out, back, shifts) => {
  const implied = impliedShifts([
    route('to_work', out),
    route('to_home', back),
  ]);
  expect(implied.map(nameHours).join(' ')).toBe(shifts);
});

const EARLY = { startTime: '06:00', endTime: '14:00' };
const LATE = { startTime: '14:00', endTime: '23:00' };

test.each([
  ['to_work', '05:00', '05:15', []],
  ['to_work', '05:00', '05:16', [EARLY]],
  ['to_work', '05:00', '13:00', [EARLY]],
  ['to_work', '09:00', '10:00', []],
  ['to_home', '23:15', '00:30', []],
  ['to_home', '23:15', '00:31', [LATE]],
])('a bus %s moved from %s to %s misses %j', (direction, from, to, missed) => {
  expect(shiftsMissed(route(direction, from), [EARLY, LATE], from, to)).toEqual(
    missed
  );
});

test('new hours lose only the legs that had a bus', () => {
  const line = [route('to_work', '05:00'), route('to_home', '14:15')];
  const lost = (change, routes = line) =>
    legsLost(routes, EARLY, { ...EARLY, ...change });
  expect(lost({ startTime: '06:30' })).toEqual([]);
  expect(lost({ startTime: '08:00' })).toEqual(['to_work']);
  expect(lost(LATE)).toEqual(['to_work', 'to_home']);
  expect(lost(LATE, line.slice(1))).toEqual(['to_home']);
});
