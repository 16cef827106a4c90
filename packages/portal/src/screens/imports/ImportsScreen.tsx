// Starts an import, and lists the earlier ones.

import {
  Box,
  Button,
  Group,
  Menu,
  SegmentedControl,
  SimpleGrid,
  Stack,
  Text,
} from '@mantine/core';
import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import {
  importKindSchema,
  type ImportKind,
} from '@shiftline/shared/contracts/admin/sheets';
import { ChevronDown, Download } from 'lucide-react';
import { PageHeader } from '../../components/PageHeader';
import { Panel } from '../../components/Panel';
import { useDownload } from '../../hooks/queries/downloads';
import { useUrlQuery } from '../../hooks/useUrlQuery';
import { ImportSteps } from './ImportSteps';
import { KIND_LABELS } from './labels';
import { PastImports } from './PastImports';
import { SheetDropzone } from './SheetDropzone';

const GUIDES: Record<ImportKind, Record<string, Record<string, string>>> = {
  shifts: {
    'A roster, with people down and days across': {
      Person: 'Staff number, email or name',
      Days: 'Dates, or numbers under a month',
      Shift: 'Its code or name, such as E',
      Hours: 'Any, such as 0600-1400',
      Off: 'Releases that day’s seats',
      Blank: 'Changes nothing unless you say so',
    },
    'Or columns, with one row for each seat': {
      'Employee email': 'Or staff number, or name',
      Date: 'The day the shift starts',
      Direction: 'To work or To home',
      Route: 'Their own if empty',
      Stop: 'Their home stop if empty',
      Departure: 'Optional, such as 05:10',
    },
  },
  people: {
    'Columns, with one row for each person': {
      Name: 'In one column or two',
      'Email or staff number': 'Either will do, or both',
      Role: 'Optional, Rider if empty',
      'Route and home stop': 'Optional, by their names',
      Manager: 'Optional: email, number or name',
      'Mobile and status': 'Optional. Leavers are deactivated',
    },
  },
};

function ColumnGuide({ kind }: { kind: ImportKind }) {
  return Object.entries(GUIDES[kind]).map(([heading, hints]) => (
    <Box key={heading} px={4}>
      <Text fz={12} fw={600} c="dimmed" tt="uppercase" lts={0.4} mb={6}>
        {heading}
      </Text>
      <SimpleGrid
        component="dl"
        cols={{ base: 2, sm: 3, lg: 6 }}
        spacing="sm"
        m={0}
      >
        {Object.entries(hints).map(([title, hint]) => (
          <div key={title}>
            <Text component="dt" size="sm" fw={600}>
              {title}
            </Text>
            <Text component="dd" size="xs" c="dimmed">
              {hint}
            </Text>
          </div>
        ))}
      </SimpleGrid>
    </Box>
  ));
}

const TEMPLATES = [
  { layout: 'grid', name: 'A grid of your people and next week' },
  { layout: 'table', name: 'A list with a row for each seat' },
] as const;

function TemplateButton({ kind }: { kind: ImportKind }) {
  const { run, isPending } = useDownload(importsApi.template);
  const button = {
    variant: 'default',
    leftSection: <Download size={16} />,
    loading: isPending,
    children: 'Download template',
  };
  if (kind === 'people')
    return <Button {...button} onClick={() => run({ query: { kind } })} />;
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button {...button} rightSection={<ChevronDown size={16} />} />
      </Menu.Target>
      <Menu.Dropdown>
        {TEMPLATES.map(({ layout, name }) => (
          <Menu.Item
            key={layout}
            onClick={() => run({ query: { kind, layout } })}
          >
            {name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

export function ImportsScreen() {
  const { query, set } = useUrlQuery(importsApi.template.query);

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
            <TemplateButton kind={kind} />
          </Group>
          <SheetDropzone key={kind} kind={kind} />
          <ColumnGuide kind={kind} />
        </Stack>
      </Panel>
      <PastImports />
    </>
  );
}
