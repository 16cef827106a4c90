// Cuts a finished trip's trace at its stops. With the whole trace in hand, it
// can tell the visit to a stop from an earlier pass close by.

import type { Point } from '@shiftline/shared/rules/geo';
import { measureLine, projectionsOf } from './line';
import { hasMoved, type TimedPoint } from './run';
import { leastBy } from './statistics';

const VISITS_WITHIN_M = 150;
const MISSED_STOP_COST = 600;
/** Of two passes by the first stop, this makes the later one the departure. */
const LENGTH_COST = 0.02;

interface Cut {
  /** The stop lies between this fix and the next. */
  index: number;
  visited: boolean;
  cost: number;
  previous: Cut | undefined;
}

/** One for each stop, in order, with the least distance to the stops in all. */
function cutsOf(stops: readonly Point[], trace: readonly Point[]): Cut[] {
  const line = measureLine(trace);
  let options: Cut[] = [];
  for (const stop of stops) {
    const earlier = options;
    let previous: Cut | undefined;
    options = projectionsOf(line, stop).map(({ along, off }, index) => {
      const rival = earlier[index];
      if (rival && rival.cost < (previous?.cost ?? Infinity)) previous = rival;
      const sofar = previous?.cost ?? -LENGTH_COST * along;
      const cost = sofar + Math.min(off, MISSED_STOP_COST);
      return { index, visited: off < VISITS_WITHIN_M, cost, previous };
    });
  }

  const cuts: Cut[] = [];
  for (let cut = leastBy(options, ({ cost }) => cost); cut; cut = cut.previous)
    cuts.unshift(cut);
  return cuts;
}

/** For each leg, its fixes with one more at either end; none if a stop was missed. */
export function splitTrace(
  stops: readonly Point[],
  trace: readonly TimedPoint[]
): TimedPoint[][] {
  const moving: TimedPoint[] = [];
  for (const fix of trace)
    if (hasMoved(moving.at(-1) ?? null, fix)) moving.push(fix);

  const cuts = cutsOf(stops, moving);
  return cuts.slice(1).map((to, leg) => {
    const from = cuts[leg];
    return from?.visited && to.visited
      ? moving.slice(from.index, to.index + 2)
      : [];
  });
}
