// The small numeric tools of the estimator.

import { sumOf } from '../../../lib/collections';

/** Times scatter by about this many times the root of their length. */
const SCATTER = 2;
/** Hold-ups seldom repeat, so long times count for less. */
const LONG_TIME_WEIGHT = 0.8;
const REFINEMENTS = 4;

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

/** The first of the items that measure least. */
export function leastBy<Item>(
  items: readonly Item[],
  measure: (item: Item) => number
): Item | undefined {
  let best: Item | undefined;
  let least = Infinity;
  for (const item of items) {
    const value = measure(item);
    if (value < least) [best, least] = [item, value];
  }
  return best;
}

/** Reads a list between its entries: 1.5 is halfway from the second to the third. */
export function valueAt(values: readonly number[], index: number): number {
  const at = clamp(index, 0, values.length - 1);
  const before = values[Math.floor(at)] ?? 0;
  const after = values[Math.ceil(at)] ?? 0;
  return before + (after - before) * (at % 1);
}

/** The reverse of `valueAt`: where a rising list first reaches the value. */
export function indexAt(values: readonly number[], value: number): number {
  const next = values.findIndex(entry => entry >= value);
  const [before, after] = [values[next - 1], values[next]];
  if (after === undefined) return values.length - 1;
  if (before === undefined) return 0;
  return next - (after - value) / (after - before);
}

export const meanOf = <Item extends { weight: number }>(
  items: readonly Item[],
  measure: (item: Item) => number
): number =>
  sumOf(items, item => item.weight * measure(item)) /
  sumOf(items, item => item.weight);

/** Huber's mean, leaning short: one breakdown among the times hardly moves it. */
export function typicalSeconds<Item extends { weight: number }>(
  items: readonly Item[],
  secondsOf: (item: Item) => number
): number {
  let centre = meanOf(items, secondsOf);
  for (let round = 0; round < REFINEMENTS; round++) {
    const scatter = SCATTER * Math.sqrt(Math.max(1, centre));
    const trusted = items.map(item => {
      const seconds = secondsOf(item);
      const deviation = Math.max(1, Math.abs(seconds - centre) / scatter);
      const side = seconds > centre ? LONG_TIME_WEIGHT : 1;
      return { seconds, weight: (item.weight * side) / deviation };
    });
    centre = meanOf(trusted, ({ seconds }) => seconds);
  }
  return centre;
}
