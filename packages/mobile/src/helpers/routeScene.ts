// A route as a map scene: its line, a ring at each stop and pins on chosen ones.

import type { Stop } from '@shiftline/shared/contracts/routes';
import type { SceneLine, SceneMarker } from '@shiftline/shared/look/mapScene';
import { closedStopMarker } from '@shiftline/shared/look/markerDrawing';
import type { TripRoute } from '@shiftline/shared/rules/closedStops';
import { decodeLine, type Point } from '@shiftline/shared/rules/geo';
import { phrase } from '@shiftline/shared/words/phrase';
import { inWords } from '../i18n/i18n';
import type { Colours } from '../theme/theme';

interface Options {
  pinned?: { stopId: string | null | undefined; label: string }[];
  onPressStop?: (stop: Stop) => void;
}

export const pointOf = ({ lat, lng }: Point): Point => ({ lat, lng });

export function routeScene(
  route: TripRoute,
  colours: Colours,
  { pinned = [], onPressStop }: Options = {}
): { lines: SceneLine[]; markers: SceneMarker[]; focus: Point[] } {
  const points = decodeLine(route.polyline);
  const closed = (route.skippedStops ?? []).map(stop =>
    closedStopMarker(stop, inWords(phrase('stops.closedLabel')))
  );
  return {
    lines: [{ id: route.id, points, colour: colours.accent }],
    markers: closed.concat(
      route.stops.map(stop => {
        const pin = pinned.find(({ stopId }) => stopId === stop.id);
        return {
          id: stop.id,
          kind: pin ? 'pin' : 'stop',
          point: pointOf(stop),
          colour: pin ? colours.pin : colours.accent,
          name: stop.name,
          label: pin?.label,
          onPress: onPressStop && (() => onPressStop(stop)),
        };
      })
    ),
    focus: points,
  };
}
