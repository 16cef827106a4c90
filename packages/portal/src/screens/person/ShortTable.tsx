// A table that shows its first rows, and the rest on request.

import { Button, Text } from '@mantine/core';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { useState } from 'react';
import { DataTable, type TableProps } from '../../components/DataTable';

export function useFirstRows<Row>(all: Row[], count: number) {
  const [isWhole, setIsWhole] = useState(false);
  const rows = isWhole ? all : all.slice(0, count);
  const showAllButton = rows.length < all.length && (
    <Button variant="subtle" size="xs" mt="xs" onClick={() => setIsWhole(true)}>
      Show all {formatNumber(all.length)}
    </Button>
  );
  return { rows, showAllButton };
}

export const NothingYet = ({ children }: { children?: string }) => (
  <Text size="sm" c="dimmed">
    {children}
  </Text>
);

interface ShortTableProps<Row> extends TableProps<Row, string> {
  rows: Row[];
  shown?: number;
  empty?: string;
}

export function ShortTable<Row extends object>({
  shown = 5,
  empty,
  ...table
}: ShortTableProps<Row>) {
  const { rows, showAllButton } = useFirstRows(table.rows, shown);
  if (rows.length === 0) return <NothingYet>{empty}</NothingYet>;
  return (
    <div>
      <DataTable {...table} rows={rows} />
      {showAllButton}
    </div>
  );
}
