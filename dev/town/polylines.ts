// Subdivides and smooths lines on the town's grid.

import { interpolate, type GridPoint } from './grid';

/** Each item with the one after it. */
export const pairsOf = <Item>(items: readonly Item[]): [Item, Item][] =>
  items.flatMap((item, index): [Item, Item][] => {
    const next = items[index + 1];
    return next === undefined ? [] : [[item, next]];
  });

export const box = (
  x: number,
  y: number,
  width: number,
  height: number
): GridPoint[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
  [x, y],
];

/** The same line with a point every `step` blocks, so that it can bend. */
export const subdivide = (
  line: readonly GridPoint[],
  step = 1
): GridPoint[] => [
  ...line.slice(0, 1),
  ...pairsOf(line).flatMap(([from, to]) => {
    const span = Math.max(Math.abs(to[0] - from[0]), Math.abs(to[1] - from[1]));
    const length = Math.ceil(span / step);
    return Array.from({ length }, (_, i) =>
      interpolate(from, to, (i + 1) / length)
    );
  }),
];

/** Rounds the corners, by Chaikin's algorithm. */
export function smooth(line: readonly GridPoint[], passes = 3): GridPoint[] {
  if (passes === 0) return [...line];
  const cut = pairsOf(line).flatMap(([from, to]) => [
    interpolate(from, to, 0.25),
    interpolate(from, to, 0.75),
  ]);
  return smooth([...line.slice(0, 1), ...cut, ...line.slice(-1)], passes - 1);
}
