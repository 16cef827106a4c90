// An import's rows, filtered by outcome. It opens on the errors, if any.

import { Button, SegmentedControl } from '@mantine/core';
import {
  importsApi,
  READY_OUTCOMES,
  type ImportJob,
  type ImportRow,
  type RowFilter,
} from '@shiftline/shared/contracts/admin/imports';
import {
  SHEET_COLUMNS,
  type SheetField,
} from '@shiftline/shared/contracts/admin/sheets';
import { dateSchema } from '@shiftline/shared/contracts/fields';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { formatDate } from '@shiftline/shared/rules/time';
import { withFallback } from '@shiftline/shared/words/unknownValues';
import { CircleCheck, Download, ListX } from 'lucide-react';
import { EmailText } from '../../components/EmailText';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { SearchField } from '../../components/SearchField';
import { TwoLines } from '../../components/TwoLines';
import { useDownload } from '../../hooks/queries/downloads';
import { usePagedList } from '../../hooks/queries/lists';
import { useOrgTime } from '../../hooks/useOrgTime';
import classes from './Import.module.css';
import { outcomeLabels } from './labels';

interface SheetCellProps {
  row: ImportRow;
  field: SheetField;
  today: string;
  /** For a cell that stands under another column's heading. */
  label?: string;
}

const hasCell = (row: ImportRow, field: SheetField) =>
  Boolean(row.cells[field]) || row.problem?.field === field;

/** Highlights the cell that caused its row's error. */
function SheetCell({ row, field, today, label }: SheetCellProps) {
  const typed = row.cells[field] ?? '';
  const isDate = field === 'date' && dateSchema.safeParse(typed).success;
  // A year other than this one is shown, because it is often the mistake.
  const pattern = typed.startsWith(today.slice(0, 4))
    ? undefined
    : 'D MMM YYYY';
  const text = isDate ? formatDate(typed, pattern) : typed;
  const content = <EmailText text={text} />;
  return (
    <div className={classes.cell} data-field={field}>
      {label && <small>{label} </small>}
      {row.problem?.field === field ? (
        <mark className={classes.invalid}>{text ? content : 'Empty'}</mark>
      ) : (
        content
      )}
    </div>
  );
}

/** With more, a laptop would scroll sideways, so related ones share a column. */
const MAX_COLUMNS = 6;
const RELATED_FIELDS: SheetField[][] = [
  ['name', 'firstName', 'surname', 'staffNumber', 'role', 'status'],
  ['email', 'mobile', 'language'],
  ['date', 'endDate', 'shift', 'start', 'end', 'direction', 'time'],
  ['route', 'stop', 'pickupTime', 'dropOff', 'manager'],
];

function sheetColumns(inUse: (typeof SHEET_COLUMNS)['people'], today: string) {
  const groups =
    inUse.length > MAX_COLUMNS
      ? RELATED_FIELDS.map(fields =>
          fields.flatMap(field => inUse.filter(one => one.field === field))
        )
      : inUse.map(column => [column]);
  return groups.flatMap(([first, ...others]) =>
    first
      ? {
          title: first.title,
          sort: first.field === 'email' ? first.field : undefined,
          render: (row: ImportRow) => (
            <div className={others.length > 0 ? classes.shared : undefined}>
              <SheetCell row={row} field={first.field} today={today} />
              {others
                .filter(({ field }) => hasCell(row, field))
                .map(({ field, title }) => (
                  <SheetCell
                    key={field}
                    label={title}
                    {...{ row, field, today }}
                  />
                ))}
            </div>
          ),
        }
      : []
  );
}

const NO_ERRORS = (
  <EmptyState icon={CircleCheck} tone="good" title="Every row is fine">
    Nothing in this sheet needs mending.
  </EmptyState>
);
const NO_ROWS = (
  <EmptyState icon={ListX} tone="neutral" title="No rows here">
    All rows shows what becomes of each one.
  </EmptyState>
);

export function RejectedRowsButton({
  job: { id, counts },
}: {
  job: ImportJob;
}) {
  const rejected = useDownload(importsApi.rejected);
  if (counts.error === 0) return null;
  return (
    <Button
      variant="default"
      leftSection={<Download size={16} />}
      loading={rejected.isPending}
      onClick={() => rejected.run({ params: { id } })}
    >
      Download these rows
    </Button>
  );
}

export function ImportRows({ job }: { job: ImportJob }) {
  const { id, kind, counts } = job;
  const list = usePagedList(importsApi.rows, {
    params: { id },
    defaults: { show: counts.error > 0 ? 'error' : 'all' },
  });

  const { today } = useOrgTime();
  const { show, search = '' } = list.query;

  const names = withFallback(
    { ...outcomeLabels(job), all: 'All rows' },
    String
  );
  const filters: RowFilter[] = [
    'error',
    'ready',
    ...READY_OUTCOMES.filter(outcome => outcome !== 'new' && counts[outcome]),
    'all',
  ];
  const columnsInUse = SHEET_COLUMNS[kind].filter(({ field }) =>
    list.result.data?.items.some(row => hasCell(row, field))
  );

  return (
    <PagedTable
      label="Rows"
      list={list}
      rowKey={({ row }) => row}
      filters={
        <>
          <SegmentedControl
            aria-label="Rows to show"
            value={show}
            onChange={value => list.set({ show: value })}
            data={filters.map(value => ({ value, label: names[value] }))}
          />
          <SearchField
            label="Search rows"
            value={search}
            onChange={text => list.set({ search: text })}
          />
        </>
      }
      actions={show === 'error' && <RejectedRowsButton job={job} />}
      columns={[
        {
          title: 'Row',
          sort: 'row',
          width: 64,
          render: ({ row }) => formatNumber(row),
        },
        ...sheetColumns(columnsInUse, today),
        {
          title: show === 'error' ? 'Problem' : 'Result',
          width: '24%',
          render: ({ problem, outcome, note }) => (
            <div className={classes.result} data-kind={kind}>
              <TwoLines
                primary={problem?.cause ?? names[outcome]}
                secondary={problem ? <EmailText text={problem.hint} /> : note}
              />
            </div>
          ),
        },
      ]}
      empty={show === 'error' ? NO_ERRORS : NO_ROWS}
    />
  );
}
