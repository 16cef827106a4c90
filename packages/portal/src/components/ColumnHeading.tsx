// A table column's heading, which sorts by it where the server can.

import { Table, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import type { ReactNode } from 'react';
import classes from './PlainTable.module.css';

export interface Column<Row, Sort extends string = string> {
  title: string;
  render: (row: Row) => ReactNode;
  sort?: Sort;
  width?: number | string;
  /** Leaves the title to screen readers. */
  hideTitle?: boolean;
}

interface SortOrder<Sort> {
  sort: Sort;
  order: 'asc' | 'desc';
}

export interface Sorting<Sort> extends SortOrder<Sort> {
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

export function ColumnHeading<Row, Sort extends string>({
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
