// The columns that a sheet needs, and what goes in each.

import { Box, SimpleGrid, Text } from '@mantine/core';
import {
  templateColumns,
  type Cells,
  type ImportKind,
} from '@shiftline/shared/contracts/admin/imports';

const ROW_IS: Record<ImportKind, string> = { shifts: 'seat', people: 'person' };

const HINTS: Record<ImportKind, Cells> = {
  shifts: {
    email: 'A rider’s or manager’s',
    date: 'The day the shift starts',
    direction: 'To work or To home',
    route: 'By its name',
    stop: 'The one near their home',
    time: 'Optional, such as 05:10',
  },
  people: {
    name: 'In one column or two',
    email: 'They sign in with it',
    role: 'Optional, Rider if empty',
    route: 'Optional, by its name',
    stop: 'Optional, on their route',
    manager: 'Optional, email or name',
  },
};

export function ColumnGuide({ kind }: { kind: ImportKind }) {
  return (
    <Box px={4}>
      <Text fz={12} fw={600} c="dimmed" tt="uppercase" lts={0.4} mb={6}>
        Columns, with one row for each {ROW_IS[kind]}
      </Text>
      <SimpleGrid
        component="dl"
        cols={{ base: 2, sm: 3, lg: 6 }}
        spacing="sm"
        m={0}
      >
        {templateColumns(kind).map(({ field, title }) => (
          <div key={field}>
            <Text component="dt" size="sm" fw={600}>
              {title}
            </Text>
            <Text component="dd" size="xs" c="dimmed">
              {HINTS[kind][field]}
            </Text>
          </div>
        ))}
      </SimpleGrid>
    </Box>
  );
}
