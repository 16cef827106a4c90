// The rider's bookings: current, past and usual ones, and booking, moving and
// cancelling. A change fails at once when offline, and is never queued.

import { useIsFocused } from '@react-navigation/native';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import {
  bookingsApi,
  type Booking,
  type SeatChoice,
} from '@shiftline/shared/contracts/bookings';
import { isActive } from '@shiftline/shared/rules/bookings';
import { millis, MINUTE_MS } from '@shiftline/shared/rules/time';
import { useDevice } from '../../context/DeviceContext';
import { useApi } from '../../context/SessionContext';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';
import { useToday } from '../useClock';
import { useNotificationPrompt } from '../useNotificationPrompt';

const LIST_KEY = [...queryKeys.bookings, 'list'];

const HISTORY_KEY = [...queryKeys.bookings, 'history'];

export function useBookings(refetchInterval = MINUTE_MS) {
  const api = useApi();
  return useQuery({
    queryKey: LIST_KEY,
    queryFn: async () => (await api.call(bookingsApi.list)).items,
    refetchInterval,
    meta: KEPT_OFFLINE,
  });
}

/** Puts a booking into the cached list, without waiting for a refetch. */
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

export const historyQuery = (api: ApiClient, month: string) =>
  queryOptions({
    queryKey: [...HISTORY_KEY, month],
    queryFn: async () =>
      (await api.call(bookingsApi.history, { query: { month } })).items,
    refetchInterval: false,
    meta: KEPT_OFFLINE,
  });

/** "2027-01" */
export const useThisMonth = () => useToday().slice(0, 7);

export function useHistory(month: string) {
  const subscribed = useIsFocused();
  return useQuery({ ...historyQuery(useApi(), month), subscribed });
}

/** The months of history that are already cached. Fetches nothing. */
export const useCachedHistory = (): Booking[] =>
  useQueryClient()
    .getQueriesData<Booking[]>({ queryKey: HISTORY_KEY })
    .flatMap(([, bookings]) => bookings ?? []);

function useSeatMutation<Input, Reply>(
  mutationFn: (input: Input) => Promise<Reply>,
  bookingsIn: (reply: Reply) => Booking[],
  onDone?: () => void
) {
  const client = useQueryClient();
  const { haptics } = useDevice();
  const storeBooking = useStoreBooking();
  const askForNotifications = useNotificationPrompt();

  return useMutation({
    mutationFn,
    onSuccess(reply) {
      const bookings = bookingsIn(reply);
      bookings.forEach(storeBooking);
      onDone?.();
      if (!bookings.some(isActive)) return;
      haptics.buzz('success');
      void askForNotifications();
    },
    // Also after a failure: the trip may be full, or only the reply was lost.
    onSettled() {
      void client.invalidateQueries({ queryKey: queryKeys.trips });
      void client.invalidateQueries({ queryKey: queryKeys.bookings });
    },
  });
}

/** With `held`, moves that booking. If the move fails, the booking is kept. */
export function useBookSeat() {
  const api = useApi();
  return useSeatMutation(
    ({ seat, held }: { seat: SeatChoice; held?: Booking }) =>
      held
        ? api.call(bookingsApi.change, { params: { id: held.id }, body: seat })
        : api.call(bookingsApi.create, { body: seat }),
    booking => [booking]
  );
}

export function useBookSeats() {
  const api = useApi();
  return useSeatMutation(
    async (items: SeatChoice[]) =>
      (await api.call(bookingsApi.createMany, { body: { items } })).items,
    outcomes => outcomes.flatMap(({ booking }) => booking ?? [])
  );
}

export function useCancelBooking(onDone: () => void) {
  const api = useApi();
  return useSeatMutation(
    (id: string) => api.call(bookingsApi.cancel, { params: { id } }),
    booking => [booking],
    onDone
  );
}

export function useUsualWeek() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.bookings, 'usual'],
    queryFn: async () => (await api.call(bookingsApi.usualWeek)).items,
    refetchInterval: false,
    subscribed: useIsFocused(),
  });
}
