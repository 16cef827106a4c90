// Where a rider boards and gets off unless they choose otherwise.

import type { Route, Stop } from '../contracts/routes';
import { nearestTo, type Point } from './geo';

type RouteStops = Pick<Route, 'direction' | 'stops'>;

export interface StopChoice {
  /** Undefined when the rider has to choose. */
  pickup: Stop | undefined;
  /** Undefined when the rider stays on to the last stop. */
  dropOff: Stop | undefined;
}

export const boardingStops = (route: RouteStops): Stop[] =>
  route.stops.slice(0, -1);

/** From the first stop to the last. */
export const runMinutesOf = (stops: readonly Stop[]): number =>
  stops.at(-1)?.offsetMin ?? 0;

/** The stops at the home end of a journey on this route. */
export function homeSideStops(route: RouteStops): Stop[] {
  const usable =
    route.direction === 'to_work' ? boardingStops(route) : route.stops.slice(1);
  const awayFromWork = usable.filter(stop => !stop.atWorkplace);
  return awayFromWork.length > 0 ? awayFromWork : usable;
}

/** The stop itself, else one of the same name, else the nearest. */
export function twinOf(
  stop: Pick<Stop, 'id' | 'name' | 'lat' | 'lng'>,
  candidates: readonly Stop[]
): Stop | undefined {
  const name = stop.name.toLowerCase();
  return (
    candidates.find(({ id }) => id === stop.id) ??
    candidates.find(candidate => candidate.name.toLowerCase() === name) ??
    nearestTo(stop, candidates)
  );
}

/** `point` is the saved home point or, on the phone, one location read. */
export function defaultStops(
  route: RouteStops,
  home: { stop?: Stop | null; point?: Point | null }
): StopChoice {
  const candidates = homeSideStops(route);
  const nearest = home.point ? nearestTo(home.point, candidates) : undefined;
  const homeStop = home.stop ? twinOf(home.stop, candidates) : nearest;
  return route.direction === 'to_work'
    ? { pickup: homeStop, dropOff: undefined }
    : { pickup: route.stops[0], dropOff: homeStop };
}

/**
 * Reads the one stop that a sheet row or a request names. On the way home it
 * is where the rider gets off, unless it lies at the workplace.
 */
export function stopsFromOne(
  route: RouteStops,
  named: Stop,
  homeStop?: Stop | null
): StopChoice {
  if (route.direction === 'to_work')
    return { pickup: named, dropOff: undefined };
  const [first] = route.stops;
  if (!named.atWorkplace && named.id !== first?.id)
    return { pickup: first, dropOff: named };
  const { dropOff } = defaultStops(route, { stop: homeStop });
  return {
    pickup: named,
    dropOff: dropOff && dropOff.seq > named.seq ? dropOff : undefined,
  };
}
