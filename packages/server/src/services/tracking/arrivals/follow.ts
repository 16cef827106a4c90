// Takes a run forward by one fix, noting the stops that it reaches and leaves.

import { metresBetween } from '@shiftline/shared/rules/geo';
import {
  metresAt,
  placeAt,
  TERMINAL_RADIUS_M,
  type Course,
  type Leg,
} from './course';
import { locate } from './locate';
import {
  hasMoved,
  isLeap,
  LONG_SILENCE_S,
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
  const next = { ...run, last: fix, rest: isMoving ? fix : run.rest, hunch };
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

export function follow(course: Course, run: Run, fix: TimedPoint): Run {
  const leapsFrom = ({ last }: Run) =>
    !last || isLeap(last, fix, fix.t - last.t);
  const steady = !leapsFrom(run);
  // One wild fix among good ones mustn't leave stops passed for good.
  if (!steady && run.beforeLeap && !leapsFrom(run.beforeLeap))
    return follow(course, run.beforeLeap, fix);

  const beforeLeap = run.steady && !steady ? run : null;
  return { ...advance(course, run, fix), steady, beforeLeap };
}
