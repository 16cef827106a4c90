// The admin's list of trips, a page at a time.

import type {
  AdminTrip,
  TripListQuery,
} from '@shiftline/shared/contracts/admin/trips';
import type { Page } from '@shiftline/shared/contracts/paging';
import { addMinutes } from '@shiftline/shared/rules/time';
import { NOT_STARTED_AFTER_MIN } from '@shiftline/shared/rules/tripCondition';
import { LessThanOrEqual } from 'typeorm';
import { RouteEntity } from '../../db/entities/Route';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { VehicleEntity } from '../../db/entities/Vehicle';
import { whereDatesAre, whereGiven } from '../../db/filters';
import { readPage } from '../../db/paging';
import type { Caller, Context } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { readAdminTrips } from './adminTrips';

async function pageOfIds(
  ctx: Context,
  caller: Caller,
  query: TripListQuery
): Promise<Page<{ id: string }>> {
  const { timezone } = await readOrganisation(ctx, caller);
  const { routeId, driverId, vehicleId, status } = query;
  // PostgreSQL drops a left join that neither the search nor the sort uses.
  const builder = ctx.db
    .createQueryBuilder(TripEntity, 'trip')
    .leftJoin(RouteEntity, 'route', 'route.id = trip.routeId')
    .leftJoin(VehicleEntity, 'vehicle', 'vehicle.id = trip.vehicleId')
    .leftJoin(UserEntity, 'driver', 'driver.id = trip.driverId')
    .select('trip.id', 'id');
  whereGiven(builder, { orgId: caller.orgId, routeId, driverId, vehicleId });
  whereDatesAre(builder, 'trip.departAt', query, timezone);
  if (status === 'not_started')
    builder.andWhere({
      status: 'scheduled',
      departAt: LessThanOrEqual(
        addMinutes(ctx.clock.now(), -NOT_STARTED_AFTER_MIN)
      ),
    });
  else whereGiven(builder, { status });

  return readPage(builder, query, {
    search: ['route.name', 'vehicle.plate', 'driver.fullName'],
    sort: {
      departAt: 'trip.departAt',
      routeName: '(route.name, trip.departAt)',
      driverName: '(driver.fullName, trip.departAt)',
      plate: '(vehicle.plate, trip.departAt)',
      seatsTaken: '(trip.seatsTaken, trip.departAt)',
      status: '(trip.status, trip.departAt)',
    },
  });
}

/** Pages ids first, so that only the rows shown have their riders counted. */
export async function listAdminTrips(
  ctx: Context,
  caller: Caller,
  query: TripListQuery
): Promise<Page<AdminTrip>> {
  const { items, total } = await pageOfIds(ctx, caller, query);
  const ids = items.map(({ id }) => id);
  const trips = await readAdminTrips(ctx, caller, ids);
  const byId = new Map(trips.map(trip => [trip.id, trip]));
  return { items: ids.flatMap(id => byId.get(id) ?? []), total };
}
