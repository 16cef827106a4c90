// A rider's places on the waiting lists of full trips.

import { z } from 'zod';
import { bookingSchema, seatChoiceSchema } from './bookings';
import { endpoint, RIDERS } from './endpoint';
import { instantSchema, listOf } from './fields';

export const waitSchema = bookingSchema
  .pick({
    id: true,
    tripId: true,
    stopId: true,
    stopName: true,
    dropOffStopId: true,
    pickupAt: true,
    routeId: true,
    routeName: true,
    direction: true,
    shiftDate: true,
    departAt: true,
    finishAt: true,
  })
  .extend({
    /** Counts from 1. */
    place: z.int(),
    /** When the wait ends: the rider's choice, or else when booking closes. */
    until: instantSchema,
  });
export type Wait = z.infer<typeof waitSchema>;

const waitChoiceSchema = seatChoiceSchema.extend({
  /** By default, and at the latest, when booking closes. */
  until: instantSchema.nullish(),
});
export type WaitChoice = z.infer<typeof waitChoiceSchema>;

export const waitlistApi = {
  list: endpoint({
    method: 'get',
    path: '/waitlist',
    summary: 'The trips that you are waiting for, by pickup time',
    roles: RIDERS,
    reply: listOf(waitSchema),
  }),
  join: endpoint({
    method: 'post',
    path: '/waitlist',
    summary:
      'Wait for a seat on a full trip. Calling again changes your stops and `until`, and keeps your place',
    roles: RIDERS,
    body: waitChoiceSchema,
    reply: waitSchema,
    status: 201,
  }),
  leave: endpoint({
    method: 'delete',
    path: '/waitlist/:id',
    summary:
      'Stop waiting. Safe to repeat, and refused once the wait has won its seat',
    roles: RIDERS,
  }),
};
