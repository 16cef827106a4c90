// Lines through the town's spots: cut into steps, and smoothed.

import { partWay, type Spot } from './grid';

/** Each item with the one after it. */
export const pairsOf = <Item>(items: readonly Item[]): [Item, Item][] =>
  items.flatMap((item, index): [Item, Item][] => {
    const next = items[index + 1];
    return next === undefined ? [] : [[item, next]];
  });

/** The same line with a spot every `step` blocks, so that it can bend. */
export const inSteps = (line: readonly Spot[], step = 1): Spot[] => [
  ...line.slice(0, 1),
  ...pairsOf(line).flatMap(([from, to]) => {
    const span = Math.max(Math.abs(to[0] - from[0]), Math.abs(to[1] - from[1]));
    const length = Math.ceil(span / step);
    return Array.from({ length }, (_, i) =>
      partWay(from, to, (i + 1) / length)
    );
  }),
];

/** Cuts every corner a few times over. */
export function rounded(line: readonly Spot[], passes = 3): Spot[] {
  if (passes === 0) return [...line];
  const cut = pairsOf(line).flatMap(([from, to]) => [
    partWay(from, to, 0.25),
    partWay(from, to, 0.75),
  ]);
  return rounded([...line.slice(0, 1), ...cut, ...line.slice(-1)], passes - 1);
}
