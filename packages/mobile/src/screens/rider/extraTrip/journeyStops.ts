// The stops that a request can name, and which one it starts with.

import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { boardingStops, defaultStops } from '@shiftline/shared/rules/stops';
import { stopWithId } from '../../../helpers/stopChoice';

export const stopsToName = (route: Route): Stop[] =>
  route.direction === 'to_work' ? boardingStops(route) : route.stops;

/** The twin, on this route, of a stop of either route. Empty without one. */
export function twinStopId(
  route: Route | undefined,
  routes: Route[],
  stopId: string | null
): string {
  const stop = stopWithId(routes, stopId);
  if (!route || !stop || stop.atWorkplace) return '';
  const { pickup, dropOff } = defaultStops(route, { stop });
  return (dropOff ?? pickup)?.id ?? '';
}
