// Approves or declines extra requests.

import type {
  Decision,
  ExtraRequest,
} from '@shiftline/shared/contracts/requests';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { byId } from '../../lib/collections';
import { conflict, forbidden, notFound } from '../../lib/refusal';
import { requireActiveSession } from '../activeSession';
import type { Caller, Tx } from '../context';
import { notify, type AddressedNotice } from '../notifications/notify';
import { readSeatFacts } from '../notifications/tripNotices';
import { transactional } from '../transactional';
import {
  alreadySettled,
  bookRequests,
  lockRequest,
  lockSeatOptions,
  withRiderName,
  recordRequests,
  updateRequests,
} from './changeRequest';
import {
  allotSeats,
  matchingTrip,
  previewApproval,
  refusalFor,
  unavailableBus,
} from './matching';
import {
  isApprovedWithoutSeat,
  readRequest,
  toRequestFacts,
} from './readRequests';
import { mailDeskAbout } from './requestNews';

const decidedBy = (tx: Tx, caller: Caller, { note }: Decision) => ({
  decidedById: caller.id,
  decidedAt: tx.clock.now(),
  note: note || null,
});

/** The requests have to be pending and locked. Earlier ones get the last seats. */
export async function approveAll(
  tx: Tx,
  caller: Caller,
  requests: readonly ExtraRequest[],
  decision: Decision = {}
): Promise<void> {
  const locked = await lockSeatOptions(tx, caller, requests);
  const now = tx.clock.now();
  const allotted = allotSeats(locked, ({ options, riderName }) => {
    const { verdict } = previewApproval(options, now);
    if (verdict === 'time_passed') throw conflict(verdict);
    if (verdict === 'already_rode')
      throw withRiderName(refusalFor(verdict), riderName, requests);
    return matchingTrip(options, now);
  });
  const booked = byId(await bookRequests(tx, caller, allotted));
  const approved = await updateRequests(tx, caller, requests, {
    ...decidedBy(tx, caller, decision),
    status: 'approved',
  });

  const notices: AddressedNotice[] = [];
  for (const request of approved) {
    const seat = booked.get(request.id);
    const payload = {
      ...toRequestFacts(request),
      seat: seat ? await readSeatFacts(tx, seat) : null,
      releasedPickupAt: seat?.releasedPickupAt,
    };
    notices.push({
      userId: request.riderId,
      kind: 'request_approved',
      payload,
    });
  }
  await notify(tx, caller, notices);

  const unseated = allotted.filter(({ trip }) => !trip);
  const early = unseated.filter(
    ({ options }) => unavailableBus(options, now)?.cause === 'not_open_yet'
  );
  await updateRequests(tx, caller, early, { awaitsTimetable: true });
  await mailDeskAbout(
    tx,
    caller,
    'needsBus',
    unseated.filter(request => !early.includes(request))
  );
  await recordRequests(tx, caller, 'approved', requests);
}

/** The steps that both decisions share. */
const decide = (
  status: 'approved' | 'declined',
  settle: (
    tx: Tx,
    caller: Caller,
    request: ExtraRequest,
    decision: Decision
  ) => Promise<void>
) =>
  transactional(async (tx, caller, id: string, decision: Decision) => {
    const request = await lockRequest(tx, caller, id);
    await requireActiveSession(tx, caller);
    if (request.riderId === caller.id) throw forbidden('own_request');
    if (caller.role !== 'admin' && request.managerId !== caller.id)
      throw notFound('request');

    // The caller made this very decision before, and its reply was lost.
    if (
      await tx.db.existsBy(ExtraRequestEntity, {
        id,
        status,
        decidedById: caller.id,
      })
    )
      return request;

    await settle(tx, caller, request, decision);
    return readRequest(tx, caller, id);
  });

export const approveRequest = decide(
  'approved',
  async (tx, caller, request, decision) => {
    if (request.status !== 'pending') throw alreadySettled(request);
    await approveAll(tx, caller, [request], decision);
  }
);

export const declineRequest = decide(
  'declined',
  async (tx, caller, request, decision) => {
    const isOpen =
      request.status === 'pending' ||
      (caller.role === 'admin' && isApprovedWithoutSeat(request));
    if (!isOpen) throw alreadySettled(request);

    const decided = decidedBy(tx, caller, decision);
    await updateRequests(tx, caller, [request], {
      ...decided,
      status: 'declined',
      taxiNote: null,
    });
    const payload = {
      ...toRequestFacts(request),
      note: decided.note,
      ...(request.taxiNote && { hadTaxi: true }),
    };
    await notify(tx, caller, [
      { userId: request.riderId, kind: 'request_declined', payload },
    ]);
    await recordRequests(tx, caller, 'declined', [request]);
  }
);
