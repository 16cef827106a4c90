// When sharing stops by itself, so that a forgotten End follows nobody home.
// The phone works this out alone, since it may have no signal.

import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  reachedLastStopAt,
  SHARING_ENDS_AFTER_MIN,
} from '@shiftline/shared/rules/progress';
import { addMinutes, millis, type Time } from '@shiftline/shared/rules/time';
import {
  AUTO_CLOSE_AFTER_MIN,
  hasReached,
  OVERDUE_AFTER_MIN,
} from '@shiftline/shared/rules/trips';

/**
 * `in_doubt` is long overdue and silent, with pickups still ahead. Only the
 * driver knows whether that is a forgotten End or a breakdown.
 */
type SharingPhase = 'running' | 'in_doubt' | 'finished';

const startOf = (trip: Trip) => millis(trip.startedAt ?? trip.departAt);

/** Put back by however late the bus was at its latest stop, or at its start. */
function dueAtLastStop(trip: Trip, { stops }: TripProgress): number {
  const latest = stops.filter(({ arrivedAt }) => arrivedAt).at(-1);
  const delay = latest?.arrivedAt
    ? millis(latest.arrivedAt) - millis(latest.scheduledAt)
    : startOf(trip) - millis(trip.departAt);
  return millis(trip.finishAt) + Math.max(0, delay);
}

export function sharingPhase(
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

  // No fix shows the arrival of a phone that is locked, or under a roof.
  const due = dueAtLastStop(trip, progress);
  const overdue = millis(addMinutes(due, OVERDUE_AFTER_MIN));
  const lastSeen = millis(progress.lastSeenAt ?? 0);
  const hasPickupsAhead = !progress.stops.at(-2)?.passed;
  if (hasPickupsAhead)
    return isWellPast(Math.max(lastSeen, overdue)) ? 'in_doubt' : 'running';

  const presumedArrival = Math.min(Math.max(lastSeen, due), overdue);
  return isWellPast(presumedArrival) ? 'finished' : 'running';
}
