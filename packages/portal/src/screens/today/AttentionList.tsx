// Today's problems, each with the action that fixes it.

import { Button } from '@mantine/core';
import { NEVER_RAN_WITHIN_DAYS } from '@shiftline/shared/contracts/admin/today';
import { countOf } from '@shiftline/shared/rules/counts';
import { useState } from 'react';
import type { Action } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { useRequestCounts } from '../../hooks/queries/requests';
import { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useTripNames } from '../../hooks/useTripNames';
import { AnnounceDialog } from '../announce/AnnounceDialog';
import { EditTripDialog } from '../trips/EditTripDialog';
import type { BoardRow } from './boardRows';
import classes from './TodayScreen.module.css';

/** A shorter delay shows only on the trip board. */
const DELAY_WARNING_MIN = 5;

interface AttentionItem {
  id: string;
  headline: string;
  detail: string;
  action: Action;
}

const describeWaiting = ({ trip }: BoardRow) =>
  trip.seatsTaken === trip.onBoard
    ? 'Nobody is waiting for it.'
    : `${countOf(trip.seatsTaken - trip.onBoard, 'rider is', 'riders are')} waiting.`;

/** Most urgent first. */
function useAttentionItems(rows: BoardRow[], neverRan: number) {
  const dialog = useDialog();
  const trips = rows.map(({ trip }) => trip);
  const { time } = useOrgTime();
  const { shortName } = useTripNames();
  const { data: requests } = useRequestCounts();

  const notStarted: AttentionItem[] = [];
  const running: AttentionItem[] = [];
  for (const row of rows) {
    const { trip, condition } = row;
    const tripItem = (problem: string, detail: string, action: Action) => ({
      id: trip.id,
      headline: `${shortName(trip)} ${problem}.`,
      detail,
      action,
    });
    const change = {
      label: 'Change driver or bus',
      onClick: () => dialog.open(EditTripDialog, { tripId: trip.id }),
    };

    if (!trip.driverActive)
      notStarted.push(
        tripItem(
          'needs a driver',
          `${trip.driverName} has been deactivated.`,
          change
        )
      );
    else if (condition.kind === 'not_started')
      notStarted.push(
        tripItem('has not started', describeWaiting(row), change)
      );
    else if (
      condition.kind === 'late' &&
      condition.minutes >= DELAY_WARNING_MIN
    )
      running.push(
        tripItem(`is ${condition.minutes} min late`, describeWaiting(row), {
          label: 'Tell its riders',
          onClick: () =>
            dialog.open(AnnounceDialog, { trips, tripId: trip.id }),
        })
      );
    else if (condition.kind === 'relief_awaited')
      running.push(
        tripItem(
          'has not been taken over',
          `Riders can’t see the bus until ${trip.driverName} taps Take over.`,
          change
        )
      );
    else if (condition.kind === 'signal_lost')
      running.push(
        tripItem(
          condition.lastSeenAt
            ? `was last seen at ${time(condition.lastSeenAt)}`
            : 'has sent no position',
          `${trip.driverName} is driving.`,
          { label: 'Open the trip', to: `/trips/${trip.id}` }
        )
      );
  }

  const backlogs = [
    {
      count: requests?.toSchedule ?? 0,
      nouns: ['approved request has no trip', 'approved requests have no trip'],
      detail: 'Attach or add one.',
      action: { label: 'Schedule', to: '/requests?view=to_schedule' },
    },
    {
      count: requests?.withoutManager ?? 0,
      nouns: ['request has no manager', 'requests have no manager'],
      detail: 'An admin has to decide.',
      action: { label: 'Decide', to: '/requests?view=pending' },
    },
    {
      count: neverRan,
      nouns: ['trip was never started', 'trips were never started'],
      detail: `That is in the last ${NEVER_RAN_WITHIN_DAYS} days. Cancel any that didn’t run.`,
      action: {
        label: 'Review',
        to: '/trips?view=all&status=not_started&order=desc',
      },
    },
  ] as const;

  const items = [
    ...notStarted,
    ...running,
    ...backlogs
      .filter(({ count }) => count > 0)
      .map(({ count, nouns: [one, many], detail, action }) => ({
        id: action.to,
        headline: `${countOf(count, one, many)}.`,
        detail,
        action,
      })),
  ];
  return { items, dialog };
}

const SHOWN_AT_FIRST = 3;

interface AttentionListProps {
  rows: BoardRow[];
  neverRan: number;
}

export function AttentionList({ rows, neverRan }: AttentionListProps) {
  const { items, dialog } = useAttentionItems(rows, neverRan);
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? items : items.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      {items.length > 0 && (
        <section aria-label="Needs attention" className={classes.attention}>
          {shown.map(({ id, headline, detail, action }) => (
            <Banner key={id} tone="warning" action={action}>
              <b>{headline}</b> {detail}
            </Banner>
          ))}
          {items.length > SHOWN_AT_FIRST && (
            <Button
              variant="light"
              color="warning"
              size="xs"
              aria-expanded={expanded}
              onClick={() => setExpanded(!expanded)}
            >
              {expanded
                ? 'Show fewer'
                : `Show ${items.length - SHOWN_AT_FIRST} more`}
            </Button>
          )}
        </section>
      )}
      {dialog.element}
    </>
  );
}
