// Turns the town's plan into shapes and labels to paint, lowest layer first.

import { MAP_COLOURS } from '@shiftline/shared/look/mapColours';
import { interpolate, type GridPoint } from '../../town/grid';
import {
  CANAL,
  DISTRICTS,
  LAKES,
  MAIN_ROADS,
  PARKS,
  RIVER,
  WOODS,
  WORKS,
  type Circle,
  type Rectangle,
} from '../../town/plan';
import { box, subdivide, pairsOf, smooth } from '../../town/polylines';
import { seededRandom } from '../../town/seededRandom';
import { BLOCKS, blocksOf, SIDE_STREETS } from '../../town/streets';

export interface ShapeLayer {
  colour: ColourName;
  fromZoom?: number;
  /** Lines have a width. Without one, the shapes are filled. */
  width?: { metres: number; minPixels: number };
  /** Called when first needed: there are tens of thousands of houses. */
  shapes(): (readonly GridPoint[])[];
}

export interface MapLabel {
  text: string;
  at: GridPoint;
  /** A street's name runs towards this. */
  towards?: GridPoint;
  colour: ColourName;
  fromZoom: number;
}

const rectangleOutline = ({ from: [x, y], to }: Rectangle) =>
  smooth(
    subdivide(box(x + 0.1, y + 0.1, to[0] - x - 0.2, to[1] - y - 0.2), 0.4),
    2
  );

const circleOutline = ({ centre: [x, y], radius }: Circle) =>
  Array.from({ length: 90 }, (_, step): GridPoint => {
    const angle = (step / 45) * Math.PI;
    const reach =
      radius *
      (1 + 0.12 * Math.sin(3 * angle + x) + 0.06 * Math.sin(5 * angle + y));
    return [x + reach * Math.cos(angle), y + reach * Math.sin(angle)];
  });

/** Half of the blocks have their lanes and terraces turned a quarter. */
const placedIn = ([x, y]: GridPoint, shapes: GridPoint[][]) =>
  shapes.map(shape =>
    shape.map(([a, b]): GridPoint =>
      seededRandom(x, y) < 0.5 ? [x + a, y + b] : [x + b, y + a]
    )
  );

const lanesOf = (block: GridPoint) =>
  placedIn(
    block,
    [1 / 3, 2 / 3].map(across => [0, 0.5, 1].map(along => [along, across]))
  );

const housesOf = (block: GridPoint) =>
  placedIn(
    block,
    [0.08, 0.22, 0.38, 0.55, 0.71, 0.85].flatMap(across =>
      [0.09, 0.26, 0.43, 0.6, 0.77].flatMap(along => {
        const size = seededRandom(...block, along, across);
        return size < 0.2
          ? []
          : [box(along, across, 0.07 + size * 0.075, 0.07)];
      })
    )
  );

const hallsOf = (works: Rectangle) =>
  blocksOf(works).map(([x, y]) =>
    box(
      x + 0.2,
      y + 0.2,
      0.4 + seededRandom(x, y) / 4,
      0.4 + seededRandom(y, x) / 4
    )
  );

const line = (metres: number, minPixels: number) => ({ metres, minPixels });
const mainRoads = () =>
  Object.values(MAIN_ROADS).map(road => subdivide(road, 0.5));

export const SHAPE_LAYERS: ShapeLayer[] = [
  { colour: 'builtUp', shapes: () => BLOCKS.map(block => box(...block, 1, 1)) },
  {
    colour: 'green',
    shapes: () => [...WOODS.map(circleOutline), ...PARKS.map(rectangleOutline)],
  },
  { colour: 'works', shapes: () => WORKS.map(rectangleOutline) },
  { colour: 'hall', shapes: () => WORKS.flatMap(hallsOf) },
  { colour: 'house', fromZoom: 15, shapes: () => BLOCKS.flatMap(housesOf) },
  { colour: 'water', shapes: () => LAKES.map(circleOutline) },
  { colour: 'water', width: line(210, 4), shapes: () => [RIVER] },
  { colour: 'water', width: line(55, 2.5), shapes: () => [CANAL] },
  {
    colour: 'street',
    fromZoom: 14,
    width: line(7, 1),
    shapes: () => BLOCKS.flatMap(lanesOf),
  },
  {
    colour: 'street',
    fromZoom: 11,
    width: line(16, 1.1),
    shapes: () => SIDE_STREETS.map(ends => subdivide(ends, 0.5)),
  },
  { colour: 'kerb', width: line(36, 5.5), shapes: mainRoads },
  { colour: 'road', width: line(31, 4), shapes: mainRoads },
];

const areaLabel =
  (colour: ColourName) =>
  (area: Circle | Rectangle): MapLabel => ({
    text: area.name,
    at: 'centre' in area ? area.centre : interpolate(area.from, area.to, 0.5),
    colour,
    fromZoom: 'centre' in area ? 12 : 13,
  });

export const LABELS: MapLabel[] = [
  ...DISTRICTS.map(areaLabel('name')).map(name => ({
    ...name,
    text: name.text.toUpperCase(),
  })),
  ...LAKES.map(areaLabel('waterName')),
  ...WOODS.map(areaLabel('greenName')),
  ...PARKS.map(areaLabel('greenName')),
  ...WORKS.map(areaLabel('name')),
  ...Object.entries(MAIN_ROADS).flatMap(([text, road]) =>
    pairsOf(subdivide(road))
      .filter((_, index) => index % 3 === 1)
      .map(([from, towards]): MapLabel => ({
        text,
        at: interpolate(from, towards, 0.5),
        towards,
        colour: 'name',
        fromZoom: 15,
      }))
  ),
];

const light = {
  ...MAP_COLOURS.light,
  works: '#E2E2EA',
  hall: '#D2D3DF',
  name: '#7A828D',
  greenName: '#5C8660',
  waterName: '#5B86B0',
};

const dark: typeof light = {
  ...MAP_COLOURS.dark,
  works: '#2A2D38',
  hall: '#353947',
  name: '#858E9C',
  greenName: '#5F8A6D',
  waterName: '#587FA6',
};

export const COLOURS = { light, dark };
export type ColourName = keyof typeof light;
