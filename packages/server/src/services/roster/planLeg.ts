// Decides what one leg of a roster day needs, before free seats are shared out.

import type { CancelCause } from '@shiftline/shared/contracts/bookings';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Duty, LegState } from '@shiftline/shared/contracts/roster';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { isActive } from '@shiftline/shared/rules/bookings';
import { isActivePassenger } from '@shiftline/shared/rules/roles';
import { servesShift } from '@shiftline/shared/rules/shifts';
import { HOUR_MS } from '@shiftline/shared/rules/time';
import { hasReached, startOpensAt } from '@shiftline/shared/rules/trips';
import type { WaitEntity } from '../../db/entities/Wait';
import type { WaitRequest } from '../waitlist/writeWaits';
import { hasReplaced, isRideOf, type ExtraTrip } from './extraTrips';
import type { Bus, Seat, StoredDay } from './roster.sql';
import {
  lastDeparture,
  type Line,
  type Rider,
  type WorkSpan,
} from './rosterSite';

/** `pickupAt` is in milliseconds. */
export type Ride = Pick<
  Seat,
  'tripId' | 'shiftDate' | 'stopId' | 'stopName' | 'dropOffStopId' | 'pickupAt'
>;

export interface PlannedLeg {
  direction: Direction;
  /** How it stands once the plan is applied. */
  state: LegState;
  action: 'book' | 'move' | 'release' | null;
  /** That of the buses that serve it. */
  shiftDate: string;
  /** From then on, no bus that could serve it is left. */
  until: number;
  /** The seat that they have now. */
  held?: Seat;
  /** What took the last seat that they had for it. */
  lostTo?: CancelCause;
  /** The seat that they end up with. */
  ride?: Ride;
  /** The buses that would do, nearest first. A `full` leg keeps them. */
  wants?: {
    buses: Bus[];
    route: Route;
    pickup: Stop;
    dropOff: Stop | undefined;
    /** Those of them that they no longer wait for. */
    givenUp?: Bus[];
  };
  /** The trip whose waiting list a `full` leg ends up on. */
  waitsFor?: string;
  /** Given if they aren't on that list yet. */
  joins?: WaitRequest;
}

export interface PlannedDay {
  userId: string;
  date: string;
  duty: Duty;
  /** The day as it is stored now, if it is. */
  before?: StoredDay;
  isChanged: boolean;
  legs: PlannedLeg[];
  /** The waits that it made and no longer wants. */
  endsWaits?: WaitEntity[];
}

interface DayToPlan {
  rider: Rider;
  line: Line | undefined;
  date: string;
  span: WorkSpan | undefined;
  /** The rider's bookings around that day, of any status. */
  seats: Seat[];
  extraTrips: ExtraTrip[] | undefined;
  isAway: boolean;
  /** The duty is new or different, or its shift has new hours. */
  isChanged: boolean;
  setAt: number;
  now: number;
  /** Seats on buses that leave by then stay as they are. */
  settledUntil: number;
}

const REFUSED_BY: Partial<Record<CancelCause, LegState>> = {
  rider: 'cancelled_by_rider',
  admin: 'released_by_admin',
};

/** That of its buses: the day before, for a shift that starts at midnight. */
export const shiftDateOf = (
  { line, span, date }: Pick<DayToPlan, 'line' | 'span' | 'date'>,
  direction: Direction
) =>
  span
    ? (line?.[direction]?.busesFor(span)[0]?.shiftDate ??
      span.shiftDates[direction])
    : date;

const middleOf = ({ startAt, endAt }: WorkSpan) => (startAt + endAt) / 2;

const isSettled = (seat: Seat, { settledUntil }: DayToPlan) =>
  seat.status !== 'booked' ||
  seat.tripStatus !== 'scheduled' ||
  seat.departAt <= settledUntil;

/** Overtime or leaving early is a choice. Missing half the shift is an oversight. */
const missesShift = ({ direction, departAt }: Seat, span: WorkSpan) =>
  direction === 'to_work'
    ? departAt >= middleOf(span)
    : departAt <= middleOf(span);

/** Someone whom the roster has brought to work keeps their seat home. */
const hasSetOut = (day: DayToPlan) =>
  day.seats.some(
    seat =>
      seat.rosterDate === day.date && isActive(seat) && isSettled(seat, day)
  );

/** Why the person wants no seat, if they don't. */
function reasonToSkip(day: DayToPlan): LegState | undefined {
  const { rider } = day;
  if (!isActivePassenger(rider)) return 'not_needed';
  if (day.isAway) return 'away';
  return rider.booksRosteredShifts || hasSetOut(day) ? undefined : 'opted_out';
}

const lostAt = (seat?: Seat) => seat?.cancelledAt ?? 0;

const refusalOf = (seat?: Seat) =>
  seat?.cancelCause ? REFUSED_BY[seat.cancelCause] : undefined;

