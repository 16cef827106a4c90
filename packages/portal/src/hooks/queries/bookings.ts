// Changes that admins make to riders' bookings.

import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import { countOf } from '@shiftline/shared/rules/counts';
import { useApiMutation } from './api';

/** One call, so that all seats are released or none, and a rider is told once. */
export function useReleaseSeats(
  seats: { bookingId: string; tripId: string }[]
) {
  const bookingIds = seats.map(({ bookingId }) => bookingId);
  const fromTripIds = [...new Set(seats.map(({ tripId }) => tripId))];
  const release = useApiMutation(adminBookingsApi.release, {
    toast: `${countOf(seats.length, 'seat')} released`,
  });
  return () => release.mutateAsync({ body: { bookingIds, fromTripIds } });
}
