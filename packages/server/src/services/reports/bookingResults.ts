// The bookings of some trips, for the bookings and attendance exports.

import type { BookingStatus } from '@shiftline/shared/contracts/bookings';
import type { BookingEntity } from '../../db/entities/Booking';
import { queryRows } from '../../db/sql';
import type { Context } from '../context';
import { idsOf } from '../../lib/collections';
import type { TripResult } from './tripResults';

interface BookingRow extends Pick<
  BookingEntity,
  | 'status'
  | 'source'
  | 'stopName'
  | 'destinationName'
  | 'pickupAt'
  | 'createdAt'
  | 'checkedInAt'
  | 'checkInMethod'
  | 'cancelledAt'
> {
  fullName: string;
  email: string;
  recordedBy: string | null;
}

export interface BookingResult {
  trip: TripResult;
  booking: BookingRow;
}

/** Trip by trip, in the order that riders board. */
export async function readBookingResults(
  ctx: Context,
  trips: TripResult[],
  statuses: readonly BookingStatus[]
): Promise<BookingResult[]> {
  const bookings = await queryRows<BookingRow & { position: number }>(
    ctx.db,
    `SELECT position, seat.*
     FROM unnest($1::uuid[]) WITH ORDINALITY AS wanted(id, position)
     CROSS JOIN LATERAL (
       SELECT b.status, b.source, b."stopName", b."destinationName",
         b."pickupAt", b."createdAt", b."checkedInAt", b."checkInMethod",
         b."cancelledAt", rider.*,
         (SELECT "fullName" FROM users WHERE id = b."checkedInById")
           AS "recordedBy"
       FROM bookings b CROSS JOIN LATERAL (
         SELECT "fullName", email FROM users WHERE id = b."riderId" LIMIT 1
       ) rider
       WHERE b."tripId" = wanted.id AND b.status = ANY($2) OFFSET 0
     ) seat
     ORDER BY position, "pickupAt", "fullName", email, "createdAt"`,
    [idsOf(trips), statuses]
  );
  return bookings.flatMap(booking => {
    const trip = trips[booking.position - 1];
    return trip ? { trip, booking } : [];
  });
}
