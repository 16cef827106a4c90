// Cuts a route's line where the bus has got to.

import { metresBetween, type Point } from './geo';

interface SplitLine {
  travelled: Point[];
  ahead: Point[];
}

/** `share` is of the line's length. Both parts hold the point of the cut. */
export function splitLine(points: readonly Point[], share: number): SplitLine {
  if (share <= 0) return { travelled: [], ahead: [...points] };

  const legs = points.slice(1).map((to, index) => {
    const from = points[index] ?? to;
    return { from, to, metres: metresBetween(from, to) };
  });
  let left = share * legs.reduce((sum, { metres }) => sum + metres, 0);

  for (const [index, { from, to, metres }] of legs.entries()) {
    if (share < 1 && left < metres) {
      const cut = {
        lat: from.lat + ((to.lat - from.lat) * left) / metres,
        lng: from.lng + ((to.lng - from.lng) * left) / metres,
      };
      return {
        travelled: [...points.slice(0, index + 1), cut],
        ahead: [cut, ...points.slice(index + 1)],
      };
    }
    left -= metres;
  }
  return { travelled: [...points], ahead: [] };
}
