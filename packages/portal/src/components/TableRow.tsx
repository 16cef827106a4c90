// One row of a table, with its tick box if the table has them.

import { Table } from '@mantine/core';
import { shallowEqual } from '@mantine/hooks';
import { memo, type MouseEvent, type ReactNode } from 'react';
import type { Column } from './ColumnHeading';

interface TableRowProps<Row> {
  row: Row;
  columns: Column<Row>[];
  selected: boolean;
  tickCell?: ReactNode;
  onClick?: (row: Row) => void;
}

/** False for its own controls, and for menus and dialogs that they opened. */
const isOnRowItself = ({ target, currentTarget }: MouseEvent) =>
  target instanceof Element &&
  currentTarget.contains(target) &&
  !target.closest('a, button, input, label');

function RowOfCells<Row>({
  row,
  columns,
  selected,
  tickCell,
  onClick,
}: TableRowProps<Row>) {
  return (
    <Table.Tr
      mod={{ clickable: Boolean(onClick), selected }}
      onClick={event => isOnRowItself(event) && onClick?.(row)}
    >
      {tickCell}
      {columns.map(({ title, render }) => (
        <Table.Td key={title}>{render(row)}</Table.Td>
      ))}
    </Table.Tr>
  );
}

/** Given the same columns and handler, it is redrawn only when its data differs. */
export const TableRow = memo(
  RowOfCells,
  ({ row: oldRow, ...oldProps }, { row, ...props }) =>
    shallowEqual(oldProps, props) &&
    JSON.stringify(oldRow) === JSON.stringify(row)
) as typeof RowOfCells;
