// What an admin does for requests that wait for a bus, one or a whole group:
// seat them on a trip, add one for them, or arrange a taxi. Each is all or none.

import type { WithIdempotencyKey } from '@shiftline/shared/contracts/admin/idempotency';
import type { RequestGroup } from '@shiftline/shared/contracts/admin/requests';
import type { NewTrip } from '@shiftline/shared/contracts/admin/trips';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { SCHEDULING_REACH_MIN } from '@shiftline/shared/rules/requests';
import { hasReached } from '@shiftline/shared/rules/trips';
import { addToGroup } from '../../lib/collections';
import { conflict, found, Refusal } from '../../lib/refusal';
import { releaseBookings } from '../bookings/releaseBookings';
import type { Caller, Context, Tenant, Tx } from '../context';
import { createOnce } from '../idempotency';
import { transactional } from '../transactional';
import { createTrip } from '../trips/addTrips';
import { readTrip } from '../trips/readTrips';
import {
  bookRequests,
  endWaitsOfShift,
  lockRequests,
  lockSeatOptions,
  withRiderName,
  recordRequests,
  updateRequests,
  type AllottedRequest,
} from './changeRequest';
import {
  allotSeats,
  byFit,
  obstacleTo,
  refusalFor,
  seatOfShift,
  slackOf,
  toSeatOffer,
  type Candidate,
  type SeatOptions,
} from './matching';
import { isApprovedWithoutSeat, readRequestsById } from './readRequests';
import { notifyRequesters } from './requestNews';
import { withSeatOptions } from './seatOptions';

const candidateOf = ({ candidates }: SeatOptions, tripId: string) =>
  candidates.find(trip => trip.tripId === tripId);

/** Best fit first, each with those of the requests that it has a seat for. */
export async function listTripsForGroup(
  ctx: Context,
  caller: Caller,
  { requestIds }: RequestGroup
) {
  const now = ctx.clock.now();
  const requests = await withSeatOptions(
    ctx,
    caller,
    await readRequestsById(ctx, caller, requestIds),
    SCHEDULING_REACH_MIN
  );
  // A trip is described as the first rider whom it serves would take it.
  const served = new Map<string, { trip: Candidate; options: SeatOptions }>();
  const requestsFor = new Map<string, typeof requests>();
  for (const request of requests) {
    const { options } = request;
    for (const trip of options.candidates) {
      addToGroup(requestsFor, trip.tripId, {
        ...request,
        options: { ...options, candidates: [trip] },
      });
      if (!served.has(trip.tripId) && !hasReached(now, trip.pickupAt))
        served.set(trip.tripId, { trip, options });
    }
  }
  const compare = byFit(found(requests[0], 'request').options);

  return [...served.values()]
    .sort((a, b) => compare(a.trip, b.trip))
    .map(({ trip, options }) => {
      const onItsWay = requestsFor.get(trip.tripId) ?? [];
      const seats = allotSeats(onItsWay, request => {
        const own = candidateOf(request.options, trip.tripId);
        return own && !obstacleTo(own, request.options, now) ? own : undefined;
      }).flatMap(request =>
        request.trip
          ? {
              ...toSeatOffer(request.trip, request.options),
              requestId: request.id,
            }
          : []
      );
      const obstacle = seats.length > 0 ? null : obstacleTo(trip, options, now);
      const { routeName, plate, seatsLeft } = trip;
      return {
        ...toSeatOffer(trip, options),
        routeName,
        plate,
        seatsLeft,
        seats,
        missesTime: slackOf(trip, options) < 0,
        obstacle: obstacle && refusalFor(obstacle).message,
      };
    });
}

export const listAttachableTrips = (ctx: Context, caller: Caller, id: string) =>
  listTripsForGroup(ctx, caller, { requestIds: [id] });

/** For requests that were approved earlier, whose riders hear of the seat now. */
export async function bookWaitingRequests(
  tx: Tx,
  tenant: Tenant,
  requests: readonly AllottedRequest[]
): Promise<void> {
  const booked = await bookRequests(tx, tenant, requests);
  tx.record(
    tenant,
    'tripNews',
    booked.map(seat => ({ ...seat, kind: 'trip_assigned' as const }))
  );
  await updateRequests(tx, tenant, requests, { awaitsTimetable: false });
}

async function seatOn(
  tx: Tx,
  caller: Caller,
  group: readonly ExtraRequest[],
  tripId: string
) {
  const requests = group.filter(request => request.tripId !== tripId);
  const locked = await lockSeatOptions(
    tx,
    caller,
    requests,
    SCHEDULING_REACH_MIN
  );
  const allotted = allotSeats(locked, request => {
    const refuse = (refusal: Refusal) =>
      withRiderName(refusal, request.riderName, group);
    if (!isApprovedWithoutSeat(request) || request.taxiNote)
      throw refuse(conflict('not_waiting'));
    const trip = candidateOf(request.options, tripId);
    if (!trip)
      throw refuse(
        conflict('unsuitable_trip', {
          stop: request.stopName,
          hours: SCHEDULING_REACH_MIN / 60,
        })
      );
    const obstacle = obstacleTo(trip, request.options, tx.clock.now());
    if (obstacle) throw refuse(refusalFor(obstacle));
    return trip;
  });
  await bookWaitingRequests(tx, caller, allotted);
  await recordRequests(tx, caller, 'seated', requests);
}

export const seatGroup = transactional(
  async (
    tx,
    caller,
    { requestIds, tripId }: RequestGroup & { tripId: string }
  ) => {
    const group = await lockRequests(tx, caller, requestIds);
    await readTrip(tx, caller, tripId);
    await seatOn(tx, caller, group, tripId);
    return readRequestsById(tx, caller, requestIds);
  }
);

export async function attachTrip(
  ctx: Context,
  caller: Caller,
  id: string,
  { tripId }: { tripId: string }
) {
  const [request] = await seatGroup(ctx, caller, { requestIds: [id], tripId });
  return found(request, 'request');
}

export const addTripForGroup = transactional(
  async (tx, caller, input: WithIdempotencyKey<RequestGroup & NewTrip>) => {
    const { requestIds, ...trip } = input;
    await createOnce(tx, caller, input, async () => {
      const tripId = await createTrip(tx, caller, trip);
      await seatOn(
        tx,
        caller,
        await lockRequests(tx, caller, requestIds),
        tripId
      );
      return tripId;
    });
    return readRequestsById(tx, caller, requestIds);
  }
);

/** The taxi replaces the seat of the shift, as a bus would. A new note is told again. */
export const arrangeTaxi = transactional(
  async (tx, caller, { requestIds, note }: RequestGroup & { note: string }) => {
    const group = await lockRequests(tx, caller, requestIds);
    const settled = group.find(request => !isApprovedWithoutSeat(request));
    if (settled)
      throw withRiderName(conflict('not_waiting'), settled.riderName, group);

    const requests = await lockSeatOptions(
      tx,
      caller,
      group.filter(({ taxiNote }) => taxiNote !== note)
    );
    const news = requests.map(request => ({
      ...request,
      note,
      seat: request.taxiNote ? undefined : seatOfShift(request.options),
    }));
    const bookingIds = news.flatMap(({ seat }) => seat?.id ?? []);
    await releaseBookings(tx, caller, { bookingIds }, 'request');
    await endWaitsOfShift(tx, caller, requests);
    await updateRequests(tx, caller, requests, { taxiNote: note });
    await notifyRequesters(tx, caller, 'taxi', news);
    await recordRequests(tx, caller, 'taxi', requests);
    return readRequestsById(tx, caller, requestIds);
  }
);
