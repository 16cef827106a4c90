// Starts long changes, and sees that one server at a time works on each. An
// organisation's jobs of one kind run in the order that they were started.

import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { Raw } from 'typeorm';
import { BulkJobEntity } from '../../db/entities/BulkJob';
import {
  asBulk,
  type Context,
  type Handler,
  type Tenant,
  type Tx,
} from '../context';
import { sweepEach } from '../sweep';
import { PEOPLE_PER_STEP, runSteps, saveStep, type BulkTask } from './runSteps';

const LEASE = { leasedUntil: () => `now() + interval '10 s'` };
const RENEW_EVERY_MS = 2000;
const POLL_MS = 200;
const PHONE_WAITS_MS = 2000;

/** Runs this job, or the oldest before it. False if that is left to another run. */
async function runOldest(
  ctx: Context,
  { orgId }: Tenant,
  task: BulkTask,
  id: string
) {
  const { db } = ctx;
  const job = await db.findOne(BulkJobEntity, {
    select: { id: true },
    where: { orgId, kind: task.kind },
    order: { createdAt: 'ASC' },
  });
  // An older job may be a whole plant's, which the office will see to.
  if (!job || (ctx.isPhonesThread && job.id !== id)) return false;
  const run = { id: job.id, runId: randomUUID() };
  const { affected } = await db.update(
    BulkJobEntity,
    { id: job.id, leasedUntil: Raw(until => `${until} <= now()`) },
    { runId: run.runId, ...LEASE }
  );
  if (!affected) return false;

  // A lost renewal costs only the lease: each step checks that it still has it.
  const setLease = (lease: typeof LEASE) =>
    db.update(BulkJobEntity, run, lease).catch(() => undefined);
  const renewing = setInterval(() => void setLease(LEASE), RENEW_EVERY_MS);
  try {
    await runSteps(asBulk(ctx), run, task);
    return true;
  } catch (error) {
    await setLease({ leasedUntil: () => 'now()' });
    throw error;
  } finally {
    clearInterval(renewing);
  }
}

/** Works on the job, or waits for whoever does, until it is finished. */
export async function finishBulkJob(
  ctx: Context,
  tenant: Tenant,
  task: BulkTask,
  id: string
): Promise<void> {
  while (await ctx.db.existsBy(BulkJobEntity, { id }))
    if (!(await runOldest(ctx, tenant, task, id))) await pause(POLL_MS);
}

/** A phone's change stands once it has committed, so no job may cost it its answer. */
function finishOrLeaveRunning(
  ctx: Context,
  ...job: [tenant: Tenant, task: BulkTask, id: string]
) {
  const finishing = finishBulkJob(ctx, ...job);
  if (!ctx.call) return finishing;
  return Promise.race([
    finishing.catch((err: unknown) =>
      ctx.log.error({ err }, 'bulk job left to the sweep')
    ),
    pause(PHONE_WAITS_MS, undefined, { ref: false }),
  ]);
}

/**
 * The job commits with its cause, and `inTransaction` waits for it, though only
 * briefly for a phone. List the task in jobs/index.ts, so that any server can
 * resume it.
 */
export async function startBulkJob<Input extends object>(
  tx: Tx,
  { orgId }: Tenant,
  task: BulkTask<Input>,
  input: Input,
  id: string = randomUUID()
): Promise<void> {
  await tx.db.insert(BulkJobEntity, {
    id,
    orgId,
    kind: task.kind,
    input,
    createdAt: () => 'clock_timestamp()',
  });
  tx.afterCommit(ctx => finishOrLeaveRunning(ctx, { orgId }, task, id));
}

/** It has nothing to do but to send the news that it starts with. */
export const sendNews: BulkTask = {
  kind: 'news',
  plan: async () => [],
  finish: async () => undefined,
};

/** News for more people than one step tells goes out after the commit, with no trip locked. */
export const inStepsIfMany =
  (...handlers: Handler<'tripNews'>[]): Handler<'tripNews'> =>
  async (tx, tenant, news) => {
    if (new Set(news.map(({ userId }) => userId)).size <= PEOPLE_PER_STEP) {
      for (const handler of handlers) await handler(tx, tenant, news);
      return;
    }
    const id = randomUUID();
    await startBulkJob(tx, tenant, sendNews, {}, id);
    await saveStep(tx, id, { news });
  };

/** The sweep that finishes the jobs of servers that have died. */
export const resumeBulkJobs = (tasks: BulkTask[]) => async (ctx: Context) => {
  const jobs = await ctx.db.find(BulkJobEntity, {
    select: { id: true, orgId: true, kind: true },
  });
  const runs = tasks.flatMap(task =>
    jobs
      .filter(({ kind }) => kind === task.kind)
      .map(job =>
        sweepEach(ctx, job.kind, [job.id], () =>
          runOldest(ctx, job, task, job.id)
        )
      )
  );
  await Promise.all(runs);
};
