// A scan's two statements. They are prepared because a whole shift scans at once.

import {
  bookingSchema,
  bookingStatusSchema,
  checkInMethodSchema,
} from '@shiftline/shared/contracts/bookings';
import { idSchema } from '@shiftline/shared/contracts/fields';
import { tripStatusSchema } from '@shiftline/shared/contracts/trips';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { z } from 'zod';
import { statement } from '../../db/statement';
import { callerCheck } from '../activeSession.sql';
import { selectBookings } from '../bookings/bookings.sql';

/** A driver sees this only where the name alone is ambiguous. */
export const namesakeHint = (user: string) => `(
  SELECT coalesce(${user}."staffNumber", split_part(${user}.email, '@', 1)) FROM users namesake
  WHERE namesake."orgId" = ${user}."orgId" AND namesake."fullName" = ${user}."fullName"
    AND namesake.id <> ${user}.id AND namesake.active LIMIT 1
) AS "namesakeHint"`;

/** No row for a rider whose sign-in has ended. */
export const selectScannedTrip = statement({
  name: 'scanned-trip',
  params: ['orgId', 'tripId', ...callerCheck.params],
  row: z.object({
    id: idSchema,
    orgId: idSchema,
    driverId: idSchema,
    status: tripStatusSchema,
    qrVersion: z.number(),
    qrSecret: z.string(),
    bookingId: idSchema.nullable(),
    bookingStatus: bookingStatusSchema.nullable(),
    checkInMethod: checkInMethodSchema.nullable(),
    fullName: z.string(),
    namesakeHint: z.string().nullable(),
  }),
  text: `
    SELECT t.id, t."orgId", t."driverId", t.status, t."qrVersion", t."qrSecret",
      b.id AS "bookingId", b.status AS "bookingStatus", b."checkInMethod",
      rider."fullName", ${namesakeHint('rider')}
    FROM trips t JOIN users rider ON rider.id = $callerId
    LEFT JOIN bookings b ON b."tripId" = t.id AND b."riderId" = $callerId
      AND b."shiftDate" = t."shiftDate" AND b.direction = t.direction AND ${isActiveSql('b')}
    WHERE t."orgId" = $orgId AND t.id = $tripId AND ${callerCheck.condition}`,
});

// Ending the trip also updates booked rows, so only one of the two wins. A scan
// replaces a driver's tick, which the driver could otherwise undo.
export const markScanned = statement({
  name: 'mark-scanned',
  params: ['bookingId', 'tripId', 'now'],
  row: bookingSchema,
  text: `
    WITH scanned AS (
      UPDATE bookings SET status = 'attended', "checkedInAt" = $now,
        "checkInMethod" = 'scan', "checkedInById" = "riderId"
      WHERE id = $bookingId AND "tripId" = $tripId AND (
        "checkInMethod" = 'driver' OR "checkInMethod" IS NULL
      ) AND ${isActiveSql('bookings')} RETURNING *
    ) ${selectBookings('scanned')}`,
});