/** Sorts the rider's bookings by what they mean for this leg. */
function seatsOfLeg(day: DayToPlan, direction: Direction, shiftDate: string) {
  const found: { made?: Seat; chosen?: Seat } = {};
  const { span } = day;
  const extra = day.extraTrips?.filter(trip => trip.direction === direction);
  let hasExtraTrip = span && extra?.some(trip => isRideOf(trip, span));
  let lastLost: Seat | undefined;
  // Booking a bus of this shift again takes a refusal back. Another shift's doesn't.
  let lastWord: Seat | undefined;
  for (const seat of day.seats) {
    if (seat.direction !== direction) continue;
    const fits = span !== undefined && servesShift(seat, span);
    const isSameDate = seat.shiftDate === shiftDate;
    if (!isActive(seat)) {
      // Giving up another shift's bus counts only if they knew of this duty.
      const counts = fits || (isSameDate && lostAt(seat) > day.setAt);
      // Nobody chose to give up a walk-on that the driver took back.
      if (counts && seat.source !== 'walk_on') {
        if (lostAt(seat) > lostAt(lastLost)) lastLost = seat;
        if ((fits || refusalOf(seat)) && lostAt(seat) > lostAt(lastWord))
          lastWord = seat;
      }
      hasExtraTrip ||= fits && extra?.some(trip => hasReplaced(trip, seat));
    } else if (seat.rosterDate) {
      if (seat.rosterDate === day.date) found.made = seat;
    } else if (fits || isSameDate) {
      // A newer word from HR replaces what an earlier sheet booked.
      const isOutdated = day.isChanged && seat.source === 'import' && !fits;
      found[isOutdated ? 'made' : 'chosen'] = seat;
    }
  }
  const refusal: LegState | undefined =
    refusalOf(lastWord) ?? (hasExtraTrip ? 'extra_trip' : undefined);
  const lostTo = lastLost?.cancelCause ?? undefined;
  return { made: found.made, chosen: found.chosen, refusal, lostTo };
}

/** Someone may stay on for the next shift, but goes home before the one after. */
const isThereFor = ({ direction, finishAt }: Seat, { startAt }: WorkSpan) =>
  direction === 'to_work' && startAt - finishAt < 12 * HOUR_MS;

/** Their duty changed too late to move the seat, and they can't have a second. */
const blocksNewShift = (seat: Seat, span: WorkSpan, day: DayToPlan) =>
  !servesShift(seat, span) &&
  !isThereFor(seat, span) &&
  hasReached(day.setAt, startOpensAt(seat.departAt)) &&
  lastDeparture(span, seat.direction) > day.now &&
  !reasonToSkip(day);

function whyNoBus(serving: Bus[], isPastHorizon = false): LegState {
  if (serving.some(({ status }) => status !== 'cancelled')) return 'left';
  if (serving.length > 0) return 'trip_cancelled';
  return isPastHorizon ? 'later' : 'no_trip';
}

/**
 * A leg that `wants` a bus is returned as it would stand if all were full.
 * Undefined for a day off with no seat.
 */
export function planLeg(
  day: DayToPlan,
  direction: Direction
): PlannedLeg | undefined {
  const { rider, span, now } = day;
  const service = day.line?.[direction];
  const serving = (span && service?.busesFor(span)) ?? [];
  const shiftDate = shiftDateOf(day, direction);
  const { made, chosen, refusal, lostTo } = seatsOfLeg(
    day,
    direction,
    shiftDate
  );

  const keeping = (held: Seat, state: LegState): PlannedLeg => ({
    direction,
    shiftDate,
    // A bus home that went too soon leaves them without one.
    until:
      span && direction === 'to_home'
        ? lastDeparture(span, direction)
        : held.departAt,
    state,
    action: null,
    held,
    ride: held,
  });
  const without = (state: LegState): PlannedLeg => ({
    direction,
    shiftDate,
    until: span ? lastDeparture(span, direction) : now,
    state,
    action: made ? 'release' : null,
    held: made,
    lostTo,
  });

  if (made && isSettled(made, day))
    return span && !refusal && blocksNewShift(made, span, day)
      ? { ...without('clash'), action: null }
      : keeping(made, span && servesShift(made, span) ? 'booked' : 'chosen');
  if (chosen && !made)
    return keeping(
      chosen,
      span && missesShift(chosen, span) ? 'mistimed' : 'chosen'
    );
  if (!span) return made && without('not_needed');

  const fits = made && servesShift(made, span);
  const skipped = reasonToSkip(day) ?? (fits ? undefined : refusal);
  if (skipped) return without(skipped);

  const isOnLine = made && made.routeId === service?.routeId;
  // A bus that was retimed is better than none. An old shift's bus isn't.
  const lacking = (state: LegState) =>
    isOnLine && !day.isChanged ? keeping(made, 'mistimed') : without(state);
  const stops = rider.homeStopId
    ? service?.stopsFor(rider.homeStopId)
    : undefined;
  const wanting = (leg: PlannedLeg, buses: Bus[]) => {
    if (service && stops?.pickup)
      leg.wants = {
        buses,
        route: service.route,
        pickup: stops.pickup,
        dropOff: stops.dropOff,
      };
    return leg;
  };

  if (isOnLine && fits)
    return wanting(
      keeping(made, 'booked'),
      serving.filter(({ id }) => id === made.tripId)
    );
  if (lastDeparture(span, direction) <= now) return lacking('left');
  if (!day.line) return without('no_route');
  if (!rider.homeStopId) return lacking('no_stop');

  const buses = serving.filter(
    ({ status, departAt }) => status === 'scheduled' && departAt > now
  );
  if (buses.length === 0)
    return lacking(whyNoBus(serving, service?.isPastHorizon(span)));
  const leg = wanting(lacking('full'), buses);
  if (!leg.ride) leg.until = Math.max(...buses.map(bus => bus.departAt));
  return leg;
}
