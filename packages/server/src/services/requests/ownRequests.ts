// What a rider does with a request: preview, submit and withdraw it.

import {
  MAX_REQUEST_DAYS_AHEAD,
  type ExtraRequest,
  type Journey,
  type NewRequest,
} from '@shiftline/shared/contracts/requests';
import { closuresAt } from '@shiftline/shared/rules/closedStops';
import { isStanding } from '@shiftline/shared/rules/requests';
import { stopsFromOne } from '@shiftline/shared/rules/stops';
import {
  daysBetween,
  instantAt,
  localDate,
} from '@shiftline/shared/rules/time';
import { hasReached } from '@shiftline/shared/rules/trips';
import { Any } from 'typeorm';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { badRequest, conflict, notFound } from '../../lib/refusal';
import { requireActiveSession } from '../activeSession';
import { seatRefusal } from '../bookings/seatRefusals';
import type { Caller, Context, Tenant, Tx } from '../context';
import { findStop, readOwnRoutes } from '../network/readRoutes';
import { closedStopsFor, readStopClosures } from '../network/readStopClosures';
import {
  readLocalDate,
  readOrganisation,
} from '../organisations/readOrganisation';
import { transactional } from '../transactional';
import { approverOf, askApprovers } from './approvers';
import {
  alreadySettled,
  lockRequest,
  lockRequesters,
  withdrawRequests,
} from './changeRequest';
import { previewApproval, refusalFor, slackOf } from './matching';
import {
  isApprovedWithoutSeat,
  OWN_LIST_LENGTH,
  readRequest,
  readRequests,
  selectRequests,
} from './readRequests';
import { seatOptionsFor } from './seatOptions';

async function requireOwnStop(
  ctx: Context,
  caller: Caller,
  { direction, stopId }: Journey
) {
  const routes = await readOwnRoutes(ctx, caller);
  const route = routes.find(own => own.direction === direction);
  if (!route) throw conflict('no_route.own');
  const stop = findStop([route], stopId);
  if (!stop) throw seatRefusal('unknown_stop');
  if (direction === 'to_work' && route.stops.at(-1) === stop)
    throw seatRefusal('last_stop');
  return { route, stop };
}

export async function previewRequest(
  ctx: Context,
  caller: Caller,
  journey: Journey
) {
  const options = await seatOptionsFor(ctx, caller, {
    ...journey,
    riderId: caller.id,
  });
  const { route, stop } = await requireOwnStop(ctx, caller, journey);
  const outlook = previewApproval(options, ctx.clock.now());

  const departAt = outlook.seat?.departAt ?? options.desiredAt;
  const closedStops = closedStopsFor(
    { routeId: route.id, departAt },
    await readStopClosures(ctx, caller),
    (await readOrganisation(ctx, caller)).timezone
  );
  const { pickup, dropOff = route.stops.at(-1) } = stopsFromOne(route, stop);
  const closures = closuresAt({ closedStops }, [pickup?.id, dropOff?.id]);
  return { ...outlook, ...(closures.length > 0 && { closures }) };
}

export async function requireComingTime(
  tx: Tx,
  tenant: Tenant,
  { date, desiredTime }: Omit<Journey, 'stopId'>
): Promise<void> {
  const { timezone } = await readOrganisation(tx, tenant);
  const now = tx.clock.now();
  if (daysBetween(localDate(now, timezone), date) > MAX_REQUEST_DAYS_AHEAD)
    throw badRequest('invalid.dateTooFar', { days: MAX_REQUEST_DAYS_AHEAD }).at(
      'date'
    );
  if (hasReached(now, instantAt(date, desiredTime, timezone)))
    throw badRequest('invalid.timePassed').at('desiredTime');
}

/** From today on. */
export async function readStandingRequests(
  ctx: Context,
  tenant: Tenant,
  riderIds: string[]
) {
  const coming = await readRequests(
    selectRequests(ctx, tenant)
      .andWhere({ riderId: Any(riderIds) })
      .andWhere('request.date >= :today', {
        today: await readLocalDate(ctx, tenant),
      })
  );
  return coming.filter(request => isStanding(request, ctx.clock.now()));
}

/** One for the same moment, unless its seat leaves before work ends or arrives too late. */
export const findSameRequest = (
  requests: ExtraRequest[],
  journey: Journey & { riderId: string }
) =>
  requests.find(
    ({ riderId, date, desiredTime, direction, desiredAt, booking }) =>
      riderId === journey.riderId &&
      date === journey.date &&
      desiredTime === journey.desiredTime &&
      direction === journey.direction &&
      (!booking || slackOf(booking, { direction, desiredAt }) >= 0)
  );

export async function insertRequest(
  tx: Tx,
  { orgId }: Tenant,
  request: NewRequest & { riderId: string }
): Promise<string> {
  const { id } = await tx.db.save(ExtraRequestEntity, {
    ...request,
    orgId,
    managerId: await approverOf(tx, request.riderId),
    createdAt: tx.clock.now(),
  });
  return id;
}

export const submitRequest = transactional(
  async (tx, caller, input: NewRequest) => {
    await lockRequesters(tx, caller, [caller.id]);
    await requireActiveSession(tx, caller);
    await requireComingTime(tx, caller, input);
    const { verdict } = await previewRequest(tx, caller, input);
    if (verdict === 'already_rode') throw refusalFor(verdict);

    const standing = await readStandingRequests(tx, caller, [caller.id]);
    const same = findSameRequest(standing, { ...input, riderId: caller.id });
    if (same?.stopId === input.stopId && same.reason === input.reason)
      return same;
    if (same) throw conflict('already_requested');
    if (standing.length >= OWN_LIST_LENGTH)
      throw conflict('too_many_requests', { limit: OWN_LIST_LENGTH });

    const id = await insertRequest(tx, caller, {
      ...input,
      riderId: caller.id,
    });
    const request = await readRequest(tx, caller, id);
    await askApprovers(tx, caller, [request]);
    return request;
  }
);

export const withdrawRequest = transactional(async (tx, caller, id: string) => {
  const request = await lockRequest(tx, caller, id);
  if (request.riderId !== caller.id) throw notFound('request');
  if (request.status === 'withdrawn') return request;
  if (request.status !== 'pending' && !isApprovedWithoutSeat(request))
    throw alreadySettled(request);
  await withdrawRequests(tx, caller, [request]);
  return readRequest(tx, caller, id);
});
