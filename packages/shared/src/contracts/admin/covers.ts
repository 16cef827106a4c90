// Giving a driver's or a bus's work to another, for some dates or for good.

import { z } from 'zod';
import { adminEndpoint } from '../endpoint';
import {
  clockTimeSchema,
  dateSchema,
  datesInOrder,
  directionSchema,
  idSchema,
} from '../fields';
import { scheduleEffectSchema } from './timetables';

/** How many of a cover's days are searched for clashes. */
export const CLASHES_WITHIN_DAYS = 28;
const MAX_EXCEPTIONS = 1000;

export const coverNeedSchema = z
  .object({
    kind: z.enum(['driver', 'vehicle']),
    coveredId: idSchema,
    /** Dates of departure, both included. With no last one it is for good. */
    fromDate: dateSchema,
    untilDate: dateSchema.nullable(),
    /** The timetables and single trips that stay as they are. */
    exceptIds: z.array(idSchema).max(MAX_EXCEPTIONS).default([]),
  })
  .check(datesInOrder);
export type CoverNeed = z.infer<typeof coverNeedSchema>;

export const coverSchema = coverNeedSchema.safeExtend({
  replacementId: idSchema,
});
export type Cover = z.infer<typeof coverSchema>;

/** A timetable, or with a `date` a single trip. */
const coveredWorkSchema = z.object({
  id: idSchema,
  routeName: z.string(),
  direction: directionSchema,
  departTime: clockTimeSchema,
  weekdays: z.array(z.int()),
  date: dateSchema.nullable(),
});
export type CoveredWork = z.infer<typeof coveredWorkSchema>;

const standInSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Null for a driver. */
  capacity: z.int().nullable(),
  /** The trips to cover during which it has another. */
  clashes: z.int(),
});
export type StandIn = z.infer<typeof standInSchema>;

const coverOptionsSchema = z.object({
  /** With what `exceptIds` leaves out. The figures below are without it. */
  work: z.array(coveredWorkSchema),
  /** The trips that were searched for clashes. */
  trips: z.int(),
  /** Set if the cover goes on after the last day that was searched. */
  searchedUntil: dateSchema.nullable(),
  /** On the fullest trip. */
  seatsNeeded: z.int(),
  /** A trip that is on the road isn't covered. */
  runningTripId: idSchema.nullable(),
  /** Those that are free come first. */
  standIns: z.array(standInSchema),
});
export type CoverOptions = z.infer<typeof coverOptionsSchema>;

export const coversApi = {
  options: adminEndpoint({
    method: 'post',
    path: '/admin/covers/options',
    summary: 'A driver’s or a bus’s work on some dates, and who is free for it',
    body: coverNeedSchema,
    reply: coverOptionsSchema,
  }),
  preview: adminEndpoint({
    method: 'post',
    path: '/admin/covers/preview',
    summary: 'What this cover would do',
    body: coverSchema,
    reply: scheduleEffectSchema,
  }),
  create: adminEndpoint({
    method: 'post',
    path: '/admin/covers',
    summary:
      'Give a driver’s or a bus’s timetables and trips to another, for some dates or for good. Safe to repeat',
    body: coverSchema,
    reply: scheduleEffectSchema.extend({
      /** False if no work was left to hand over. */
      isNew: z.boolean(),
    }),
  }),
};
