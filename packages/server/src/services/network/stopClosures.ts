// An admin closes a stop for some days, changes the last day, or opens it again.
// Home stops, waits and requests keep the usual stop. Only seats are diverted.

import { randomUUID } from 'node:crypto';
import type { WithIdempotencyKey } from '@shiftline/shared/contracts/admin/idempotency';
import {
  closedSideSchema,
  type ClosedSide,
  type StopClosure,
  type StopClosureInput,
  type StopClosureReview,
} from '@shiftline/shared/contracts/admin/stopClosures';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { possibleReplacements } from '@shiftline/shared/rules/closedStops';
import { metresBetween } from '@shiftline/shared/rules/geo';
import { datesPhrase, routePhrase } from '@shiftline/shared/rules/names';
import { twinOf } from '@shiftline/shared/rules/stops';
import { phrase } from '@shiftline/shared/words/phrase';
import { Any } from 'typeorm';
import { StopClosureEntity } from '../../db/entities/StopClosure';
import { badRequest, conflict, found } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import { type Caller, type Context, type Tx } from '../context';
import { createOnce } from '../idempotency';
import { describeSeats } from '../notifications/review';
import { changeSetup, lockSetup } from '../organisations/lockSetup';
import { readLocalDate } from '../organisations/readOrganisation';
import { transactional } from '../transactional';
import { selectComingTrips } from './comingWork';
import {
  notifyOfHomeStops,
  readUsualStops,
  type AddressedStopNews,
} from './homeStopNews';
import { NEARBY_M } from './planStops';
import {
  planTripStops,
  reviewOfPlans,
  ridersToldBy,
  withOutdatedClosures,
} from './planTripStops';
import { findStop, readRoutes } from './readRoutes';
import {
  closedStopOf,
  readStopClosures,
  sidesOf,
  toStopClosure,
} from './readStopClosures';
import { lockRoute } from './writeRoutes';

interface ClosureChange {
  closure: StopClosure;
  isRemoved?: boolean;
}

function returnSideOf(back: Route | undefined, stop: Stop, instead?: Stop) {
  const none = { returnStopId: null, returnReplacementId: null };
  const alike = back?.stops.filter(one => one.atWorkplace === stop.atWorkplace);
  const twin = twinOf(stop, alike ?? []);
  if (!back || !twin) return none;
  const isSameStop =
    twin.name.toLowerCase() === stop.name.toLowerCase() ||
    metresBetween(twin, stop) <= NEARBY_M;
  if (!isSameStop) return none;
  const other = instead && twinOf(instead, possibleReplacements(back, twin));
  if (instead && !other)
    throw badRequest('invalid.noReturnReplacement').at('bothDirections');
  return { returnStopId: twin.id, returnReplacementId: other?.id ?? null };
}

async function draftClosure(
  ctx: Context,
  caller: Caller,
  input: StopClosureInput
) {
  const routes = await readRoutes(ctx, caller);
  const routeWith = (id: string | null) => routes.find(one => one.id === id);
  const stop = found(findStop(routes, input.stopId), 'stop');
  const route = found(routeWith(stop.routeId), 'route');
  const instead = input.replacementStopId
    ? found(findStop(routes, input.replacementStopId), 'stop')
    : undefined;
  if (instead && !possibleReplacements(route, stop).includes(instead))
    throw badRequest('invalid.unfitReplacement', { stop: stop.name }).at(
      'replacementStopId'
    );
  if (input.untilDate < (await readLocalDate(ctx, caller)))
    throw badRequest('invalid.closureIsPast').at('untilDate');

  const { bothDirections = true } = input;
  const back = bothDirections ? routeWith(route.pairedRouteId) : undefined;
  const row: StopClosureEntity = {
    id: randomUUID(),
    orgId: caller.orgId,
    stopId: stop.id,
    replacementStopId: instead?.id ?? null,
    ...returnSideOf(back, stop, instead),
    meetingPoint: input.meetingPoint || null,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    reason: input.reason || null,
    fromDate: input.fromDate,
    untilDate: input.untilDate,
  };
  return { row, closure: found(toStopClosure(row, routes), 'stop') };
}

async function readClosure(ctx: Context, { orgId }: Caller, id: string) {
  const row = await ctx.db.findOneBy(StopClosureEntity, { id, orgId });
  const routes = await readRoutes(ctx, { orgId });
  return found(row && toStopClosure(row, routes), 'closure');
}

function endingOn(closure: StopClosure, untilDate: string): StopClosure {
  if (untilDate < closure.fromDate)
    throw badRequest('invalid.datesOutOfOrder').at('untilDate');
  return { ...closure, untilDate };
}

const isSentTo = (side: ClosedSide, closed: ClosedSide) =>
  side.replacementStopId === closed.stopId && closed.replacementStopId !== null;

/** A stop has one closure at a time, and nobody is sent to a skipped stop. */
function refuseClash(closure: StopClosure, others: StopClosure[]) {
  const overlapping = others.filter(
    ({ fromDate, untilDate }) =>
      fromDate <= closure.untilDate && untilDate >= closure.fromDate
  );
  for (const other of overlapping)
    for (const theirs of sidesOf(other))
      for (const ours of sidesOf(closure)) {
        const values = { stop: theirs.stopName, dates: datesPhrase(other) };
        if (ours.stopId === theirs.stopId || isSentTo(ours, theirs))
          throw conflict('stop_closed.already', values);
        if (isSentTo(theirs, ours))
          throw conflict('stop_in_use.standsIn', {
            ...values,
            replacement: ours.stopName,
          });
      }
}

