// The ordered checks that a fix passes before it moves the marker.

import type { Fix } from '@shiftline/shared/contracts/tracking';
import { metresBetween, type Point } from '@shiftline/shared/rules/geo';
import { SHARING_ENDS_AFTER_MIN } from '@shiftline/shared/rules/progress';
import {
  CLOCK_SKEW_MS,
  HOUR_MS,
  millis,
  MINUTE_MS,
  SECOND_MS,
} from '@shiftline/shared/rules/time';
import { measureLine, metresOff } from './arrivals/line';
import { instantAfter, isBefore, type Outliers, type Track } from './track';
import type { TrackedTrip } from './trackedTrips';

/** Generous: a receiver that finds its satellites corrects itself by kilometres. */
const FREE_JUMP_M = 10_000;
const TOP_SPEED_MPS = 50;
const BESIDE_THE_ROUTE_M = 2000;
const OUT_OF_AREA_M = 100_000;
const OUTLIERS_TRUSTED_AFTER_MS = 30_000;

interface FilterContext {
  trip: TrackedTrip;
  track: Track;
  now: number;
}

interface FixFilter {
  reason: string;
  refuses(fix: Fix, context: FilterContext): boolean;
  /** A refused fix is dropped, unless it is kept for one of these. */
  keepFor?: 'trace' | 'outliers';
}

const msBetween = (from: string, to: string) => millis(to) - millis(from);

function canReach(from: Fix, to: Fix): boolean {
  const seconds = msBetween(from.recordedAt, to.recordedAt) / SECOND_MS;
  return (
    metresBetween(from, to) <= FREE_JUMP_M + TOP_SPEED_MPS * Math.abs(seconds)
  );
}

export const addOutlier = (doubt: Outliers | null, fix: Fix): Outliers => ({
  since: doubt && canReach(doubt.latest, fix) ? doubt.since : fix.recordedAt,
  latest: fix,
});

/** The marker may be wrong, so a far fix counts if it is nearer the route or persists. */
function isImpossiblyDistant(fix: Fix, { trip, track }: FilterContext) {
  // Just after a take-over, the marker is still the other bus.
  const shown = track.run.last && track.marker?.fix;
  if (shown && canReach(shown, fix)) return false;

  const line = measureLine(trip.stops);
  const fromRoute = (point: Point) => metresOff(line, point);
  const isPersistent =
    msBetween(addOutlier(track.doubt, fix).since, fix.recordedAt) >=
    OUTLIERS_TRUSTED_AFTER_MS;
  if (!shown) return fromRoute(fix) > OUT_OF_AREA_M && !isPersistent;
  const leeway = isPersistent ? OUT_OF_AREA_M : BESIDE_THE_ROUTE_M;
  return fromRoute(fix) > fromRoute(shown) + leeway;
}

/** A marker from a clock that ran ahead doesn't hold up the next true fix. */
function isOvertaken(fix: Fix, { track: { marker }, now }: FilterContext) {
  if (!marker) return false;
  const at = millis(fix.recordedAt);
  const takenSince = at > marker.receivedAt && at <= now;
  return at < millis(marker.fix.recordedAt) && !takenSince;
}

function isAfterSharingEnded(fix: Fix, { trip, track }: FilterContext) {
  const final = track.run.visits[trip.stops.length - 1];
  const reachedAt = instantAfter(trip.departAt, final?.arrived);
  return (
    reachedAt !== null &&
    millis(fix.recordedAt) - millis(reachedAt) >
      SHARING_ENDS_AFTER_MIN * MINUTE_MS
  );
}

/** The first to refuse a fix decides what becomes of it. */
export const FIX_FILTERS: readonly FixFilter[] = [
  {
    reason: 'at 0,0',
    refuses: ({ lat, lng }) => Math.hypot(lat, lng) < 0.001,
  },
  {
    reason: 'dated in the future',
    refuses: (fix, { now }) => millis(fix.recordedAt) > now + CLOCK_SKEW_MS,
  },
  {
    reason: 'dated long before the trip',
    refuses: (fix, { trip }) =>
      millis(fix.recordedAt) <
      millis(trip.startedAt ?? trip.departAt) - HOUR_MS,
  },
  { reason: 'taken after sharing ended', refuses: isAfterSharingEnded },
  {
    reason: 'dated before the take-over',
    refuses: (fix, { trip, track }) =>
      isBefore(fix, trip.handovers[(track.handovers ?? 0) - 1]),
  },
  {
    reason: 'repeated',
    refuses: (fix, { track }) =>
      fix.recordedAt === track.marker?.fix.recordedAt,
  },
  { reason: 'older than the marker', refuses: isOvertaken, keepFor: 'trace' },
  {
    reason: 'impossibly distant',
    refuses: isImpossiblyDistant,
    keepFor: 'outliers',
  },
];
