// Riders' requests that arrive while a placement is under way go in together as
// the next one. A rush then needs one connection and one commit a round, and a
// lone booking waits for nothing.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import { Any } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { byId, idsOf } from '../../lib/collections';
import { found } from '../../lib/refusal';
import { inTransaction, type Context } from '../context';
import {
  BY_RIDER,
  placeBookings,
  seatedOrThrow,
  type SeatRequest,
} from './placeBookings';
import { readBookings } from './readBookings';

const MAX_ROUND_SIZE = 200;
const HELD_UP_AFTER_MS = 250;

interface Waiting {
  request: SeatRequest;
  resolve(booking: Booking): void;
  reject(error: unknown): void;
}

const queuesByServer = new WeakMap<Context, Map<string, Waiting[]>>();

async function placeRound(ctx: Context, orgId: string, round: Waiting[]) {
  const requests = round.map(({ request }) => request);
  const placements = await inTransaction(ctx, tx =>
    placeBookings(tx, { orgId }, requests, BY_RIDER)
  );
  const ids = placements.flatMap(placement =>
    placement.outcome === 'refused' ? [] : placement.bookingId
  );
  const bookings = byId(await readBookings(ctx, { orgId }, ids));

  round.forEach(({ resolve, reject }, index) => {
    try {
      const { bookingId } = seatedOrThrow(placements[index]);
      resolve(found(bookings.get(bookingId), 'booking'));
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

/** Takes from the queue the requests for trips that nobody has locked. */
async function takeUnhindered(
  { db }: Context,
  orgId: string,
  queue: Waiting[]
) {
  // Should this fail, they keep their places and their own round reports it.
  const trips = await db
    .transaction(tx =>
      tx.find(TripEntity, {
        where: { orgId, id: Any(queue.map(({ request }) => request.tripId)) },
        lock: { mode: 'for_no_key_update', onLocked: 'skip_locked' },
      })
    )
    .catch(() => []);
  const free = new Set(idsOf(trips));
  const taken: Waiting[] = [];
  for (const waiting of queue.splice(0))
    (free.has(waiting.request.tripId) ? taken : queue).push(waiting);
  return taken;
}

export function queueBooking(
  ctx: Context,
  orgId: string,
  request: SeatRequest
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
    const waiting = { request, resolve, reject };
    const queue = queues.get(orgId);
    if (queue) queue.push(waiting);
    else void drain([waiting]);
  });
}
