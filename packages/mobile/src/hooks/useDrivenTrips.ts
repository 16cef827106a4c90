// A driver's trips around today. One whose End is still unsent counts as ended.

import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import { tripsApi, type Trip } from '@shiftline/shared/contracts/trips';
import { addDays, localDate } from '@shiftline/shared/rules/time';
import { useAccount, useApi } from '../context/SessionContext';
import type { DriverAction } from '../services/driverOutbox';
import { KEPT_OFFLINE } from '../services/queryKeys';
import { tripKeys } from '../services/tripCache';

/** Back for a trip that runs past midnight; ahead for days without signal. */
const DAYS_EITHER_SIDE = 2;

async function readAroundToday(api: ApiClient, timezone: string) {
  const today = () => localDate(api.clock.now(), timezone);
  async function readAround(date: string) {
    const from = addDays(date, -DAYS_EITHER_SIDE);
    const to = addDays(date, DAYS_EITHER_SIDE);
    return (await api.call(tripsApi.list, { query: { from, to } })).items;
  }

  const assumed = today();
  const trips = await readAround(assumed);
  // The reply may be the first to show that the phone's own date is wrong.
  return today() === assumed ? trips : readAround(today());
}

function withUnsentEnd(trip: Trip, unsent: readonly DriverAction[]): Trip {
  const end = unsent.find(
    ({ kind, tripId }) => kind === 'end' && tripId === trip.id
  );
  return end ? { ...trip, status: 'completed', endedAt: end.at } : trip;
}

export function useDrivenTrips(unsent: readonly DriverAction[]) {
  const api = useApi();
  const { timezone } = useAccount().organisation;
  // The key leaves the dates out, so that yesterday's copy serves offline.
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    queryKey: tripKeys.driven,
    queryFn: () => readAroundToday(api, timezone),
    select: useCallback(
      (trips: Trip[]) => trips.map(trip => withUnsentEnd(trip, unsent)),
      [unsent]
    ),
    meta: KEPT_OFFLINE,
  });
  return { data, error, refetch, dataUpdatedAt };
}
