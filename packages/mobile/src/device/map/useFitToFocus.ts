// Keeps a scene's focus in the part of the map that nothing covers.

import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { focusKey } from '@shiftline/shared/look/mapFocus';
import type { MapScene } from '@shiftline/shared/look/mapScene';
import { cornersAround } from './coordinates';

/** Leaves room for a pin, which is drawn above its point. */
const MARGIN = 52;
/**
 * Android runs a frame's commands before it applies that frame's props. Sent at
 * once, a fit would use the old padding and leave points under the sheet.
 */
const FIT_DELAY_MS = 100;

/** `visibleHeight` is 0 until the map is ready and has a size. */
export function useFitToFocus(
  map: RefObject<MapView | null>,
  focus: MapScene['focus'],
  visibleHeight: number
) {
  const reducedMotion = useReducedMotion();
  const hasFitted = useRef(false);

  const fit = useEffectEvent(() => {
    // Android crashes when fitting points into a zero height.
    if (!focus?.length || visibleHeight <= 0) return;
    // Must be integers and equal on opposite sides, or Android's camera jumps.
    const margin = Math.min(MARGIN, Math.floor(visibleHeight / 4));
    map.current?.fitToCoordinates(cornersAround(focus), {
      edgePadding: { top: margin, bottom: margin, left: MARGIN, right: MARGIN },
      animated: hasFitted.current && !reducedMotion,
    });
    hasFitted.current = true;
  });

  const values = focusKey(focus);
  useEffect(() => {
    const timer = setTimeout(() => fit(), FIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [values, visibleHeight]);
}
