// Reads for reports and exports. Both need LATERAL, which the query builder
// lacks, to look up each trip's bookings by index.

import {
  figuresSchema,
  PUNCTUAL_WITHIN_MIN,
  type Figures,
} from '@shiftline/shared/contracts/admin/reports';
import { bookingSchema } from '@shiftline/shared/contracts/bookings';
import { tripSchema } from '@shiftline/shared/contracts/trips';
import { leftEarlySql } from '@shiftline/shared/rules/noShows';
import { z } from 'zod';
import { statement } from '../../db/statement';

const { id, routeId, routeName, direction, plate, shiftDate, status } =
  tripSchema.shape;

const tripResult = z.object({
  id,
  routeId,
  routeName,
  direction,
  plate,
  shiftDate,
  status,
  cutShort: z.boolean(),
  departAt: z.date(),
  finishAt: z.date(),
  startedAt: z.date().nullable(),
  endedAt: z.date().nullable(),
  driverName: z.string(),
  /** None on a cancelled trip. */
  seats: z.int(),
  booked: z.int(),
  attended: z.int(),
  noShows: z.int(),
  excusedNoShows: z.int(),
  cancelled: z.int(),
  /** From the first stop. Without positions, when it was started, if later. */
  leftAt: z.date().nullable(),
  /** At the last stop, as its positions show. */
  arrivedAt: z.date().nullable(),
});
export type TripResult = z.infer<typeof tripResult>;

/** The opposite of `countsAgainstRider`, without reading every no-show. */
const EXCUSED_NO_SHOWS = `
  (SELECT count(*) FILTER (WHERE status = 'no_show') FROM bookings WHERE "tripId" = t.id AND excused)
  + (SELECT coalesce(sum((
      SELECT count(*) FROM bookings WHERE "tripId" = t.id AND status = 'no_show'
        AND NOT excused AND "stopId" = visit."stopId")), 0)::int
    FROM trip_stop_times visit
    WHERE "tripId" = t.id AND ${leftEarlySql('"plannedAt"', '"leftAt"')})`;

/** Selects a TripResult for each trip `t` of `source`. */
const resultsOf = (source: string) => `
    SELECT t.id, t."routeId", t."routeName", t.direction, t.plate, t."shiftDate",
      t.status, t."departAt", t."finishAt", t."startedAt", t."endedAt",
      (SELECT "fullName" FROM users WHERE id = t."driverId") AS "driverName", counted.*, t."cutShort",
      CASE "noShows" WHEN 0 THEN 0 ELSE ${EXCUSED_NO_SHOWS} END AS "excusedNoShows",
      CASE t.status WHEN 'cancelled' THEN 0 ELSE t.capacity END AS seats,
      coalesce(
        (SELECT "leftAt" FROM trip_stop_times WHERE "tripId" = t.id ORDER BY seq LIMIT 1),
        CASE WHEN t."startedAt" IS NOT NULL THEN greatest(t."startedAt", t."departAt") END
      ) AS "leftAt",
      (SELECT "arrivedAt" FROM trip_stop_times WHERE "tripId" = t.id
       ORDER BY seq DESC LIMIT 1) AS "arrivedAt"
    FROM ${source}
    CROSS JOIN LATERAL (
      SELECT count(*) FILTER (WHERE status <> 'cancelled') AS booked,
        count(*) FILTER (WHERE status = 'attended') AS attended,
        count(*) FILTER (WHERE status = 'no_show') AS "noShows",
        count(*) FILTER (WHERE status = 'cancelled') AS cancelled
      FROM bookings WHERE "tripId" = t.id
    ) counted`;

export const selectTripResults = statement({
  params: ['tripIds'],
  row: tripResult,
  text: `${resultsOf(`unnest($tripIds::uuid[]) WITH ORDINALITY AS wanted(id, position)
    JOIN trips t ON t.id = wanted.id`)} ORDER BY position`,
});

/** What each trip's result adds to a figure. */
const FIGURES: Record<keyof Figures, string> = {
  trips: `status <> 'cancelled'`,
  cancelledTrips: `status = 'cancelled'`,
  cutShortTrips: '"cutShort"',
  seats: 'seats',
  booked: 'booked',
  attended: 'attended',
  noShows: '"noShows"',
  excusedNoShows: '"excusedNoShows"',
  cancelled: 'cancelled',
  timedTrips: '"arrivedAt" IS NOT NULL',
  // By the clock's minutes, as `minutesBehind` counts.
  punctualTrips: `date_trunc('minute', "arrivedAt")
    <= date_trunc('minute', "finishAt") + interval '${PUNCTUAL_WITHIN_MIN} min' IS TRUE`,
};

const SUMS = Object.entries(FIGURES).map(
  ([name, share]) => `sum((${share})::int) AS "${name}"`
);

/** A row for each date, and one for each route and clock time. */
export const selectFigures = statement({
  params: ['orgId', 'routeId', 'start', 'end', 'timezone'],
  row: figuresSchema.extend({
    date: z.string().nullable(),
    departure: z
      .object({ routeId, routeName, direction, time: z.string() })
      .nullable(),
  }),
  // OFFSET 0 has each look-up run once, however many figures use it.
  text: `
    SELECT date, ${SUMS.join(', ')}, CASE WHEN date IS NULL THEN json_build_object(
      'routeId', "routeId", 'direction', direction, 'time', to_char(time, 'HH24:MI'),
      'routeName', (array_agg("routeName" ORDER BY "departAt"))[1]) END AS departure
    FROM (${resultsOf('trips t')}
      WHERE t."orgId" = $orgId AND t."departAt" >= $start AND t."departAt" < $end
        AND ($routeId::uuid IS NULL OR t."routeId" = $routeId) OFFSET 0
    ) result, LATERAL (
      SELECT ("departAt" AT TIME ZONE $timezone)::date AS date,
        date_trunc('minute', "departAt" AT TIME ZONE $timezone)::time AS time
    ) clock
    GROUP BY GROUPING SETS ((date), ("routeId", direction, time)) ORDER BY date`,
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
