// What a rider does with a request: preview, submit and withdraw it.

import {
  MAX_REQUEST_DAYS_AHEAD,
  type Journey,
  type NewRequest,
} from '@shiftline/shared/contracts/requests';
import { stageOf } from '@shiftline/shared/rules/requests';
import { daysBetween } from '@shiftline/shared/rules/time';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { badRequest, conflict, notFound } from '../../lib/refusal';
import { requireActiveSession } from '../activeSession';
import { seatRefusal } from '../bookings/seatRefusals';
import type { Caller, Context, Tx } from '../context';
import { readOwnRoutes } from '../network/readRoutes';
import { readLocalDate } from '../organisations/readOrganisation';
import { transactional } from '../transactional';
import { approverOf, askApprovers } from './approvers';
import {
  alreadySettled,
  lockRequest,
  lockRequester,
  updateRequest,
} from './changeRequest';
import { previewApproval, refusalFor } from './matching';
import {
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
  const stops = routes.find(route => route.direction === direction)?.stops;
  if (!stops) throw conflict('no_route');
  if (!stops.some(({ id }) => id === stopId)) throw seatRefusal('unknown_stop');
  if (direction === 'to_work' && stops.at(-1)?.id === stopId)
    throw seatRefusal('last_stop');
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
  await requireOwnStop(ctx, caller, journey);
  return previewApproval(options, ctx.clock.now());
}

/** The same request, sent before. Refuses a different one for that moment. */
async function findRepeat(
  tx: Tx,
  caller: Caller,
  input: NewRequest,
  today: string
) {
  const coming = await readRequests(
    selectRequests(tx, caller)
      .andWhere({ riderId: caller.id })
      .andWhere('request.date >= :today', { today })
  );
  const open = coming.filter(request =>
    ['pending', 'waiting', 'booked'].includes(stageOf(request, tx.clock.now()))
  );
  const twin = open.find(
    ({ date, desiredTime, direction }) =>
      date === input.date &&
      desiredTime === input.desiredTime &&
      direction === input.direction
  );
  if (twin?.stopId === input.stopId && twin.reason === input.reason)
    return twin;
  if (twin) throw conflict('already_requested');
  if (open.length >= OWN_LIST_LENGTH)
    throw conflict('too_many_requests', { limit: OWN_LIST_LENGTH });
  return undefined;
}

export const submitRequest = transactional(
  async (tx, caller, input: NewRequest) => {
    await lockRequester(tx, caller.id);
    await requireActiveSession(tx, caller);
    const today = await readLocalDate(tx, caller);
    if (daysBetween(today, input.date) > MAX_REQUEST_DAYS_AHEAD)
      throw badRequest('invalid.dateTooFar', {
        days: MAX_REQUEST_DAYS_AHEAD,
      }).at('date');

    const { verdict } = await previewRequest(tx, caller, input);
    if (verdict === 'time_passed')
      throw badRequest('invalid.timePassed').at('desiredTime');
    if (verdict === 'already_rode') throw refusalFor(verdict);
    const repeat = await findRepeat(tx, caller, input, today);
    if (repeat) return repeat;

    const { id } = await tx.db.save(ExtraRequestEntity, {
      ...input,
      orgId: caller.orgId,
      riderId: caller.id,
      managerId: await approverOf(tx, caller.id),
      createdAt: tx.clock.now(),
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
  if (request.status !== 'pending') throw alreadySettled(request);
  return updateRequest(tx, caller, id, { status: 'withdrawn' });
});
