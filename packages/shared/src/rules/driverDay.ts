// Sorts a driver's trips into the one to act on, today's and tomorrow's.

import type { Trip } from '../contracts/trips';
import { addMinutes, DAY_MS, localDate, millis, type Time } from './time';
import { hasReached, isTripOver, startOpensAt } from './trips';

/** This close to its departure, a trip comes before any that was missed. */
const IMMINENT_MIN = 5;

const inOrder = (trips: readonly Trip[]) =>
  [...trips].sort((a, b) => millis(a.departAt) - millis(b.departAt));

/** A missed trip gives way once it is time to start a later one. */
export function nextToStart(trips: readonly Trip[], now: Time) {
  const waiting = inOrder(trips).filter(
    trip => trip.status === 'scheduled' && !isTripOver(trip, now)
  );
  const givesWay = (trip: Trip, later: Trip) =>
    millis(later.departAt) > millis(trip.departAt) &&
    hasReached(now, trip.departAt) &&
    hasReached(
      now,
      hasReached(now, trip.finishAt)
        ? startOpensAt(later.departAt)
        : addMinutes(later.departAt, -IMMINENT_MIN)
    );
  return waiting.find(trip => !waiting.some(later => givesWay(trip, later)));
}

interface DriverDay {
  /** Today's trips, and any from before that aren't over or ended today. */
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
  const lastsIntoToday = (trip: Trip) =>
    trip.endedAt
      ? localDate(trip.endedAt, timezone) === date
      : !isTripOver(trip, now);

  const today = inOrder(trips).filter(
    trip =>
      dateOf(trip) === date ||
      isRunning(trip) ||
      (dateOf(trip) < date && lastsIntoToday(trip))
  );
  const tomorrow = inOrder(trips).filter(
    trip =>
      dateOf(trip) > date &&
      !isRunning(trip) &&
      millis(trip.departAt) <= millis(now) + DAY_MS
  );
  const featured =
    today.find(isRunning) ?? nextToStart([...today, ...tomorrow], now);
  return { today, tomorrow, featured };
}
