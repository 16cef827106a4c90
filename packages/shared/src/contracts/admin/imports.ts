// Shift sheets and lists of people: upload, preview, confirm.

import { z } from 'zod';
import { fault } from '../../words/fault';

import { adminEndpoint } from '../endpoint';
import { clockTimeSchema, idSchema, instantSchema, listOf } from '../fields';
import { pageOf, pageQuery } from '../paging';
import {
  answersSchema,
  checkSchema,
  dateOrderSchema,
  dateQuestionSchema,
  findingsSchema,
  firstDayQuestionSchema,
  layoutSchema,
  nearMatchSchema,
  peopleFilterSchema,
  previewPersonSchema,
} from './importQuestions';
import {
  cellsSchema,
  columnChoiceSchema,
  headingSchema,
  importKindSchema,
  sheetFieldSchema,
} from './sheets';

export const IMPORT_LIMITS = {
  uploadMb: 20,
  unpackedMb: 150,
  rows: 200_000,
  gridCells: 600_000,
};
export const MEGABYTE = 1024 * 1024;
export const MAX_ERRORS_LISTED = 5000;
export const IMPORTS_KEPT_DAYS = 180;

/** `uploaded` waits for an answer about its dates, `validated` for Confirm. */
export const importStatusSchema = z.enum([
  'uploaded',
  'validated',
  'applied',
  'failed',
]);
export type ImportStatus = z.infer<typeof importStatusSchema>;

export const rowOutcomeSchema = z.enum([
  'new',
  'changed',
  'unchanged',
  'error',
  'deactivated',
  'released',
]);
export type RowOutcome = z.infer<typeof rowOutcomeSchema>;

/** Those that Confirm acts on. */
export const READY_OUTCOMES: RowOutcome[] = [
  'new',
  'changed',
  'released',
  'deactivated',
];

const count = z.number().int();
/** Of seats, or in a list of people of accounts. */
const countsSchema = z.object({
  new: count,
  changed: count,
  unchanged: count,
  released: count,
  /** Faulty rows and cells, and seats that are lacking. */
  error: count,
  /** Left out unless a list of people marks someone as having left. */
  deactivated: count.optional(),
});
export type ImportCounts = z.infer<typeof countsSchema>;

const rowProblemSchema = z.object({
  field: sheetFieldSchema,
  cause: z.string(),
  hint: z.string(),
  /** Who was probably meant. Check again with `person` to take them. */
  meant: nearMatchSchema.optional(),
});
export type RowProblem = z.infer<typeof rowProblemSchema>;

