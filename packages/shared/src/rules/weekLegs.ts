// What it takes to give a rider one leg of a day as they want it, or why it
// can't be done.

import type { Booking } from '../contracts/bookings';
import type { Direction } from '../contracts/fields';
import type { Organisation } from '../contracts/me';
import type { Trip } from '../contracts/trips';
import type { Wait } from '../contracts/waitlist';
import type { Leg } from '../contracts/week';
import { bookingOptionFor, canGiveUp, seatInShift } from './bookingOptions';
import {
  busesOn,
  instantOn,
  RETIMED_WITHIN_MIN,
  type DayPattern,
  type Line,
} from './dayPatterns';
import { cutsIntoShift, shiftSpan } from './shifts';
import { localDate, millis, MINUTE_MS, type Time } from './time';
import { hasReached } from './trips';

export interface RiderWeek extends Line<Trip> {
  now: Time;
  cutoffs: Pick<Organisation, 'bookingCutoffMin' | 'cancelCutoffMin'>;
  bookings: readonly Booking[];
  waits: readonly Wait[];
}

const GAPS = [
  'no_trip',
  'cancelled',
  'closed',
  'not_open_yet',
  'seat_fixed',
  'already_rode',
  // Another day's seat is their one for that direction and shift date.
  'clash',
] as const;
type LegGap = (typeof GAPS)[number];

export interface LegPlan {
  direction: Direction;
  state:
    | ('booked' | 'waiting' | 'unwanted')
    | ('book' | 'switch' | 'wait' | 'cancel')
    | LegGap;
  /** The bus that is to be taken, or that can't be. */
  trip?: Trip;
  /** The seat that they have now. */
  held?: Booking;
  /** Their place in a line. They keep it only while the state is `waiting`. */
  wait?: Wait;
  /** The wanted departure, if no trip leaves at that time. */
  insteadOf?: Date;
  /** The trip gets there too late for the shift, or leaves too soon. */
  missesShift?: boolean;
}

export const isLegGap = (state: LegPlan['state']): state is LegGap =>
  GAPS.some(gap => gap === state);

const runs = ({ status }: Trip) => status !== 'cancelled';

/** The buses that would do, best first, or else the cancelled ones. */
function candidatesFor(
  week: RiderWeek,
  direction: Direction,
  serving: Trip[],
  wantedAt: Date | undefined
): Trip[] {
  const offBy = ({ departAt }: Trip) =>
    wantedAt ? Math.abs(millis(departAt) - millis(wantedAt)) : Infinity;
  const near = week.trips.filter(
    trip =>
      trip.direction === direction &&
      offBy(trip) <= RETIMED_WITHIN_MIN * MINUTE_MS
  );
  const fitting = [...near.filter(trip => offBy(trip) === 0), ...serving];
  if (fitting.some(runs)) return fitting.filter(runs);

  const least = Math.min(...near.filter(runs).map(offBy));
  const nearest = near.filter(trip => runs(trip) && offBy(trip) === least);
  return nearest.length > 0 ? nearest : [...fitting, ...near];
}

/** The week lists no bus outside its dates, such as the last night's bus home. */
function whyNoBus({ dates, timezone, now }: RiderWeek, wantedAt?: Date) {
  if (!wantedAt || dates.includes(localDate(wantedAt, timezone)))
    return 'no_trip';
  return hasReached(now, wantedAt) ? 'closed' : 'not_open_yet';
}

/** `own` is the seat or the wait that the rider has for this leg. */
export function planLeg(
  week: RiderWeek,
  date: string,
  direction: Direction,
  pattern: DayPattern | undefined,
  own: Leg | undefined
): LegPlan {
  const { bookings, cutoffs, now, timezone } = week;
  const held = own && seatInShift(own, bookings);
  const wait = week.waits.find(one => one === own);
  const leg = { direction, held, wait };
  const wanted = pattern?.[direction] ?? null;
  if (wanted === null) {
    if (!held) return { ...leg, state: 'unwanted' };
    return {
      ...leg,
      state: canGiveUp(held, cutoffs, now) ? 'cancel' : 'booked',
    };
  }

  const wantedAt =
    wanted === 'any' ? undefined : instantOn(date, wanted, timezone);
  const isWanted = (ride: Leg | undefined) =>
    ride && wantedAt && Math.abs(millis(ride.departAt) - +wantedAt) < MINUTE_MS;
  if (isWanted(held)) return { ...leg, state: 'booked' };
  if (isWanted(wait)) return { ...leg, state: 'waiting' };

  const shift = pattern?.shift;
  const serving = shift ? busesOn(week, date, direction, shift) : [];
  const offers = candidatesFor(week, direction, serving, wantedAt).map(trip => {
    const option = bookingOptionFor(trip, bookings, cutoffs, now);
    const state = option.kind === 'none' ? option.obstacle : option.kind;
    return { trip, state, isOpen: option.kind !== 'none' };
  });
  const offer =
    offers.find(({ isOpen }) => isOpen) ??
    offers.find(({ state }) => state === 'full') ??
    offers[0];
  if (!offer)
    return { ...leg, state: whyNoBus(week, wantedAt), insteadOf: wantedAt };

  const { trip } = offer;
  const inTheWay = seatInShift(trip, bookings);
  const onceFull = wait?.tripId === trip.id ? 'waiting' : 'wait';
  const state = offer.state === 'full' ? onceFull : offer.state;
  return {
    ...leg,
    trip,
    state: inTheWay && inTheWay !== held ? 'clash' : state,
    insteadOf: isWanted(trip) ? undefined : wantedAt,
    missesShift: shift && cutsIntoShift(trip, shiftSpan(date, shift, timezone)),
  };
}
