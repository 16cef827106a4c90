// When a rider's bus has failed them, so that the cut-offs no longer apply.

import type { Booking } from '../contracts/bookings';
import type { TripProblem } from '../contracts/problems';
import type { Stop } from '../contracts/routes';
import type { StopProgress } from '../contracts/tracking';
import type { Trip, TripStatus } from '../contracts/trips';
import { minutesBehind } from './progress';
import { SERVES_WITHIN_MIN } from './shifts';
import { addDays, addMinutes, millis, type Time } from './time';
import { hasReached, isOpenStatus, timeAtStop } from './trips';

/** Minutes after `dueToStart` from which a trip that hasn't started is… */
export const LATE_START_MIN = {
  /** …shown as late. A driver may tap Start while pulling away. */
  shown: 2,
  /** …mailed to the transport desk. */
  mailed: 5,
  /** …one that its riders may leave. */
  stranded: 10,
};

interface TripState {
  status: TripStatus;
  departAt: Time;
  firstStopMin?: number;
  startedAt?: Time | null;
  problem: TripProblem | null;
  cutShort?: boolean;
}

export const isBrokenDown = ({ problem }: Pick<TripState, 'problem'>) =>
  problem?.kind === 'broken_down';

/** Even those on board need another bus. `hasStoppedSql` agrees. */
export const hasStopped = (trip: Pick<TripState, 'problem' | 'cutShort'>) =>
  isBrokenDown(trip) || trip.cutShort === true;

export const hasStoppedSql = (trip: string) =>
  `(${trip}.problem ->> 'kind' = 'broken_down' OR ${trip}."cutShort")`;

/** Its time at its first stop. `dueToStartSql` agrees. */
export const dueToStart = (
  trip: Pick<TripState, 'departAt' | 'firstStopMin'>
) => addMinutes(trip.departAt, trip.firstStopMin ?? 0);

export const dueToStartSql = (trip: string) =>
  `(${trip}."departAt" + ${trip}."firstStopMin" * interval '1 min')`;

/** How late a trip that hasn't started is. Null until that is worth saying. */
export const minutesLateToStart = (
  trip: Omit<TripState, 'problem'>,
  now: Time,
  from = LATE_START_MIN.shown
): number | null =>
  trip.status === 'scheduled' &&
  hasReached(now, addMinutes(dueToStart(trip), from))
    ? minutesBehind(dueToStart(trip), now)
    : null;

export const hasFailed = (trip: TripState, now: Time) =>
  hasStopped(trip) ||
  minutesLateToStart(trip, now, LATE_START_MIN.stranded) !== null;

/** Also true once the seat's trip is cut short or cancelled. */
export function isStranded(seat: Booking, now: Time): boolean {
  if (seat.cancelCause === 'trip') return true;
  if (seat.status === 'attended') return hasStopped(seat);
  return (
    seat.status === 'booked' &&
    hasFailed({ ...seat, status: seat.tripStatus }, now)
  );
}

/** Whether a bus has yet to make a pickup, going by how late it started. */
export function isPickupAhead(trip: TripState, pickupAt: Time, now: Time) {
  if (trip.status === 'scheduled' && !hasFailed(trip, now)) return true;
  const lateMs = millis(trip.startedAt ?? 0) - millis(dueToStart(trip));
  return millis(pickupAt) + Math.max(0, lateMs) >= millis(now);
}

/** Whether a stranded rider may move to this trip, given a free seat. */
export const canStillPickUp = (trip: TripState, pickupAt: Time, now: Time) =>
  isOpenStatus(trip.status) &&
  !hasFailed(trip, now) &&
  isPickupAhead(trip, pickupAt, now);

/** When another trip of the seat's route is due at the seat's stop. */
export const pickupOn = (
  trip: { departAt: Time },
  seat: Record<'departAt' | 'pickupAt', Time>
): Date =>
  new Date(
    millis(trip.departAt) + millis(seat.pickupAt) - millis(seat.departAt)
  );

/** What is left of a ride: from the last stop that the bus took its rider to. */
export function restOfRide(
  seat: Booking,
  stops: readonly Stop[],
  visits: readonly StopProgress[]
): Booking {
  const isReached = ({ id }: Stop) =>
    visits.some(
      visit => visit.stopId === id && (visit.passed || visit.arrivedAt)
    );
  const from = stops.findIndex(({ id }) => id === seat.stopId);
  // With no drop-off this is -1, the last stop.
  const to = stops.findIndex(({ id }) => id === seat.dropOffStopId);
  const stop = stops
    .slice(from + 1, to)
    .filter(isReached)
    .at(-1);
  if (!stop || seat.status !== 'attended') return seat;
  const pickupAt = timeAtStop(seat.departAt, stop).toISOString();
  return { ...seat, stopId: stop.id, stopName: stop.name, pickupAt };
}

/** The trips that a stranded rider can switch to at their stop, soonest first. */
export const nextBusesFor = (
  seat: Booking,
  trips: readonly Trip[],
  now: Time
): Trip[] =>
  trips
    .filter(
      trip =>
        isStranded(seat, now) &&
        trip.id !== seat.tripId &&
        trip.routeId === seat.routeId &&
        trip.shiftDate === seat.shiftDate &&
        trip.seatsLeft > 0 &&
        canStillPickUp(trip, pickupOn(trip, seat), now)
    )
    .sort((a, b) => millis(a.departAt) - millis(b.departAt));

/** When a bus follows soon that has the next shift date, so takes no switch. */
export function pickupAfterMidnight(
  seat: Booking,
  trips: readonly Trip[],
  now: Time
): Date | undefined {
  const shiftDate = addDays(seat.shiftDate, 1);
  const [next] = nextBusesFor({ ...seat, shiftDate }, trips, now);
  return next &&
    minutesBehind(seat.departAt, next.departAt) <= SERVES_WITHIN_MIN
    ? pickupOn(next, seat)
    : undefined;
}
