// Approves or declines an extra request, or finds an approved one its bus.

import type {
  Decision,
  ExtraRequest,
} from '@shiftline/shared/contracts/requests';
import { SCHEDULING_REACH_MIN } from '@shiftline/shared/rules/requests';
import { formatDate, MINUTE_MS } from '@shiftline/shared/rules/time';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { requireStanding } from '../accounts/standing';
import { recordActivity } from '../activity/recordActivity';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { notify } from '../notifications/notify';
import { conflict, forbidden, found, notFound } from '../refusal';
import {
  alreadySettled,
  amendRequest,
  lockRequest,
} from '../requests/lockRequest';
import {
  matchingTrip,
  obstacleTo,
  outlookOf,
  refusalFor,
} from '../requests/matching';
import { factsOfRequest } from '../requests/readRequests';
import { lockSeatOptions, seatRequest } from '../requests/seatRequest';
import { lockTrip } from '../seats/lockTrips';
import { readSeatFacts } from '../seats/tellOfTrips';

type Outcome = 'approved' | 'declined';

const isWaiting = ({ status, booking }: ExtraRequest) =>
  status === 'approved' && !booking;

async function lockForDecision(tx: Tx, caller: Caller, id: string) {
  const request = await lockRequest(tx, caller, id);
  await requireStanding(tx, caller);
  if (request.riderId === caller.id)
    throw forbidden(
      'Someone else has to decide your own request',
      'own_request'
    );
  if (caller.role !== 'admin' && request.managerId !== caller.id)
    throw notFound('Request');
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

async function noteActivity(
  tx: Tx,
  caller: Caller,
  deed: string,
  request: ExtraRequest
) {
  if (caller.role !== 'admin') return;
  const { id, riderName, date, desiredTime } = request;
  await recordActivity(tx, caller, {
    subject: 'request',
    subjectId: id,
    summary: `${deed} ${riderName}’s extra trip on ${formatDate(date)} at ${desiredTime}`,
  });
}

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
    const { verdict } = outlookOf(options, now);
    if (verdict === 'time_passed')
      throw conflict(verdict, 'The time of this request has passed');
    if (verdict === 'already_rode') throw refusalFor(verdict);
    const trip = matchingTrip(options, now);
    const seating =
      trip && (await seatRequest(tx, caller, request, trip, options));

    const approved = await amendRequest(tx, caller, id, {
      ...decided(tx, caller, 'approved', decision),
      ...seating?.link,
    });
    const payload = {
      ...factsOfRequest(approved),
      seat: seating
        ? await readSeatFacts(tx, caller, seating.link.bookingId)
        : null,
      releasedPickupAt: seating?.releasedPickupAt,
    };
    await notify(tx, caller, [
      { userId: request.riderId, kind: 'request_approved', payload },
    ]);
    await noteActivity(tx, caller, 'Approved', request);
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
      (caller.role === 'admin' && isWaiting(request));
    if (!isOpen) throw alreadySettled(request);

    const declined = await amendRequest(
      tx,
      caller,
      id,
      decided(tx, caller, 'declined', decision)
    );
    const payload = factsOfRequest(declined);
    await notify(tx, caller, [
      { userId: request.riderId, kind: 'request_declined', payload },
    ]);
    await noteActivity(tx, caller, 'Declined', request);
    return declined;
  });

export const attachTrip = (
  ctx: Context,
  caller: Caller,
  id: string,
  tripId: string
) =>
  inTransaction(ctx, async tx => {
    const request = await lockRequest(tx, caller, id);
    if (request.tripId === tripId) return request;
    const options = await lockSeatOptions(
      tx,
      caller,
      request,
      SCHEDULING_REACH_MIN * MINUTE_MS
    );
    await lockTrip(tx, caller, tripId);
    if (!isWaiting(request))
      throw conflict('not_waiting', 'This request isn’t waiting for a bus');

    const trip = options.candidates.find(
      candidate => candidate.tripId === tripId
    );
    if (!trip)
      throw conflict(
        'unsuitable_trip',
        `Choose a trip that serves ${request.stopName} in that direction within 12 hours of the requested time`
      );
    const obstacle = obstacleTo(trip, options, tx.clock.now());
    if (obstacle) throw refusalFor(obstacle);

    const { link, releasedPickupAt } = await seatRequest(
      tx,
      caller,
      request,
      trip,
      options
    );
    const seat = found(
      await readSeatFacts(tx, caller, link.bookingId),
      'Booking'
    );
    const payload = { ...seat, laterPickups: [], releasedPickupAt };
    await notify(tx, caller, [
      { userId: request.riderId, kind: 'trip_assigned', payload },
    ]);
    await noteActivity(tx, caller, 'Booked a seat for', request);
    return amendRequest(tx, caller, id, link);
  });
