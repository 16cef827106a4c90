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
import { isBrokenDown, minutesLateToStart } from './stranded';
import { millis, type Time } from './time';

export type TripCondition =
  | {
      kind:
        | 'scheduled'
        | 'delayed'
        | 'broken_down'
        | 'cut_short'
        | 'running'
        | 'relief_awaited'
        | 'relief_on_its_way'
        | 'arrived'
        | 'completed'
        | 'cancelled';
    }
  | { kind: Punctuality['kind'] | 'not_started'; minutes: number }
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
    return { kind: punctuality.kind, minutes: punctuality.minutes };
  const justStarted =
    millis(now) - millis(startedAt) <= POSITION_STALE_AFTER_MS;
  return justStarted || hasFreshPosition(progress, now)
    ? { kind: 'running' }
    : { kind: 'signal_lost', lastSeenAt: progress.lastSeenAt };
}

/** A driver's word that the bus is delayed outweighs these. */
const UNEVENTFUL = ['scheduled', 'running', 'on_time', 'early', 'late'];

type TripState = Pick<
  Trip,
  'status' | 'departAt' | 'firstStopMin' | 'startedAt' | 'cutShort' | 'problem'
>;

function measuredCondition(
  trip: TripState,
  now: Time,
  progress?: TripProgress
): TripCondition {
  const { status, departAt, startedAt } = trip;
  if (status === 'started')
    return progress
      ? conditionOnTheRoad(startedAt ?? departAt, progress, now)
      : { kind: 'running' };
  const minutes = minutesLateToStart(trip, now);
  return minutes ? { kind: 'not_started', minutes } : { kind: status };
}

/** Without its progress, a started trip is simply running. */
export function conditionOf(
  trip: TripState,
  now: Time,
  progress?: TripProgress
): TripCondition {
  if (trip.cutShort) return { kind: 'cut_short' };
  if (isBrokenDown(trip)) return { kind: 'broken_down' };
  const condition = measuredCondition(trip, now, progress);
  return trip.problem && UNEVENTFUL.includes(condition.kind)
    ? { kind: 'delayed' }
    : condition;
}
