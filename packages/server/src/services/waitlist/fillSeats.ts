// Gives free seats to the first in line, and ends the waits that are over.

import { canGiveUp } from '@shiftline/shared/rules/bookingOptions';
import { leavesAround } from '@shiftline/shared/rules/waitlist';
import { Any } from 'typeorm';
import { addToGroup, byId } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import { BY_RIDER, placeBookings } from '../bookings/placeBookings';
import { readBookings } from '../bookings/readBookings';
import { recordRoomChanged } from '../network/comingWork';
import {
  inTransaction,
  type Context,
  type Handler,
  type Tenant,
  type Tx,
} from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { sweepBatches } from '../sweep';
import {
  IS_OVER,
  readOpenWaits,
  selectWaits,
  type OpenWait,
} from './readWaits';
import { recordNoSeat } from './waitNotices';
import { endWaits, leaveLists } from './writeWaits';

const TRIPS_PER_SWEEP = 20;

// The roster waits further ahead than a rider can book.
const FIRST_IN_LINE = {
  ...BY_RIDER,
  withinBookingWindow: false,
  behindWaitingList: false,
  byRider: false,
};

const tripIdsOf = (waits: readonly { tripId: string }[]) => [
  ...new Set(waits.map(({ tripId }) => tripId)),
];

const journeyOf = ({ riderId, direction, shiftDate }: OpenWait) =>
  riderId + direction + shiftDate;

const readHeldSeats = async (tx: Tx, tenant: Tenant, waits: OpenWait[]) =>
  byId(
    await readBookings(
      tx,
      tenant,
      waits.flatMap(({ heldId }) => heldId ?? [])
    )
  );

/**
 * A seat on a bus of the same shift is a fallback, and its rider waits on. Any
 * other is a change of plan, which a freed seat must not undo.
 */
export async function readWaitsEndedBy(
  tx: Tx,
  tenant: Tenant,
  seats: readonly { bookingId: string; riderId: string }[]
): Promise<OpenWait[]> {
  if (seats.length === 0) return [];
  const newIds = new Set<string | null>(seats.map(seat => seat.bookingId));
  const riderId = Any(seats.map(seat => seat.riderId));
  const waits = (await readOpenWaits(tx, tenant, { riderId })).filter(wait =>
    newIds.has(wait.heldId)
  );
  if (waits.length === 0) return [];
  const held = await readHeldSeats(tx, tenant, waits);
  return waits.filter(wait => {
    const seat = held.get(wait.heldId ?? '');
    const isFallback =
      seat &&
      seat.tripId !== wait.tripId &&
      seat.source !== 'request' &&
      leavesAround(seat, wait);
    // The roster asks for no more than a seat on any bus.
    return wait.rosterDate || !isFallback;
  });
}

export const endWaitsOfSeated: Handler<'waitsAffected'> = async (
  tx,
  tenant,
  facts
) => {
  const seats = facts.flatMap(({ newSeat }) => newSeat ?? []);
  await leaveLists(tx, tenant, await readWaitsEndedBy(tx, tenant, seats));
};

/** As many from the front of each line as it has seats, and nobody twice. */
function pickNext(waits: OpenWait[]): OpenWait[] {
  const picked = new Map<string, OpenWait>();
  const given = new Map<string, number>();
  for (const wait of waits) {
    const count = given.get(wait.tripId) ?? 0;
    if (count >= wait.seatsLeft || picked.has(journeyOf(wait))) continue;
    given.set(wait.tripId, count + 1);
    picked.set(journeyOf(wait), wait);
  }
  return [...picked.values()];
}

/** Returns the waits that got their seat. */
async function seatRiders(tx: Tx, tenant: Tenant, waits: OpenWait[]) {
  const settings = await readOrganisation(tx, tenant);
  const heldSeats = await readHeldSeats(tx, tenant, waits);
  const requests = waits.flatMap(wait => {
    const held = heldSeats.get(wait.heldId ?? '');
    if (held && !canGiveUp(held, settings, tx.clock.now())) return [];
    const rosterDate = wait.rosterDate ?? undefined;
    return { ...wait, rosterDate, replaces: held?.id, wait, held };
  });

  const seated: OpenWait[] = [];
  for (const source of ['self', 'import'] as const) {
    const round = requests.filter(
      ({ rosterDate }) => source === (rosterDate ? 'import' : 'self')
    );
    const policy = { ...FIRST_IN_LINE, source };
    const placements = await placeBookings(tx, tenant, round, policy);
    for (const [index, { wait, held }] of round.entries()) {
      const placement = placements[index];
      if (!placement || placement.outcome === 'refused') continue;
      seated.push(wait);
      tx.record(tenant, 'tripNews', [
        {
          kind: 'trip_assigned',
          userId: wait.riderId,
          tripId: wait.tripId,
          bookingId: placement.bookingId,
          releasedPickupAt: held && new Date(held.pickupAt),
          waited: true,
        },
      ]);
    }
  }
  return seated;
}

/** Locks the buses that the next in line would leave, so that their seats hold still. */
async function readLines(tx: Tx, tenant: Tenant, tripIds: string[]) {
  const locked = new Set(tripIds);
  for (;;) {
    const waits = await readOpenWaits(tx, tenant, { tripId: Any(tripIds) });
    const next = pickNext(waits.filter(({ isOver }) => !isOver));
    const others = next.flatMap(({ heldTripId: id }) =>
      id && !locked.has(id) ? id : []
    );
    if (others.length === 0)
      return { next, over: waits.filter(({ isOver }) => isOver) };
    await lockTrips(tx, tenant, others);
    for (const id of others) locked.add(id);
  }
}

/**
 * Who is next is known only under the trip's lock, so their rows are locked
 * after it, against the usual order. A deadlock's loser runs again.
 */
export const fillFreeSeats: Handler<'waitsAffected'> = async (
  tx,
  tenant,
  facts
) => {
  const { next, over } = await readLines(tx, tenant, tripIdsOf(facts));
  const seated = next.length > 0 ? await seatRiders(tx, tenant, next) : [];
  const missed = [...over, ...next.filter(wait => !seated.includes(wait))];
  await endWaits(tx, tenant, missed, 'missed');
  recordNoSeat(tx, tenant, missed);
  // The seat of someone who couldn't take it goes to the one behind them.
  if (seated.length < next.length) tx.record(tenant, 'waitsAffected', next);
  if (seated.length === 0) return;

  await endWaits(tx, tenant, seated, 'seated');
  const served = new Set(seated.map(journeyOf));
  const riderId = Any(seated.map(wait => wait.riderId));
  const others = await readOpenWaits(tx, tenant, { riderId });
  await leaveLists(
    tx,
    tenant,
    others.filter(wait => served.has(journeyOf(wait)))
  );
};

export async function endOverdueWaits(ctx: Context): Promise<void> {
  const lines = await selectWaits(ctx, {})
    .select('DISTINCT w."orgId", w."tripId"')
    .andWhere(IS_OVER)
    .getRawMany<Tenant & { tripId: string }>();
  const byOrg = new Map<string, string[]>();
  for (const { orgId, tripId } of lines) addToGroup(byOrg, orgId, tripId);

  for (const [orgId, due] of byOrg)
    await sweepBatches(ctx, 'waits', due, TRIPS_PER_SWEEP, tripIds =>
      inTransaction(ctx, async tx => {
        const trips = await lockTrips(tx, { orgId }, tripIds);
        recordRoomChanged(tx, { orgId }, trips);
      })
    );
}
