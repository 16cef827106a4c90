// Counts whom a change or a message touches, and names those without mail.

import type { Reach } from '@shiftline/shared/contracts/admin/reach';
import { Any } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { queryRows } from '../../db/sql';
import type { Caller, Context } from '../context';
import { notFound } from '../../lib/refusal';

export interface Addressee {
  id: string;
  fullName: string;
  noMailbox: boolean;
}

export const reachOf = (people: readonly Addressee[]): Reach => ({
  people: people.length,
  noMailbox: people
    .filter(({ noMailbox }) => noMailbox)
    .map(({ fullName }) => fullName)
    .sort((a, b) => a.localeCompare(b)),
});

export async function ridersOfTrips(
  { db }: Context,
  { orgId }: Caller,
  tripIds: readonly string[]
): Promise<Addressee[]> {
  const known = await db.countBy(TripEntity, { orgId, id: Any(tripIds) });
  if (known < new Set(tripIds).size) throw notFound('Trip');
  return queryRows(
    db,
    `SELECT id, "fullName", "noMailbox" FROM users
     WHERE "orgId" = $1 AND id IN (
       SELECT "riderId" FROM bookings
       WHERE "tripId" = ANY($2) AND status IN ('booked', 'attended'))`,
    [orgId, tripIds]
  );
}

export const reachOfTrips = async (
  ctx: Context,
  caller: Caller,
  tripIds: readonly string[]
) => reachOf(await ridersOfTrips(ctx, caller, tripIds));
