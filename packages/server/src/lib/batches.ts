// Splits long loops, so that they don't block the event loop.

import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 5;
/** Reading the clock costs about as much as a light item. */
const ITEMS_PER_LOOK = 16;
const BATCH_SIZE = 2000;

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
