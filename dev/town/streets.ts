// Fills the districts with side streets, and finds the way along them.

import { metresBetween, type Point } from '@shiftline/shared/rules/geo';
import {
  blocksBetween,
  chance,
  inSteps,
  pairsOf,
  partWay,
  pointOf,
  rounded,
  type Spot,
} from './grid';
import {
  CANAL,
  DISTRICTS,
  LAKES,
  MAIN_ROADS,
  PARKS,
  RIVER,
  WOODS,
  WORKS,
  type Patch,
  type Plot,
} from './plan';

const SIDE_STREET_COST = 2.5;
const OUT_OF_TOWN_M = 800;

const inPatch = (spot: Spot, { centre, radius }: Patch, margin = 0) =>
  blocksBetween(spot, centre) < radius + margin;

const inPlot = ([x, y]: Spot, { from, to }: Plot) =>
  x > from[0] && x < to[0] && y > from[1] && y < to[1];

const isBuiltUp = (spot: Spot) =>
  DISTRICTS.some(district => inPatch(spot, district)) &&
  ![...LAKES, ...WOODS].some(patch => inPatch(spot, patch, patch.radius / 5)) &&
  ![...PARKS, ...WORKS].some(plot => inPlot(spot, plot)) &&
  !RIVER.some(water => blocksBetween(spot, water) < 1) &&
  !CANAL.some(water => blocksBetween(spot, water) < 0.68);

/** The south-west corner of every block with houses. */
export const BLOCKS: Spot[] = inSteps([
  [-20, 0],
  [40, 0],
])
  .flatMap(([x]) =>
    inSteps([
      [x, -10],
      [x, 40],
    ])
  )
  .map(([x, y]): Spot => [Math.round(x), Math.round(y)])
  .filter(([x, y]) => isBuiltUp([x + 0.5, y + 0.5]));

const keyOf = ([x, y]: Spot) => `${Math.round(x * 2)} ${Math.round(y * 2)}`;

export const SIDE_STREETS: [Spot, Spot][] = [
  ...new Map(
    BLOCKS.flatMap(([x, y]) =>
      pairsOf<Spot>([
        [x, y],
        [x + 1, y],
        [x + 1, y + 1],
        [x, y + 1],
        [x, y],
      ])
    ).map(ends => [keyOf(partWay(...ends, 0.5)), ends])
  ).values(),
].filter(ends => chance(...partWay(...ends, 0.5)) > 0.17);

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
