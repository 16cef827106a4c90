// A line measured in metres, and where a point lies beside it.

import type { Point } from '@shiftline/shared/rules/geo';
import CheapRuler from 'cheap-ruler';

type Coordinates = [number, number];

export interface Line {
  ruler: CheapRuler;
  pieces: { ends: Coordinates[]; start: number; length: number }[];
  length: number;
}

export interface Projection {
  /** Metres from the start of the line. */
  along: number;
  /** Metres to the side of it. */
  off: number;
}

const coordinatesOf = ({ lat, lng }: Point): Coordinates => [lng, lat];

export function measureLine(points: readonly Point[]): Line {
  const ruler = new CheapRuler(points[0]?.lat ?? 0, 'meters');
  let length = 0;
  const pieces = points.slice(1).map((_, index) => {
    const ends = points.slice(index, index + 2).map(coordinatesOf);
    const start = length;
    // Never zero, so that two stops in one place still come in order.
    length += Math.max(1, ruler.lineDistance(ends));
    return { ends, start, length: length - start };
  });
  return { ruler, pieces, length };
}

/** One for each piece, since a road used twice has two right answers. */
export function projectionsOf(
  { ruler, pieces }: Line,
  point: Point
): Projection[] {
  const place = coordinatesOf(point);
  return pieces.map(({ ends, start, length }) => {
    const { point: foot, t } = ruler.pointOnLine(ends, place);
    return { along: start + t * length, off: ruler.distance(foot, place) };
  });
}
