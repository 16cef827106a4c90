// Weighs one row's journey against the day's trips and the rider's own seat.

import type { Problem } from '@shiftline/shared/contracts/admin/imports';
import type { BookingSource } from '@shiftline/shared/contracts/bookings';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { oneOf } from '../../lib/sheets/text';
import type { Departure, HeldSeat } from './schedule';
import type { Journey } from './shiftCells';
import { problem } from './verdict';

type Judgement =
  | Problem
  | { holds: HeldSeat }
  /** The admin has to pick one of these times. */
  | { choose: string[] }
  /** Buses that leave at one time, to be filled in order. */
  | { buses: Departure[]; moves?: HeldSeat };

export const timesOf = (trips: Departure[]): string[] => [
  ...new Set(trips.map(({ time }) => time)),
];

export const seatWords = ({ trip, direction, place }: HeldSeat): string =>
  `${trip.time} ${direction === 'to_work' ? 'from' : 'to'} ${place}`;

const BOOKED_BY: Record<Exclude<BookingSource, 'import'>, string> = {
  self: 'The rider chose differently',
  request: 'An approved request differs',
  admin: 'An admin booked differently',
};

function hasStops(seat: HeldSeat, { route, named, pickup }: Journey): boolean {
  if (named === pickup) return seat.stopId === pickup.id;
  return (seat.dropOffStopId ?? route.stops.at(-1)?.id) === named.id;
}

/** Why the sheet may not replace this seat, if it may not. */
function protectionOf(seat: HeldSeat, journey: Journey): Problem | undefined {
  const { status, source, trip } = seat;
  if (status === 'no_show') return undefined;
  if (status === 'cancelled')
    return problem(
      'date',
      'The rider cancelled this trip',
      'Their own choice stands. They can book again in the app'
    );
  if (status === 'attended' || trip.hasLeft)
    return problem(
      'date',
      'Too late to change',
      `Their ${seatWords(seat)} has already left`
    );
  if (source === 'import') return undefined;

  const sameRoute = trip.routeId === journey.route.id;
  const differs = hasStops(seat, journey) ? 'time' : 'stop';
  return problem(
    sameRoute ? differs : 'route',
    BOOKED_BY[source],
    `Their own booking, the ${seatWords(seat)}, is kept`
  );
}

/** `wanted` holds the row's own time, or the picked shift, or nothing. */
export function judgeJourney(
  journey: Journey,
  wanted: string[],
  trips: Departure[],
  seat: HeldSeat | undefined
): Judgement {
  const { route } = journey;
  if (trips.length === 0) {
    const way = DIRECTION_NAMES[route.direction].toLowerCase();
    const hint = `${route.name} has no trip ${way} for this shift date`;
    return problem('date', 'No trip that day', hint);
  }
  const matching =
    wanted.length > 0
      ? trips.filter(({ time }) => wanted.includes(time))
      : trips;
  if (matching.length === 0)
    return problem(
      journey.time ? 'time' : 'date',
      `No trip at ${oneOf(wanted)}`,
      `Choose ${oneOf(timesOf(trips))}`
    );

  const onMatchingTrip =
    seat && seat.status !== 'cancelled' && matching.includes(seat.trip);
  if (onMatchingTrip && hasStops(seat, journey)) return { holds: seat };
  const protection = seat && protectionOf(seat, journey);
  if (protection) return protection;

  const moves = seat?.status === 'booked' ? seat : undefined;
  if (moves && onMatchingTrip) return { buses: [moves.trip], moves };
  const times = timesOf(matching);
  if (times.length > 1) return { choose: times };
  const buses = matching.filter(({ isOver }) => !isOver);
  return buses.length > 0
    ? { buses, moves }
    : problem('date', 'Trip is over', `The ${times[0]} has already run`);
}
