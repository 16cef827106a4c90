// Which trip a request gets, and which seat it replaces. Pure rules;
// `seatOptions` supplies the facts.

import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Outlook, SeatOffer } from '@shiftline/shared/contracts/requests';
import { minutesBehind } from '@shiftline/shared/rules/progress';
import type { Time } from '@shiftline/shared/rules/time';
import { hasReached } from '@shiftline/shared/rules/trips';
import { conflict } from '../../lib/refusal';
import type { Sendable } from '../context';
import type { selectActiveSeats, selectCandidates } from './requests.sql';

export const MATCH_WITHIN_MIN = 60;
const SAME_SHIFT_WITHIN_MIN = 8 * 60 + MATCH_WITHIN_MIN;
const LONGEST_OVERTIME_MIN = 12 * 60;

type RowOf<Statement extends (...args: never[]) => Promise<unknown[]>> = Omit<
  Awaited<ReturnType<Statement>>[number],
  'index'
>;
/** A trip that is still open, with the stops that this rider would use. */
export type Candidate = RowOf<typeof selectCandidates>;
type ActiveSeat = RowOf<typeof selectActiveSeats>;

export interface SeatOptions {
  direction: Direction;
  desiredAt: Date;
  /** That of a trip that would leave at the desired time. */
  shiftDate: string;
  candidates: Candidate[];
  /** Pickups on the rider's route whose trips a timetable has yet to make. */
  timetabled: { pickupAt: Date }[];
  /** The rider's active seats in this direction around that date. */
  activeSeats: ActiveSeat[];
  oppositeSeats: ActiveSeat[];
}

const OBSTACLES = {
  already_rode: 'already_rode.request',
  pickup_passed: 'pickup_passed',
  other_shift: 'already_booked.otherShift',
  full: 'trip_full',
} as const;
type Obstacle = keyof typeof OBSTACLES;

export const refusalFor = (obstacle: Obstacle) => conflict(OBSTACLES[obstacle]);

const activeSeatOn = ({ activeSeats }: SeatOptions, shiftDate: string) =>
  activeSeats.find(seat => seat.shiftDate === shiftDate);

export const seatOnTrip = ({ activeSeats }: SeatOptions, trip: Candidate) =>
  activeSeats.find(({ tripId }) => tripId === trip.tripId);

interface Pickup {
  pickupAt: Time;
  /** At the stop that was asked for, which may be closed. */
  usualPickupAt?: Time;
}

/** Minutes to spare. Below zero, it leaves before work ends or arrives too late. */
export const slackOf = (
  { pickupAt, usualPickupAt = pickupAt }: Pickup,
  options: { direction: Direction; desiredAt: Time }
) =>
  options.direction === 'to_home'
    ? minutesBehind(options.desiredAt, pickupAt)
    : minutesBehind(usualPickupAt, options.desiredAt);

export function isOnTime(pickup: Pickup, options: SeatOptions) {
  const slack = slackOf(pickup, options);
  return slack >= 0 && slack <= MATCH_WITHIN_MIN;
}

/** Those that the rider can make come first, then the nearest. */
export const byFit = (options: SeatOptions) => (a: Pickup, b: Pickup) => {
  const [first, second] = [slackOf(a, options), slackOf(b, options)];
  return (
    Number(first < 0) - Number(second < 0) || Math.abs(first) - Math.abs(second)
  );
};

/**
 * Whether a ride belongs to the shift that the request extends or shortens.
 * Overtime after a night shift runs into the next shift date, so that alone can't tell.
 */
export function isOfShift(
  ride: Pickup & { shiftDate: string },
  options: SeatOptions
): boolean {
  const { direction, shiftDate, oppositeSeats } = options;
  const extendsBy =
    direction === 'to_home' ? LONGEST_OVERTIME_MIN : SAME_SHIFT_WITHIN_MIN;
  const slack = slackOf(ride, options);
  const travelsBetween = oppositeSeats.some(other => {
    const otherSlack = slackOf(other, options);
    return otherSlack > Math.min(slack, 0) && otherSlack < Math.max(slack, 0);
  });
  return (
    !travelsBetween &&
    slack <= SAME_SHIFT_WITHIN_MIN &&
    (slack >= -extendsBy || ride.shiftDate === shiftDate)
  );
}

