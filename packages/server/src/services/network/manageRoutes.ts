// An admin adds a route or its return, retires one, or brings one back.

import type { WithIdempotencyKey } from '@shiftline/shared/contracts/admin/idempotency';
import { randomUUID } from 'node:crypto';
import type { RouteInput } from '@shiftline/shared/contracts/admin/routes';
import { oppositeOf } from '@shiftline/shared/rules/trips';
import { routePhrase } from '@shiftline/shared/rules/names';
import { Any } from 'typeorm';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { RouteEntity } from '../../db/entities/Route';
import { StopEntity } from '../../db/entities/Stop';
import { idsOf } from '../../lib/collections';
import { conflict } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Context, Handler, Tx } from '../context';
import { createOnce } from '../idempotency';
import { changeSetup, lockSetup } from '../organisations/lockSetup';
import { transactional } from '../transactional';
import { readAdminRoute } from './adminRoutes';
import {
  archiveOrDelete,
  hasBeenUsed,
  recordRemoval,
  refuseIfReliedOn,
} from './comingWork';
import { planStops, reverseStops } from './planStops';
import {
  lockRoute,
  pairRoutes,
  recordRoutesChanged,
  refuseTakenName,
  writeStops,
} from './writeRoutes';

async function insertRoute(tx: Tx, caller: Caller, input: RouteInput) {
  const { name, direction, pairedRouteId } = input;
  const route = { id: randomUUID(), orgId: caller.orgId, name, direction };
  await refuseTakenName(tx, caller, route);
  await tx.db.insert(RouteEntity, route);
  // Stops copied from another route's reply still carry that route's ids.
  const stops = input.stops.map(({ id, replaces, ...stop }) => stop);
  await writeStops(tx, caller, planStops({ ...route, stops: [] }, stops));
  if (pairedRouteId) {
    await pairRoutes(tx, caller, route, pairedRouteId);
    recordRoutesChanged(tx, caller, [pairedRouteId]);
  }
  await recordActivity(tx, caller, 'route.added', route.id, {
    name: routePhrase(route),
  });
  return route.id;
}

export const addRoute = transactional(
  async (tx, caller, input: WithIdempotencyKey<RouteInput>) => {
    const id = await createOnce(tx, caller, input, async () => {
      await lockSetup(tx, caller);
      return insertRoute(tx, caller, input);
    });
    return readAdminRoute(tx, caller, id);
  }
);

export const addReturnRoute = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const route = await lockRoute(tx, caller, id);
    if (route.pairedRouteId)
      throw conflict('already_paired', { route: routePhrase(route) });
    const returnId = await insertRoute(tx, caller, {
      name: route.name,
      direction: oppositeOf(route.direction),
      pairedRouteId: id,
      stops: reverseStops(route.stops),
    });
    return readAdminRoute(tx, caller, returnId);
  });

async function isNamedInRequests({ db }: Tx, routeId: string) {
  const stops = await db.findBy(StopEntity, { routeId });
  return db.existsBy(ExtraRequestEntity, { stopId: Any(idsOf(stops)) });
}

export const removeRoute = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const route = await lockRoute(tx, caller, id);
    if (route.archived) return { outcome: 'archived' as const };
    const name = routePhrase(route);
    const reliance = { routeId: id };
    await refuseIfReliedOn(tx, caller, reliance, { subject: 'route', name });

    await pairRoutes(tx, caller, route, null);
    recordRoutesChanged(tx, caller, [route.pairedRouteId]);

    const used =
      (await hasBeenUsed(tx, reliance)) || (await isNamedInRequests(tx, id));
    tx.record(caller, 'routesRemoved', [{ route, used }]);
    return recordRemoval(tx, caller, { subject: 'route', id, name, used });
  });

/** Runs after their riders have been moved off them. */
export const archiveOrDeleteRoutes: Handler<'routesRemoved'> = async (
  tx,
  _tenant,
  removed
) => {
  for (const { route, used } of removed)
    await archiveOrDelete(tx, RouteEntity, route.id, used);
};

export const restoreRoute = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const route = await lockRoute(tx, caller, id);
    if (!route.archived) return readAdminRoute(tx, caller, id);
    await refuseTakenName(tx, caller, route);
    await tx.db.update(RouteEntity, id, { archivedAt: null });
    await recordActivity(tx, caller, 'route.restored', id, {
      name: routePhrase(route),
    });
    return readAdminRoute(tx, caller, id);
  });
