// Makes sign-in slips for many people: who gets one, the progress, then Print.

import { Button, Checkbox, Progress, Text } from '@mantine/core';
import {
  SLIP_LIFETIME_DAYS,
  slipsApi,
} from '@shiftline/shared/contracts/admin/slips';
import type { UserSelection } from '@shiftline/shared/contracts/admin/users';
import {
  countOf,
  countPeople,
  formatNumber,
} from '@shiftline/shared/rules/counts';
import { Printer } from 'lucide-react';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Dialog, DialogActions } from '../../components/Dialog';
import { QueryView } from '../../components/QueryView';
import { useApiQuery } from '../../hooks/queries/api';
import { useIssueSlips } from '../../hooks/queries/slips';
import { useDialog } from '../../hooks/useDialog';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { SlipCard, SLIPS_PER_PAGE, SlipSheet } from './SlipSheet';

const TITLE = 'Print sign-in slips';
/** 250 pages. */
const MAX_SLIPS = 2000;

interface PrintStepProps {
  issue: ReturnType<typeof useIssueSlips>;
  onClose: () => void;
}

function PrintStep({ issue, onClose }: PrintStepProps) {
  const { slips, total, isPending, error } = issue;
  const [printedCount, setPrintedCount] = useState(0);
  const [isLeaving, setIsLeaving] = useState(false);
  const isUnprinted = isPending || printedCount < slips.length;
  useUnsavedChanges(() => isUnprinted);
  const requestClose = () =>
    isUnprinted ? setIsLeaving(!isLeaving) : onClose();
  const pages = Math.ceil(slips.length / SLIPS_PER_PAGE);

  return (
    <Dialog title={TITLE} onClose={requestClose}>
      <Text role="status">
        {isPending || error
          ? `Made ${formatNumber(slips.length)} of ${countOf(total, 'slip')}. Keep this page open.`
          : `${countOf(slips.length, 'slip')} on ${countOf(pages, 'page')}. Print now: the passwords won’t be shown again.`}
      </Text>
      {!issue.isSuccess && (
        <Progress
          aria-label="Slips made"
          value={(100 * slips.length) / total}
        />
      )}
      {slips[0] && <SlipCard slip={slips[0]} />}
      <SlipSheet slips={slips} />
      {isLeaving ? (
        <DialogActions key="leaving">
          <Text role="alert" size="sm" fw={600} flex={1}>
            Close without printing?
          </Text>
          <Button variant="default" autoFocus onClick={requestClose}>
            Stay
          </Button>
          <Button color="bad" onClick={onClose}>
            Discard slips
          </Button>
        </DialogActions>
      ) : (
        <DialogActions error={error}>
          <Button variant="default" onClick={requestClose}>
            {isUnprinted ? 'Cancel' : 'Done'}
          </Button>
          {error && (
            <Button variant="light" onClick={issue.resume}>
              Make the rest
            </Button>
          )}
          <Button
            leftSection={<Printer size={16} />}
            loading={isPending}
            disabled={slips.length === 0 && !isPending}
            onClick={() => {
              window.print();
              setPrintedCount(slips.length);
            }}
          >
            Print
          </Button>
        </DialogActions>
      )}
    </Dialog>
  );
}

interface SlipsDialogProps {
  target: UserSelection;
  onClose: () => void;
}

function SlipsDialog({ target, onClose }: SlipsDialogProps) {
  const preview = useApiQuery(slipsApi.preview, { body: target });
  const issue = useIssueSlips();
  const [withSetUp, setWithSetUp] = useState(false);
  const [withMailbox, setWithMailbox] = useState(true);
  if (issue.total > 0) return <PrintStep issue={issue} onClose={onClose} />;

  const { items = [], skipped = 0 } = preview.data ?? {};
  const setUp = items.filter(({ isSetUp }) => isSetUp);
  const invited = items.filter(person => !person.isSetUp && !person.noMailbox);
  const chosen = items.filter(({ isSetUp, noMailbox }) =>
    isSetUp ? withSetUp : noMailbox || withMailbox
  );

  return (
    <Dialog title={TITLE} onClose={onClose}>
      <Text>
        Each slip has a code to scan and a temporary password, good for{' '}
        {SLIP_LIFETIME_DAYS} days. It replaces any earlier slip.
      </Text>
      <QueryView query={preview}>
        {() => (
          <>
            {invited.length > 0 && (
              <Checkbox
                label={`Include ${countPeople(invited.length)} with a mailbox`}
                description="They can also sign in with an emailed code."
                checked={withMailbox}
                onChange={() => setWithMailbox(!withMailbox)}
              />
            )}
            {setUp.length > 0 && (
              <Checkbox
                label={`Include ${countPeople(setUp.length)} already using Shiftline`}
                description="A slip replaces their password, and signs them out."
                checked={withSetUp}
                onChange={() => setWithSetUp(!withSetUp)}
              />
            )}
            {skipped > 0 && (
              <Banner tone="neutral">
                {countPeople(skipped)} left out: deactivated accounts and your
                own get no slip.
              </Banner>
            )}
            {chosen.length > MAX_SLIPS && (
              <Banner tone="warning">
                Print at most {formatNumber(MAX_SLIPS)} at a time. Under Users,
                filter by route and select all.
              </Banner>
            )}
          </>
        )}
      </QueryView>
      <DialogActions>
        <Button variant="default" data-autofocus onClick={onClose}>
          Cancel
        </Button>
        <Button
          disabled={chosen.length === 0 || chosen.length > MAX_SLIPS}
          onClick={() => issue.start(chosen.map(({ id }) => id))}
        >
          Make {countOf(chosen.length, 'slip')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}

/** Opens the dialog for these people. */
export function PrintSlipsButton({ target }: { target: UserSelection }) {
  const dialog = useDialog();
  return (
    <>
      <Button
        variant="light"
        leftSection={<Printer size={16} />}
        onClick={() => dialog.open(SlipsDialog, { target })}
      >
        {TITLE}
      </Button>
      {dialog.element}
    </>
  );
}
