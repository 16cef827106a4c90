// One import: its preview before Confirm, and its result afterwards.

import { Button, Group, Stack } from '@mantine/core';
import {
  dateOrderSchema,
  importsApi,
  type DateQuestion,
  type ImportJob,
  type ImportStatus,
} from '@shiftline/shared/contracts/admin/imports';
import { countOf } from '@shiftline/shared/rules/counts';
import { withFallback } from '@shiftline/shared/words/unknownValues';
import { CalendarSearch, FileX } from 'lucide-react';
import { useParams } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { PageHeader } from '../../components/PageHeader';
import { PagePanel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { StatCards } from '../../components/StatCards';
import { useImport, useImportMutation } from '../../hooks/queries/imports';
import { useOrgTime } from '../../hooks/useOrgTime';
import { ColumnSummary } from './ColumnSummary';
import { ImportFooter } from './ImportFooter';
import { ImportNotices } from './ImportNotices';
import { ImportRows } from './ImportRows';
import { ImportSteps } from './ImportSteps';
import { dateOrderLabel, KIND_LABELS, outcomeLabels } from './labels';

interface DateQuestionPanelProps {
  importId: string;
  question: DateQuestion;
}

/** Asks whether the day or the month comes first in ambiguous dates. */
function DateQuestionPanel({ importId, question }: DateQuestionPanelProps) {
  const recheck = useImportMutation(importsApi.recheck, importId);
  const answers = (
    <Stack>
      <Group justify="center" gap="xs">
        {dateOrderSchema.options.map(dateOrder => (
          <Button
            key={dateOrder}
            variant="light"
            loading={
              recheck.isPending && recheck.variables.dateOrder === dateOrder
            }
            onClick={() => recheck.mutate({ dateOrder })}
          >
            {dateOrderLabel(question, dateOrder)}
          </Button>
        ))}
      </Group>
      <ErrorBanner error={recheck.error} />
    </Stack>
  );
  return (
    <PagePanel>
      <EmptyState
        icon={CalendarSearch}
        tone="warning"
        title={`Which date is ${question.example}?`}
        control={answers}
      >
        The dates in this file don’t show whether the day or the month comes
        first. Your answer applies to the whole column.
      </EmptyState>
    </PagePanel>
  );
}

const STEPS_DONE: Record<ImportStatus, number> = withFallback(
  {
    failed: 0,
    uploaded: 1,
    validated: 1,
    applied: 3,
  },
  () => 1
);

const OUTCOME_TONES = [
  ['new', 'good'],
  ['changed', 'accent'],
  ['deactivated', 'warning'],
  ['unchanged', undefined],
  ['error', 'bad'],
] as const;

function ImportBody({ job }: { job: ImportJob }) {
  if (job.failure)
    return (
      <PagePanel>
        <EmptyState icon={FileX} tone="bad" title="This file couldn’t be read">
          {job.failure}
        </EmptyState>
      </PagePanel>
    );
  if (job.dateQuestion && !job.dateOrder)
    return <DateQuestionPanel importId={job.id} question={job.dateQuestion} />;

  return (
    <>
      <StatCards
        stats={OUTCOME_TONES.filter(([outcome]) => outcome in job.counts).map(
          ([outcome, tone]) => ({
            label: outcomeLabels(job)[outcome],
            value: job.counts[outcome],
            tone: job.counts[outcome] ? tone : undefined,
          })
        )}
      />
      <ImportNotices job={job} />
      <ImportRows job={job} />
    </>
  );
}

export function ImportScreen() {
  const { id = '' } = useParams();
  const query = useImport(id);
  const { dayAndTime } = useOrgTime();
  const { data: loaded } = query;

  const details = loaded && [
    loaded.fileName,
    loaded.sheetName && `sheet “${loaded.sheetName}”`,
    !loaded.failure && countOf(loaded.rowCount, 'row'),
    loaded.appliedAt
      ? `applied ${dayAndTime(loaded.appliedAt)}`
      : !loaded.failure &&
        loaded.rowsSaved === null &&
        'nothing is applied until you confirm',
  ];
  return (
    <>
      <PageHeader
        parent={{
          to: loaded ? `/import?kind=${loaded.kind}` : '/import',
          label: 'Import',
        }}
        title={loaded ? KIND_LABELS[loaded.kind].title : 'Import'}
        subtitle={
          loaded && (
            <>
              {details?.filter(Boolean).join(' · ')}
              <ColumnSummary key={loaded.id} job={loaded} />
            </>
          )
        }
      >
        {loaded && (
          <ImportSteps
            done={loaded.rowsSaved === null ? STEPS_DONE[loaded.status] : 2}
          />
        )}
      </PageHeader>
      <QueryView query={query} fillsPage>
        {job => (
          <>
            <ImportBody job={job} />
            <ImportFooter job={job} />
          </>
        )}
      </QueryView>
    </>
  );
}
