// Timetables with the names of their route, bus and driver.

import type {
  ClosureFields,
  Timetable,
  TimetableListQuery,
} from '@shiftline/shared/contracts/admin/timetables';
import type { Page } from '@shiftline/shared/contracts/paging';
import { localDate } from '@shiftline/shared/rules/time';
import { Any, Between, MoreThan, MoreThanOrEqual } from 'typeorm';
import { ClosureEntity } from '../../db/entities/Closure';
import { RouteEntity } from '../../db/entities/Route';
import { TimetableEntity } from '../../db/entities/Timetable';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { VehicleEntity } from '../../db/entities/Vehicle';
import { whereGiven } from '../../db/filters';
import { readPage } from '../../db/paging';
import { idsOf } from '../../lib/collections';
import { found } from '../../lib/refusal';
import type { Caller, Context, Tenant, Tx } from '../context';
import { lockSetup } from '../organisations/lockSetup';
import { readOrganisation } from '../organisations/readOrganisation';
import type { Calendar } from './departures';

const EDITABLE = `"vehicleId", "driverId", "departTime", weekdays, "fromDate",
  "untilDate", "shiftOffsetDays"`;

const selectTimetables = ({ db }: Context, { orgId }: Tenant) =>
  db
    .createQueryBuilder(TimetableEntity, 'timetable')
    .innerJoin(RouteEntity, 'route', 'route.id = timetable.routeId')
    .innerJoin(VehicleEntity, 'vehicle', 'vehicle.id = timetable.vehicleId')
    .innerJoin(UserEntity, 'driver', 'driver.id = timetable.driverId')
    .select(
      `"timetable".id, "timetable"."routeId", ${EDITABLE},
       direction, plate, capacity`
    )
    .addSelect(`md5(CAST(ROW(${EDITABLE}) AS text))`, 'version')
    .addSelect('route.name', 'routeName')
    .addSelect('driver.fullName', 'driverName')
    .addSelect(`driver.active AND driver.role = 'driver'`, 'driverActive')
    .where({ orgId });

export const readTimetables = (ctx: Context, tenant: Tenant, ids?: string[]) =>
  selectTimetables(ctx, tenant)
    .andWhere(ids ? { id: Any(ids) } : 'true')
    .getRawMany<Timetable>();

export const readTimetable = async (ctx: Context, tenant: Tenant, id: string) =>
  found(
    await selectTimetables(ctx, tenant).andWhere({ id }).getRawOne<Timetable>(),
    'timetable'
  );

export function listTimetables(
  ctx: Context,
  caller: Caller,
  query: TimetableListQuery
): Promise<Page<Timetable>> {
  const builder = selectTimetables(ctx, caller);
  whereGiven(builder, { routeId: query.routeId });
  return readPage(builder, query, {
    search: [
      'route.name',
      'vehicle.plate',
      'driver.fullName',
      'timetable.departTime',
    ],
    sort: {
      departTime: ['timetable.departTime', 'route.name'],
      routeName: ['route.name', 'timetable.departTime'],
      driverName: ['driver.fullName', 'timetable.departTime'],
      plate: ['vehicle.plate', 'timetable.departTime'],
      fromDate: 'timetable.fromDate',
    },
  });
}

/** The trips that these timetables have made from today on, of any status. */
export const tripsMadeBy = (
  { db }: Context,
  timetables: readonly { id: string }[],
  { now, timezone }: Calendar
): Promise<TripEntity[]> =>
  db.find(TripEntity, {
    where: {
      timetableId: Any(idsOf(timetables)),
      timetableDate: MoreThanOrEqual(localDate(now, timezone)),
    },
    order: { timetableDate: 'ASC' },
  });

export const tripsClosedBy = (
  { db, clock }: Context,
  { orgId }: Tenant,
  { fromDate, untilDate }: ClosureFields
) =>
  db.createQueryBuilder(TripEntity, 'trip').where({
    orgId,
    status: 'scheduled',
    departAt: MoreThan(clock.now()),
    shiftDate: Between(fromDate, untilDate),
  });

export async function readCalendar(
  ctx: Context,
  { orgId }: Tenant
): Promise<Calendar> {
  const { timezone, nightShiftEndsBy } = await readOrganisation(ctx, { orgId });
  const closures = await ctx.db.findBy(ClosureEntity, { orgId });
  return { timezone, nightShiftEndsBy, closures, now: ctx.clock.now() };
}

/**
 * Edits, closures and the sweep take turns under the set-up lock, so
 * that no trip is made for a date that is being closed.
 */
export async function lockCalendar(tx: Tx, tenant: Tenant): Promise<Calendar> {
  await lockSetup(tx, tenant);
  return readCalendar(tx, tenant);
}
