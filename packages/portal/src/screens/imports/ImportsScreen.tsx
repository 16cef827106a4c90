// Starts an import, and lists the earlier ones.

import {
  Box,
  Button,
  Group,
  SegmentedControl,
  SimpleGrid,
  Stack,
  Text,
} from '@mantine/core';
import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import {
  importKindSchema,
  templateColumns,
  type Cells,
  type ImportKind,
} from '@shiftline/shared/contracts/admin/sheets';
import { Download } from 'lucide-react';
import { PageHeader } from '../../components/PageHeader';
import { Panel } from '../../components/Panel';
import { useDownload } from '../../hooks/queries/downloads';
import { useUrlQuery } from '../../hooks/useUrlQuery';
import { ImportSteps } from './ImportSteps';
import { KIND_LABELS } from './labels';
import { PastImports } from './PastImports';
import { SheetDropzone } from './SheetDropzone';

const ROW_NOUNS: Record<ImportKind, string> = {
  shifts: 'seat',
  people: 'person',
};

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

function ColumnGuide({ kind }: { kind: ImportKind }) {
  return (
    <Box px={4}>
      <Text fz={12} fw={600} c="dimmed" tt="uppercase" lts={0.4} mb={6}>
        Columns, with one row for each {ROW_NOUNS[kind]}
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

export function ImportsScreen() {
  const { query, set } = useUrlQuery(importsApi.template.query);
  const template = useDownload(importsApi.template);
  const { kind } = query;

  return (
    <>
      <PageHeader title="Import" subtitle={KIND_LABELS[kind].purpose}>
        <ImportSteps done={0} />
      </PageHeader>
      <Panel>
        <Stack>
          <Group justify="space-between" gap="xs">
            <SegmentedControl
              aria-label="What to import"
              value={kind}
              onChange={value => set({ kind: value })}
              data={importKindSchema.options.map(value => ({
                value,
                label: KIND_LABELS[value].name,
              }))}
            />
            <Button
              variant="default"
              leftSection={<Download size={16} />}
              loading={template.isPending}
              onClick={() => template.run({ query })}
            >
              Download template
            </Button>
          </Group>
          <SheetDropzone key={kind} kind={kind} />
          <ColumnGuide kind={kind} />
        </Stack>
      </Panel>
      <PastImports />
    </>
  );
}
