// An admin adds a route or its return, retires one, or brings one back.

import { randomUUID } from 'node:crypto';
import type { RouteInput } from '@shiftline/shared/contracts/admin/routes';
import { oppositeOf } from '@shiftline/shared/rules/directions';
import { nameRoute } from '@shiftline/shared/rules/names';
import { Any } from 'typeorm';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { RouteEntity } from '../../db/entities/Route';
import { StopEntity } from '../../db/entities/Stop';
import { UserEntity } from '../../db/entities/User';
import type { Caller, Context, Tx } from '../context';
import { idsOf } from '../../lib/collections';
import { conflict } from '../../lib/refusal';
import { readAdminRoute } from './adminRoutes';
import { planStops, reverseStops } from './planStops';
import {
  lockRoute,
  pairRoutes,
  recordRouteChange,
  refuseTakenName,
  writeStops,
} from './writeRoutes';
import { archiveOrDelete } from './archive';
import { hasBeenUsed, refuseIfReliedOn } from './comingWork';
import { changeSetup } from '../organisations/lockSetup';
import { resettleRiders } from '../people/followRoutes';
import { updateUsers } from '../people/updateUsers';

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
    await resettleRiders(tx, caller, [pairedRouteId]);
  }
  return recordRouteChange(
    tx,
    caller,
    route.id,
    `Added route ${nameRoute(route)}`
  );
}

export const addRoute = (ctx: Context, caller: Caller, input: RouteInput) =>
  changeSetup(ctx, caller, tx => insertRoute(tx, caller, input));

export const addReturnRoute = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const route = await lockRoute(tx, caller, id);
    if (route.pairedRouteId)
      throw conflict(
        'already_paired',
        `${nameRoute(route)} already has a return route`
      );
    return insertRoute(tx, caller, {
      name: route.name,
      direction: oppositeOf(route.direction),
      pairedRouteId: id,
      stops: reverseStops(route.stops),
    });
  });

async function isNamedInRequests({ db }: Tx, routeId: string) {
  const stops = await db.findBy(StopEntity, { routeId });
  return db.existsBy(ExtraRequestEntity, { stopId: Any(idsOf(stops)) });
}

/** Its riders keep the other route of the pair, if there is one. */
export const removeRoute = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const route = await lockRoute(tx, caller, id);
    const name = nameRoute(route);
    const reliance = { routeId: id };
    await refuseIfReliedOn(tx, caller, reliance, {
      name,
      remedy: 'End its timetables and cancel its trips first.',
    });

    await pairRoutes(tx, caller, route, null);
    const riders = await tx.db.findBy(UserEntity, reliance);
    await updateUsers(
      tx,
      caller,
      riders.map(rider => ({ id: rider.id, routeId: route.pairedRouteId }))
    );
    await resettleRiders(tx, caller, [route.pairedRouteId]);

    const used =
      (await hasBeenUsed(tx, reliance)) || (await isNamedInRequests(tx, id));
    return archiveOrDelete(tx, caller, { subject: 'route', id, name, used });
  });

export const restoreRoute = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const route = await lockRoute(tx, caller, id);
    if (!route.archived) return readAdminRoute(tx, caller, id);
    await refuseTakenName(tx, caller, route);
    await tx.db.update(RouteEntity, id, { archivedAt: null });
    return recordRouteChange(
      tx,
      caller,
      id,
      `Restored route ${nameRoute(route)}`
    );
  });