const importRowSchema = z.object({
  /** As Excel numbers it. */
  row: z.number().int(),
  cells: cellsSchema,
  outcome: rowOutcomeSchema,
  problem: rowProblemSchema.nullable(),
  /** What a good row does, with a line for each effect. */
  note: z.string().nullable(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const rowErrorSchema = z.object({ row: z.number().int(), message: z.string() });
export type RowError = z.infer<typeof rowErrorSchema>;

const importSummarySchema = z.object({
  id: idSchema,
  orgId: idSchema,
  kind: importKindSchema,
  layout: layoutSchema,
  fileName: z.string(),
  status: importStatusSchema,
  rowCount: z.number().int(),
  counts: countsSchema,
  /** Why a `failed` file couldn't be read. */
  failure: z.string().nullable(),
  uploadedAt: instantSchema,
  uploadedBy: z.string(),
  appliedAt: instantSchema.nullable(),
  /** How far a confirmed import has got. Null before that, and once applied. */
  rowsSaved: z.number().int().nullable(),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

const importJobSchema = importSummarySchema.extend({
  sheetName: z.string().nullable(),
  /** The file's columns, and what each was read as. */
  headings: z.array(headingSchema),
  /** Parts of the file that were passed over. */
  remarks: z.array(z.string()),
  /** Set when the file itself doesn't decide the order of day and month. */
  dateQuestion: dateQuestionSchema.nullable(),
  dateOrder: dateOrderSchema.nullable(),
  /** Set when a grid doesn't settle its month or week. */
  firstDayQuestion: firstDayQuestionSchema.nullable(),
  answers: answersSchema,
  ...findingsSchema.shape,
  /** Riders whose rows match several departures, with a shift picked or not. */
  ridersWithChoice: z.number().int(),
  /** Rows that the preview passed and Confirm didn't. */
  failedSincePreview: z.number().int(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

const checkedImportSchema = importJobSchema.extend({
  /** The first MAX_ERRORS_LISTED. `counts.error` counts them all. */
  errors: z.array(rowErrorSchema),
});

const timesSchema = z.array(clockTimeSchema).max(24 * 60);
const shiftTimesSchema = z.object({
  to_work: timesSchema,
  to_home: timesSchema,
});
export type ShiftTimes = z.infer<typeof shiftTimesSchema>;

const riderChoiceSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  email: z.string(),
  routeNames: z.array(z.string()),
  /** Rows that still wait for a shift. */
  openRows: z.number().int(),
  /** In the order they leave on a shift date, so a morning trip home is last. */
  departures: shiftTimesSchema,
  picked: shiftTimesSchema,
  /** Picked in place of departures. */
  shiftId: idSchema.optional(),
});
export type RiderChoice = z.infer<typeof riderChoiceSchema>;

const rowFilterSchema = z.enum(['all', 'ready', ...rowOutcomeSchema.options]);
export type RowFilter = z.infer<typeof rowFilterSchema>;

const kindQuery = z.object({ kind: importKindSchema.default('shifts') });

const uploadQuery = kindQuery.extend({
  dateOrder: dateOrderSchema.optional(),
  /** By name. Needed when several sheets hold rows to import. */
  sheet: z.string().max(300).optional(),
  /** Remembered for files with the same headings. */
  columns: columnChoiceSchema.optional(),
});
export type UploadQuery = z.infer<typeof uploadQuery>;

const shiftPickSchema = z.object({
  riderIds: z.array(idSchema).min(1, fault('noRider')),
  times: shiftTimesSchema.partial().default({}),
  shiftId: idSchema.optional(),
});
export type ShiftPick = z.infer<typeof shiftPickSchema>;

export const importsApi = {
  upload: adminEndpoint({
    method: 'post',
    path: '/admin/imports',
    summary: 'Upload a sheet and get its preview. Nothing is applied',
    upload: true,
    query: uploadQuery,
    reply: checkedImportSchema,
    status: 201,
  }),
  list: adminEndpoint({
    method: 'get',
    path: '/admin/imports',
    summary: 'Past imports',
    query: pageQuery(['uploadedAt', 'fileName', 'rowCount'], 'desc'),
    reply: pageOf(importSummarySchema),
  }),
  template: adminEndpoint({
    method: 'get',
    path: '/admin/imports/template',
    summary:
      'An empty sheet that offers the organisation’s routes and stops, or a grid of its riders and next week’s days',
    query: kindQuery.extend({
      layout: layoutSchema.exclude(['list']).optional(),
    }),
    download: true,
  }),
  get: adminEndpoint({
    method: 'get',
    path: '/admin/imports/:id',
    summary: 'An import’s preview or result, without its rows',
    reply: importJobSchema,
  }),
  rows: adminEndpoint({
    method: 'get',
    path: '/admin/imports/:id/rows',
    summary: 'The rows of an import, and what becomes of each',
    query: pageQuery(['row', 'email']).extend({
      show: rowFilterSchema.default('all'),
    }),
    reply: pageOf(importRowSchema),
  }),
  people: adminEndpoint({
    method: 'get',
    path: '/admin/imports/:id/people',
    summary: 'What an import does to each person’s roster days',
    query: pageQuery(['id', 'fullName']).extend({
      show: peopleFilterSchema.default('all'),
    }),
    reply: pageOf(previewPersonSchema),
  }),
  rejected: adminEndpoint({
    method: 'get',
    path: '/admin/imports/:id/rejected',
    summary: 'The rejected rows with their reasons, to mend and upload again',
    download: true,
  }),
  recheck: adminEndpoint({
    method: 'post',
    path: '/admin/imports/:id/check',
    summary: 'Check a preview again, with any answers to its questions',
    body: checkSchema,
    reply: checkedImportSchema,
  }),
  choices: adminEndpoint({
    method: 'get',
    path: '/admin/imports/:id/shifts',
    summary: 'The riders whose rows match several departures',
    reply: listOf(riderChoiceSchema),
  }),
  pickShift: adminEndpoint({
    method: 'post',
    path: '/admin/imports/:id/shifts',
    summary:
      'Put these riders’ rows without a time on a shift, or on one of these departures',
    body: shiftPickSchema,
    reply: checkedImportSchema,
  }),
  confirm: adminEndpoint({
    method: 'post',
    path: '/admin/imports/:id/confirm',
    summary: 'Apply the good rows. Safe to repeat',
    reply: checkedImportSchema,
  }),
  discard: adminEndpoint({
    method: 'delete',
    path: '/admin/imports/:id',
    summary: 'Discard an import that wasn’t applied',
  }),
};
