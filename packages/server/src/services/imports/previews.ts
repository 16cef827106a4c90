// Makes an import's preview, and makes it anew when the admin answers it.

import { randomUUID } from 'node:crypto';
import type { ImportCheck } from '@shiftline/shared/contracts/admin/importQuestions';
import type {
  ShiftPick,
  UploadQuery,
} from '@shiftline/shared/contracts/admin/imports';
import {
  WHICH_SHEET,
  type ImportKind,
} from '@shiftline/shared/contracts/admin/sheets';
import { ImportColumnsEntity } from '../../db/entities/ImportColumns';
import { ImportJobEntity } from '../../db/entities/ImportJob';
import { ImportPersonEntity } from '../../db/entities/ImportPerson';
import { ImportRowEntity } from '../../db/entities/ImportRow';
import { UserEntity } from '../../db/entities/User';
import { idsOf } from '../../lib/collections';
import { found, notFound, Refusal } from '../../lib/refusal';
import type { Upload } from '../../lib/sheets/openFile';
import { readInChildProcess } from '../../lib/sheets/readInChildProcess';
import type { SheetRow } from '../../lib/sheets/readTable';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { readShifts } from '../shifts/shifts';
import { readDirectory, type Directory } from './directory';
import { explainCodes, readDuties } from './duties';
import { personCellsKey } from './findPeople';
import {
  asImportWork,
  lockImport,
  openQuestion,
  refuseConfirmed,
  refuseUnread,
  withErrors,
} from './importJobs';
import { addUpPeople } from './importPeople';
import { insertRows, readRows, revisedRows, updateRows } from './importRows';
import { planPeople } from './planPeople';
import { planShifts } from './planShifts';
import { previewRoster } from './previewRoster';
import { noCounts, summarise, type RowResult } from './rowResult';
import { gatherDays, openSheet, type OpenSheet } from './sheetRoster';
import { withPick } from './shiftChoices';
import { nightQuestion } from './travelDates';

async function checkTrips(
  tx: Tx,
  caller: Caller,
  sheet: OpenSheet,
  sheetRows: readonly SheetRow[]
) {
  const { rows, choices, journeys } = await planShifts(
    tx,
    caller,
    sheet,
    sheetRows
  );
  const findings = { nightQuestion: await nightQuestion(sheet, journeys) };
  return { rows, choices, findings };
}

async function checkShifts(
  tx: Tx,
  caller: Caller,
  directory: Directory,
  job: ImportJobEntity,
  sheetRows: readonly SheetRow[]
) {
  const sheet = await openSheet(tx, caller, directory, job);
  const { rows, choices, findings } =
    job.layout === 'table'
      ? await checkTrips(tx, caller, sheet, sheetRows)
      : { ...(await gatherDays(sheet, sheetRows)), choices: [] };
  await tx.db.delete(ImportPersonEntity, { importId: job.id });
  const ofRoster = await previewRoster(tx, caller, sheet, rows);
  return {
    rows,
    choices,
    findings: { ...findings, ...ofRoster, ...sheet.duties.findings() },
  };
}

/** The rows' results, and what they make of the job. */
async function check(
  tx: Tx,
  caller: Caller,
  directory: Directory,
  job: ImportJobEntity,
  sheetRows: readonly SheetRow[]
): Promise<{ rows: RowResult[]; checked: ImportJobEntity }> {
  const { rows, ...results } =
    job.kind === 'shifts'
      ? await checkShifts(tx, caller, directory, job, sheetRows)
      : { rows: (await planPeople(tx, caller, directory, sheetRows)).rows };
  const summed = { ...job, ...results, ...summarise(rows, job) };
  const status = openQuestion(summed) ? 'uploaded' : 'validated';
  return {
    rows,
    checked: {
      ...summed,
      ...(await addUpPeople(tx, summed, summed.counts)),
      status,
    },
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
  layout: 'table',
  firstDayQuestion: null,
  answers: {},
  peopleMeant: {},
  findings: {},
  rowCount: 0,
  counts: noCounts(),
  errors: [],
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
  await (await readDuties(ctx, caller)).forgetReasons(sheetRows);
  return inTransaction(ctx, async tx => {
    const { rows, checked } = await check(
      tx,
      caller,
      directory,
      job,
      sheetRows
    );
    await tx.db.insert(ImportJobEntity, checked);
    await insertRows(tx, job, rows);
    if (chosen)
      await tx.db.upsert(ImportColumnsEntity, { orgId, ...chosen }, [
        'orgId',
        'headingsHash',
      ]);
    return withErrors(tx, caller, checked);
  });
}

const checkAgain = (
  ctx: Context,
  caller: Caller,
  id: string,
  answer: (tx: Tx, job: ImportJobEntity) => Promise<Partial<ImportJobEntity>>
) =>
  inTransaction(asImportWork(ctx, caller), async tx => {
    const job = await lockImport(tx, caller, id);
    await refuseConfirmed(tx, job);
    refuseUnread(job);
    const answered = { ...job, ...(await answer(tx, job)) };
    const before = await readRows(tx, job, 'all');
    const directory = await readDirectory(tx, caller);
    const { rows, checked } = await check(
      tx,
      caller,
      directory,
      answered,
      before
    );
    await updateRows(tx, job, revisedRows(before, rows));
    await tx.db.update(ImportJobEntity, id, checked);
    return withErrors(tx, caller, checked);
  });

export const recheckImport = (
  ctx: Context,
  caller: Caller,
  id: string,
  { dateOrder, codes, person, ...answers }: ImportCheck
) =>
  checkAgain(ctx, caller, id, async (tx, job) => {
    const { orgId } = caller;
    if (codes) await explainCodes(tx, caller, codes);
    const peopleMeant = { ...job.peopleMeant };
    if (person) {
      const row = await tx.db.findOneBy(ImportRowEntity, {
        importId: id,
        id: person.row,
      });
      const user = await tx.db.findOneBy(UserEntity, {
        orgId,
        id: person.userId,
      });
      peopleMeant[personCellsKey(found(row, 'user').cells)] = found(
        user,
        'user'
      ).id;
    }
    return {
      dateOrder: dateOrder ?? job.dateOrder,
      answers: { ...job.answers, ...answers },
      peopleMeant,
    };
  });

export const pickShift = (
  ctx: Context,
  caller: Caller,
  id: string,
  pick: ShiftPick
) =>
  checkAgain(ctx, caller, id, async (tx, { choices }) => {
    const listed = new Set(idsOf(choices));
    if (!pick.riderIds.every(riderId => listed.has(riderId)))
      throw notFound('rider');
    if (
      pick.shiftId &&
      !idsOf(await readShifts(tx, caller)).includes(pick.shiftId)
    )
      throw notFound('shift');
    return { choices: withPick(choices, pick) };
  });
