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
// of a table that an import is just filling. Colleagues' seats and days are
// mostly alike, so each kind comes once, with its people's places in `userIds`.
const PEOPLE =
  'unnest($userIds::uuid[]) WITH ORDINALITY AS asked(person, place)';
const places = z.array(z.int());

export const selectSeatGroups = statement({
  params: ['userIds', 'start', 'end'],
  row: seatSchema
    .omit({ id: true, riderId: true })
    .extend({ ids: z.array(idSchema), places }),
  text: `SELECT ids, places, b."tripId", t.direction, t."shiftDate", b.status,
      b.source, b."rosterDate", b."stopId", b."stopName", b."dropOffStopId",
      b."cancelCause", t."routeId", t.status AS "tripStatus",
      ${inMillis('b', 'pickupAt', 'cancelledAt')}, ${inMillis('t', 'departAt', 'finishAt')}
    FROM (
      SELECT "tripId", status, source, "rosterDate", "stopId", "stopName", "dropOffStopId",
        "cancelCause", "pickupAt", "cancelledAt", json_agg(id) AS ids, json_agg(place - 1) AS places
      FROM ${PEOPLE} CROSS JOIN LATERAL (
        SELECT * FROM bookings
        WHERE "riderId" = person AND "pickupAt" BETWEEN $start AND $end OFFSET 0
      ) own GROUP BY 1, 2, 3, 4, 5, 6, 7, 8, 9, 10
    ) b
    CROSS JOIN LATERAL (SELECT * FROM trips WHERE id = b."tripId" OFFSET 0) t
    ORDER BY b."pickupAt", b."cancelledAt"`,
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

export const selectDayGroups = statement({
  params: ['userIds', 'from', 'to'],
  row: storedDaySchema.omit({ userId: true }).extend({ places }),
  text: `SELECT date, duty, "openLegs", ${inMillis('stored', 'setAt')}, json_agg(place - 1) AS places
    FROM ${PEOPLE} CROSS JOIN LATERAL (
      SELECT * FROM roster_days
      WHERE "userId" = person AND date BETWEEN $from AND $to OFFSET 0
    ) stored
    GROUP BY date, duty, "openLegs", stored."setAt" ORDER BY date`,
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

const untoldSchema = z.object({
  userId: idSchema,
  dates: z.array(dateSchema),
  /** By date. */
  releasedIds: z.record(dateSchema, z.array(idSchema)).nullable(),
});
export type Untold = z.infer<typeof untoldSchema>;

/**
 * Marks their days as told, and returns those of active people. A day that a
 * step is just changing stays due, and the step's job tells of it.
 */
export const takeUntoldDays = statement({
  params: ['userIds'],
  row: untoldSchema,
  text: `WITH due AS MATERIALIZED (
      SELECT own.* FROM unnest($userIds::uuid[]) person CROSS JOIN LATERAL (
        SELECT "userId", date, "releasedIds" FROM roster_days
        WHERE "userId" = person AND "notifyOn" IS NOT NULL FOR NO KEY UPDATE SKIP LOCKED
      ) own
    ),
    told AS (
      UPDATE roster_days stored SET "notifyOn" = NULL, "releasedIds" = NULL FROM due
      WHERE stored."userId" = ANY($userIds) AND (stored."userId", stored.date) = (due."userId", due.date)
    )
    SELECT "userId", json_agg(date ORDER BY date) AS dates,
      json_object_agg(date, "releasedIds") FILTER (WHERE "releasedIds" IS NOT NULL) AS "releasedIds"
    FROM due GROUP BY 1 HAVING (SELECT active FROM users WHERE id = "userId")`,
});
