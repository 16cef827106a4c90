// The week's trips: those on a rider's routes, or a driver's own.

import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import { tripsApi, type Trip } from '@shiftline/shared/contracts/trips';
import { useApi } from '../context/SessionContext';
import { startFromList } from '../services/freshness';
import { KEPT_OFFLINE, queryKeys } from '../services/queryKeys';

const LIST_KEY = [...queryKeys.trips, 'list'];

export const weekTripsQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: LIST_KEY,
    queryFn: async () => (await api.call(tripsApi.list, { query: {} })).items,
    meta: KEPT_OFFLINE,
  });

/** A screen that is out of sight passes false, and stops polling. */
export function useTrips(subscribed = true) {
  return useQuery({ ...weekTripsQuery(useApi()), subscribed });
}

/** Starts from the list's copy, so it opens at once and without signal. */
export function useTrip(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.trips, id],
    queryFn: () => api.call(tripsApi.get, { params: { id } }),
    ...startFromList<Trip>(useQueryClient(), LIST_KEY, id),
    gcTime: 0,
  });
}
