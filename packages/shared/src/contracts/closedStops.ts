// Stops that are closed for some days, as trips and notices tell of them.

import { z } from 'zod';
import { dateSchema, idSchema, latSchema, lngSchema } from './fields';

/** It has a replacement, or else stays in use at a temporary meeting point. */
export const closedStopSchema = z.object({
  stopName: z.string(),
  replacementStopId: idSchema.nullable(),
  replacementName: z.string().nullable(),
  meetingPoint: z.string().nullable(),
  /** Where the temporary meeting point is, unless at the stop's own pin. */
  lat: latSchema.nullable(),
  lng: lngSchema.nullable(),
  reason: z.string().nullable(),
  fromDate: dateSchema,
  untilDate: dateSchema,
});
export type ClosedStop = z.infer<typeof closedStopSchema>;

export const closedStopsSchema = z
  .record(z.string(), closedStopSchema)
  .describe('The stops that are closed for this trip, by their id');
export type ClosedStops = z.infer<typeof closedStopsSchema>;
