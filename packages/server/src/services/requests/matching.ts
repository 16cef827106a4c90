// Which trip a request gets. Pure rules; `seatOptions` supplies the facts.

import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Outlook, SeatOffer } from '@shiftline/shared/contracts/requests';
import { minutesBehind } from '@shiftline/shared/rules/progress';
import { hasReached } from '@shiftline/shared/rules/trips';
import { conflict } from '../../lib/refusal';
import type { Sendable } from '../context';
import type { selectActiveSeats, selectCandidates } from './requests.sql';

export const MATCH_WITHIN_MIN = 60;
const REPLACE_WITHIN_MIN = 8 * 60;

type RowOf<Statement extends (...args: never[]) => Promise<unknown[]>> = Omit<
  Awaited<ReturnType<Statement>>[number],
  'index'
>;
/** A trip that is still open, with the stops that this rider would use. */
export type Candidate = RowOf<typeof selectCandidates>;

export interface SeatOptions {
  direction: Direction;
  desiredAt: Date;
  /** That of a trip that would leave at the desired time. */
  shiftDate: string;
  candidates: Candidate[];
  /** The rider's active seats in this direction around that date. */
  activeSeats: RowOf<typeof selectActiveSeats>[];
}

const OBSTACLES = {
  already_rode: 'already_rode.request',
  pickup_passed: 'pickup_passed',
  already_booked: 'already_booked.farApart',
  trip_full: 'trip_full',
} as const;
type Obstacle = keyof typeof OBSTACLES;

export const refusalFor = (obstacle: Obstacle) => conflict(OBSTACLES[obstacle]);

export const activeSeatOn = ({ activeSeats }: SeatOptions, shiftDate: string) =>
  activeSeats.find(seat => seat.shiftDate === shiftDate);

const minutesApart = (a: Date, b: Date) => Math.abs(minutesBehind(a, b));

export function obstacleTo(
  trip: Candidate,
  options: SeatOptions,
  now: Date
): Obstacle | null {
  const held = activeSeatOn(options, trip.shiftDate);
  if (held?.status === 'attended') return 'already_rode';
  if (hasReached(now, trip.pickupAt)) return 'pickup_passed';
  if (held?.tripId === trip.tripId) return null;
  if (held && minutesApart(held.departAt, trip.departAt) > REPLACE_WITHIN_MIN)
    return 'already_booked';
  return trip.seatsLeft > 0 ? null : 'trip_full';
}

/** Of two buses at one time, the one that the rider is already on comes first. */
export function nearestFirst({
  candidates,
  desiredAt,
  activeSeats,
}: SeatOptions): Candidate[] {
  const gap = ({ pickupAt }: Candidate) => minutesApart(pickupAt, desiredAt);
  const held = (trip: Candidate) =>
    Number(activeSeats.some(({ tripId }) => tripId === trip.tripId));
  return candidates.toSorted((a, b) => gap(a) - gap(b) || held(b) - held(a));
}

export function matchingTrip(
  options: SeatOptions,
  now: Date
): Candidate | undefined {
  // Nobody can leave before their work ends, or arrive after it begins.
  const sign = options.direction === 'to_home' ? 1 : -1;
  return nearestFirst(options).find(trip => {
    const slack = sign * minutesBehind(options.desiredAt, trip.pickupAt);
    return (
      trip.isOwnRoute &&
      slack >= 0 &&
      slack <= MATCH_WITHIN_MIN &&
      !obstacleTo(trip, options, now)
    );
  });
}

export function toSeatOffer(
  trip: Candidate,
  options: SeatOptions
): Sendable<SeatOffer> {
  const { tripId, departAt, pickupAt } = trip;
  const held = activeSeatOn(options, trip.shiftDate);
  const replacesPickupAt =
    held && held.tripId !== tripId ? held.pickupAt : null;
  return { tripId, departAt, pickupAt, replacesPickupAt };
}

export function previewApproval(
  options: SeatOptions,
  now: Date
): Sendable<Outlook> {
  if (hasReached(now, options.desiredAt))
    return { verdict: 'time_passed', seat: null };
  const trip = matchingTrip(options, now);
  if (trip) return { verdict: 'seat', seat: toSeatOffer(trip, options) };
  const hasRidden =
    activeSeatOn(options, options.shiftDate)?.status === 'attended';
  return { verdict: hasRidden ? 'already_rode' : 'no_trip', seat: null };
}
