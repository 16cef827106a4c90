// Stores what each route has learned, and keeps the busy ones ready in memory.

import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { RouteEntity } from '../../db/entities/Route';
import { RouteModelEntity } from '../../db/entities/RouteModel';
import { TripEntity } from '../../db/entities/Trip';
import { queryRows } from '../../db/sql';
import {
  layCourse,
  learnedLineOf,
  type Course,
  type PlannedStop,
  type RouteModel,
} from '../arrivals/course';
import { keepLegs } from '../arrivals/learn';
import type { Context, Tx } from '../context';
import { readRoute } from '../routes/readRoutes';
import { lockTrips } from '../seats/lockTrips';
import { readTrackedTrips, type TrackedTrip } from './trackedTrips';
import { replayTrip, saveTrack } from './trackStore';

// The key names everything that a course is made of, so no entry goes stale.
const courses = new LRUCache<string, Course>({ max: 500 });

async function readModel({ db }: Pick<Context, 'db'>, routeId: string) {
  const [row] = await queryRows<{ model: RouteModel }>(
    db,
    'SELECT model FROM route_models WHERE "routeId" = $1',
    [routeId]
  );
  return row?.model ?? {};
}

export async function courseOf(
  ctx: Pick<Context, 'db'>,
  { routeId, modelStamp, stops }: TrackedTrip
): Promise<Course> {
  const key = JSON.stringify([modelStamp, stops]);
  const course =
    courses.get(key) ?? layCourse(stops, await readModel(ctx, routeId));
  courses.set(key, course);
  return course;
}

/** Changes a route's model under the route's lock, and redraws its line. */
export async function reviseModel(
  tx: Tx,
  routeId: string,
  revise: (stops: PlannedStop[], model: RouteModel) => RouteModel
) {
  const route = await tx.db.findOneOrFail(RouteEntity, {
    where: { id: routeId },
    lock: { mode: 'for_no_key_update' },
  });
  const { orgId, stops } = await readRoute(tx, route, routeId);
  const model = revise(stops, await readModel(tx, routeId));
  const course = layCourse(stops, model);
  await tx.db.upsert(
    RouteModelEntity,
    { routeId, orgId, model, stamp: randomUUID() },
    ['routeId']
  );
  await tx.db.update(RouteEntity, routeId, {
    learnedLine: learnedLineOf(course),
  });
  return { route, course };
}

/**
 * Call after a route's stops have changed. Legs between unmoved stops keep
 * what they have learned, and running buses are placed on the new route.
 */
export async function forgetChangedLegs(tx: Tx, routeId: string) {
  const { route, course } = await reviseModel(tx, routeId, keepLegs);
  const running = await tx.db.findBy(TripEntity, {
    routeId,
    status: 'started',
  });
  const ids = running.map(({ id }) => id);
  await lockTrips(tx, route, ids);
  for (const trip of await readTrackedTrips(tx, route, ids)) {
    if (!trip.track) continue;
    const { track } = await replayTrip(tx, trip, course);
    await saveTrack(tx, trip, { ...track, marker: trip.track.marker });
  }
}
