// Finds the way along the town's streets.

import { metresBetween, type Point } from '@shiftline/shared/rules/geo';
import { leastBy } from '../../packages/server/src/services/tracking/arrivals/statistics';
import { blocksBetween, pointOf, type GridPoint } from './grid';
import { subdivide, pairsOf, smooth } from './polylines';
import { MAIN_ROADS } from './plan';
import { keyOf, SIDE_STREETS } from './streets';

const SIDE_STREET_COST = 2.5;
const OUT_OF_TOWN_M = 800;

interface Junction {
  spot: GridPoint;
  point: Point;
  ways: { to: Junction; cost: number }[];
}

const junctions = new Map<string, Junction>();

function junctionAt(spot: GridPoint): Junction {
  const junction = junctions.get(keyOf(spot)) ?? {
    spot,
    point: pointOf(spot),
    ways: [],
  };
  junctions.set(keyOf(spot), junction);
  return junction;
}

function join([from, to]: [GridPoint, GridPoint], costPerBlock: number) {
  const cost = blocksBetween(from, to) * costPerBlock;
  junctionAt(from).ways.push({ to: junctionAt(to), cost });
  junctionAt(to).ways.push({ to: junctionAt(from), cost });
}

for (const road of Object.values(MAIN_ROADS))
  for (const ends of pairsOf(subdivide(road))) join(ends, 1);
for (const ends of SIDE_STREETS) join(ends, SIDE_STREET_COST);

function junctionNear(point: Point) {
  const metresTo = (junction: Junction) => metresBetween(point, junction.point);
  const nearest = leastBy([...junctions.values()], metresTo);
  return nearest && metresTo(nearest) < OUT_OF_TOWN_M ? nearest : undefined;
}

/** Dijkstra's search. Empty if no street leads there. */
function shortestPath(start: Junction, goal: Junction): GridPoint[] {
  const open = new Set([{ at: start, cost: 0, spots: [start.spot] }]);
  const settled = new Set<Junction>();
  for (;;) {
    const way = leastBy([...open], ({ cost }) => cost);
    if (!way || way.at === goal) return way?.spots ?? [];
    open.delete(way);
    if (settled.has(way.at)) continue;
    settled.add(way.at);
    for (const { to, cost } of way.at.ways)
      if (!settled.has(to))
        open.add({
          at: to,
          cost: way.cost + cost,
          spots: [...way.spots, to.spot],
        });
  }
}

/** Along the town's roads, or straight where the town has none. */
export function roadBetween(from: Point, to: Point): Point[] {
  const [start, goal] = [junctionNear(from), junctionNear(to)];
  const spots = start && goal ? shortestPath(start, goal) : [];
  return [
    from,
    ...smooth(subdivide(spots, 0.34), 2).slice(1, -1).map(pointOf),
    to,
  ];
}
