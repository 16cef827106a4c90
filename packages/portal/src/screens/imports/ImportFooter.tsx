// What Confirm will do, and the buttons that end an import.

import { Button, Text } from '@mantine/core';
import {
  importsApi,
  type ImportJob,
} from '@shiftline/shared/contracts/admin/imports';
import { countOf, formatNumber } from '@shiftline/shared/rules/counts';
import { useId, useState } from 'react';
import { Link, useNavigate } from 'react-router';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PageFooter } from '../../components/PageFooter';
import { toastError, toastSuccess } from '../../helpers/toast';
import {
  useConfirmImport,
  useDiscardImport,
  useImportBusy,
  useImportMutation,
} from '../../hooks/queries/imports';
import { PrintSlipsButton } from '../slips/PrintSlipsButton';
import {
  describeReady,
  isPreview,
  isRoster,
  KIND_LABELS,
  skipsEveryFault,
  workCount,
} from './labels';

function describeSkipped(job: ImportJob): string {
  const { error } = job.counts;
  // A roster's rows also need attention when they only lack a seat.
  if (isRoster(job))
    return job.causes.length + job.unknownCodes.length > 0
      ? 'Cells and people that weren’t understood are skipped.'
      : '';
  if (error === 0) return '';
  if (!skipsEveryFault(job))
    return 'A row that needs attention is skipped, unless it says that it is applied.';
  return error === 1
    ? 'The row that needs attention is skipped.'
    : `The ${formatNumber(error)} rows that need attention are skipped.`;
}

function confirmHint(job: ImportJob): string {
  if (job.status === 'uploaded')
    return 'Say how the dates are meant before you confirm.';
  if (job.status !== 'validated') return '';
  const { error } = job.counts;
  if (workCount(job) === 0)
    return error > 0
      ? 'No row is ready to confirm yet.'
      : 'There is nothing to confirm: no row is new or changed.';
  return `${describeSkipped(job)} ${KIND_LABELS[job.kind].willNotify}`;
}

export function ImportFooter({ job }: { job: ImportJob }) {
  const { id, status, kind } = job;
  const [discarding, setDiscarding] = useState(false);
  const navigate = useNavigate();
  const discard = useDiscardImport(id);
  const recheck = useImportMutation(importsApi.recheck, id);
  const confirm = useConfirmImport(id);
  const busy = useImportBusy(id);
  const reasonId = useId();
  const isConfirmed = status === 'applied' || job.rowsSaved !== null;
  const isOpen = isPreview(job);
  const ready = status === 'validated' ? workCount(job) : 0;

  const checkAgain = () =>
    recheck.mutate(
      {},
      {
        onSuccess: ({ rowCount }) =>
          toastSuccess(`Checked ${countOf(rowCount, 'row')} again`),
        onError: toastError,
      }
    );

  return (
    <PageFooter error={isOpen && confirm.error}>
      <Text id={reasonId} size="xs" c="dimmed" flex="1 1 12rem">
        {busy && isOpen ? 'Working through the rows…' : confirmHint(job)}
      </Text>
      {!isConfirmed && (
        <Button
          variant="default"
          disabled={busy}
          onClick={() => setDiscarding(true)}
        >
          Discard
        </Button>
      )}
      {isOpen && status === 'validated' && (
        <Button
          variant="default"
          disabled={busy && !recheck.isPending}
          loading={recheck.isPending}
          onClick={checkAgain}
        >
          Check again
        </Button>
      )}
      {status === 'applied' && kind === 'people' && job.counts.new > 0 && (
        <PrintSlipsButton target={{ matching: { importId: id } }} />
      )}
      {isOpen ? (
        <Button
          aria-describedby={reasonId}
          disabled={ready === 0 || (busy && !confirm.isPending)}
          loading={confirm.isPending}
          onClick={() => {
            confirm.mutate(job);
            // The progress and the result show at the top.
            window.scrollTo({ top: 0 });
          }}
        >
          Confirm {ready > 0 && describeReady(job)}
        </Button>
      ) : (
        <Button component={Link} to={`/import?kind=${kind}`}>
          Import another file
        </Button>
      )}
      {discarding && (
        <ConfirmDialog
          danger
          title="Discard this import?"
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onConfirm={() =>
            discard
              .mutateAsync()
              .then(() => navigate(`/import?kind=${kind}`, { replace: true }))
          }
          onClose={() => setDiscarding(false)}
        >
          Nothing from {job.fileName} is applied, and it leaves the list of past
          imports.
        </ConfirmDialog>
      )}
    </PageFooter>
  );
}
