// Earlier imports and their results.

import { Text, Title } from '@mantine/core';
import {
  IMPORTS_KEPT_DAYS,
  importsApi,
  type ImportStatus,
  type ImportSummary,
} from '@shiftline/shared/contracts/admin/imports';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { withFallback } from '@shiftline/shared/words/unknownValues';
import { FileClock } from 'lucide-react';
import { useNavigate } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { usePagedList } from '../../hooks/queries/lists';
import { useOrgTime } from '../../hooks/useOrgTime';
import type { Tone } from '../../theme/theme';
import { describeSaved, KIND_LABELS, skipsEveryFault } from './labels';

const STATUSES = withFallback<ImportStatus, { tone: Tone; children: string }>(
  {
    uploaded: { tone: 'warning', children: 'Needs an answer' },
    validated: { tone: 'warning', children: 'Not confirmed' },
    applied: { tone: 'good', children: 'Applied' },
    failed: { tone: 'bad', children: 'Not read' },
  },
  children => ({ tone: 'neutral', children })
);

function describeResult(job: ImportSummary): string {
  const { status, counts, failure, rowsSaved } = job;
  if (rowsSaved !== null) return `${formatNumber(rowsSaved)} saved so far`;
  if (status !== 'applied') return failure ?? 'Nothing applied yet';
  const faults = `, ${formatNumber(counts.error)} ${skipsEveryFault(job) ? 'skipped' : 'to look at'}`;
  return describeSaved(job) + (counts.error > 0 ? faults : '');
}

export function PastImports() {
  const list = usePagedList(importsApi.list, { defaults: { pageSize: 10 } });
  const { dayAndTime } = useOrgTime();
  const navigate = useNavigate();

  return (
    <PagedTable
      label="Past imports"
      list={list}
      filters={<Title order={2}>Past imports</Title>}
      onRowClick={({ id }) => navigate(`/import/${id}`)}
      columns={[
        {
          title: 'File',
          sort: 'fileName',
          width: '26%',
          render: ({ id, fileName, kind }) => (
            <TwoLines
              primary={fileName}
              secondary={KIND_LABELS[kind].name}
              to={`/import/${id}`}
            />
          ),
        },
        {
          title: 'Uploaded',
          sort: 'uploadedAt',
          width: 140,
          render: job => (
            <TwoLines
              plain
              primary={dayAndTime(job.uploadedAt)}
              secondary={job.uploadedBy}
            />
          ),
        },
        {
          title: 'Rows',
          sort: 'rowCount',
          render: ({ failure, rowCount }) =>
            failure ? '–' : formatNumber(rowCount),
        },
        {
          title: 'Status',
          render: ({ status, rowsSaved }) =>
            rowsSaved === null ? (
              <StatusPill {...STATUSES[status]} />
            ) : (
              <StatusPill tone="accent">Saving</StatusPill>
            ),
        },
        {
          title: 'Result',
          width: '27%',
          render: job => (
            <Text size="xs" c="dimmed">
              {describeResult(job)}
            </Text>
          ),
        },
      ]}
      empty={
        <EmptyState icon={FileClock} tone="neutral" title="No imports yet">
          Upload a sheet above. Each one stays here for {IMPORTS_KEPT_DAYS}{' '}
          days, with what became of its rows.
        </EmptyState>
      }
    />
  );
}
