// Northfield, a made-up town: its roads, water, green and districts.

import { type GridPoint } from './grid';
import { smooth } from './polylines';

export interface Rectangle {
  name: string;
  from: GridPoint;
  to: GridPoint;
}

export interface Circle {
  name: string;
  centre: GridPoint;
  radius: number;
}

/** Between whole grid points, straight or at 45 degrees. */
// prettier-ignore
export const MAIN_ROADS: Record<string, GridPoint[]> = {
  'Depot Road': [[0, -14], [0, 3], [2, 3]],
  'Mill Lane': [[2, 3], [2, 15], [-1, 18], [-1, 26]],
  'Foundry Street': [[-24, 3], [-14, 3], [-8, 9], [22, 9], [25, 6], [44, 6]],
  'High Street': [[6, 3], [6, 15], [8, 15]],
  'Bridge Street': [[8, 15], [8, 24]],
  'Weavers Way': [[2, 3], [10, 3], [14, 7], [14, 24]],
  'Works Avenue': [[14, 24], [14, 36], [20, 42], [20, 48]],
  'Orchard Road': [[-1, 24], [26, 24], [32, 30], [44, 30]],
  'Station Road': [[8, 15], [22, 15]],
  'College Road': [[22, -12], [22, 21], [19, 24], [19, 27], [14, 27]],
  'Beacon Road': [[30, 6], [30, 12], [22, 12]],
  'Heath Road': [[30, 12], [30, 16], [36, 22], [44, 22]],
  'Harbour Road': [[-14, 15], [-14, 18], [-1, 18]],
  'Ropewalk': [[-8, 9], [-5, 12], [-5, 26]],
  'Linden Avenue': [[-26, 32], [-16, 32], [-10, 26], [4, 26], [4, 30], [14, 30]],
  'Quarry Road': [[4, 30], [4, 34], [-4, 42], [-4, 48]],
};

// prettier-ignore
export const RIVER = smooth([
  [-19, 12], [-13, 9], [-10, 3], [-5, 2], [-2, -1.4], [5, -2], [11, 0.5],
  [16, 4], [21, 3], [27, -1], [34, 1], [46, -6],
]);

// prettier-ignore
export const CANAL = smooth([
  [-17, 13], [-9, 14.5], [-2, 14.5], [4, 18.4], [12, 18.4], [20, 18.6],
  [26, 21], [33, 25], [46, 26],
]);

export const LAKES: Circle[] = [
  { name: 'Northfield Water', centre: [-20, 12], radius: 5 },
  { name: '', centre: [11, 12], radius: 0.7 },
  { name: 'Quarry Lake', centre: [-3, 34], radius: 2 },
];

export const WOODS: Circle[] = [
  { name: 'Beacon Wood', centre: [37, 14], radius: 4.5 },
  { name: 'Long Wood', centre: [25, 33], radius: 4.5 },
  { name: '', centre: [-6, 35], radius: 5.5 },
  { name: '', centre: [-19, 24], radius: 4 },
  { name: 'Water Meadows', centre: [13, -5], radius: 4.5 },
  { name: '', centre: [-12, -4], radius: 4.5 },
  { name: '', centre: [9, 38], radius: 3 },
];

export const PARKS: Rectangle[] = [
  { name: 'Town Park', from: [9, 10], to: [13, 14] },
  { name: 'Mill Green', from: [-2, 5], to: [1, 8] },
  { name: 'The Orchards', from: [9, 20], to: [13, 23] },
  { name: 'Linden Park', from: [1, 20], to: [4, 23] },
  { name: 'Playing fields', from: [23, 13], to: [26, 16] },
  { name: '', from: [-11, 19], to: [-8, 21] },
  { name: '', from: [4, 12], to: [5, 13] },
  { name: '', from: [17, 10], to: [19, 12] },
  { name: '', from: [7, 5], to: [9, 7] },
];

export const WORKS: Rectangle[] = [
  { name: 'Northfield Works', from: [14, 28], to: [19, 33] },
  { name: '', from: [0, 0], to: [1, 1] },
];

export const DISTRICTS: Circle[] = [
  { name: 'Riverside', centre: [4, 1.4], radius: 7 },
  { name: 'Old Town', centre: [2, 10.6], radius: 9 },
  { name: 'Harbour', centre: [-10, 16.4], radius: 6.5 },
  { name: 'Lindens', centre: [-2, 27.6], radius: 7 },
  { name: 'Canalside', centre: [3, 17], radius: 8 },
  { name: 'Orchard End', centre: [9, 26.5], radius: 6 },
  { name: 'Station Quarter', centre: [17, 16.6], radius: 9 },
  { name: 'Weavers', centre: [17, 7], radius: 5.5 },
  { name: 'Beacon Hill', centre: [27, 9], radius: 7 },
];
