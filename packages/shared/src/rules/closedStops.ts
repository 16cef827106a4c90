// The stops that one trip serves, given those that are closed for it. Each rule
// has its SQL form below it.

import type { ClosedStop, ClosedStops } from '../contracts/closedStops';
import type { Route, Stop } from '../contracts/routes';
import { encodeLine } from './geo';
import type { StopChoice } from './stops';

/** A trip or a booking. */
export interface HasClosedStops {
  closedStops?: ClosedStops | null;
}

/** Without those that have a replacement, and with temporary meeting points. */
export const stopsOfTrip = (
  stops: readonly Stop[],
  { closedStops }: HasClosedStops
): Stop[] =>
  stops.flatMap(stop => {
    const closed = closedStops?.[stop.id];
    if (!closed) return stop;
    if (closed.replacementStopId) return [];
    const { meetingPoint, lat, lng } = closed;
    return {
      ...stop,
      meetingPoint,
      lat: lat ?? stop.lat,
      lng: lng ?? stop.lng,
    };
  });

/** A field of a stop's closure, as text. Null while the stop is open. */
export const closedStopSql = (
  trip: string,
  stopId: string,
  field: keyof ClosedStop
) => `(${trip}."closedStops" -> CAST(${stopId} AS text) ->> '${field}')`;

export const replacementSql = (trip: string, stopId: string) =>
  `CAST(${closedStopSql(trip, stopId, 'replacementStopId')} AS uuid)`;

export const pinSql = (trip: string, stop: string, axis: 'lat' | 'lng') =>
  `coalesce(CAST(${closedStopSql(trip, `${stop}.id`, axis)} AS float8), ${stop}.${axis})`;

/** Stands after FROM. */
export const stopsOfTripSql = (trip: string) => `(
  SELECT id, seq, name, "offsetMin",
    ${pinSql(trip, 'stops', 'lat')} AS lat, ${pinSql(trip, 'stops', 'lng')} AS lng,
    coalesce(${closedStopSql(trip, 'stops.id', 'meetingPoint')}, "meetingPoint") AS "meetingPoint"
  FROM stops WHERE stops."routeId" = ${trip}."routeId" AND "archivedAt" IS NULL
    AND ${replacementSql(trip, 'stops.id')} IS NULL) served`;

export interface TripRoute extends Route {
  /** The closed stops at whose usual place the bus doesn't stop. */
  skippedStops?: Stop[];
}

/** The route as this trip drives it. */
export function routeOfTrip(route: Route, trip: HasClosedStops): TripRoute {
  if (!trip.closedStops) return route;
  const stops = stopsOfTrip(route.stops, trip);
  const isLearned = route.polyline !== encodeLine(route.stops);
  return {
    ...route,
    stops,
    skippedStops: route.stops.filter(({ id }) => {
      const closed = trip.closedStops?.[id];
      return closed && (closed.replacementStopId || closed.lat !== null);
    }),
    polyline: isLearned ? route.polyline : encodeLine(stops),
  };
}

/** Where a rider who asks for these stops gets on and off this trip. */
export function divertStops(
  route: Pick<Route, 'stops'>,
  trip: HasClosedStops,
  asked: StopChoice
): StopChoice {
  const { closedStops } = trip;
  if (!closedStops) return asked;
  const served = stopsOfTrip(route.stops, trip);
  const replacementOf = (stop?: Stop) =>
    stop && closedStops[stop.id]?.replacementStopId;
  const inPlaceOf = (stop?: Stop) =>
    served.find(({ id }) => id === (replacementOf(stop) ?? stop?.id));
  const last = route.stops.at(-1);
  const end = asked.dropOff ?? (replacementOf(last) ? last : undefined);
  return { pickup: inPlaceOf(asked.pickup), dropOff: inPlaceOf(end) };
}

export const closuresAt = (
  { closedStops }: HasClosedStops,
  stopIds: readonly (string | null | undefined)[]
): ClosedStop[] =>
  Object.entries(closedStops ?? {}).flatMap(([stopId, closed]) =>
    stopIds.includes(stopId) ? closed : []
  );

type Place = Pick<Stop, 'atWorkplace'>;

/** The others that could take a stop's riders: those at its end of the journey. */
export function possibleReplacements<Candidate extends Place>(
  route: Pick<Route, 'direction'> & { stops: Candidate[] },
  stop: Candidate
): Candidate[] {
  const others = route.stops.filter(other => other !== stop);
  const isPickup = stop.atWorkplace === (route.direction === 'to_home');
  return (isPickup ? others.slice(0, -1) : others.slice(1)).filter(
    ({ atWorkplace }) => atWorkplace === stop.atWorkplace
  );
}
