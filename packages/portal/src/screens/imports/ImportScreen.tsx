// One import: its preview before Confirm, and its result afterwards.

import {
  importsApi,
  type ImportJob,
  type ImportStatus,
} from '@shiftline/shared/contracts/admin/imports';
import { countOf } from '@shiftline/shared/rules/counts';
import { FileX } from 'lucide-react';
import { useParams } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { FigureCards } from '../../components/FigureCards';
import { PageHeader } from '../../components/PageHeader';
import { PagePanel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { useApiQuery } from '../../hooks/useApi';
import { useOrgTime } from '../../hooks/useOrgTime';
import { DateQuestionPanel } from './DateQuestionPanel';
import { ImportFooter } from './ImportFooter';
import { ImportNotices } from './ImportNotices';
import { ImportRows } from './ImportRows';
import { ImportSteps } from './ImportSteps';
import { KIND_WORDS, outcomeNames } from './words';

const STEPS_DONE: Record<ImportStatus, number> = {
  failed: 0,
  uploaded: 1,
  validated: 1,
  applied: 3,
};

const FIGURES = [
  ['new', 'good'],
  ['changed', 'accent'],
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
      <FigureCards
        figures={FIGURES.map(([outcome, tone]) => ({
          label: outcomeNames(job)[outcome],
          value: job.counts[outcome],
          tone: job.counts[outcome] > 0 ? tone : undefined,
        }))}
      />
      <ImportNotices job={job} />
      <ImportRows job={job} />
    </>
  );
}

export function ImportScreen() {
  const { id = '' } = useParams();
  const query = useApiQuery(importsApi.get, { params: { id } });
  const { dayAndTime } = useOrgTime();
  const { data: loaded } = query;

  const facts = loaded && [
    loaded.fileName,
    loaded.sheetName && `sheet “${loaded.sheetName}”`,
    !loaded.failure && countOf(loaded.rowCount, 'row'),
    loaded.appliedAt
      ? `applied ${dayAndTime(loaded.appliedAt)}`
      : !loaded.failure && 'nothing is applied until you confirm',
  ];
  return (
    <>
      <PageHeader
        parent={{
          to: loaded ? `/import?kind=${loaded.kind}` : '/import',
          label: 'Import',
        }}
        title={loaded ? KIND_WORDS[loaded.kind].title : 'Import'}
        subtitle={facts?.filter(Boolean).join(' · ')}
      >
        {loaded && <ImportSteps done={STEPS_DONE[loaded.status]} />}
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
