// Starts the work of one key in order, and that of different keys side by side.

import pLimit, { type LimitFunction } from 'p-limit';

export function keyedQueue(atOnce = 1) {
  const queues = new Map<string, { run: LimitFunction; size: number }>();
  return async <Result>(key: string, work: () => Promise<Result>) => {
    const queue = queues.get(key) ?? { run: pLimit(atOnce), size: 0 };
    queues.set(key, queue);
    queue.size++;
    try {
      return await queue.run(work);
    } finally {
      if (--queue.size === 0) queues.delete(key);
    }
  };
}
