// Trips as a transport admin lists, adds, changes and cancels them.

import { z } from 'zod';
import { fault } from '../../words/fault';
import { passengerSchema } from '../boarding';
import { bookingSchema } from '../bookings';
import { adminEndpoint } from '../endpoint';
import { dateSchema, idSchema, instantSchema, listOf } from '../fields';
import { MAX_PAGE_SIZE, pageOf, pageQuery } from '../paging';
import { tripSchema, tripStatusSchema } from '../trips';
import { DATE_FILTER, filterDatesInOrder } from './dateFilter';
import { reachSchema } from './reach';
import { IDEMPOTENCY_KEY } from './idempotency';
import { reviewSchema } from './review';

export const adminTripSchema = tripSchema.extend({
  driverName: z.string(),
  /** False when the driver's account has been deactivated since. */
  driverActive: z.boolean(),
  /** Riders who have checked in. */
  onBoard: z.number().int(),
  timetableId: idSchema.nullable(),
});
export type AdminTrip = z.infer<typeof adminTripSchema>;

const adminPassengerSchema = passengerSchema
  .omit({ namesakeHint: true })
  .extend({
    email: z.string(),
    noMailbox: z.boolean(),
    staffNumber: z.string().nullable(),
    mobile: z.string().nullable(),
    /** The seat is cancelled, and they have another for that shift. */
    rebooked: z.boolean(),
    ...bookingSchema.pick({
      source: true,
      stopName: true,
      pickupAt: true,
      destinationName: true,
      busLeftAt: true,
      excused: true,
      cancelCause: true,
    }).shape,
  });
export type AdminPassenger = z.infer<typeof adminPassengerSchema>;

const stopTimeSchema = z.object({
  stopId: idSchema,
  name: z.string(),
  scheduledAt: instantSchema,
  /** When the bus left the first stop, or reached any other. */
  actualAt: instantSchema.nullable(),
});
export type StopTime = z.infer<typeof stopTimeSchema>;

const tripRecordSchema = adminTripSchema.extend({
  /** Cancelled bookings too, by pickup time. */
  passengers: z.array(adminPassengerSchema),
  stops: z.array(stopTimeSchema),
});
export type TripRecord = z.infer<typeof tripRecordSchema>;

export const newTripSchema = z.object({
  routeId: idSchema,
  vehicleId: idSchema,
  driverId: idSchema,
  departAt: instantSchema,
  /** Worked out from the departure when left out. */
  shiftDate: dateSchema.optional(),
});
export type NewTrip = z.infer<typeof newTripSchema>;

/** Riders who leave a trip. With no trip to go to, the seat is released. */
const displacedSchema = z
  .array(z.object({ bookingId: idSchema, toTripId: idSchema.nullish() }))
  .max(MAX_PAGE_SIZE)
  .refine(
    riders =>
      new Set(riders.map(rider => rider.bookingId)).size === riders.length,
    fault('riderRepeated')
  );
export type Displaced = z.infer<typeof displacedSchema>;

const tripEditSchema = newTripSchema
  .omit({ routeId: true })
  .extend({
    /** Those who make room on a smaller bus. */
    displaced: displacedSchema,
  })
  .partial();
export type TripEdit = z.infer<typeof tripEditSchema>;

/** `not_started` is a scheduled trip whose departure has passed. */
const tripFilterSchema = z.enum([...tripStatusSchema.options, 'not_started']);
export type TripFilter = z.infer<typeof tripFilterSchema>;

export const tripListQuery = pageQuery([
  'departAt',
  'routeName',
  'driverName',
  'plate',
  'seatsTaken',
  'status',
]).extend({
  ...DATE_FILTER,
  routeId: idSchema.optional(),
  driverId: idSchema.optional(),
  vehicleId: idSchema.optional(),
  status: tripFilterSchema.optional(),
});
export type TripListQuery = z.infer<typeof tripListQuery>;

