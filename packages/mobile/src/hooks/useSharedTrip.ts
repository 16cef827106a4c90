// Shares the driver's location for as long as their running trip calls for it.

import { useEffect } from 'react';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { SHARING_ENDS_AFTER_MIN } from '@shiftline/shared/rules/progress';
import { withVisit } from '@shiftline/shared/rules/stopVisits';
import { addMinutes } from '@shiftline/shared/rules/time';
import { sharingVerdict } from '../helpers/sharingEnd';
import type { DriverRun } from '../services/driverRun';
import type { SharingState } from '../services/locationSharing';
import { KEPT_OFFLINE } from '../services/queryKeys';
import { useClockReading, useHasReached } from './useClock';
import { useForeground } from './useForeground';
import { useOffline } from './useOffline';
import { useStore } from './useStore';
import { useTripProgress } from './useTripProgress';

type SharingStatus = SharingState | 'in_doubt' | 'finished';

export function useSharedTrip(
  { sharing, visits }: DriverRun,
  trip: Trip | undefined
) {
  const inFront = useForeground();
  const offline = useOffline();
  const state = useStore(sharing.state);
  const visit = useStore(visits.latest);
  const { data, isFetched } = useTripProgress(trip?.id, KEPT_OFFLINE);
  const progress = data && withVisit(data, visit);
  const isKnown = isFetched && visit !== undefined;

  const verdict = useClockReading(now =>
    trip ? sharingVerdict(trip, progress, now) : 'running'
  );
  // Riders may be waiting, so doubt keeps a watch from starting but ends none.
  const isWatching = state !== 'off' && state !== 'paused';
  const isOver =
    verdict === 'finished' || (verdict === 'in_doubt' && !isWatching);
  // A trip started long ago may be past its last stop: find out before watching.
  const couldBeOver = useHasReached(
    addMinutes(trip?.startedAt ?? 0, SHARING_ENDS_AFTER_MIN)
  );
  const isHeldBack = isOver || (couldBeOver && !isKnown && !isWatching);
  const tripId = trip && !isHeldBack ? trip.id : null;

  useEffect(
    () => sharing.update({ tripId, inFront }),
    [sharing, tripId, inFront]
  );
  useEffect(
    () => () => sharing.update({ tripId: null, inFront: true }),
    [sharing]
  );

  const reach = offline && state === 'sharing' ? 'no_signal' : state;
  const status: SharingStatus = isOver ? verdict : reach;
  const resume = () => sharing.update({ tripId: trip?.id ?? null, inFront });
  return { progress, status, resume };
}
