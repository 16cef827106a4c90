// Places or moves one booking or many, for riders, imports, approvals and
// admins alike.

import type {
  BookingSource,
  SeatChoice,
} from '@shiftline/shared/contracts/bookings';
import { hasFailed } from '@shiftline/shared/rules/stranded';
import { Any } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { TripEntity } from '../../db/entities/Trip';
import { byId, idsOf } from '../../lib/collections';
import type { Tenant, Tx } from '../context';
import type { Facts } from '../facts';
import { recordRoomChanged } from '../network/comingWork';
import { findTrades } from './findTrades';
import { lockSeats } from './lockTrips';
import { judgeAndWrite, type PlacementResult } from './placeBookings.sql';
import { seatRefusal, type SeatRefusalCode } from './seatRefusals';

export interface SeatRequest extends SeatChoice {
  riderId: string;
  /**
   * The rider's booked seat in the same direction and shift date. It takes the
   * requested trip and stops and keeps its id, or stays as it is if refused.
   * On a bus that has failed, it may be checked in.
   */
  replaces?: string;
  /** The cut-off goes by this, if it is given. */
  arrivedAt?: Date;
  /** The roster day that asks for it. */
  rosterDate?: string;
}

interface PlacementPolicy {
  /** Where the booking came from. It decides no rule. */
  source: BookingSource;
  /** A moved booking keeps the source it had. */
  keepSource: boolean;
  ownRouteOnly: boolean;
  /** Refuses a new seat on a shift date on which the rider is away. */
  skipsAbsent: boolean;
  /** From 7 days before departure until the cut-off. */
  withinBookingWindow: boolean;
  /** A seat freed earlier in the transaction is kept for those in line. */
  behindWaitingList: boolean;
  /** The rider is choosing it now, on their phone. */
  byRider: boolean;
  /** That they have been given the seat. */
  notifyRider: boolean;
  /** A seat that is only put back is no change of plan, and ends no wait. */
  keepsWaits?: boolean;
}

export const BY_ADMIN: PlacementPolicy = {
  source: 'admin',
  keepSource: false,
  ownRouteOnly: false,
  skipsAbsent: false,
  withinBookingWindow: false,
  behindWaitingList: false,
  byRider: false,
  notifyRider: true,
};
export const BY_IMPORT: PlacementPolicy = {
  ...BY_ADMIN,
  source: 'import',
  skipsAbsent: true,
};
// The rider hears what changed, or of the approval, instead.
export const MOVED_BY_ADMIN = { ...BY_ADMIN, notifyRider: false };
export const BY_REQUEST: PlacementPolicy = {
  ...MOVED_BY_ADMIN,
  source: 'request',
};
export const BY_RIDER: PlacementPolicy = {
  source: 'self',
  keepSource: false,
  ownRouteOnly: true,
  skipsAbsent: false,
  withinBookingWindow: true,
  behindWaitingList: true,
  byRider: true,
  notifyRider: false,
};

interface Seated {
  outcome: 'placed' | 'moved' | 'unchanged';
  bookingId: string;
}
export type Placement = Seated | { outcome: 'refused'; code: SeatRefusalCode };

/** Only what the statement reads: callers' requests carry much more. */
const toRow = (index: number, request?: SeatRequest, trades?: true) => ({
  index,
  trades,
  riderId: request?.riderId,
  tripId: request?.tripId,
  stopId: request?.stopId,
  dropOffStopId: request?.dropOffStopId,
  replaces: request?.replaces,
  arrivedAt: request?.arrivedAt,
  rosterDate: request?.rosterDate,
});

function toPlacement({
  outcome,
  bookingId,
}: PlacementResult): Placement | undefined {
  if (outcome === 'raced') return undefined;
  return outcome === 'placed' || outcome === 'moved' || outcome === 'unchanged'
    ? { outcome, bookingId }
    : { outcome: 'refused', code: outcome };
}

function readStrandedSeats(tx: Tx, ids: string[], trips: TripEntity[]) {
  const failed = trips.filter(trip => hasFailed(trip, tx.clock.now()));
  return failed.length > 0
    ? tx.db.findBy(BookingEntity, { id: Any(ids), tripId: Any(idsOf(failed)) })
    : [];
}

