// Routes with their stops. They seldom change, and an event says when they do.

import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import { meApi } from '@shiftline/shared/contracts/me';
import { routesApi, type Route } from '@shiftline/shared/contracts/routes';
import {
  routeOfTrip,
  type HasClosedStops,
} from '@shiftline/shared/rules/closedStops';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { useCallback } from 'react';
import { useApi } from '../../context/SessionContext';
import { initialDataFromList } from '../../services/cacheUpdates';
import { KEPT_OFFLINE, queryKeys, routeKey } from '../../services/queryKeys';

const MINE_KEY = [...queryKeys.routes, 'mine'];

export const SELDOM_CHANGES = {
  staleTime: 10 * MINUTE_MS,
  refetchInterval: 10 * MINUTE_MS,
  meta: KEPT_OFFLINE,
};

/** The rider's assigned route and its pair. Empty when they have none. */
export function useMyRoutes() {
  const api = useApi();
  return useQuery({
    queryKey: MINE_KEY,
    queryFn: async () => (await api.call(meApi.routes)).items,
    ...SELDOM_CHANGES,
  });
}

export const routeQuery = (api: ApiClient, id: string) =>
  queryOptions({
    queryKey: routeKey(id),
    queryFn: () => api.call(routesApi.get, { params: { id } }),
    ...SELDOM_CHANGES,
  });

export function useBusRoute(id = '', select?: (route: Route) => Route) {
  return useQuery({
    ...routeQuery(useApi(), id),
    ...initialDataFromList<Route>(useQueryClient(), MINE_KEY, id),
    enabled: id !== '',
    select,
  });
}

/** The route as this trip drives it, without the stops that it skips. */
export function useTripRoute(trip?: HasClosedStops & { routeId: string }) {
  const closedStops = trip?.closedStops;
  return useBusRoute(
    trip?.routeId,
    useCallback(
      (route: Route) => routeOfTrip(route, { closedStops }),
      [closedStops]
    )
  );
}
