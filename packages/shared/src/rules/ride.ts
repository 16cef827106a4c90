// What a trip's progress means for one rider at this moment.

import type { Booking } from '../contracts/bookings';
import type { Instant } from '../contracts/fields';
import type { TripProblem } from '../contracts/problems';
import type { StopProgress, TripProgress } from '../contracts/tracking';
import { wasCutShort } from './bookings';
import { countsAgainstRider, minutesLeftEarly } from './noShows';
import {
  countdownMinutes,
  furthestStatus,
  hasFreshPosition,
  punctualityOf,
  type Punctuality,
} from './progress';
import { isBrokenDown, minutesLateToStart } from './stranded';
import type { Time } from './time';

const ALERT_WITHIN_MIN = 5;
/** How far a bus may be from its driver's "about 20 min late". */
const DELAY_HOLDS_WITHIN_MIN = 3;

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
  | 'broken_down'
  | 'ended'
  | 'cut_short'
  | 'cancelled';

interface RideEstimate {
  at: Instant;
  minutes: number;
  punctuality: Punctuality;
}

interface BusStatus {
  phase: RidePhase;
  /** To the pickup, or once on board to the destination. Needs a fresh fix. */
  estimate: RideEstimate | null;
  /** Set once the bus's position has gone stale. */
  lastSeenAt: Instant | null;
}

export interface RideStatus extends BusStatus {
  /** The driver's report, for as long as it concerns this rider. */
  problem: TripProblem | null;
  /** Set once a trip that hasn't started counts as late. */
  lateToStartMin: number | null;
}

type Seat = Pick<
  Booking,
  | 'status'
  | 'cancelCause'
  | 'stopId'
  | 'dropOffStopId'
  | 'tripStatus'
  | 'departAt'
  | 'firstStopMin'
  | 'problem'
  | 'cutShort'
>;

const WAITING: RidePhase[] = ['before_start', 'locating', 'live', 'last_seen'];
const NEEDS_THE_BUS: RidePhase[] = [
  ...WAITING,
  'arriving',
  'at_stop',
  'on_board',
];

export function rideStatusOf(
  seat: Seat,
  progress: TripProgress | undefined,
  now: Time
): RideStatus {
  const status = furthestStatus(
    seat.tripStatus,
    progress?.status ?? 'scheduled'
  );
  const bus = busStatusOf(seat, status, progress, now);
  // Progress comes by event, so it is the newer of the two.
  const { problem = null } = progress ?? seat;
  if (isBrokenDown({ problem }) && NEEDS_THE_BUS.includes(bus.phase))
    return {
      ...withoutEstimate('broken_down', bus.lastSeenAt),
      problem,
      lateToStartMin: null,
    };

  const isWaiting = seat.status === 'booked' && WAITING.includes(bus.phase);
  return isWaiting
    ? {
        ...bus,
        problem,
        lateToStartMin: minutesLateToStart({ ...seat, status }, now),
      }
    : { ...bus, problem: null, lateToStartMin: null };
}

/** Going by the trip's state and the bus's position alone. */
function busStatusOf(
  seat: Seat,
  status: Seat['tripStatus'],
  progress: TripProgress | undefined,
  now: Time
): BusStatus {
  if (wasCutShort(seat)) return withoutEstimate('cut_short');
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
): BusStatus => ({ phase, estimate: null, lastSeenAt });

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

/**
 * A driver knows of a delay before the bus's position shows it. While it is
 * `ahead`, the estimate is only the earliest that the bus can come.
 */
export function reportedDelayOf({
  problem,
  estimate,
  lateToStartMin,
}: RideStatus): 'ahead' | 'met' | 'exceeded' | null {
  if (problem?.kind !== 'delayed') return null;
  if (problem.minutes === null) return 'ahead';
  const seenMin =
    estimate?.punctuality.kind === 'late'
      ? estimate.punctuality.minutes
      : (lateToStartMin ?? 0);
  if (Math.abs(seenMin - problem.minutes) <= DELAY_HOLDS_WITHIN_MIN)
    return 'met';
  return seenMin < problem.minutes ? 'ahead' : 'exceeded';
}

/** Whether the bus is at most five minutes from the rider's pickup. */
export const isBusNear = ({ phase, estimate }: BusStatus): boolean =>
  phase !== 'on_board' &&
  estimate !== null &&
  estimate.minutes <= ALERT_WITHIN_MIN;

/** Why a past ride's status isn't the rider's doing, if it isn't. */
export function remarkOn(seat: Booking) {
  if (wasCutShort(seat)) return 'cut_short';
  if (seat.cancelCause === 'trip') return 'trip_cancelled';
  if (seat.cancelCause && seat.cancelCause !== 'rider')
    return `released.${seat.cancelCause}` as const;
  if (seat.status !== 'no_show' || countsAgainstRider(seat)) return null;
  return minutesLeftEarly(seat) ? 'left_early' : 'excused';
}

/** Each bus that has run the seat's trip, in order. */
export const platesOf = (seat: Pick<Booking, 'plate' | 'relievedPlates'>) => [
  ...(seat.relievedPlates ?? []),
  seat.plate,
];
