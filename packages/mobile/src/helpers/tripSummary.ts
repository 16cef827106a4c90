// The trip fields that Trip detail needs. A booking has them too, so a booked
// trip opens offline even when the trip itself isn't cached.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { isActive } from '@shiftline/shared/rules/bookings';

export type TripSummary = Pick<
  Trip,
  (keyof Trip & keyof Booking) | 'seatsLeft'
>;

export function bookedTripSummary(
  id: string,
  bookings: readonly Booking[] = []
): TripSummary | undefined {
  const held = bookings.filter(isActive).find(({ tripId }) => tripId === id);
  // The seats left aren't known, and aren't shown to someone who has one.
  return held && { ...held, id, status: held.tripStatus, seatsLeft: 0 };
}
