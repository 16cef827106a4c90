// A table of the rows it is given, with optional sorting and selection.

import { Checkbox, Table, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { shallowEqual } from '@mantine/hooks';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import { memo, type Key, type MouseEvent, type ReactNode } from 'react';
import classes from './DataTable.module.css';

export interface Column<Row, Sort extends string = string> {
  title: string;
  render: (row: Row) => ReactNode;
  sort?: Sort;
  width?: number | string;
  /** Only screen readers get the title. */
  hideTitle?: boolean;
}

interface SortOrder<Sort> {
  sort: Sort;
  order: 'asc' | 'desc';
}

interface Sorting<Sort> extends SortOrder<Sort> {
  onChange: (next: SortOrder<Sort>) => void;
}

const ORDERS = {
  asc: { name: 'ascending', icon: ArrowUp },
  desc: { name: 'descending', icon: ArrowDown },
  none: { name: undefined, icon: ChevronsUpDown },
} as const;

interface ColumnHeadingProps<Row, Sort extends string> {
  column: Column<Row, Sort>;
  sorting?: Sorting<Sort>;
}

function ColumnHeading<Row, Sort extends string>({
  column: { title, sort, width, hideTitle },
  sorting,
}: ColumnHeadingProps<Row, Sort>) {
  const order = sorting && sorting.sort === sort ? sorting.order : 'none';
  const { name, icon: Icon } = ORDERS[order];
  const text = hideTitle ? <VisuallyHidden>{title}</VisuallyHidden> : title;
  return (
    <Table.Th scope="col" w={width} aria-sort={name}>
      {sort && sorting ? (
        <UnstyledButton
          className={classes.sorter}
          onClick={() =>
            sorting.onChange({ sort, order: order === 'asc' ? 'desc' : 'asc' })
          }
        >
          {text}
          <Icon size={13} />
        </UnstyledButton>
      ) : (
        text
      )}
    </Table.Th>
  );
}

interface TableRowProps<Row> {
  row: Row;
  columns: Column<Row>[];
  selected: boolean;
  checkboxCell?: ReactNode;
  onClick?: (row: Row) => void;
}

/** False for clicks on the row's controls, or in menus and dialogs they opened. */
const isOnRowItself = ({ target, currentTarget }: MouseEvent) =>
  target instanceof Element &&
  currentTarget.contains(target) &&
  !target.closest('a, button, input, label');

function UnmemoizedRow<Row>({
  row,
  columns,
  selected,
  checkboxCell,
  onClick,
}: TableRowProps<Row>) {
  return (
    <Table.Tr
      mod={{ clickable: Boolean(onClick), selected }}
      onClick={event => isOnRowItself(event) && onClick?.(row)}
    >
      {checkboxCell}
      {columns.map(({ title, render }) => (
        <Table.Td key={title}>{render(row)}</Table.Td>
      ))}
    </Table.Tr>
  );
}

/** Compares rows by value, so a live update re-renders only those that changed. */
const TableRow = memo(
  UnmemoizedRow,
  ({ row: oldRow, ...oldProps }, { row, ...props }) =>
    shallowEqual(oldProps, props) &&
    JSON.stringify(oldRow) === JSON.stringify(row)
) as typeof UnmemoizedRow;

interface Selection<Row> {
  rows: Row[];
  onChange: (rows: Row[]) => void;
  /** Completes "Select …" for a screen reader. */
  getName: (row: Row) => string;
  canSelect?: (row: Row) => boolean;
}

export interface TableProps<Row, Sort extends string> {
  label: string;
  columns: Column<Row, Sort>[];
  /** The row's `id` unless given. */
  rowKey?: (row: Row) => Key;
  /** Mouse only, so the row also needs a link or a button for the keyboard. */
  onRowClick?: (row: Row) => void;
  selection?: Selection<Row>;
}

interface DataTableProps<Row, Sort extends string> extends TableProps<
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

const defaultRowKey = (row: object) =>
  'id' in row ? String(row.id) : JSON.stringify(row);

export function DataTable<Row extends object, Sort extends string = string>({
  label,
  rows,
  columns,
  rowKey = defaultRowKey,
  onRowClick,
  selection,
  sorting,
}: DataTableProps<Row, Sort>) {
  const selectedKeys = new Set(selection?.rows.map(rowKey));
  const isSelected = (row: Row) => selectedKeys.has(rowKey(row));
  const selectable = rows.filter(row => selection?.canSelect?.(row) ?? true);
  const allSelected = selectable.length > 0 && selectable.every(isSelected);

  function select(changed: Row[], selected: boolean) {
    const keys = new Set(changed.map(rowKey));
    const others = selection?.rows.filter(row => !keys.has(rowKey(row))) ?? [];
    selection?.onChange(selected ? [...others, ...changed] : others);
  }

  const renderCheckbox = (row: Row) =>
    selection && (
      <Table.Td className={classes.checkbox} data-no-print>
        {selectable.includes(row) && (
          <label>
            <Checkbox
              aria-label={`Select ${selection.getName(row)}`}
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
              <Table.Th className={classes.checkbox} data-no-print>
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
              checkboxCell={renderCheckbox(row)}
              onClick={onRowClick}
            />
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