export function seatOfShift(options: SeatOptions): ActiveSeat | undefined {
  const seats = options.activeSeats.filter(
    seat => seat.status === 'booked' && isOfShift(seat, options)
  );
  return seats.find(seat => seat.shiftDate === options.shiftDate) ?? seats[0];
}

export const seatReplacedBy = (trip: Candidate, options: SeatOptions) =>
  seatOnTrip(options, trip) ? undefined : seatOfShift(options);

export function obstacleTo(
  trip: Candidate,
  options: SeatOptions,
  now: Date
): Obstacle | null {
  const held = activeSeatOn(options, trip.shiftDate);
  if (held?.status === 'attended') return 'already_rode';
  if (hasReached(now, trip.pickupAt)) return 'pickup_passed';
  if (held?.tripId === trip.tripId) return null;
  if (held && held !== seatOfShift(options)) return 'other_shift';
  return trip.seatsLeft > 0 ? null : 'full';
}

/** Of two buses at one time, the one that the rider is already on comes first. */
function tripsOnTime(options: SeatOptions): Candidate[] {
  const held = (trip: Candidate) => Number(!!seatOnTrip(options, trip));
  return options.candidates
    .filter(trip => trip.isOwnRoute && isOnTime(trip, options))
    .sort((a, b) => byFit(options)(a, b) || held(b) - held(a));
}

export const matchingTrip = (options: SeatOptions, now: Date) =>
  tripsOnTime(options).find(trip => !obstacleTo(trip, options, now));

/** Gives each in turn the trip chosen for them. Later ones see fewer free seats. */
export function allotSeats<Entry extends { options: SeatOptions }>(
  entries: readonly Entry[],
  choose: (entry: Entry) => Candidate | undefined
) {
  const taken = new Map<string, number>();
  const takenOn = ({ tripId }: Candidate) => taken.get(tripId) ?? 0;
  return entries.map(entry => {
    const candidates = entry.options.candidates.map(trip => ({
      ...trip,
      seatsLeft: trip.seatsLeft - takenOn(trip),
    }));
    const options = { ...entry.options, candidates };
    const trip = choose({ ...entry, options });
    if (trip && !seatOnTrip(options, trip))
      taken.set(trip.tripId, takenOn(trip) + 1);
    return { ...entry, options, trip };
  });
}

export function toSeatOffer(
  trip: Candidate,
  options: SeatOptions
): Sendable<SeatOffer> {
  const { tripId, departAt, pickupAt } = trip;
  const replacesPickupAt = seatReplacedBy(trip, options)?.pickupAt ?? null;
  return { tripId, departAt, pickupAt, replacesPickupAt };
}

/** A bus at the right time that has no seat to give now. */
export function unavailableBus(
  options: SeatOptions,
  now: Date
): Sendable<Outlook>['unavailable'] {
  const [coming] = options.timetabled
    .filter(pickup => isOnTime(pickup, options))
    .sort(byFit(options));
  if (coming) return { ...coming, cause: 'not_open_yet' };
  for (const trip of tripsOnTime(options)) {
    const cause = obstacleTo(trip, options, now);
    if (cause === 'full' || cause === 'other_shift')
      return { cause, pickupAt: trip.pickupAt };
  }
  return undefined;
}

export function previewApproval(
  options: SeatOptions,
  now: Date
): Sendable<Outlook> {
  if (hasReached(now, options.desiredAt))
    return { verdict: 'time_passed', seat: null };
  const trip = matchingTrip(options, now);
  if (trip) return { verdict: 'seat', seat: toSeatOffer(trip, options) };
  if (activeSeatOn(options, options.shiftDate)?.status === 'attended')
    return { verdict: 'already_rode', seat: null };
  return {
    verdict: 'no_trip',
    seat: null,
    unavailable: unavailableBus(options, now),
  };
}
