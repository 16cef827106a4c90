// Every route of the API.

import { activityRoutes } from './admin/activity';
import { announcementRoutes } from './admin/announcements';
import { adminBookingRoutes } from './admin/bookings';
import { importRoutes } from './admin/imports';
import { reportRoutes } from './admin/reports';
import { adminRequestRoutes } from './admin/requests';
import { adminRouteRoutes } from './admin/routes';
import { settingsRoutes } from './admin/settings';
import { timetableRoutes } from './admin/timetables';
import { todayRoutes } from './admin/today';
import { adminTripRoutes } from './admin/trips';
import { userRoutes } from './admin/users';
import { vehicleRoutes } from './admin/vehicles';
import { authRoutes } from './auth';
import { boardingRoutes } from './boarding';
import { bookingRoutes } from './bookings';
import { meRoutes } from './me';
import { notificationRoutes } from './notifications';
import { requestRoutes } from './requests';
import { systemRoutes } from './system';
import { trackingRoutes } from './tracking';
import { tripRoutes } from './trips';

const parameterCount = (path: string) => path.split(':').length;

/** Fixed paths come first, so that an `:id` never swallows one. */
export const routeTable = [
  ...activityRoutes,
  ...announcementRoutes,
  ...adminBookingRoutes,
  ...importRoutes,
  ...reportRoutes,
  ...adminRequestRoutes,
  ...adminRouteRoutes,
  ...settingsRoutes,
  ...timetableRoutes,
  ...todayRoutes,
  ...adminTripRoutes,
  ...userRoutes,
  ...vehicleRoutes,
  ...authRoutes,
  ...boardingRoutes,
  ...bookingRoutes,
  ...meRoutes,
  ...notificationRoutes,
  ...requestRoutes,
  ...systemRoutes,
  ...trackingRoutes,
  ...tripRoutes,
].sort(
  (a, b) => parameterCount(a.endpoint.path) - parameterCount(b.endpoint.path)
);
