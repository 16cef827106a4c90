// Detects stop arrivals from the bus's own fixes. It is cruder than the
// server's tracking, and used only while a driver's phone is offline.

import type { Stop } from '../contracts/routes';
import type { Fix, StopProgress, TripProgress } from '../contracts/tracking';
import { metresBetween, nearestTo } from './geo';
import { millis } from './time';

/** Fixes ten seconds apart catch a stop that is driven past at 90 km/h. */
const REACHED_WITHIN_M = 130;
const LEFT_BEYOND_M = 200;

/** The furthest stop that a phone saw its bus reach. */
export type StopVisit = Pick<TripProgress, 'tripId'> &
  Pick<StopProgress, 'stopId' | 'arrivedAt' | 'passed'>;

/** Merges the phone's visit into the server's progress. The further wins. */
export function withVisit(
  progress: TripProgress,
  visit: StopVisit | null | undefined
): TripProgress {
  if (visit?.tripId !== progress.tripId) return progress;
  const at = progress.stops.findIndex(({ stopId }) => stopId === visit.stopId);
  const stops = progress.stops.map((stop, index) => ({
    ...stop,
    arrivedAt: stop.arrivedAt ?? (index === at ? visit.arrivedAt : null),
    passed: stop.passed || index < at || (index === at && visit.passed),
  }));
  const isFurther =
    progress.stops[at]?.arrivedAt === null && !progress.stops[at].passed;
  return {
    ...progress,
    stops,
    relief: isFurther ? undefined : progress.relief,
  };
}

/**
 * The road may pass near a later stop early. So skip ahead only after half the
 * scheduled time from the last stop reached. A relief bus on its way skips none.
 */
function canSkipTo(
  stop: StopProgress,
  { stops, relief }: TripProgress,
  fix: Fix
) {
  const from = stops.filter(({ arrivedAt }) => arrivedAt).at(-1);
  if (relief || !from?.arrivedAt) return false;
  const since = Math.max(millis(from.arrivedAt), millis(from.scheduledAt));
  const allowed = millis(stop.scheduledAt) - millis(from.scheduledAt);
  return millis(fix.recordedAt) - since >= allowed / 2;
}

/** Null unless the fix shows the bus reaching or leaving a stop. */
export function visitAt(
  fix: Fix,
  progress: TripProgress,
  places: readonly Stop[]
): StopVisit | null {
  const { tripId } = progress;
  const ahead = progress.stops.flatMap(stop => {
    const place = places.find(({ id }) => id === stop.stopId);
    return place && !stop.passed ? { ...place, ...stop } : [];
  });
  const near = ahead.findIndex(
    (stop, index) =>
      metresBetween(fix, stop) <=
        (stop.arrivedAt ? LEFT_BEYOND_M : REACHED_WITHIN_M) &&
      (index === 0 || canSkipTo(stop, progress, fix))
  );

  if (near < 0) {
    const [current, next] = ahead;
    if (!current?.arrivedAt || !next) return null;
    const { stopId, arrivedAt } = current;
    return { tripId, stopId, arrivedAt, passed: true };
  }
  // Two gates of one site can both be in reach.
  const stop = nearestTo(fix, ahead.slice(near, near + 2));
  return stop && !stop.arrivedAt
    ? { tripId, stopId: stop.stopId, arrivedAt: fix.recordedAt, passed: false }
    : null;
}
