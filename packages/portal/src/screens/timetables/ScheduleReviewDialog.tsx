// Previews what a timetable change, a cover or a closure does, and confirms it.

import { List, Text } from '@mantine/core';
import type { ScheduleEffect } from '@shiftline/shared/contracts/admin/timetables';
import { countOf } from '@shiftline/shared/rules/counts';
import { listNames } from '@shiftline/shared/rules/names';
import { formatDate } from '@shiftline/shared/rules/time';
import { hasReached } from '@shiftline/shared/rules/trips';
import { Banner } from '../../components/Banner';
import { useNow, useOrgTime } from '../../hooks/useOrgTime';
import { ReviewDialog, type ReviewDialogProps } from '../review/ReviewDialog';
import { SeatReview } from '../review/SeatReview';
import { OverlapWarning } from '../trips/OverlapWarning';

const OUTCOMES = [
  ['cancelled', 'will be cancelled'],
  ['changed', 'will change'],
  ['added', 'will be added'],
  ['untouched', 'will still run with what was set by hand'],
  ['shared', 'will still run for another shift'],
] as const;

function ScheduleReview({ effect }: { effect: ScheduleEffect }) {
  const { dayAndTime } = useOrgTime();
  const now = useNow();
  const outcomes = OUTCOMES.filter(([outcome]) => effect[outcome] > 0);
  const replaced = effect.replaced.map(date => formatDate(date));
  return (
    <>
      {effect.tooLate.map(departAt => (
        <Banner key={departAt} tone="warning">
          <b>The trip of {dayAndTime(departAt)} stays at that time,</b> because{' '}
          {hasReached(now, departAt)
            ? 'it is due already'
            : 'the new one has gone by'}
          . You can change or cancel it under Trips.
        </Banner>
      ))}
      {replaced.length > 0 && (
        <Banner tone="warning">
          This replaces what was planned for <b>{listNames(replaced)}</b>.
        </Banner>
      )}
      {outcomes.length === 0 ? (
        <Text>This touches none of the trips that have been made so far.</Text>
      ) : (
        <SeatReview review={effect}>
          <List spacing={6}>
            {outcomes.map(([outcome, text]) => (
              <List.Item key={outcome}>
                <b>{countOf(effect[outcome], 'trip')}</b> {text}.
              </List.Item>
            ))}
          </List>
        </SeatReview>
      )}
      <OverlapWarning overlaps={effect.overlaps} />
    </>
  );
}

export function ScheduleReviewDialog(props: ReviewDialogProps<ScheduleEffect>) {
  return (
    <ReviewDialog
      {...props}
      danger={Boolean(props.preview.data?.cancelled)}
      show={effect => <ScheduleReview effect={effect} />}
    />
  );
}
