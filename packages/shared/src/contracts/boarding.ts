// Running a trip: start, passengers, the QR code, check-in and end.

import { z } from 'zod';
import {
  bookingSchema,
  bookingStatusSchema,
  checkInMethodSchema,
} from './bookings';
import { endpoint, RIDERS } from './endpoint';
import { idSchema, instantSchema, listOf, requiredText } from './fields';
import { tripSchema } from './trips';

export const QR_ROTATES_AFTER_S = 60;
export const QR_EXPIRES_AFTER_S = 120;
export const WALK_ON_LAPSES_AFTER_MIN = 5;
export const MAX_RIDERS_FOUND = 10;
export const MAX_NAME_SEARCH_LENGTH = 120;

/** A refused scan's `details`, where its message alone would mislead. */
export const scanDetailsSchema = z.object({
  cause: z.enum(['driver_asked', 'bus_full', 'admin_decided', 'trip_over']),
});
export type ScanCause = z.infer<typeof scanDetailsSchema>['cause'];

/** The QR code holds this as JSON. */
export const qrPayloadSchema = z.object({
  tripId: idSchema,
  qrVersion: z.number().int(),
  /** Unix seconds. */
  issuedAt: z.number().int(),
  sig: z.string().max(200),
});
export type QrPayload = z.infer<typeof qrPayloadSchema>;

const namedRiderSchema = z.object({
  riderId: idSchema,
  fullName: z.string(),
  /** If a colleague has their name: their staff number, or email up to the @. */
  namesakeHint: z.string().nullable(),
});

const walkOnSchema = namedRiderSchema.extend({
  /** Of the other bus on which they hold this shift's seat. */
  bookedRouteName: z.string().nullable(),
  bookedDepartAt: instantSchema.nullable(),
});
export type WalkOn = z.infer<typeof walkOnSchema>;

export const passengerSchema = namedRiderSchema.extend({
  bookingId: idSchema,
  stopId: idSchema,
  dropOffStopId: idSchema.nullable(),
  status: bookingStatusSchema,
  checkedInAt: instantSchema.nullable(),
  checkInMethod: checkInMethodSchema.nullable(),
});
export type Passenger = z.infer<typeof passengerSchema>;

const CREW = ['driver', 'admin'] as const;

export const boardingApi = {
  start: endpoint({
    method: 'post',
    path: '/trips/:id/start',
    summary:
      'Start a trip, from 30 minutes before departure, or take over a running one. Only this sign-in’s positions then count. Safe to repeat',
    roles: CREW,
    reply: tripSchema,
  }),
  end: endpoint({
    method: 'post',
    path: '/trips/:id/end',
    summary:
      'End a trip. Riders not checked in are no-shows, or with `cutShort` are released and told. Safe to repeat',
    roles: CREW,
    // `at` is when it was tapped, for a call that waited for a signal.
    body: z.object({
      at: instantSchema.optional(),
      cutShort: z.boolean().optional(),
    }),
    reply: tripSchema,
  }),
  passengers: endpoint({
    method: 'get',
    path: '/trips/:id/passengers',
    summary: 'Everyone with a seat on the trip',
    roles: CREW,
    reply: listOf(passengerSchema),
  }),
  setAttendance: endpoint({
    method: 'put',
    path: '/trips/:id/passengers/:bookingId',
    summary: 'Tick a rider by hand, or undo it. An admin’s word is final',
    roles: CREW,
    body: z.object({ onBoard: z.boolean(), at: instantSchema.optional() }),
    reply: passengerSchema,
  }),
  letOn: endpoint({
    method: 'post',
    path: '/trips/:id/passengers',
    summary:
      'Seat and check in a rider of this route, or one who has scanned. A seat on another bus of that shift moves here. Safe to repeat',
    roles: ['driver'],
    body: z.object({ riderId: idSchema }),
    reply: passengerSchema,
    status: 201,
  }),
  walkOns: endpoint({
    method: 'get',
    path: '/trips/:id/walk-ons',
    summary: `Who scanned without a seat in the last ${WALK_ON_LAPSES_AFTER_MIN} minutes and waits for your answer`,
    roles: ['driver'],
    reply: listOf(walkOnSchema),
  }),
  declineWalkOn: endpoint({
    method: 'delete',
    path: '/trips/:id/walk-ons/:riderId',
    summary: 'Take a rider off that list until they scan again. Safe to repeat',
    roles: ['driver'],
  }),
  findRiders: endpoint({
    method: 'get',
    path: '/trips/:id/riders',
    summary: `Up to ${MAX_RIDERS_FOUND} riders of your running trip’s route whom you could let on, by name`,
    roles: ['driver'],
    query: z.object({ name: requiredText(MAX_NAME_SEARCH_LENGTH) }),
    reply: listOf(walkOnSchema),
  }),
  qr: endpoint({
    method: 'get',
    path: '/trips/:id/qr',
    summary: 'A fresh check-in code for your running trip',
    roles: ['driver'],
    reply: qrPayloadSchema,
  }),
  checkIn: endpoint({
    method: 'post',
    path: '/checkins',
    summary: 'Check in with a scanned code',
    roles: RIDERS,
    body: qrPayloadSchema,
    reply: bookingSchema,
  }),
};
