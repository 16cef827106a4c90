// Seats that an admin books, moves and releases.

import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import { bookRider, reseatRiders } from '../../services/bookings/adminBookings';
import { asList, handle } from '../handle';

export const adminBookingRoutes = [
  handle(adminBookingsApi.create, ({ ctx, caller, body }) =>
    bookRider(ctx, caller, body)
  ),
  handle(adminBookingsApi.move, ({ ctx, caller, body }) =>
    asList(reseatRiders(ctx, caller, body))
  ),
  handle(adminBookingsApi.release, ({ ctx, caller, body }) =>
    asList(reseatRiders(ctx, caller, body))
  ),
];
