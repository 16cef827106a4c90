// Shares the driver's location for as long as their running trip calls for it.

import { useEffect } from 'react';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { SHARING_ENDS_AFTER_MIN } from '@shiftline/shared/rules/progress';
import { withVisit } from '@shiftline/shared/rules/stopVisits';
import { addMinutes } from '@shiftline/shared/rules/time';
import { useOffline } from '../context/SessionContext';
import { sharingPhase } from '../helpers/sharingPhase';
import type { DriverRun } from '../services/driverRun';
import type { SharingState } from '../services/locationSharing';
import { KEPT_OFFLINE } from '../services/queryKeys';
import { useTripProgress } from './queries/tracking';
import { useClockValue, useHasReached } from './useClock';
import { useForeground } from './useForeground';
import { useStore } from './useStore';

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
  // Riders may be waiting, so doubt keeps a watch from starting but ends none.
  const isWatching = state !== 'off' && state !== 'paused';
  const isOver = phase === 'finished' || (phase === 'in_doubt' && !isWatching);
  // A trip started long ago may be past its last stop: find out before watching.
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
