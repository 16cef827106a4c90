// Splits long loops into turns. All of them together get one turn at a time, and
// a third of the event loop while a phone is waiting for an answer.

import { setImmediate as nextIteration } from 'node:timers/promises';
import pLimit from 'p-limit';

const TURN_MS = 4;
const LONGEST_PAUSE_MS = 8;
/** Reading the clock costs about as much as a light item. */
const ITEMS_PER_LOOK = 16;
const BATCH_SIZE = 2000;

const oneAtATime = pLimit(1);
let urgentCalls = 0;
let endPause: (() => void) | undefined;

/** Long loops pause for as long as this runs. */
export async function asUrgent<Result>(work: Promise<Result>): Promise<Result> {
  urgentCalls++;
  try {
    return await work;
  } finally {
    if (--urgentCalls === 0) endPause?.();
  }
}

export const nextTurn = (): Promise<void> =>
  oneAtATime(async () => {
    await nextIteration();
    if (urgentCalls > 0)
      await new Promise<void>(resume => {
        endPause = resume;
        setTimeout(resume, LONGEST_PAUSE_MS);
      });
  });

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
