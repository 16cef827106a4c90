// Finds the road between two stops from several traces of it.

import { metresBetween, type Point } from '@shiftline/shared/rules/geo';
import { sumOf } from '../../../lib/collections';
import { measureLine, metresOff, offsetsFrom } from './line';
import { JITTER_M } from './run';

/** Smaller bends aren't worth a point. */
const DETAIL_M = 10;
const POINTS_COMPARED = 20;

/** The bends of a path between two ends, by Douglas and Peucker's method. */
export function bendsOf(
  from: Point,
  via: readonly Point[],
  to: Point
): Point[] {
  const chord = measureLine([from, to]);
  const offsets = via.map(point => metresOff(chord, point));
  const widest = Math.max(...offsets);
  const index = offsets.indexOf(widest);
  const bend = via[index];
  if (!bend || widest < DETAIL_M) return [];
  return [
    ...bendsOf(from, via.slice(0, index), bend),
    bend,
    ...bendsOf(bend, via.slice(index + 1), to),
  ];
}

/** Adds a point that another trace caught on a corner that this path cuts. */
function withCorner(path: Point[], point: Point): Point[] {
  const offsets = offsetsFrom(measureLine(path), point);
  const least = Math.min(...offsets);
  const index = offsets.indexOf(least);
  const [before, after] = path.slice(index);
  if (!before || !after || least < DETAIL_M) return path;

  const sides = [metresBetween(before, point), metresBetween(point, after)];
  const isCorner =
    Math.min(...sides) > JITTER_M &&
    Math.max(...sides) < metresBetween(before, after);
  return isCorner ? path.toSpliced(index + 1, 0, point) : path;
}

/**
 * The points between the stops: the trace that is most like the others, with
 * its corners filled in from the more typical half. So a detour doesn't count
 * until most trips take it.
 */
export function agreedRoad(
  { from, to }: { from: Point; to: Point },
  traces: readonly Point[][]
): Point[] {
  const paths = traces.map(via => {
    const points = [from, ...via, to];
    const stride = Math.ceil(points.length / POINTS_COMPARED);
    const probes = points.filter((_, index) => index % stride === 0);
    return { points, probes, line: measureLine(points) };
  });
  type Path = (typeof paths)[number];
  const stray = ({ probes }: Path, { line }: Path) =>
    sumOf(probes, point => metresOff(line, point)) / probes.length;

  const [typical = [], ...others] = paths
    .map(path => ({
      points: path.points,
      deviation: sumOf(paths, other => stray(path, other) + stray(other, path)),
    }))
    .sort((a, b) => a.deviation - b.deviation)
    .slice(0, Math.ceil(paths.length / 2))
    .map(({ points }) => points);
  return others.flat().reduce(withCorner, typical).slice(1, -1);
}
