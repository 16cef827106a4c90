// When the bus will reach each stop.

import { metresAt, plannedSeconds, type Course } from './course';
import type { Run } from './run';
import { clamp } from './statistics';

/** Seconds after the scheduled departure. A stop already reached gets now. */
export function predict(course: Course, run: Run): number[] {
  const now = run.last?.t ?? 0;
  const along = metresAt(course, run.place ?? 0);
  let clock = run.visits[0]?.passed ? now : Math.max(now, 0);
  return [
    clock,
    ...course.legs.map(leg => {
      const ahead = clamp(
        (leg.arriveAt - along) / (leg.arriveAt - leg.leaveAt),
        0,
        1
      );
      return (clock +=
        ahead * (plannedSeconds(leg.to) - plannedSeconds(leg.from)));
    }),
  ];
}
