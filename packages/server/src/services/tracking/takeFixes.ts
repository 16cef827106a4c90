// Passes fixes through the filters and on to the estimator. It stores nothing.

import type { Fix } from '@shiftline/shared/contracts/tracking';
import { millis } from '@shiftline/shared/rules/time';
import { handOver } from './arrivals/approach';
import { shareAt } from './arrivals/course';
import { follow } from './arrivals/follow';
import type { Forecast } from './arrivals/forecast';
import { predict } from './arrivals/predict';
import { beginRun, timeSlotOf } from './arrivals/run';
import { addOutlier, FIX_FILTERS } from './fixFilters';
import { isBefore, timedPointOf, type Track } from './track';
import type { TrackedTrip } from './trackedTrips';

const unlessUnknown = (reading: number | null | undefined) =>
  reading == null || reading < 0 ? null : reading;

type RawFix = Omit<Fix, 'recordedAt'> & { recordedAt: string | Date };

const normalise = ({ lat, lng, heading, speed, recordedAt }: RawFix): Fix => ({
  lat,
  lng,
  heading: unlessUnknown(heading),
  speed: unlessUnknown(speed),
  recordedAt: new Date(recordedAt).toISOString(),
});

export function takeFixes(
  trip: TrackedTrip,
  forecast: Forecast,
  fixes: readonly RawFix[],
  receivedAt: Date
) {
  const now = receivedAt.getTime();
  let track: Track = trip.track ?? {
    marker: null,
    doubt: null,
    run: beginRun(timeSlotOf(trip.departAt, trip.timezone)),
    estimates: [],
    travelledShare: 0,
  };
  const trace: Fix[] = [];
  const refused = new Set<string>();
  const inOrder = fixes
    .map(normalise)
    .sort((a, b) => millis(a.recordedAt) - millis(b.recordedAt));

  let moved = false;
  for (const fix of inOrder) {
    const handovers = trip.handovers.filter(one => !isBefore(fix, one)).length;
    if (handovers > (track.handovers ?? 0)) {
      const run = handOver(forecast, track.run);
      track = { ...track, run, handovers, estimates: [] };
    }
    const filter = FIX_FILTERS.find(({ refuses }) =>
      refuses(fix, { trip, track, now })
    );
    if (!filter || filter.keepFor === 'trace') trace.push(fix);
    if (filter) {
      refused.add(filter.reason);
      if (filter.keepFor === 'outliers')
        track = { ...track, doubt: addOutlier(track.doubt, fix) };
    } else {
      const run = follow(forecast, track.run, timedPointOf(fix, trip.departAt));
      track = { ...track, marker: { fix, receivedAt: now }, doubt: null, run };
      moved = true;
    }
  }
  if (moved)
    track = {
      ...track,
      estimates: predict(forecast, track.run).map(Math.round),
      travelledShare: shareAt(forecast, track.run.place ?? 0),
    };
  return { track, trace, moved, refused: [...refused] };
}
