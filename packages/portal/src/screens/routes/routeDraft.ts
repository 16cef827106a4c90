// The route form's values, and their conversion to and from the API's.

import { randomId } from '@mantine/hooks';
import type { AdminRoute } from '@shiftline/shared/contracts/admin/routes';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Stop } from '@shiftline/shared/contracts/routes';
import { possibleReplacements } from '@shiftline/shared/rules/closedStops';
import { metresBetween, type Point } from '@shiftline/shared/rules/geo';
import { formatCoordinates, parseCoordinates } from '../../helpers/coordinates';
import { formatDistance } from '../../helpers/format';

export const NO_PLACE = 'Paste a place such as 52.5163, 13.3777';

const DEFAULT_GAP_MIN = 5;
/** As the crow flies, for a bus in town. */
const METRES_PER_MINUTE = 400;

export interface StopDraft {
  /** The saved stop's id, or a random one for a new stop. */
  key: string;
  saved?: Stop;
  name: string;
  coordinates: string;
  offsetMin: number | string;
  meetingPoint: string;
  /** Null until the admin sets it. Until then the stop's position decides. */
  atWorkplace: boolean | null;
  replaces: string[];
}

interface RouteDraft {
  name: string;
  direction: Direction;
  pairedRouteId: string | null;
  stops: StopDraft[];
  /** Lets the server detect that another admin changed the stops. */
  stopsVersion?: string;
}

/** Unedited coordinates keep full precision, so rounding doesn't move the stop. */
export const stopPoint = ({ saved, coordinates }: StopDraft): Point | null =>
  saved && coordinates === formatCoordinates(saved)
    ? { lat: saved.lat, lng: saved.lng }
    : parseCoordinates(coordinates);

export const stopTitle = ({ name }: StopDraft, index: number) =>
  name.trim() || `Stop ${index + 1}`;

export const isRetimed = ({ saved, offsetMin }: StopDraft) =>
  saved !== undefined && saved.offsetMin !== offsetMin;

/** "Mill Lane, 1.2 km away" */
export function nameWithDistance(
  name: string,
  from: Point | null,
  to: Point | null
) {
  if (!from || !to) return name;
  return `${name}, ${formatDistance(metresBetween(from, to))} away`;
}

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

/** A new stop goes after this index: the last stop not at the workplace. */
export function lastBeforeWorkplace(stops: StopDraft[]) {
  const index = stops.findLastIndex(({ atWorkplace }) => !atWorkplace);
  return index < 0 ? stops.length - 1 : index;
}

/** Swaps two stops but not their minutes, which must stay ascending. */
export function swapStops(stops: StopDraft[], from: number, to: number) {
  const [moving, displaced] = [stops[from], stops[to]];
  if (!moving || !displaced) return stops;
  return stops
    .with(to, { ...moving, offsetMin: displaced.offsetMin })
    .with(from, { ...displaced, offsetMin: moving.offsetMin });
}

/** The stops that could take this one's riders. */
export function replacementsFor(draft: RouteDraft, removed: StopDraft) {
  const stops = draft.stops.map(stop => ({
    stop,
    atWorkplace: isAtWorkplace(draft, stop),
  }));
  return stops
    .filter(({ stop }) => stop === removed)
    .flatMap(own => possibleReplacements({ ...draft, stops }, own))
    .map(({ stop }) => stop);
}

/** The replacement takes over the removed stop, and any that this had replaced. */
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
