// Places or moves one booking or many, for riders, imports, approvals and
// admins alike.

import type {
  BookingSource,
  SeatChoice,
} from '@shiftline/shared/contracts/bookings';
import type { Context, Tenant, Tx } from '../context';
import { byId } from '../../lib/collections';
import { findTrades } from './findTrades';
import { lockSeats } from './lockTrips';
import { judgeAndWrite, type Verdict } from './placeBookings.sql';
import { seatRefusal, type SeatRefusalCode } from './seatRefusals';

export interface SeatRequest extends SeatChoice {
  riderId: string;
  /**
   * The rider's booked seat in the same direction and shift date. It takes the
   * wished trip and stops and keeps its id, or stays as it is if refused.
   * Needs a transaction.
   */
  replaces?: string;
}

interface PlacementTerms {
  /** `self` is bound by the rider's route, the window and the cut-off. */
  source: BookingSource;
  /** A moved booking keeps the source it had. */
  keepSource?: boolean;
}

interface Seated {
  outcome: 'placed' | 'moved' | 'unchanged';
  bookingId: string;
}
export type Placement = Seated | { outcome: 'refused'; code: SeatRefusalCode };

const WISH_FIELDS = [
  'index',
  'riderId',
  'tripId',
  'stopId',
  'dropOffStopId',
  'replaces',
  'trades',
];

const isTx = (ctx: Context): ctx is Tx => 'inTransaction' in ctx;

/** A move touches the trip it leaves too, so both are locked in one order. */
async function lockMoves(
  ctx: Context,
  tenant: Tenant,
  wishes: readonly SeatRequest[]
) {
  const bookingIds = wishes.flatMap(({ replaces }) => replaces ?? []);
  if (bookingIds.length === 0) return [];
  if (!isTx(ctx)) throw new Error('Moving a booking needs a transaction');
  const tripIds = wishes.map(({ tripId }) => tripId);
  return lockSeats(ctx, tenant, bookingIds, tripIds);
}

function toPlacement({ outcome, bookingId }: Verdict): Placement | undefined {
  if (outcome === 'raced') return undefined;
  return outcome === 'placed' || outcome === 'moved' || outcome === 'unchanged'
    ? { outcome, bookingId }
    : { outcome: 'refused', code: outcome };
}

/** One placement for each wish, in order. Earlier wishes get the last seats. */
export async function placeBookings(
  ctx: Context,
  tenant: Tenant,
  wishes: readonly SeatRequest[],
  { source, keepSource = false }: PlacementTerms
): Promise<Placement[]> {
  const lockedTrips = byId(await lockMoves(ctx, tenant, wishes));
  const placements = new Array<Placement>(wishes.length);
  const touched = new Set<string>();
  const blockedMoves = new Map<
    string,
    { index: number; from: string; to: string }
  >();

  /** Returns the wishes that deserve another round. */
  async function playRound(indexes: number[], trades?: true) {
    const round = indexes.map(index => ({ ...wishes[index], index, trades }));
    const verdicts = await judgeAndWrite(ctx.db, [
      tenant.orgId,
      JSON.stringify(round, WISH_FIELDS),
      ctx.clock.now(),
      source,
      keepSource,
    ]);
    const seatsFreed = verdicts.some(({ outcome }) => outcome === 'moved');
    const again = [];
    for (const verdict of verdicts) {
      const { index, outcome, bookingId, heldTripId, tripId } = verdict;
      const placement = toPlacement(verdict);
      if (!placement || (outcome === 'trip_full' && seatsFreed)) {
        again.push(index);
        continue;
      }
      placements[index] = placement;
      if (outcome === 'trip_full' && heldTripId)
        blockedMoves.set(bookingId, { index, from: heldTripId, to: tripId });
      if (outcome === 'placed' || outcome === 'moved') {
        blockedMoves.delete(bookingId);
        touched.add(verdict.driverId);
        const left = heldTripId && lockedTrips.get(heldTripId);
        if (left) touched.add(left.driverId);
        if (source !== 'self') touched.add(verdict.riderId);
      }
    }
    return again;
  }

  let open = [...wishes.keys()];
  while (open.length > 0) open = await playRound(open);
  const trades = findTrades(blockedMoves.values()).map(({ index }) => index);
  if (trades.length > 0) await playRound(trades, true);

  if (touched.size > 0)
    ctx.publish(
      { userIds: [...touched], adminsOf: tenant.orgId },
      'trips:changed',
      null
    );
  return placements;
}

export function seatedOrThrow(placement: Placement | undefined): Seated {
  if (!placement) throw new Error('A wish got no placement');
  if (placement.outcome === 'refused') throw seatRefusal(placement.code);
  return placement;
}

/** Throws the refusal. */
export async function placeBooking(
  ctx: Context,
  tenant: Tenant,
  wish: SeatRequest,
  terms: PlacementTerms
): Promise<Seated> {
  const [placement] = await placeBookings(ctx, tenant, [wish], terms);
  return seatedOrThrow(placement);
}
