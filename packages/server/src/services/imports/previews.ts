// Makes an import's preview, and makes it anew when the admin answers it.

import { randomUUID } from 'node:crypto';
import type {
  DateOrder,
  ShiftTimes,
  UploadQuery,
} from '@shiftline/shared/contracts/admin/imports';
import {
  WHICH_SHEET,
  type ImportKind,
} from '@shiftline/shared/contracts/admin/sheets';
import { ImportColumnsEntity } from '../../db/entities/ImportColumns';
import { ImportJobEntity } from '../../db/entities/ImportJob';
import { notFound, Refusal } from '../../lib/refusal';
import type { Upload } from '../../lib/sheets/openFile';
import { readInChildProcess } from '../../lib/sheets/readInChildProcess';
import type { SheetRow } from '../../lib/sheets/readTable';
import { inTransaction, type Caller, type Context } from '../context';
import { readDirectory, type Directory } from './directory';
import {
  asImportWork,
  lockImport,
  refuseConfirmed,
  refuseUnread,
  withErrors,
} from './importJobs';
import { insertRows, readRows, saveResults } from './importRows';
import { planPeople } from './planPeople';
import { planShifts } from './planShifts';
import { summarise, type RowResult } from './rowResult';
import { withPick } from './shiftChoices';

/** The rows' results, and what they make of the job. */
async function check(
  ctx: Context,
  caller: Caller,
  directory: Directory,
  job: ImportJobEntity,
  sheetRows: readonly SheetRow[]
): Promise<{ rows: RowResult[]; checked: ImportJobEntity }> {
  const { rows, choices } =
    job.kind === 'shifts'
      ? await planShifts(ctx, caller, directory, sheetRows, job)
      : {
          ...(await planPeople(ctx, caller, directory, sheetRows)),
          choices: [],
        };
  const status = job.dateQuestion && !job.dateOrder ? 'uploaded' : 'validated';
  return {
    rows,
    checked: { ...job, ...summarise(rows, job.columns), choices, status },
  };
}

const newJob = (
  { clock }: Context,
  caller: Caller,
  kind: ImportKind,
  fileName: string
): ImportJobEntity => ({
  id: randomUUID(),
  orgId: caller.orgId,
  kind,
  fileName,
  status: 'uploaded',
  failure: null,
  uploadedById: caller.id,
  uploadedAt: clock.now(),
  appliedAt: null,
  sheetName: null,
  columns: {},
  headings: [],
  remarks: [],
  dateQuestion: null,
  dateOrder: null,
  ...summarise([], {}),
  choices: [],
  failedSincePreview: 0,
});

export async function previewUpload(
  office: Context,
  caller: Caller,
  upload: Upload,
  { dateOrder, ...wanted }: UploadQuery
) {
  const ctx = asImportWork(office, caller);
  const blank = newJob(ctx, caller, wanted.kind, upload.name);
  const { orgId } = caller;
  const savedColumns = await ctx.db.findBy(ImportColumnsEntity, { orgId });
  const options = { ...wanted, savedColumns, uploadedAt: blank.uploadedAt };
  const reading = readInChildProcess(upload, options).catch(
    async (error: unknown) => {
      if (error instanceof Refusal && error.parts.code !== WHICH_SHEET)
        await ctx.db.insert(ImportJobEntity, {
          ...blank,
          status: 'failed',
          failure: error.message,
        });
      throw error;
    }
  );
  const [{ rows: sheetRows, chosen, ...sheet }, directory] = await Promise.all([
    reading,
    readDirectory(ctx, caller),
  ]);

  const job = { ...blank, ...sheet, dateOrder: dateOrder ?? sheet.dateOrder };
  const { rows, checked } = await check(ctx, caller, directory, job, sheetRows);
  await inTransaction(ctx, async tx => {
    await tx.db.insert(ImportJobEntity, checked);
    await insertRows(tx, job, rows);
    if (chosen)
      await tx.db.upsert(ImportColumnsEntity, { orgId, ...chosen }, [
        'orgId',
        'headingsHash',
      ]);
  });
  return withErrors(ctx, caller, checked);
}

const checkAgain = (
  ctx: Context,
  caller: Caller,
  id: string,
  answer: (job: ImportJobEntity) => Partial<ImportJobEntity>
) =>
  inTransaction(asImportWork(ctx, caller), async tx => {
    const job = await lockImport(tx, caller, id);
    await refuseConfirmed(tx, job);
    refuseUnread(job);
    const answered = { ...job, ...answer(job) };
    const before = await readRows(tx, job, 'all');
    const directory = await readDirectory(tx, caller);
    const { rows, checked } = await check(
      tx,
      caller,
      directory,
      answered,
      before
    );
    await saveResults(tx, job, before, rows);
    await tx.db.update(ImportJobEntity, id, checked);
    return withErrors(tx, caller, checked);
  });

export const recheckImport = (
  ctx: Context,
  caller: Caller,
  id: string,
  { dateOrder }: { dateOrder?: DateOrder }
) => checkAgain(ctx, caller, id, () => (dateOrder ? { dateOrder } : {}));

export const pickShift = (
  ctx: Context,
  caller: Caller,
  id: string,
  { riderIds, times }: { riderIds: string[]; times: Partial<ShiftTimes> }
) =>
  checkAgain(ctx, caller, id, ({ choices }) => {
    const listed = new Set(choices.map(choice => choice.id));
    if (!riderIds.every(riderId => listed.has(riderId)))
      throw notFound('rider');
    return { choices: withPick(choices, riderIds, times) };
  });
