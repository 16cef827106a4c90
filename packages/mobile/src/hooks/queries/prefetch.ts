// Prefetches what a rider or a driver may need without signal.

import type { Trip } from '@shiftline/shared/contracts/trips';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { isOpenStatus } from '@shiftline/shared/rules/trips';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useApi } from '../../context/SessionContext';
import { historyQuery, useBookings, useThisMonth } from './bookings';
import { routeQuery, useMyRoutes } from './routes';
import { passengersQuery, weekTripsQuery } from './trips';

const REFETCH_AFTER_MS = 10 * MINUTE_MS;

// This data isn't on screen, so events don't refetch a recent copy.
const PREFETCH_OPTIONS = {
  enabled: ({ state }: { state: { dataUpdatedAt: number } }) =>
    Math.abs(Date.now() - state.dataUpdatedAt) > REFETCH_AFTER_MS,
  refetchInterval: false as const,
  notifyOnChangeProps: [],
};

/** An admin or a shift sheet can seat a rider on a route that isn't theirs. */
function useOtherRouteIds(): string[] {
  const { data: mine } = useMyRoutes();
  const booked = new Set(useBookings().data?.map(({ routeId }) => routeId));
  return [...booked].filter(id => mine?.every(route => route.id !== id));
}

/** The stops and passengers of each trip that a driver has still to run. */
export function useDriverPrefetch(trips: Trip[]) {
  const api = useApi();
  const coming = trips.filter(({ status }) => isOpenStatus(status));
  const routeIds = new Set(coming.map(({ routeId }) => routeId));
  const queries = [
    ...[...routeIds].map(id => routeQuery(api, id)),
    ...coming.map(({ id }) => passengersQuery(api, id)),
  ];
  useQueries({
    queries: queries.map(query => ({
      ...query,
      refetchInterval: REFETCH_AFTER_MS,
      notifyOnChangeProps: [],
    })),
  });
}

/** The week's trips, this month's history and the route of every booking. */
export function useOfflinePrefetch() {
  const api = useApi();
  useQuery({ ...weekTripsQuery(api), ...PREFETCH_OPTIONS });
  useQuery({ ...historyQuery(api, useThisMonth()), ...PREFETCH_OPTIONS });
  useQueries({
    queries: useOtherRouteIds().map(id => ({
      ...routeQuery(api, id),
      ...PREFETCH_OPTIONS,
    })),
  });
}
