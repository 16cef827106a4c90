// The rider's current bookings.

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  bookingsApi,
  type Booking,
} from '@shiftline/shared/contracts/bookings';
import { millis } from '@shiftline/shared/rules/time';
import { useApi } from '../context/SessionContext';
import { KEPT_OFFLINE, queryKeys } from '../services/queryKeys';

const LIST_KEY = [...queryKeys.bookings, 'list'];

export function useBookings() {
  const api = useApi();
  return useQuery({
    queryKey: LIST_KEY,
    queryFn: async () => (await api.call(bookingsApi.list)).items,
    meta: KEPT_OFFLINE,
  });
}

/** Shows a booking from a reply at once, ahead of the next read. */
export function useStoreBooking() {
  const client = useQueryClient();
  return useCallback(
    (booking: Booking) => {
      client.setQueryData<Booking[]>(LIST_KEY, list =>
        list
          ?.filter(({ id }) => id !== booking.id)
          .concat(booking)
          .sort((a, b) => millis(a.pickupAt) - millis(b.pickupAt))
      );
    },
    [client]
  );
}
