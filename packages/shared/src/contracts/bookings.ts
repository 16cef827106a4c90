// A rider's seats: booking, switching, cancelling and history.

import { z } from 'zod';
import { endpoint, RIDERS } from './endpoint';
import {
  dateSchema,
  directionSchema,
  idSchema,
  instantSchema,
  latSchema,
  listOf,
  lngSchema,
  monthSchema,
} from './fields';
import { refusalSchema } from './refusal';
import { tripSchema, tripStatusSchema } from './trips';

export const bookingStatusSchema = z.enum([
  'booked',
  'cancelled',
  'attended',
  'no_show',
]);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

export const bookingSourceSchema = z.enum([
  'self',
  'import',
  'request',
  'admin',
  'walk_on',
]);
export type BookingSource = z.infer<typeof bookingSourceSchema>;

/**
 * `trip` was cancelled or cut short, `request` took an extra trip instead,
 * `driver` undid a walk-on, and `bus_failed` moved to another bus for that reason.
 */
export const cancelCauseSchema = z.enum([
  'rider',
  'admin',
  'trip',
  'request',
  'deactivation',
  'absence',
  'driver',
  'roster',
  'bus_failed',
]);
export type CancelCause = z.infer<typeof cancelCauseSchema>;

export const checkInMethodSchema = z.enum(['scan', 'driver', 'admin']);
export type CheckInMethod = z.infer<typeof checkInMethodSchema>;

export const bookingSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  riderId: idSchema,
  status: bookingStatusSchema,
  source: bookingSourceSchema,
  createdAt: instantSchema,
  checkedInAt: instantSchema.nullable(),
  checkInMethod: checkInMethodSchema.nullable(),
  cancelCause: cancelCauseSchema.nullable(),
  /** Of the buses that broke down on this trip before `plate` took over. */
  relievedPlates: z.array(z.string()).nullish(),
  /** A no-show that an admin excused, or whose bus had broken down. */
  excused: z.boolean(),

  /** Where the rider boards. */
  stopId: idSchema,
  stopName: z.string(),
  stopLat: latSchema,
  stopLng: lngSchema,
  meetingPoint: z.string().nullable(),
  pickupAt: instantSchema,
  /** Known once the trip has ended, if the bus was seen leaving that stop. */
  busLeftAt: instantSchema.nullable(),

  /** Null when the rider stays on to the last stop. */
  dropOffStopId: idSchema.nullable(),
  destinationName: z.string(),
  arriveAt: instantSchema,
  /** The closed stops that it was diverted from. It goes back if they open. */
  usualStopId: idSchema.nullish(),
  usualDropOffId: idSchema.nullish(),

  routeId: idSchema,
  routeName: z.string(),
  direction: directionSchema,
  shiftDate: dateSchema,
  departAt: instantSchema,
  finishAt: instantSchema,
  tripStatus: tripStatusSchema,
  ...tripSchema.pick({
    plate: true,
    firstStopMin: true,
    cutShort: true,
    problem: true,
    closedStops: true,
  }).shape,
});
export type Booking = z.infer<typeof bookingSchema>;

export const seatChoiceSchema = z.object({
  tripId: idSchema,
  stopId: idSchema,
  dropOffStopId: idSchema.nullish(),
});
export type SeatChoice = z.infer<typeof seatChoiceSchema>;

const seatOutcomeSchema = z.object({
  tripId: idSchema,
  booking: bookingSchema.nullable(),
  refusal: refusalSchema.nullable(),
});
export type SeatOutcome = z.infer<typeof seatOutcomeSchema>;

const usualTripSchema = z.object({
  trip: tripSchema,
  stopId: idSchema,
  dropOffStopId: idSchema.nullable(),
});
export type UsualTrip = z.infer<typeof usualTripSchema>;

export const bookingsApi = {
  list: endpoint({
    method: 'get',
    path: '/bookings',
    summary: 'Your bookings of any status from a day ago on, by pickup time',
    roles: RIDERS,
    reply: listOf(bookingSchema),
  }),
  create: endpoint({
    method: 'post',
    path: '/bookings',
    summary: 'Book a seat. Repeating the call returns the same booking',
    roles: RIDERS,
    body: seatChoiceSchema,
    reply: bookingSchema,
    status: 201,
  }),
  createMany: endpoint({
    method: 'post',
    path: '/bookings/batch',
    summary: 'Book several trips. Each succeeds or is refused on its own',
    roles: RIDERS,
    body: z.object({ items: z.array(seatChoiceSchema).min(1).max(20) }),
    reply: listOf(seatOutcomeSchema),
  }),
  change: endpoint({
    method: 'patch',
    path: '/bookings/:id',
    summary:
      'Change stops, or switch to another trip of that direction and shift date. The booking keeps its id, and a refusal keeps the old seat',
    roles: RIDERS,
    body: seatChoiceSchema.partial(),
    reply: bookingSchema,
  }),
  cancel: endpoint({
    method: 'delete',
    path: '/bookings/:id',
    summary: 'Cancel a booking. Safe to repeat',
    roles: RIDERS,
    reply: bookingSchema,
  }),
  usualWeek: endpoint({
    method: 'get',
    path: '/bookings/usual-week',
    summary: 'Coming trips that fit your recent pattern and aren’t booked yet',
    roles: RIDERS,
    reply: listOf(usualTripSchema),
  }),
  history: endpoint({
    method: 'get',
    path: '/history',
    summary:
      'Your settled bookings of a month, newest first. `booked` here means that the trip never ran',
    roles: RIDERS,
    query: z.object({ month: monthSchema.optional() }),
    reply: listOf(bookingSchema),
  }),
};
