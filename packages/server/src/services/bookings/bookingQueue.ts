// Riders' wishes that arrive while a placement is under way go in together as
// the next one. A rush then needs one connection and one commit a round, and a
// lone booking waits for nothing.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import { retryDeadlocks, type Context } from '../context';
import { found } from '../refusal';
import {
  placeBookings,
  seatedOrThrow,
  type SeatWish,
} from '../seats/placeBookings';
import { readBookings } from './readBookings';

const MAX_ROUND_SIZE = 200;

interface Waiting {
  wish: SeatWish;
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
  const bookings = new Map(
    (await readBookings(ctx, { orgId }, ids)).map(booking => [
      booking.id,
      booking,
    ])
  );

  round.forEach(({ resolve, reject }, index) => {
    try {
      resolve(
        found(
          bookings.get(seatedOrThrow(placements[index]).bookingId),
          'Booking'
        )
      );
    } catch (refusal) {
      reject(refusal);
    }
  });
}

export function queueBooking(
  ctx: Context,
  orgId: string,
  wish: SeatWish
): Promise<Booking> {
  const queues = queuesByServer.get(ctx) ?? new Map<string, Waiting[]>();
  queuesByServer.set(ctx, queues);

  async function drain(queue: Waiting[]) {
    queues.set(orgId, queue);
    while (queue.length > 0) {
      const round = queue.splice(0, MAX_ROUND_SIZE);
      await placeRound(ctx, orgId, round).catch((error: unknown) =>
        round.forEach(({ reject }) => reject(error))
      );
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
