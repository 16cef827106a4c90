// How a job works through its records. One that fails is logged and set aside
// for a minute, and the rest go on.

import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { OrganisationEntity } from '../db/entities/Organisation';
import { batchesOf } from '../lib/batches';
import type { Context } from './context';

/** Until when, by job and record. */
const setAside = new Map<string, number>();

/** `work` has to be all or nothing, since a batch that fails is redone singly. */
export async function sweepBatches(
  ctx: Context,
  job: string,
  ids: readonly string[],
  size: number,
  work: (ids: string[]) => Promise<unknown>
): Promise<void> {
  const now = ctx.clock.now().getTime();
  for (const [key, until] of setAside) if (until <= now) setAside.delete(key);
  const due = ids.filter(id => !setAside.has(`${job} ${id}`));

  for (const batch of batchesOf(due, size)) {
    try {
      await work(batch);
    } catch (err) {
      // This throws if the database is away, which is no record's fault.
      await ctx.db.exists(OrganisationEntity);
      if (batch.length > 1) {
        await sweepBatches(ctx, job, batch, 1, work);
      } else {
        setAside.set(`${job} ${batch[0]}`, now + MINUTE_MS);
        ctx.log.error({ err, job, id: batch[0] }, 'record set aside');
      }
    }
  }
}

export const sweepEach = (
  ctx: Context,
  job: string,
  ids: readonly string[],
  work: (id: string) => Promise<unknown>
) =>
  sweepBatches(ctx, job, ids, 1, one => Promise.all(one.map(id => work(id))));
