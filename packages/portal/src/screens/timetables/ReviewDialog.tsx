// Previews what a timetable change or a closure does to trips, and confirms it.

import { List, Text } from '@mantine/core';
import { isRefusal } from '@shiftline/shared/client/apiError';
import type { ScheduleEffect } from '@shiftline/shared/contracts/admin/timetables';
import { countOf } from '@shiftline/shared/rules/counts';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { QueryView, type Loadable } from '../../components/QueryView';
import { NoMailboxWarning } from '../trips/NoMailboxWarning';
import { OverlapWarning } from '../trips/OverlapWarning';

const OUTCOMES = [
  ['cancelled', 'will be cancelled'],
  ['changed', 'will change'],
  ['added', 'will be added'],
  ['untouched', 'added or changed by hand will still run as planned'],
] as const;

interface ReviewDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  preview: Loadable<ScheduleEffect>;
  onConfirm: () => unknown;
  onClose: () => void;
  /** Comes before the effects. */
  children?: ReactNode;
}

function EffectList({ effect }: { effect: ScheduleEffect }) {
  const outcomes = OUTCOMES.filter(([outcome]) => effect[outcome] > 0);
  const { people } = effect.riders;
  if (outcomes.length === 0)
    return (
      <Text>This touches none of the trips that have been made so far.</Text>
    );
  return (
    <>
      <List spacing={6}>
        {outcomes.map(([outcome, text]) => (
          <List.Item key={outcome}>
            <b>{countOf(effect[outcome], 'trip')}</b> {text}.
          </List.Item>
        ))}
        <List.Item>
          {people > 0 ? (
            <>
              <b>{countOf(people, 'booked rider')}</b> will be told.
            </>
          ) : (
            'No rider’s seat is touched.'
          )}
        </List.Item>
      </List>
      <NoMailboxWarning reach={effect.riders} />
      <OverlapWarning overlaps={effect.overlaps} />
    </>
  );
}

export function ReviewDialog({
  preview,
  children,
  ...dialog
}: ReviewDialogProps) {
  const blockedReason = isRefusal(preview.error) && preview.error.message;
  return (
    <ConfirmDialog
      {...dialog}
      danger={Boolean(preview.data?.cancelled)}
      blocked={blockedReason || !preview.data}
    >
      {children}
      {!blockedReason && (
        <QueryView query={preview}>
          {effect => <EffectList effect={effect} />}
        </QueryView>
      )}
    </ConfirmDialog>
  );
}
