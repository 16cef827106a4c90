// Turns the town's plan into shapes and names to paint, from the ground up.

import { chance } from '../../town/chance';
import { partWay, type Spot } from '../../town/grid';
import { inSteps, pairsOf, rounded } from '../../town/outlines';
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
} from '../../town/plan';
import { BLOCKS, SIDE_STREETS } from '../../town/streets';
import type { Ink } from './inks';

export interface Coat {
  ink: Ink;
  fromZoom?: number;
  /** Lines have a width. Without one, the shapes are filled. */
  width?: { metres: number; leastPixels: number };
  /** Called when first needed: there are tens of thousands of houses. */
  shapes(): (readonly Spot[])[];
}

export interface Lettering {
  text: string;
  at: Spot;
  /** A street's name runs towards this. */
  towards?: Spot;
  ink: Ink;
  fromZoom: number;
}

const box = (x: number, y: number, width: number, height: number): Spot[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
  [x, y],
];

const plotOutline = ({ from: [x, y], to }: Plot) =>
  rounded(
    inSteps(box(x + 0.1, y + 0.1, to[0] - x - 0.2, to[1] - y - 0.2), 0.4),
    2
  );

const patchOutline = ({ centre: [x, y], radius }: Patch) =>
  Array.from({ length: 90 }, (_, step): Spot => {
    const angle = (step / 45) * Math.PI;
    const reach =
      radius *
      (1 + 0.12 * Math.sin(3 * angle + x) + 0.06 * Math.sin(5 * angle + y));
    return [x + reach * Math.cos(angle), y + reach * Math.sin(angle)];
  });

/** Half of the blocks have their lanes and terraces turned a quarter. */
const placedIn = ([x, y]: Spot, shapes: Spot[][]) =>
  shapes.map(shape =>
    shape.map(([a, b]): Spot =>
      chance(x, y) < 0.5 ? [x + a, y + b] : [x + b, y + a]
    )
  );

const lanesOf = (block: Spot) =>
  placedIn(
    block,
    [1 / 3, 2 / 3].map(across =>
      inSteps(
        [
          [0, across],
          [1, across],
        ],
        0.5
      )
    )
  );

const housesOf = (block: Spot) =>
  placedIn(
    block,
    [0.08, 0.22, 0.38, 0.55, 0.71, 0.85].flatMap(across =>
      [0.09, 0.26, 0.43, 0.6, 0.77].flatMap(along => {
        const size = chance(...block, along, across);
        return size < 0.2
          ? []
          : [box(along, across, 0.07 + size * 0.075, 0.07)];
      })
    )
  );

const hallsOf = ({ from, to }: Plot) =>
  inSteps([from, [to[0] - 1, from[1]]])
    .flatMap(([x]) =>
      inSteps([
        [x, from[1]],
        [x, to[1] - 1],
      ])
    )
    .map(([x, y]) =>
      box(x + 0.2, y + 0.2, 0.4 + chance(x, y) / 4, 0.4 + chance(y, x) / 4)
    );

const line = (metres: number, leastPixels: number) => ({ metres, leastPixels });
const mainRoads = () =>
  Object.values(MAIN_ROADS).map(road => inSteps(road, 0.5));

export const COATS: Coat[] = [
  { ink: 'builtUp', shapes: () => BLOCKS.map(block => box(...block, 1, 1)) },
  {
    ink: 'green',
    shapes: () => [...WOODS.map(patchOutline), ...PARKS.map(plotOutline)],
  },
  { ink: 'works', shapes: () => WORKS.map(plotOutline) },
  { ink: 'hall', shapes: () => WORKS.flatMap(hallsOf) },
  { ink: 'house', fromZoom: 15, shapes: () => BLOCKS.flatMap(housesOf) },
  { ink: 'water', shapes: () => LAKES.map(patchOutline) },
  { ink: 'water', width: line(210, 4), shapes: () => [RIVER] },
  { ink: 'water', width: line(55, 2.5), shapes: () => [CANAL] },
  {
    ink: 'street',
    fromZoom: 14,
    width: line(7, 1),
    shapes: () => BLOCKS.flatMap(lanesOf),
  },
  {
    ink: 'street',
    fromZoom: 11,
    width: line(16, 1.1),
    shapes: () => SIDE_STREETS.map(ends => inSteps(ends, 0.5)),
  },
  { ink: 'kerb', width: line(36, 5.5), shapes: mainRoads },
  { ink: 'road', width: line(31, 4), shapes: mainRoads },
];

const patchName =
  (ink: Ink) =>
  ({ name, centre }: Patch): Lettering => ({
    text: name,
    at: centre,
    ink,
    fromZoom: 12,
  });

const plotName =
  (ink: Ink) =>
  ({ name, from, to }: Plot): Lettering => ({
    text: name,
    at: partWay(from, to, 0.5),
    ink,
    fromZoom: 13,
  });

export const LETTERINGS: Lettering[] = [
  ...DISTRICTS.map(patchName('name')).map(name => ({
    ...name,
    text: name.text.toUpperCase(),
  })),
  ...LAKES.map(patchName('waterName')),
  ...WOODS.map(patchName('greenName')),
  ...PARKS.map(plotName('greenName')),
  ...WORKS.map(plotName('name')),
  ...Object.entries(MAIN_ROADS).flatMap(([text, road]) =>
    pairsOf(inSteps(road))
      .filter((_, index) => index % 3 === 1)
      .map(([from, towards]): Lettering => ({
        text,
        at: partWay(from, towards, 0.5),
        towards,
        ink: 'name',
        fromZoom: 15,
      }))
  ),
];