/** A failed ride stays in History, where its rider can still report on it. */
async function keepFailedRides(tx: Tx, seats: BookingEntity[]) {
  if (seats.length === 0) return;
  const left = {
    status: 'cancelled',
    cancelCause: 'bus_failed',
    cancelledAt: tx.clock.now(),
    rosterDate: null,
  } as const;
  await tx.db.insert(
    BookingEntity,
    seats.map(({ id, ...seat }) => ({ ...seat, ...left }))
  );
}

/** One placement for each request, in order. Earlier ones get the last seats. */
export async function placeBookings(
  tx: Tx,
  { orgId }: Tenant,
  requests: readonly SeatRequest[],
  policy: PlacementPolicy
): Promise<Placement[]> {
  // A move touches the trip it leaves too, so both are locked in one order.
  const moving = requests.flatMap(({ replaces }) => replaces ?? []);
  const targets = requests.map(({ tripId }) => tripId);
  const lockedTrips = byId(
    moving.length > 0 ? await lockSeats(tx, { orgId }, moving, targets) : []
  );
  const stranded = await readStrandedSeats(tx, moving, [
    ...lockedTrips.values(),
  ]);
  const placements = new Array<Placement>(requests.length);
  const placed: Facts['seatsPlaced'][] = [];
  const waiters: Facts['waitsAffected'][] = [];
  const vacated = new Set<TripEntity>();
  const blockedMoves = new Map<
    string,
    { index: number; from: string; to: string }
  >();

  /** Returns the requests that have to be judged again. */
  async function runRound(indexes: number[], trades?: true) {
    const round = indexes.map(index => toRow(index, requests[index], trades));
    const results = await judgeAndWrite(tx.db, {
      ...policy,
      orgId,
      requests: JSON.stringify(round),
      strandedIds: idsOf(stranded),
      now: tx.clock.now(),
    });
    const seatsFreed = results.some(({ outcome }) => outcome === 'moved');

    const again = [];
    for (const result of results) {
      const { index, outcome, bookingId, riderId, heldTripId, tripId } = result;
      const placement = toPlacement(result);
      if (!placement || (outcome === 'trip_full' && seatsFreed)) {
        again.push(index);
        continue;
      }
      placements[index] = placement;
      if (outcome === 'trip_full' && heldTripId)
        blockedMoves.set(bookingId, { index, from: heldTripId, to: tripId });
      if (outcome === 'placed' || outcome === 'moved') {
        blockedMoves.delete(bookingId);
        const left = lockedTrips.get(heldTripId ?? '');
        if (heldTripId !== tripId) {
          if (left) vacated.add(left);
          if (result.riderWaits && !policy.keepsWaits)
            waiters.push({ tripId, newSeat: result });
        }
        const trips = [result, left];
        placed.push({
          bookingId,
          riderId,
          tripId,
          notifyRider: policy.notifyRider,
          byRider: policy.byRider,
          isNewTrip: heldTripId !== tripId,
          hasOpenRequest: result.hasOpenRequest ?? false,
          driverIds: trips.flatMap(trip => trip?.driverId ?? []),
        });
      }
    }
    return again;
  }

  let open = [...requests.keys()];
  while (open.length > 0) open = await runRound(open);
  const trades = findTrades(blockedMoves.values()).map(({ index }) => index);
  if (trades.length > 0) await runRound(trades, true);

  await keepFailedRides(
    tx,
    stranded.filter(({ id }) =>
      placed.some(seat => seat.bookingId === id && seat.isNewTrip)
    )
  );
  recordRoomChanged(tx, { orgId }, [...vacated]);
  tx.record({ orgId }, 'waitsAffected', waiters);
  tx.record({ orgId }, 'seatsPlaced', placed);
  return placements;
}

export function seatedOrThrow(placement: Placement | undefined): Seated {
  if (!placement) throw new Error('A seat request got no placement');
  if (placement.outcome === 'refused') throw seatRefusal(placement.code);
  return placement;
}

/** Throws the refusal. */
export async function placeBooking(
  tx: Tx,
  tenant: Tenant,
  request: SeatRequest,
  policy: PlacementPolicy
): Promise<Seated> {
  const [placement] = await placeBookings(tx, tenant, [request], policy);
  return seatedOrThrow(placement);
}
