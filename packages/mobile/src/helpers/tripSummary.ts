// The trip fields that Trip detail needs. A booking has them too, so a booked
// trip opens offline even when the trip itself isn't cached.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { isActive } from '@shiftline/shared/rules/bookings';

export type TripSummary = Pick<
  Trip,
  (keyof Trip & keyof Booking) | 'seatsLeft'
>;

/** Bookings follow every change, while a saved trip may be from before one. */
export const withBookedFacts = (
  trip: Trip,
  { departAt, finishAt, plate, closedStops }: Booking
): Trip => ({ ...trip, departAt, finishAt, plate, closedStops });

export function tripSummaryOf(
  id: string,
  trip: Trip | undefined,
  bookings: readonly Booking[] = []
): TripSummary | undefined {
  const held = bookings.filter(isActive).find(({ tripId }) => tripId === id);
  if (!held) return trip;
  if (trip) return withBookedFacts(trip, held);
  // The seats left aren't known, and aren't shown to someone who has one.
  return { ...held, id, status: held.tripStatus, seatsLeft: 0 };
}
