// The stops and departure times of a route and its pair, on some shift dates.

import type { DailyJourney } from '@shiftline/shared/contracts/admin/riders';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { MAX_PAGE_SIZE } from '@shiftline/shared/contracts/paging';
import {
  routesApi,
  type Route,
  type Stop,
} from '@shiftline/shared/contracts/routes';
import { defaultStops, homeSideStops } from '@shiftline/shared/rules/stops';
import { addDays, localDate } from '@shiftline/shared/rules/time';
import { isOpenStatus, timeAtStop } from '@shiftline/shared/rules/trips';
import { useApiQuery, useRecord } from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';

/** Until a day is chosen, it offers the times of the coming week. */
function useDepartures(
  route: Route | undefined,
  dates: string[],
  homeStop?: Stop
) {
  const { today, time, timezone } = useOrgTime();
  const sorted = dates.toSorted();
  const query = {
    routeId: route?.id,
    from: addDays(sorted[0] ?? today, -1),
    to: addDays(sorted.at(-1) ?? addDays(today, 6), 1),
    pageSize: MAX_PAGE_SIZE,
  };
  const { data, error } = useApiQuery(
    adminTripsApi.list,
    route ? { query } : null,
    { keepPrevious: true }
  );
  if (!route) return [];

  const { pickup, dropOff } = defaultStops(route, { stop: homeStop });
  const labels = new Map<string, string>();
  for (const { departAt, shiftDate, status } of data?.items ?? []) {
    if (
      !isOpenStatus(status) ||
      (dates.length > 0 && !dates.includes(shiftDate))
    )
      continue;
    const atStop = pickup?.offsetMin
      ? `, pickup ${time(timeAtStop(departAt, pickup))}`
      : '';
    const nextDay =
      localDate(departAt, timezone) > shiftDate ? ' the next day' : '';
    labels.set(time(departAt), time(departAt) + nextDay + atStop);
  }
  const journeyAt = (departTime: string): Partial<DailyJourney> => ({
    routeId: route.id,
    departTime,
    stopId: pickup?.id,
    dropOffStopId: dropOff?.id,
  });
  return [{ direction: route.direction, labels, journeyAt, error }];
}

export function useJourneyOptions(
  routeId: string | null,
  stopName: string | null,
  dates: string[]
) {
  const route = useRecord(routesApi.get, routeId);
  const pair = useRecord(routesApi.get, route.data?.pairedRouteId);
  const stops = route.data ? homeSideStops(route.data) : [];
  const homeStop = stops.find(({ name }) => name === stopName);
  const ways = [
    ...useDepartures(route.data, dates, homeStop),
    ...useDepartures(pair.data, dates, homeStop),
  ];
  return {
    stops,
    homeStop,
    ways: route.data?.direction === 'to_home' ? ways.toReversed() : ways,
    error: [route, pair, ...ways].find(({ error }) => error)?.error,
  };
}
