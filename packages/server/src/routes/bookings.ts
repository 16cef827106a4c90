// A rider's own seats and history.

import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import {
  bookSeat,
  bookSeats,
  cancelOwnBooking,
  changeOwnBooking,
} from '../services/bookings/ownBookings';
import { listBookings, listHistory } from '../services/bookings/readBookings';
import { readUsualWeek } from '../services/trips/usualWeek';
import { asList, handle } from './handle';

export const bookingRoutes = [
  handle(bookingsApi.list, ({ ctx, caller }) =>
    asList(listBookings(ctx, caller))
  ),
  handle(bookingsApi.create, ({ ctx, caller, body }) =>
    bookSeat(ctx, caller, body)
  ),
  handle(bookingsApi.createMany, ({ ctx, caller, body }) =>
    asList(bookSeats(ctx, caller, body.items))
  ),
  handle(bookingsApi.change, ({ ctx, caller, params, body }) =>
    changeOwnBooking(ctx, caller, params.id, body)
  ),
  handle(bookingsApi.cancel, ({ ctx, caller, params }) =>
    cancelOwnBooking(ctx, caller, params.id)
  ),
  handle(bookingsApi.usualWeek, ({ ctx, caller }) =>
    asList(readUsualWeek(ctx, caller))
  ),
  handle(bookingsApi.history, ({ ctx, caller, query }) =>
    asList(listHistory(ctx, caller, query.month))
  ),
];
