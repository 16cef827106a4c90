// Works out whom a route edit touches, and refuses one that would strand a rider.

import type {
  RouteChange,
  RouteReview,
} from '@shiftline/shared/contracts/admin/routes';
import type { Route } from '@shiftline/shared/contracts/routes';
import { datesPhrase } from '@shiftline/shared/rules/names';
import { homeSideStops, twinOf } from '@shiftline/shared/rules/stops';
import { oppositeOf } from '@shiftline/shared/rules/trips';
import { BookingEntity } from '../../db/entities/Booking';
import type { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { idsOf } from '../../lib/collections';
import { conflict } from '../../lib/refusal';
import type { Caller, Context } from '../context';
import { stopsToSave } from './adminRoutes';
import { selectComingTrips } from './comingWork';
import { readUsualStops, type AddressedStopNews } from './homeStopNews';
import { planStops, stopInPlaceOf, type StopPlan } from './planStops';
import {
  planTripStops,
  reviewOfPlans,
  type ReturnSeat,
  type TripPlan,
} from './planTripStops';
import { readRoute } from './readRoutes';
import { listStopClosures, sidesOf } from './readStopClosures';

async function refuseRemovingStandIn(
  ctx: Context,
  caller: Caller,
  { removed }: StopPlan
) {
  for (const closure of await listStopClosures(ctx, caller))
    for (const { stopName, replacementStopId } of sidesOf(closure)) {
      const standIn = removed.find(({ id }) => id === replacementStopId);
      if (standIn)
        throw conflict('stop_in_use.standsIn', {
          stop: stopName,
          replacement: standIn.name,
          dates: datesPhrase(closure),
        }).with({ details: { stopId: standIn.id } });
    }
}

function refuseStranding(trips: TripPlan[]) {
  for (const { seat, obstacle } of trips.flatMap(({ seats }) => seats))
    if (obstacle)
      throw conflict(`stop_in_use.${obstacle.why}`, {
        stop: obstacle.stop?.name ?? seat.stopName,
        to: seat.destinationName,
      }).with({ details: { stopId: obstacle.stop?.id ?? seat.stopId } });
}

/** Those whose usual or waited-for stop on this route goes, with the one that they get. */
async function readDisplacedRiders(
  ctx: Context,
  caller: Caller,
  route: Route,
  plan: StopPlan,
  coming: TripEntity[]
): Promise<AddressedStopNews[]> {
  const gone = plan.removed.filter(({ atWorkplace }) => !atWorkplace);
  if (gone.length === 0) return [];
  const candidates = homeSideStops({ ...route, ...plan });
  const riders = await readUsualStops(ctx, caller, [route.id], coming);
  return riders.flatMap(({ userId, home, stopIds, waitStopIds }) => {
    const usual = home && gone.find(({ id }) => stopIds.includes(id));
    const old = usual ?? gone.find(({ id }) => waitStopIds.includes(id));
    if (!old) return [];
    let next = plan.successors.get(old.id);
    if (usual)
      next =
        home.id === old.id
          ? stopInPlaceOf(old, plan, candidates)
          : twinOf(home, candidates);
    if (!next) return [];
    const news = {
      change: 'replaced',
      routeName: route.name,
      direction: route.direction,
      stopName: old.name,
      newStopName: next.name,
    } as const;
    return { userId, news };
  });
}

const selectRosteredReturns = (ctx: Context, caller: Caller, route: Route) =>
  selectComingTrips(ctx, caller)
    .innerJoin(BookingEntity, 'seat', 'seat.tripId = trip.id')
    .innerJoin(UserEntity, 'rider', 'rider.id = seat.riderId')
    .select('seat.id AS id, "riderId", "departAt"')
    .andWhere({ routeId: route.pairedRouteId, status: 'scheduled' })
    .andWhere(`seat.status = 'booked' AND seat.rosterDate IS NOT NULL`);

/** The roster's seats on the return follow a home stop that is replaced. */
async function readMovedReturns(
  ctx: Context,
  caller: Caller,
  route: Route,
  plan: StopPlan
): Promise<ReturnSeat[]> {
  if (!route.pairedRouteId || plan.removed.length === 0) return [];
  const back = homeSideStops(await readRoute(ctx, caller, route.pairedRouteId));
  const candidates = homeSideStops({ ...route, ...plan });
  const replaced = plan.removed.filter(old => {
    const next = stopInPlaceOf(old, plan, candidates);
    return next && twinOf(next, back) !== twinOf(old, back);
  });
  return selectRosteredReturns(ctx, caller, route)
    .andWhere('rider.homeStopId = ANY(:stopIds)', { stopIds: idsOf(replaced) })
    .getRawMany<ReturnSeat>();
}

/** It takes no lock on trips, which follow in short steps once the edit is saved. */
export async function planRouteEdit(
  ctx: Context,
  caller: Caller,
  route: Route,
  plan: StopPlan
) {
  await refuseRemovingStandIn(ctx, caller, plan);
  const coming = await selectComingTrips(ctx, caller)
    .andWhere({ routeId: route.id })
    .getMany();
  const change = { before: route.stops, draft: plan };
  const trips = await planTripStops(ctx, caller, coming, change);
  refuseStranding(trips);
  const displaced = await readDisplacedRiders(ctx, caller, route, plan, coming);
  const moved = await readMovedReturns(ctx, caller, route, plan);
  return { trips, displaced, moved };
}

/** The routes of a pair that a new pairing leaves with no return. */
async function readUnpaired(
  ctx: Context,
  caller: Caller,
  route: Route,
  { pairedRouteId = route.pairedRouteId }: RouteChange
): Promise<Route[]> {
  if (!route.pairedRouteId || pairedRouteId === route.pairedRouteId) return [];
  const former = await readRoute(ctx, caller, route.pairedRouteId);
  return pairedRouteId ? [former] : [route, former];
}

/** The roster gives up the seats that it booked on a rider's former return. */
const readRosteredReturns = (ctx: Context, caller: Caller, route: Route) =>
  selectRosteredReturns(ctx, caller, route)
    .andWhere('rider.routeId = :own', { own: route.id })
    .getRawMany<ReturnSeat>();

export async function previewRouteEdit(
  ctx: Context,
  caller: Caller,
  id: string,
  change: RouteChange
): Promise<RouteReview> {
  const route = await readRoute(ctx, caller, id);
  const plan = planStops(route, stopsToSave(route, change));
  const { trips, displaced, moved } = await planRouteEdit(
    ctx,
    caller,
    route,
    plan
  );

  const withoutReturn: RouteReview['withoutReturn'] = [];
  const lost = [];
  for (const alone of await readUnpaired(ctx, caller, route, change)) {
    const where = { routeId: alone.id, active: true };
    const riders = await ctx.db.countBy(UserEntity, where);
    if (riders === 0) continue;
    const direction = oppositeOf(alone.direction);
    withoutReturn.push({ routeName: alone.name, direction, riders });
    lost.push(await readRosteredReturns(ctx, caller, alone));
  }
  const review = await reviewOfPlans(ctx, caller, trips, displaced, {
    lost: lost.flat(),
    moved,
  });
  return { ...review, ...review.riders, withoutReturn };
}
