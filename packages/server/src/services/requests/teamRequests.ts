// Keep team late: a manager asks for and approves the same trip for many riders.

import { RIDERS } from '@shiftline/shared/contracts/endpoint';
import type {
  ExtraRequest,
  TeamJourney,
  TeamMember,
  TeamRequest,
} from '@shiftline/shared/contracts/requests';
import { stageOf } from '@shiftline/shared/rules/requests';
import { defaultStops } from '@shiftline/shared/rules/stops';
import { Any, In, Not } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { byId } from '../../lib/collections';
import { conflict, forbidden, found } from '../../lib/refusal';
import { requireActiveSession } from '../activeSession';
import type { Caller, Context } from '../context';
import { findStop, isOfPair, readRoutePairs } from '../network/readRoutes';
import { transactional } from '../transactional';
import { lockRequesters, lockRequests, lockSeatOptions } from './changeRequest';
import { approveAll } from './decideRequest';
import {
  allotSeats,
  matchingTrip,
  previewApproval,
  seatOfShift,
} from './matching';
import {
  findSameRequest,
  insertRequest,
  readStandingRequests,
  requireComingTime,
} from './ownRequests';
import { readRequestsById } from './readRequests';
import { bookWaitingRequests } from './scheduleRequests';
import { withSeatOptions } from './seatOptions';

/** An admin can act for any rider. */
const teamOf = ({ id, orgId, role }: Caller) => ({
  orgId,
  active: true,
  role: In(RIDERS),
  ...(role !== 'admin' && { managerId: id }),
});

export const listTeam = ({ db }: Context, caller: Caller) =>
  db
    .createQueryBuilder(UserEntity, 'rider')
    .leftJoin('routes', 'route', 'route.id = rider.routeId')
    .select('"rider".id, "fullName", "staffNumber"')
    .addSelect('route.name', 'routeName')
    .where({ ...teamOf(caller), id: Not(caller.id) })
    .orderBy('rider.fullName')
    .getRawMany<TeamMember>();

/** Each rider's journey, at the stop of their seat for that shift or else their home stop. */
async function readJourneys(
  ctx: Context,
  caller: Caller,
  { riderIds, date, direction, desiredTime }: TeamJourney
) {
  if (riderIds.includes(caller.id)) throw forbidden('own_request');
  const riders = await ctx.db.findBy(UserEntity, {
    ...teamOf(caller),
    id: Any(riderIds),
  });
  const routes = await readRoutePairs(
    ctx,
    caller,
    riders.flatMap(({ routeId }) => routeId ?? [])
  );
  const ridersById = byId(riders);

  const fromHome = [...new Set(riderIds)].map(riderId => {
    const rider = found(ridersById.get(riderId), 'rider');
    const route = routes.find(
      route => route.direction === direction && isOfPair(route, rider.routeId)
    );
    if (!route) throw conflict('no_route.other', { name: rider.fullName });
    const { pickup, dropOff } = defaultStops(route, {
      stop: findStop(routes, rider.homeStopId),
    });
    const stop = found(dropOff ?? pickup ?? route.stops[0], 'stop');
    return { riderId, date, direction, desiredTime, stopId: stop.id };
  });
  return (await withSeatOptions(ctx, caller, fromHome)).map(
    ({ options, ...journey }) => {
      const seat = seatOfShift(options);
      const stopId =
        direction === 'to_work' ? seat?.stopId : seat?.dropOffStopId;
      return { ...journey, stopId: stopId ?? journey.stopId };
    }
  );
}

export async function previewTeamRequest(
  ctx: Context,
  caller: Caller,
  input: TeamJourney
) {
  const now = ctx.clock.now();
  const journeys = await withSeatOptions(
    ctx,
    caller,
    await readJourneys(ctx, caller, input)
  );
  const standing = await readStandingRequests(ctx, caller, input.riderIds);
  const approved = standing.filter(({ status }) => status === 'approved');
  const entries = journeys.map(journey => ({
    ...journey,
    request: findSameRequest(approved, journey) ?? null,
  }));
  return allotSeats(entries, ({ options, request }) =>
    request && stageOf(request, now) !== 'waiting'
      ? undefined
      : matchingTrip(options, now)
  ).map(({ riderId, options, request }) => ({
    riderId,
    request,
    outlook: previewApproval(options, now),
  }));
}

/** A rider's own request for that moment stands in for a new one, so a repeat adds nothing. */
export const approveTeamRequest = transactional(
  async (tx, caller, input: TeamRequest): Promise<ExtraRequest[]> => {
    await lockRequesters(tx, caller, input.riderIds);
    await requireActiveSession(tx, caller);
    const journeys = await readJourneys(tx, caller, input);
    await requireComingTime(tx, caller, input);

    const standing = await readStandingRequests(tx, caller, input.riderIds);
    const ids = [];
    for (const journey of journeys) {
      const same = findSameRequest(standing, journey);
      ids.push(
        same?.id ??
          (await insertRequest(tx, caller, {
            ...journey,
            reason: input.reason,
          }))
      );
    }
    const requests = await lockRequests(tx, caller, ids);
    await approveAll(
      tx,
      caller,
      requests.filter(({ status }) => status === 'pending')
    );

    // The preview promises a seat to one who was waiting for it, too.
    const now = tx.clock.now();
    const waiting = await lockSeatOptions(
      tx,
      caller,
      requests.filter(request => stageOf(request, now) === 'waiting')
    );
    await bookWaitingRequests(
      tx,
      caller,
      allotSeats(waiting, ({ options }) => matchingTrip(options, now)).filter(
        ({ trip }) => trip
      )
    );
    return readRequestsById(tx, caller, ids);
  }
);
