// Works out what a route's new stops mean for the seats on its coming trips.

import type { SeatChoice } from '@shiftline/shared/contracts/bookings';
import type { TripChange } from '@shiftline/shared/contracts/notices';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import type { KeyUnder } from '@shiftline/shared/words/phrase';
import { byId } from '../../lib/collections';
import { conflict } from '../../lib/refusal';
import type { Context, Tenant } from '../context';
import { differences } from '../notifications/differences';
import { selectComingTrips } from './comingWork';
import type { StopPlan } from './planStops';

interface SeatRow {
  id: string;
  riderId: string;
  tripId: string;
  departAt: Date;
  stopId: string;
  dropOffStopId: string | null;
  onBoard: boolean;
}

interface ComingSeat extends SeatRow {
  pickup: Stop;
  destination: Stop;
}

export async function readComingSeats(
  ctx: Context,
  tenant: Tenant,
  route: Route
): Promise<ComingSeat[]> {
  const rows = await selectComingTrips(ctx, tenant)
    .innerJoin('bookings', 'seat', 'seat.tripId = trip.id')
    .select('seat.id', 'id')
    .addSelect('"riderId", "tripId", "departAt", "stopId", "dropOffStopId"')
    .addSelect(`seat.status = 'attended'`, 'onBoard')
    .andWhere({ routeId: route.id })
    .andWhere(isActiveSql('seat'))
    .getRawMany<SeatRow>();

  const stops = byId(route.stops);
  return rows.flatMap(row => {
    const pickup = stops.get(row.stopId);
    const destination = row.dropOffStopId
      ? stops.get(row.dropOffStopId)
      : route.stops.at(-1);
    return pickup && destination ? [{ ...row, pickup, destination }] : [];
  });
}

interface SeatPlan {
  seat: ComingSeat;
  /** Null when the booking keeps its stops. */
  move: (SeatChoice & { riderId: string; replaces: string }) | null;
  /** Null when there is nothing to tell the rider. */
  changes: TripChange[] | null;
}

const inUse = (
  why: KeyUnder<'refusals.stop_in_use'>,
  stop: Stop,
  destination = stop
) =>
  conflict(`stop_in_use.${why}`, {
    stop: stop.name,
    to: destination.name,
  }).with({ details: { stopId: stop.id } });

const hasMoved = (old: Stop, next: Stop) =>
  old.lat !== next.lat || old.lng !== next.lng;

function successorOf(
  stop: Stop,
  { onBoard }: ComingSeat,
  plan: StopPlan
): Stop {
  const successor = plan.successors.get(stop.id);
  if (onBoard && successor?.id !== stop.id) throw inUse('onBoard', stop);
  if (!successor) throw inUse('booked', stop);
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
function planSeat(seat: ComingSeat, plan: StopPlan): SeatPlan {
  const pickup = successorOf(seat.pickup, seat, plan);
  const destination = successorOf(seat.destination, seat, plan);
  if (pickup.seq >= destination.seq)
    throw inUse('order', seat.pickup, seat.destination);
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

export const planSeats = async (
  ctx: Context,
  tenant: Tenant,
  route: Route,
  plan: StopPlan
) =>
  (await readComingSeats(ctx, tenant, route)).map(seat => planSeat(seat, plan));
