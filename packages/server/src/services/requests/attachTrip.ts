// An admin finds a bus for a request that was approved without one.

import { SCHEDULING_REACH_MIN } from '@shiftline/shared/rules/requests';
import { conflict } from '../../lib/refusal';
import { inTransaction, type Caller, type Context } from '../context';
import { readTrip } from '../trips/readTrips';
import { bookRequest, lockSeatOptions } from './bookRequest';
import { lockRequest, recordRequest, updateRequest } from './changeRequest';
import { obstacleTo, refusalFor } from './matching';
import { isWaitingForBus } from './readRequests';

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
  });
