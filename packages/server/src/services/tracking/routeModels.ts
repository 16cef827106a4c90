// Stores what each route has learned, and keeps running trips' forecasts ready.

import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { RouteEntity } from '../../db/entities/Route';
import { RouteModelEntity } from '../../db/entities/RouteModel';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import type { Context, Handler, Tenant, Tx } from '../context';
import { readRoute } from '../network/readRoutes';
import {
  layCourse,
  learnedLineOf,
  type PlannedStop,
  type RouteModel,
} from './arrivals/course';
import { forecastOf, type Forecast } from './arrivals/forecast';
import { keepLegs } from './arrivals/learn';
import { timeSlotOf } from './arrivals/run';
import {
  readTrackedTrips,
  replayTrip,
  saveTrack,
  type TrackedTrip,
} from './trackedTrips';

// The key names everything that a forecast is made of, so no entry goes stale.
const forecasts = new LRUCache<string, Forecast>({ max: 500 });

async function readModel({ db }: Pick<Context, 'db'>, routeId: string) {
  const row = await db.findOneBy(RouteModelEntity, { routeId });
  return (row?.model ?? {}) as RouteModel;
}

export async function readForecast(
  ctx: Pick<Context, 'db'>,
  { routeId, modelStamp, stops, departAt, timezone }: TrackedTrip
): Promise<Forecast> {
  const key = JSON.stringify([modelStamp, departAt, timezone, stops]);
  const forecast =
    forecasts.get(key) ??
    forecastOf(
      stops,
      await readModel(ctx, routeId),
      timeSlotOf(departAt, timezone)
    );
  forecasts.set(key, forecast);
  return forecast;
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

/** A track counts stops by their place, so other stops call for a new one. */
export async function placeBusesAgain(
  tx: Tx,
  tenant: Tenant,
  lockedTrips: readonly Pick<TripEntity, 'id' | 'status'>[]
) {
  const running = lockedTrips.filter(({ status }) => status === 'started');
  for (const trip of await readTrackedTrips(tx, tenant, idsOf(running))) {
    if (!trip.track) continue;
    const { track } = await replayTrip(tx, trip, await readForecast(tx, trip));
    await saveTrack(tx, trip, { ...track, marker: trip.track.marker });
  }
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
  await lockTrips(tx, route, idsOf(running));
  await placeBusesAgain(tx, route, running);
}

export const forgetChangedRoads: Handler<'stopsChanged'> = async (
  tx,
  _tenant,
  edits
) => {
  for (const { route } of edits) await forgetChangedLegs(tx, route.id);
};
