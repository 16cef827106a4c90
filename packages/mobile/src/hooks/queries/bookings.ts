// The rider's bookings: current and past ones, and booking, moving and
// cancelling. A change fails at once when offline, and is never queued.

import { useIsFocused } from '@react-navigation/native';
import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import { ApiError } from '@shiftline/shared/client/apiError';
import {
  bookingsApi,
  type Booking,
  type SeatChoice,
} from '@shiftline/shared/contracts/bookings';
import { changedSince } from '@shiftline/shared/rules/bookingOptions';
import { isActive } from '@shiftline/shared/rules/bookings';
import { millis, MINUTE_MS } from '@shiftline/shared/rules/time';
import { useDevice } from '../../context/DeviceContext';
import { useApi } from '../../context/SessionContext';
import { UnconfirmedError } from '../../helpers/errors';
import { i18n } from '../../i18n/i18n';
import { refresh } from '../../services/cacheUpdates';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';
import { findPlaced, placeSeat } from '../../services/seatChanges';
import { useToday } from '../useClock';
import { useFormat } from '../useFormat';
import { useNotificationPrompt } from '../useNotificationPrompt';
import { useConfirmedCall, type Change } from './confirmedCall';

const LIST_KEY = [...queryKeys.bookings, 'list'];

const HISTORY_KEY = [...queryKeys.bookings, 'history'];

const UNCONFIRMED_KEY = ['unconfirmedAt'];

export const readBookings = async (api: ApiClient) =>
  (await api.call(bookingsApi.list)).items;

export const bookingsQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: LIST_KEY,
    queryFn: () => readBookings(api),
    meta: KEPT_OFFLINE,
  });

export function useBookings(refetchInterval = MINUTE_MS) {
  return useQuery({ ...bookingsQuery(useApi()), refetchInterval });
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

/** Whether a change may have been made since the seats were last read. */
export function useHasUnconfirmedChange(readAt: number): boolean {
  const { data: changedAt = 0 } = useQuery<number>({
    queryKey: UNCONFIRMED_KEY,
    queryFn: skipToken,
    meta: KEPT_OFFLINE,
  });
  return changedAt > readAt;
}

interface ChangeOfSeats<Reply> extends Change<Reply> {
  /** The seats that it moves or gives up, as the rider saw them. */
  shown: Booking[];
}

export function useSeatMutation<Input, Reply>(
  changeOf: (input: Input) => ChangeOfSeats<Reply>,
  bookingsIn: (reply: Reply) => Booking[],
  onDone?: () => void
) {
  const api = useApi();
  const client = useQueryClient();
  const format = useFormat();
  const { haptics } = useDevice();
  const confirmed = useConfirmedCall();
  const storeBooking = useStoreBooking();
  const askForNotifications = useNotificationPrompt();

  // A seat keeps its id when another phone switches it, and no event says so.
  async function refuseIfChanged(shown: Booking[]) {
    if (shown.length === 0) return;
    const bookings = await readBookings(api);
    const [changed] = shown.flatMap(seat => changedSince(seat, bookings) ?? []);
    if (changed)
      throw new ApiError(409, {
        code: 'superseded',
        message: i18n.t('booking.done.outdated', {
          seat: format.seat(changed),
        }),
      });
  }

  return useMutation({
    async mutationFn(input: Input) {
      const change = changeOf(input);
      await refuseIfChanged(change.shown);
      return confirmed(change);
    },
    onSuccess(reply) {
      const bookings = bookingsIn(reply);
      bookings.forEach(storeBooking);
      onDone?.();
      if (!bookings.some(isActive)) return;
      haptics.buzz('success');
      void askForNotifications();
    },
    // Also after a failure: the trip may be full.
    onSettled(_, error) {
      if (error instanceof UnconfirmedError)
        client.setQueryData(UNCONFIRMED_KEY, Date.now());
      refresh(client, queryKeys.trips, queryKeys.bookings);
    },
  });
}

interface SeatChange extends Pick<Change<Booking>, 'describe'> {
  seat: SeatChoice;
  /** The booking to move. If the move fails, it is kept. */
  held?: Booking;
}

export function useBookSeat() {
  const api = useApi();
  return useSeatMutation(
    ({ seat, held, describe }: SeatChange) => ({
      shown: held ? [held] : [],
      send: () => placeSeat(api, seat, held),
      check: async () => findPlaced(await readBookings(api), seat),
      describe,
    }),
    booking => [booking]
  );
}

export function useCancelBooking(onDone: () => void) {
  const api = useApi();
  return useSeatMutation(
    (held: Booking) => ({
      shown: [held],
      send: () => api.call(bookingsApi.cancel, { params: { id: held.id } }),
      check: async () =>
        (await readBookings(api)).find(
          booking => booking.id === held.id && booking.status === 'cancelled'
        ),
      describe: () => i18n.t('booking.cancel.done'),
    }),
    booking => [booking],
    onDone
  );
}
