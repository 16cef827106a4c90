// Trips as riders and drivers list them.

import { z } from 'zod';
import { closedStopsSchema } from './closedStops';
import { endpoint, EVERYONE } from './endpoint';
import {
  dateSchema,
  directionSchema,
  idSchema,
  instantSchema,
  listOf,
} from './fields';
import { tripProblemSchema } from './problems';

export const tripStatusSchema = z.enum([
  'scheduled',
  'started',
  'completed',
  'cancelled',
]);
export type TripStatus = z.infer<typeof tripStatusSchema>;

export const tripSchema = z.object({
  id: idSchema,
  routeId: idSchema,
  routeName: z.string(),
  direction: directionSchema,
  vehicleId: idSchema,
  plate: z.string(),
  driverId: idSchema,
  departAt: instantSchema,
  /** From then to its first stop, usually 0. A phone's saved copy may lack it. */
  firstStopMin: z.number().int().optional(),
  /** When it is due at its last stop. */
  finishAt: instantSchema,
  shiftDate: dateSchema,
  status: tripStatusSchema,
  startedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  /** It ended before its last stop, and those still waiting lost their seats. */
  cutShort: z.boolean(),
  problem: tripProblemSchema.nullable(),
  closedStops: closedStopsSchema.nullish(),
  capacity: z.number().int(),
  /** Every booking that wasn't cancelled. */
  seatsTaken: z.number().int(),
  seatsLeft: z.number().int(),
  /** How many are on its waiting list. A phone's saved copy may lack it. */
  waiting: z.number().int().optional(),
  /** For its driver: whose positions count while it runs. */
  sharing: z
    .enum(['this_phone', 'other_phone', 'no_phone', 'awaits_take_over'])
    .optional(),
});
export type Trip = z.infer<typeof tripSchema>;

export const MAX_TRIP_LIST_DAYS = 62;

export const tripsApi = {
  list: endpoint({
    method: 'get',
    path: '/trips',
    summary:
      'Trips by departure: on a rider’s routes, a driver’s own, or all for an admin. Today and the next 7 days by default',
    roles: EVERYONE,
    query: z.object({ from: dateSchema.optional(), to: dateSchema.optional() }),
    reply: listOf(tripSchema),
  }),
  get: endpoint({
    method: 'get',
    path: '/trips/:id',
    summary: 'One trip that you can list or have had a seat on',
    roles: EVERYONE,
    reply: tripSchema,
  }),
};
