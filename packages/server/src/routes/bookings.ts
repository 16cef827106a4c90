// Riders' own seats and history, and seats that an admin books, moves or releases.

import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { weekApi } from '@shiftline/shared/contracts/week';
import { bookRider, reseatRiders } from '../services/bookings/adminBookings';
import {
  bookSeat,
  bookSeats,
  cancelOwnBooking,
  changeOwnBooking,
} from '../services/bookings/ownBookings';
import { listBookings, listHistory } from '../services/bookings/readBookings';
import { readUsualWeek } from '../services/trips/usualWeek';
import { readWeekOutlook } from '../services/trips/weekOutlook';
import { forward, forwardList } from './forward';
import { asList, handle } from './handle';

export const bookingRoutes = [
  forwardList(bookingsApi.list, listBookings),
  forward(bookingsApi.create, bookSeat, { checksSignIn: true }),
  handle(bookingsApi.createMany, ({ ctx, caller, body }) =>
    asList(bookSeats(ctx, caller, body.items))
  ),
  forward(bookingsApi.change, changeOwnBooking, { checksSignIn: true }),
  forward(bookingsApi.cancel, cancelOwnBooking, { checksSignIn: true }),
  forwardList(bookingsApi.usualWeek, readUsualWeek),
  forward(weekApi.outlook, readWeekOutlook),
  handle(bookingsApi.history, ({ ctx, caller, query }) =>
    asList(listHistory(ctx, caller, query.month))
  ),

  forward(adminBookingsApi.create, bookRider),
  forwardList(adminBookingsApi.move, reseatRiders),
  forwardList(adminBookingsApi.release, reseatRiders),
];
