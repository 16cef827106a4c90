// Extra requests as admins list and schedule them.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import {
  countOpenRequests,
  listAllRequests,
  listAttachableTrips,
} from '../../services/requests/listRequests';
import { attachTrip } from '../../services/requests/decideRequest';
import { asList, handle } from '../handle';

export const adminRequestRoutes = [
  handle(adminRequestsApi.list, ({ ctx, caller, query }) =>
    listAllRequests(ctx, caller, query)
  ),
  handle(adminRequestsApi.counts, ({ ctx, caller }) =>
    countOpenRequests(ctx, caller)
  ),
  handle(adminRequestsApi.trips, ({ ctx, caller, params }) =>
    asList(listAttachableTrips(ctx, caller, params.id))
  ),
  handle(adminRequestsApi.attach, ({ ctx, caller, params, body }) =>
    attachTrip(ctx, caller, params.id, body.tripId)
  ),
];
