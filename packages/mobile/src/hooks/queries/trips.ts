// Trips: a rider's week, a driver's days, and a single trip.

import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { tripsApi, type Trip } from '@shiftline/shared/contracts/trips';
import { addDays, HOUR_MS, localDate } from '@shiftline/shared/rules/time';
import { useAccount, useApi } from '../../context/SessionContext';
import { initialDataFromList } from '../../services/cacheUpdates';
import { tripAfter, type DriverAction } from '../../services/driverOutbox';
import { KEPT_OFFLINE, queryKeys, tripKeys } from '../../services/queryKeys';

const LIST_KEY = [...queryKeys.trips, 'list'];

/** Past days cover a trip that runs past midnight; future days, offline use. */
const DAYS_EITHER_SIDE = 2;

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
    ...initialDataFromList<Trip>(useQueryClient(), LIST_KEY, id),
    gcTime: 0,
  });
}

async function readAroundToday(api: ApiClient, timezone: string) {
  const today = () => localDate(api.clock.now(), timezone);
  async function readAround(date: string) {
    const from = addDays(date, -DAYS_EITHER_SIDE);
    const to = addDays(date, DAYS_EITHER_SIDE);
    return (await api.call(tripsApi.list, { query: { from, to } })).items;
  }

  const assumed = today();
  const trips = await readAround(assumed);
  // The reply corrects the clock, which may change the date.
  return today() === assumed ? trips : readAround(today());
}

/** As they will be once the outbox has been sent. */
export function useDriverTrips(unsent: readonly DriverAction[]) {
  const api = useApi();
  const { timezone } = useAccount().organisation;
  // The key has no dates, so that yesterday's copy can be used offline.
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    queryKey: tripKeys.driven,
    queryFn: () => readAroundToday(api, timezone),
    select: useCallback(
      (trips: Trip[]) => trips.map(trip => unsent.reduce(tripAfter, trip)),
      [unsent]
    ),
    meta: KEPT_OFFLINE,
  });
  return { data, error, refetch, dataUpdatedAt };
}

export const passengersQuery = (api: ApiClient, id: string) =>
  queryOptions({
    queryKey: tripKeys.passengers(id),
    queryFn: async () =>
      (await api.call(boardingApi.passengers, { params: { id } })).items,
    gcTime: HOUR_MS,
    meta: KEPT_OFFLINE,
  });
