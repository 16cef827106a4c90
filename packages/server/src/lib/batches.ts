// Splits long loops into turns, so that other admins' calls get in between. All
// loops together get one turn at a time.

import { setImmediate as nextIteration } from 'node:timers/promises';
import pLimit from 'p-limit';

const TURN_MS = 4;
/** Reading the clock costs about as much as a light item. */
const ITEMS_PER_LOOK = 16;
const BATCH_SIZE = 2000;

const oneAtATime = pLimit(1);

export const nextTurn = (): Promise<void> => oneAtATime(() => nextIteration());

export async function eachInTurns<Item>(
  items: Iterable<Item>,
  work: (item: Item) => unknown
): Promise<void> {
  let turnEndsAt = performance.now() + TURN_MS;
  let done = 0;
  for (const item of items) {
    work(item);
    if (++done % ITEMS_PER_LOOK > 0 || performance.now() < turnEndsAt) continue;
    await nextTurn();
    turnEndsAt = performance.now() + TURN_MS;
  }
}

export function* batchesOf<Item>(items: readonly Item[], size = BATCH_SIZE) {
  for (let start = 0; start < items.length; start += size)
    yield items.slice(start, start + size);
}

/** One batch a turn. */
export async function* batchesInTurns<Item>(
  items: readonly Item[],
  size?: number
) {
  for (const batch of batchesOf(items, size)) {
    await nextTurn();
    yield batch;
  }
}
