// Changes a route. Its coming trips follow and their riders are told; trips
// that are over keep the stop names and times they had.

import { isDeepStrictEqual } from 'node:util';
import type { RouteChange } from '@shiftline/shared/contracts/admin/routes';
import type { Route } from '@shiftline/shared/contracts/routes';
import { routePhrase } from '@shiftline/shared/rules/names';
import { reachOf } from '@shiftline/shared/rules/reach';
import { firstFew, joined, phrase } from '@shiftline/shared/words/phrase';
import { Any, In, Not } from 'typeorm';
import { RouteEntity } from '../../db/entities/Route';
import { UserEntity } from '../../db/entities/User';
import { conflict } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Context, Handler } from '../context';
import { changeSetup } from '../organisations/lockSetup';
import { readAdminRoute, refuseStaleStops } from './adminRoutes';
import { copyToTrips, lockComingTrips, selectComingTrips } from './comingWork';
import { planSeats } from './planSeats';
import { planStops, type StopPlan } from './planStops';
import { readRoute } from './readRoutes';
import {
  lockRoute,
  pairRoutes,
  recordRoutesChanged,
  refuseTakenName,
  writeStops,
} from './writeRoutes';

function describeStopEdits(
  { stops: old }: Route,
  { stops, removed }: StopPlan
) {
  const formerly = (id: string) => old.find(stop => stop.id === id);
  const keptOrder = old.filter(stop => !removed.includes(stop));
  const kept = stops.filter(({ id }) => formerly(id));
  const edits = [
    ['changes.stopsAdded', stops.filter(({ id }) => !formerly(id))],
    ['changes.stopsRemoved', removed],
    [
      'changes.stopsChanged',
      kept.filter(
        (stop, index) =>
          !isDeepStrictEqual(stop, { ...keptOrder[index], seq: stop.seq })
      ),
    ],
  ] as const;
  return edits
    .filter(([, edited]) => edited.length > 0)
    .map(([key, edited]) =>
      phrase(key, { stops: firstFew(edited.map(({ name }) => name)) })
    );
}

export async function editRoute(
  ctx: Context,
  caller: Caller,
  id: string,
  change: RouteChange
) {
  await changeSetup(ctx, caller, async tx => {
    const route = await lockRoute(tx, caller, id);
    if (route.archived) throw conflict('archived');
    refuseStaleStops(route, change.stopsVersion);
    const { name = route.name, pairedRouteId = route.pairedRouteId } = change;
    const plan = planStops(route, change.stops ?? route.stops);
    const stopEdits = describeStopEdits(route, plan);
    const edits = [...stopEdits];

    if (name !== route.name) {
      await refuseTakenName(tx, caller, { ...route, name });
      await tx.db.update(RouteEntity, id, { name });
      edits.push(phrase('changes.renamed', { name }));
    }
    if (pairedRouteId !== route.pairedRouteId) {
      await pairRoutes(tx, caller, route, pairedRouteId);
      edits.push(phrase(pairedRouteId ? 'changes.paired' : 'changes.unpaired'));
    }
    if (stopEdits.length > 0) {
      await writeStops(tx, caller, plan);
      tx.record(caller, 'stopsChanged', [{ route, plan }]);
    }
    if (edits.length === 0) return;

    const routeIds = [id, route.pairedRouteId, pairedRouteId];
    // Riders are locked before trips, or this would deadlock with a booking.
    await tx.db.find(UserEntity, {
      where: { orgId: caller.orgId, routeId: In(routeIds) },
      order: { id: 'ASC' },
      lock: { mode: 'for_no_key_update' },
    });
    recordRoutesChanged(tx, caller, routeIds);
    await recordActivity(tx, caller, 'route.edited', id, {
      name: routePhrase(route),
      edits: joined(edits, '; '),
    });
  });
  return readAdminRoute(ctx, caller, id);
}

export const copyRouteNames: Handler<'routesChanged'> = async (
  tx,
  tenant,
  routes
) => {
  for (const { routeId } of routes) {
    const { name } = await tx.db.findOneByOrFail(RouteEntity, { id: routeId });
    const stale = await selectComingTrips(tx, tenant)
      .andWhere({ routeId, routeName: Not(name) })
      .getExists();
    if (stale)
      await copyToTrips(
        tx,
        tenant,
        await lockComingTrips(tx, tenant, { routeId }),
        { routeName: name }
      );
  }
};

export async function previewRouteEdit(
  ctx: Context,
  caller: Caller,
  id: string,
  change: RouteChange
) {
  const route = await readRoute(ctx, caller, id);
  refuseStaleStops(route, change.stopsVersion);
  const plan = planStops(route, change.stops ?? route.stops);
  const told = (await planSeats(ctx, caller, route, plan))
    .filter(({ changes }) => changes)
    .map(({ seat }) => seat.riderId);
  return reachOf(await ctx.db.findBy(UserEntity, { id: Any(told) }));
}
