// A rider's default pickup and drop-off.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { defaultStops, stopsFromOne } from '../src/rules/stops';

const routeOf = (direction, places: [string, number][]) => ({
  direction,
  stops: places.map(([name, lat], index) => ({
    id: `${direction} ${name}`,
    seq: index + 1,
    name,
    lat,
    lng: 10,
    atWorkplace: name.startsWith('Gate'),
  })),
});
const toWork = routeOf('to_work', [
  ['Depot', 52],
  ['Mill', 52.02],
  ['Square', 52.04],
  ['Gate 1', 52.1],
]);
const toHome = routeOf('to_home', [
  ['Gate 1', 52.1],
  ['Gate 2', 52.09],
  ['Square East', 52.041],
  ['Church', 52.02],
  ['mill', 52.01],
]);
const names = ({ pickup, dropOff }) => [pickup?.name, dropOff?.name];

test('to work: the home stop, else the nearest, else the rider chooses', () => {
  const point = { lat: 52.001, lng: 10 };
  expect(names(defaultStops(toWork, { stop: toWork.stops[2], point }))).toEqual(
    ['Square', undefined]
  );
  expect(names(defaultStops(toWork, { point }))).toEqual(['Depot', undefined]);
  expect(names(defaultStops(toWork, {}))).toEqual([undefined, undefined]);
});

test('going home: the first stop, to the home stop’s namesake or neighbour', () => {
  expect(names(defaultStops(toHome, { stop: toWork.stops[1] }))).toEqual([
    'Gate 1',
    'mill',
  ]);
  expect(names(defaultStops(toHome, { stop: toWork.stops[2] }))).toEqual([
    'Gate 1',
    'Square East',
  ]);
});

test('one stop named for a trip home is the pickup only at the workplace', () => {
  expect(names(stopsFromOne(toHome, toHome.stops[1], toWork.stops[1]))).toEqual(
    ['Gate 2', 'mill']
  );
  expect(names(stopsFromOne(toHome, toHome.stops[3]))).toEqual([
    'Gate 1',
    'Church',
  ]);
});

test('wherever home is, the default stops can be booked', () => {
  const lat = fc.double({ min: 51, max: 53, noNaN: true });
  fc.assert(
    fc.property(fc.constantFrom(toWork, toHome), lat, (route, homeLat) => {
      const { pickup, dropOff = route.stops.at(-1) } = defaultStops(route, {
        point: { lat: homeLat, lng: 10 },
      });
      expect(pickup.seq).toBeLessThan(dropOff.seq);
    }),
    { seed: 510 }
  );
});
