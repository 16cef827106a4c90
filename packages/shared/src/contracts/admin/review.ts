// What a change would do to booked seats, shown before it is made.

import { z } from 'zod';
import { dateSchema } from '../fields';
import { reachSchema } from './reach';

const seatCountsSchema = z.object({
  /** Same stop, same time. The driver or the bus may be another. */
  kept: z.number().int(),
  /** To another time, stop or trip. */
  moved: z.number().int(),
  lost: z.number().int(),
});
export type SeatCounts = z.infer<typeof seatCountsSchema>;

export const reviewSchema = z.object({
  /** When the first and the last trip that it touches leave. */
  dates: z.object({ fromDate: dateSchema, untilDate: dateSchema }).nullable(),
  /** The seats on those trips. */
  seats: seatCountsSchema,
  /** The moved seats whose trip is cancelled, and that the roster books on another. */
  movedByRoster: z.int(),
  /** The names of those who lose a seat. */
  losing: z.array(z.string()),
  /** Those who will be told. */
  riders: reachSchema,
});
export type Review = z.infer<typeof reviewSchema>;
