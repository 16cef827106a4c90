// Takes a run forward by one fix, noting the stops that it reaches and leaves.

import { metresBetween } from '@shiftline/shared/rules/geo';
import { followApproach, reopenStop } from './approach';
import {
  metresAt,
  placeAt,
  TERMINAL_RADIUS_M,
  type Course,
  type Leg,
} from './course';
import { measureLine, metresOff } from './line';
import { locate } from './locate';
import {
  hasMoved,
  isLeap,
  isShortStep,
  isSpike,
  LONG_SILENCE_S,
  NEAR_M,
  type Run,
  type TimedPoint,
  type Visit,
} from './run';

const FINAL_APPROACH_M = 300;

function visitsUpTo(
  course: Course,
  run: Run,
  { along, t, seen }: { along: number; t: number; seen: boolean }
): Visit[] {
  const previous = metresAt(course, run.place ?? 0);
  const elapsed = t - (run.last?.t ?? t);
  const timeAt = (mark: number) => {
    if (!seen || elapsed > LONG_SILENCE_S) return null;
    const share = mark > previous ? (along - mark) / (along - previous) : 1;
    return t - elapsed * share;
  };

  return course.stops.flatMap((_, index) => {
    const known = run.visits[index];
    const arriveAt = course.legs[index - 1]?.arriveAt ?? 0;
    const leaveAt = course.legs[index]?.leaveAt ?? Infinity;
    if (known?.passed || along < arriveAt) return known ?? [];
    const passed = along > leaveAt;
    const arrived = known?.arrived ?? timeAt(arriveAt) ?? (passed ? null : t);
    return { arrived, left: passed ? timeAt(leaveAt) : null, passed };
  });
}

const isBesideEnd = (leg: Leg, along: number, fix: TimedPoint) =>
  along > Math.max(leg.leaveAt, leg.end - FINAL_APPROACH_M) &&
  metresBetween(fix, leg.to) <= TERMINAL_RADIUS_M;

function advance(course: Course, run: Run, fix: TimedPoint): Run {
  const { along, how, hunch } = locate(course, run, fix);
  const isMoving = hasMoved(run.rest, fix);
  const next = { ...run, hunch };
  if (along === null) return next;
  if (how === 'waiting') {
    const arrived = run.visits[0]?.arrived ?? fix.t;
    return {
      ...next,
      place: 0,
      visits: [{ arrived, left: null, passed: false }],
    };
  }

  const final = course.legs.at(-1);
  const parked = final && !isMoving && isBesideEnd(final, along, fix);
  const reached = parked ? final.end : along;
  return {
    ...next,
    place: Math.max(run.place ?? 0, placeAt(course, reached)),
    visits: visitsUpTo(course, run, {
      along: reached,
      t: fix.t,
      seen: how === 'drove',
    }),
  };
}

/** A stop that is reached by one long step isn't seen: that fix may be wrong. */
function stopsServed(
  course: Course,
  from: Run,
  visits: Visit[],
  fix: TimedPoint
) {
  const latest = visits.length - 1;
  const known = from.visits.length - 1;
  const { seen, halted } = from.served ?? { seen: known, halted: known };
  const stop = course.stops[latest];
  const isSeen =
    stop &&
    from.last &&
    isShortStep(from.last, fix) &&
    metresOff(measureLine([from.last, fix]), stop) <= NEAR_M;
  const isWaiting = latest === 0 && !visits[0]?.passed;
  const halts = isWaiting || (isSeen && !hasMoved(from.rest, fix));
  return {
    seen: isSeen || halts ? latest : Math.min(seen, latest),
    halted: halts ? latest : Math.min(halted, latest),
  };
}

export function follow(course: Course, run: Run, fix: TimedPoint): Run {
  const leapsFrom = ({ last }: Run) =>
    !last || isLeap(last, fix, fix.t - last.t);
  // One wild fix among good ones is forgotten at once.
  const { beforeLeap: earlier, last } = run;
  if (earlier?.last && last && !leapsFrom(earlier))
    if (leapsFrom(run) || isSpike(earlier.last, last, fix))
      return follow(course, earlier, fix);

  let next = reopenStop(course, run, fix);
  if (next.approach) next = followApproach(course, next, next.approach, fix);
  if (!next.approach) next = advance(course, next, fix);
  const isLongStep = run.last && !isShortStep(run.last, fix);
  return {
    ...next,
    last: fix,
    rest: hasMoved(run.rest, fix) ? fix : run.rest,
    served: stopsServed(course, run, next.visits, fix),
    steady: !run.last || !leapsFrom(run),
    beforeLeap: run.steady && isLongStep ? { ...run, beforeLeap: null } : null,
  };
}
