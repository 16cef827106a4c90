// The home pin and stop that a rider is setting. Moving the pin proposes the
// nearest stop, until the rider picks another.

import { useState } from 'react';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { nearestTo, type Point } from '@shiftline/shared/rules/geo';
import { homeSideStops, twinOf } from '@shiftline/shared/rules/stops';
import { pointOf } from '../../helpers/routeScene';
import type { RiderHome } from '../../helpers/stopChoice';
import { useLocationOnce } from '../../hooks/useLocationOnce';

interface Draft {
  point?: Point;
  stop?: Stop;
  /** The rider tapped "Use my location": a reading replaces this draft. */
  awaitsLocation?: boolean;
}

export function useHomeDraft(route: Route, saved: RiderHome) {
  const myLocation = useLocationOnce(saved.point ? 'never' : 'always');
  const [edits, setEdits] = useState<Draft>({});
  // The reading on opening places the pin, but only the rider makes it theirs.
  const [savesPin, setSavesPin] = useState(false);
  const draft = edits.awaitsLocation && myLocation.point ? {} : edits;
  const stops = homeSideStops(route);
  const moved = draft.point ?? myLocation.point;
  const savedStop = saved.stop && twinOf(saved.stop, stops);
  const stop = draft.stop ?? (moved ? nearestTo(moved, stops) : savedStop);
  const pin = moved ?? saved.point ?? stop ?? stops[0];

  return {
    myLocation,
    stops,
    stop,
    pin: pin && pointOf(pin),
    /** False while the pin is at its default position. */
    isPlaced: Boolean(moved ?? saved.point),
    isMoved: moved !== undefined,
    savesPin: savesPin && moved !== undefined,
    setSavesPin,
    place(point: Point) {
      setEdits({ point });
      setSavesPin(true);
    },
    pickStop: (stopId: string) =>
      setEdits({
        point: draft.point,
        stop: stops.find(({ id }) => id === stopId),
      }),
    locate() {
      setEdits({ ...draft, awaitsLocation: true });
      setSavesPin(true);
      void myLocation.locate();
    },
  };
}
