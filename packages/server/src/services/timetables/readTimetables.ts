// Timetables as admins read them and as their trips are planned.

import type {
  Timetable,
  TimetableListQuery,
} from '@shiftline/shared/contracts/admin/timetables';
import type { Page } from '@shiftline/shared/contracts/paging';
import { addDays, localDate } from '@shiftline/shared/rules/time';
import { Any, Between, MoreThan, MoreThanOrEqual } from 'typeorm';
import { RouteEntity } from '../../db/entities/Route';
import { TimetableEntity } from '../../db/entities/Timetable';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { VehicleEntity } from '../../db/entities/Vehicle';
import { whereGiven } from '../../db/filters';
import { readPage } from '../../db/paging';
import { byId, idsOf } from '../../lib/collections';
import { found } from '../../lib/refusal';
import type { Caller, Context, Tenant } from '../context';
import { stopsOfRouteSql } from '../network/stops.sql';
import { readLocalDate } from '../organisations/readOrganisation';
import {
  SHIFT_WITHIN_DAYS,
  type Calendar,
  type ClosedDates,
} from '../shifts/calendar';
import { DRIVER_IS_ACTIVE } from '../trips/adminTrips';
import type { Schedule } from './departures';
import { asOf, type Versions } from './versions';

const TERMS = `"vehicleId", "driverId", "departTime", weekdays, "fromDate",
  "untilDate", "shiftOffsetDays"`;

const selectVersions = ({ db }: Context, { orgId }: Tenant) =>
  db
    .createQueryBuilder(TimetableEntity, 'timetable')
    .innerJoin(RouteEntity, 'route', 'route.id = timetable.routeId')
    .select(`"timetable".id, "timetable"."routeId", ${TERMS}`)
    .addSelect('direction, changes, "dayOffset"')
    .addSelect('route.name', 'routeName')
    .where({ orgId });

const selectTimetables = (ctx: Context, tenant: Tenant) =>
  selectVersions(ctx, tenant)
    .innerJoin(VehicleEntity, 'vehicle', 'vehicle.id = timetable.vehicleId')
    .innerJoin(UserEntity, 'driver', 'driver.id = timetable.driverId')
    .addSelect('plate, capacity')
    .addSelect(`md5(concat(ROW(${TERMS}), nullif(changes, '[]')))`, 'version')
    .addSelect('driver.fullName', 'driverName')
    .addSelect(DRIVER_IS_ACTIVE, 'driverActive');

type TimetableRow = Omit<Timetable, 'changes'> & Versions;

/** Returns the look-up of the names that go with these drivers and buses. */
export async function readCrewNames(
  { db }: Context,
  crews: readonly Pick<Versions, 'driverId' | 'vehicleId'>[]
) {
  const among = (key: keyof (typeof crews)[number]) => ({
    id: Any(crews.map(crew => crew[key])),
  });
  const drivers = byId(await db.findBy(UserEntity, among('driverId')));
  const buses = byId(await db.findBy(VehicleEntity, among('vehicleId')));
  return ({ driverId, vehicleId }: (typeof crews)[number]) => {
    const { fullName, active, role } = found(drivers.get(driverId), 'driver');
    const { plate, capacity } = found(buses.get(vehicleId), 'vehicle');
    const driverActive = active && role === 'driver';
    return { driverName: fullName, driverActive, plate, capacity };
  };
}

async function toTimetables(
  ctx: Context,
  tenant: Tenant,
  rows: TimetableRow[]
): Promise<Timetable[]> {
  const planned = rows.flatMap(({ changes }) => changes);
  if (planned.length === 0)
    return rows.map(({ dayOffset, ...row }) => ({ ...row, changes: [] }));
  const namesOf = await readCrewNames(ctx, planned);
  const today = await readLocalDate(ctx, tenant);
  return rows.map(row => {
    const changes = row.changes.map(one => ({ ...one, ...namesOf(one) }));
    const { dayOffset, ...timetable } = asOf({ ...row, changes }, today);
    return timetable;
  });
}

