// The dispatcher's board, and listing, adding, changing and cancelling trips.

import { todayApi } from '@shiftline/shared/contracts/admin/today';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { reachOfTrips } from '../../services/notifications/reach';
import { addTrip, overlapsOfTrip } from '../../services/trips/addTrips';
import { readAdminTrip } from '../../services/trips/adminTrips';
import { listAlternatives } from '../../services/trips/alternatives';
import { cancelTrips } from '../../services/trips/cancelTrips';
import { editTrip, reassignTrips } from '../../services/trips/editTrips';
import { listAdminTrips } from '../../services/trips/listAdminTrips';
import { previewCancellation } from '../../services/trips/reviewTrips';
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
    await cancelTrips(ctx, caller, { tripIds: [params.id] });
    return readAdminTrip(ctx, caller, params.id);
  }),
  forward(adminTripsApi.cancelMany, cancelTrips),
  forward(adminTripsApi.previewCancel, previewCancellation),
  forward(adminTripsApi.reassign, reassignTrips),
  handle(adminTripsApi.reach, ({ ctx, caller, body }) =>
    reachOfTrips(ctx, caller, body.tripIds)
  ),
  forwardList(adminTripsApi.overlaps, overlapsOfTrip),
  forwardList(adminTripsApi.alternatives, listAlternatives),

  forward(todayApi.get, readToday),
];
