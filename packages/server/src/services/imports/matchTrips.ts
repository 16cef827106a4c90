// Matches one row's journey with the day's trips and the rider's own seat.

import type { Problem } from '@shiftline/shared/contracts/admin/imports';
import { joined, phrase } from '@shiftline/shared/words/phrase';
import { problem } from './rowResult';
import type { ExistingSeat, ScheduledTrip } from './schedule';
import type { Journey } from './shiftCells';

type Match =
  | Problem
  | { holds: ExistingSeat }
  /** The admin has to pick one of these times. */
  | { choose: string[] }
  /** Buses that leave at one time, to be filled in order. */
  | { buses: ScheduledTrip[]; moves?: ExistingSeat };

export const timesOf = (trips: ScheduledTrip[]): string[] => [
  ...new Set(trips.map(({ time }) => time)),
];

export const nameSeat = ({ trip, direction, place }: ExistingSeat) =>
  phrase(`imports.seat.${direction}`, { time: trip.time, place });

function hasStops(
  seat: ExistingSeat,
  { route, named, pickup }: Journey
): boolean {
  const id = seat.trip.closedStops?.[named.id]?.replacementStopId ?? named.id;
  if (named === pickup) return seat.stopId === id;
  return (seat.dropOffStopId ?? route.stops.at(-1)?.id) === id;
}

/** Why the sheet may not replace this seat, if it may not. */
function protectionOf(
  seat: ExistingSeat,
  journey: Journey
): Problem | undefined {
  const { status, source, trip } = seat;
  if (status === 'no_show') return undefined;
  if (status === 'cancelled') return problem('date', 'riderCancelled');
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

/** `wanted` holds the row's own time, or the picked shift, or nothing. */
export function matchTrips(
  journey: Journey,
  wanted: string[],
  trips: ScheduledTrip[],
  seat: ExistingSeat | undefined
): Match {
  const { route } = journey;
  if (trips.length === 0) {
    const way = phrase(`imports.way.${route.direction}`);
    return problem('date', 'noTrip', { route: route.name, way });
  }
  const matching =
    wanted.length > 0
      ? trips.filter(({ time }) => wanted.includes(time))
      : trips;
  if (matching.length === 0)
    return problem(journey.time ? 'time' : 'date', 'noTripAt', {
      wanted: joined(wanted, 'or'),
      times: joined(timesOf(trips), 'or'),
    });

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
    : problem('date', 'tripOver', { time: joined(times, 'or') });
}
