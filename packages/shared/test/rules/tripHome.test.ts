// Which trip home is offered with a trip to work.

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addMinutes, HOUR_MS, instantAt, millis } from '../../src/rules/time';
import { suggestTripHome } from '../../src/rules/tripHome';
import { defaultShiftDate } from '../../src/rules/trips';

const settings = {
  timezone: 'Europe/Berlin',
  bookingCutoffMin: 30,
  nightShiftEndsBy: '12:00',
};

/** `at('27 05:00')`, in the March whose 28th begins summer time. */
const at = (text: string) =>
  instantAt(`2027-03-${text.slice(0, 2)}`, text.slice(3), settings.timezone);

const tripOf = (direction, departAt: Date, fields = {}) => ({
  direction,
  departAt,
  finishAt: addMinutes(departAt, 45),
  shiftDate: defaultShiftDate(departAt, direction, settings),
  status: 'scheduled',
  seatsLeft: 10,
  ...fields,
});
const out = (time: string) => tripOf('to_work', at(time));
const back = (time: string, fields = {}) => tripOf('to_home', at(time), fields);
const seatOn = (trip, source = 'self') => ({
  ...trip,
  status: 'booked',
  source,
});

const suggest = (outbound, trips, bookings = []) =>
  suggestTripHome(outbound, { now: at('25 12:00'), settings, trips, bookings });

const timetable = ['26', '27', '28'].flatMap(day =>
  ['06:15', '14:15', '18:15', '22:15'].map(time => back(`${day} ${time}`))
);

test.each([
  ['26 05:00', '26 14:15'],
  ['26 13:00', '26 22:15'],
  ['26 21:00', '27 06:15'],
  ['27 21:00', '28 06:15'],
])('out on the %s comes home on the %s', (departure, home) => {
  expect(suggest(out(departure), timetable)).toEqual(back(home));
});

test('a rider’s own longer shift counts, and requested overtime doesn’t', () => {
  const after = (source: string) =>
    suggest(out('26 05:00'), timetable, [
      seatOn(out('24 05:00')),
      seatOn(back('24 18:15'), source),
    ]);

  expect(after('self')).toEqual(back('26 18:15'));
  expect(after('request')).toEqual(back('26 14:15'));
});

test('a full or cancelled trip gives way to a second bus, never to another shift', () => {
  const full = back('26 14:15', { seatsLeft: 0 });
  const cancelled = back('26 14:15', { status: 'cancelled' });
  const [second, later] = [back('26 14:15'), back('26 18:15')];

  expect(suggest(out('26 05:00'), [full, second, later])).toBe(second);
  expect(suggest(out('26 05:00'), [full, later])).toBe(full);
  expect(suggest(out('26 05:00'), [cancelled, later])).toBeUndefined();
});

describe('for any timetable', () => {
  const departure = fc
    .nat(2 * 96)
    .map(quarters => addMinutes(at('27 00:00'), quarters * 15));
  const outbound = departure.map(time => tripOf('to_work', time));
  const trips = fc.array(
    fc
      .tuple(
        fc.constantFrom('to_home', 'to_work'),
        departure,
        fc.record({
          seatsLeft: fc.nat(2),
          status: fc.constantFrom('scheduled', 'scheduled', 'cancelled'),
        })
      )
      .map(parts => tripOf(...parts)),
    { minLength: 10, maxLength: 25 }
  );
  const holds = check =>
    fc.assert(
      fc.property(outbound, trips, (first, others) => {
        const home = suggest(first, others);
        fc.pre(home !== undefined);
        check(home, first, others);
      }),
      { seed: 1 }
    );

  test('it is a trip home that runs, a plausible shift after arriving', () =>
    holds((home, first) => {
      const hours = (millis(home.departAt) - millis(first.finishAt)) / HOUR_MS;
      expect(home).toMatchObject({ direction: 'to_home', status: 'scheduled' });
      expect(hours).toBeGreaterThanOrEqual(3);
      expect(hours).toBeLessThanOrEqual(14);
    }));

  test('the order of the list plays no part', () =>
    holds((home, first, others) => {
      expect(suggest(first, others.toReversed()).departAt).toEqual(
        home.departAt
      );
    }));

  test('once it is booked, nothing more is suggested', () =>
    holds((home, first, others) => {
      expect(suggest(first, others, [seatOn(home)])).toBeUndefined();
    }));
});
