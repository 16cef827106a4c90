// A table of the rows it is given, with optional sorting and selection.

import { Checkbox, Table } from '@mantine/core';
import type { Key } from 'react';
import { ColumnHeading, type Column, type Sorting } from './ColumnHeading';
import classes from './PlainTable.module.css';
import { TableRow } from './TableRow';

export type { Column };

interface Selection<Row> {
  rows: Row[];
  onChange: (rows: Row[]) => void;
  /** Completes "Select …" for a screen reader. */
  nameOf: (row: Row) => string;
  canSelect?: (row: Row) => boolean;
}

export interface TableProps<Row, Sort extends string> {
  label: string;
  columns: Column<Row, Sort>[];
  /** The row's `id` unless given. */
  rowKey?: (row: Row) => Key;
  /** A shortcut for the pointer: the row also needs a link or a button. */
  onRowClick?: (row: Row) => void;
  selection?: Selection<Row>;
}

interface PlainTableProps<Row, Sort extends string> extends TableProps<
  Row,
  Sort
> {
  rows: readonly Row[];
  sorting?: Sorting<Sort>;
}

/** The last column, for a row's menu or buttons. */
export const actionsColumn = <Row,>(render: Column<Row>['render']) => ({
  title: 'Actions',
  hideTitle: true,
  width: 60,
  render,
});

const idOf = (row: object) =>
  'id' in row ? String(row.id) : JSON.stringify(row);

export function PlainTable<Row extends object, Sort extends string = string>({
  label,
  rows,
  columns,
  rowKey = idOf,
  onRowClick,
  selection,
  sorting,
}: PlainTableProps<Row, Sort>) {
  const selectedKeys = new Set(selection?.rows.map(rowKey));
  const isSelected = (row: Row) => selectedKeys.has(rowKey(row));
  const selectable = rows.filter(row => selection?.canSelect?.(row) ?? true);
  const allSelected = selectable.length > 0 && selectable.every(isSelected);

  function select(changed: Row[], selected: boolean) {
    const keys = new Set(changed.map(rowKey));
    const others = selection?.rows.filter(row => !keys.has(rowKey(row))) ?? [];
    selection?.onChange(selected ? [...others, ...changed] : others);
  }

  const tickCellOf = (row: Row) =>
    selection && (
      <Table.Td className={classes.tick} data-no-print>
        {selectable.includes(row) && (
          <label>
            <Checkbox
              aria-label={`Select ${selection.nameOf(row)}`}
              checked={isSelected(row)}
              onChange={() => select([row], !isSelected(row))}
            />
          </label>
        )}
      </Table.Td>
    );

  return (
    <div className={classes.scroller}>
      <Table aria-label={label} className={classes.table}>
        <Table.Thead>
          <Table.Tr>
            {selection && (
              <Table.Th className={classes.tick} data-no-print>
                <label>
                  <Checkbox
                    aria-label="Select all on this page"
                    checked={allSelected}
                    indeterminate={!allSelected && selectable.some(isSelected)}
                    onChange={() => select(selectable, !allSelected)}
                  />
                </label>
              </Table.Th>
            )}
            {columns.map(column => (
              <ColumnHeading
                key={column.title}
                column={column}
                sorting={sorting}
              />
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(row => (
            <TableRow
              key={rowKey(row)}
              row={row}
              columns={columns}
              selected={isSelected(row)}
              tickCell={tickCellOf(row)}
              onClick={onRowClick}
            />
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
