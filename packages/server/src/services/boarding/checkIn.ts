// Checks a rider in with a scanned code, and tells the driver.

import type { QrPayload } from '@shiftline/shared/contracts/boarding';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { conflict } from '../../lib/refusal';
import type { Caller, Context } from '../context';
import { markScanned, selectScannedTrip } from './checkIn.sql';
import { publishAttendance } from './passengers';
import { isCodeGood } from './qrCodes';

export async function checkIn(
  ctx: Context,
  rider: Caller,
  code: QrPayload
): Promise<Booking> {
  const { db } = ctx;
  const now = ctx.clock.now();
  const { tripId } = code;
  const { orgId, id: riderId } = rider;
  const [trip] = await selectScannedTrip(db, { orgId, tripId, riderId });

  if (!trip) throw conflict('not_booked.scan');
  if (trip.status !== 'started') throw conflict('trip_not_started');
  if (!isCodeGood(trip, code, ctx.call?.arrivedAt ?? now))
    throw conflict('code_expired');
  if (trip.bookingStatus === 'attended') throw conflict('already_checked_in');
  if (trip.bookingStatus !== 'booked') throw conflict('not_booked.scan');

  const { bookingId } = trip;
  const [booking] = await markScanned(db, { bookingId, tripId, now });
  // The booking changed since it was read. Reading again finds the right refusal.
  if (!booking) return checkIn(ctx, rider, code);

  publishAttendance(ctx, trip, {
    bookingId: booking.id,
    riderId,
    fullName: trip.fullName,
    stopId: booking.stopId,
    dropOffStopId: booking.dropOffStopId,
    status: booking.status,
    checkedInAt: booking.checkedInAt,
    checkInMethod: booking.checkInMethod,
  });
  return booking;
}
