// What needs an admin's attention apart from breakdowns, most urgent first.

import { adminProblemsApi } from '@shiftline/shared/contracts/admin/problems';
import { NEVER_RAN_WITHIN_DAYS } from '@shiftline/shared/contracts/admin/today';
import type { Today } from '@shiftline/shared/contracts/admin/today';
import { adminWaitlistApi } from '@shiftline/shared/contracts/admin/waitlist';
import { countOf } from '@shiftline/shared/rules/counts';
import { minutesLeftEarly } from '@shiftline/shared/rules/noShows';
import { LATE_START_MIN } from '@shiftline/shared/rules/stranded';
import { addDays } from '@shiftline/shared/rules/time';
import type { Action } from '../../components/ActionButton';
import { tripPath } from '../../helpers/paths';
import { useApiQuery } from '../../hooks/queries/api';
import { useProblems } from '../../hooks/queries/problems';
import { useRequestCounts } from '../../hooks/queries/requests';
import type { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useTripNames } from '../../hooks/useTripNames';
import { AnnounceDialog } from '../announce/AnnounceDialog';
import { CoverDialog, FIND_COVER } from '../covers/CoverDialog';
import { ExcuseDialog } from '../passengers/ExcuseDialog';
import { AnswerDialog } from '../problems/AnswerDialog';
import { describeWaiting } from '../trips/BreakdownBanner';
import { EditTripDialog } from '../trips/EditTripDialog';
import type { BoardRow } from './boardRows';

/** A shorter delay shows only on the trip board. */
const DELAY_WARNING_MIN = 5;

type Dialog = ReturnType<typeof useDialog>;

interface AttentionItem {
  id: string;
  headline: string;
  detail: string;
  action: Action;
  /** The transport desk is mailed about it too. */
  isUrgent?: boolean;
}

function useTripItems(rows: BoardRow[], dialog: Dialog): AttentionItem[] {
  const { time } = useOrgTime();
  const { shortName } = useTripNames();
  const trips = rows.map(({ trip }) => trip);

  function itemOf({ trip, condition }: BoardRow): AttentionItem | [] {
    const { id: tripId, driverName, problem } = trip;
    const item = (state: string, detail: string, action: Action) => ({
      id: tripId,
      headline: `${shortName(trip)} ${state}.`,
      detail,
      action,
    });
    const change = {
      label: 'Change driver or bus',
      onClick: () => dialog.open(EditTripDialog, { tripId }),
    };
    const cover = {
      label: FIND_COVER.label,
      onClick: () =>
        dialog.open(CoverDialog, {
          kind: 'driver',
          id: trip.driverId,
          name: driverName,
          forGood: true,
        }),
    };
    const open = { label: 'Open the trip', to: tripPath(tripId) };
    const delay = problem?.minutes
      ? `a ${problem.minutes} min delay`
      : 'a delay';
    const waiting = problem
      ? `${describeWaiting(trip)} ${driverName} reported ${delay} at ${time(problem.reportedAt)}.`
      : describeWaiting(trip);

    if (!trip.driverActive)
      return item(
        'needs a driver',
        `${driverName} has been deactivated.`,
        trip.status === 'started' ? change : cover
      );
    switch (condition.kind) {
      case 'not_started':
        return {
          ...item(
            'has not started',
            `${waiting} It is ${condition.minutes} min overdue.`,
            change
          ),
          isUrgent:
            trip.seatsTaken > 0 && condition.minutes >= LATE_START_MIN.mailed,
        };
      case 'delayed':
        return item('is delayed', waiting, open);
      case 'late':
        if (condition.minutes < DELAY_WARNING_MIN) return [];
        return item(`is ${condition.minutes} min late`, waiting, {
          label: 'Tell its riders',
          onClick: () => dialog.open(AnnounceDialog, { trips, tripId }),
        });
      case 'relief_awaited':
        return item(
          'has not been taken over',
          `Riders can’t see the bus until ${driverName} taps Take over.`,
          change
        );
      case 'signal_lost':
        return item(
          condition.lastSeenAt
            ? `was last seen at ${time(condition.lastSeenAt)}`
            : 'has sent no position',
          `${driverName} is driving.`,
          open
        );
      default:
        return [];
    }
  }

  return (['scheduled', 'started'] as const).flatMap(status =>
    rows.filter(({ trip }) => trip.status === status).flatMap(itemOf)
  );
}