const routeIdsOf = (closure: StopClosure) =>
  sidesOf(closure).map(({ routeId }) => routeId);

async function planChange(
  ctx: Context,
  caller: Caller,
  { closure, isRemoved }: ClosureChange
) {
  const others = (await readStopClosures(ctx, caller)).filter(
    ({ id }) => id !== closure.id
  );
  if (!isRemoved) refuseClash(closure, others);
  const closures = isRemoved ? others : [...others, closure];
  const routeIds = routeIdsOf(closure);
  const coming = await selectComingTrips(ctx, caller)
    .andWhere({ routeId: Any(routeIds) })
    .getMany();
  const trips = await withOutdatedClosures(ctx, caller, coming, closures);

  const isOver =
    isRemoved || closure.untilDate < (await readLocalDate(ctx, caller));
  const riders = await readUsualStops(ctx, caller, routeIds, trips);
  const regulars = riders.flatMap(({ userId, stopIds, waitStopIds }) => {
    const used = [...stopIds, ...waitStopIds];
    const side = sidesOf(closure).find(one => used.includes(one.stopId));
    if (!side) return [];
    const news: AddressedStopNews['news'] = {
      routeName: side.routeName,
      direction: closure.returnStop ? null : side.direction,
      ...(isOver
        ? { change: 'reopened', stopName: side.stopName }
        : { change: 'closed', closure: closedStopOf(closure, side) }),
    };
    return { userId, news };
  });
  const plans = await planTripStops(ctx, caller, trips, { closures });
  return { plans, regulars };
}

async function reviewChange(
  ctx: Context,
  caller: Caller,
  change: ClosureChange
): Promise<StopClosureReview> {
  const { plans, regulars } = await planChange(ctx, caller, change);
  return {
    ...(await reviewOfPlans(ctx, caller, plans, regulars)),
    stops: sidesOf(change.closure).map(side => closedSideSchema.parse(side)),
    busesUnchanged: plans.filter(({ isLeftAsItIs }) => isLeftAsItIs).length,
  };
}

/** Trips follow in a bulk job. Returns what Activity says of their seats. */
async function startChange(tx: Tx, caller: Caller, change: ClosureChange) {
  const routeIds = routeIdsOf(change.closure);
  for (const id of routeIds) await lockRoute(tx, caller, id);
  const { plans, regulars } = await planChange(tx, caller, change);
  await notifyOfHomeStops(tx, caller, regulars, ridersToldBy(plans));
  tx.record(caller, 'stopClosuresChanged', [{ routeIds }]);
  return describeSeats(await reviewOfPlans(tx, caller, plans, []));
}

const describe = (closure: StopClosure) => ({
  stop: closure.stopName,
  route: closure.returnStop
    ? phrase('changes.bothWays', { name: closure.routeName })
    : routePhrase({ ...closure, name: closure.routeName }),
  dates: datesPhrase(closure, 'D MMM YYYY'),
});

export async function previewStopClosure(
  ctx: Context,
  caller: Caller,
  input: StopClosureInput
) {
  return reviewChange(ctx, caller, await draftClosure(ctx, caller, input));
}

export const closeStop = transactional(
  async (tx, caller, input: WithIdempotencyKey<StopClosureInput>) => {
    const id = await createOnce(tx, caller, input, async () => {
      await lockSetup(tx, caller);
      const { row, closure } = await draftClosure(tx, caller, input);
      const seats = await startChange(tx, caller, { closure });
      await tx.db.insert(StopClosureEntity, row);
      await recordActivity(tx, caller, 'route.stopClosed', closure.routeId, {
        ...describe(closure),
        seats,
        instead:
          closure.replacementName ??
          phrase('notices.quoted', { text: closure.meetingPoint ?? '' }),
      });
      return row.id;
    });
    return readClosure(tx, caller, id);
  }
);

export async function previewStopClosureChange(
  ctx: Context,
  caller: Caller,
  id: string,
  { untilDate }: { untilDate?: string }
) {
  const closure = await readClosure(ctx, caller, id);
  return reviewChange(
    ctx,
    caller,
    untilDate
      ? { closure: endingOn(closure, untilDate) }
      : { closure, isRemoved: true }
  );
}

export const changeStopClosure = (
  ctx: Context,
  caller: Caller,
  id: string,
  { untilDate }: { untilDate: string }
) =>
  changeSetup(ctx, caller, async tx => {
    const before = await readClosure(tx, caller, id);
    if (before.untilDate === untilDate) return before;
    const closure = endingOn(before, untilDate);
    const seats = await startChange(tx, caller, { closure });
    await tx.db.update(StopClosureEntity, id, { untilDate });
    await recordActivity(tx, caller, 'route.closureChanged', closure.routeId, {
      ...describe(closure),
      seats,
      before: describe(before).dates,
    });
    return closure;
  });

export const reopenStop = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const closure = await readClosure(tx, caller, id);
    const seats = await startChange(tx, caller, { closure, isRemoved: true });
    await tx.db.delete(StopClosureEntity, id);
    const values = { ...describe(closure), seats };
    await recordActivity(tx, caller, 'route.reopened', closure.routeId, values);
  });
