// Reports as the transport desk reads and answers them, and excused no-shows.

import { z } from 'zod';
import { fault } from '../../words/fault';
import { bookingSchema } from '../bookings';
import { adminEndpoint } from '../endpoint';
import { idSchema, instantSchema, listOf, optionalText } from '../fields';
import { MAX_PAGE_SIZE, pageOf, pageQuery } from '../paging';
import {
  MAX_PROBLEM_NOTE_LENGTH,
  problemKindSchema,
  problemSchema,
  problemStatusSchema,
} from '../problems';
import { tripSchema } from '../trips';

const tripName = tripSchema.pick({
  routeName: true,
  direction: true,
  departAt: true,
}).shape;

export const adminProblemSchema = problemSchema.extend({
  ...tripName,
  plate: z.string(),
  reporterId: idSchema,
  reporterName: z.string(),
  answeredByName: z.string().nullable(),
});
export type AdminProblem = z.infer<typeof adminProblemSchema>;

const problemRecordSchema = adminProblemSchema.extend({
  /** The reporter's seat, unless they drove or have moved to another trip. */
  booking: bookingSchema.nullable(),
  /** Everyone who drove the trip, in turn. */
  driverNames: z.array(z.string()),
});
export type ProblemRecord = z.infer<typeof problemRecordSchema>;

const problemListQuery = pageQuery(
  ['reportedAt', 'kind', 'reporterName', 'departAt'],
  'desc'
).extend({
  status: problemStatusSchema.optional(),
  kind: problemKindSchema.optional(),
  tripId: idSchema.optional(),
  /** `to_answer` is riders' open reports. */
  view: z.enum(['all', 'to_answer']).default('all'),
});
export type ProblemListQuery = z.infer<typeof problemListQuery>;

export const answerSchema = z
  .object({
    answer: optionalText(MAX_PROBLEM_NOTE_LENGTH).nullish(),
    close: z.boolean().optional(),
  })
  .refine(({ answer, close }) => answer || close, {
    path: ['answer'],
    error: fault('answerOrClose'),
  });
export type Answer = z.infer<typeof answerSchema>;

export const MISSED_STOPS_SHOWN_HOURS = 24;

/** A stop where riders waited, and that the bus left early or never reached. */
export const missedStopSchema = z.object({
  tripId: idSchema,
  ...tripName,
  stopName: z.string(),
  pickupAt: instantSchema,
  /** Null if the trip ended before the bus was seen there. */
  busLeftAt: instantSchema.nullable(),
  riders: z.number().int(),
});
export type MissedStop = z.infer<typeof missedStopSchema>;

const excuseSchema = z.strictObject({
  /** Left out, it means all of the trip's no-shows. */
  bookingIds: z.array(idSchema).min(1).max(MAX_PAGE_SIZE).optional(),
  excused: z.boolean().default(true),
});
export type Excuse = z.infer<typeof excuseSchema>;

export const adminProblemsApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/problems',
    summary: 'Drivers’ and riders’ reports, newest first',
    query: problemListQuery,
    reply: pageOf(adminProblemSchema),
  }),
  get: adminEndpoint({
    method: 'get',
    path: '/admin/problems/:id',
    summary: 'One report, with what the bus did at the rider’s stop',
    reply: problemRecordSchema,
  }),
  answer: adminEndpoint({
    method: 'post',
    path: '/admin/problems/:id/answer',
    summary:
      'Answer a report, close it, or both, and tell whoever made it. Safe to repeat',
    body: answerSchema,
    reply: problemRecordSchema,
  }),
  missedStops: adminEndpoint({
    method: 'get',
    path: '/admin/missed-stops',
    summary: `Stops of the last ${MISSED_STOPS_SHOWN_HOURS} hours where riders were left behind by a bus that went early or never came`,
    reply: listOf(missedStopSchema),
  }),
  excuse: adminEndpoint({
    method: 'post',
    path: '/admin/trips/:id/excuse',
    summary:
      'Stop counting a trip’s no-shows against their riders, or count them again. Safe to repeat',
    body: excuseSchema,
    reply: z.object({ changed: z.number().int() }),
  }),
};
