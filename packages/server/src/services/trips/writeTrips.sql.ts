// Writes trips, and checks what is about to be written. These are SQL because
// each works on a set: up to every trip of every timetable.

import { overlapSchema } from '@shiftline/shared/contracts/admin/trips';
import { idSchema } from '@shiftline/shared/contracts/fields';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { z } from 'zod';
import { statement } from '../../db/statement';
import { runningTime, stopsOfRouteSql } from '../network/stops.sql';

/** A timetable's date that has its trip already is skipped. */
export const insertTripDrafts = statement({
  params: ['orgId', 'drafts'],
  row: z.object({ id: idSchema, driverId: idSchema }),
  text: `
    INSERT INTO trips ("routeId", "vehicleId", "driverId", "departAt", "shiftDate",
      "timetableId", "timetableDate", "qrSecret", "orgId", direction, "routeName",
      plate, capacity, operator, "finishAt", "firstStopMin")
    SELECT draft.*, route."orgId", route.direction, route.name, vehicle.plate,
      vehicle.capacity, vehicle.operator, draft."departAt" + ${runningTime('route.id')},
      (SELECT min("offsetMin") FROM ${stopsOfRouteSql('route.id')})
    FROM json_to_recordset($drafts) AS draft("routeId" uuid, "vehicleId" uuid,
      "driverId" uuid, "departAt" timestamptz, "shiftDate" date, "timetableId" uuid,
      "timetableDate" date, "qrSecret" text)
    JOIN routes route ON route.id = draft."routeId"
    JOIN vehicles vehicle ON vehicle.id = draft."vehicleId"
    WHERE route."orgId" = $orgId AND route."archivedAt" IS NULL
    FOR SHARE OF route, vehicle
    ON CONFLICT ("timetableId", "timetableDate") DO NOTHING
    RETURNING id, "driverId"`,
});

const NEXT_TERMS = `json_to_recordset($terms) AS next(id uuid, pinned text[],
  "departAt" timestamptz, "shiftDate" date, "driverId" uuid, "vehicleId" uuid)`;

export const updateTripTerms = statement({
  params: ['terms', 'now'],
  text: `
    UPDATE trips t SET "departAt" = next."departAt", "shiftDate" = next."shiftDate",
      "driverId" = next."driverId", "vehicleId" = vehicle.id, pinned = next.pinned,
      plate = vehicle.plate, capacity = vehicle.capacity, operator = vehicle.operator,
      "routeName" = (SELECT name FROM routes WHERE id = t."routeId"),
      "qrVersion" = "qrVersion" + (t."driverId" <> next."driverId")::int,
      "relievedAt" = "relievedAt" || CASE
        WHEN t.status = 'started' AND t."driverId" <> next."driverId"
        THEN jsonb_build_object(t."driverId", $now::text) ELSE '{}' END
    FROM ${NEXT_TERMS} JOIN vehicles vehicle ON vehicle.id = next."vehicleId"
    WHERE t.id = next.id`,
});

const clashSchema = z.object({
  tripId: idSchema,
  bookingId: idSchema,
  fullName: z.string(),
});

/** Those who booked last, and aren't on board, are the ones left over. */
export const selectSeatless = statement({
  params: ['terms'],
  row: clashSchema,
  text: `
    SELECT "tripId", "bookingId", "fullName" FROM (
      SELECT b."tripId", b.id AS "bookingId", rider."fullName", vehicle.capacity,
        row_number() OVER (PARTITION BY b."tripId"
          ORDER BY b.status = 'booked', b."createdAt", "fullName", "staffNumber", email) AS seat
      FROM ${NEXT_TERMS}
      JOIN vehicles vehicle ON vehicle.id = next."vehicleId"
      JOIN trips t ON t.id = next.id AND t."seatsTaken" > vehicle.capacity
      JOIN bookings b ON b."tripId" = next.id AND b.status <> 'cancelled'
      JOIN users rider ON rider.id = b."riderId"
    ) seated WHERE seat > capacity ORDER BY "fullName"`,
});

export const selectDoubleBooked = statement({
  params: ['terms'],
  row: clashSchema,
  text: `
    WITH revised AS MATERIALIZED (
      SELECT next.* FROM ${NEXT_TERMS}
      JOIN trips t ON t.id = next.id AND t."shiftDate" <> next."shiftDate"
    )
    SELECT b."tripId", b.id AS "bookingId", rider."fullName"
    FROM revised
    JOIN bookings b ON b."tripId" = revised.id
    JOIN bookings other ON other."riderId" = b."riderId"
      AND other."shiftDate" = revised."shiftDate" AND other.direction = b.direction
    JOIN users rider ON rider.id = b."riderId"
    WHERE ${isActiveSql('b')} AND ${isActiveSql('other')}
      AND other."tripId" NOT IN (SELECT id FROM revised)
    ORDER BY rider."fullName"`,
});

/** The first five trips that need the driver or the bus at those departures. */
export const selectOverlaps = statement({
  params: [
    'orgId',
    'routeId',
    'vehicleId',
    'driverId',
    'departures',
    'exceptTripIds',
  ],
  row: overlapSchema.extend({ departAt: z.date(), finishAt: z.date() }),
  text: `
    SELECT DISTINCT trip.id AS "tripId", trip."routeName", trip."departAt", trip."finishAt",
      driver."fullName" AS "driverName",
      CASE trip."vehicleId" WHEN $vehicleId THEN trip.plate END AS plate
    FROM unnest($departures::timestamptz[]) AS draft("departAt")
    JOIN trips trip ON (trip."vehicleId" = $vehicleId OR trip."driverId" = $driverId)
      AND trip."departAt" > draft."departAt" - interval '24 hours'
      AND trip."departAt" < draft."departAt" + ${runningTime('$routeId')}
      AND trip."finishAt" > draft."departAt"
    LEFT JOIN users driver ON driver.id = trip."driverId" AND driver.id = $driverId
    WHERE trip."orgId" = $orgId AND trip.status IN ('scheduled', 'started')
      AND trip.id <> ALL($exceptTripIds)
    ORDER BY trip."departAt" LIMIT 5`,
});
