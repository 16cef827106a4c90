// Repeats each sweep. Any number of servers may run the same one at once.

import { setMaxListeners } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../services/context';

export interface Job {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<unknown>;
}

/** Returns a function that stops them, after any sweep under way. */
export function startJobs(
  ctx: Context,
  jobs: readonly Job[]
): () => Promise<void> {
  const stop = new AbortController();
  const { signal } = stop;
  setMaxListeners(jobs.length, signal);

  const loops = jobs.map(async ({ name, everyMs, run }) => {
    while (!signal.aborted) {
      await run(ctx).catch((err: unknown) =>
        ctx.log.error({ err, job: name }, 'job failed')
      );
      // It rejects only when aborted, which the loop's test sees.
      await Promise.allSettled([pause(everyMs, undefined, { signal })]);
    }
  });

  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}
