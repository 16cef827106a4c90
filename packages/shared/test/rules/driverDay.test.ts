// Which trips make up a driver's day.

import { expect, test } from 'vitest';
import type { Trip, TripStatus } from '../../src/contracts/trips';
import { driverDayOf } from '../../src/rules/driverDay';
import { addMinutes, instantAt } from '../../src/rules/time';

const ZONE = 'Europe/Berlin';
const at = (when: string) =>
  instantAt(`2027-01-${when.slice(0, 2)}`, when.slice(3), ZONE);

const trip = (when: string, status: TripStatus = 'scheduled') =>
  ({
    id: when,
    status,
    departAt: at(when).toISOString(),
    finishAt: addMinutes(at(when), 45).toISOString(),
  }) as Trip;

function dayAt(now: string, ...trips: Trip[]) {
  const { today, tomorrow, featured } = driverDayOf(trips, at(now), ZONE);
  return {
    today: today.map(({ id }) => id),
    tomorrow: tomorrow.map(({ id }) => id),
    featured: featured?.id,
  };
}

test('lists today in order, and the next 24 hours under tomorrow', () => {
  const day = dayAt(
    '12 09:00',
    trip('13 13:00'),
    trip('13 05:00'),
    trip('12 13:00'),
    trip('12 10:00', 'cancelled'),
    trip('12 05:00', 'completed'),
    trip('11 21:00', 'completed')
  );
  expect(day).toEqual({
    today: ['12 05:00', '12 10:00', '12 13:00'],
    tomorrow: ['13 05:00'],
    featured: '12 13:00',
  });
});

test.each(['started', 'scheduled'] as const)(
  'a %s 23:50 trip is still first at 00:05',
  status => {
    const day = dayAt('13 00:05', trip('13 05:00'), trip('12 23:50', status));
    expect(day.today).toEqual(['12 23:50', '13 05:00']);
    expect(day.featured).toBe('12 23:50');
  }
);

test('a trip that nobody started gives way an hour after its last stop', () => {
  const trips = [trip('12 05:00'), trip('13 00:10')];
  expect(dayAt('12 06:44', ...trips).featured).toBe('12 05:00');
  expect(dayAt('12 06:45', ...trips).featured).toBe('13 00:10');
});

test.each([
  ['12 13:44', '12 13:00'],
  ['12 13:45', '12 14:15'],
  ['12 14:12', '12 14:15'],
])('with the 13:00 missed, at %s the trip to start is %s', (now, featured) => {
  expect(dayAt(now, trip('12 13:00'), trip('12 14:15')).featured).toBe(
    featured
  );
});

test('a 23:50 trip stays on the day on which it ended', () => {
  const night = {
    ...trip('12 23:50', 'completed'),
    endedAt: at('13 00:35').toISOString(),
  };
  expect(dayAt('13 00:36', night).today).toEqual(['12 23:50']);
  expect(dayAt('14 00:36', night).today).toEqual([]);
});
