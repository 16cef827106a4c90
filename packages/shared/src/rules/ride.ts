// What a trip's progress means for one rider at this moment.

import type { Booking } from '../contracts/bookings';
import type { Instant } from '../contracts/fields';
import type { StopProgress, TripProgress } from '../contracts/tracking';
import {
  countdownMinutes,
  furthestStatus,
  hasFreshPosition,
  punctualityOf,
  type Punctuality,
} from './progress';
import type { Time } from './time';

const ALERT_WITHIN_MIN = 5;

export type RidePhase =
  | 'before_start'
  /** Started, with no position yet. */
  | 'locating'
  | 'live'
  | 'last_seen'
  /** The countdown to the rider's stop has reached zero. */
  | 'arriving'
  | 'at_stop'
  /** The bus left the rider's stop and they aren't checked in. */
  | 'passed'
  | 'on_board'
  /** The bus reached the rider's destination. */
  | 'arrived'
  | 'ended'
  | 'cancelled';

interface RideEstimate {
  at: Instant;
  minutes: number;
  punctuality: Punctuality;
}

export interface RideStatus {
  phase: RidePhase;
  /** To the pickup, or once on board to the destination. Needs a fresh fix. */
  estimate: RideEstimate | null;
  /** Set once the bus's position has gone stale. */
  lastSeenAt: Instant | null;
}

type Seat = Pick<Booking, 'status' | 'tripStatus' | 'stopId' | 'dropOffStopId'>;

export function rideStatusOf(
  seat: Seat,
  progress: TripProgress | undefined,
  now: Time
): RideStatus {
  const status = furthestStatus(
    seat.tripStatus,
    progress?.status ?? 'scheduled'
  );
  if (seat.status === 'cancelled' || status === 'cancelled')
    return withoutEstimate('cancelled');
  if (seat.status === 'no_show' || status === 'completed')
    return withoutEstimate('ended');
  if (status === 'scheduled') return withoutEstimate('before_start');

  const onBoard = seat.status === 'attended';
  if (!progress?.position)
    return withoutEstimate(onBoard ? 'on_board' : 'locating');

  const { stops } = progress;
  const pickup = stops.find(({ stopId }) => stopId === seat.stopId);
  const destination =
    stops.find(({ stopId }) => stopId === seat.dropOffStopId) ?? stops.at(-1);
  const lastSeenAt = hasFreshPosition(progress, now)
    ? null
    : progress.lastSeenAt;

  if (destination?.passed || destination?.arrivedAt)
    return withoutEstimate('arrived', lastSeenAt);
  if (!onBoard && pickup?.passed) return withoutEstimate('passed', lastSeenAt);
  if (lastSeenAt) return withoutEstimate('last_seen', lastSeenAt);

  const estimate = estimateFor(onBoard ? destination : pickup, now);
  const phase = onBoard ? 'on_board' : approachPhase(pickup, estimate);
  return { phase, estimate, lastSeenAt };
}

const withoutEstimate = (
  phase: RidePhase,
  lastSeenAt: Instant | null = null
): RideStatus => ({ phase, estimate: null, lastSeenAt });

function estimateFor(
  stop: StopProgress | undefined,
  now: Time
): RideEstimate | null {
  if (!stop?.estimatedAt) return null;
  return {
    at: stop.estimatedAt,
    minutes: countdownMinutes(stop.estimatedAt, now),
    punctuality: punctualityOf(stop.scheduledAt, stop.estimatedAt),
  };
}

function approachPhase(
  pickup: StopProgress | undefined,
  estimate: RideEstimate | null
): RidePhase {
  if (pickup?.arrivedAt) return 'at_stop';
  return estimate?.minutes === 0 ? 'arriving' : 'live';
}

/** Whether the bus is at most five minutes from the rider's pickup. */
export const isBusNear = ({ phase, estimate }: RideStatus): boolean =>
  phase !== 'on_board' &&
  estimate !== null &&
  estimate.minutes <= ALERT_WITHIN_MIN;
