// Keeps the week's trips, this month's history and the route of every booking
// on the phone, so that they are there without signal even if never opened.

import { useQueries, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { useApi } from '../../context/SessionContext';
import { historyQuery, useBookings, useThisMonth } from './bookings';
import { routeQuery, useMyRoutes } from './routes';
import { weekTripsQuery } from './trips';

const REFETCH_AFTER_MS = 10 * MINUTE_MS;

// Nobody is looking, so an event doesn't replace a copy that is still recent.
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
