// Finds, lists and removes imports.

import {
  NO_FINDINGS,
  type Findings,
} from '@shiftline/shared/contracts/admin/importQuestions';
import {
  IMPORTS_KEPT_DAYS,
  type ImportJob,
  type ImportSummary,
} from '@shiftline/shared/contracts/admin/imports';
import type { Page, PageQuery } from '@shiftline/shared/contracts/paging';
import { daysBefore } from '@shiftline/shared/rules/time';
import { LessThan } from 'typeorm';
import { BulkJobEntity } from '../../db/entities/BulkJob';
import { ImportJobEntity } from '../../db/entities/ImportJob';
import { ImportPersonEntity } from '../../db/entities/ImportPerson';
import { ImportRowEntity } from '../../db/entities/ImportRow';
import { UserEntity } from '../../db/entities/User';
import { readPage } from '../../db/paging';
import { idsOf } from '../../lib/collections';
import { conflict, found } from '../../lib/refusal';
import {
  asBulk,
  inTransaction,
  type Caller,
  type Context,
  type Sendable,
  type Tx,
} from '../context';
import { sweepEach } from '../sweep';

type Sort = 'uploadedAt' | 'fileName' | 'rowCount';

const columns = (...names: (keyof ImportJobEntity)[]) =>
  names.map(name => `job."${name}" AS "${name}"`);

const summaries = ({ db }: Context, { orgId }: Caller) =>
  db
    .createQueryBuilder(ImportJobEntity, 'job')
    .innerJoin(UserEntity, 'uploader', 'uploader.id = job.uploadedById')
    .leftJoin(BulkJobEntity, 'applying', 'applying.id = job.id')
    .select(columns('id', 'orgId', 'kind', 'fileName', 'status', 'failure'))
    .addSelect(columns('layout', 'rowCount', 'uploadedAt', 'appliedAt'))
    .addSelect(`'{"released": 0}' || job.counts ::jsonb`, 'counts')
    .addSelect('uploader.fullName', 'uploadedBy')
    .addSelect('applying.itemsDone', 'rowsSaved')
    .where({ orgId });

export const listImports = (
  ctx: Context,
  caller: Caller,
  query: PageQuery<Sort>
): Promise<Page<Sendable<ImportSummary>>> =>
  readPage(summaries(ctx, caller), query, {
    search: ['job.fileName', 'uploader.fullName'],
    sort: {
      uploadedAt: 'job.uploadedAt',
      fileName: 'job.fileName',
      rowCount: 'job.rowCount',
    },
  });

export async function readImport(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<Sendable<ImportJob>> {
  const job = await summaries(ctx, caller)
    .addSelect(columns('sheetName', 'remarks', 'failedSincePreview'))
    .addSelect(columns('headings', 'dateQuestion', 'dateOrder'))
    .addSelect(columns('firstDayQuestion', 'answers', 'findings'))
    .addSelect('json_array_length(job.choices)', 'ridersWithChoice')
    .andWhere({ id })
    .getRawOne<
      Omit<Sendable<ImportJob>, keyof Findings> &
        Pick<ImportJobEntity, 'findings'>
    >();
  const { findings, ...stored } = found(job, 'import');
  return { ...stored, ...NO_FINDINGS, ...findings };
}

/** The answer to an upload, a check or a confirmation. */
export const withErrors = async (
  ctx: Context,
  caller: Caller,
  { id, errors }: ImportJobEntity
) => ({ ...(await readImport(ctx, caller, id)), errors });

export const findImport = async (
  { db }: Context,
  { orgId }: Caller,
  id: string
) => found(await db.findOneBy(ImportJobEntity, { id, orgId }), 'import');

/** Whoever changes an import or its rows holds this lock. */
export const lockImport = async ({ db }: Tx, { orgId }: Caller, id: string) =>
  found(
    await db.findOne(ImportJobEntity, {
      where: { id, orgId },
      lock: { mode: 'pessimistic_write' },
    }),
    'import'
  );

/** An organisation's checks and confirmations take one bulk connection in turn. */
export const asImportWork = (ctx: Context, { orgId }: Caller) =>
  asBulk(ctx, `imports ${orgId}`);

/** Its bulk job has the import's id. */
export const isConfirmed = async (
  { db }: Tx,
  { id, status }: ImportJobEntity
) => status === 'applied' || db.existsBy(BulkJobEntity, { id });

export async function refuseConfirmed(tx: Tx, job: ImportJobEntity) {
  if (await isConfirmed(tx, job))
    throw conflict(`already_applied.${job.appliedAt ? 'done' : 'underWay'}`);
}

export function refuseUnread({ failure }: ImportJobEntity): void {
  if (failure) throw conflict('import_failed', { failure });
}

/** The refusal of Confirm while the dates could mean two things. */
export function openQuestion(job: ImportJobEntity) {
  const { dateQuestion, firstDayQuestion, findings, answers } = job;
  if (dateQuestion && !job.dateOrder)
    return conflict('date_order_needed', { example: dateQuestion.example });
  if (firstDayQuestion && !answers.firstDate)
    return conflict('answer_needed.firstDate', {
      heading: firstDayQuestion.heading,
    });
  return findings.nightQuestion && !answers.datesAre
    ? conflict('answer_needed.datesAre', { name: findings.nightQuestion.name })
    : undefined;
}

async function deleteImport({ db }: Tx, id: string) {
  await db.delete(ImportJobEntity, id);
  await db.delete(ImportRowEntity, { importId: id });
  await db.delete(ImportPersonEntity, { importId: id });
}

export const discardImport = (ctx: Context, caller: Caller, id: string) =>
  inTransaction(asImportWork(ctx, caller), async tx => {
    await refuseConfirmed(tx, await lockImport(tx, caller, id));
    await deleteImport(tx, id);
  });

export async function forgetOldImports(ctx: Context) {
  const keptSince = daysBefore(ctx.clock.now(), IMPORTS_KEPT_DAYS);
  const old = await ctx.db.find(ImportJobEntity, {
    select: { id: true },
    where: { uploadedAt: LessThan(keptSince) },
  });
  await sweepEach(ctx, 'forget old imports', idsOf(old), id =>
    inTransaction(asBulk(ctx), tx => deleteImport(tx, id))
  );
}
