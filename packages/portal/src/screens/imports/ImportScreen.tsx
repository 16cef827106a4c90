// One import: its preview before Confirm, and its result afterwards.

import {
  importsApi,
  type ImportJob,
  type ImportStatus,
} from '@shiftline/shared/contracts/admin/imports';
import { countOf, countPeople } from '@shiftline/shared/rules/counts';
import { nameDates } from '@shiftline/shared/rules/names';
import { withFallback } from '@shiftline/shared/words/unknownValues';
import { FileX } from 'lucide-react';
import { useParams } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { PagePanel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { StatCards } from '../../components/StatCards';
import { dotJoin } from '../../helpers/format';
import { useImport } from '../../hooks/queries/imports';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useUrlQuery } from '../../hooks/useUrlQuery';
import type { Tone } from '../../theme/theme';
import { ColumnSummary } from './ColumnSummary';
import { OpenDateQuestion } from './DateQuestions';
import { ImportFindings } from './ImportFindings';
import { ImportFooter } from './ImportFooter';
import { ImportGrid } from './ImportGrid';
import { ImportNotices } from './ImportNotices';
import { ImportRows } from './ImportRows';
import { ImportSteps } from './ImportSteps';
import { isRoster, KIND_LABELS, outcomeLabels } from './labels';

const STEPS_DONE: Record<ImportStatus, number> = withFallback(
  {
    failed: 0,
    uploaded: 1,
    validated: 1,
    applied: 3,
  },
  () => 1
);

function statsOf(job: ImportJob) {
  const { counts, otherLegs } = job;
  const labels = outcomeLabels(job);
  const stat = (label: string, value = 0, tone?: Tone) => ({
    label,
    value,
    tone: value > 0 ? tone : undefined,
  });
  const waiting = otherLegs.find(({ state }) => state === 'full')?.legs;
  return [
    stat(labels.new, counts.new, 'good'),
    stat(labels.changed, counts.changed, 'accent'),
    isRoster(job) || counts.released
      ? stat(labels.released, counts.released, 'bad')
      : [],
    counts.deactivated
      ? stat(labels.deactivated, counts.deactivated, 'warning')
      : [],
    isRoster(job)
      ? stat('Waiting for a seat', waiting, 'warning')
      : stat(labels.unchanged, counts.unchanged),
    stat(labels.error, counts.error, 'bad'),
  ].flat();
}

const titleOf = (job: ImportJob) =>
  isRoster(job) ? 'Import roster' : KIND_LABELS[job.kind].title;

function describeSize(job: ImportJob): string {
  const [fromDate, untilDate] = [job.dates[0], job.dates.at(-1)];
  return isRoster(job) && fromDate && untilDate
    ? `${countPeople(job.people)} · ${nameDates({ fromDate, untilDate })}`
    : countOf(job.rowCount, 'row');
}

function ImportBody({ job }: { job: ImportJob }) {
  const { show } = useUrlQuery(importsApi.people.query).query;
  if (job.failure)
    return (
      <PagePanel>
        <EmptyState icon={FileX} tone="bad" title="This file couldn’t be read">
          {job.failure}
        </EmptyState>
      </PagePanel>
    );
  if (job.status === 'uploaded') return <OpenDateQuestion job={job} />;

  return (
    <>
      <StatCards stats={statsOf(job)} />
      <ImportNotices job={job} />
      <ImportFindings job={job} />
      {isRoster(job) || show === 'left_out' ? (
        <ImportGrid job={job} />
      ) : (
        <ImportRows job={job} />
      )}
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
    !loaded.failure && describeSize(loaded),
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
        title={loaded ? titleOf(loaded) : 'Import'}
        subtitle={
          loaded && (
            <>
              {details && dotJoin(...details)}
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
