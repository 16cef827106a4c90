// Every route of the API.

import { activityRoutes } from './admin/activity';
import { bookingRoutes } from './bookings';
import { meRoutes } from './me';
import { systemRoutes } from './system';
import { tripRoutes } from './trips';

const parameterCount = (path: string) => path.split(':').length;

/** Fixed paths come first, so that an `:id` never swallows one. */
export const routeTable = [
  ...activityRoutes,
  ...bookingRoutes,
  ...meRoutes,
  ...systemRoutes,
  ...tripRoutes,
].sort(
  (a, b) => parameterCount(a.endpoint.path) - parameterCount(b.endpoint.path)
);
