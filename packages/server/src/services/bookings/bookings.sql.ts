// Bookings' statements, apart from placing them.

import { bookingSchema } from '@shiftline/shared/contracts/bookings';
import { idSchema } from '@shiftline/shared/contracts/fields';
import {
  closedStopSql,
  pinSql,
  stopsOfTripSql,
} from '@shiftline/shared/rules/closedStops';
import { z } from 'zod';
import { isoText, statement } from '../../db/statement';

/** Selects when the bus of ended trip `t` left the stop of booking `b`. */
const BUS_LEFT_AT = `CASE WHEN t.status = 'completed' THEN (
  SELECT ${isoText('visit', 'leftAt')} FROM trip_stop_times visit
  WHERE visit."tripId" = t.id AND visit."stopId" = b."stopId") END`;

/** Selects Bookings from `source`: the table, or rows that a CTE returns. */
export const selectBookings = (source: string) => `
  SELECT b.id, b."tripId", b."riderId", b.status, b.source, b."checkInMethod",
    b."stopId", b."stopName", b."usualStopId", b."usualDropOffId", t."closedStops",
    ${pinSql('t', 's', 'lat')} AS "stopLat", ${pinSql('t', 's', 'lng')} AS "stopLng",
    b."meetingPoint", b."dropOffStopId", b."destinationName", b.direction,
    b."shiftDate", b."cancelCause", t."routeId", t."routeName", t.plate,
        t."relievedPlates", b.excused, t."cutShort", t.problem, ${BUS_LEFT_AT} AS "busLeftAt",
    t.status AS "tripStatus", t."firstStopMin", ${isoText('t', 'departAt', 'finishAt')},
    ${isoText('b', 'createdAt', 'checkedInAt', 'pickupAt', 'arriveAt')}
  FROM ${source} b JOIN stops s ON s.id = b."stopId" JOIN trips t ON t.id = b."tripId"`;

// These two are prepared: every booking and every opening of the app reads one.
export const selectBookingsById = statement({
  name: 'bookings-by-id',
  params: ['orgId', 'ids'],
  row: bookingSchema,
  // The subquery hides the list's length, so one cached plan serves every call.
  text: `${selectBookings('bookings')}
    WHERE b."orgId" = $orgId AND b.id = ANY((SELECT $ids::uuid[])::uuid[])`,
});

export const selectOwnBookings = statement({
  name: 'own-bookings',
  params: ['orgId', 'id', 'from', 'until'],
  row: bookingSchema,
  text: `${selectBookings('bookings')}
    WHERE b."orgId" = $orgId AND b."riderId" = $id
      AND b."pickupAt" >= $from AND b."pickupAt" < $until
    ORDER BY b."pickupAt", b."createdAt" DESC`,
});

const beforeAndAfter = <Value extends z.ZodType>(value: Value) =>
  z.tuple([value, value]);

/** A write over a set: each trip's closed stops, and the seats that move. */
export const updateTripStops = statement({
  params: ['trips', 'seats'],
  text: `
    WITH closed AS (
      UPDATE trips SET "closedStops" = next."closedStops"
      FROM json_populate_recordset(NULL::trips, $trips) next WHERE trips.id = next.id
    )
    UPDATE bookings b SET "stopId" = next."stopId", "usualStopId" = next."usualStopId",
      "dropOffStopId" = next."dropOffStopId", "usualDropOffId" = next."usualDropOffId",
      -- updateTripTimes copies the rest, but leaves out riders who are on board.
      "destinationName" = next."destinationName", "arriveAt" = next."arriveAt"
    FROM json_populate_recordset(NULL::bookings, $seats) next WHERE b.id = next.id`,
});

const copiedColumns = (table: string) =>
  ['stopName', 'meetingPoint', 'pickupAt', 'destinationName', 'arriveAt']
    .map(column => `${table}"${column}"`)
    .join(', ');

const COPIED_VALUES = `stop.name,
  coalesce(${closedStopSql('trip', 'stop.id', 'meetingPoint')}, stop."meetingPoint"),
  trip."departAt" + stop."offsetMin" * interval '1 min', destination.name,
  trip."departAt" + destination."offsetMin" * interval '1 min'`;

/** A write over a set: many trips, and those of their seats that change. */
export const updateTripTimes = statement({
  params: ['orgId', 'tripIds'],
  row: z.object({
    bookingId: idSchema,
    riderId: idSchema,
    tripId: idSchema,
    pickupAt: beforeAndAfter(z.date()),
    stop: beforeAndAfter(z.string()),
    meetingPoint: beforeAndAfter(z.string().nullable()),
    dropOff: beforeAndAfter(z.string()),
  }),
  text: `
    WITH trip AS (
      UPDATE trips SET revision = revision + 1,
        "firstStopMin" = (SELECT min("offsetMin") FROM ${stopsOfTripSql('trips')}),
        "finishAt" = "departAt" + (
          SELECT max("offsetMin") * interval '1 min' FROM ${stopsOfTripSql('trips')})
      WHERE "orgId" = $orgId AND id = ANY($tripIds) AND status IN ('scheduled', 'started')
      RETURNING id, "departAt", "closedStops", (
        SELECT id FROM ${stopsOfTripSql('trips')} ORDER BY seq DESC LIMIT 1
      ) AS "lastStopId"
    )
    UPDATE bookings b SET (${copiedColumns('')}) = (${COPIED_VALUES})
    FROM trip
    JOIN bookings was ON was."tripId" = trip.id
    JOIN stops stop ON stop.id = was."stopId"
    JOIN stops destination ON destination.id = coalesce(was."dropOffStopId", trip."lastStopId")
    WHERE b.id = was.id AND b.status = 'booked'
      AND (${copiedColumns('was.')}) IS DISTINCT FROM (${COPIED_VALUES})
    RETURNING b.id AS "bookingId", b."riderId", b."tripId",
      ARRAY[was."pickupAt", b."pickupAt"] AS "pickupAt",
      ARRAY[was."stopName", b."stopName"] AS stop,
      ARRAY[was."meetingPoint", b."meetingPoint"] AS "meetingPoint",
      ARRAY[was."destinationName", b."destinationName"] AS "dropOff"`,
});
