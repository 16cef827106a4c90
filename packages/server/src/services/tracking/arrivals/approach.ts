// A bus that makes for its next stop from anywhere: a relief bus, or one that
// comes to a stop already marked passed. It passes nothing on the way.

import { metresBetween, type Point } from '@shiftline/shared/rules/geo';
import { matchesOn, metresAt, placeAt, type Course } from './course';
import { measureLine, metresOff } from './line';
import {
  hasMoved,
  isShortStep,
  NEAR_M,
  type Approach,
  type Run,
  type TimedPoint,
  type Visit,
} from './run';
import { leastBy } from './statistics';

const LEFT_BEYOND_M = 150;
const AWAY_M = 300;
const AT_STOP_M = 60;
const LOST_GROUND_M = 80;
/** Of each metre driven, this much must bring the bus nearer to the stop. */
const DIRECTNESS = 0.7;
const SKIPPED: Visit = { arrived: null, left: null, passed: true };

const makeFor = (run: Run, stop: number, isRelief: boolean): Run => ({
  ...run,
  hunch: null,
  place: Math.min(run.place ?? 0, stop),
  visits: run.visits.slice(0, stop),
  approach: {
    stop,
    isRelief,
    isOnRoute: false,
    hasBeenAway: !isRelief,
    visit: null,
    haltedAt: null,
  },
});

/** Another bus takes the run on, from the first stop that isn't served. */
export function handOver({ stops }: Course, run: Run): Run {
  const unplaced = { ...run, last: null, rest: null, beforeLeap: null };
  if (run.visits.length === stops.length) return unplaced;
  const next = run.visits.filter(({ passed }) => passed).length;
  const served = { seen: next - 1, halted: next - 1 };
  return { ...makeFor(unplaced, next, true), served };
}

/** The run, taken back to an unserved stop that the bus is now coming to. */
export function reopenStop(course: Course, run: Run, fix: TimedPoint): Run {
  const { stops } = course;
  const { last, rest, visits, served, approach } = run;
  const final = stops.length - 1;
  const nextIndex = approach?.stop ?? Math.min(visits.length, final);
  const next = stops[nextIndex];
  if (!last || !rest || !next || !served) return run;
  if (approach?.isRelief || served.seen === final) return run;

  // Two fixes in a row, so that one wrong fix reopens nothing.
  const toGo = metresAt(course, nextIndex) - metresAt(course, run.place ?? 0);
  const hasLostGround = [last, fix].every(
    point => metresBetween(point, next) > toGo + LOST_GROUND_M
  );
  if (!hasLostGround) return run;

  const candidates = stops.slice(0, visits.length).flatMap((stop, index) => {
    const away = metresBetween(fix, stop);
    const isHeadingThere =
      hasMoved(rest, fix) &&
      away <= metresBetween(fix, next) &&
      metresBetween(rest, stop) - away > DIRECTNESS * metresBetween(rest, fix);
    const wasUnseen = index > served.seen;
    const wasDrivenBy = index === served.seen && index > served.halted;
    const wasLeftOut =
      index === served.seen - 1 && visits[index]?.arrived === null;
    const comesBack =
      away <= AT_STOP_M
        ? wasUnseen || wasDrivenBy || wasLeftOut
        : wasUnseen && isHeadingThere;
    return comesBack && index !== approach?.stop ? { index, away } : [];
  });
  const nearest = leastBy(candidates, ({ away }) => away);
  return nearest ? makeFor(run, nearest.index, false) : run;
}

/** How far along the route a point is, if it is on that leg. */
function alongLeg({ legs }: Course, index: number, point: Point) {
  const leg = legs[index];
  const best = leg && leastBy(matchesOn(leg, point), ({ off }) => off);
  return best && best.off < NEAR_M ? best.along : null;
}

/** False for a bus that drives back from the stop, say to a broken-down one. */
function isBeyond(course: Course, stop: number, fix: Point): boolean {
  const leg = course.legs[stop];
  if (!leg) return false;
  return (
    metresBetween(fix, leg.to) < metresBetween(leg.from, leg.to) ||
    alongLeg(course, stop, fix) !== null
  );
}

function isAtStop(stop: Point, run: Run, index: number, fix: TimedPoint) {
  if (run.visits[index]) return metresBetween(fix, stop) <= LEFT_BEYOND_M;
  const from = run.last && isShortStep(run.last, fix) ? run.last : fix;
  return metresOff(measureLine([from, fix]), stop) <= NEAR_M;
}

/** Once the bus is back on its route, the result has no `approach`. */
export function followApproach(
  course: Course,
  run: Run,
  approach: Approach,
  fix: TimedPoint
): Run {
  const { stop: index, visit, haltedAt } = approach;
  const stop = course.stops[index];
  if (!stop) return run;
  const before = run.visits.slice(0, index);
  const rejoin = (...visits: Visit[]): Run => ({
    ...run,
    approach: undefined,
    place: index + visits.length - 1,
    visits: [...before, ...visits],
  });
  const arrival = { arrived: fix.t, left: null, passed: false };

  // A relief bus that sets off from the last stop has yet to fetch the riders.
  const isLast = index === course.legs.length;
  if (isAtStop(stop, run, index, fix) && (approach.hasBeenAway || !isLast)) {
    const current = run.visits[index] ?? arrival;
    const isBack = !approach.isRelief && metresBetween(fix, stop) <= AT_STOP_M;
    if (isLast || isBack) return rejoin(current);
    return { ...rejoin(current), approach: { ...approach, visit: current } };
  }
  if (visit && isBeyond(course, index, fix)) return rejoin(visit);

  // It may leave the stop out, or serve it while its phone is silent.
  const later = course.stops.findIndex(
    (other, at) => at > index && metresBetween(fix, other) <= NEAR_M
  );
  const halts = later >= 0 && !hasMoved(run.rest, fix);
  const isServingLaterStops =
    (halts && haltedAt !== null && later > haltedAt) ||
    (later === index + 1 && !approach.isRelief);
  if (isServingLaterStops)
    return rejoin(...Array<Visit>(later - index).fill(SKIPPED), arrival);

  const along = alongLeg(course, index - 1, fix);
  return {
    ...run,
    visits: before,
    place: along === null ? run.place : placeAt(course, along),
    approach: {
      ...approach,
      isOnRoute: along !== null,
      hasBeenAway: approach.hasBeenAway || metresBetween(fix, stop) > AWAY_M,
      haltedAt: halts ? later : haltedAt,
    },
  };
}
