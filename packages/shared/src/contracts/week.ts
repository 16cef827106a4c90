// What a rider's week starts from, besides their roster and their seats.

import { z } from 'zod';
import { endpoint, RIDERS } from './endpoint';
import { dateSchema, idSchema } from './fields';
import { tripSchema } from './trips';

const legSchema = tripSchema.pick({
  direction: true,
  shiftDate: true,
  departAt: true,
  finishAt: true,
});
/** One way of a working day: a trip, a seat, a wait or an expected ride. */
export type Leg = z.infer<typeof legSchema>;

const weekOutlookSchema = z.object({
  /** After how many weeks their rides repeat. */
  rotationWeeks: z.int(),
  /** Past rides, moved to the coming days on which they would repeat. */
  usualRides: z.array(legSchema),
  /** Where they last boarded a bus to work. */
  lastStopId: idSchema.nullable(),
  closures: z.array(
    z.object({ name: z.string(), fromDate: dateSchema, untilDate: dateSchema })
  ),
});
export type WeekOutlook = z.infer<typeof weekOutlookSchema>;

export const weekApi = {
  outlook: endpoint({
    method: 'get',
    path: '/me/week',
    summary:
      'The rides that your last eight weeks suggest for the coming one, and its closures',
    roles: RIDERS,
    reply: weekOutlookSchema,
  }),
};
