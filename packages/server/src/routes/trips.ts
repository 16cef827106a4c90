// Trips and routes as riders and drivers read them, and each bus's position.

import { routesApi } from '@shiftline/shared/contracts/routes';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { readRoute } from '../services/network/readRoutes';
import { readProgress } from '../services/tracking/readProgress';
import { reportPositions } from '../services/tracking/reportPositions';
import { listTripsAsJson, readTrip } from '../services/trips/readTrips';
import { forward } from './forward';
import { handle } from './handle';

export const tripRoutes = [
  handle(tripsApi.list, ({ ctx, caller, query }) =>
    listTripsAsJson(ctx, caller, query)
  ),
  forward(tripsApi.get, readTrip),
  forward(routesApi.get, readRoute),

  handle(
    trackingApi.report,
    ({ ctx, caller, params, body }) =>
      reportPositions(ctx, caller, params.id, [body].flat()),
    { checksSignIn: true }
  ),
  forward(trackingApi.progress, readProgress),
];
