// Sorts a driver's trips into the one to act on, today's and tomorrow's.

import type { Trip } from '../contracts/trips';
import { DAY_MS, localDate, millis, type Time } from './time';
import { isOverdue } from './trips';

interface DriverDay {
  /** Today's trips, and any from before that still run or can still start. */
  today: Trip[];
  /** The trips after midnight that leave within 24 hours. */
  tomorrow: Trip[];
  /** The running trip, else the next to start. It is also in one of the lists. */
  featured: Trip | undefined;
}

export function driverDayOf(
  trips: readonly Trip[],
  now: Time,
  timezone: string
): DriverDay {
  const date = localDate(now, timezone);
  const dateOf = (trip: Trip) => localDate(trip.departAt, timezone);
  const isRunning = (trip: Trip) => trip.status === 'started';
  const isDue = (trip: Trip) =>
    trip.status === 'scheduled' && !isOverdue(trip.finishAt, now);

  const inOrder = [...trips].sort(
    (a, b) => millis(a.departAt) - millis(b.departAt)
  );
  const today = inOrder.filter(
    trip =>
      dateOf(trip) === date ||
      isRunning(trip) ||
      (dateOf(trip) < date && isDue(trip))
  );
  const tomorrow = inOrder.filter(
    trip =>
      dateOf(trip) > date &&
      !isRunning(trip) &&
      millis(trip.departAt) <= millis(now) + DAY_MS
  );
  const featured = today.find(isRunning) ?? [...today, ...tomorrow].find(isDue);
  return { today, tomorrow, featured };
}
