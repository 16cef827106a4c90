// Every extra request, and finding a bus for those approved without one.
// Admins decide through `requestsApi`.

import { z } from 'zod';
import { adminEndpoint } from '../endpoint';
import {
  clockTimeSchema,
  dateSchema,
  idSchema,
  listOf,
  requiredText,
} from '../fields';
import { MAX_PAGE_SIZE, pageOf, pageQuery } from '../paging';
import {
  MAX_NOTE_LENGTH,
  extraRequestSchema,
  requestStatusSchema,
  requestToReviewSchema,
  seatOfferSchema,
} from '../requests';
import { IDEMPOTENCY_KEY } from './idempotency';
import { newTripSchema } from './trips';

const requestListQuerySchema = pageQuery([
  'desiredAt',
  'riderName',
  'createdAt',
  'status',
]).extend({
  /** `pending` and `to_schedule` leave out those that can no longer be met. */
  view: z.enum(['all', 'pending', 'to_schedule']).default('all'),
  status: requestStatusSchema.optional(),
  date: dateSchema.optional(),
  desiredTime: clockTimeSchema.optional(),
});
export type RequestListQuery = z.infer<typeof requestListQuerySchema>;

const attachableTripSchema = seatOfferSchema.extend({
  routeName: z.string(),
  plate: z.string(),
  seatsLeft: z.number().int(),
  /** The requests that it has a seat for. */
  seats: z.array(seatOfferSchema.extend({ requestId: idSchema })),
  /** It leaves work before the requested time, or picks up for work after it. */
  missesTime: z.boolean(),
  /** Why it can't be attached, in words to show. */
  obstacle: z.string().nullable(),
});
export type AttachableTrip = z.infer<typeof attachableTripSchema>;

const requestGroupSchema = z.object({
  requestIds: z.array(idSchema).min(1).max(MAX_PAGE_SIZE),
});
export type RequestGroup = z.infer<typeof requestGroupSchema>;

export const taxiSchema = requestGroupSchema.extend({
  note: requiredText(MAX_NOTE_LENGTH),
});

export const adminRequestsApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/requests',
    summary: 'Extra requests, with what approving each open one would do',
    query: requestListQuerySchema,
    reply: pageOf(requestToReviewSchema),
  }),
  counts: adminEndpoint({
    method: 'get',
    path: '/admin/requests/counts',
    summary: 'How many requests are waiting',
    reply: z.object({
      pending: z.number().int(),
      /** The pending ones that have no manager, or whose manager has left them too long. */
      withoutManager: z.number().int(),
      toSchedule: z.number().int(),
    }),
  }),
  trips: adminEndpoint({
    method: 'get',
    path: '/admin/requests/:id/trips',
    summary:
      'Trips that serve the request’s stop within 12 hours of its time, best fit first',
    reply: listOf(attachableTripSchema),
  }),
  attach: adminEndpoint({
    method: 'post',
    path: '/admin/requests/:id/attach',
    summary: 'Book a request that is waiting for a bus onto a trip',
    body: z.object({ tripId: idSchema }),
    reply: extraRequestSchema,
  }),
  groupTrips: adminEndpoint({
    method: 'post',
    path: '/admin/requests/trips',
    summary: 'Trips for any of these requests, and whom each has a seat for',
    body: requestGroupSchema,
    reply: listOf(attachableTripSchema),
  }),
  seat: adminEndpoint({
    method: 'post',
    path: '/admin/requests/seat',
    summary: 'Book waiting requests onto one trip, all or none. Safe to repeat',
    body: requestGroupSchema.extend({ tripId: idSchema }),
    reply: listOf(extraRequestSchema),
  }),
  addTrip: adminEndpoint({
    method: 'post',
    path: '/admin/requests/add-trip',
    summary:
      'Add a trip and book waiting requests onto it. If one can’t be booked, no trip is added',
    body: newTripSchema.extend({
      ...requestGroupSchema.shape,
      ...IDEMPOTENCY_KEY,
    }),
    reply: listOf(extraRequestSchema),
    status: 201,
  }),
  taxi: adminEndpoint({
    method: 'post',
    path: '/admin/requests/taxi',
    summary:
      'Tell waiting riders that a taxi is arranged, and release their seats for that shift. Safe to repeat',
    body: taxiSchema,
    reply: listOf(extraRequestSchema),
  }),
};
