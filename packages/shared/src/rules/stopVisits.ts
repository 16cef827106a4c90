// Follows a bus from stop to stop by its own fixes. The server does this far
// better, so it serves only a driver's phone that has no signal.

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

/** Whichever of the two is further along counts. */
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
  return { ...progress, stops };
}

/**
 * A road can pass a later stop early. So stops are skipped only once the bus
 * has had half the time that the timetable allows from where it last was.
 */
function canSkipTo(stop: StopProgress, { stops }: TripProgress, fix: Fix) {
  const from = stops.filter(({ arrivedAt }) => arrivedAt).at(-1);
  if (!from?.arrivedAt) return false;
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
