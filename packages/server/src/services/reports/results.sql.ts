// What became of each trip and booking. These need LATERAL, which the query
// builder lacks, to look up each trip's bookings by index.

import {
  PUNCTUAL_WITHIN_MIN,
  reportTripSchema,
  type Tally,
} from '@shiftline/shared/contracts/admin/reports';
import { bookingSchema } from '@shiftline/shared/contracts/bookings';
import { tripSchema } from '@shiftline/shared/contracts/trips';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { leftEarlySql } from '@shiftline/shared/rules/noShows';
import {
  dueToStartSql,
  LATE_START_MIN,
} from '@shiftline/shared/rules/stranded';
import { isTripOverSql } from '@shiftline/shared/rules/trips';
import { z } from 'zod';
import { statement } from '../../db/statement';

const tripResult = reportTripSchema.extend({
  ...tripSchema.pick({ shiftDate: true, status: true }).shape,
  cutShort: z.boolean(),
  isExtra: z.boolean(),
  /** It was cancelled only once its bus had failed to come. */
  wasGivenUp: z.boolean(),
  leftEarly: z.boolean(),
  departAt: z.date(),
  finishAt: z.date(),
  startedAt: z.date().nullable(),
  endedAt: z.date().nullable(),
  attended: z.int(),
  noShows: z.int(),
  excusedNoShows: z.int(),
  cancelled: z.int(),
  /** From the first stop. Without positions, when it was started, if later. */
  leftAt: z.date().nullable(),
  /** What `leftAt` is judged by. A first stop may come after the departure. */
  dueToLeaveAt: z.date(),
  /** At the last stop, as its positions show. */
  arrivedAt: z.date().nullable(),
});
export type TripResult = z.infer<typeof tripResult>;

/** Joins the stops that trip `t` left early. */
export const EARLY_STOPS = `LEFT JOIN LATERAL (
  SELECT coalesce(array_agg("stopId"), '{}') AS stops, bool_or(seq = 1) AS "atFirst"
  FROM trip_stop_times WHERE "tripId" = t.id AND ${leftEarlySql('"plannedAt"', '"leftAt"')}
) early ON true`;

const AT_EARLY_STOPS = `FROM bookings WHERE "tripId" = t.id AND "stopId" = ANY(early.stops)`;

/** The opposite of `countsAgainstRider`, without reading every no-show. */
const EXCUSED_NO_SHOWS = `
  (SELECT count(*) FILTER (WHERE status = 'no_show') FROM bookings WHERE "tripId" = t.id AND excused)
  + CASE early.stops WHEN '{}' THEN 0
    ELSE (SELECT count(*) ${AT_EARLY_STOPS} AND status = 'no_show' AND NOT excused) END`;

/**
 * The result of each trip `t` of `source`. PostgreSQL skips the look-ups of the
 * columns that a query doesn't use.
 */
export const resultsOf = (source: string) => `
    SELECT t.id, t."routeId", t."routeName", t.direction, t.plate, t.operator, t."shiftDate",
      t.status, t."departAt", t."finishAt", t."startedAt", t."endedAt", t."cutShort",
      t."timetableDate" IS NULL AS "isExtra", counted.*,
      t.status = 'cancelled' AND (t."cancelledAt" >= ${dueToStartSql('t')}
        + interval '${LATE_START_MIN.stranded} min') IS TRUE AS "wasGivenUp",
      t."driverId", (SELECT "fullName" FROM users WHERE id = t."driverId") AS "driverName",
      CASE "noShows" WHEN 0 THEN 0 ELSE ${EXCUSED_NO_SHOWS} END AS "excusedNoShows",
      CASE t.status WHEN 'cancelled' THEN 0 ELSE t.capacity END AS seats,
      CASE t.status WHEN 'cancelled' THEN 0 ELSE (
        SELECT count(*) FROM waits w WHERE "tripId" = t.id AND status IN ('waiting', 'missed')
          AND NOT EXISTS (SELECT FROM bookings b
            WHERE b."tripId" = t.id AND b."riderId" = w."riderId" AND ${isActiveSql('b')} OFFSET 0)
      ) END AS "leftWaiting",
      CASE early.stops WHEN '{}' THEN false ELSE early."atFirst"
        OR EXISTS (SELECT ${AT_EARLY_STOPS} AND status <> 'cancelled') END AS "leftEarly",
      coalesce(
        (SELECT "leftAt" FROM trip_stop_times WHERE "tripId" = t.id ORDER BY seq LIMIT 1),
        CASE WHEN t."startedAt" IS NOT NULL THEN greatest(t."startedAt", ${dueToStartSql('t')}) END
      ) AS "leftAt",
      coalesce(
        (SELECT "plannedAt" FROM trip_stop_times
         WHERE "tripId" = t.id AND seq = 1 AND "leftAt" IS NOT NULL), ${dueToStartSql('t')}
      ) AS "dueToLeaveAt",
      (SELECT "arrivedAt" FROM trip_stop_times WHERE "tripId" = t.id
       ORDER BY seq DESC LIMIT 1) AS "arrivedAt"
    FROM ${source} ${EARLY_STOPS}
    LEFT JOIN LATERAL (
      SELECT count(*) FILTER (WHERE status <> 'cancelled') AS booked,
        count(*) FILTER (WHERE status = 'attended') AS attended,
        count(*) FILTER (WHERE status = 'no_show') AS "noShows",
        count(*) FILTER (WHERE status = 'cancelled') AS cancelled
      FROM bookings WHERE "tripId" = t.id
    ) counted ON true`;

