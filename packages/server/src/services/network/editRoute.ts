// Changes a route. Its coming trips follow and their riders are told; trips
// that are over keep the stop names and times they had.

import type { RouteChange } from '@shiftline/shared/contracts/admin/routes';
import { routePhrase } from '@shiftline/shared/rules/names';
import { joined, phrase, type Wordable } from '@shiftline/shared/words/phrase';
import { In, Not } from 'typeorm';
import { RouteEntity } from '../../db/entities/Route';
import { UserEntity } from '../../db/entities/User';
import { conflict } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Context, Handler } from '../context';
import { describeSeats } from '../notifications/review';
import { changeSetup } from '../organisations/lockSetup';
import { readAdminRoute, stopsToSave } from './adminRoutes';
import { copyToTrips, lockComingTrips, selectComingTrips } from './comingWork';
import { describeStopEdits } from './describeStopEdits';
import { notifyOfHomeStops } from './homeStopNews';
import { planRouteEdit } from './planRouteEdit';
import { isRerouted, planStops } from './planStops';
import { reviewOfPlans, ridersToldBy } from './planTripStops';
import {
  lockRoute,
  pairRoutes,
  recordRoutesChanged,
  refuseTakenName,
  writeStops,
} from './writeRoutes';

export async function editRoute(
  ctx: Context,
  caller: Caller,
  id: string,
  change: RouteChange
) {
  await changeSetup(ctx, caller, async tx => {
    const route = await lockRoute(tx, caller, id);
    if (route.archived) throw conflict('archived');
    const { name = route.name, pairedRouteId = route.pairedRouteId } = change;
    const plan = planStops(route, stopsToSave(route, change));
    const stopEdits = describeStopEdits(route.stops, plan);
    const edits = [...stopEdits];
    let seats: Wordable = '';

    if (stopEdits.length > 0) {
      const { trips, displaced, moved } = await planRouteEdit(
        tx,
        caller,
        route,
        plan
      );
      await notifyOfHomeStops(tx, caller, displaced, ridersToldBy(trips));
      seats = describeSeats(
        await reviewOfPlans(tx, caller, trips, [], { moved })
      );
      await writeStops(tx, caller, plan);
      if (isRerouted(route.stops, plan.stops))
        await tx.db.update(RouteEntity, id, { reroutedAt: tx.clock.now() });
      tx.record(caller, 'stopsChanged', [{ route, plan }]);
    }
    if (name !== route.name) {
      await refuseTakenName(tx, caller, { ...route, name });
      await tx.db.update(RouteEntity, id, { name });
      edits.push(phrase('changes.renamed', { name }));
    }
    if (pairedRouteId !== route.pairedRouteId) {
      await pairRoutes(tx, caller, route, pairedRouteId);
      edits.push(phrase(pairedRouteId ? 'changes.paired' : 'changes.unpaired'));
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
      seats,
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
