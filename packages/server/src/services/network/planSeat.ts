// Works out what a route's new stops mean for each seat already held. Pure.

import type { TripChange } from '@shiftline/shared/contracts/notices';
import type { Stop } from '@shiftline/shared/contracts/routes';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { conflict } from '../../lib/refusal';
import { differences } from '../notifications/differences';
import type { SeatRequest } from '../bookings/placeBookings';
import type { ComingSeat } from './comingSeats';
import type { StopPlan } from './planStops';

interface SeatPlan {
  seat: ComingSeat;
  /** Null when the booking keeps its stops. */
  move: SeatRequest | null;
  /** Null when there is nothing to tell the rider. */
  changes: TripChange[] | null;
}

const inUse = (stop: Stop, message: string) =>
  conflict('stop_in_use', message, { stopId: stop.id });

const hasMoved = (old: Stop, next: Stop) =>
  old.lat !== next.lat || old.lng !== next.lng;

function successorOf(
  stop: Stop,
  { onBoard }: ComingSeat,
  plan: StopPlan
): Stop {
  const successor = plan.successors.get(stop.id);
  if (onBoard && successor?.id !== stop.id)
    throw inUse(
      stop,
      `Riders of ${stop.name} are on a bus now. Remove it once that trip has ended.`
    );
  if (!successor)
    throw inUse(
      stop,
      `Riders are booked at ${stop.name}. Choose a stop to replace it.`
    );
  return successor;
}

function changesFor(seat: ComingSeat, pickup: Stop, destination: Stop) {
  const timeAt = (stop: Stop) => timeAtStop(seat.departAt, stop);
  const changes = differences({
    pickupAt: [timeAt(seat.pickup), timeAt(pickup)],
    stop: [seat.pickup.name, pickup.name],
    meetingPoint: [seat.pickup.meetingPoint, pickup.meetingPoint],
    dropOff: [seat.destination.name, destination.name],
  });
  if (pickup.name === seat.pickup.name && hasMoved(seat.pickup, pickup))
    changes.push({ field: 'place', from: null, to: null });

  const arrivalChanged =
    hasMoved(seat.destination, destination) ||
    seat.destination.offsetMin !== destination.offsetMin;
  return changes.length > 0 || arrivalChanged ? changes : null;
}

/** Throws if a rider would be left without a way to travel. */
export function planSeat(seat: ComingSeat, plan: StopPlan): SeatPlan {
  const pickup = successorOf(seat.pickup, seat, plan);
  const destination = successorOf(seat.destination, seat, plan);
  if (pickup.seq >= destination.seq)
    throw inUse(
      seat.pickup,
      `Riders are booked from ${seat.pickup.name} to ${seat.destination.name}. Keep where they board before where they get off.`
    );
  if (seat.onBoard) return { seat, move: null, changes: null };

  // A stop added at the end must not carry anyone past their own.
  const staysToEnd = !seat.dropOffStopId && destination === plan.stops.at(-1);
  const dropOffStopId = staysToEnd ? null : destination.id;
  const keepsStops =
    pickup.id === seat.stopId && dropOffStopId === seat.dropOffStopId;
  const { id: replaces, riderId, tripId } = seat;
  return {
    seat,
    move: keepsStops
      ? null
      : { replaces, riderId, tripId, stopId: pickup.id, dropOffStopId },
    changes: changesFor(seat, pickup, destination),
  };
}
