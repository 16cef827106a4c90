// Reads a trip's passenger list: who is on, and who gets on and off where.

import type { Passenger } from '../contracts/boarding';
import type { Route } from '../contracts/routes';
import type { TripProgress } from '../contracts/tracking';
import { minutesLeftEarly } from './noShows';
import { currentStop } from './progress';
import { compareNames } from './search';
import { millis, type Time } from './time';

type Passengers = readonly Passenger[];

export const isCheckedIn = ({ status }: Passenger): boolean =>
  status === 'attended';

export const countCheckedIn = (passengers: Passengers): number =>
  passengers.filter(isCheckedIn).length;

/** A driver ticks a waiting rider, and undoes no tick but one made by hand. */
export const canDriverChange = (passenger: Passenger): boolean =>
  passenger.checkInMethod === 'driver' ||
  (passenger.status === 'booked' && !passenger.checkInMethod);

export const latestCheckIn = (passengers: Passengers): Passenger | undefined =>
  passengers
    .filter(isCheckedIn)
    .sort((a, b) => millis(b.checkedInAt ?? 0) - millis(a.checkedInAt ?? 0))[0];

const byName = (a: Passenger, b: Passenger) =>
  compareNames(a.fullName, b.fullName) ||
  a.bookingId.localeCompare(b.bookingId);

/** By name alone, so that a check-in moves no row. */
export const boardingAt = (
  stopId: string,
  passengers: Passengers
): Passenger[] =>
  passengers.filter(passenger => passenger.stopId === stopId).sort(byName);

/** Going to work, nearly everyone stays to the end, which needs no list. */
export function leavingAt(
  stopId: string,
  passengers: Passengers,
  { direction, stops }: Pick<Route, 'direction' | 'stops'>
): Passenger[] {
  const byDefault = direction === 'to_home' ? stops.at(-1)?.id : undefined;
  return passengers
    .filter(({ dropOffStopId }) => (dropOffStopId ?? byDefault) === stopId)
    .sort(byName);
}

const waitingAt = (stopId: string, passengers: Passengers) =>
  passengers.filter(
    rider =>
      rider.stopId === stopId &&
      rider.status === 'booked' &&
      canDriverChange(rider)
  ).length;

/** The stop that the bus is at or heading for. Undefined until it has been seen. */
export const busStopOf = (progress: TripProgress | undefined) =>
  progress &&
  (progress.position || progress.stops.some(({ arrivedAt }) => arrivedAt))
    ? currentStop(progress)
    : undefined;

/** Whether riders wait at a stop that the bus is known not to have reached. */
export const hasRidersAhead = (
  progress: TripProgress | undefined,
  passengers: Passengers
): boolean =>
  Boolean(
    busStopOf(progress) &&
    progress?.stops.some(
      ({ stopId, arrivedAt, passed }) =>
        !arrivedAt && !passed && waitingAt(stopId, passengers) > 0
    )
  );

/** Whether a rider is missing at a stop that the bus hasn't left. */
export const hasPickupsLeft = (
  progress: TripProgress | undefined,
  passengers: Passengers
): boolean =>
  passengers.some(
    ({ stopId }) =>
      waitingAt(stopId, passengers) > 0 &&
      !progress?.stops.find(stop => stop.stopId === stopId)?.passed
  );

/** The first stop with riders missing that the bus reached over a minute early. */
export function earlyStopOf(
  progress: TripProgress | undefined,
  passengers: Passengers,
  now: Time
) {
  for (const stop of progress?.stops ?? []) {
    const missing = waitingAt(stop.stopId, passengers);
    const minutes = minutesLeftEarly({
      pickupAt: stop.scheduledAt,
      busLeftAt: now,
    });
    if ((stop.arrivedAt || stop.passed) && missing > 0 && minutes)
      return { ...stop, missing, minutes };
  }
  return undefined;
}
