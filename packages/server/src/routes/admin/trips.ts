// The dispatcher's board, and listing, adding, changing and cancelling trips.

import { todayApi } from '@shiftline/shared/contracts/admin/today';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { reachOfTrips } from '../../services/notifications/reach';
import { addTrip, overlapsOfTrip } from '../../services/trips/addTrips';
import {
  listAlternatives,
  readAdminTrip,
} from '../../services/trips/adminTrips';
import { cancelTrips } from '../../services/trips/cancelTrips';
import { editTrip, reassignTrips } from '../../services/trips/editTrips';
import { listAdminTrips } from '../../services/trips/listAdminTrips';
import { readToday } from '../../services/trips/today';
import { readTripRecord } from '../../services/trips/tripRecord';
import { forward, forwardList } from '../forward';
import { handle } from '../handle';

export const adminTripRoutes = [
  forward(adminTripsApi.list, listAdminTrips),
  forward(adminTripsApi.get, readTripRecord),
  forward(adminTripsApi.create, addTrip),
  forward(adminTripsApi.update, editTrip),
  handle(adminTripsApi.cancel, async ({ ctx, caller, params }) => {
    await cancelTrips(ctx, caller, [params.id]);
    return readAdminTrip(ctx, caller, params.id);
  }),
  handle(adminTripsApi.cancelMany, ({ ctx, caller, body }) =>
    cancelTrips(ctx, caller, body.tripIds)
  ),
  forward(adminTripsApi.reassign, reassignTrips),
  handle(adminTripsApi.reach, ({ ctx, caller, body }) =>
    reachOfTrips(ctx, caller, body.tripIds)
  ),
  forwardList(adminTripsApi.overlaps, overlapsOfTrip),
  forwardList(adminTripsApi.alternatives, listAlternatives),

  forward(todayApi.get, readToday),
];
