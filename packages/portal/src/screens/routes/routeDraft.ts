// A route while it is being typed, and how that becomes what the server takes.

import { randomId } from '@mantine/hooks';
import type { AdminRoute } from '@shiftline/shared/contracts/admin/routes';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Stop } from '@shiftline/shared/contracts/routes';
import { metresBetween, type Point } from '@shiftline/shared/rules/geo';
import { formatCoordinates, parseCoordinates } from '../../helpers/coordinates';

const DEFAULT_GAP_MIN = 5;
/** As the crow flies, for a bus in town. */
const METRES_PER_MINUTE = 400;

export interface StopDraft {
  /** The saved stop's id, or a made-up one. */
  key: string;
  saved?: Stop;
  name: string;
  coordinates: string;
  offsetMin: number | string;
  meetingPoint: string;
  /** Null until the admin says, so that it follows the order of the stops. */
  atWorkplace: boolean | null;
  replaces: string[];
}

interface RouteDraft {
  name: string;
  direction: Direction;
  pairedRouteId: string | null;
  stops: StopDraft[];
  /** Of the saved stops that this draft began with. */
  stopsVersion?: string;
}

/** Untouched coordinates keep their full precision, so the stop hasn't moved. */
export const stopPoint = ({ saved, coordinates }: StopDraft): Point | null =>
  saved && coordinates === formatCoordinates(saved)
    ? { lat: saved.lat, lng: saved.lng }
    : parseCoordinates(coordinates);

export const stopTitle = ({ name }: StopDraft, index: number) =>
  name.trim() || `Stop ${index + 1}`;

export function isAtWorkplace(
  { direction, stops }: RouteDraft,
  stop: StopDraft
) {
  const usual = stops.at(direction === 'to_work' ? -1 : 0);
  return stop.atWorkplace ?? stop === usual;
}

function guessOffset(previous: StopDraft, point?: Point) {
  const from = stopPoint(previous);
  const gap =
    from && point
      ? Math.ceil(metresBetween(from, point) / METRES_PER_MINUTE)
      : DEFAULT_GAP_MIN;
  return Number(previous.offsetMin) + gap;
}

export const newStop = (previous?: StopDraft, point?: Point): StopDraft => ({
  key: randomId(),
  name: '',
  coordinates: point ? formatCoordinates(point) : '',
  offsetMin: previous ? guessOffset(previous, point) : 0,
  meetingPoint: '',
  atWorkplace: null,
  replaces: [],
});

export const toRouteDraft = (route?: AdminRoute): RouteDraft => ({
  name: route?.name ?? '',
  direction: route?.direction ?? 'to_work',
  pairedRouteId: route?.pairedRouteId ?? null,
  stops: route?.stops.map(stop => ({
    key: stop.id,
    saved: stop,
    name: stop.name,
    coordinates: formatCoordinates(stop),
    offsetMin: stop.offsetMin,
    meetingPoint: stop.meetingPoint ?? '',
    atWorkplace: stop.atWorkplace,
    replaces: [],
  })) ?? [newStop()],
  stopsVersion: route?.stopsVersion,
});

export const toRouteInput = (draft: RouteDraft) => ({
  ...draft,
  stops: draft.stops.map(stop => ({
    ...stop,
    ...stopPoint(stop),
    id: stop.saved?.id,
    atWorkplace: isAtWorkplace(draft, stop),
  })),
});

/** The index that a new stop follows: the last, short of a workplace that ends the route. */
export function lastBeforeWorkplace(stops: StopDraft[]) {
  const index = stops.findLastIndex(({ atWorkplace }) => !atWorkplace);
  return index < 0 ? stops.length - 1 : index;
}

/** Two stops trade places. The minutes stay put, so they remain in order. */
export function swapStops(stops: StopDraft[], from: number, to: number) {
  const [moving, displaced] = [stops[from], stops[to]];
  if (!moving || !displaced) return stops;
  return stops
    .with(to, { ...moving, offsetMin: displaced.offsetMin })
    .with(from, { ...displaced, offsetMin: moving.offsetMin });
}

/** The heir takes the stop's riders, and those that it had taken over itself. */
export function withoutStop(
  stops: StopDraft[],
  removed: StopDraft,
  replacementKey?: string
) {
  const replacedIds = [
    ...removed.replaces,
    ...(removed.saved ? [removed.saved.id] : []),
  ];
  return stops
    .filter(({ key }) => key !== removed.key)
    .map(stop =>
      stop.key === replacementKey
        ? { ...stop, replaces: [...stop.replaces, ...replacedIds] }
        : stop
    );
}
