// Matches one row's journey with the day's trips and the rider's own seat, and
// words the result.

import type { RowProblem } from '@shiftline/shared/contracts/admin/imports';
import { DAY_MIN, minuteOfDay } from '@shiftline/shared/rules/time';
import { joined, phrase } from '@shiftline/shared/words/phrase';
import { memoize, sumOf } from '../../lib/collections';
import { note, problem } from './rowResult';
import type { ExistingSeat, Schedule, ScheduledTrip } from './schedule';
import type { Journey } from './shiftCells';

type Match =
  | RowProblem
  | { holds: ExistingSeat }
  /** The admin has to pick one of these times. */
  | { choose: string[] }
  /** To be filled in order. */
  | { buses: ScheduledTrip[] };

/** Sheets round a pickup time, or give the time to be at the stop. */
const PICKUP_SLACK_MIN = 10;

export const timesOf = (trips: readonly ScheduledTrip[]): string[] => [
  ...new Set(trips.map(({ time }) => time)),
];

export const nameSeat = ({ trip, direction, place }: ExistingSeat) =>
  phrase(`imports.seat.${direction}`, { time: trip.time, place });

const SPELLED_OUT = ['2', '3', '4', '5', '6'] as const;

export function severalTrips(times: string[]): RowProblem {
  const digit = SPELLED_OUT[times.length - 2];
  return problem('date', 'severalTrips', {
    number: digit ? phrase(`imports.numbers.${digit}`) : times.length,
    times: joined(times, 'or'),
  });
}

export const tripFull = (buses: readonly ScheduledTrip[]) =>
  problem('date', 'tripFull', {
    count: sumOf(buses, ({ capacity }) => capacity),
    times: joined(timesOf(buses), 'or'),
  });

/** Nearly every row has this note, and a day has only 1,440 times. */
const bookedNote = memoize((time: string) => note('booked', { time }));

/** It says when the bus leaves on another day than the row's. */
export function busNote(
  { time, date, closedStops }: ScheduledTrip,
  { typedDate, named }: Journey,
  was?: ExistingSeat
) {
  const stop = closedStops?.[named.id]?.replacementName;
  const bus =
    (stop && note('diverted', { time, stop, closed: named.name })) ||
    (was ? note('moved', { time, seat: nameSeat(was) }) : bookedNote(time));
  return date === typedDate
    ? bus
    : `${bus}\n${note('leavesOn', { date: { date } })}`;
}

export const andSeat = (
  fault: RowProblem,
  fate: 'oldSeatKept' | 'oldSeatReleased',
  seat: ExistingSeat
) => ({
  ...fault,
  hint: note(fate, { hint: fault.hint, seat: nameSeat(seat) }),
});

function hasStops(
  seat: ExistingSeat,
  { route, named, pickup }: Journey
): boolean {
  const id = seat.trip.closedStops?.[named.id]?.replacementStopId ?? named.id;
  if (named === pickup) return seat.stopId === id;
  return (seat.dropOffStopId ?? route.stops.at(-1)?.id) === id;
}

/** Only such a seat is a sheet's to move or release. */
export const isMovable = ({ status, source, trip }: ExistingSeat) =>
  status === 'booked' && source === 'import' && !trip.hasLeft;

/** Why the sheet may not replace this seat, if it may not. */
function protectionOf(
  seat: ExistingSeat,
  journey: Journey
): RowProblem | undefined {
  const { status, source, trip } = seat;
  if (status === 'no_show') return undefined;
  if (status === 'attended' || trip.hasLeft)
    return problem('date', 'tooLate', { seat: nameSeat(seat) });
  if (source === 'import') return undefined;

  const sameRoute = trip.routeId === journey.route.id;
  const differs = hasStops(seat, journey) ? 'time' : 'stop';
  return problem(sameRoute ? differs : 'route', 'kept', {
    cause: phrase(`imports.keptBecause.${source}`),
    seat: nameSeat(seat),
  });
}

function pickingUpAt(
  time: string,
  { pickup }: Journey,
  trips: ScheduledTrip[]
) {
  const minutesOff = (trip: ScheduledTrip) => {
    const apart = Math.abs(
      minuteOfDay(trip.time) + pickup.offsetMin - minuteOfDay(time)
    );
    return Math.min(apart, Math.abs(DAY_MIN - apart));
  };
  const nearest = Math.min(PICKUP_SLACK_MIN, ...trips.map(minutesOff));
  return trips.filter(trip => minutesOff(trip) === nearest);
}

/** The trips that a row can mean. `picked` are the times that the admin chose for its rider. */
export function tripsMeant(
  schedule: Schedule,
  journey: Journey,
  picked: string[]
): ScheduledTrip[] | RowProblem {
  const { route, time, pickupTime, shift } = journey;
  const way = phrase(`imports.way.${route.direction}`);
  const orElse = (trips: ScheduledTrip[], fault: () => RowProblem) =>
    trips.length > 0 ? trips : fault();
  if (shift && !time && !pickupTime)
    return orElse(schedule.tripsServing(journey, shift), () =>
      problem('shift', 'noTripForShift', {
        route: route.name,
        way,
        shift: shift.name,
      })
    );

  const trips = schedule.tripsFor(journey);
  if (trips.length === 0)
    return problem('date', 'noTrip', { route: route.name, way });
  if (pickupTime && !time)
    return orElse(pickingUpAt(pickupTime, journey, trips), () =>
      problem('pickupTime', 'noPickupAt', {
        wanted: pickupTime,
        times: joined(timesOf(trips), 'and'),
      })
    );
  const wanted = time ? [time] : picked;
  if (wanted.length === 0) return trips;
  return orElse(
    time
      ? schedule.tripsAt(journey, time)
      : trips.filter(trip => picked.includes(trip.time)),
    () =>
      problem(time ? 'time' : 'date', 'noTripAt', {
        wanted: joined(wanted, 'or'),
        times: joined(timesOf(trips), 'or'),
      })
  );
}

export function matchTrips(
  schedule: Schedule,
  journey: Journey,
  meant: ScheduledTrip[],
  seat: ExistingSeat | undefined
): Match {
  const isOpen =
    !journey.shift &&
    !journey.pickupTime &&
    meant.some(({ time }) => time !== meant[0]?.time);
  // Their seat settles an open time, but not a shift that we don't know.
  if (isOpen && journey.hasUnknownShift) return { choose: timesOf(meant) };
  const isOnOne = seat && meant.includes(seat.trip);
  if (isOnOne && hasStops(seat, journey)) return { holds: seat };
  const protection = seat && protectionOf(seat, journey);
  if (protection) return protection;
  if (isOnOne && isMovable(seat)) return { buses: [seat.trip] };
  if (
    meant.some(({ shiftDate }) => schedule.isAway(journey.rider.id, shiftDate))
  )
    return problem('date', 'away');
  if (isOpen) return { choose: timesOf(meant) };

  const cause = schedule.cancellationOf(journey.rider, meant);
  if (cause)
    return problem(
      'date',
      cause === 'admin' ? 'adminReleased' : 'riderCancelled'
    );
  if (!meant.some(({ isOver }) => isOver)) return { buses: meant };
  const buses = meant.filter(({ isOver }) => !isOver);
  return buses.length > 0
    ? { buses }
    : problem('date', 'tripOver', { time: joined(timesOf(meant), 'or') });
}
