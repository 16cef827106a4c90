// Who waits for a seat, and who never got one.

import { z } from 'zod';
import { adminEndpoint } from '../endpoint';
import { idSchema, instantSchema } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { waitSchema } from '../waitlist';
import { DATE_FILTER, filterDatesInOrder } from './dateFilter';

/** A `missed` wait ended with no seat on that trip. */
const shownStatusSchema = z.enum(['waiting', 'missed']);

const adminWaitSchema = waitSchema.extend({
  riderId: idSchema,
  fullName: z.string(),
  status: shownStatusSchema,
  /** Null once it has ended. */
  place: z.int().nullable(),
  /** The departure of their seat in that direction and shift date, if any. */
  otherSeatAt: instantSchema.nullable(),
});
export type AdminWait = z.infer<typeof adminWaitSchema>;

const waitListQuery = pageQuery(['departAt'])
  .extend({
    ...DATE_FILTER,
    status: shownStatusSchema.optional(),
    tripId: idSchema.optional(),
    routeId: idSchema.optional(),
    riderId: idSchema.optional(),
  })
  .check(filterDatesInOrder);
export type WaitListQuery = z.infer<typeof waitListQuery>;

export const adminWaitlistApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/waitlist',
    summary:
      'Those who wait for a seat or never got one, by departure and then in line',
    query: waitListQuery,
    reply: pageOf(adminWaitSchema),
  }),
};
