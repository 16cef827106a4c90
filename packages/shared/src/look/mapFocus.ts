// The camera bounds for a scene's focus points.

import type { Point } from '../rules/geo';

/** About 200 m each way, so that a single point doesn't zoom in all the way. */
const MIN_RADIUS_DEGREES = 0.002;

function paddedRange(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, MIN_RADIUS_DEGREES - (high - low) / 2);
  return [low - padding, high + padding] as const;
}

export function boundsOf(focus: Point[]) {
  const [south, north] = paddedRange(focus.map(({ lat }) => lat));
  const [west, east] = paddedRange(focus.map(({ lng }) => lng));
  return { north, south, east, west };
}

/** Changes only when the focus's values do. */
export const focusKey = (focus: Point[] | null): string =>
  focus?.map(({ lat, lng }) => [lat, lng]).join() ?? '';
