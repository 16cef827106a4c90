// A rider's scan: one read, one write, then the driver's tick.

import type { QrPayload } from '@shiftline/shared/contracts/boarding';
import type {
  Booking,
  BookingStatus,
} from '@shiftline/shared/contracts/bookings';
import type { TripStatus } from '@shiftline/shared/contracts/trips';
import { prepared } from '../../db/sql';
import { conflict } from '../../lib/refusal';
import { selectBookings } from '../bookings/bookings.sql';
import type { Caller, Context } from '../context';
import { publishAttendance } from './passengers';
import { isCodeGood, type QrKey } from './qrCodes';

interface ScannedTrip extends QrKey {
  orgId: string;
  driverId: string;
  status: TripStatus;
  bookingId: string | null;
  bookingStatus: BookingStatus | null;
  fullName: string;
}

const selectScannedTrip = prepared<ScannedTrip>(
  'scanned-trip',
  `SELECT t.id, t."orgId", t."driverId", t.status, t."qrVersion", t."qrSecret",
     b.id AS "bookingId", b.status AS "bookingStatus",
     (SELECT "fullName" FROM users WHERE id = $3)
   FROM trips t
   LEFT JOIN bookings b ON b."tripId" = t.id AND b."riderId" = $3
     AND b."shiftDate" = t."shiftDate" AND b.direction = t.direction
     AND b.status IN ('booked', 'attended')
   WHERE t."orgId" = $1 AND t.id = $2`
);

// End changes the same row under the same condition, so only one of them can.
const markScanned = prepared<Booking>(
  'mark-scanned',
  `WITH scanned AS (
     UPDATE bookings SET status = 'attended', "checkedInAt" = $3,
       "checkInMethod" = 'scan', "checkedInById" = "riderId"
     WHERE id = $1 AND "tripId" = $2 AND status = 'booked' RETURNING *
   ) ${selectBookings('scanned')}`
);

export async function checkIn(
  ctx: Context,
  rider: Caller,
  code: QrPayload
): Promise<Booking> {
  const { db } = ctx;
  const now = ctx.clock.now();
  const [trip] = await selectScannedTrip(db, [
    rider.orgId,
    code.tripId,
    rider.id,
  ]);

  if (!trip) throw conflict('not_booked.scan');
  if (trip.status !== 'started') throw conflict('trip_not_started');
  if (!isCodeGood(trip, code, now)) throw conflict('code_expired');
  if (trip.bookingStatus === 'attended') throw conflict('already_checked_in');
  if (trip.bookingStatus !== 'booked') throw conflict('not_booked.scan');

  const [booking] = await markScanned(db, [trip.bookingId, trip.id, now]);
  // Something else reached the booking first. The checks will now say what.
  if (!booking) return checkIn(ctx, rider, code);

  publishAttendance(ctx, trip, {
    bookingId: booking.id,
    riderId: rider.id,
    fullName: trip.fullName,
    stopId: booking.stopId,
    dropOffStopId: booking.dropOffStopId,
    status: booking.status,
    checkedInAt: booking.checkedInAt,
    checkInMethod: booking.checkInMethod,
  });
  return booking;
}
