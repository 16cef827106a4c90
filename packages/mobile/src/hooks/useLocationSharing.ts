// Shares the driver's location while this phone runs their trip.

import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { hasPickupsLeft } from '@shiftline/shared/rules/passengers';
import {
  hasFreshPosition,
  reachedLastStopAt,
  SHARING_ENDS_AFTER_MIN,
} from '@shiftline/shared/rules/progress';
import { withVisit } from '@shiftline/shared/rules/stopVisits';
import { addMinutes, millis, type Time } from '@shiftline/shared/rules/time';
import {
  AUTO_CLOSE_AFTER_MIN,
  hasReached,
} from '@shiftline/shared/rules/trips';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApi, useOffline } from '../context/SessionContext';
import type { DriverRun } from '../services/driverRun';
import { KEPT_OFFLINE } from '../services/queryKeys';
import { useTripProgress } from './queries/tracking';
import { passengersQuery } from './queries/trips';
import { useClockValue } from './useClock';
import { useForeground } from './useForeground';
import { useStore } from './useStore';

/** For a bus that never comes to its last stop, say since nobody is going there. */
const LAST_STOP_GRACE_MIN = 30;

/** When the bus should finish, given how late it was at its latest stop. */
function expectedFinishOf(trip: Trip, progress: TripProgress | undefined) {
  const stop = progress?.stops.filter(({ arrivedAt }) => arrivedAt).at(-1);
  const lateMs =
    millis(stop?.arrivedAt ?? trip.startedAt ?? trip.departAt) -
    millis(stop?.scheduledAt ?? trip.departAt);
  return millis(trip.finishAt) + Math.max(0, lateMs);
}

const isLongAgo = (time: Time | null | undefined, now: number) =>
  hasReached(now, addMinutes(time ?? 0, SHARING_ENDS_AFTER_MIN));

/**
 * Why this phone mustn't read its location, if it mustn't. The phone decides,
 * so that a driver who forgets End isn't tracked home even without signal.
 */
function reasonNotToShare(
  trip: Trip,
  progress: TripProgress | undefined,
  passengers: Passenger[],
  { tappedAt, isWatching }: { tappedAt: number; isWatching: boolean },
  now: number
) {
  const arrivedAt = progress && reachedLastStopAt(progress);
  const closesAt = addMinutes(trip.startedAt ?? now, AUTO_CLOSE_AFTER_MIN);
  if (hasReached(now, closesAt) || (arrivedAt && isLongAgo(arrivedAt, now)))
    return 'finished';
  // The other sign-in may be a dead phone's, or an earlier one on this phone.
  const isSilent = progress?.lastSeenAt && !hasFreshPosition(progress, now);
  if (trip.sharing === 'other_phone' && isSilent) return 'no_phone';
  if (trip.sharing !== 'this_phone') return trip.sharing ?? 'no_phone';
  const times = [trip.finishAt, trip.startedAt, progress?.lastSeenAt, tappedAt];
  if (!isWatching && times.every(time => isLongAgo(time, now)))
    return 'overdue';
  const dueAt = Math.max(expectedFinishOf(trip, progress), tappedAt);
  return (
    hasReached(now, addMinutes(dueAt, LAST_STOP_GRACE_MIN)) &&
    !hasPickupsLeft(progress, passengers) &&
    'overdue'
  );
}

export function useLocationSharing(
  { sharing, visits }: DriverRun,
  trip: Trip | undefined
) {
  const api = useApi();
  const isForeground = useForeground();
  const offline = useOffline();
  const state = useStore(sharing.state);
  const visit = useStore(visits.latest);
  const [tappedAt, setTappedAt] = useState(0);
  const { data, isFetched } = useTripProgress(trip?.id, KEPT_OFFLINE);
  const progress = data && withVisit(data, visit);
  const { data: passengers = [] } = useQuery({
    ...passengersQuery(api, trip?.id ?? ''),
    enabled: trip !== undefined,
  });

  const isWatching = state !== 'off' && state !== 'paused';
  const reason = useClockValue(
    now =>
      trip !== undefined &&
      reasonNotToShare(
        trip,
        progress,
        passengers,
        { tappedAt, isWatching },
        now
      )
  );
  // A trip started long ago may be over, so load its progress before watching.
  const couldBeOver = useClockValue(now => isLongAgo(trip?.startedAt, now));
  const isKnown = isWatching || (isFetched && visit !== undefined);
  const tripId = trip && !reason && (isKnown || !couldBeOver) ? trip.id : null;

  useEffect(
    () => sharing.update({ tripId, isForeground }),
    [sharing, tripId, isForeground]
  );
  useEffect(
    () => () => sharing.update({ tripId: null, isForeground: true }),
    [sharing]
  );

  return {
    progress,
    status: reason || (offline && state === 'sharing' ? 'no_signal' : state),
    resume: () => setTappedAt(api.clock.now()),
  } as const;
}
