// The banners above an import's rows: its result, open questions and remarks.

import { Button, Progress, Stack } from '@mantine/core';
import {
  importsApi,
  type ImportJob,
} from '@shiftline/shared/contracts/admin/imports';
import { countOf, formatNumber } from '@shiftline/shared/rules/counts';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { toastError } from '../../helpers/toast';
import { useRecord } from '../../hooks/queries/api';
import { useImportMutation } from '../../hooks/queries/imports';
import classes from './Import.module.css';
import { PickShiftsDialog } from './PickShiftsDialog';
import { dateOrderLabel, KIND_LABELS, readyCount } from './labels';

function PickShiftsBanner({ importId }: { importId: string }) {
  const [picking, setPicking] = useState(false);
  const { data, error } = useRecord(importsApi.choices, importId);
  if (!data) return <ErrorBanner error={error} />;
  const waiting = data.items.filter(({ openRows }) => openRows > 0).length;

  return (
    <>
      <Banner
        tone={waiting > 0 ? 'warning' : 'good'}
        control={
          <Button
            variant={waiting > 0 ? 'filled' : 'subtle'}
            my={6}
            onClick={() => setPicking(true)}
          >
            {waiting > 0 ? 'Pick shifts' : 'Change shifts'}
          </Button>
        }
      >
        {waiting > 0
          ? `The sheet doesn’t say which departure to book for ${countOf(waiting, 'rider')}. Pick a shift for their whole week.`
          : `A shift is picked for ${countOf(data.items.length, 'rider')}.`}
      </Banner>
      {picking && (
        <PickShiftsDialog
          importId={importId}
          riders={data.items}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function DateOrderBanner({
  job: { id, dateQuestion, dateOrder },
}: {
  job: ImportJob;
}) {
  const recheck = useImportMutation(importsApi.recheck, id);
  if (!dateQuestion || !dateOrder) return null;
  const other = dateOrder === 'day_first' ? 'month_first' : 'day_first';
  return (
    <Banner
      tone="accent"
      control={
        <Button
          variant="subtle"
          loading={recheck.isPending}
          onClick={() =>
            recheck.mutate({ dateOrder: other }, { onError: toastError })
          }
        >
          Swap day and month
        </Button>
      }
    >
      {dateQuestion.example} is read as “
      {dateOrderLabel(dateQuestion, dateOrder)}”.
    </Banner>
  );
}

function ProgressBanner({ job, saved }: { job: ImportJob; saved: number }) {
  const total = readyCount(job);
  return (
    <Banner tone="accent">
      <b>
        {formatNumber(saved)} of {KIND_LABELS[job.kind].count(total)} saved.
      </b>{' '}
      This carries on if you leave the page.
      <Progress
        aria-label="Saved so far"
        value={(100 * saved) / (total || 1)}
        bg="var(--colour-card)"
        transitionDuration={900}
        mt="xs"
      />
    </Banner>
  );
}

function ResultBanners({ job }: { job: ImportJob }) {
  const { count, notified } = KIND_LABELS[job.kind];
  const saved = readyCount(job);
  return (
    <>
      <Banner tone={saved > 0 ? 'good' : 'neutral'}>
        {saved > 0
          ? `${count(saved)} saved. ${notified}`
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
        <ResultBanners job={job} />
      ) : job.rowsSaved !== null ? (
        <ProgressBanner job={job} saved={job.rowsSaved} />
      ) : (
        <>
          {job.ridersWithChoice > 0 && <PickShiftsBanner importId={job.id} />}
          <DateOrderBanner job={job} />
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