function useSafetyItems(dialog: Dialog): AttentionItem[] {
  const { dayAndTime } = useOrgTime();
  const { shortName } = useTripNames();
  const { data } = useProblems({ kind: 'safety', status: 'open' });
  return (data?.items ?? []).map(problem => ({
    id: problem.id,
    headline: `${problem.reporterName} felt unsafe on ${shortName(problem)}.`,
    detail: `Reported ${dayAndTime(problem.reportedAt)}.`,
    action: {
      label: problem.answer ? 'Follow up' : 'Read and answer',
      onClick: () => dialog.open(AnswerDialog, { problem }),
    },
    isUrgent: true,
  }));
}

function useMissedStopItems(dialog: Dialog): AttentionItem[] {
  const { shortName } = useTripNames();
  const { data } = useApiQuery(adminProblemsApi.missedStops, undefined);
  const stops = data?.items ?? [];
  const unreached = stops.filter(({ busLeftAt }) => !busLeftAt);

  const endedEarly = unreached.flatMap(stop => {
    const { tripId } = stop;
    const ofTrip = unreached.filter(other => other.tripId === tripId);
    if (ofTrip[0] !== stop) return [];
    const riders = ofTrip.reduce((sum, other) => sum + other.riders, 0);
    return {
      id: `${tripId} ended`,
      headline: `${shortName(stop)} ended before it was seen at ${stop.stopName}.`,
      detail: `${countOf(riders, 'rider')} from there on counted as no-show.`,
      action: {
        label: 'Excuse no-shows',
        onClick: () => dialog.open(ExcuseDialog, { tripId }),
      },
    };
  });
  const leftEarly = stops.filter(minutesLeftEarly).map(stop => ({
    id: `${stop.tripId} ${stop.stopName}`,
    headline: `${shortName(stop)} left ${stop.stopName} ${minutesLeftEarly(stop)} min early.`,
    detail: `${countOf(stop.riders, 'rider')} didn’t check in there. It won’t count against them.`,
    action: { label: 'Open the trip', to: tripPath(stop.tripId) },
  }));
  return [...endedEarly, ...leftEarly];
}

function useCutShortItems(trips: Today['cutShort']): AttentionItem[] {
  const { shortName } = useTripNames();
  return trips.map(trip => ({
    id: `${trip.id} cut short`,
    headline: `${shortName(trip)} was cut short.`,
    detail: `${countOf(trip.riders, 'waiting rider has', 'waiting riders have')} no other seat.`,
    action: { label: 'Move its riders', to: tripPath(trip.id) },
  }));
}

function useWaitingItems(): AttentionItem[] {
  const { today, day } = useOrgTime();
  const { shortName } = useTripNames();
  const { data } = useApiQuery(adminWaitlistApi.list, {
    query: { status: 'waiting', to: addDays(today, 1), pageSize: 1 },
  });
  if (!data) return [];
  return data.items.map(first => ({
    id: 'waiting',
    headline: `Waiting lists for today and tomorrow hold ${countOf(data.total, 'name')}.`,
    detail: `The first full bus is ${shortName(first)}, ${day(first.departAt)}.`,
    action: { label: 'See who waits', to: tripPath(first.tripId) },
  }));
}

function useBacklogItems(
  neverRan: number,
  shownReports: number
): AttentionItem[] {
  const { data: requests } = useRequestCounts();
  const { data: reports } = useProblems({ view: 'to_answer', pageSize: 1 });
  const backlogs = [
    {
      count: requests?.toSchedule ?? 0,
      nouns: ['approved request has no trip', 'approved requests have no trip'],
      detail: 'Find a bus, or arrange a taxi.',
      action: { label: 'Schedule', to: '/requests?view=to_schedule' },
    },
    {
      count: requests?.withoutManager ?? 0,
      nouns: ['request needs an admin', 'requests need an admin'],
      detail: 'There is no manager, or they haven’t decided in time.',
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
    {
      count: reports && reports.total > shownReports ? reports.total : 0,
      nouns: ['rider’s report is open', 'riders’ reports are open'],
      detail: 'Riders are told when you answer.',
      action: { label: 'Answer', to: '/problems' },
    },
  ] as const;
  return backlogs
    .filter(({ count }) => count > 0)
    .map(({ count, nouns: [one, many], detail, action }) => ({
      id: action.to,
      headline: `${countOf(count, one, many)}.`,
      detail,
      action,
    }));
}

export function useAttentionItems(
  rows: BoardRow[],
  { neverRan, cutShort }: Today,
  dialog: Dialog
) {
  const safety = useSafetyItems(dialog);
  return [
    ...safety,
    ...useTripItems(rows, dialog),
    ...useCutShortItems(cutShort),
    ...useMissedStopItems(dialog),
    ...useBacklogItems(neverRan, safety.length),
    ...useWaitingItems(),
  ];
}
