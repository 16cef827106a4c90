// A week of the roster, and changing one of its days.

import { z } from 'zod';
import { adminEndpoint } from '../endpoint';
import { dateSchema, idSchema } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { dutySchema, gapReasonSchema, rosterDaySchema } from '../roster';

const weekQuery = z.object({
  /** The first of seven days. */
  from: dateSchema,
  /** Either route of a line. */
  routeId: idSchema.optional(),
  managerId: idSchema.optional(),
});
export type RosterWeekQuery = z.infer<typeof weekQuery>;

const listQuery = pageQuery(['fullName']).extend({
  ...weekQuery.shape,
  /** Only people who lack a seat on a coming day, for this or any reason. */
  lacking: z.enum(['any', ...gapReasonSchema.options]).optional(),
});
export type RosterListQuery = z.infer<typeof listQuery>;

const rosterRowSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  staffNumber: z.string().nullable(),
  routeName: z.string().nullable(),
  days: z.array(rosterDaySchema),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

const rosterSummarySchema = z.object({
  /** The coming legs with no seat, by cause. */
  gaps: z.array(
    z.object({ reason: gapReasonSchema, legs: z.int(), people: z.int() })
  ),
  /** For each day's shifts, the seats of both directions together. */
  demand: z.array(
    z.object({
      date: dateSchema,
      /** Null for all plain hours. */
      shiftId: idSchema.nullable(),
      needed: z.int(),
      /** Null until the day's trips are made. */
      offered: z.int().nullable(),
      /** Summed route by route, since one's spare seats don't help another. */
      short: z.int(),
    })
  ),
});
export type RosterSummary = z.infer<typeof rosterSummarySchema>;

const rosterEntrySchema = z.object({
  userId: idSchema,
  date: dateSchema,
  duty: dutySchema,
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const rosterApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/roster',
    summary: 'Riders with their roster days of a week, and each leg’s state',
    query: listQuery,
    reply: pageOf(rosterRowSchema),
  }),
  summary: adminEndpoint({
    method: 'get',
    path: '/admin/roster/summary',
    summary: 'A week’s seats needed and offered, and why some are lacking',
    query: weekQuery,
    reply: rosterSummarySchema,
  }),
  setDay: adminEndpoint({
    method: 'put',
    path: '/admin/roster/day',
    summary: 'Set what a person works on a day. Their rostered seats follow',
    body: rosterEntrySchema,
    reply: rosterDaySchema,
  }),
};
