// What a map's camera needs to know of a scene's focus.

import type { Point } from '../rules/geo';

/** About 200 m each way, so that a single point doesn't zoom in all the way. */
const LEAST_REACH_DEGREES = 0.002;

function spanOf(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const widening = Math.max(0, LEAST_REACH_DEGREES - (high - low) / 2);
  return [low - widening, high + widening] as const;
}

export function boundsOf(focus: Point[]) {
  const [south, north] = spanOf(focus.map(({ lat }) => lat));
  const [west, east] = spanOf(focus.map(({ lng }) => lng));
  return { north, south, east, west };
}

/** Changes only when the focus's values do. */
export const focusKey = (focus: Point[] | null): string =>
  focus?.map(({ lat, lng }) => [lat, lng]).join() ?? '';
