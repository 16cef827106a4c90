// Starts an import, and lists the earlier ones.

import { Button, Group, SegmentedControl, Stack } from '@mantine/core';
import {
  importKindSchema,
  importsApi,
} from '@shiftline/shared/contracts/admin/imports';
import { Download } from 'lucide-react';
import { PageHeader } from '../../components/PageHeader';
import { Panel } from '../../components/Panel';
import { useAddressQuery } from '../../hooks/useAddressQuery';
import { useDownload } from '../../hooks/useDownload';
import { ColumnGuide } from './ColumnGuide';
import { ImportSteps } from './ImportSteps';
import { PastImports } from './PastImports';
import { SheetDrop } from './SheetDrop';
import { KIND_WORDS } from './words';

export function ImportsScreen() {
  const { query, set } = useAddressQuery(importsApi.template.query);
  const template = useDownload(importsApi.template);
  const { kind } = query;

  return (
    <>
      <PageHeader title="Import" subtitle={KIND_WORDS[kind].purpose}>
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
                label: KIND_WORDS[value].name,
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
          <SheetDrop key={kind} kind={kind} />
          <ColumnGuide kind={kind} />
        </Stack>
      </Panel>
      <PastImports />
    </>
  );
}
