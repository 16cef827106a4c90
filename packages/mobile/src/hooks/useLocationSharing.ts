// Shares the driver's location while their trip runs, and stops once it's over.

import { useEffect } from 'react';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  reachedLastStopAt,
  SHARING_ENDS_AFTER_MIN,
} from '@shiftline/shared/rules/progress';
import { withVisit } from '@shiftline/shared/rules/stopVisits';
import { addMinutes, millis, type Time } from '@shiftline/shared/rules/time';
import {
  AUTO_CLOSE_AFTER_MIN,
  hasReached,
  OVERDUE_AFTER_MIN,
} from '@shiftline/shared/rules/trips';
import { useOffline } from '../context/SessionContext';
import type { DriverRun } from '../services/driverRun';
import type { SharingState } from '../services/locationSharing';
import { KEPT_OFFLINE } from '../services/queryKeys';
import { useTripProgress } from './queries/tracking';
import { useClockValue, useHasReached } from './useClock';
import { useForeground } from './useForeground';
import { useStore } from './useStore';

/**
 * `in_doubt`: long overdue, with no recent position and pickups still ahead. It
 * may be a forgotten End or a breakdown, so the driver is asked.
 */
type SharingPhase = 'running' | 'in_doubt' | 'finished';

const startOf = (trip: Trip) => millis(trip.startedAt ?? trip.departAt);

/** The scheduled finish, plus the delay at the latest stop or at the start. */
function dueAtLastStop(trip: Trip, { stops }: TripProgress): number {
  const latest = stops.filter(({ arrivedAt }) => arrivedAt).at(-1);
  const delay = latest?.arrivedAt
    ? millis(latest.arrivedAt) - millis(latest.scheduledAt)
    : startOf(trip) - millis(trip.departAt);
  return millis(trip.finishAt) + Math.max(0, delay);
}

/**
 * Sharing stops by itself, so that a driver who forgets End isn't tracked home.
 * The phone decides, since it may be offline.
 */
function sharingPhase(
  trip: Trip,
  progress: TripProgress | undefined,
  now: number
): SharingPhase {
  if (hasReached(now, addMinutes(startOf(trip), AUTO_CLOSE_AFTER_MIN)))
    return 'finished';
  if (!progress) return 'running';

  const isWellPast = (arrival: Time) =>
    hasReached(now, addMinutes(arrival, SHARING_ENDS_AFTER_MIN));
  const arrivedAt = reachedLastStopAt(progress);
  if (arrivedAt) return isWellPast(arrivedAt) ? 'finished' : 'running';

  // A locked or indoor phone records no arrival, so assume one from the times.
  const due = dueAtLastStop(trip, progress);
  const overdue = millis(addMinutes(due, OVERDUE_AFTER_MIN));
  const lastSeen = millis(progress.lastSeenAt ?? 0);
  const hasPickupsAhead = !progress.stops.at(-2)?.passed;
  if (hasPickupsAhead)
    return isWellPast(Math.max(lastSeen, overdue)) ? 'in_doubt' : 'running';

  const presumedArrival = Math.min(Math.max(lastSeen, due), overdue);
  return isWellPast(presumedArrival) ? 'finished' : 'running';
}

type SharingStatus = SharingState | 'in_doubt' | 'finished';

export function useLocationSharing(
  { sharing, visits }: DriverRun,
  trip: Trip | undefined
) {
  const isForeground = useForeground();
  const offline = useOffline();
  const state = useStore(sharing.state);
  const visit = useStore(visits.latest);
  const { data, isFetched } = useTripProgress(trip?.id, KEPT_OFFLINE);
  const progress = data && withVisit(data, visit);
  const isKnown = isFetched && visit !== undefined;

  const phase = useClockValue(now =>
    trip ? sharingPhase(trip, progress, now) : 'running'
  );
  // `in_doubt` only blocks a new watch, since riders may still be waiting.
  const isWatching = state !== 'off' && state !== 'paused';
  const isOver = phase === 'finished' || (phase === 'in_doubt' && !isWatching);
  // A trip started long ago may be over, so load its progress before watching.
  const couldBeOver = useHasReached(
    addMinutes(trip?.startedAt ?? 0, SHARING_ENDS_AFTER_MIN)
  );
  const isBlocked = isOver || (couldBeOver && !isKnown && !isWatching);
  const tripId = trip && !isBlocked ? trip.id : null;

  useEffect(
    () => sharing.update({ tripId, isForeground }),
    [sharing, tripId, isForeground]
  );
  useEffect(
    () => () => sharing.update({ tripId: null, isForeground: true }),
    [sharing]
  );

  const shownState = offline && state === 'sharing' ? 'no_signal' : state;
  const status: SharingStatus = isOver ? phase : shownState;
  const resume = () =>
    sharing.update({ tripId: trip?.id ?? null, isForeground });
  return { progress, status, resume };
}
