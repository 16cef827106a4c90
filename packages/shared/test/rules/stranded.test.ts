// What a rider may do once their bus has failed them.

import { expect, test } from 'vitest';
import { bookingOptionFor, canGiveUp } from '../../src/rules/bookingOptions';
import { minutesLateToStart, nextBusesFor } from '../../src/rules/stranded';

const at = (time: string) => `2027-01-12T${time}:00Z`;
const CUTOFFS = { bookingCutoffMin: 30, cancelCutoffMin: 15 };
const SHIFT = {
  routeId: 'north',
  direction: 'to_work',
  shiftDate: '2027-01-12',
};
const BROKEN = { problem: { kind: 'broken_down' } };

const seat = (fields = {}) => ({
  ...SHIFT,
  tripId: 'own',
  status: 'booked',
  tripStatus: 'started',
  departAt: at('05:00'),
  pickupAt: at('05:18'),
  ...fields,
});
const trip = (time: string, fields = {}) => ({
  ...SHIFT,
  id: time,
  status: 'started',
  departAt: at(time),
  seatsLeft: 3,
  ...fields,
});

test.each([
  ['on its way', {}, '05:10', 'none'],
  ['broken down', BROKEN, '05:10', 'switch'],
  ['9 minutes overdue', { tripStatus: 'scheduled' }, '05:09', 'none'],
  ['10 minutes overdue', { tripStatus: 'scheduled' }, '05:10', 'switch'],
  [
    'cut short',
    { status: 'cancelled', cancelCause: 'trip', cutShort: true },
    '05:10',
    'book',
  ],
])('with a bus that is %s', (_, fields, now, kind) => {
  const held = seat(fields);
  expect(bookingOptionFor(trip('05:20'), [held], CUTOFFS, at(now)).kind).toBe(
    kind
  );
  expect(canGiveUp(held, CUTOFFS, at(now))).toBe(kind === 'switch');
  expect(nextBusesFor(held, [trip('05:20')], at(now))).toHaveLength(
    kind === 'none' ? 0 : 1
  );
});

test('the next buses have room, run and have yet to reach the stop', () => {
  const trips = [
    trip('05:30'),
    trip('04:55'),
    trip('04:50'),
    trip('05:21', { seatsLeft: 0 }),
    trip('05:22', BROKEN),
    trip('05:23', { status: 'cancelled' }),
    trip('05:24', { shiftDate: '2027-01-13' }),
  ];
  const next = nextBusesFor(seat(BROKEN), trips, at('05:10'));
  expect(next.map(({ id }) => id)).toEqual(['04:55', '05:30']);
});

test('a start is late from 2 minutes after departure', () => {
  const waiting = trip('05:00', { status: 'scheduled' });
  expect(
    ['05:01', '05:02'].map(now => minutesLateToStart(waiting, at(now)))
  ).toEqual([null, 2]);
});
