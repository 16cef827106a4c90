// Stores what each route has learned, and keeps running trips' outlooks ready.

import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { RouteEntity } from '../../db/entities/Route';
import { RouteModelEntity } from '../../db/entities/RouteModel';
import { TripEntity } from '../../db/entities/Trip';
import { queryRows } from '../../db/sql';
import { idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import type { Context, Handler, Tx } from '../context';
import { readRoute } from '../network/readRoutes';
import {
  layCourse,
  learnedLineOf,
  type PlannedStop,
  type RouteModel,
} from './arrivals/course';
import { outlookOf, type Outlook } from './arrivals/forecast';
import { keepLegs } from './arrivals/learn';
import { departureOf } from './arrivals/run';
import { replayTrip, saveTrack } from './trackStore';
import { readTrackedTrips, type TrackedTrip } from './trackedTrips';

// The key names everything that an outlook is made of, so no entry goes stale.
const outlooks = new LRUCache<string, Outlook>({ max: 500 });

async function readModel({ db }: Pick<Context, 'db'>, routeId: string) {
  const [row] = await queryRows<{ model: RouteModel }>(
    db,
    'SELECT model FROM route_models WHERE "routeId" = $1',
    [routeId]
  );
  return row?.model ?? {};
}

export async function readOutlook(
  ctx: Pick<Context, 'db'>,
  { routeId, modelStamp, stops, departAt, timezone }: TrackedTrip
): Promise<Outlook> {
  const key = JSON.stringify([modelStamp, departAt, timezone, stops]);
  const outlook =
    outlooks.get(key) ??
    outlookOf(
      stops,
      await readModel(ctx, routeId),
      departureOf(departAt, timezone)
    );
  outlooks.set(key, outlook);
  return outlook;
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
  await tx.db.upsert(
    RouteModelEntity,
    { routeId, orgId, model, stamp: randomUUID() },
    ['routeId']
  );
  await tx.db.update(RouteEntity, routeId, {
    learnedLine: learnedLineOf(layCourse(stops, model)),
  });
  return route;
}

/**
 * Call after a route's stops have changed. Legs between unmoved stops keep
 * what they have learned, and running buses are placed on the new route.
 */
export async function forgetChangedLegs(tx: Tx, routeId: string) {
  const route = await reviseModel(tx, routeId, keepLegs);
  const running = await tx.db.findBy(TripEntity, {
    routeId,
    status: 'started',
  });
  const ids = idsOf(running);
  await lockTrips(tx, route, ids);
  for (const trip of await readTrackedTrips(tx, route, ids)) {
    if (!trip.track) continue;
    const { track } = await replayTrip(tx, trip, await readOutlook(tx, trip));
    await saveTrack(tx, trip, { ...track, marker: trip.track.marker });
  }
}

export const forgetChangedRoads: Handler<'stopsChanged'> = async (
  tx,
  _tenant,
  edits
) => {
  for (const { route } of edits) await forgetChangedLegs(tx, route.id);
};
