// What the estimator remembers of one trip: plain data that doesn't grow with
// the number of fixes. Times are seconds after the scheduled departure.

import { metresBetween, type Point } from '@shiftline/shared/rules/geo';
import {
  HOUR_MS,
  localDate,
  localTime,
  millis,
  minuteOfDay,
  weekdayOf,
  type Time,
} from '@shiftline/shared/rules/time';
import type { TimeSlot } from './course';

/** Across a longer silence, nobody knows where the bus went or when. */
export const LONG_SILENCE_S = 120;
/** A standing receiver wanders about this much. */
export const JITTER_M = 20;
export const NEAR_M = 100;
const SHORT_HOP_M = 200;
/** Ten seconds at motorway speed. */
const SHORT_STEP_M = 300;
const TOP_SPEED_MPS = 40;
const TURNING_SPEED_MPS = 15;

export interface TimedPoint extends Point {
  t: number;
}

export interface Visit {
  /** Null for a stop that was skipped, or served during a long silence. */
  arrived: number | null;
  left: number | null;
  passed: boolean;
}

/** A guess that the bus is beyond a stop at which it was never seen. */
export interface SkipGuess {
  place: number;
  /** Metres driven along the route since the guess. Negative is against it. */
  gained: number;
  /** Whether the bus is close enough to the route for the guess to count. */
  fits: boolean;
}

export interface Approach {
  /** The index of the stop that the bus is making for. */
  stop: number;
  isRelief: boolean;
  /** It is on the leg that leads to the stop. */
  isOnRoute: boolean;
  hasBeenAway: boolean;
  /** Its latest visit there. The approach ends when it drives on. */
  visit: Visit | null;
  /** The later stop at which it last stood. */
  haltedAt: number | null;
}

export interface Run {
  departure: TimeSlot;
  last: TimedPoint | null;
  /** Where the bus was when it last moved. */
  rest: Point | null;
  /** Whether it could have driven its last step. */
  steady: boolean;
  /** Kept for one fix after a long step, in case the receiver was wrong. */
  beforeLeap: Run | null;
  /** Null until the bus is in service. */
  place: number | null;
  hunch: SkipGuess | null;
  /** One for each stop reached so far. */
  visits: Visit[];
  /** The last stop that the bus was seen at, and the last that it stood at. */
  served?: { seen: number; halted: number };
  approach?: Approach;
}

export function timeSlotOf(departAt: Time, timezone: string): TimeSlot {
  return {
    hour: millis(departAt) / HOUR_MS,
    hourOfDay: minuteOfDay(localTime(departAt, timezone)) / 60,
    weekend: weekdayOf(localDate(departAt, timezone)) > 5,
  };
}

export const beginRun = (departure: TimeSlot): Run => ({
  departure,
  last: null,
  rest: null,
  steady: false,
  beforeLeap: null,
  place: null,
  hunch: null,
  visits: [],
});

/** Further than a bus can go in that many seconds. */
export const isLeap = (from: Point, to: Point, seconds: number): boolean =>
  metresBetween(from, to) > SHORT_HOP_M + seconds * TOP_SPEED_MPS;

/** There and back again, faster than a bus can turn round. */
export function isSpike(from: TimedPoint, via: TimedPoint, to: TimedPoint) {
  const detour =
    metresBetween(from, via) + metresBetween(via, to) - metresBetween(from, to);
  return detour > SHORT_HOP_M + (to.t - from.t) * TURNING_SPEED_MPS;
}

/** Short enough to show which way the bus went. */
export const isShortStep = (from: TimedPoint, to: TimedPoint): boolean =>
  metresBetween(from, to) <= SHORT_STEP_M && !isLeap(from, to, to.t - from.t);

export const hasMoved = (from: Point | null, to: Point): boolean =>
  !from || metresBetween(from, to) > JITTER_M;
