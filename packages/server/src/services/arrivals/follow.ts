// Takes a run forward by one fix, noting the stops that it reaches and leaves.

import { metresBetween } from '@shiftline/shared/rules/geo';
import { metresAt, placeAt, TERMINAL_RADIUS_M, type Course } from './course';
import { locate } from './locate';
import {
  hasMoved,
  LONG_SILENCE_S,
  type Run,
  type Sighting,
  type Visit,
} from './run';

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

export function follow(course: Course, run: Run, fix: Sighting): Run {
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
  const parked =
    final &&
    !isMoving &&
    along > final.leaveAt &&
    final.end - along < 3 * TERMINAL_RADIUS_M &&
    metresBetween(fix, final.to) <= TERMINAL_RADIUS_M;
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
