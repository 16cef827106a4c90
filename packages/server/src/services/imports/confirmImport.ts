// Applies the rows that an import's preview showed as ready, as a bulk job.

import { phrase } from '@shiftline/shared/words/phrase';
import { ImportJobEntity } from '../../db/entities/ImportJob';
import { recordActivity } from '../activity/recordActivity';
import { finishBulkJob, startBulkJob } from '../bulk/bulkJobs';
import type { BulkTask } from '../bulk/runSteps';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { startRosterNotices } from '../roster/rosterNotices';
import { planShiftSteps } from './bookShifts';
import {
  asImportWork,
  findImport,
  isConfirmed,
  lockImport,
  openQuestion,
  refuseUnread,
  withErrors,
} from './importJobs';
import { addUpPeople } from './importPeople';
import { readRows, readSummary, revisedRows, updateRows } from './importRows';
import { forgetCodes } from './imports.sql';
import { problem, rejected } from './rowResult';
import { planPeopleSteps } from './savePeople';
import { markDaysNotSaved, planRosterSteps } from './saveRoster';

const PLANNERS = { shifts: planShiftSteps, people: planPeopleSteps };

const readRowsLeft = async (
  ctx: Context,
  job: ImportJobEntity,
  done: ReadonlySet<unknown>
) =>
  job.layout === 'table'
    ? (await readRows(ctx, job, 'ready')).filter(({ row }) => !done.has(row))
    : [];

/** Its input is the admin who confirmed. */
export const applyImport: BulkTask<Caller> = {
  kind: 'import',

  async plan(ctx, { id, input: caller }, done) {
    const job = await findImport(ctx, caller, id);
    const ready = await readRowsLeft(ctx, job, done);
    const toCheck = ready.map(shown => ({
      row: shown.row,
      cells: shown.cells,
      shown,
    }));
    const { rows, steps } = await PLANNERS[job.kind](ctx, caller, job, toCheck);
    const revised = revisedRows(ready, rows);
    return [
      ...(await planRosterSteps(ctx, caller, job, done)),
      // With no lane, it also keeps the roster's lanes apart from the rows'.
      { run: (tx: Tx) => updateRows(tx, job, revised) },
      ...steps,
    ];
  },

  async finish(tx, { id, input: caller }, gaveUp) {
    const job = await lockImport(tx, caller, id);
    if (gaveUp) {
      const left = await readRowsLeft(tx, job, gaveUp.done);
      await updateRows(
        tx,
        job,
        left.map(row => rejected(row, problem('email', 'notSaved')))
      );
      await markDaysNotSaved(tx, job, gaveUp.done);
    }
    const summary = await readSummary(tx, job);
    const { counts, findings } = await addUpPeople(tx, job, summary.counts);
    if (job.kind === 'shifts')
      await forgetCodes(tx.db, { importId: id, orgId: job.orgId });
    await startRosterNotices(tx, caller);
    await tx.db.update(ImportJobEntity, id, {
      counts,
      findings,
      errors: summary.errors,
      status: 'applied',
      appliedAt: tx.clock.now(),
      choices: [],
      failedSincePreview: counts.error - job.counts.error,
    });
    await recordActivity(tx, caller, 'import.applied', id, {
      file: job.fileName,
      added: phrase(`imports.added.${job.kind}`, { count: counts.new }),
      changed: counts.changed,
      ended: phrase(`imports.ended.${job.kind}`, {
        total: counts.released + (counts.deactivated ?? 0),
      }),
      faulty: phrase('imports.rows', { count: counts.error }),
    });
  },
};

export async function confirmImport(ctx: Context, caller: Caller, id: string) {
  await inTransaction(asImportWork(ctx, caller), async tx => {
    const job = await lockImport(tx, caller, id);
    if (await isConfirmed(tx, job)) return;
    refuseUnread(job);
    const question = openQuestion(job);
    if (question) throw question;
    const admin = { id: caller.id, orgId: caller.orgId, role: caller.role };
    await startBulkJob(tx, caller, applyImport, admin, id);
  });
  // A second Confirm waits for the first, and gets its result.
  await finishBulkJob(ctx, caller, applyImport, id);
  return withErrors(ctx, caller, await findImport(ctx, caller, id));
}
