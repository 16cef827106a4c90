// Changes a route. Its coming trips follow and their riders are told; trips
// that are over keep the stop names and times they had.

import { isDeepStrictEqual } from 'node:util';
import type { RouteChange } from '@shiftline/shared/contracts/admin/routes';
import type { Route } from '@shiftline/shared/contracts/routes';
import { listNames, nameRoute } from '@shiftline/shared/rules/names';
import { homeSideStops, twinOf } from '@shiftline/shared/rules/stops';
import { Any } from 'typeorm';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { RouteEntity } from '../../db/entities/Route';
import { UserEntity } from '../../db/entities/User';
import type { Caller, Context, Tx } from '../context';
import { reachOf } from '../notifications/reach';
import { idsOf } from '../../lib/collections';
import { conflict } from '../../lib/refusal';
import { UNSEATED } from '../requests/readRequests';
import { readAdminRoute } from './adminRoutes';
import { readComingSeats } from './comingSeats';
import { planSeat } from './planSeat';
import { planStops, type StopPlan } from './planStops';
import { readRoute } from './readRoutes';
import { refuseStaleStops } from './adminRoutes';
import {
  lockRoute,
  pairRoutes,
  recordRouteChange,
  refuseTakenName,
  writeStops,
} from './writeRoutes';
import { placeBookings, seatedOrThrow } from '../bookings/placeBookings';
import { retimeTrips } from '../bookings/retimeTrips';
import { tellRiders } from '../notifications/tripNotices';
import { tripAudience } from '../notifications/tripEvents';
import { lockComingTrips } from './comingWork';
import { changeSetup } from '../organisations/lockSetup';
import { forgetChangedLegs } from '../tracking/routeModels';
import { resettleRiders } from '../people/followRoutes';

const planSeats = async (
  ctx: Context,
  caller: Caller,
  route: Route,
  plan: StopPlan
) =>
  (await readComingSeats(ctx, caller, route)).map(seat => planSeat(seat, plan));

/** Home stops and open requests go to the replacement, else the nearest stop. */
async function leaveRemovedStops(
  tx: Tx,
  { orgId, direction }: Route,
  plan: StopPlan
) {
  const { stops, removed, successors } = plan;
  for (const old of removed) {
    const heir = successors.get(old.id) ?? old;
    const homeStop = twinOf(heir, homeSideStops({ direction, stops }));
    const requested = old.atWorkplace ? twinOf(heir, stops) : homeStop;
    await tx.db.update(
      UserEntity,
      { orgId, homeStopId: old.id },
      { homeStopId: homeStop?.id ?? null }
    );
    await tx.db.update(
      ExtraRequestEntity,
      { ...UNSEATED, orgId, stopId: old.id },
      { stopId: requested?.id ?? old.id }
    );
  }
}

async function changeStops(
  tx: Tx,
  caller: Caller,
  route: Route,
  plan: StopPlan
) {
  await writeStops(tx, caller, plan);
  await leaveRemovedStops(tx, route, plan);
  const trips = await lockComingTrips(tx, caller, { routeId: route.id });
  const seats = await planSeats(tx, caller, route, plan);

  const moves = seats.flatMap(({ move }) => move ?? []);
  const terms = { source: 'admin', keepSource: true } as const;
  (await placeBookings(tx, caller, moves, terms)).forEach(seatedOrThrow);
  const tripIds = idsOf(trips);
  await retimeTrips(tx, caller, tripIds);
  await forgetChangedLegs(tx, route.id);
  tx.publish(await tripAudience(tx, caller, tripIds), 'account:changed', null);

  const news = new Map(
    seats.flatMap(({ seat, changes }) => (changes ? [[seat.id, changes]] : []))
  );
  await tellRiders(tx, caller, [...news.keys()], {
    kind: 'trip_changed',
    changes: ({ bookingId }) => news.get(bookingId ?? '') ?? [],
  });
}

function describeStopEdits(
  { stops: old }: Route,
  { stops, removed }: StopPlan
) {
  const formerly = (id: string) => old.find(stop => stop.id === id);
  const keptOrder = old.filter(stop => !removed.includes(stop));
  const kept = stops.filter(({ id }) => formerly(id));
  return Object.entries({
    added: stops.filter(({ id }) => !formerly(id)),
    removed,
    changed: kept.filter(
      (stop, index) =>
        !isDeepStrictEqual(stop, { ...keptOrder[index], seq: stop.seq })
    ),
  })
    .filter(([, edited]) => edited.length > 0)
    .map(
      ([verb, edited]) => `${verb} ${listNames(edited.map(({ name }) => name))}`
    );
}

export const editRoute = (
  ctx: Context,
  caller: Caller,
  id: string,
  change: RouteChange
) =>
  changeSetup(ctx, caller, async tx => {
    const route = await lockRoute(tx, caller, id);
    if (route.archived)
      throw conflict('archived', 'Restore this route to change it');
    refuseStaleStops(route, change.stopsVersion);
    const { name = route.name, pairedRouteId = route.pairedRouteId } = change;
    const plan = planStops(route, change.stops ?? route.stops);
    const stopEdits = describeStopEdits(route, plan);
    const edits = [...stopEdits];

    if (name !== route.name) {
      await refuseTakenName(tx, caller, { ...route, name });
      await tx.db.update(RouteEntity, id, { name });
      edits.push(`renamed it ${name}`);
    }
    if (pairedRouteId !== route.pairedRouteId) {
      await pairRoutes(tx, caller, route, pairedRouteId);
      edits.push(pairedRouteId ? 'chose its return route' : 'unpaired it');
    }
    if (edits.length === 0) return readAdminRoute(tx, caller, id);

    await resettleRiders(tx, caller, [id, route.pairedRouteId, pairedRouteId]);
    if (stopEdits.length > 0) await changeStops(tx, caller, route, plan);
    const summary = `Edited route ${nameRoute(route)}: ${edits.join('; ')}`;
    return recordRouteChange(tx, caller, id, summary);
  });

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
