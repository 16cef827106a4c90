// The banners of a confirmed import: its progress, and then its result.

import { Progress } from '@mantine/core';
import type { ImportJob } from '@shiftline/shared/contracts/admin/imports';
import { startOfWeek } from '@shiftline/shared/rules/time';
import { Banner } from '../../components/Banner';
import {
  describeLateFaults,
  describeSaved,
  isRoster,
  KIND_LABELS,
  outcomeLabels,
  workCount,
} from './labels';

function ProgressBanner({ job, saved }: { job: ImportJob; saved: number }) {
  const percent = Math.min(
    100,
    Math.floor((100 * saved) / (workCount(job) || 1))
  );
  return (
    <Banner tone="accent">
      <b>{percent}% saved.</b> This carries on if you leave the page.
      <Progress
        aria-label="Saved so far"
        value={percent}
        bg="var(--colour-card)"
        transitionDuration={900}
        mt="xs"
      />
    </Banner>
  );
}

export function ImportNotices({ job }: { job: ImportJob }) {
  if (job.status !== 'applied')
    return (
      job.rowsSaved !== null && (
        <ProgressBanner job={job} saved={job.rowsSaved} />
      )
    );
  return (
    <>
      {workCount(job) > 0 ? (
        <Banner
          tone="good"
          action={
            isRoster(job) && job.dates[0]
              ? {
                  label: 'Open the roster',
                  to: `/roster?from=${startOfWeek(job.dates[0])}`,
                }
              : undefined
          }
        >
          {describeSaved(job)}. {KIND_LABELS[job.kind].notified}
        </Banner>
      ) : (
        <Banner tone="neutral">This import changed nothing.</Banner>
      )}
      {job.failedSincePreview > 0 && (
        <Banner tone="warning">
          {describeLateFaults(job)}. See why under {outcomeLabels(job).error}.
        </Banner>
      )}
    </>
  );
}
