// Where a marker is shown while it glides to its point.

import { useReducedMotion } from '@mantine/hooks';
import { createGlider } from '@shiftline/shared/look/glider';
import type { Point } from '@shiftline/shared/rules/geo';
import { useEffect, useState } from 'react';

export function useGlide({ lat, lng }: Point, wanted: boolean): Point {
  const glides = !useReducedMotion() && wanted;
  const [shown, setShown] = useState({ lat, lng });
  const [moveTo] = useState(() => createGlider(shown, setShown));
  useEffect(() => moveTo({ lat, lng }, glides), [moveTo, lat, lng, glides]);
  return glides ? shown : { lat, lng };
}
