// Riders' wishes that arrive while a placement is under way go in together as
// the next one. A rush then needs one connection and one commit a round, and a
// lone booking waits for nothing.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import { queryRows } from '../../db/sql';
import { retryDeadlocks, type Context } from '../context';
import { byId, idsOf } from '../../lib/collections';
import { found } from '../../lib/refusal';
import {
  placeBookings,
  seatedOrThrow,
  type SeatRequest,
} from './placeBookings';
import { readBookings } from './readBookings';

const MAX_ROUND_SIZE = 200;
const HELD_UP_AFTER_MS = 250;

interface Waiting {
  wish: SeatRequest;
  resolve(booking: Booking): void;
  reject(error: unknown): void;
}

const queuesByServer = new WeakMap<Context, Map<string, Waiting[]>>();

async function placeRound(ctx: Context, orgId: string, round: Waiting[]) {
  const wishes = round.map(({ wish }) => wish);
  const placements = await retryDeadlocks(() =>
    placeBookings(ctx, { orgId }, wishes, { source: 'self' })
  );
  const ids = placements.flatMap(placement =>
    placement.outcome === 'refused' ? [] : placement.bookingId
  );
  const bookings = byId(await readBookings(ctx, { orgId }, ids));

  round.forEach(({ resolve, reject }, index) => {
    try {
      const { bookingId } = seatedOrThrow(placements[index]);
      resolve(found(bookings.get(bookingId), 'Booking'));
    } catch (refusal) {
      reject(refusal);
    }
  });
}

const isHeldUp = (placing: Promise<void>) =>
  new Promise<boolean>(answer => {
    const timer = setTimeout(answer, HELD_UP_AFTER_MS, true);
    void placing.then(() => {
      clearTimeout(timer);
      answer(false);
    });
  });

/** Takes from the queue the wishes for trips that nobody has locked. */
async function takeUnhindered(
  { db }: Context,
  orgId: string,
  queue: Waiting[]
) {
  // Should this fail, they keep their places and their own round reports it.
  const trips = await queryRows<{ id: string }>(
    db,
    `SELECT id FROM trips WHERE "orgId" = $1 AND id = ANY($2)
     FOR NO KEY UPDATE SKIP LOCKED`,
    [orgId, queue.map(({ wish }) => wish.tripId)]
  ).catch(() => []);
  const free = new Set(idsOf(trips));
  const taken: Waiting[] = [];
  for (const waiting of queue.splice(0))
    (free.has(waiting.wish.tripId) ? taken : queue).push(waiting);
  return taken;
}

export function queueBooking(
  ctx: Context,
  orgId: string,
  wish: SeatRequest
): Promise<Booking> {
  const queues = queuesByServer.get(ctx) ?? new Map<string, Waiting[]>();
  queuesByServer.set(ctx, queues);

  const settle = (round: Waiting[]) =>
    placeRound(ctx, orgId, round).catch((error: unknown) =>
      round.forEach(({ reject }) => reject(error))
    );

  async function drain(queue: Waiting[]) {
    queues.set(orgId, queue);
    while (queue.length > 0) {
      const placing = settle(queue.splice(0, MAX_ROUND_SIZE));
      // An import holds its trips for seconds. Seats on others needn't wait.
      while (await isHeldUp(placing)) {
        const others = await takeUnhindered(ctx, orgId, queue);
        if (others.length > 0) await settle(others);
      }
    }
    queues.delete(orgId);
  }

  return new Promise((resolve, reject) => {
    const waiting = { wish, resolve, reject };
    const queue = queues.get(orgId);
    if (queue) queue.push(waiting);
    else void drain([waiting]);
  });
}
