// When sharing stops by itself, so that a forgotten End follows nobody home.
// The phone works this out alone, since it may have no signal.

import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  reachedLastStopAt,
  SHARING_ENDS_AFTER_MIN,
} from '@shiftline/shared/rules/progress';
import { millis, MINUTE_MS } from '@shiftline/shared/rules/time';
import {
  AUTO_CLOSE_AFTER_MIN,
  OVERDUE_AFTER_MIN,
} from '@shiftline/shared/rules/trips';

const startOf = (trip: Trip) => millis(trip.startedAt ?? trip.departAt);

/** Put back by however late the bus was at its latest stop, or at its start. */
function dueAtLastStop(trip: Trip, { stops }: TripProgress): number {
  const latest = stops.filter(({ arrivedAt }) => arrivedAt).at(-1);
  const delay = latest?.arrivedAt
    ? millis(latest.arrivedAt) - millis(latest.scheduledAt)
    : startOf(trip) - millis(trip.departAt);
  return millis(trip.finishAt) + Math.max(0, delay);
}

/** No fix shows the arrival of a phone that is locked, or under a roof. */
function presumedArrival(trip: Trip, progress: TripProgress): number {
  const due = dueAtLastStop(trip, progress);
  const overdue = due + OVERDUE_AFTER_MIN * MINUTE_MS;
  const lastSeen = millis(progress.lastSeenAt ?? 0);
  const isPastEveryPickup = progress.stops.at(-2)?.passed;
  // While riders may still wait for it, a bus that reports is never cut off.
  return isPastEveryPickup
    ? Math.min(Math.max(lastSeen, due), overdue)
    : Math.max(lastSeen, overdue);
}

export function sharingEndOf(
  trip: Trip,
  progress: TripProgress | undefined
): number {
  const autoClose = startOf(trip) + AUTO_CLOSE_AFTER_MIN * MINUTE_MS;
  if (!progress) return autoClose;
  const arrival =
    reachedLastStopAt(progress) ?? presumedArrival(trip, progress);
  return Math.min(
    millis(arrival) + SHARING_ENDS_AFTER_MIN * MINUTE_MS,
    autoClose
  );
}
