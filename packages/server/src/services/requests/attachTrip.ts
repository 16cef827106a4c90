// An admin finds a bus for a request that was approved without one.

import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { SCHEDULING_REACH_MIN } from '@shiftline/shared/rules/requests';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { notify } from '../notifications/notify';
import { conflict } from '../../lib/refusal';
import { amendRequest, lockRequest } from './lockRequest';
import { obstacleTo, refusalFor } from './matching';
import { isWaitingForBus } from './readRequests';
import { recordRequest } from './recordRequest';
import { lockSeatOptions, seatRequest } from './seatRequest';
import { readTrip } from '../trips/readTrips';

async function lockChoice(
  tx: Tx,
  caller: Caller,
  request: ExtraRequest,
  tripId: string
) {
  const options = await lockSeatOptions(
    tx,
    caller,
    request,
    SCHEDULING_REACH_MIN
  );
  const trip = options.candidates.find(other => other.tripId === tripId);
  if (!trip)
    throw conflict(
      'unsuitable_trip',
      `Choose a trip that serves ${request.stopName} in that direction within ${SCHEDULING_REACH_MIN / 60} hours of the requested time`
    );
  const obstacle = obstacleTo(trip, options, tx.clock.now());
  if (obstacle) throw refusalFor(obstacle);
  return { trip, options };
}

export const attachTrip = (
  ctx: Context,
  caller: Caller,
  id: string,
  tripId: string
) =>
  inTransaction(ctx, async tx => {
    const request = await lockRequest(tx, caller, id);
    if (request.tripId === tripId) return request;
    await readTrip(tx, caller, tripId);
    if (!isWaitingForBus(request))
      throw conflict('not_waiting', 'This request isn’t waiting for a bus');

    const { trip, options } = await lockChoice(tx, caller, request, tripId);
    const { link, seat, releasedPickupAt } = await seatRequest(
      tx,
      caller,
      request,
      trip,
      options
    );
    const payload = { ...seat, laterPickups: [], releasedPickupAt };
    await notify(tx, caller, [
      { userId: request.riderId, kind: 'trip_assigned', payload },
    ]);
    await recordRequest(tx, caller, 'Booked a seat for', request);
    return amendRequest(tx, caller, id, link);
  });
