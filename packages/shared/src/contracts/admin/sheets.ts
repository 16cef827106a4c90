// The columns that a sheet can have, and how an admin says which is which.

import { z } from 'zod';
import { withFallback } from '../../words/unknownValues';

export const importKindSchema = z.enum(['shifts', 'people']);
export type ImportKind = z.infer<typeof importKindSchema>;

export const sheetFieldSchema = z.enum([
  'staffNumber',
  'name',
  'firstName',
  'surname',
  'email',
  'mobile',
  'language',
  'role',
  'date',
  'endDate',
  'direction',
  'route',
  'stop',
  'dropOff',
  'time',
  'pickupTime',
  'shift',
  'start',
  'end',
  'manager',
  'status',
]);
export type SheetField = z.infer<typeof sheetFieldSchema>;

export const cellsSchema = z.partialRecord(sheetFieldSchema, z.string());
export type Cells = z.infer<typeof cellsSchema>;

/** What a row's person is found by, in order of preference. */
export const PERSON_FIELDS: SheetField[] = [
  'staffNumber',
  'email',
  'name',
  'firstName',
  'surname',
];

interface TitledField {
  field: SheetField;
  title: string;
  extra?: true;
}

const extra = (field: SheetField, title: string): TitledField => ({
  field,
  title,
  extra: true,
});

const NAME_PARTS = [
  extra('firstName', 'First name'),
  extra('surname', 'Last name'),
];

/** Each kind's columns, as the preview heads them. The template has no `extra`. */
export const SHEET_COLUMNS = withFallback<ImportKind, TitledField[]>(
  {
    shifts: [
      extra('staffNumber', 'Staff number'),
      extra('name', 'Name'),
      ...NAME_PARTS,
      { field: 'email', title: 'Employee email' },
      { field: 'date', title: 'Date' },
      extra('endDate', 'End date'),
      extra('shift', 'Shift'),
      extra('start', 'Start'),
      extra('end', 'End'),
      { field: 'direction', title: 'Direction' },
      { field: 'route', title: 'Route' },
      { field: 'stop', title: 'Stop' },
      extra('dropOff', 'Drop-off'),
      { field: 'time', title: 'Departure' },
      extra('pickupTime', 'Pickup time'),
      extra('status', 'Status'),
    ],
    people: [
      { field: 'name', title: 'Name' },
      ...NAME_PARTS,
      { field: 'email', title: 'Email' },
      { field: 'role', title: 'Role' },
      { field: 'route', title: 'Route' },
      { field: 'stop', title: 'Home stop' },
      { field: 'manager', title: 'Manager' },
      { field: 'staffNumber', title: 'Staff number' },
      { field: 'mobile', title: 'Mobile' },
      { field: 'language', title: 'Language' },
      extra('status', 'Status'),
    ],
  },
  () => []
);

/** The template's columns, and any `extra` one that a file has. */
export const templateColumns = (kind: ImportKind, inFile: Cells = {}) =>
  SHEET_COLUMNS[kind].filter(({ field, extra }) => !extra || inFile[field]);

export const headingSchema = z.object({
  letters: z.string(),
  /** Empty for a column without one. */
  text: z.string(),
  /** What the column is read as. Null if it isn't used. */
  field: sheetFieldSchema.nullable(),
});
export type Heading = z.infer<typeof headingSchema>;

const FIELD_AND_LETTERS = `(${sheetFieldSchema.options.join('|')}):[A-Z]{1,3}`;

/** `staffNumber:A,surname:C`. Columns that it leaves out aren't used. */
export const columnChoiceSchema = z
  .string()
  .max(500)
  .regex(new RegExp(`^${FIELD_AND_LETTERS}(,${FIELD_AND_LETTERS})*$`));

export const toColumnChoice = (headings: Heading[]): string =>
  headings
    .flatMap(({ field, letters }) => (field ? `${field}:${letters}` : []))
    .join();

export const chosenField = (choice: string, letters: string) =>
  sheetFieldSchema.options.find(field =>
    choice.split(',').includes(`${field}:${letters}`)
  ) ?? null;

/** The details of a refusal that a choice of `columns` can mend. */
export const unreadColumnsSchema = z.object({
  sheetName: z.string().nullable(),
  headings: z.array(headingSchema),
});

/** The refusal of an upload that has to name its `sheet`, and its details. */
export const WHICH_SHEET = 'which_sheet';
export const sheetChoiceSchema = z.object({ sheets: z.array(z.string()) });
