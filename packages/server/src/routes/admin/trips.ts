// Listing, adding, changing and cancelling trips.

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
import { readTripRecord } from '../../services/trips/tripRecord';
import { asList, handle } from '../handle';

export const adminTripRoutes = [
  handle(adminTripsApi.list, ({ ctx, caller, query }) =>
    listAdminTrips(ctx, caller, query)
  ),
  handle(adminTripsApi.get, ({ ctx, caller, params }) =>
    readTripRecord(ctx, caller, params.id)
  ),
  handle(adminTripsApi.create, ({ ctx, caller, body }) =>
    addTrip(ctx, caller, body)
  ),
  handle(adminTripsApi.update, ({ ctx, caller, params, body }) =>
    editTrip(ctx, caller, params.id, body)
  ),
  handle(adminTripsApi.cancel, async ({ ctx, caller, params }) => {
    await cancelTrips(ctx, caller, [params.id]);
    return readAdminTrip(ctx, caller, params.id);
  }),
  handle(adminTripsApi.cancelMany, ({ ctx, caller, body }) =>
    cancelTrips(ctx, caller, body.tripIds)
  ),
  handle(adminTripsApi.reassign, ({ ctx, caller, body }) =>
    reassignTrips(ctx, caller, body)
  ),
  handle(adminTripsApi.reach, ({ ctx, caller, body }) =>
    reachOfTrips(ctx, caller, body.tripIds)
  ),
  handle(adminTripsApi.overlaps, ({ ctx, caller, query }) =>
    asList(overlapsOfTrip(ctx, caller, query))
  ),
  handle(adminTripsApi.alternatives, ({ ctx, caller, params }) =>
    asList(listAlternatives(ctx, caller, params.id))
  ),
];
