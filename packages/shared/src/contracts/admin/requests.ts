// Every extra request, and finding a bus for those approved without one.
// Admins decide through `requestsApi`.

import { z } from 'zod';
import { adminEndpoint } from '../endpoint';
import { idSchema, listOf } from '../fields';
import { pageOf, pageQuery } from '../paging';
import {
  extraRequestSchema,
  requestStatusSchema,
  requestToReviewSchema,
  seatOfferSchema,
} from '../requests';

const requestListQuerySchema = pageQuery([
  'desiredAt',
  'riderName',
  'createdAt',
  'status',
]).extend({
  /** `pending` and `to_schedule` leave out those that can no longer be met. */
  view: z.enum(['all', 'pending', 'to_schedule']).default('all'),
  status: requestStatusSchema.optional(),
});
export type RequestListQuery = z.infer<typeof requestListQuerySchema>;

const attachableTripSchema = seatOfferSchema.extend({
  routeName: z.string(),
  plate: z.string(),
  seatsLeft: z.number().int(),
  /** Why it can't be attached, in words to show. */
  obstacle: z.string().nullable(),
});
export type AttachableTrip = z.infer<typeof attachableTripSchema>;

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
      /** The pending ones that no manager will decide. */
      withoutManager: z.number().int(),
      toSchedule: z.number().int(),
    }),
  }),
  trips: adminEndpoint({
    method: 'get',
    path: '/admin/requests/:id/trips',
    summary:
      'Trips that serve the request’s stop within 12 hours of its time, nearest first',
    reply: listOf(attachableTripSchema),
  }),
  attach: adminEndpoint({
    method: 'post',
    path: '/admin/requests/:id/attach',
    summary: 'Book a request that is waiting for a bus onto a trip',
    body: z.object({ tripId: idSchema }),
    reply: extraRequestSchema,
  }),
};
