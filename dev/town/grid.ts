// The made-up town is planned on a grid of blocks, which is then bent a little
// so that its streets look natural.

import type { Point } from '@shiftline/shared/rules/geo';

/** Blocks east and north of Riverside depot. A block is about 350 m. */
export type GridPoint = readonly [east: number, north: number];

export const TOWN_TIMEZONE = 'Europe/Berlin';

const ORIGIN: Point = { lat: 52, lng: 10 };
const BLOCK: Point = { lat: 1 / 300, lng: 1 / 200 };

/** The North line's stops keep round coordinates, which tests rely on. */
// prettier-ignore
const FIXED_POINTS: GridPoint[] = [[0, 0], [2, 6], [6, 12], [8, 18], [14, 30]];

export const blocksBetween = (a: GridPoint, b: GridPoint): number =>
  Math.hypot(a[0] - b[0], a[1] - b[1]);

export const interpolate = (
  a: GridPoint,
  b: GridPoint,
  share: number
): GridPoint => [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];

export function pointOf(spot: GridPoint): Point {
  const [x, y] = spot;
  const bend = FIXED_POINTS.reduce(
    (share, fixed) =>
      share * (1 - Math.exp(-(blocksBetween(spot, fixed) ** 2) / 22)),
    1
  );
  const east = Math.sin(y / 4.1 + x / 9) + 0.3 * Math.sin(y / 1.7 + x / 4);
  const north = Math.sin(x / 4.6 - y / 11 + 1) + 0.3 * Math.sin(x / 1.9 + y);
  return {
    lat: ORIGIN.lat + (y + 0.7 * bend * north) * BLOCK.lat,
    lng: ORIGIN.lng + (x + 0.8 * bend * east) * BLOCK.lng,
  };
}
