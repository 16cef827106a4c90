// Trips with the driver's name and the number on board, as admins see them.

import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import { Any } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { found } from '../../lib/refusal';
import type { Caller, Context, Tenant } from '../context';
import { TRIP_COLUMNS } from './readTrips.sql';

/** Of a user named `driver`. */
export const DRIVER_IS_ACTIVE = `driver.active AND driver.role = 'driver'`;

/** By departure, under the alias `t`. */
export const selectAdminTrips = ({ db }: Context, { orgId }: Tenant) =>
  db
    .createQueryBuilder(TripEntity, 't')
    .innerJoin(UserEntity, 'driver', 'driver.id = t.driverId')
    .select(TRIP_COLUMNS)
    .addSelect('t.timetableId', 'timetableId')
    .addSelect('driver.fullName', 'driverName')
    .addSelect(DRIVER_IS_ACTIVE, 'driverActive')
    .addSelect(
      `(SELECT count(*) FROM bookings WHERE "tripId" = t.id AND status = 'attended')`,
      'onBoard'
    )
    .where({ orgId })
    .orderBy({ 't.departAt': 'ASC', 't.routeName': 'ASC', 't.id': 'ASC' });

export const readAdminTrips = (
  ctx: Context,
  tenant: Tenant,
  ids: readonly string[]
) =>
  selectAdminTrips(ctx, tenant)
    .andWhere({ id: Any(ids) })
    .getRawMany<AdminTrip>();

export async function readAdminTrip(ctx: Context, caller: Caller, id: string) {
  const [trip] = await readAdminTrips(ctx, caller, [id]);
  return found(trip, 'trip');
}
