// What drivers and riders report about a trip.

import { z } from 'zod';
import { endpoint, RIDERS } from './endpoint';
import { idSchema, instantSchema, listOf, optionalText } from './fields';

/** The delays that the app offers a driver. */
export const DELAY_CHOICES_MIN = [10, 20, 30] as const;
const MAX_DELAY_MIN = 360;
export const MAX_PROBLEM_NOTE_LENGTH = 1000;

export const driverProblemKindSchema = z.enum(['delayed', 'broken_down']);
export type DriverProblemKind = z.infer<typeof driverProblemKindSchema>;

export const riderProblemKindSchema = z.enum([
  'not_picked_up',
  'was_on_board',
  'lost_item',
  'safety',
  'other',
]);
export type RiderProblemKind = z.infer<typeof riderProblemKindSchema>;

export const problemKindSchema = z.enum([
  ...driverProblemKindSchema.options,
  ...riderProblemKindSchema.options,
]);
export type ProblemKind = z.infer<typeof problemKindSchema>;

export const problemStatusSchema = z.enum(['open', 'closed', 'withdrawn']);
export type ProblemStatus = z.infer<typeof problemStatusSchema>;

/** The driver's open report, which a trip's riders see. */
export const tripProblemSchema = z.object({
  kind: driverProblemKindSchema,
  /** How long a delay is, if the driver said. */
  minutes: z.number().int().nullable(),
  reportedAt: instantSchema,
});
export type TripProblem = z.infer<typeof tripProblemSchema>;

export const problemSchema = tripProblemSchema.extend({
  id: idSchema,
  tripId: idSchema,
  kind: problemKindSchema,
  note: z.string().nullable(),
  status: problemStatusSchema,
  /** The transport desk's latest. */
  answer: z.string().nullable(),
  answeredAt: instantSchema.nullable(),
});
export type Problem = z.infer<typeof problemSchema>;

const withdrawalSchema = z.object({
  kind: problemKindSchema,
  /** When it was tapped, for a call that waited for a signal or is repeated. */
  at: instantSchema.optional(),
});
export type ProblemWithdrawal = z.infer<typeof withdrawalSchema>;

const newProblemSchema = withdrawalSchema.extend({
  minutes: z.int().min(1).max(MAX_DELAY_MIN).nullish(),
  note: optionalText(MAX_PROBLEM_NOTE_LENGTH).nullish(),
});
export type NewProblem = z.infer<typeof newProblemSchema>;

const REPORTERS = [...RIDERS, 'driver'] as const;

export const problemsApi = {
  report: endpoint({
    method: 'post',
    path: '/trips/:id/problems',
    summary:
      'Report a problem on a trip that you drive or have had a seat on. Repeating the call returns the same report',
    roles: REPORTERS,
    body: newProblemSchema,
    reply: problemSchema,
    status: 201,
  }),
  withdraw: endpoint({
    method: 'post',
    path: '/trips/:id/problems/withdraw',
    summary: 'Take back your open report of this kind. Safe to repeat',
    roles: REPORTERS,
    body: withdrawalSchema,
  }),
  list: endpoint({
    method: 'get',
    path: '/trips/:id/problems',
    summary: 'Your own reports on a trip with their answers, newest first',
    roles: RIDERS,
    reply: listOf(problemSchema),
  }),
};
