// Who works when, and how each working day's two legs stand.

import { z } from 'zod';
import { endpoint, RIDERS } from './endpoint';
import {
  clockTimeSchema,
  dateSchema,
  directionSchema,
  idSchema,
  instantSchema,
} from './fields';
import { hoursSchema } from './shifts';

export const dutySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('shift'), shiftId: idSchema }),
  hoursSchema.extend({ kind: z.literal('hours') }),
  z.object({ kind: z.literal('off') }),
  // At work, but with no need of a bus.
  z.object({ kind: z.literal('no_bus') }),
]);
export type Duty = z.infer<typeof dutySchema>;

/** Why someone who needs a seat has none. */
export const gapReasonSchema = z.enum([
  'full',
  'no_trip',
  'trip_cancelled',
  // Their seat doesn't fit the shift: it was chosen by hand, or its bus retimed.
  'mistimed',
  // Another shift's seat is their one for that direction and shift date.
  'clash',
  'no_stop',
  'no_route',
]);
export type GapReason = z.infer<typeof gapReasonSchema>;

export const legStateSchema = z.enum([
  'booked',
  // A seat that the rider or an admin chose.
  'chosen',
  // Its trips aren't made yet.
  'later',
  'left',
  'cancelled_by_rider',
  'released_by_admin',
  // A taxi, or the bus that a request was given, takes its place.
  'extra_trip',
  'away',
  'opted_out',
  'not_needed',
  ...gapReasonSchema.options,
]);
export type LegState = z.infer<typeof legStateSchema>;

const rosterLegSchema = z.object({
  direction: directionSchema,
  state: legStateSchema,
  /** The bus is `full`, and they are on its waiting list. */
  waiting: z.boolean().optional(),
  seat: z
    .object({ tripId: idSchema, pickupAt: instantSchema, stopName: z.string() })
    .nullable(),
});
export type RosterLeg = z.infer<typeof rosterLegSchema>;

export const rosterDaySchema = z.object({
  /** The day on which the shift starts. */
  date: dateSchema,
  duty: dutySchema,
  /** A day with no hours has a leg only where a seat is still held. */
  legs: z.array(rosterLegSchema),
});
export type RosterDay = z.infer<typeof rosterDaySchema>;

/** Days in a row, within one week, that a notice tells in one line. */
export const rosterRunSchema = z.object({
  fromDate: dateSchema,
  untilDate: dateSchema,
  /** A shift's name or the hours. Null on a day that needs no bus. */
  shift: z.string().nullable(),
  legs: z.array(
    z.object({
      direction: directionSchema,
      state: legStateSchema,
      waiting: z.boolean().optional(),
      pickup: z.object({ time: clockTimeSchema, stop: z.string() }).nullable(),
    })
  ),
});
export type RosterRun = z.infer<typeof rosterRunSchema>;

const rosterChoiceSchema = z.object({ booksRosteredShifts: z.boolean() });
export type RosterChoice = z.infer<typeof rosterChoiceSchema>;

const ownRosterSchema = rosterChoiceSchema.extend({
  days: z.array(rosterDaySchema),
});
export type OwnRoster = z.infer<typeof ownRosterSchema>;

export const ownRosterApi = {
  get: endpoint({
    method: 'get',
    path: '/me/roster',
    summary: 'Your roster, from yesterday until five weeks ahead',
    roles: RIDERS,
    reply: ownRosterSchema,
  }),
  update: endpoint({
    method: 'patch',
    path: '/me/roster',
    summary:
      'Choose whether your rostered shifts are booked. Turning it off gives up the roster’s coming seats',
    roles: RIDERS,
    body: rosterChoiceSchema,
    reply: ownRosterSchema,
  }),
};
