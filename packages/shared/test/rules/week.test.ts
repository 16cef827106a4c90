// Rotations in past rides, and pairing rides into working days.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { habitsOf, repeatedOn } from '../../src/rules/habits';
import { addDays, addMinutes, instantAt } from '../../src/rules/time';
import { bookableDates, defaultShiftDate } from '../../src/rules/trips';
import { planDay, startingDays } from '../../src/rules/weekPlan';
import { flawOf, groupByShift } from '../../src/rules/workDays';

const timezone = 'Europe/Berlin';
/** Summer time began the day before. */
const MONDAY = '2027-03-29';
const OUT = { E: '05:00', L: '13:00', N: '21:00' };

function ride(date: string, time: string, direction = 'to_work', more = {}) {
  const departAt = instantAt(date, time, timezone);
  return {
    direction,
    departAt: departAt.toISOString(),
    finishAt: addMinutes(departAt, 45).toISOString(),
    shiftDate: defaultShiftDate(departAt, direction, {
      timezone,
      nightShiftEndsBy: '12:00',
    }),
    status: 'attended',
    source: 'self',
    ...more,
  };
}

/** One letter for each past week, and a dash for one off. */
const weeksOf = (letters: string) =>
  [...letters].flatMap((letter, index) =>
    [0, 1, 2, 3, 4].flatMap(weekday => {
      const date = addDays(MONDAY, 7 * (index - letters.length) + weekday);
      return OUT[letter] ? ride(date, OUT[letter], 'to_work', { letter }) : [];
    })
  );

const nextOf = (rides, shiftDate = MONDAY) =>
  habitsOf(rides, MONDAY).rideFor({ shiftDate, direction: 'to_work' });

test.each([
  ['E', 'E'],
  ['EL', 'E'],
  ['ELN', 'E'],
  ['ELNELNEL', 'N'],
  ['EELLEELL', 'E'],
  ['EEELEEE', 'L'],
  ['ELEL-L', 'E'],
  ['EEEEEEEL', 'L'],
  ['EEEELLL-', 'L'],
])('after the weeks %s comes %s', (past, next) => {
  expect(nextOf(weeksOf(past)).letter).toBe(next);
});

test('every other Saturday is a rotation too', () => {
  const saturdays = (...weeksBack: number[]) => [
    ...weeksOf('EEEEEEEE'),
    ...weeksBack.map(back => ride(addDays(MONDAY, 5 - 7 * back), '05:00')),
  ];
  expect(nextOf(saturdays(2, 4, 6, 8), addDays(MONDAY, 5))).toBeDefined();
  expect(nextOf(saturdays(1, 3, 5, 7), addDays(MONDAY, 5))).toBeUndefined();
});

test('any rotation of up to four weeks is found in eight, despite two missed days', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[ELN]{1,4}$/),
      fc.array(
        fc.nat(39).filter(day => day % 5 > 0),
        { maxLength: 2 }
      ),
      (rotation, missed) => {
        const letters = rotation.repeat(9).slice(0, 9);
        const rides = weeksOf(letters.slice(0, 8)).filter(
          (_, day) => !missed.includes(day)
        );
        expect(repeatedOn(MONDAY, nextOf(rides), timezone).departAt).toBe(
          ride(MONDAY, OUT[letters[8]]).departAt
        );
      }
    ),
    { seed: 510 }
  );
});

test.each([
  ['a night', ['0 21:00'], ['1 06:15'], [undefined]],
  ['a stale trip home', ['0 21:00'], ['0 14:15'], ['home_first']],
  ['the early shift’s trip home', ['0 13:00'], ['0 14:15'], ['home_early']],
  ['the night’s trip home', ['0 05:00'], ['1 06:15'], ['home_late']],
  ['one way each', ['0 05:00'], ['1 14:15'], ['no_way_home', 'no_way_in']],
  [
    'overtime after a night',
    ['0 21:00', '1 21:00'],
    ['1 14:15 request'],
    [undefined, 'no_way_home'],
  ],
])('the flaws of %s', (_, outs, backs, flaws) => {
  const rides = Object.entries({ to_work: outs, to_home: backs }).flatMap(
    ([direction, texts]) =>
      texts.map(text => {
        const [day, time, source] = text.split(' ');
        return ride(addDays(MONDAY, Number(day)), time, direction, { source });
      })
  );
  const days = groupByShift(rides, [], timezone);
  expect(days.map(day => flawOf(day, MONDAY))).toEqual(flaws);
});

test('a rostered shift from midnight takes the evening’s bus, and leaves overtime’s seat alone', () => {
  const at = (day: number, time: string, direction: string, more = {}) =>
    ride(addDays(MONDAY, day), time, direction, {
      id: `${day} ${time}`,
      status: 'scheduled',
      seatsLeft: 1,
      ...more,
    });
  const duty = { kind: 'hours', startTime: '00:00', endTime: '08:00' };
  const facts = {
    timezone,
    now: MONDAY,
    dates: bookableDates(MONDAY),
    cutoffs: { bookingCutoffMin: 30, cancelCutoffMin: 15 },
    trips: [at(1, '23:00', 'to_work'), at(2, '08:15', 'to_home')],
    bookings: [at(1, '12:15', 'to_home', { status: 'booked' })],
    shifts: [],
    waits: [],
    absences: [],
    requests: [],
    roster: [{ date: addDays(MONDAY, 2), duty, legs: [] }],
    outlook: { usualRides: [], closures: [] },
  };
  const start = startingDays(facts).find(day => day.pattern?.shift);
  expect(planDay(facts, start).legs).toMatchObject([
    { state: 'book', trip: { id: '1 23:00' } },
    { state: 'clash', trip: { id: '2 08:15' } },
  ]);

  const restIfAway = (day: string) =>
    startingDays({
      ...facts,
      absences: [{ fromDate: day, untilDate: day }],
    }).find(({ date }) => date === start.date).rest;
  expect(restIfAway(addDays(start.date, -1))).toBe('away');
  expect(restIfAway(start.date)).toBeUndefined();
});
