// Finds the riders whom news of some trips would reach.

import { ACTIVE_STATUSES } from '@shiftline/shared/rules/bookings';
import { reachOf } from '@shiftline/shared/rules/reach';
import { isTripPast } from '@shiftline/shared/rules/trips';
import { Any, In } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { idsOf } from '../../lib/collections';
import { notFound } from '../../lib/refusal';
import type { Context, Tenant } from '../context';

export type Addressee = Pick<
  UserEntity,
  'id' | 'fullName' | 'noMailbox' | 'mobile'
>;

export async function ridersOfTrips(
  { db }: Context,
  { orgId }: Tenant,
  tripIds: readonly string[],
  counts: (trip: TripEntity) => boolean = () => true
): Promise<Addressee[]> {
  const trips = await db.findBy(TripEntity, { orgId, id: Any(tripIds) });
  if (trips.length < new Set(tripIds).size) throw notFound('trip');
  return db
    .createQueryBuilder(BookingEntity, 'seat')
    .innerJoin(UserEntity, 'rider', 'rider.id = seat.riderId')
    .select('DISTINCT "rider".id, "fullName", "noMailbox", mobile')
    .where({
      tripId: Any(idsOf(trips.filter(counts))),
      status: In(ACTIVE_STATUSES),
    })
    .getRawMany();
}

/** Nobody is told of a change to a trip that is past. */
export const reachOfTrips = async (
  ctx: Context,
  tenant: Tenant,
  tripIds: readonly string[]
) =>
  reachOf(
    await ridersOfTrips(
      ctx,
      tenant,
      tripIds,
      trip => !isTripPast(trip, ctx.clock.now())
    )
  );
