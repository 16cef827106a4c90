// Carries a marker smoothly to each new point.

import { useReducedMotion } from '@mantine/hooks';
import type { Point } from '@shiftline/shared/rules/geo';
import { useEffect, useEffectEvent, useState } from 'react';

const GLIDE_MS = 1000;

export function useGlide({ lat, lng }: Point, wanted: boolean): Point {
  const glides = !useReducedMotion() && wanted;
  const [shown, setShown] = useState({ lat, lng });
  const readShown = useEffectEvent(() => shown);

  useEffect(() => {
    if (!glides) return;
    const from = readShown();
    const startedAt = performance.now();
    let frame = requestAnimationFrame(function step() {
      const share = Math.min((performance.now() - startedAt) / GLIDE_MS, 1);
      setShown({
        lat: from.lat + (lat - from.lat) * share,
        lng: from.lng + (lng - from.lng) * share,
      });
      if (share < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [lat, lng, glides]);

  return glides ? shown : { lat, lng };
}
