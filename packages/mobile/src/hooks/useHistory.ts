// The rider's settled bookings, a month at a time.

import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import {
  bookingsApi,
  type Booking,
} from '@shiftline/shared/contracts/bookings';
import { useApi } from '../context/SessionContext';
import { KEPT_OFFLINE, queryKeys } from '../services/queryKeys';
import { useToday } from './useClock';

const HISTORY_KEY = [...queryKeys.bookings, 'history'];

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

/** Whichever months are on the phone already. It makes no call. */
export const useKnownHistory = (): Booking[] =>
  useQueryClient()
    .getQueriesData<Booking[]>({ queryKey: HISTORY_KEY })
    .flatMap(([, bookings]) => bookings ?? []);
