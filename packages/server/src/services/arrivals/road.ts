// Finds the road between two stops from several traces of it.

import type { Point } from '@shiftline/shared/rules/geo';
import { measureLine, projectionsOf, type Line } from './line';
import { hasMoved } from './run';
import { leastBy, sumOf } from './statistics';

export function withoutStanding(trace: readonly Point[]): Point[] {
  const kept: Point[] = [];
  for (const point of trace)
    if (hasMoved(kept.at(-1) ?? null, point)) kept.push(point);
  return kept;
}

const metresOff = (line: Line, point: Point) =>
  Math.min(...projectionsOf(line, point).map(({ off }) => off));

/** The points between the stops. One detour among the traces doesn't count. */
export function agreedRoad(
  { from, to }: { from: Point; to: Point },
  traces: readonly Point[][]
): Point[] {
  const paths = traces.map(via => ({
    via,
    line: measureLine([from, ...via, to]),
  }));
  const strayOf = (via: Point[], line: Line) =>
    sumOf(via, point => metresOff(line, point)) / Math.max(1, via.length);
  const typical = leastBy(paths, path =>
    sumOf(
      paths,
      other => strayOf(path.via, other.line) + strayOf(other.via, path.line)
    )
  );
  return typical?.via ?? [];
}
