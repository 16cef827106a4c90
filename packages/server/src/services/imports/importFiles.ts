// The workbooks that an admin fills in or mends, and then uploads.

import type { ImportRow } from '@shiftline/shared/contracts/admin/imports';
import {
  templateColumns,
  type Cells,
  type ImportKind,
  type SheetField,
} from '@shiftline/shared/contracts/admin/sheets';
import { dateSchema } from '@shiftline/shared/contracts/fields';
import type { Route } from '@shiftline/shared/contracts/routes';
import { ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { compareNames } from '@shiftline/shared/rules/search';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { columnLetters } from '../../lib/sheets/grid';
import type {
  Download,
  OutputColumn,
  OutputSheet,
} from '../../lib/sheets/output';
import { writeWorkbook } from '../../lib/sheets/writeWorkbook';
import { asBulk, type Caller, type Context } from '../context';
import { readRoutes } from '../network/readRoutes';
import { findImport } from './importJobs';
import { normaliseCells, rowBatches } from './importRows';

const LOOKS: Partial<Record<SheetField, Partial<OutputColumn>>> = {
  email: { width: 36 },
  manager: { width: 36 },
  date: { width: 14, shows: 'date' },
  time: { width: 14, shows: 'time' },
  direction: { width: 14 },
  role: { width: 14 },
};

/** `inFile` names the extra columns to include. */
const columnsOf = (kind: ImportKind, inFile: Cells = {}) =>
  templateColumns(kind, inFile).map(column => ({
    ...column,
    width: 24,
    ...LOOKS[column.field],
  }));

const namesOf = (items: { name: string }[]) =>
  [...new Set(items.map(({ name }) => name))].sort((a, b) =>
    compareNames(a, b)
  );

const routeGuide = (routes: Route[]): OutputSheet => ({
  name: 'Routes and stops',
  columns: [
    { title: 'Route', width: 24 },
    { title: 'Direction', width: 14 },
    { title: 'Stop', width: 28 },
    { title: 'Minutes after departure', width: 26 },
  ],
  batches: routes.map(({ name, direction, stops }) =>
    stops.map(stop => [
      name,
      DIRECTION_NAMES[direction],
      stop.name,
      stop.offsetMin,
    ])
  ),
});

export async function templateFile(
  ctx: Context,
  caller: Caller,
  kind: ImportKind
): Promise<Download> {
  const routes = await readRoutes(ctx, caller);
  const offered: Partial<Record<SheetField, string[]>> = {
    direction: Object.values(DIRECTION_NAMES),
    role: Object.values(ROLE_NAMES),
    route: namesOf(routes),
    stop: namesOf(routes.flatMap(({ stops }) => stops)),
  };
  const columns = columnsOf(kind);
  const listed = columns.filter(({ field }) => offered[field]?.length);
  const lists = listed.map(({ field }) => offered[field] ?? []);
  const length = Math.max(...lists.map(list => list.length));

  const withChoices = columns.map(column => {
    const index = listed.indexOf(column);
    if (index < 0) return column;
    const [letters, last] = [
      columnLetters(index),
      (lists[index]?.length ?? 0) + 1,
    ];
    return { ...column, choices: `Lists!$${letters}$2:$${letters}$${last}` };
  });
  return {
    name: kind === 'shifts' ? 'shift-sheet.xlsx' : 'people.xlsx',
    content: writeWorkbook(
      {
        name: kind === 'shifts' ? 'Roster' : 'People',
        columns: withChoices,
        batches: [],
      },
      routeGuide(routes),
      {
        name: 'Lists',
        columns: listed,
        batches: [
          Array.from({ length }, (_, row) =>
            lists.map(list => list[row] ?? null)
          ),
        ],
      }
    ),
  };
}

export async function rejectedRowsFile(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<Download> {
  const job = await findImport(ctx, caller, id);
  const columns = columnsOf(job.kind, job.columns);

  function cellsOf({ row, cells: typed, problem }: ImportRow) {
    const cells = normaliseCells(typed, job);
    const date = dateSchema.safeParse(cells.date).data;
    return [
      ...columns.map(({ field }) =>
        field === 'date' && date ? new Date(date) : (cells[field] ?? null)
      ),
      row,
      problem && `${problem.cause}. ${problem.hint}`,
    ];
  }
  async function* batches() {
    for await (const rows of rowBatches(asBulk(ctx), job, 'error'))
      yield rows.map(cellsOf);
  }

  return {
    name: `${job.fileName.replace(/(-rejected)?\.\w+$/, '')}-rejected.xlsx`,
    content: writeWorkbook({
      name: 'Rejected rows',
      columns: [
        ...columns,
        { title: 'Original row', width: 15 },
        { title: 'Problem', width: 70 },
      ],
      batches: batches(),
    }),
  };
}
