// Where a running bus is, and when it reaches each stop.

import { z } from 'zod';
import { endpoint, EVERYONE } from './endpoint';
import { idSchema, instantSchema, latSchema, lngSchema } from './fields';
import { tripProblemSchema } from './problems';
import { tripStatusSchema } from './trips';

export const POSITION_INTERVAL_MS = 10_000;
export const POSITION_STALE_AFTER_MS = 60_000;
export const MAX_FIXES_PER_POST = 500;

const fixSchema = z.object({
  lat: latSchema,
  lng: lngSchema,
  /** Degrees from north. Phones report a negative number for unknown. */
  heading: z.number().nullish(),
  /** Metres a second. Negative is unknown. */
  speed: z.number().nullish(),
  recordedAt: instantSchema,
});
export type Fix = z.infer<typeof fixSchema>;

export const stopProgressSchema = z.object({
  stopId: idSchema,
  scheduledAt: instantSchema,
  /** Null once passed, and whenever there is no fresh position. */
  estimatedAt: instantSchema.nullable(),
  /** Set and not yet `passed` while the bus is at the stop. */
  arrivedAt: instantSchema.nullable(),
  passed: z.boolean(),
});
export type StopProgress = z.infer<typeof stopProgressSchema>;

export const tripProgressSchema = z.object({
  tripId: idSchema,
  status: tripStatusSchema,
  /** The last live fix. Null unless the trip is running. */
  position: fixSchema.nullable(),
  /** When that fix was taken, but never later than the server received it. */
  lastSeenAt: instantSchema.nullable(),
  /** From a change of driver until their bus is at the first unserved stop. */
  relief: z.enum(['awaited', 'on_its_way']).optional(),
  /** Comes with `relief`, as a phone's booking may still name the old bus. */
  reliefPlate: z.string().optional(),
  /** How much of the route's line lies behind the bus, from 0 to 1. */
  travelledShare: z.number(),
  stops: z.array(stopProgressSchema),
  /** While it is a breakdown, no stop has an estimate. */
  problem: tripProblemSchema.nullable(),
});
export type TripProgress = z.infer<typeof tripProgressSchema>;

export const trackingApi = {
  report: endpoint({
    method: 'post',
    path: '/trips/:id/positions',
    summary: 'Report one position of your running trip, or several',
    roles: ['driver'],
    body: z.union([fixSchema, z.array(fixSchema).max(MAX_FIXES_PER_POST)]),
    reply: tripProgressSchema.extend({
      /** This sign-in isn't the one whose positions count. */
      ignored: z.boolean().optional(),
    }),
  }),
  progress: endpoint({
    method: 'get',
    path: '/trips/:id/position',
    summary: 'The bus and its stop times, for its riders, driver and admins',
    roles: EVERYONE,
    reply: tripProgressSchema,
  }),
};
