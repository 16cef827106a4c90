// What the estimator learns from finished trips.

import { decodeLine, metresBetween } from '@shiftline/shared/rules/geo';
import { expect, test } from 'vitest';
import {
  layCourse,
  learnedLineOf,
} from '../../../src/services/tracking/arrivals/course';
import { drive, stopsAt } from '../../support/madeUpRoads';
import { ride, STRAIGHT, taught } from './ride';

const END_TO_END = [
  [0, 0],
  [12_000, 0],
];
const week = trace => Array(5).fill(trace);
const lengthOf = (stops, model) => layCourse(stops, model).legs.at(-1).end;
/** The worst error in the estimate of the last stop, in seconds. */
const worstError = told =>
  Math.max(
    ...told.map(({ estimates }) => Math.abs(estimates.at(-1) - told.at(-1).t))
  );

const CORNER = stopsAt([0, 0, 0], [2000, 2000, 7], [4000, 2000, 10]);
const BY_THE_CORNER = [
  [0, 0],
  [2000, 0],
  [2000, 2000],
  [4000, 2000],
];
const DIVERTED = [
  [0, 0],
  [-500, 0],
  [-500, 2000],
  [4000, 2000],
];

test('one trip teaches the road, through the stops in order and without its depot run', () => {
  expect(learnedLineOf(layCourse(CORNER, {}))).toBeNull();
  const trace = drive(-600, [
    [2000, 2500],
    [2000, 2000],
    ...BY_THE_CORNER,
    [5000, 0],
  ]);
  const line = decodeLine(
    learnedLineOf(layCourse(CORNER, taught(CORNER, [trace])))
  );

  const corners = stopsAt(...BY_THE_CORNER);
  expect(line).toHaveLength(corners.length);
  for (const [index, corner] of corners.entries())
    expect(metresBetween(line[index], corner)).toBeLessThan(2);
});

test('a detour changes the road only once most trips take it', () => {
  const usual = week(drive(0, BY_THE_CORNER));
  const diverted = drive(0, DIVERTED);
  expect(lengthOf(CORNER, taught(CORNER, [...usual, diverted]))).toBeCloseTo(
    6000,
    -2
  );
  expect(
    lengthOf(CORNER, taught(CORNER, [...usual, ...week(diverted)]))
  ).toBeCloseTo(7000, -2);
});

test('a stop reached by going round the block isn’t passed on the way in', () => {
  const stops = stopsAt([0, 0, 0], [2000, -60, 5], [2000, 2000, 9]);
  const trace = drive(0, [
    [0, 0],
    [2200, 0],
    [2200, -200],
    [2000, -200],
    [2000, -60, 30],
    [2000, 2000],
  ]);
  const told = ride(stops, trace, { model: taught(stops, [trace]) });
  expect(told.find(({ passed }) => passed === 2).t).toBe(310);
});

test('each time of day gets its own travel times', () => {
  const [dawn, rush] = [drive(0, END_TO_END, 14), drive(0, END_TO_END, 7)];
  const model = taught(STRAIGHT, week(rush), {
    hour: 17,
    model: taught(STRAIGHT, week(dawn)),
  });

  expect(worstError(ride(STRAIGHT, dawn))).toBeGreaterThan(300);
  expect(worstError(ride(STRAIGHT, dawn, { model }))).toBeLessThan(60);
  expect(worstError(ride(STRAIGHT, rush, { model, hour: 17 }))).toBeLessThan(
    120
  );
});

test('one breakdown doesn’t spoil the next day’s estimates', () => {
  const usual = drive(0, END_TO_END);
  const breakdown = drive(0, [
    [0, 0],
    [4000, 0, 2400],
    [12_000, 0],
  ]);
  const model = taught(STRAIGHT, [usual, usual, usual, breakdown]);
  expect(worstError(ride(STRAIGHT, usual, { model }))).toBeLessThan(45);
});

test('where drivers wait for the timetable, an early bus waits and a late one doesn’t', () => {
  const holding = drive(
    0,
    [
      [0, 0],
      [3000, 0, 150],
      [6000, 0],
    ],
    20
  );
  const late = drive(
    0,
    [
      [0, 0, 300],
      [3000, 0, 20],
      [6000, 0],
    ],
    20
  );
  const stops = STRAIGHT.slice(0, 3);
  const model = taught(stops, week(holding));

  expect(worstError(ride(stops, holding, { model }))).toBeLessThan(30);
  expect(worstError(ride(stops, late, { model }).slice(30))).toBeLessThan(45);
});

test('a run that has been slow so far is expected to lose more', () => {
  const toGo = speed => {
    const { t, estimates } = ride(
      STRAIGHT,
      drive(
        0,
        [
          [0, 0],
          [7500, 0],
        ],
        speed
      )
    ).at(-1);
    return estimates[4] - t;
  };
  expect(toGo(7)).toBeGreaterThan(toGo(10) + 10);
});

test('jumps and long silences teach nothing', () => {
  const jumps = STRAIGHT.map(({ lat, lng }, t) => ({ t, lat, lng }));
  const silences = jumps.map(fix => ({ ...fix, t: fix.t * 300 }));
  expect(taught(STRAIGHT, [jumps, silences, []])).toEqual({});
});

test('the model stops growing', () => {
  const stops = stopsAt([0, 0, 0], [600, 0, 1]);
  const sizeAfter = (trips: number) =>
    JSON.stringify(
      taught(
        stops,
        Array(trips).fill(
          drive(0, [
            [0, 0],
            [600, 0],
          ])
        )
      )
    ).length;
  expect(sizeAfter(300) / sizeAfter(200)).toBeCloseTo(1);
});
