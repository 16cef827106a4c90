// An import's rows by what becomes of them, those with an error first.

import { Button, SegmentedControl } from '@mantine/core';
import {
  importsApi,
  SHEET_COLUMNS,
  type ImportJob,
  type ImportRow,
  type RowFilter,
} from '@shiftline/shared/contracts/admin/imports';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { CircleCheck, Download, ListX } from 'lucide-react';
import { BreakAtDomain } from '../../components/BreakAtDomain';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { SearchField } from '../../components/SearchField';
import { TwoLines } from '../../components/TwoLines';
import { useDownload } from '../../hooks/useDownload';
import { useOrgTime } from '../../hooks/useOrgTime';
import { usePagedList } from '../../hooks/usePagedList';
import classes from './Import.module.css';
import { SheetCell } from './SheetCell';
import { outcomeNames } from './words';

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

export function ImportRows({ job }: { job: ImportJob }) {
  const { id, kind, counts } = job;
  const list = usePagedList(importsApi.rows, {
    params: { id },
    defaults: { show: counts.error > 0 ? 'error' : 'all' },
  });
  const rejected = useDownload(importsApi.rejected);
  const { today } = useOrgTime();
  const { show, search = '' } = list.query;

  const names = { ...outcomeNames(job), all: 'All rows' };
  const filters: RowFilter[] =
    counts.changed > 0
      ? ['error', 'ready', 'changed', 'all']
      : ['error', 'ready', 'all'];
  const columnsInUse = SHEET_COLUMNS[kind].filter(({ field }) =>
    list.result.data?.items.some(
      row => row.cells[field] || row.problem?.field === field
    )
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
      actions={
        show === 'error' &&
        counts.error > 0 && (
          <Button
            variant="default"
            leftSection={<Download size={16} />}
            loading={rejected.isPending}
            onClick={() => rejected.run({ params: { id } })}
          >
            Download these rows
          </Button>
        )
      }
      columns={[
        {
          title: 'Row',
          sort: 'row',
          width: 64,
          render: ({ row }) => formatNumber(row),
        },
        ...columnsInUse.map(({ field, title }) => ({
          title,
          sort: field === 'email' ? field : undefined,
          render: (row: ImportRow) => (
            <SheetCell row={row} field={field} today={today} />
          ),
        })),
        {
          title: show === 'error' ? 'Problem' : 'Result',
          width: '24%',
          render: ({ problem, outcome, note }) => (
            <div className={classes.verdict}>
              <TwoLines
                primary={problem?.cause ?? names[outcome]}
                secondary={
                  problem ? <BreakAtDomain text={problem.hint} /> : note
                }
              />
            </div>
          ),
        },
      ]}
      empty={show === 'error' ? NO_ERRORS : NO_ROWS}
    />
  );
}
