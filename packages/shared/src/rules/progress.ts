// Reads a running trip's progress: how fresh it is, where the bus has got to,
// and whether it keeps to the timetable.

import type { Instant } from '../contracts/fields';
import {
  POSITION_STALE_AFTER_MS,
  type StopProgress,
  type TripProgress,
} from '../contracts/tracking';
import type { TripStatus } from '../contracts/trips';
import { millis, MINUTE_MS, type Time } from './time';

/** This many minutes either side of the timetable still count as on time. */
const ON_TIME_WITHIN_MIN = 1;
/** From the last stop on, for a driver who forgets End. */
export const SHARING_ENDS_AFTER_MIN = 10;

type Stops = Pick<TripProgress, 'stops'>;

export const hasFreshPosition = (
  { lastSeenAt }: Pick<TripProgress, 'lastSeenAt'>,
  now: Time
): boolean =>
  lastSeenAt !== null &&
  millis(now) - millis(lastSeenAt) <= POSITION_STALE_AFTER_MS;

/** The stop that the bus is at or heading for. It stays on the last one. */
export const currentStop = ({ stops }: Stops): StopProgress | undefined =>
  stops.find(stop => !stop.passed) ?? stops.at(-1);

export const reachedLastStopAt = ({ stops }: Stops): Instant | null =>
  stops.at(-1)?.arrivedAt ?? null;

export const countdownMinutes = (until: Time, now: Time): number =>
  Math.max(0, Math.round((millis(until) - millis(now)) / MINUTE_MS));

export interface Punctuality {
  kind: 'early' | 'on_time' | 'late';
  /** How far from the timetable, in either direction. */
  minutes: number;
}

/** Compares clock minutes, so that it agrees with the two times as shown. */
export function minutesBehind(scheduledAt: Time, actualAt: Time): number {
  const minuteOf = (time: Time) => Math.floor(millis(time) / MINUTE_MS);
  return minuteOf(actualAt) - minuteOf(scheduledAt);
}

export function punctualityOf(scheduledAt: Time, actualAt: Time): Punctuality {
  const behind = minutesBehind(scheduledAt, actualAt);
  const minutes = Math.abs(behind);
  if (minutes <= ON_TIME_WITHIN_MIN) return { kind: 'on_time', minutes };
  return { kind: behind > 0 ? 'late' : 'early', minutes };
}

/** At the bus's current stop. Null, never "on time", with no fresh position. */
export function tripPunctuality(
  progress: Pick<TripProgress, 'lastSeenAt' | 'stops'>,
  now: Time
): Punctuality | null {
  const stop = currentStop(progress);
  const expectedAt = reachedLastStopAt(progress) ?? stop?.estimatedAt;
  return stop && expectedAt && hasFreshPosition(progress, now)
    ? punctualityOf(stop.scheduledAt, expectedAt)
    : null;
}

const STAGES: Record<TripStatus, number> = {
  scheduled: 0,
  started: 1,
  completed: 2,
  cancelled: 2,
};

/** A trip never goes back, so of two reports the further one is the newer. */
export const furthestStatus = (a: TripStatus, b: TripStatus): TripStatus =>
  STAGES[b] >= STAGES[a] ? b : a;

/** A slow reply can land after a newer event. It mustn't move the bus back. */
export function newerProgress(
  held: TripProgress | undefined,
  incoming: TripProgress
): TripProgress {
  if (!held) return incoming;
  if (held.status !== incoming.status)
    return furthestStatus(held.status, incoming.status) === held.status
      ? held
      : incoming;
  const isOlder =
    held.lastSeenAt &&
    incoming.lastSeenAt &&
    millis(incoming.lastSeenAt) < millis(held.lastSeenAt);
  return isOlder ? held : incoming;
}
