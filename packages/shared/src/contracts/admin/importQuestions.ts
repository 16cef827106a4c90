// What a shift sheet's preview asks and finds, how an admin answers, and the
// grid of what it does to each person's days.

import { z } from 'zod';
import { fault } from '../../words/fault';
import {
  dateSchema,
  directionSchema,
  idSchema,
  instantSchema,
  requiredText,
} from '../fields';
import { dutySchema, legStateSchema } from '../roster';
import { sheetFieldSchema } from './sheets';

/** A `table` has a row for each seat or account, and a `list` for each shift. */
export const layoutSchema = z.enum(['table', 'list', 'grid']);
export type Layout = z.infer<typeof layoutSchema>;

export const dateOrderSchema = z.enum(['day_first', 'month_first']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

export const dateQuestionSchema = z.object({
  /** A date from the file that shows the difference. */
  example: z.string(),
  readings: z.record(dateOrderSchema, z.string().nullable()),
});
export type DateQuestion = z.infer<typeof dateQuestionSchema>;

export const firstDayQuestionSchema = z.object({
  heading: z.string(),
  /** The next few that it can be. */
  dates: z.array(dateSchema),
});
export type FirstDayQuestion = z.infer<typeof firstDayQuestionSchema>;

/** A shift's id, or a day that needs no seat. */
const codeMeaningSchema = z.union([idSchema, z.enum(['off', 'no_bus'])]);

/** A day that the sheet leaves `blank` for someone, or whose person it has `dropped`. */
const omissionSchema = z.enum(['blank', 'dropped']);
export type Omission = z.infer<typeof omissionSchema>;

export const answersSchema = z
  .object({
    /** Of a grid's first day. */
    firstDate: dateSchema,
    /** Whether a row's date is that of its shift, or the day that its bus leaves. */
    datesAre: z.enum(['shift', 'travel']),
    /** The seats to release. The others are kept. */
    release: z.array(omissionSchema).max(2),
    /** Lists those whom the sheet has dropped, however many they are. */
    listsDropped: z.boolean(),
  })
  .partial();
export type Answers = z.infer<typeof answersSchema>;

export const MAX_CODES_LISTED = 100;

export const checkSchema = answersSchema.extend({
  dateOrder: dateOrderSchema.optional(),
  /** Who is meant in a row. It holds for all rows that name them alike. */
  person: z
    .object({
      row: z
        .int()
        .min(1)
        .max(2 ** 30),
      userId: idSchema,
    })
    .optional(),
  /** Remembered for later imports. */
  codes: z
    .record(requiredText(300), codeMeaningSchema)
    .refine(
      codes => Object.keys(codes).length <= MAX_CODES_LISTED,
      fault('tooManyCodes', { limit: MAX_CODES_LISTED })
    )
    .optional(),
});
export type ImportCheck = z.infer<typeof checkSchema>;

export const nearMatchSchema = z.object({ id: idSchema, fullName: z.string() });

const codeUseSchema = z.object({ code: z.string(), cells: z.int() });

export const findingsSchema = z.object({
  /** The commonest first. */
  unknownCodes: z.array(codeUseSchema),
  /** Those that an admin has explained. */
  answeredCodes: z.array(codeUseSchema.extend({ meaning: codeMeaningSchema })),
  /** Read as working, though they don't say so. */
  unknownStatuses: z.array(z.string()),
  /** Someone whose nights pair up only if the dates are days of travel. */
  nightQuestion: z
    .object({ name: z.string(), date: dateSchema, time: z.string() })
    .nullable(),
  /** A roster's faulty rows by cause, each with the first of them. */
  causes: z.array(
    z.object({
      field: sheetFieldSchema,
      cause: z.string(),
      hint: z.string(),
      rows: z.int(),
      row: z.int(),
      typed: z.string(),
      meant: nearMatchSchema.optional(),
    })
  ),
  /** The legs that the roster doesn't book now, by cause. */
  otherLegs: z.array(
    z.object({ state: legStateSchema, legs: z.int(), people: z.int() })
  ),
  /** Seats from earlier imports, on the sheet's dates, of which it says nothing. */
  leftOut: z.array(
    z.object({
      omission: omissionSchema,
      seats: z.int(),
      people: z.int(),
      /** They are among the preview's people, not only counted. */
      isListed: z.boolean(),
    })
  ),
  /** The dates of the preview's grid. */
  dates: z.array(dateSchema),
  people: z.int(),
  /** Roster days to save, with or without a seat. */
  changedDays: z.int(),

  /** Filled cells of days that are over, which are passed over. */
  pastCells: z.int(),
});
export type Findings = z.infer<typeof findingsSchema>;

export const NO_FINDINGS: Findings = {
  unknownCodes: [],
  answeredCodes: [],
  unknownStatuses: [],
  nightQuestion: null,
  causes: [],
  otherLegs: [],
  leftOut: [],
  dates: [],
  people: 0,
  changedDays: 0,

  pastCells: 0,
};

const previewDaySchema = z.object({
  date: dateSchema,
  /** The sheet's row that it comes from. */
  row: z.int().optional(),
  /** Left out if the day stays as it is, whatever it was. */
  duty: dutySchema.optional(),
  before: dutySchema.optional(),
  /** Confirm saves it. */
  saves: z.literal(true).optional(),
  /** The text of a cell that wasn't understood, or why it wasn't saved. */
  unread: z.string().optional(),
  omission: omissionSchema.optional(),
  legs: z.array(
    z.object({
      direction: directionSchema,
      state: legStateSchema,
      action: z.enum(['book', 'move', 'release']).optional(),
      /** Of the seat that they get, or else of the one that they have. */
      pickupAt: instantSchema.optional(),
      /** The trip of the seat that they have, unless the roster made it and keeps it. */
      fromTripId: idSchema.optional(),
    })
  ),
});
export type PreviewDay = z.infer<typeof previewDaySchema>;

export const previewPersonSchema = z.object({
  /** Their place in the sheet. */
  id: z.int(),
  /** Null for someone who wasn't found. */
  userId: idSchema.nullable(),
  fullName: z.string(),
  staffNumber: z.string().nullable(),
  routeName: z.string().nullable(),
  days: z.array(previewDaySchema),
});
export type PreviewPerson = z.infer<typeof previewPersonSchema>;

export const peopleFilterSchema = z.enum([
  'all',
  'changes',
  'attention',
  'left_out',
]);
export type PeopleFilter = z.infer<typeof peopleFilterSchema>;