export async function readTimetable(ctx: Context, tenant: Tenant, id: string) {
  const rows = await selectTimetables(ctx, tenant)
    .andWhere({ id })
    .getRawMany<TimetableRow>();
  const [timetable] = await toTimetables(ctx, tenant, rows);
  return found(timetable, 'timetable');
}

/** The times, drivers and plates of its planned changes, which its row shows too. */
const PLANNED_NAMES = `(
  SELECT string_agg(concat_ws(' ', planned."departTime",
    (SELECT "fullName" FROM users WHERE id = planned."driverId"),
    (SELECT plate FROM vehicles WHERE id = planned."vehicleId")), ' ')
  FROM jsonb_to_recordset(changes) AS planned("departTime" text, "driverId" uuid, "vehicleId" uuid))`;

export async function listTimetables(
  ctx: Context,
  caller: Caller,
  query: TimetableListQuery
): Promise<Page<Timetable>> {
  const builder = selectTimetables(ctx, caller);
  whereGiven(builder, { routeId: query.routeId });
  const page = await readPage<TimetableRow, typeof query.sort>(builder, query, {
    search: [
      'route.name',
      'vehicle.plate',
      'driver.fullName',
      'timetable.departTime',
      PLANNED_NAMES,
    ],
    sort: {
      departTime: ['timetable.departTime', 'route.name'],
      routeName: ['route.name', 'timetable.departTime'],
      driverName: ['driver.fullName', 'timetable.departTime'],
      plate: ['vehicle.plate', 'timetable.departTime'],
      fromDate: 'timetable.fromDate',
    },
  });
  return { ...page, items: await toTimetables(ctx, caller, page.items) };
}

type StoredSchedule = Schedule & { madeUntil: string | null; removed: boolean };

/** All that are in use, or the given ones. A removed one asks for no trips. */
export async function readSchedules(
  ctx: Context,
  tenant: Tenant,
  ids?: readonly string[]
): Promise<StoredSchedule[]> {
  const builder = selectVersions(ctx, tenant)
    .addSelect(
      `(SELECT coalesce(max("offsetMin"), 0) FROM ${stopsOfRouteSql('route.id')})`,
      'runMin'
    )
    .addSelect('"madeUntil"')
    .addSelect('"removedAt" IS NOT NULL', 'removed');
  if (ids) builder.withDeleted().andWhere({ id: Any(ids) });
  const rows = await builder.getRawMany<StoredSchedule>();
  const today = await readLocalDate(ctx, tenant);
  return rows.map(row =>
    row.removed ? withoutDepartures(row) : asOf(row, today)
  );
}

export const withoutDepartures = <Row extends Schedule>(row: Row): Row => ({
  ...row,
  weekdays: [],
  changes: [],
});

/** The trips that these timetables have made from yesterday on, of any status. */
export function tripsMadeBy(
  { db }: Context,
  schedules: readonly Schedule[],
  { now, timezone }: Calendar
): Promise<TripEntity[]> {
  const offset = Math.max(0, ...schedules.map(one => one.dayOffset));
  return db.find(TripEntity, {
    where: {
      timetableId: Any(idsOf(schedules)),
      timetableDate: MoreThanOrEqual(
        addDays(localDate(now, timezone), -1 - offset)
      ),
    },
    order: { timetableDate: 'ASC' },
  });
}

/** The coming trips that a closure may concern. `isClosed` decides. */
export function tripsAround(
  { db, clock }: Context,
  { orgId }: Tenant,
  { fromDate, untilDate, routeIds, shiftIds }: ClosedDates
): Promise<TripEntity[]> {
  const days = shiftIds.length > 0 ? SHIFT_WITHIN_DAYS : 0;
  return db.find(TripEntity, {
    where: {
      orgId,
      status: 'scheduled',
      departAt: MoreThan(clock.now()),
      shiftDate: Between(addDays(fromDate, -days), addDays(untilDate, days)),
      ...(routeIds.length > 0 && { routeId: Any(routeIds) }),
    },
    order: { departAt: 'ASC' },
  });
}
