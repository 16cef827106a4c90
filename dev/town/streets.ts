// Fills the districts with side streets.

import { seededRandom } from './seededRandom';
import { blocksBetween, interpolate, type GridPoint } from './grid';
import { subdivide, pairsOf } from './polylines';
import {
  CANAL,
  DISTRICTS,
  LAKES,
  PARKS,
  RIVER,
  WOODS,
  WORKS,
  type Circle,
  type Rectangle,
} from './plan';

const inCircle = (spot: GridPoint, { centre, radius }: Circle, margin = 0) =>
  blocksBetween(spot, centre) < radius + margin;

const inRectangle = ([x, y]: GridPoint, { from, to }: Rectangle) =>
  x > from[0] && x < to[0] && y > from[1] && y < to[1];

const isBuiltUp = (spot: GridPoint) =>
  DISTRICTS.some(district => inCircle(spot, district)) &&
  ![...LAKES, ...WOODS].some(area => inCircle(spot, area, area.radius / 5)) &&
  ![...PARKS, ...WORKS].some(area => inRectangle(spot, area)) &&
  !RIVER.some(water => blocksBetween(spot, water) < 1) &&
  !CANAL.some(water => blocksBetween(spot, water) < 0.68);

/** The south-west corner of every block with houses. */
export const BLOCKS: GridPoint[] = subdivide([
  [-20, 0],
  [40, 0],
])
  .flatMap(([x]) =>
    subdivide([
      [x, -10],
      [x, 40],
    ])
  )
  .map(([x, y]): GridPoint => [Math.round(x), Math.round(y)])
  .filter(([x, y]) => isBuiltUp([x + 0.5, y + 0.5]));

export const keyOf = ([x, y]: GridPoint) =>
  `${Math.round(x * 2)} ${Math.round(y * 2)}`;

export const SIDE_STREETS: [GridPoint, GridPoint][] = [
  ...new Map(
    BLOCKS.flatMap(([x, y]) =>
      pairsOf<GridPoint>([
        [x, y],
        [x + 1, y],
        [x + 1, y + 1],
        [x, y + 1],
        [x, y],
      ])
    ).map(ends => [keyOf(interpolate(...ends, 0.5)), ends])
  ).values(),
].filter(ends => seededRandom(...interpolate(...ends, 0.5)) > 0.17);
