// What needs an admin's attention, most urgent first.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { NEVER_RAN_WITHIN_DAYS } from '@shiftline/shared/contracts/admin/today';
import { countOf } from '@shiftline/shared/rules/counts';
import { useApiQuery } from '../../hooks/useApi';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useTripNames } from '../../hooks/useTripNames';
import type { BoardRow } from './boardRows';

/** A shorter delay shows on the board, but interrupts nobody. */
const WORRYING_DELAY_MIN = 5;

export interface Concern {
  id: string;
  headline: string;
  detail: string;
  remedy: { label: string } & (
    { to: string } | { dialog: 'edit' | 'announce'; tripId: string }
  );
}

const waitingOn = ({ trip }: BoardRow) =>
  trip.seatsTaken === trip.onBoard
    ? 'Nobody is waiting for it.'
    : `${countOf(trip.seatsTaken - trip.onBoard, 'rider is', 'riders are')} waiting.`;

export function useConcerns(rows: BoardRow[], neverRan: number): Concern[] {
  const { time } = useOrgTime();
  const { shortName } = useTripNames();
  const { data: requests } = useApiQuery(adminRequestsApi.counts, undefined);

  const notStarted: Concern[] = [];
  const onTheRoad: Concern[] = [];
  for (const row of rows) {
    const { trip, condition } = row;
    const about = (
      news: string,
      detail: string,
      remedy: Concern['remedy']
    ) => ({
      id: trip.id,
      headline: `${shortName(trip)} ${news}.`,
      detail,
      remedy,
    });
    const change = {
      label: 'Change driver or bus',
      dialog: 'edit',
      tripId: trip.id,
    } as const;

    if (!trip.driverActive)
      notStarted.push(
        about(
          'needs a driver',
          `${trip.driverName} has been deactivated.`,
          change
        )
      );
    else if (condition.kind === 'not_started')
      notStarted.push(about('has not started', waitingOn(row), change));
    else if (
      condition.kind === 'late' &&
      condition.minutes >= WORRYING_DELAY_MIN
    )
      onTheRoad.push(
        about(`is ${condition.minutes} min late`, waitingOn(row), {
          label: 'Tell its riders',
          dialog: 'announce',
          tripId: trip.id,
        })
      );
    else if (condition.kind === 'signal_lost')
      onTheRoad.push(
        about(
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
      remedy: { label: 'Schedule', to: '/requests?view=to_schedule' },
    },
    {
      count: requests?.withoutManager ?? 0,
      nouns: ['request has no manager', 'requests have no manager'],
      detail: 'An admin has to decide.',
      remedy: { label: 'Decide', to: '/requests?view=pending' },
    },
    {
      count: neverRan,
      nouns: ['trip was never started', 'trips were never started'],
      detail: `That is in the last ${NEVER_RAN_WITHIN_DAYS} days. Cancel any that didn’t run.`,
      remedy: {
        label: 'Review',
        to: '/trips?view=all&status=not_started&order=desc',
      },
    },
  ] as const;

  return [
    ...notStarted,
    ...onTheRoad,
    ...backlogs
      .filter(({ count }) => count > 0)
      .map(({ count, nouns: [one, many], detail, remedy }) => ({
        id: remedy.to,
        headline: `${countOf(count, one, many)}.`,
        detail,
        remedy,
      })),
  ];
}
