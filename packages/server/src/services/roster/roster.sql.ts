// The roster's statements. They are SQL because an import reads and writes
// hundreds of thousands of days, in steps that each run them again.

import {
  bookingSourceSchema,
  bookingStatusSchema,
  cancelCauseSchema,
} from '@shiftline/shared/contracts/bookings';
import { closedStopsSchema } from '@shiftline/shared/contracts/closedStops';
import {
  dateSchema,
  directionSchema,
  idSchema,
} from '@shiftline/shared/contracts/fields';
import {
  dutySchema,
  gapReasonSchema,
} from '@shiftline/shared/contracts/roster';
import { tripStatusSchema } from '@shiftline/shared/contracts/trips';
import { z } from 'zod';
import { statement } from '../../db/statement';

/** Numbers cost far less to read and compare than Dates. */
const inMillis = (table: string, ...columns: string[]) =>
  columns
    .map(
      name =>
        `round(date_part('epoch', ${table}."${name}") * 1000) AS "${name}"`
    )
    .join(', ');

const journeySchema = z.object({
  id: idSchema,
  routeId: idSchema,
  direction: directionSchema,
  shiftDate: dateSchema,
  departAt: z.number(),
  finishAt: z.number(),
});

const busSchema = journeySchema.extend({
  status: tripStatusSchema,
  timetableId: idSchema.nullable(),
  plate: z.string(),
  capacity: z.int(),
  seatsTaken: z.int(),
  waiting: z.int(),
  closedStops: closedStopsSchema.nullable(),
});
export type Bus = z.infer<typeof busSchema>;

const BUSES = {
  params: ['routeIds', 'start', 'end'],
  row: busSchema,
  text: `SELECT id, "routeId", direction, "shiftDate", "timetableId", plate,
      CASE WHEN "cutShort" THEN 'cancelled' ELSE status END AS status, capacity,
      "seatsTaken", waiting, "closedStops", ${inMillis('trips', 'departAt', 'finishAt')}
    FROM trips WHERE "routeId" = ANY($routeIds) AND "departAt" BETWEEN $start AND $end
    ORDER BY id`,
} as const;
export const selectBuses = statement(BUSES);
export const lockBuses = statement({
  ...BUSES,
  text: `${BUSES.text} FOR NO KEY UPDATE`,
});

const seatSchema = journeySchema.extend({
  riderId: idSchema,
  tripId: idSchema,
  tripStatus: tripStatusSchema,
  status: bookingStatusSchema,
  source: bookingSourceSchema,
  rosterDate: dateSchema.nullable(),
  stopId: idSchema,
  stopName: z.string(),
  dropOffStopId: idSchema.nullable(),
  pickupAt: z.number(),
  cancelCause: cancelCauseSchema.nullable(),
  cancelledAt: z.number().nullable(),
});
export type Seat = z.infer<typeof seatSchema>;

// OFFSET 0 pins these two to each person's index, whatever the statistics say
// of a table that an import is just filling.
export const selectSeats = statement({
  params: ['userIds', 'start', 'end'],
  row: seatSchema,
  text: `SELECT b.id, b."riderId", b."tripId", b.direction, b."shiftDate", b.status,
      b.source, b."rosterDate", b."stopId", b."stopName", b."dropOffStopId",
      b."cancelCause", t."routeId", t.status AS "tripStatus",
      ${inMillis('b', 'pickupAt', 'cancelledAt')}, ${inMillis('t', 'departAt', 'finishAt')}
    FROM unnest($userIds::uuid[]) person
    CROSS JOIN LATERAL (
      SELECT * FROM bookings
      WHERE "riderId" = person AND "pickupAt" BETWEEN $start AND $end OFFSET 0
    ) b
    CROSS JOIN LATERAL (SELECT * FROM trips WHERE id = b."tripId" OFFSET 0) t`,
});

const storedDaySchema = z.object({
  userId: idSchema,
  date: dateSchema,
  duty: dutySchema,
  setAt: z.number(),
  openLegs: z
    .array(
      z.object({
        direction: directionSchema,
        state: z.enum([...gapReasonSchema.options, 'later']),
        tripId: idSchema.optional(),
        shiftDate: dateSchema,
        until: z.number(),
      })
    )
    .nullable(),
});
export type StoredDay = z.infer<typeof storedDaySchema>;

export const selectStoredDays = statement({
  params: ['userIds', 'from', 'to'],
  row: storedDaySchema,
  text: `SELECT "userId", date, duty, "openLegs", ${inMillis('stored', 'setAt')}
    FROM unnest($userIds::uuid[]) person
    CROSS JOIN LATERAL (
      SELECT * FROM roster_days
      WHERE "userId" = person AND date BETWEEN $from AND $to OFFSET 0
    ) stored`,
});

/** News that the rider has yet to hear is added to, never replaced. */
export const upsertDays = statement({
  name: 'upsert-roster-days',
  params: ['orgId', 'now', 'days'],
  text: `INSERT INTO roster_days AS stored
      ("orgId", "setAt", "userId", date, duty, "openLegs", "notifyOn", "releasedIds")
    SELECT $orgId, $now, given.* FROM json_to_recordset($days) AS given("userId" uuid,
      date date, duty jsonb, "openLegs" jsonb, "notifyOn" date, "releasedIds" uuid[])
    ON CONFLICT ("userId", date) DO UPDATE SET duty = excluded.duty,
      "setAt" = CASE WHEN stored.duty = excluded.duty THEN stored."setAt" ELSE excluded."setAt" END,
      "openLegs" = excluded."openLegs",
      "notifyOn" = least(stored."notifyOn", excluded."notifyOn"),
      "releasedIds" = stored."releasedIds" || excluded."releasedIds"`,
});
