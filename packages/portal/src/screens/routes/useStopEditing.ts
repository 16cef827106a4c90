// The edits that the stop list and the map share: choose, add, place, reorder
// and remove a stop.

import { MAX_STOPS } from '@shiftline/shared/contracts/admin/routes';
import type { Point } from '@shiftline/shared/rules/geo';
import { useState } from 'react';
import { formatCoordinates } from '../../helpers/coordinates';
import {
  lastBeforeWorkplace,
  newStop,
  stopPoint,
  swapStops,
  withoutStop,
  type StopDraft,
} from './routeDraft';
import type { RouteForm } from './useRouteForm';

const stopPoints = (stops: StopDraft[]) =>
  stops.flatMap(stop => stopPoint(stop) ?? []);

export function useStopEditing(form: RouteForm) {
  const { stops } = form.values;
  const [openKey, open] = useState(stops.find(({ saved }) => !saved)?.key);
  // The camera follows pasted coordinates, but not clicks and drags on the map.
  const [mapFocus, setMapFocus] = useState(stopPoints(stops));
  const openIndex = stops.findIndex(({ key }) => key === openKey);
  const hasRoom = stops.length < MAX_STOPS;

  function setStops(next: StopDraft[]) {
    form.setFieldValue('stops', next);
    // Errors are kept by position, which has just changed.
    form.clearErrors();
  }

  function setCoordinates(index: number, text: string) {
    form.setFieldValue(`stops.${index}.coordinates`, text);
    form.clearFieldError(`stops.${index}.lat`);
    form.clearFieldError(`stops.${index}.lng`);
  }

  function add(after = lastBeforeWorkplace(stops), point?: Point) {
    if (!hasRoom) return;
    const stop = newStop(stops[after], point);
    const latest = Number(stops[after + 1]?.offsetMin ?? Infinity);
    const offsetMin = Math.min(Number(stop.offsetMin), latest);
    setStops(stops.toSpliced(after + 1, 0, { ...stop, offsetMin }));
    open(stop.key);
  }

  const place = (index: number, point: Point) =>
    setCoordinates(index, formatCoordinates(point));

  /** Places the open stop if it still needs that, and otherwise adds one. */
  function pressMap(point: Point) {
    const openStop = stops[openIndex];
    if (openStop && !stopPoint(openStop)) place(openIndex, point);
    else add(openStop && openIndex, point);
  }

  return {
    openKey,
    open,
    mapFocus,
    hasRoom,
    place,
    setCoordinates,
    fitMap: () => setMapFocus(stopPoints(form.getValues().stops)),
    add,
    pressMap,
    swap: (from: number, to: number) => setStops(swapStops(stops, from, to)),
    remove: (stop: StopDraft, replacementKey?: string) =>
      setStops(withoutStop(stops, stop, replacementKey)),
  };
}

export type StopEditing = ReturnType<typeof useStopEditing>;
