// Approves or declines an extra request, and books its seat: at once, or when
// an admin attaches a trip.

import type {
  Decision,
  ExtraRequest,
} from '@shiftline/shared/contracts/requests';
import { SCHEDULING_REACH_MIN } from '@shiftline/shared/rules/requests';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { conflict, forbidden, notFound } from '../../lib/refusal';
import { requireActiveSession } from '../activeSession';
import { lockTrips } from '../bookings/lockTrips';
import { BY_REQUEST, placeBooking } from '../bookings/placeBookings';
import { releaseBookings } from '../bookings/releaseBookings';
import type { Caller, Tx } from '../context';
import { notify } from '../notifications/notify';
import { readSeatFacts } from '../notifications/tripNotices';
import { transactional } from '../transactional';
import { readTrip } from '../trips/readTrips';
import {
  alreadySettled,
  lockRequest,
  recordRequest,
  updateRequest,
} from './changeRequest';
import {
  activeSeatOn,
  matchingTrip,
  obstacleTo,
  previewApproval,
  refusalFor,
  type Candidate,
  type SeatOptions,
} from './matching';
import { isWaitingForBus, toRequestFacts } from './readRequests';
import { seatOptionsFor } from './seatOptions';

/** The steps that both decisions share. `settle` writes `decided` and tells the rider. */
const decide = (
  status: 'approved' | 'declined',
  settle: (
    tx: Tx,
    caller: Caller,
    request: ExtraRequest,
    decided: Partial<ExtraRequestEntity>
  ) => Promise<ExtraRequest>
) =>
  transactional(async (tx, caller, id: string, { note }: Decision) => {
    const request = await lockRequest(tx, caller, id);
    await requireActiveSession(tx, caller);
    if (request.riderId === caller.id) throw forbidden('own_request');
    if (caller.role !== 'admin' && request.managerId !== caller.id)
      throw notFound('request');

    const own = { status, decidedById: caller.id };
    // The caller made this very decision before, and its reply was lost.
    if (await tx.db.existsBy(ExtraRequestEntity, { id, ...own }))
      return request;

    const decided = { ...own, note: note || null, decidedAt: tx.clock.now() };
    const settled = await settle(tx, caller, request, decided);
    await recordRequest(tx, caller, status, request);
    return settled;
  });

export const approveRequest = decide(
  'approved',
  async (tx, caller, request, decided) => {
    if (request.status !== 'pending') throw alreadySettled(request);

    const options = await lockSeatOptions(tx, caller, request);
    const now = tx.clock.now();
    const { verdict } = previewApproval(options, now);
    if (verdict === 'time_passed') throw conflict(verdict);
    if (verdict === 'already_rode') throw refusalFor(verdict);
    const trip = matchingTrip(options, now);
    const seating =
      trip && (await bookRequest(tx, caller, request, trip, options));

    const approved = await updateRequest(tx, caller, request.id, {
      ...decided,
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
    return approved;
  }
);

export const declineRequest = decide(
  'declined',
  async (tx, caller, request, decided) => {
    const isOpen =
      request.status === 'pending' ||
      (caller.role === 'admin' && isWaitingForBus(request));
    if (!isOpen) throw alreadySettled(request);

    const declined = await updateRequest(tx, caller, request.id, decided);
    const payload = toRequestFacts(declined);
    await notify(tx, caller, [
      { userId: request.riderId, kind: 'request_declined', payload },
    ]);
    return declined;
  }
);

export const attachTrip = transactional(
  async (tx, caller, id: string, { tripId }: { tripId: string }) => {
    const request = await lockRequest(tx, caller, id);
    if (request.tripId === tripId) return request;
    await readTrip(tx, caller, tripId);
    if (!isWaitingForBus(request)) throw conflict('not_waiting');

    const reachMin = SCHEDULING_REACH_MIN;
    const options = await lockSeatOptions(tx, caller, request, reachMin);
    const trip = options.candidates.find(other => other.tripId === tripId);
    if (!trip)
      throw conflict('unsuitable_trip', {
        stop: request.stopName,
        hours: reachMin / 60,
      });
    const obstacle = obstacleTo(trip, options, tx.clock.now());
    if (obstacle) throw refusalFor(obstacle);

    const { link, releasedPickupAt } = await bookRequest(
      tx,
      caller,
      request,
      trip,
      options
    );
    tx.record(caller, 'tripNews', [
      {
        ...link,
        userId: request.riderId,
        kind: 'trip_assigned',
        releasedPickupAt,
      },
    ]);
    await recordRequest(tx, caller, 'seated', request);
    return updateRequest(tx, caller, id, link);
  }
);

/** Locks the trips in question, then reads them as they are under the lock. */
async function lockSeatOptions(
  tx: Tx,
  caller: Caller,
  request: ExtraRequest,
  reachMin?: number
): Promise<SeatOptions> {
  const read = () => seatOptionsFor(tx, caller, request, reachMin);
  const { candidates, activeSeats } = await read();
  await lockTrips(
    tx,
    caller,
    [...candidates, ...activeSeats].map(({ tripId }) => tripId)
  );
  return read();
}

async function bookRequest(
  tx: Tx,
  caller: Caller,
  { riderId }: ExtraRequest,
  { tripId, stopId, dropOffStopId, shiftDate }: Candidate,
  options: SeatOptions
) {
  const held = activeSeatOn(options, shiftDate);
  const kept = held?.tripId === tripId ? held : undefined;
  const released = kept ? undefined : held;
  if (released)
    await releaseBookings(tx, caller, { bookingIds: [released.id] }, 'request');
  const { bookingId } = await placeBooking(
    tx,
    caller,
    { riderId, tripId, stopId, dropOffStopId, replaces: kept?.id },
    BY_REQUEST
  );
  return { link: { tripId, bookingId }, releasedPickupAt: released?.pickupAt };
}
