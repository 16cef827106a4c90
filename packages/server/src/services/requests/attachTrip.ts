// An admin finds a bus for a request that was approved without one.

import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { SCHEDULING_REACH_MIN } from '@shiftline/shared/rules/requests';
import { conflict } from '../../lib/refusal';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { readTrip } from '../trips/readTrips';
import { amendRequest, lockRequest, recordRequest } from './lockRequest';
import { obstacleTo, refusalFor } from './matching';
import { isWaitingForBus } from './readRequests';
import { lockSeatOptions, seatRequest } from './seatRequest';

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
    throw conflict('unsuitable_trip', {
      stop: request.stopName,
      hours: SCHEDULING_REACH_MIN / 60,
    });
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
    if (!isWaitingForBus(request)) throw conflict('not_waiting');

    const { trip, options } = await lockChoice(tx, caller, request, tripId);
    const { link, releasedPickupAt } = await seatRequest(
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
    return amendRequest(tx, caller, id, link);
  });
