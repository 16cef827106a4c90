// Adds a finished trip to its route's model. The model keeps only the latest
// few of everything, so it is no larger after a year than after a month.

import {
  decodeLine,
  encodeLine,
  metresBetween,
} from '@shiftline/shared/rules/geo';
import { reopenStop } from './approach';
import {
  layCourse,
  metresAt,
  UNKNOWN_LEG,
  type Course,
  type Passage,
  type PlannedStop,
  type RouteModel,
  type TimeSlot,
} from './course';
import { follow } from './follow';
import { agreedRoad, bendsOf } from './road';
import {
  beginRun,
  hasMoved,
  isLeap,
  isSpike,
  LONG_SILENCE_S,
  type TimedPoint,
} from './run';
import { splitTrace } from './splitTrace';
import { indexAt, valueAt } from './statistics';

const TRACES_KEPT = 9;
const PASSAGES_KEPT = 200;
const STEPS_PER_LEG = 16;
/** Metres gained for each one driven. Round a right angle it is 0.71 or more. */
const U_TURN_DIRECTNESS = 0.65;
/** So many trips in a row show that turning back is the way to the stop. */
const USUAL_AFTER_TURN_BACKS = 3;

/** False for a stretch with a hole in it, or a jump that no bus could make. */
const isWhole = (fixes: readonly TimedPoint[]) =>
  fixes.length > 0 &&
  fixes.every((fix, index) => {
    const previous = fixes[index - 1] ?? fix;
    const seconds = fix.t - previous.t;
    return !isLeap(previous, fix, seconds > LONG_SILENCE_S ? 0 : seconds);
  });

const hasUTurn = (fixes: readonly TimedPoint[] = []) =>
  fixes.some((first, index) => {
    const [turn, last] = fixes.slice(index + 1, index + 3);
    if (!turn || !last) return false;
    const driven = metresBetween(first, turn) + metresBetween(turn, last);
    return metresBetween(first, last) < driven * U_TURN_DIRECTNESS;
  });

/**
 * The legs around each stop that was marked passed and came back. Going round
 * the block to a stop isn't turning back: that is simply its road.
 */
function turnedBackLegs(
  course: Course,
  departure: TimeSlot,
  trace: readonly TimedPoint[],
  stretches: TimedPoint[][]
): Set<number> {
  const legs = new Set<number>();
  let run = beginRun(departure);
  for (const fix of trace) {
    const reached = run.visits.length;
    const { approach } = reopenStop(course, run, fix);
    run = follow(course, run, fix);
    if (!approach) continue;
    for (let leg = approach.stop - 1; leg < reached; leg++) legs.add(leg);
  }
  return [...legs].some(leg => hasUTurn(stretches[leg])) ? legs : new Set();
}

/** The fixes at which the bus was known to be so far along its route. */
function placeFixes(
  course: Course,
  departure: TimeSlot,
  trace: readonly TimedPoint[]
) {
  let run = beginRun(departure);
  // The last fix counts twice, since the bus stood there to end the trip.
  return [...trace, ...trace.slice(-1)].flatMap(fix => {
    run = follow(course, run, fix);
    if (run.place === null || run.hunch || run.approach) return [];
    return { t: fix.t, along: metresAt(course, run.place) };
  });
}

/** A skipped stretch counts too: the night bus may skip it every night. */
function passagesOf(
  course: Course,
  departure: TimeSlot,
  trace: readonly TimedPoint[]
): (Passage | null)[] {
  const placed = placeFixes(course, departure, trace);
  const distances = placed.map(fix => fix.along);
  const clock = placed.map(fix => fix.t);
  const timeAt = (mark: number) => valueAt(clock, indexAt(distances, mark));
  const [first = Infinity, last = 0] = [distances[0], distances.at(-1)];

  return course.legs.map(({ leaveAt, arriveAt }, index) => {
    const enterAt = course.legs[index - 1]?.arriveAt ?? 0;
    if (first > enterAt || last < arriveAt) return null;
    const [arrived, reached] = [timeAt(enterAt), timeAt(arriveAt)];
    const stretch = trace.slice(
      trace.findLastIndex(({ t }) => t <= arrived),
      trace.findIndex(({ t }) => t >= reached) + 1
    );
    if (!isWhole(stretch)) return null;

    const toGo = Array.from({ length: STEPS_PER_LEG + 1 }, (_, step) => {
      const mark = valueAt([leaveAt, arriveAt], step / STEPS_PER_LEG);
      return Math.round(reached - timeAt(mark));
    });
    const left = Math.round(timeAt(leaveAt));
    return { ...departure, arrived: Math.round(arrived), left, toGo };
  });
}

/** What still applies to these stops. */
export function keepLegs(
  stops: readonly PlannedStop[],
  model: RouteModel
): RouteModel {
  const keys = new Set(layCourse(stops, {}).legs.map(leg => leg.key));
  return Object.fromEntries(
    Object.entries(model).filter(([key]) => keys.has(key))
  );
}

export function learn(
  stops: readonly PlannedStop[],
  known: RouteModel,
  departure: TimeSlot,
  fixes: readonly TimedPoint[]
): RouteModel {
  // A leap stays in, since it voids its whole stretch.
  const trace = fixes.filter((fix, index) => {
    const [from, to] = [fixes[index - 1], fixes[index + 1]];
    if (!from || !to || isLeap(from, fix, fix.t - from.t)) return true;
    return !isSpike(from, fix, to);
  });
  const model = keepLegs(stops, known);
  const stretches = splitTrace(stops, trace);
  const turnedBack = turnedBackLegs(
    layCourse(stops, model),
    departure,
    trace,
    stretches
  );

  for (const [index, leg] of layCourse(stops, {}).legs.entries()) {
    const stretch = stretches[index] ?? [];
    if (!isWhole(stretch)) continue;
    const { turnBacks: earlier = 0, ...before } = model[leg.key] ?? UNKNOWN_LEG;
    const turnBacks = turnedBack.has(index) ? earlier + 1 : undefined;
    if (turnBacks && turnBacks < USUAL_AFTER_TURN_BACKS) {
      model[leg.key] = { ...before, turnBacks };
      continue;
    }
    const via = stretch
      .slice(1, -1)
      .filter(fix => hasMoved(leg.from, fix) && hasMoved(leg.to, fix));
    const latest = encodeLine(bendsOf(leg.from, via, leg.to));
    const traces = [...before.traces, latest].slice(-TRACES_KEPT);
    const road = encodeLine(agreedRoad(leg, traces.map(decodeLine)));
    model[leg.key] = { ...before, traces, road, turnBacks };
  }

  // The times come second, to be measured along the road just learned.
  const course = layCourse(stops, model);
  const driven = passagesOf(course, departure, trace);
  for (const [index, { key }] of course.legs.entries()) {
    const passage = driven[index];
    if (!passage || turnedBack.has(index)) continue;
    const before = model[key] ?? UNKNOWN_LEG;
    const passages = [...before.passages, passage].slice(-PASSAGES_KEPT);
    model[key] = { ...before, passages };
  }
  return model;
}
