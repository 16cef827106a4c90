// Moves Google's camera to show a scene's focus whenever its values change.

import type { MapScene } from '@shiftline/shared/look/mapScene';
import { useMap } from '@vis.gl/react-google-maps';
import { useEffect, useEffectEvent } from 'react';

const PADDING_PX = 48;
/** About 200 m each way, so that a single point doesn't zoom in all the way. */
const MARGIN_DEGREES = 0.002;

export function GoogleCamera({ focus }: Pick<MapScene, 'focus'>) {
  const map = useMap();
  const show = useEffectEvent(() => {
    if (!focus?.length) return;
    const lats = focus.map(({ lat }) => lat);
    const lngs = focus.map(({ lng }) => lng);
    map?.fitBounds(
      {
        north: Math.max(...lats) + MARGIN_DEGREES,
        south: Math.min(...lats) - MARGIN_DEGREES,
        east: Math.max(...lngs) + MARGIN_DEGREES,
        west: Math.min(...lngs) - MARGIN_DEGREES,
      },
      PADDING_PX
    );
  });
  const values = focus?.map(({ lat, lng }) => [lat, lng]).join();
  useEffect(() => show(), [map, values]);
  return null;
}