export const overlapSchema = z.object({
  tripId: idSchema,
  routeName: z.string(),
  departAt: instantSchema,
  finishAt: instantSchema,
  /** Set when the driver, or the bus, is what the two trips share. */
  driverName: z.string().nullable(),
  plate: z.string().nullable(),
});
export type Overlap = z.infer<typeof overlapSchema>;

const overlapQuery = newTripSchema
  .omit({ shiftDate: true })
  .extend({ exceptTripId: idSchema.optional() });
export type OverlapQuery = z.infer<typeof overlapQuery>;

const tripIdsSchema = z.object({
  tripIds: z.array(idSchema).min(1).max(MAX_PAGE_SIZE),
});

const cancellationSchema = tripIdsSchema.extend({
  /** Those who move before their trip is cancelled. */
  displaced: displacedSchema.optional(),
});
export type TripCancellation = z.infer<typeof cancellationSchema>;

const newStopSchema = z.object({
  name: z.string(),
  /** From the rider's own stop, as the crow flies. */
  metres: z.int(),
});

const alternativeSchema = adminTripSchema.extend({
  /** By the stops that riders have now. Those whose pickup has passed are left out. */
  journeys: z.array(
    z.object({
      stopId: idSchema,
      dropOffStopId: idSchema.nullable(),
      pickupAt: instantSchema,
      pickup: newStopSchema,
      dropOff: newStopSchema,
    })
  ),
  furthestMetres: z.int(),
});
export type Alternative = z.infer<typeof alternativeSchema>;

export const adminTripsApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/trips',
    summary: 'Trips, searched by route, driver or plate',
    query: tripListQuery.check(filterDatesInOrder),
    reply: pageOf(adminTripSchema),
  }),
  get: adminEndpoint({
    method: 'get',
    path: '/admin/trips/:id',
    summary: 'A trip with its passengers and its planned and actual stop times',
    reply: tripRecordSchema,
  }),
  create: adminEndpoint({
    method: 'post',
    path: '/admin/trips',
    summary: 'Add a trip, and tell its driver',
    body: newTripSchema.extend(IDEMPOTENCY_KEY),
    reply: adminTripSchema,
    status: 201,
  }),
  update: adminEndpoint({
    method: 'patch',
    path: '/admin/trips/:id',
    summary:
      'Change the time of a scheduled trip, or its driver or bus until it ends. Riders and drivers are told',
    body: tripEditSchema,
    reply: adminTripSchema,
  }),
  cancel: adminEndpoint({
    method: 'post',
    path: '/admin/trips/:id/cancel',
    summary: 'Cancel a scheduled trip and its bookings. Safe to repeat',
    reply: adminTripSchema,
  }),
  cancelMany: adminEndpoint({
    method: 'post',
    path: '/admin/trips/cancel',
    summary:
      'Cancel scheduled trips, all or none. `displaced` moves riders first',
    body: cancellationSchema,
    reply: z.object({ cancelled: z.number().int() }),
  }),
  previewCancel: adminEndpoint({
    method: 'post',
    path: '/admin/trips/cancel/preview',
    summary: 'What cancelling these trips would do to their seats',
    body: cancellationSchema,
    reply: reviewSchema,
  }),
  reassign: adminEndpoint({
    method: 'post',
    path: '/admin/trips/reassign',
    summary:
      'Give several trips to one driver, all or none. Each person is told once',
    body: tripIdsSchema.extend({ driverId: idSchema }),
    reply: z.object({ reassigned: z.number().int() }),
  }),
  reach: adminEndpoint({
    method: 'post',
    path: '/admin/trips/reach',
    summary: 'The riders whom a change to these trips would touch',
    body: tripIdsSchema,
    reply: reachSchema,
  }),
  overlaps: adminEndpoint({
    method: 'get',
    path: '/admin/trip-overlaps',
    summary: 'Other trips that need this driver or bus at that time',
    query: overlapQuery,
    reply: listOf(overlapSchema),
  }),
  alternatives: adminEndpoint({
    method: 'get',
    path: '/admin/trips/:id/alternatives',
    summary:
      'Trips with free seats that this trip’s riders could still catch, with their stops there',
    reply: listOf(alternativeSchema),
  }),
};
