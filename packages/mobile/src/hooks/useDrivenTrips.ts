// A driver's trips around today. One whose End is still unsent counts as ended.

import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { tripsApi, type Trip } from '@shiftline/shared/contracts/trips';
import { addDays } from '@shiftline/shared/rules/time';
import { useApi } from '../context/SessionContext';
import type { DriverAction } from '../services/driverOutbox';
import { KEPT_OFFLINE } from '../services/queryKeys';
import { tripKeys } from '../services/tripCache';
import { useToday } from './useClock';

/** Back for a trip that runs past midnight; ahead for days without signal. */
const DAYS_EITHER_SIDE = 2;

function withUnsentEnd(trip: Trip, unsent: readonly DriverAction[]): Trip {
  const end = unsent.find(
    ({ kind, tripId }) => kind === 'end' && tripId === trip.id
  );
  return end ? { ...trip, status: 'completed', endedAt: end.at } : trip;
}

export function useDrivenTrips(unsent: readonly DriverAction[]) {
  const api = useApi();
  const today = useToday();
  const query = {
    from: addDays(today, -DAYS_EITHER_SIDE),
    to: addDays(today, DAYS_EITHER_SIDE),
  };
  // The key leaves the dates out, so that yesterday's copy serves offline.
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    queryKey: tripKeys.driven,
    queryFn: async () => (await api.call(tripsApi.list, { query })).items,
    select: useCallback(
      (trips: Trip[]) => trips.map(trip => withUnsentEnd(trip, unsent)),
      [unsent]
    ),
    meta: KEPT_OFFLINE,
  });
  return { data, error, refetch, dataUpdatedAt };
}
