// A report's sums over trips' results. Each reads a set too large to send.

import {
  MAX_NO_SHOW_RIDERS,
  noShowRiderSchema,
  operatorLineSchema,
  reportSchema,
  stopBoardingsSchema,
  type Figures,
} from '@shiftline/shared/contracts/admin/reports';
import { idSchema } from '@shiftline/shared/contracts/fields';
import { z } from 'zod';
import { statement } from '../../db/statement';
import {
  COUNTS_AS,
  EARLY_STOPS,
  HAS_RUN,
  IN_RANGE,
  resultsOf,
} from './results.sql';

/** What each trip's result adds to a figure. */
const FIGURES: Record<keyof Figures, string> = {
  trips: `status <> 'cancelled'`,
  cancelledTrips: `status = 'cancelled'`,
  cutShortTrips: COUNTS_AS.cutShort,
  seats: 'seats',
  booked: 'booked',
  attended: 'attended',
  noShows: '"noShows"',
  excusedNoShows: '"excusedNoShows"',
  cancelled: 'cancelled',
  timedTrips: '"arrivedAt" IS NOT NULL',
  punctualTrips: `(${COUNTS_AS.late}) IS FALSE`,
};

const SUMS = Object.entries(FIGURES).map(
  ([name, share]) => `sum((${share})::int)::int AS "${name}"`
);
const SUMS_OF_SUMS = Object.keys(FIGURES).map(
  name => `sum("${name}") AS "${name}"`
);
const TALLIES = Object.entries(COUNTS_AS).map(
  ([name, counts]) => `count(*) FILTER (WHERE ${counts}) AS "${name}"`
);

const asList = (rows: string) =>
  `(SELECT coalesce(json_agg(item), '[]') FROM (${rows}) item)`;

/** One row. `daily` holds each departure on each date. */
export const selectReport = statement({
  params: ['routeIds', 'start', 'end', 'timezone', 'now'],
  row: reportSchema.omit({ totals: true }).extend({
    operators: z.array(
      operatorLineSchema.omit({ routeName: true }).extend({ routeId: idSchema })
    ),
  }),
  text: `
    WITH result AS MATERIALIZED (
      SELECT "routeId", "routeName", direction, operator, "shiftDate", status, "departAt",
        "finishAt", "arrivedAt", "cutShort", "isExtra", "leftEarly", seats, booked, attended,
        "noShows", "excusedNoShows", cancelled, "leftWaiting", "wasGivenUp"
      FROM (${resultsOf('trips t')} WHERE ${IN_RANGE}) whole
    ), daily AS (
      SELECT "routeId", direction, date_trunc('minute', "departAt" AT TIME ZONE $timezone) AS leaves,
        min("routeName") AS "routeName", bool_or(date_part('isodow', "shiftDate") > 5) AS weekend,
        sum("leftWaiting"::int)::int AS "leftWaiting", ${SUMS.join()}
      FROM result GROUP BY 1, 2, 3
    )
    SELECT
      ${asList(`SELECT leaves::date AS date, ${SUMS_OF_SUMS.join()} FROM daily GROUP BY 1`)} AS days,
      ${asList(`
        SELECT "routeId", direction, to_char(leaves::time, 'HH24:MI') AS time,
          (array_agg("routeName" ORDER BY leaves))[1] AS "routeName", ${SUMS_OF_SUMS.join()},
          sum(seats * weekend::int) AS "weekendSeats", sum(booked * weekend::int) AS "weekendBooked",
          max(booked) AS "peakBooked", (max(ARRAY[booked, seats]))[2] AS "peakSeats",
          count(*) FILTER (WHERE trips > 0) AS days,
          count(*) FILTER (WHERE trips > 0 AND booked >= seats) AS "daysFull",
          sum("leftWaiting") AS "leftWaiting"
        FROM daily GROUP BY "routeId", direction, leaves::time`)} AS departures,
      ${asList(`SELECT operator, "routeId", ${TALLIES.join()} FROM result GROUP BY 1, 2`)} AS operators`,
});

/** With the unused stops at which a route's riders would usually get on. */
export const selectBoardings = statement({
  params: ['routeIds', 'start', 'end'],
  row: stopBoardingsSchema,
  text: `
    WITH ran AS (SELECT id, "routeId" FROM trips t WHERE ${IN_RANGE} AND ${HAS_RUN}),
    used AS (
      SELECT "stopId", sum(riders)::int AS boardings FROM ran, LATERAL (
        SELECT "stopId", count(*)::int AS riders FROM bookings
        WHERE "tripId" = ran.id AND status = 'attended' GROUP BY 1
      ) boarded GROUP BY 1
    )
    SELECT s.id AS "stopId", s.name AS "stopName", r.id AS "routeId", r.name AS "routeName",
      r.direction, coalesce(boardings, 0) AS boardings, trips
    FROM (SELECT "routeId", count(*) AS trips FROM ran GROUP BY 1) runs
    JOIN routes r ON r.id = runs."routeId"
    JOIN stops s ON s."routeId" = r.id
    LEFT JOIN used ON used."stopId" = s.id
    WHERE boardings > 0 OR s."archivedAt" IS NULL AND s."atWorkplace" = (r.direction = 'to_home')`,
});

// PostgreSQL expects two riders here, and would join by reading every user for each.
export const selectNoShowRiders = statement({
  params: ['routeIds', 'start', 'end'],
  row: noShowRiderSchema,
  text: `
    SELECT worst.*, (
      SELECT count(*) FROM bookings b
      WHERE b."riderId" = worst."riderId" AND b.status = 'attended'
        AND b."pickupAt" BETWEEN $start::timestamptz AND $end::timestamptz + interval '1 day'
        AND (SELECT ${IN_RANGE} FROM trips t WHERE t.id = b."tripId")
    ) AS attended
    FROM (
      SELECT "riderId", "fullName", "staffNumber", "noShows" FROM (
        SELECT "riderId", count(*) AS "noShows"
        FROM trips t ${EARLY_STOPS}, LATERAL (
          SELECT "riderId" FROM bookings WHERE "tripId" = t.id AND status = 'no_show'
            AND NOT excused AND "stopId" <> ALL(early.stops) OFFSET 0
        ) missed
        WHERE ${IN_RANGE} GROUP BY 1
      ) counted, LATERAL (
        SELECT "fullName", "staffNumber" FROM users WHERE id = "riderId" LIMIT 1
      ) rider
      ORDER BY "noShows" DESC, "fullName", "riderId" LIMIT ${MAX_NO_SHOW_RIDERS}
    ) worst
    ORDER BY "noShows" DESC, attended, "fullName", "riderId"`,
});
