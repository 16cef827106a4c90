// How a trip is doing, as a dispatcher would put it.

import {
  POSITION_STALE_AFTER_MS,
  type TripProgress,
} from '../contracts/tracking';
import type { Trip } from '../contracts/trips';
import {
  hasFreshPosition,
  reachedLastStopAt,
  tripPunctuality,
  type Punctuality,
} from './progress';
import { addMinutes, millis, type Time } from './time';
import { hasReached } from './trips';

/** A driver may tap Start while pulling away, so the flag waits this long. */
export const NOT_STARTED_AFTER_MIN = 2;

export type TripCondition =
  | {
      kind:
        | 'scheduled'
        | 'not_started'
        | 'running'
        | 'relief_awaited'
        | 'relief_on_its_way'
        | 'arrived'
        | 'completed'
        | 'cancelled';
    }
  | { kind: Punctuality['verdict']; minutes: number }
  /** Never seen, when the driver's phone has sent no position at all. */
  | { kind: 'signal_lost'; lastSeenAt: string | null };

function conditionOnTheRoad(
  startedAt: Time,
  progress: TripProgress,
  now: Time
): TripCondition {
  if (reachedLastStopAt(progress)) return { kind: 'arrived' };
  if (progress.relief) return { kind: `relief_${progress.relief}` };
  const punctuality = tripPunctuality(progress, now);
  if (punctuality)
    return { kind: punctuality.verdict, minutes: punctuality.minutes };
  const justStarted =
    millis(now) - millis(startedAt) <= POSITION_STALE_AFTER_MS;
  return justStarted || hasFreshPosition(progress, now)
    ? { kind: 'running' }
    : { kind: 'signal_lost', lastSeenAt: progress.lastSeenAt };
}

/** Without its progress, a started trip is simply running. */
export function conditionOf(
  {
    status,
    departAt,
    startedAt,
  }: Pick<Trip, 'status' | 'departAt' | 'startedAt'>,
  now: Time,
  progress?: TripProgress
): TripCondition {
  if (status === 'started')
    return progress
      ? conditionOnTheRoad(startedAt ?? departAt, progress, now)
      : { kind: 'running' };
  const isDue = hasReached(now, addMinutes(departAt, NOT_STARTED_AFTER_MIN));
  return { kind: status === 'scheduled' && isDue ? 'not_started' : status };
}
