// Every route of the API.

import { importRoutes } from './admin/imports';
import { adminProblemRoutes } from './admin/problems';
import { reportRoutes } from './admin/reports';
import { networkRoutes } from './admin/network';
import { settingsRoutes } from './admin/settings';
import { timetableRoutes } from './admin/timetables';
import { adminTripRoutes } from './admin/trips';
import { userRoutes } from './admin/users';
import { authRoutes } from './auth';
import { boardingRoutes } from './boarding';
import { bookingRoutes } from './bookings';
import { meRoutes } from './me';
import { notificationRoutes } from './notifications';
import { problemRoutes } from './problems';
import { readsRoute } from './reads';
import { requestRoutes } from './requests';
import { riderRoutes } from './riders';
import { rosterRoutes } from './roster';
import { systemRoutes } from './system';
import { tripRoutes } from './trips';
import { waitlistRoutes } from './waitlist';

const parameterCount = (path: string) => path.split(':').length;

/** Fixed paths come first, so that an `:id` never swallows one. */
const singleRoutes = [
  ...importRoutes,
  ...adminProblemRoutes,
  ...reportRoutes,
  ...networkRoutes,
  ...settingsRoutes,
  ...timetableRoutes,
  ...adminTripRoutes,
  ...userRoutes,
  ...authRoutes,
  ...boardingRoutes,
  ...bookingRoutes,
  ...meRoutes,
  ...notificationRoutes,
  ...problemRoutes,
  ...requestRoutes,
  ...riderRoutes,
  ...rosterRoutes,
  ...systemRoutes,
  ...tripRoutes,
  ...waitlistRoutes,
].sort(
  (a, b) => parameterCount(a.endpoint.path) - parameterCount(b.endpoint.path)
);

export const routeTable = [readsRoute(singleRoutes), ...singleRoutes];
