// What is on the road now and what leaves next.

import { z } from 'zod';
import { adminEndpoint } from '../endpoint';
import { instantSchema } from '../fields';
import { routeSchema } from '../routes';
import { tripProgressSchema } from '../tracking';
import { adminTripSchema } from './trips';

export const NEVER_RAN_WITHIN_DAYS = 7;

const relayFaultSchema = z.enum(['unreachable', 'login', 'quota', 'refused']);
export type RelayFault = z.infer<typeof relayFaultSchema>;

const stuckMailSchema = z.object({
  /** With `deferred` the relay takes other mail. `backlog` is no fault. */
  cause: z.enum([...relayFaultSchema.options, 'deferred', 'backlog']),
  count: z.number().int(),
  /** When the oldest was queued. */
  since: instantSchema,
  /** One of the addresses that they go to. */
  address: z.string(),
});
export type StuckMail = z.infer<typeof stuckMailSchema>;

const todaySchema = z.object({
  /** Every trip that is running or should be, and the next ones to leave. */
  trips: z.array(adminTripSchema),
  /** One for each running trip. */
  progress: z.array(tripProgressSchema),
  /** The routes of those trips. */
  lines: z.array(routeSchema.pick({ id: true, polyline: true })),
  /** All that leave on today's date, the cancelled aside. */
  tripsToday: z.number().int(),
  /** Recent trips that nobody started or cancelled, and that are past by now. */
  neverRan: z.number().int(),
  /** Trips that were lately cut short, with how many of their riders have no other seat. */
  cutShort: z.array(
    adminTripSchema
      .pick({ id: true, routeName: true, departAt: true })
      .extend({ riders: z.int() })
  ),
  stuckMail: stuckMailSchema.nullable(),
});
export type Today = z.infer<typeof todaySchema>;

export const todayApi = {
  get: adminEndpoint({
    method: 'get',
    path: '/admin/today',
    summary: 'Running, overdue and next trips, with each bus’s position',
    reply: todaySchema,
  }),
};
