// The workbooks that an admin fills in or mends, and then uploads.

import type { Layout } from '@shiftline/shared/contracts/admin/importQuestions';
import type { ImportRow } from '@shiftline/shared/contracts/admin/imports';
import {
  templateColumns,
  type Cells,
  type ImportKind,
  type SheetField,
} from '@shiftline/shared/contracts/admin/sheets';
import { dateSchema } from '@shiftline/shared/contracts/fields';
import type { Route } from '@shiftline/shared/contracts/routes';
import { isActivePassenger, ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { compareNames } from '@shiftline/shared/rules/search';
import { nameHours } from '@shiftline/shared/rules/shifts';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import {
  addDays,
  formatDate,
  localDate,
  startOfWeek,
} from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import { batchesInTurns } from '../../lib/batches';
import { byId } from '../../lib/collections';
import { columnLetters } from '../../lib/sheets/grid';
import { resolveDay } from '../../lib/sheets/gridDates';
import type {
  Download,
  OutputColumn,
  OutputSheet,
} from '../../lib/sheets/output';
import { writeWorkbook } from '../../lib/sheets/writeWorkbook';
import { asBulk, type Caller, type Context } from '../context';
import { readRoutes } from '../network/readRoutes';
import { readShifts } from '../shifts/shifts';
import { readDirectory } from './directory';
import { findImport } from './importJobs';
import { normaliseCells, rowBatches } from './importRows';
import type { RowResult } from './rowResult';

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

/** The site's riders down, and next week's days across. */
async function gridTemplate(ctx: Context, caller: Caller): Promise<Download> {
  const { everyone, organisation, routes } = await readDirectory(
    asBulk(ctx),
    caller
  );
  const shifts = await readShifts(ctx, caller);
  const monday = addDays(
    startOfWeek(localDate(ctx.clock.now(), organisation.timezone)),
    7
  );
  const lines = byId(routes);
  const riders = everyone
    .filter(isActivePassenger)
    .sort((a, b) => compareNames(a.fullName, b.fullName))
    .map(rider => [
      rider.staffNumber,
      rider.fullName,
      realEmailOf(rider),
      lines.get(rider.routeId ?? '')?.name ?? null,
    ]);
  const columns = [
    ...Object.entries({
      'Staff number': 16,
      Name: 26,
      Email: 34,
      Route: 20,
    }).map(([title, width]) => ({ title, width })),
    ...Array.from({ length: 7 }, (_, day) => ({
      title: formatDate(addDays(monday, day), 'ddd D MMM YYYY'),
      width: 19,
    })),
  ];
  return {
    name: `roster-${monday}.xlsx`,
    content: writeWorkbook(
      { name: 'Roster', columns, batches: batchesInTurns(riders) },
      {
        name: 'What to write',
        columns: [
          { title: 'Write', width: 20 },
          { title: 'Or', width: 20 },
          { title: 'For', width: 28 },
        ],
        batches: [
          shifts.map(shift => [
            shift.name,
            shift.codes.join(', '),
            nameHours(shift),
          ]),
          [
            ['06:00-14:00', '0600-1400', 'Any hours'],
            ['Off', null, 'A day that needs no seats'],
          ],
        ],
      }
    ),
  };
}

export async function templateFile(
  ctx: Context,
  caller: Caller,
  { kind, layout }: { kind: ImportKind; layout?: Layout }
): Promise<Download> {
  if (kind === 'shifts' && layout === 'grid') return gridTemplate(ctx, caller);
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

/** Those with which the rows are read as they were the first time. */
function rejectedColumns({ kind, layout, columns, answers }: ImportJobEntity) {
  const inFile =
    layout === 'grid' ? { ...columns, date: '-', shift: '-' } : columns;
  return columnsOf(kind, inFile)
    .filter(({ field }) => layout === 'table' || inFile[field])
    .map(column =>
      column.field === 'date' && answers.datesAre === 'travel'
        ? { ...column, title: 'Travel date' }
        : column
    );
}

export async function rejectedRowsFile(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<Download> {
  const job = await findImport(ctx, caller, id);
  const columns = rejectedColumns(job);
  // A grid comes back as a list, with a row for each filled cell.
  const asList = ({ days, ...line }: RowResult) =>
    days
      ? Object.entries(days).flatMap(([label, shift]) =>
          shift
            ? {
                ...line,
                cells: {
                  ...line.cells,
                  date: resolveDay(label, job.answers.firstDate),
                  shift,
                },
              }
            : []
        )
      : [line];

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
      yield rows.flatMap(asList).map(cellsOf);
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
