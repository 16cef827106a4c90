// Carries out a bulk job in short transactions. Each records what it finished
// and holds back its news, so that a person gets one notice at the end.

import { deserialize, serialize } from 'node:v8';
import pLimit from 'p-limit';
import { BulkJobEntity, BulkStepEntity } from '../../db/entities/BulkJob';
import { isDatabaseOutage } from '../../db/errors';
import { batchesOf, nextTurn } from '../../lib/batches';
import { addToGroup } from '../../lib/collections';
import {
  collectEvents,
  inTransaction,
  type Context,
  type Tenant,
  type Tx,
} from '../context';
import type { Facts } from '../facts';

type ItemKey = string | number;

export interface BulkJob<Input> extends Tenant {
  id: string;
  input: Input;
}

export interface BulkStep {
  /** What it finishes, for a task that can't tell that from the data. */
  items?: ItemKey[];
  /**
   * A lane's steps run in order. Lanes take turns, two at a time, so that one computes
   * while the other writes. A step with none runs alone, after all before it.
   */
  lane?: ItemKey;
  /** It should hold its locks for no more than about 150 ms. */
  run(tx: Tx): unknown;
}

export interface BulkTask<Input extends object = object> {
  kind: string;
  /** The steps that are left. It holds no lock, so each step checks again. */
  plan(
    ctx: Context,
    job: BulkJob<Input>,
    done: ReadonlySet<ItemKey>
  ): Promise<BulkStep[]>;
  /** The last transaction. `gaveUp` is set if some steps kept failing. */
  finish(
    tx: Tx,
    job: BulkJob<Input>,
    gaveUp?: { done: ReadonlySet<ItemKey> }
  ): Promise<unknown>;
}

interface StepRecord {
  items?: ItemKey[];
  news: readonly Facts['tripNews'][];
  notified?: string[];
}

interface Run {
  id: string;
  runId: string;
  /** What steps left for after their commit, such as the jobs that they started. */
  followUps: Parameters<Tx['afterCommit']>[0][];
}
type Step = BulkStep & Pick<StepRecord, 'notified'>;

/**
 * Later steps may count on an earlier one, so the first failure has all that is
 * left planned again. After that a failing step is set aside.
 */
const MAX_PASSES = 3;
/** That leaves one of the office's three bulk connections to other jobs. */
const STEPS_AT_ONCE = 2;
export const PEOPLE_PER_STEP = 100;

export const saveStep = ({ db }: Tx, jobId: string, record: StepRecord) =>
  db.insert(BulkStepEntity, { jobId, record: serialize(record) });

async function readProgress({ db }: Context, jobId: string) {
  const steps = await db.find(BulkStepEntity, {
    where: { jobId },
    order: { id: 'ASC' },
  });
  const done = new Set<ItemKey>();
  const unsent = new Map<string, Facts['tripNews'][]>();
  for (const step of steps) {
    const {
      items = [],
      news,
      notified = [],
    }: StepRecord = deserialize(step.record);
    for (const item of items) done.add(item);
    for (const one of news) addToGroup(unsent, one.userId, one);
    for (const userId of notified) unsent.delete(userId);
    await nextTurn();
  }
  return { done, unsent };
}

/** Locks the job. False if another run has taken it over. */
async function advance({ db }: Tx, { id, runId }: Run, items = 0) {
  const { affected } = await db.increment(
    BulkJobEntity,
    { id, runId },
    'itemsDone',
    items
  );
  return Boolean(affected);
}

/** Rolls back a step whose job another run has taken over. */
class TakenOver extends Error {}

function runStep(ctx: Context, run: Run, { items, notified, run: work }: Step) {
  let news: StepRecord['news'];
  const factHandlers: Context['factHandlers'] = notified
    ? ctx.factHandlers
    : { ...ctx.factHandlers, tripNews: [(_tx, _tenant, all) => (news = all)] };

  return inTransaction({ ...ctx, factHandlers }, async tx => {
    const { id, runId } = run;
    if (!(await tx.db.existsBy(BulkJobEntity, { id, runId })))
      throw new TakenOver();
    news = [];
    tx.afterCommit = followUp => void run.followUps.push(followUp);
    await work(tx);
    await tx.handleFacts();
    // Locked only now, or steps couldn't run side by side.
    if (!(await advance(tx, run, items?.length))) throw new TakenOver();
    await saveStep(tx, run.id, { items, news, notified });
  });
}

const endsRun = (err: unknown) =>
  err instanceof TakenOver || isDatabaseOutage(err);

function groupIntoLanes(steps: Step[]) {
  const groups: Map<Step['lane'], Step[]>[] = [];
  for (const step of steps) {
    const last = groups.at(-1);
    const runsAlone = step.lane === undefined;
    if (last && last.has(undefined) === runsAlone)
      addToGroup(last, step.lane, step);
    else groups.push(new Map([[step.lane, [step]]]));
  }
  return groups;
}

/** Returns whether every step was done. */
async function runPasses(
  ctx: Context,
  run: Run,
  plan: (isLastPass: boolean) => Promise<Step[]>
) {
  for (let pass = 1; pass <= MAX_PASSES; pass++) {
    const failures: unknown[] = [];
    const setAside = (err: unknown) => {
      failures.push(err);
      if (!endsRun(err))
        ctx.log.error({ err, jobId: run.id }, 'bulk step failed');
    };
    const inTurn = pLimit(STEPS_AT_ONCE);
    async function runLane(steps: Step[]) {
      for (const step of steps)
        await inTurn(async () => {
          await nextTurn();
          if (failures.some(err => pass === 1 || endsRun(err))) return;
          await runStep(ctx, run, step).catch(setAside);
        });
    }
    const steps = await plan(pass === MAX_PASSES).catch(setAside);
    for (const lanes of groupIntoLanes(steps ?? []))
      await Promise.all([...lanes.values()].map(runLane));

    const ending = failures.find(endsRun);
    if (ending instanceof TakenOver) return false;
    if (ending) throw ending;
    if (failures.length === 0) return true;
  }
  return false;
}

export async function runSteps(
  outer: Context,
  lease: Omit<Run, 'followUps'>,
  task: BulkTask
) {
  // Phones and portals read again once, not after every step.
  const { publish, sendWith } = collectEvents();
  const ctx = { ...outer, publish };
  const job = await ctx.db.findOneBy(BulkJobEntity, lease);
  if (!job) return;
  const run: Run = { ...lease, followUps: [] };
  const progress = () => readProgress(ctx, job.id);

  try {
    const isWhole = await runPasses(ctx, run, async () =>
      task.plan(ctx, job, (await progress()).done)
    );
    await runPasses(ctx, run, async isLastPass => {
      const { unsent } = await progress();
      // In the end one by one, so that a faulty notice takes no others with it.
      const size = isLastPass ? 1 : PEOPLE_PER_STEP;
      return [...batchesOf([...unsent], size)].map((people, lane) => ({
        lane,
        notified: people.map(([userId]) => userId),
        run: tx =>
          tx.record(
            job,
            'tripNews',
            people.flatMap(([, news]) => news)
          ),
      }));
    });
    const gaveUp = isWhole ? undefined : await progress();
    await inTransaction(ctx, async tx => {
      if (!(await advance(tx, run))) return;
      await task.finish(tx, job, gaveUp);
      await tx.db.delete(BulkJobEntity, job.id);
    });
  } finally {
    sendWith(outer.publish);
  }
  for (const followUp of run.followUps) await followUp(outer);
}
