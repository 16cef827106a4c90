// Fills the districts with side streets.

import { seededRandom } from './seededRandom';
import { blocksBetween, interpolate, type GridPoint } from './grid';
import { box, pairsOf } from './polylines';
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

/** The south-west corner of each block in an area. */
export const blocksOf = ({ from: [x, y], to }: Omit<Rectangle, 'name'>) =>
  Array.from({ length: to[0] - x }, (_, i) =>
    Array.from({ length: to[1] - y }, (_, j): GridPoint => [x + i, y + j])
  ).flat();

/** Those with houses. */
export const BLOCKS = blocksOf({ from: [-20, -10], to: [41, 41] }).filter(
  ([x, y]) => isBuiltUp([x + 0.5, y + 0.5])
);

export const keyOf = ([x, y]: GridPoint) =>
  `${Math.round(x * 2)} ${Math.round(y * 2)}`;

export const SIDE_STREETS: [GridPoint, GridPoint][] = [
  ...new Map(
    BLOCKS.flatMap(block => pairsOf(box(...block, 1, 1))).map(ends => [
      keyOf(interpolate(...ends, 0.5)),
      ends,
    ])
  ).values(),
].filter(ends => seededRandom(...interpolate(...ends, 0.5)) > 0.17);
