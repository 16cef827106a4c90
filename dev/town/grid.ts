// The made-up town is planned on a grid of blocks, which is then bent a little
// so that it looks grown.

import type { Point } from '@shiftline/shared/rules/geo';

/** Blocks east and north of Riverside depot. A block is about 350 m. */
export type Spot = readonly [east: number, north: number];

export const TOWN_TIMEZONE = 'Europe/Berlin';

const ORIGIN: Point = { lat: 52, lng: 10 };
const BLOCK: Point = { lat: 1 / 300, lng: 1 / 200 };

/** The North line's stops keep round coordinates, which tests rely on. */
// prettier-ignore
const UNBENT: Spot[] = [[0, 0], [2, 6], [6, 12], [8, 18], [14, 30]];

export const blocksBetween = (a: Spot, b: Spot): number =>
  Math.hypot(a[0] - b[0], a[1] - b[1]);

export const partWay = (a: Spot, b: Spot, share: number): Spot => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

export function pointOf(spot: Spot): Point {
  const [x, y] = spot;
  const bend = UNBENT.reduce(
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

/** From 0 to 1, and always the same for the same numbers. */
export function chance(...numbers: number[]): number {
  let hash = 0x9e3779b9;
  for (const number of numbers) {
    hash = Math.imul(hash ^ Math.round(number * 1000), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}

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
