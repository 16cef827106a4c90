// Finds the way along the town's streets.

import { metresBetween, type Point } from '@shiftline/shared/rules/geo';
import { blocksBetween, pointOf, type Spot } from './grid';
import { inSteps, pairsOf, rounded } from './outlines';
import { MAIN_ROADS } from './plan';
import { keyOf, SIDE_STREETS } from './streets';

const SIDE_STREET_COST = 2.5;
const OUT_OF_TOWN_M = 800;

interface Junction {
  spot: Spot;
  point: Point;
  ways: { to: Junction; cost: number }[];
}

const junctions = new Map<string, Junction>();

function junctionAt(spot: Spot): Junction {
  const junction = junctions.get(keyOf(spot)) ?? {
    spot,
    point: pointOf(spot),
    ways: [],
  };
  junctions.set(keyOf(spot), junction);
  return junction;
}

function join([from, to]: [Spot, Spot], costPerBlock: number) {
  const cost = blocksBetween(from, to) * costPerBlock;
  junctionAt(from).ways.push({ to: junctionAt(to), cost });
  junctionAt(to).ways.push({ to: junctionAt(from), cost });
}

for (const road of Object.values(MAIN_ROADS))
  for (const ends of pairsOf(inSteps(road))) join(ends, 1);
for (const ends of SIDE_STREETS) join(ends, SIDE_STREET_COST);

function lowest<Item>(
  items: Iterable<Item>,
  score: (item: Item) => number,
  below = Infinity
) {
  let best: Item | undefined;
  for (const item of items) {
    const value = score(item);
    if (value < below) [best, below] = [item, value];
  }
  return best;
}

const junctionNear = (point: Point) =>
  lowest(
    junctions.values(),
    junction => metresBetween(point, junction.point),
    OUT_OF_TOWN_M
  );

/** Dijkstra's search. Empty if no street leads there. */
function cheapestWay(start: Junction, goal: Junction): Spot[] {
  const open = new Set([{ at: start, cost: 0, spots: [start.spot] }]);
  const settled = new Set<Junction>();
  for (;;) {
    const way = lowest(open, ({ cost }) => cost);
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
  const spots = start && goal ? cheapestWay(start, goal) : [];
  return [
    from,
    ...rounded(inSteps(spots, 0.34), 2).slice(1, -1).map(pointOf),
    to,
  ];
}
