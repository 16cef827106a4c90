// Has the screens that show a trip read it again.

import { Any, Not } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf } from '../../lib/collections';
import type { Audience, Context, Handler, Tenant, Tx } from '../context';

const publishTo = (tx: Tx, { orgId }: Tenant, userIds: string[]) =>
  tx.publish({ userIds, adminsOf: orgId }, 'trips:changed', null);

const readDriverIds = async ({ db }: Context, tripIds: readonly string[]) =>
  idsOf(
    await db
      .createQueryBuilder(TripEntity, 'trip')
      .select('DISTINCT "driverId"', 'id')
      .where({ id: Any(tripIds) })
      .getRawMany()
  );

/** Their drivers, their riders (no-shows too) and the admins. */
export async function tripAudience(
  ctx: Context,
  { orgId }: Tenant,
  tripIds: readonly string[]
): Promise<Audience> {
  const riders = await ctx.db
    .createQueryBuilder(BookingEntity, 'seat')
    .select('DISTINCT "riderId"', 'id')
    .where({ tripId: Any(tripIds), status: Not('cancelled') })
    .getRawMany();
  const userIds = [...(await readDriverIds(ctx, tripIds)), ...idsOf(riders)];
  return { userIds, adminsOf: orgId };
}

export const publishTrips: Handler<'tripsTouched'> = async (
  tx,
  tenant,
  trips
) =>
  tx.publish(
    await tripAudience(tx, tenant, idsOf(trips)),
    'trips:changed',
    null
  );

export const publishToAdmins = (tx: Tx, tenant: Tenant) =>
  publishTo(tx, tenant, []);

export const publishToPeopleTold: Handler<'tripNews'> = (tx, tenant, news) =>
  publishTo(
    tx,
    tenant,
    news.map(({ userId }) => userId)
  );

export const publishPlacedSeats: Handler<'seatsPlaced'> = (tx, tenant, seats) =>
  publishTo(
    tx,
    tenant,
    seats.flatMap(({ byRider, riderId, driverIds }) =>
      byRider ? driverIds : [...driverIds, riderId]
    )
  );

export const publishReleasedSeats: Handler<'seatsReleased'> = async (
  tx,
  tenant,
  seats
) =>
  publishTo(tx, tenant, [
    ...seats.map(({ riderId }) => riderId),
    ...(await readDriverIds(
      tx,
      seats.map(({ tripId }) => tripId)
    )),
  ]);
