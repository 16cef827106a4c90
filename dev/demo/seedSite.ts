// Creates Northfield Works with its routes, buses, people and timetables.

import { randomUUID } from 'node:crypto';
import type { Direction, Role } from '@shiftline/shared/contracts/fields';
import { localDate } from '@shiftline/shared/rules/time';
import { OrganisationEntity } from '../../packages/server/src/db/entities/Organisation';
import { RouteEntity } from '../../packages/server/src/db/entities/Route';
import { StopEntity } from '../../packages/server/src/db/entities/Stop';
import { TimetableEntity } from '../../packages/server/src/db/entities/Timetable';
import { UserEntity } from '../../packages/server/src/db/entities/User';
import { VehicleEntity } from '../../packages/server/src/db/entities/Vehicle';
import { recordActivity } from '../../packages/server/src/services/activity/recordActivity';
import type { Tx } from '../../packages/server/src/services/context';
import { pointOf, TOWN_TIMEZONE } from '../town/grid';
import { COVER_DRIVER, DEPARTURES, LINES, SPARE_BUS, type Line } from './lines';
import {
  COVER_DRIVER_ID,
  DEMO_ORG_ID as orgId,
  emailOf,
  LOGINS,
  SPARE_BUS_ID,
} from './logins';
import { managerOf, WORKERS } from './workers';

const ids = new Map([
  ...Object.values(LOGINS).map(({ fullName, id }) => [fullName, id] as const),
  [COVER_DRIVER, COVER_DRIVER_ID],
]);

function person(fullName: string, role: Role) {
  const id = ids.get(fullName) ?? randomUUID();
  ids.set(fullName, id);
  return { id, orgId, role, fullName, email: emailOf(fullName) };
}

async function addRoute(
  tx: Tx,
  line: Line,
  direction: Direction,
  vehicleId: string
) {
  const { id: routeId } = await tx.db.save(RouteEntity, {
    orgId,
    name: line.name,
    direction,
  });
  const toWork = direction === 'to_work';
  const runningTime = Math.max(...line.stops.map(([, , minutes]) => minutes));
  const stops = await tx.db.save(
    StopEntity,
    line.stops.map(([name, spot, minutes, meetingPoint], index) => ({
      ...pointOf(spot),
      orgId,
      routeId,
      name,
      meetingPoint,
      seq: toWork ? index + 1 : line.stops.length - index,
      offsetMin: toWork ? minutes : runningTime - minutes,
      atWorkplace: minutes === runningTime,
    }))
  );
  await tx.db.insert(
    TimetableEntity,
    Object.values(DEPARTURES).map(({ [direction]: departTime }) => ({
      orgId,
      routeId,
      vehicleId,
      driverId: ids.get(line.drivers[departTime < '12:00' ? 0 : 1]),
      departTime,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      fromDate: localDate(tx.clock.now(), TOWN_TIMEZONE),
    }))
  );
  return { id: routeId, stops };
}

/** Returns the line's riders, still to be saved. */
async function addLine(tx: Tx, line: Line) {
  const bus = await tx.db.save(VehicleEntity, { orgId, ...line.bus });
  const toWork = await addRoute(tx, line, 'to_work', bus.id);
  const toHome = await addRoute(tx, line, 'to_home', bus.id);
  await tx.db.update(RouteEntity, toWork.id, { pairedRouteId: toHome.id });
  await tx.db.update(RouteEntity, toHome.id, { pairedRouteId: toWork.id });
  await recordActivity(tx, LOGINS.admin, 'route.added', toWork.id, {
    name: line.name,
  });

  return WORKERS.filter(worker => worker.line === line).map(worker => {
    const manager = managerOf(worker) ?? worker;
    return {
      ...person(worker.fullName, manager === worker ? 'manager' : 'rider'),
      managerId:
        manager === worker ? null : person(manager.fullName, 'manager').id,
      routeId: toWork.id,
      homeStopId: toWork.stops[worker.homeStopIndex ?? -1]?.id,
    };
  });
}

export async function seedSite(tx: Tx): Promise<void> {
  const { db } = tx;
  await db.insert(OrganisationEntity, {
    id: orgId,
    name: 'Northfield Works',
    timezone: TOWN_TIMEZONE,
  });
  await db.insert(VehicleEntity, { id: SPARE_BUS_ID, orgId, ...SPARE_BUS });
  const drivers = [...LINES.flatMap(line => line.drivers), COVER_DRIVER];
  await db.insert(UserEntity, [
    person(LOGINS.admin.fullName, 'admin'),
    ...drivers.map(name => person(name, 'driver')),
  ]);

  const riders = [];
  for (const line of LINES) riders.push(...(await addLine(tx, line)));
  await db.insert(UserEntity, riders);

  const home = pointOf([6.6, 12.5]);
  await db.update(UserEntity, LOGINS.rider.id, {
    homeLat: home.lat,
    homeLng: home.lng,
  });
  await db.update(UserEntity, { orgId }, { lastSignInAt: tx.clock.now() });
}
