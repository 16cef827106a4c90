// Fills the districts with side streets.

import { chance } from './chance';
import { blocksBetween, partWay, type Spot } from './grid';
import { inSteps, pairsOf } from './outlines';
import {
  CANAL,
  DISTRICTS,
  LAKES,
  PARKS,
  RIVER,
  WOODS,
  WORKS,
  type Patch,
  type Plot,
} from './plan';

const inPatch = (spot: Spot, { centre, radius }: Patch, margin = 0) =>
  blocksBetween(spot, centre) < radius + margin;

const inPlot = ([x, y]: Spot, { from, to }: Plot) =>
  x > from[0] && x < to[0] && y > from[1] && y < to[1];

const isBuiltUp = (spot: Spot) =>
  DISTRICTS.some(district => inPatch(spot, district)) &&
  ![...LAKES, ...WOODS].some(patch => inPatch(spot, patch, patch.radius / 5)) &&
  ![...PARKS, ...WORKS].some(plot => inPlot(spot, plot)) &&
  !RIVER.some(water => blocksBetween(spot, water) < 1) &&
  !CANAL.some(water => blocksBetween(spot, water) < 0.68);

/** The south-west corner of every block with houses. */
export const BLOCKS: Spot[] = inSteps([
  [-20, 0],
  [40, 0],
])
  .flatMap(([x]) =>
    inSteps([
      [x, -10],
      [x, 40],
    ])
  )
  .map(([x, y]): Spot => [Math.round(x), Math.round(y)])
  .filter(([x, y]) => isBuiltUp([x + 0.5, y + 0.5]));

export const keyOf = ([x, y]: Spot) =>
  `${Math.round(x * 2)} ${Math.round(y * 2)}`;

export const SIDE_STREETS: [Spot, Spot][] = [
  ...new Map(
    BLOCKS.flatMap(([x, y]) =>
      pairsOf<Spot>([
        [x, y],
        [x + 1, y],
        [x + 1, y + 1],
        [x, y + 1],
        [x, y],
      ])
    ).map(ends => [keyOf(partWay(...ends, 0.5)), ends])
  ).values(),
].filter(ends => chance(...partWay(...ends, 0.5)) > 0.17);
