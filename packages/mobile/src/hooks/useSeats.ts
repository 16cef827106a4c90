// Taking, moving and giving up seats. None of it waits for a signal to return.

import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  bookingsApi,
  type Booking,
  type SeatChoice,
} from '@shiftline/shared/contracts/bookings';
import { isActive } from '@shiftline/shared/rules/bookings';
import { useDevice } from '../context/DeviceContext';
import { useApi } from '../context/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { useStoreBooking } from './useBookings';
import { useNotificationPrompt } from './useNotificationPrompt';

function useSeatMutation<Input, Reply>(
  mutationFn: (input: Input) => Promise<Reply>,
  bookingsIn: (reply: Reply) => Booking[],
  onDone?: () => void
) {
  const client = useQueryClient();
  const { haptics } = useDevice();
  const storeBooking = useStoreBooking();
  const offerNotifications = useNotificationPrompt();

  return useMutation({
    mutationFn,
    onSuccess(reply) {
      const bookings = bookingsIn(reply);
      bookings.forEach(storeBooking);
      onDone?.();
      if (!bookings.some(isActive)) return;
      haptics.buzz('success');
      void offerNotifications();
    },
    // After a failure too: the trip filled up, or only the reply was lost.
    onSettled() {
      void client.invalidateQueries({ queryKey: queryKeys.trips });
      void client.invalidateQueries({ queryKey: queryKeys.bookings });
    },
  });
}

/** With `held`, that seat moves in one step, and stays if it can't. */
export function useTakeSeat() {
  const api = useApi();
  return useSeatMutation(
    ({ seat, held }: { seat: SeatChoice; held?: Booking }) =>
      held
        ? api.call(bookingsApi.change, { params: { id: held.id }, body: seat })
        : api.call(bookingsApi.create, { body: seat }),
    booking => [booking]
  );
}

export function useTakeSeats() {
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
