// Running a trip: start, passengers, the QR code, check-in and end.

import { z } from 'zod';
import {
  bookingSchema,
  bookingStatusSchema,
  checkInMethodSchema,
} from './bookings';
import { endpoint, RIDERS } from './endpoint';
import { idSchema, instantSchema, listOf } from './fields';
import { tripSchema } from './trips';

export const QR_ROTATES_AFTER_S = 60;
export const QR_EXPIRES_AFTER_S = 120;

/** The QR code holds this as JSON. */
export const qrPayloadSchema = z.object({
  tripId: idSchema,
  qrVersion: z.number().int(),
  /** Unix seconds. */
  issuedAt: z.number().int(),
  sig: z.string().max(200),
});
export type QrPayload = z.infer<typeof qrPayloadSchema>;

export const passengerSchema = z.object({
  bookingId: idSchema,
  riderId: idSchema,
  fullName: z.string(),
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
