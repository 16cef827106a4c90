// A line measured in metres, and where a point lies beside it. Every fix is
// held against every piece, so the pieces are laid flat once, beforehand.

import { metresBetween, type Point } from '@shiftline/shared/rules/geo';
import { clamp } from './statistics';

/** Metres east and north. */
interface Vector {
  x: number;
  y: number;
}

export interface Line {
  flatten(point: Point): Vector;
  pieces: { from: Vector; heading: Vector; start: number; length: number }[];
  length: number;
}

export interface Projection {
  /** Metres from the start of the line. */
  along: number;
  /** Metres to the side of it. */
  off: number;
}

function flattenAround({ lat, lng }: Point): Line['flatten'] {
  const perLat = metresBetween(
    { lat: lat - 0.5, lng },
    { lat: lat + 0.5, lng }
  );
  const perLng = metresBetween({ lat, lng }, { lat, lng: lng + 1 });
  return point => ({
    x: (((point.lng - lng + 540) % 360) - 180) * perLng,
    y: (point.lat - lat) * perLat,
  });
}

export function measureLine(points: readonly Point[]): Line {
  const flatten = flattenAround(points[0] ?? { lat: 0, lng: 0 });
  const line: Line = { flatten, pieces: [], length: 0 };
  let from = { x: 0, y: 0 };
  for (const to of points.slice(1).map(flatten)) {
    // Never zero, so that two stops in one place still come in order.
    const length = Math.max(1, Math.hypot(to.x - from.x, to.y - from.y));
    const heading = {
      x: (to.x - from.x) / length,
      y: (to.y - from.y) / length,
    };
    line.pieces.push({ from, heading, start: line.length, length });
    line.length += length;
    from = to;
  }
  return line;
}

/** One for each piece, since a road used twice has two right answers. */
export function projectionsOf(line: Line, point: Point): Projection[] {
  const place = line.flatten(point);
  return line.pieces.map(({ from, heading, start, length }) => {
    const x = place.x - from.x;
    const y = place.y - from.y;
    const ahead = clamp(x * heading.x + y * heading.y, 0, length);
    const off = Math.sqrt(
      (x - ahead * heading.x) ** 2 + (y - ahead * heading.y) ** 2
    );
    return { along: start + ahead, off };
  });
}

export const offsetsFrom = (line: Line, point: Point): number[] =>
  projectionsOf(line, point).map(({ off }) => off);

export const metresOff = (line: Line, point: Point): number =>
  Math.min(...offsetsFrom(line, point));
