// Moves Google's camera to show a scene's focus whenever its values change.

import { boundsOf, focusKey } from '@shiftline/shared/look/mapFocus';
import type { MapScene } from '@shiftline/shared/look/mapScene';
import { useMap } from '@vis.gl/react-google-maps';
import { useEffect, useEffectEvent } from 'react';

const PADDING_PX = 48;

export function GoogleCamera({ focus }: Pick<MapScene, 'focus'>) {
  const map = useMap();
  const show = useEffectEvent(() => {
    if (focus?.length) map?.fitBounds(boundsOf(focus), PADDING_PX);
  });
  const values = focusKey(focus);
  useEffect(() => show(), [map, values]);
  return null;
}
