// Proposing a rider's usual week.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../src/rules/time';
import { proposeUsualWeek } from '../src/rules/usualWeek';

const WEDNESDAY = '2027-01-13';
const route = {
  id: 'north',
  direction: 'to_work',
  stops: ['depot', 'mill', 'gate'].map((id, index) => ({
    id,
    name: id,
    seq: index + 1,
  })),
};

const tripAt = (time, fields = {}, shiftDate = WEDNESDAY) => ({
  id: time,
  routeId: route.id,
  direction: 'to_work',
  status: 'scheduled',
  seatsLeft: 5,
  shiftDate,
  departAt: `${shiftDate}T${time}:00Z`,
  ...fields,
});
const ride = (weeksBack, time, fields = {}) => ({
  ...tripAt(time, {}, addDays(WEDNESDAY, -7 * weeksBack)),
  status: 'attended',
  source: 'self',
  stopId: 'mill',
  ...fields,
});
const onCancelledTrip = cancelCause =>
  ride(0, '04:45', {
    status: 'cancelled',
    tripStatus: 'cancelled',
    cancelCause,
  });
const propose = (bookings, trips = [tripAt('05:00'), tripAt('13:00')]) =>
  proposeUsualWeek({
    now: '2027-01-12T12:00:00Z',
    settings: { timezone: 'UTC', bookingCutoffMin: 30 },
    routes: [route],
    homeStop: route.stops[0],
    trips,
    bookings,
  }).map(({ trip, stopId }) => `${trip.id} ${stopId}`);

test.each([
  [
    'the latest week counts',
    [ride(2, '05:00'), ride(1, '13:00')],
    ['13:00 mill'],
  ],
  [
    'a week off keeps the habit',
    [ride(3, '05:00'), ride(2, '05:00')],
    ['05:00 mill'],
  ],
  ['an old one-off is no habit', [ride(3, '05:00')], []],
  ['an extra trip is no habit', [ride(1, '05:00', { source: 'request' })], []],
  [
    'a stop that is gone gives way to the home stop',
    [ride(1, '05:00', { stopId: 'gone' })],
    ['05:00 depot'],
  ],
  [
    'a cancelled day is not proposed again',
    [ride(1, '05:00'), ride(0, '05:00', { status: 'cancelled' })],
    [],
  ],
  [
    'nor is it when its trip was cancelled afterwards',
    [ride(1, '05:00'), onCancelledTrip('rider')],
    [],
  ],
  [
    'a day lost to a cancelled trip is',
    [ride(1, '05:00'), onCancelledTrip('trip')],
    ['05:00 mill'],
  ],
])('%s', (_name, bookings, expected) => {
  expect(propose(bookings)).toEqual(expected);
});

test('of two buses at one time, the one with a seat is proposed', () => {
  const trips = [
    tripAt('05:00', { seatsLeft: 0 }),
    tripAt('05:00', { id: 'second' }),
    tripAt('05:00'),
  ];
  expect(propose([ride(1, '05:00')], trips)).toEqual(['second mill']);
});

test('a proposal never makes a double booking', () => {
  const rides = fc.array(
    fc.tuple(fc.nat(4), fc.constantFrom('05:00', '13:00'))
  );
  fc.assert(
    fc.property(rides, taken => {
      const isBooked = taken.some(([weeksBack]) => weeksBack === 0);
      const proposed = propose(
        taken.map(([weeksBack, time]) => ride(weeksBack, time))
      );
      expect(proposed.length).toBeLessThanOrEqual(isBooked ? 0 : 1);
    }),
    { seed: 510 }
  );
});
