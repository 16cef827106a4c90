// A manager or an admin approves or declines an extra request.

import type { Decision } from '@shiftline/shared/contracts/requests';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { conflict, forbidden, notFound } from '../../lib/refusal';
import { requireActiveSession } from '../activeSession';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { notify } from '../notifications/notify';
import { readSeatFacts } from '../notifications/tripNotices';
import {
  alreadySettled,
  updateRequest,
  lockRequest,
  recordRequest,
} from './changeRequest';
import { matchingTrip, previewApproval, refusalFor } from './matching';
import { toRequestFacts, isWaitingForBus } from './readRequests';
import { lockSeatOptions, bookRequest } from './bookRequest';

type Outcome = 'approved' | 'declined';

async function lockForDecision(tx: Tx, caller: Caller, id: string) {
  const request = await lockRequest(tx, caller, id);
  await requireActiveSession(tx, caller);
  if (request.riderId === caller.id) throw forbidden('own_request');
  if (caller.role !== 'admin' && request.managerId !== caller.id)
    throw notFound('request');
  return request;
}

/** The caller made this very decision before, and its reply was lost. */
const isRepeat = (tx: Tx, caller: Caller, id: string, status: Outcome) =>
  tx.db.existsBy(ExtraRequestEntity, { id, status, decidedById: caller.id });

const decided = (
  tx: Tx,
  caller: Caller,
  status: Outcome,
  { note }: Decision
) => ({
  status,
  note: note || null,
  decidedAt: tx.clock.now(),
  decidedById: caller.id,
});

export const approveRequest = (
  ctx: Context,
  caller: Caller,
  id: string,
  decision: Decision
) =>
  inTransaction(ctx, async tx => {
    const request = await lockForDecision(tx, caller, id);
    if (await isRepeat(tx, caller, id, 'approved')) return request;
    if (request.status !== 'pending') throw alreadySettled(request);

    const options = await lockSeatOptions(tx, caller, request);
    const now = tx.clock.now();
    const { verdict } = previewApproval(options, now);
    if (verdict === 'time_passed') throw conflict(verdict);
    if (verdict === 'already_rode') throw refusalFor(verdict);
    const trip = matchingTrip(options, now);
    const seating =
      trip && (await bookRequest(tx, caller, request, trip, options));

    const approved = await updateRequest(tx, caller, id, {
      ...decided(tx, caller, 'approved', decision),
      ...seating?.link,
    });
    const payload = {
      ...toRequestFacts(approved),
      seat: seating ? await readSeatFacts(tx, seating.link) : null,
      releasedPickupAt: seating?.releasedPickupAt,
    };
    await notify(tx, caller, [
      { userId: request.riderId, kind: 'request_approved', payload },
    ]);
    await recordRequest(tx, caller, 'approved', request);
    return approved;
  });

export const declineRequest = (
  ctx: Context,
  caller: Caller,
  id: string,
  decision: Decision
) =>
  inTransaction(ctx, async tx => {
    const request = await lockForDecision(tx, caller, id);
    if (await isRepeat(tx, caller, id, 'declined')) return request;
    const isOpen =
      request.status === 'pending' ||
      (caller.role === 'admin' && isWaitingForBus(request));
    if (!isOpen) throw alreadySettled(request);

    const declined = await updateRequest(
      tx,
      caller,
      id,
      decided(tx, caller, 'declined', decision)
    );
    const payload = toRequestFacts(declined);
    await notify(tx, caller, [
      { userId: request.riderId, kind: 'request_declined', payload },
    ]);
    await recordRequest(tx, caller, 'declined', request);
    return declined;
  });
