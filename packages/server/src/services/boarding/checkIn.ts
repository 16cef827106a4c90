// Checks a rider in with a scanned code, and tells the driver.

import type {
  QrPayload,
  ScanCause,
} from '@shiftline/shared/contracts/boarding';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { conflict } from '../../lib/refusal';
import { callerCheck } from '../activeSession.sql';
import type { Caller, Context } from '../context';
import { markScanned, selectScannedTrip } from './checkIn.sql';
import { publishAttendance } from './passengers';
import { isCodeGood } from './qrCodes';
import { askDriver } from './walkOns';

const because = (cause: ScanCause | undefined) => ({
  details: cause && { cause },
});

export async function checkIn(
  ctx: Context,
  rider: Caller,
  code: QrPayload
): Promise<Booking> {
  const { db } = ctx;
  const now = ctx.clock.now();
  const { tripId } = code;
  const [trip] = await selectScannedTrip(db, {
    tripId,
    orgId: rider.orgId,
    ...callerCheck.valuesFor(rider),
  });

  if (!trip) throw conflict('not_booked.scan');
  if (trip.status === 'scheduled') throw conflict('trip_not_started');
  if (trip.status !== 'started')
    throw conflict('trip_not_started').with(because('trip_over'));
  if (!isCodeGood(trip, code, ctx.call?.arrivedAt ?? now))
    throw conflict('code_expired');

  const wasOnBoard = trip.bookingStatus === 'attended';
  if (wasOnBoard && trip.checkInMethod !== 'driver')
    throw conflict('already_checked_in');
  if (!wasOnBoard && (!trip.bookingId || trip.checkInMethod)) {
    const cause = trip.bookingId
      ? 'admin_decided'
      : await askDriver(ctx, rider, tripId);
    throw conflict('not_booked.scan').with(because(cause));
  }

  const { bookingId } = trip;
  const [booking] = await markScanned(db, { bookingId, tripId, now });
  // The booking changed since it was read. Reading again finds the right refusal.
  if (!booking) return checkIn(ctx, rider, code);

  publishAttendance(ctx, trip, {
    bookingId: booking.id,
    riderId: rider.id,
    fullName: trip.fullName,
    namesakeHint: trip.namesakeHint,
    stopId: booking.stopId,
    dropOffStopId: booking.dropOffStopId,
    status: booking.status,
    checkedInAt: booking.checkedInAt,
    checkInMethod: booking.checkInMethod,
  });
  if (wasOnBoard) throw conflict('already_checked_in');
  return booking;
}
