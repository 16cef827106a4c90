// A panel of Reports, and its table, which sorts and pages in the browser.

import { Text } from '@mantine/core';
import { compareNames } from '@shiftline/shared/rules/search';
import { useState, type ComponentProps, type ReactNode } from 'react';
import {
  DataTable,
  type Column,
  type TableProps,
} from '../../components/DataTable';
import { Pager } from '../../components/Pager';
import { Panel } from '../../components/Panel';

export const PAGE_SIZE = 10;

export function ReportPanel({
  description,
  children,
  ...panel
}: ComponentProps<typeof Panel> & { description: ReactNode }) {
  return (
    <Panel {...panel}>
      <Text size="xs" c="dimmed" mt={-10} mb={4}>
        {description}
      </Text>
      {children}
    </Panel>
  );
}

type SortValue = string | number | null;

export interface SortedColumn<Row> extends Omit<Column<Row>, 'sort'> {
  sortBy: (row: Row) => SortValue;
}

interface SortedTableProps<Row> extends TableProps<Row, string> {
  rows: Row[];
  columns: SortedColumn<Row>[];
  /** The title of the column that it opens sorted by, highest first. */
  highestFirst: string;
}

export function SortedTable<Row extends object>({
  rows,
  columns,
  highestFirst,
  ...table
}: SortedTableProps<Row>) {
  const [view, setView] = useState({ sort: highestFirst, sign: -1, page: 1 });
  const { sort, sign, page } = view;
  const valueIn = (title: string, row: Row) =>
    columns.find(column => column.title === title)?.sortBy(row) ?? null;

  const sorted = [...rows].sort((rowA, rowB) => {
    const [a, b] = [valueIn(sort, rowA), valueIn(sort, rowB)];
    // Rows without a value come last either way.
    if (a === null || b === null)
      return Number(a === null) - Number(b === null);
    return typeof a === 'string'
      ? sign * compareNames(a, String(b))
      : sign * (a - Number(b));
  });

  function sortBy(title: string) {
    const isText = rows.some(row => typeof valueIn(title, row) === 'string');
    const firstSign = isText ? 1 : -1;
    setView({ sort: title, sign: title === sort ? -sign : firstSign, page: 1 });
  }

  return (
    <>
      <DataTable
        {...table}
        rows={sorted.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)}
        columns={columns.map(column => ({ ...column, sort: column.title }))}
        sorting={{
          sort,
          order: sign > 0 ? 'asc' : 'desc',
          onChange: next => sortBy(next.sort),
        }}
      />
      {(rows.length > PAGE_SIZE || page > 1) && (
        <Pager
          page={page}
          pageSize={PAGE_SIZE}
          total={rows.length}
          onChange={next => setView({ ...view, page: next })}
        />
      )}
    </>
  );
}
