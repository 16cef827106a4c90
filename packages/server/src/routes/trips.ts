// Trips and routes as riders and drivers read them.

import { routesApi } from '@shiftline/shared/contracts/routes';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { readRoute } from '../services/network/readRoutes';
import { listTrips, readTrip } from '../services/trips/readTrips';
import { asList, handle } from './handle';

export const tripRoutes = [
  handle(tripsApi.list, ({ ctx, caller, query }) =>
    asList(listTrips(ctx, caller, query))
  ),
  handle(tripsApi.get, ({ ctx, caller, params }) =>
    readTrip(ctx, caller, params.id)
  ),
  handle(routesApi.get, ({ ctx, caller, params }) =>
    readRoute(ctx, caller, params.id)
  ),
];
