// A scan's two statements. They are prepared because a whole shift scans at once.

import {
  bookingSchema,
  bookingStatusSchema,
} from '@shiftline/shared/contracts/bookings';
import { idSchema } from '@shiftline/shared/contracts/fields';
import { tripStatusSchema } from '@shiftline/shared/contracts/trips';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { z } from 'zod';
import { statement } from '../../db/statement';
import { selectBookings } from '../bookings/bookings.sql';

export const selectScannedTrip = statement({
  name: 'scanned-trip',
  params: ['orgId', 'tripId', 'riderId'],
  row: z.object({
    id: idSchema,
    orgId: idSchema,
    driverId: idSchema,
    status: tripStatusSchema,
    qrVersion: z.number(),
    qrSecret: z.string(),
    bookingId: idSchema.nullable(),
    bookingStatus: bookingStatusSchema.nullable(),
    fullName: z.string(),
  }),
  text: `
    SELECT t.id, t."orgId", t."driverId", t.status, t."qrVersion", t."qrSecret",
      b.id AS "bookingId", b.status AS "bookingStatus",
      (SELECT "fullName" FROM users WHERE id = $riderId)
    FROM trips t
    LEFT JOIN bookings b ON b."tripId" = t.id AND b."riderId" = $riderId
      AND b."shiftDate" = t."shiftDate" AND b.direction = t.direction AND ${isActiveSql('b')}
    WHERE t."orgId" = $orgId AND t.id = $tripId`,
});

// Ending the trip updates the same row under the same condition, so only one wins.
export const markScanned = statement({
  name: 'mark-scanned',
  params: ['bookingId', 'tripId', 'now'],
  row: bookingSchema,
  text: `
    WITH scanned AS (
      UPDATE bookings SET status = 'attended', "checkedInAt" = $now,
        "checkInMethod" = 'scan', "checkedInById" = "riderId"
      WHERE id = $bookingId AND "tripId" = $tripId AND status = 'booked' RETURNING *
    ) ${selectBookings('scanned')}`,
});