export const HAS_RUN = `status IN ('started', 'completed')`;
const IS_OVER = `(${isTripOverSql('result', '$now')})`;

/** Whether a `result` counts. A figure and the list of its trips both use this. */
export const COUNTS_AS: Record<keyof Tally, string> = {
  planned: 'NOT "isExtra"',
  extra: '"isExtra"',
  run: HAS_RUN,
  cancelled: `status = 'cancelled' AND NOT "wasGivenUp"`,
  neverStarted: `(status = 'scheduled' AND ${IS_OVER} OR "wasGivenUp")`,
  toRun: `status = 'scheduled' AND NOT ${IS_OVER}`,
  extraRun: `"isExtra" AND ${HAS_RUN}`,
  cutShort: '"cutShort"',
  late: `"arrivedAt" > "finishAt" + interval '${PUNCTUAL_WITHIN_MIN} min'`,
  leftEarly: '"leftEarly"',
};

const COUNTED_AS = Object.entries(COUNTS_AS).map(
  ([name, counts]) => `CASE WHEN ${counts} THEN '${name}' END`
);

// OFFSET 0 has each look-up run once, however many columns use it.
export const selectTripResults = statement({
  params: ['tripIds', 'now'],
  row: tripResult,
  text: `
    SELECT result.*, array_remove(ARRAY[${COUNTED_AS.join()}], NULL) AS "countedAs",
      ceil(extract(epoch FROM "arrivedAt" - "finishAt"))::int AS "secondsLate"
    FROM unnest($tripIds::uuid[]) WITH ORDINALITY AS wanted(id, position),
      LATERAL (${resultsOf('trips t')} WHERE t.id = wanted.id OFFSET 0) result
    ORDER BY position`,
});

export const IN_RANGE = `t."routeId" = ANY($routeIds) AND t."departAt" >= $start AND t."departAt" < $end`;

const CHOICES = Object.entries({
  ...COUNTS_AS,
  leftWaiting: '"leftWaiting" > 0',
}).map(([name, counts]) => `WHEN '${name}' THEN ${counts}`);

/** Earliest first. A filter that is null takes every trip. */
export const selectChosenTrips = statement({
  params: [
    'routeIds',
    'start',
    'end',
    'timezone',
    'now',
    'countedAs',
    'operator',
    'withoutOperator',
    'time',
  ],
  row: tripResult.pick({ id: true }),
  text: `
    SELECT id FROM (${resultsOf('trips t')} WHERE ${IN_RANGE}) result
    WHERE CASE $countedAs::text ${CHOICES.join(' ')} ELSE true END
      AND ($operator::text IS NULL OR operator = $operator)
      AND ($withoutOperator::boolean IS NULL OR operator IS NULL)
      AND ($time::text IS NULL OR to_char("departAt" AT TIME ZONE $timezone, 'HH24:MI') = $time)
    ORDER BY "departAt", "routeName", id`,
});

const bookingResult = bookingSchema
  .pick({
    status: true,
    source: true,
    checkInMethod: true,
    cancelCause: true,
    excused: true,
  })
  .extend({
    /** Of its trip in `tripIds`, from 1. */
    position: z.int(),
    stopName: z.string(),
    destinationName: z.string(),
    pickupAt: z.date(),
    /** Read only for a no-show. */
    busLeftAt: z.date().nullable(),
    createdAt: z.date(),
    checkedInAt: z.date().nullable(),
    cancelledAt: z.date().nullable(),
    fullName: z.string(),
    email: z.string(),
    staffNumber: z.string().nullable(),
    mobile: z.string().nullable(),
    recordedBy: z.string().nullable(),
  });

export interface BookingResult {
  trip: TripResult;
  booking: z.infer<typeof bookingResult>;
}

/** Trip by trip, in the order that riders board. */
export const selectBookingResults = statement({
  params: ['tripIds', 'statuses'],
  row: bookingResult,
  text: `
    SELECT position, seat.*
    FROM unnest($tripIds::uuid[]) WITH ORDINALITY AS wanted(id, position)
    CROSS JOIN LATERAL (
      SELECT b.status, b.source, b."stopName", b."destinationName", b."pickupAt",
        b."createdAt", b."checkedInAt", b."checkInMethod", b."cancelledAt", rider.*,
        b."cancelCause", b.excused, CASE b.status WHEN 'no_show' THEN (
          SELECT "leftAt" FROM trip_stop_times WHERE "tripId" = b."tripId" AND "stopId" = b."stopId"
        ) END AS "busLeftAt",
        (SELECT "fullName" FROM users WHERE id = b."checkedInById") AS "recordedBy"
      FROM bookings b CROSS JOIN LATERAL (
        SELECT "fullName", email, "staffNumber", mobile
        FROM users WHERE id = b."riderId" LIMIT 1
      ) rider
      WHERE b."tripId" = wanted.id AND b.status = ANY($statuses) OFFSET 0
    ) seat
    ORDER BY position, "pickupAt", "fullName", email, "createdAt"`,
});
