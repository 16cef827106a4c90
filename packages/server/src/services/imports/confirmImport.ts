// Applies the rows that an import's preview showed as ready, in one transaction.

import type { ImportRow } from '@shiftline/shared/contracts/admin/imports';
import { phrase } from '@shiftline/shared/words/phrase';
import { ImportJobEntity } from '../../db/entities/ImportJob';
import { batchesOf } from '../../lib/batches';
import { conflict } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { lockSetup } from '../organisations/lockSetup';
import { updateUsers } from '../people/updateUsers';
import { createUsers } from '../people/writeUsers';
import { bookShifts } from './bookShifts';
import { readDirectory } from './directory';
import { lockImport, requirePreview, withErrors } from './importJobs';
import { readAllRows, saveResults } from './importRows';
import { planPeople } from './planPeople';
import { summarise, isReady } from './rowResult';

const PEOPLE_AT_ONCE = 500;

const isManager = ({ role }: { role: string }) => role === 'manager';

async function savePeople(tx: Tx, caller: Caller, ready: readonly ImportRow[]) {
  const directory = await readDirectory(tx, caller);
  const { rows, drafts } = await planPeople(tx, caller, directory, ready);
  const added = drafts.flatMap(({ before, after }) => (before ? [] : after));
  const changed = drafts.flatMap(({ before, after }) => (before ? after : []));

  // Managers first, since others may name them.
  const promoted = changed
    .filter(isManager)
    .map(({ id, role }) => ({ id, role }));
  await updateUsers(tx, caller, promoted);
  await createUsers(tx, caller, added.filter(isManager));
  const others = added.filter(person => !isManager(person));
  for (const people of batchesOf(others, PEOPLE_AT_ONCE))
    await createUsers(tx, caller, people);
  for (const people of batchesOf(changed, PEOPLE_AT_ONCE))
    await updateUsers(tx, caller, people);
  return rows;
}

async function apply(tx: Tx, caller: Caller, job: ImportJobEntity) {
  requirePreview(job);
  if (job.status === 'uploaded')
    throw conflict('date_order_needed', {
      example: job.dateQuestion?.example ?? '',
    });

  const rows = await readAllRows(tx, job);
  const ready = rows.filter(isReady);
  const results =
    job.kind === 'shifts'
      ? await bookShifts(tx, caller, job, ready)
      : await savePeople(tx, caller, ready);
  await saveResults(tx, job, ready, results);

  let next = 0;
  const final = rows.map(row =>
    isReady(row) ? (results[next++] ?? row) : row
  );
  const applied: ImportJobEntity = {
    ...job,
    ...summarise(final, job.columns),
    status: 'applied',
    appliedAt: tx.clock.now(),
    choices: [],
    failedSincePreview: results.filter(({ problem }) => problem).length,
  };
  await tx.db.update(ImportJobEntity, job.id, applied);
  await recordActivity(tx, caller, 'import.applied', job.id, {
    file: job.fileName,
    added: phrase(`imports.added.${job.kind}`, { count: applied.counts.new }),
    changed: applied.counts.changed,
    skipped: phrase('imports.rows', { count: applied.counts.error }),
  });
  return applied;
}

/** A second Confirm waits for the first, and gets its result. */
export const confirmImport = (ctx: Context, caller: Caller, id: string) =>
  inTransaction(ctx, async tx => {
    // Two sheets that were checked side by side would count on the same seats.
    await lockSetup(tx, caller);
    const job = await lockImport(tx, caller, id);
    const applied =
      job.status === 'applied' ? job : await apply(tx, caller, job);
    return withErrors(tx, caller, applied);
  });
