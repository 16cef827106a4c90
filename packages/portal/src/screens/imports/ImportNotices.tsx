// What the admin should know about an import, or can still decide.

import { Button, Stack } from '@mantine/core';
import type { ImportJob } from '@shiftline/shared/contracts/admin/imports';
import { countOf } from '@shiftline/shared/rules/counts';
import { Banner } from '../../components/Banner';
import { toastFailure } from '../../helpers/toast';
import { useRecheck } from '../../hooks/useImports';
import classes from './Import.module.css';
import { ShiftQuestion } from './ShiftQuestion';
import { KIND_WORDS, readingOf, readyCount } from './words';

function DateAnswer({
  job: { id, dateQuestion, dateOrder },
}: {
  job: ImportJob;
}) {
  const recheck = useRecheck(id);
  if (!dateQuestion || !dateOrder) return null;
  const other = dateOrder === 'day_first' ? 'month_first' : 'day_first';
  return (
    <Banner
      tone="accent"
      action={
        <Button
          variant="subtle"
          loading={recheck.isPending}
          onClick={() =>
            recheck.mutate({ dateOrder: other }, { onError: toastFailure })
          }
        >
          Swap day and month
        </Button>
      }
    >
      {dateQuestion.example} is read as “{readingOf(dateQuestion, dateOrder)}”.
    </Banner>
  );
}

function Result({ job }: { job: ImportJob }) {
  const { count, told } = KIND_WORDS[job.kind];
  const saved = readyCount(job);
  return (
    <>
      <Banner tone={saved > 0 ? 'good' : 'neutral'}>
        {saved > 0
          ? `${count(saved)} saved. ${told}`
          : 'This import changed nothing.'}
      </Banner>
      {job.failedSincePreview > 0 && (
        <Banner tone="warning">
          {countOf(job.failedSincePreview, 'row')} passed the preview but could
          no longer be applied. See why under Skipped.
        </Banner>
      )}
    </>
  );
}

export function ImportNotices({ job }: { job: ImportJob }) {
  return (
    <Stack gap="xs" className={classes.notices}>
      {job.status === 'applied' ? (
        <Result job={job} />
      ) : (
        <>
          {job.ridersWithChoice > 0 && <ShiftQuestion importId={job.id} />}
          <DateAnswer job={job} />
        </>
      )}
      {job.remarks.length > 0 && (
        <Banner tone="neutral">
          {job.remarks.map(remark => (
            <div key={remark}>{remark}</div>
          ))}
        </Banner>
      )}
    </Stack>
  );
}
