// Works out what a trip's new stops mean for one of its seats. Pure.

import type { TripChange } from '@shiftline/shared/contracts/notices';
import type { Stop } from '@shiftline/shared/contracts/routes';
import {
  divertStops,
  type HasClosedStops,
} from '@shiftline/shared/rules/closedStops';
import { millis } from '@shiftline/shared/rules/time';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import type { BookingEntity } from '../../db/entities/Booking';
import { seatDifferences } from '../notifications/differences';

const SEAT_STOPS = [
  'stopId',
  'dropOffStopId',
  'usualStopId',
  'usualDropOffId',
] as const;

export const SEAT_COLUMNS = [
  ...SEAT_STOPS,
  'id',
  'riderId',
  'tripId',
  'status',
  'stopName',
  'meetingPoint',
  'pickupAt',
  'destinationName',
  'arriveAt',
] as const;

export type ComingSeat = Pick<BookingEntity, (typeof SEAT_COLUMNS)[number]>;

interface TripStops extends HasClosedStops {
  departAt: Date;
  /** The route's, closed ones included. */
  stops: Stop[];
  servedBefore: Stop[];
  /** That stop as it is now, or the one that replaced it for good. */
  successorOf(id: string | null | undefined): Stop | undefined;
}

export interface SeatPlan {
  seat: ComingSeat;
  /** Why the rider would be left without a way to travel. */
  obstacle?: { why: 'onBoard' | 'booked' | 'order'; stop?: Stop };
  /** The seat with its new stops, unless it keeps them. */
  move?: ComingSeat;
  /** Set if there is something to tell the rider. */
  changes?: TripChange[];
}

const pinHasMoved = (old: Stop | undefined, next: Stop) =>
  old !== undefined && (old.lat !== next.lat || old.lng !== next.lng);

function endsBefore(seat: ComingSeat, { servedBefore }: TripStops) {
  const withId = (id: string) => servedBefore.find(stop => stop.id === id);
  // A seat that was booked since the edit has the new last stop's name.
  const last = servedBefore.at(-1);
  const end = last?.name === seat.destinationName ? last : undefined;
  return {
    pickup: withId(seat.stopId),
    end: seat.dropOffStopId ? withId(seat.dropOffStopId) : end,
  };
}

/** The stops that the rider would have with none closed. */
function usualEnds(seat: ComingSeat, trip: TripStops, endBefore?: Stop) {
  const { successorOf, stops } = trip;
  const backTo = seat.status === 'attended' ? null : seat.usualStopId;
  return {
    pickup: successorOf(backTo) ?? successorOf(seat.stopId),
    end:
      successorOf(seat.usualDropOffId) ??
      successorOf(seat.dropOffStopId ?? (endBefore ?? stops.at(-1))?.id),
  };
}

export function planSeat(seat: ComingSeat, trip: TripStops): SeatPlan {
  const isOnBoard = seat.status === 'attended';
  const before = endsBefore(seat, trip);
  const usual = usualEnds(seat, trip, before.end);
  const removed = [before.pickup, before.end].find(
    stop => stop && trip.successorOf(stop.id)?.id !== stop.id
  );
  if (isOnBoard && removed)
    return { seat, obstacle: { why: 'onBoard', stop: removed } };

  const { pickup, dropOff: end } = divertStops(trip, trip, {
    pickup: usual.pickup,
    dropOff: usual.end,
  });
  if (!pickup || !end || !usual.pickup || !usual.end)
    return { seat, obstacle: { why: 'booked', stop: removed } };
  if (pickup.seq >= end.seq)
    return { seat, obstacle: { why: 'order', stop: before.pickup } };

  const usualDropOffId = end.id === usual.end.id ? null : usual.end.id;
  // A stop added at the end must not carry anyone past their own.
  const staysToEnd =
    end.id === trip.stops.at(-1)?.id &&
    !usualDropOffId &&
    (!seat.dropOffStopId || (seat.usualDropOffId && end.atWorkplace));
  const next: ComingSeat = {
    ...seat,
    ...(!isOnBoard && {
      stopId: pickup.id,
      usualStopId: pickup.id === usual.pickup.id ? null : usual.pickup.id,
      stopName: pickup.name,
      meetingPoint: pickup.meetingPoint,
      pickupAt: timeAtStop(trip.departAt, pickup),
    }),
    dropOffStopId: staysToEnd ? null : end.id,
    usualDropOffId,
    destinationName: end.name,
    arriveAt: timeAtStop(trip.departAt, end),
  };

  const changes = seatDifferences(seat, next);
  const isSameStop = !isOnBoard && pickup.name === seat.stopName;
  if (isSameStop && pinHasMoved(before.pickup, pickup))
    changes.push({ field: 'place', from: null, to: null });
  const arrivalChanged =
    pinHasMoved(before.end, end) ||
    (!isOnBoard && millis(seat.arriveAt) !== millis(next.arriveAt));

  return {
    seat,
    ...(SEAT_STOPS.some(key => seat[key] !== next[key]) && { move: next }),
    ...((changes.length > 0 || arrivalChanged) && { changes }),
  };
}
