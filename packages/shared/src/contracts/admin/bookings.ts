// Seats that a transport admin books, moves and releases for riders.

import { z } from 'zod';
import { bookingSchema, seatChoiceSchema } from '../bookings';
import { adminEndpoint } from '../endpoint';
import { idSchema, listOf } from '../fields';

export const riderSeatSchema = seatChoiceSchema.extend({ riderId: idSchema });
export type RiderSeat = z.infer<typeof riderSeatSchema>;

/** About as many ids as a request can hold. */
const MAX_SEATS_AT_ONCE = 25_000;

const bookingIdsSchema = z.object({
  bookingIds: z.array(idSchema).min(1).max(MAX_SEATS_AT_ONCE),
  fromTripIds: z
    .array(idSchema)
    .max(MAX_SEATS_AT_ONCE)
    .optional()
    .describe(
      'The trips that you saw them on. If a seat has since moved to another, nothing is done'
    ),
});

export const seatMoveSchema = bookingIdsSchema.extend({ tripId: idSchema });
export type SeatMove = z.infer<typeof seatMoveSchema>;

export const adminBookingsApi = {
  create: adminEndpoint({
    method: 'post',
    path: '/admin/bookings',
    summary: 'Book a rider on a trip that isn’t over, and tell them',
    body: riderSeatSchema,
    reply: bookingSchema,
    status: 201,
  }),
  move: adminEndpoint({
    method: 'post',
    path: '/admin/bookings/move',
    summary:
      'Move riders to another trip of that direction and shift date, all or none. On another route each gets the stop of the same name, else the nearest. A seat lost with its trip is booked anew',
    body: seatMoveSchema,
    reply: listOf(bookingSchema),
  }),
  release: adminEndpoint({
    method: 'post',
    path: '/admin/bookings/release',
    summary: 'Cancel riders’ seats and tell them. Safe to repeat',
    body: bookingIdsSchema,
    reply: listOf(bookingSchema),
  }),
};
