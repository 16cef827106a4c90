// How the estimator follows a bus along its route, on made-up traces.

import { describe, expect, test } from 'vitest';
import { drive, point, stopsAt } from '../../support/madeUpRoads';
import { ride, STRAIGHT, taught } from './ride';

const passedCounts = told => [...new Set(told.map(({ passed }) => passed))];
const near = (seconds: number, within = 60) =>
  expect.toSatisfy(value => Math.abs(value - seconds) <= within);

describe.each(['with no history', 'on a learned road'])('%s', history => {
  const on = (stops, usualWay) => {
    const model =
      history === 'with no history' ? {} : taught(stops, [drive(0, usualWay)]);
    return trace => ride(stops, trace, { model });
  };
  const straight = on(STRAIGHT, [
    [0, 0],
    [12_000, 0],
  ]);

  // Out and back along one road, whose sides are 12 m apart.
  const OUT_AND_BACK = [
    [0, 0],
    [1800, 0, 30],
    [4800, 0],
    [4800, 12],
    [1800, 12, 30],
    [0, 12],
  ];
  const facing = on(
    stopsAt(
      [0, 0, 0],
      [1800, 0, 3],
      [3600, 0, 6],
      [4800, 12, 8],
      [1800, 12, 13],
      [0, 12, 16]
    ),
    OUT_AND_BACK
  );

  test('parked at stop 1, a bus is on time until departure, then ever later', () => {
    const told = straight(drive(-1800, [[0, 0, 2400]]));
    expect(passedCounts(told)).toEqual([0]);
    expect(told[0].estimates).toEqual(
      [0, 300, 600, 900, 1200].map(due => near(due, 10))
    );
    expect(told.at(-1).estimates[2]).toEqual(near(600 + 600));
  });

  test.each([-1500, 0, 900])(
    'coming from a depot past stop 4 at %i s passes no stop',
    start => {
      const told = straight(
        drive(start, [
          [9000, 2000],
          [9000, 0],
          [0, 0],
        ])
      );
      const leavesAt = Math.max(0, told.at(-1).t);
      expect(passedCounts(told)).toEqual([0]);
      for (const { t, estimates } of told)
        expect(estimates[3] - t).toBeGreaterThan(14 * 60);
      expect(told.at(-1).estimates[3]).toEqual(near(leavesAt + 900));
    }
  );

  test('nor does coming to the first stop along the end of a loop', () => {
    const told = facing(
      drive(-120, [
        [3000, 12],
        [0, 12],
        [0, 0, 20],
      ])
    );
    expect(passedCounts(told)).toEqual([0]);
    expect(told.at(-1).run.visits).toHaveLength(1);
  });

  test('a driver who taps Start after leaving stop 1 is picked up within a minute', () => {
    const told = straight(
      drive(80, [
        [1000, 0, 20],
        [3000, 0],
      ])
    );
    expect(told[6].passed).toBe(1);
    for (const { estimates } of told) expect(estimates[2]).toEqual(near(600));
    expect(told.at(-1).run.visits).toMatchObject([
      { arrived: null, left: null },
      { arrived: near(300, 10) },
    ]);
  });

  test('a bus that overshoots its first stop to turn round is waiting again', () => {
    const told = straight(
      drive(-600, [
        [-500, 0],
        [600, 0],
        [0, 0, 20],
      ])
    );
    expect(told.at(-1)).toMatchObject({
      passed: 0,
      estimates: { 1: near(300, 10) },
    });
  });

  test('so is one that parks 200 m beyond it', () => {
    const told = straight(
      drive(-600, [
        [-500, 0],
        [200, 0, 600],
      ])
    );
    expect(passedCounts(told.slice(8))).toEqual([0]);
    expect(told[8].estimates[1]).toEqual(near(300, 10));
  });

  test('so is one that fetches fuel, and returns along the end of its loop', () => {
    const told = facing(
      drive(-1200, [
        [0, 0, 20],
        [0, 900],
        [1000, 900],
        [1000, 12],
        [0, 12, 20],
      ])
    );
    expect(told.at(-1).run.visits).toMatchObject([{ passed: false }]);
  });

  test('one wild fix further up the route is forgotten at the next', () => {
    const trace = drive(0, [
      [0, 0],
      [2000, 0],
    ]);
    const wild = trace.with(10, { t: 100, ...point([6500, 0]) });
    expect(straight(wild)[11]).toEqual(straight(trace)[11]);
  });

  test('stops that face each other are passed in their turn', () => {
    const told = facing(drive(0, OUT_AND_BACK));
    expect(passedCounts(told)).toEqual([0, 1, 2, 3, 4, 5]);
    const leavingSecond = told.find(({ passed }) => passed === 2);
    expect(leavingSecond.t).toEqual(near(220, 10));
    expect(leavingSecond.estimates[4]).toEqual(near(820, 90));
  });

  test('a bus that turns back early is found on the return side', () => {
    const told = facing(
      drive(0, [
        [0, 0],
        [3600, 0, 20],
        [3600, 12],
        [1800, 12],
      ])
    );
    const { t, passed } = told.at(-1);
    expect(told.at(-15).estimates[4]).toEqual(near(t, 25));
    expect(passed).toBe(4);
  });

  test('a loop ends where it began only after going round', () => {
    const ROUND = [
      [0, 0, 60],
      [1800, 0],
      [1800, 1800],
      [0, 1800],
      [0, 0, 20],
    ];
    const loop = on(
      stopsAt([0, 0, 0], [1800, 0, 3], [0, 1800, 9], [0, 0, 12]),
      ROUND
    );
    const { visits } = loop(drive(-60, ROUND)).at(-1).run;
    expect(visits.map(({ arrived }) => arrived)).toEqual(
      [-60, 180, 540, 720].map(due => near(due, 10))
    );
  });

  test('a detour 800 m off the line passes nothing, and rejoins', () => {
    const told = straight(
      drive(0, [
        [0, 0],
        [3500, 0],
        [3500, 800],
        [5300, 800],
        [5300, 0],
        [6000, 0],
      ])
    );
    expect(passedCounts(told)).toEqual([0, 1, 2]);
    expect(told.at(-1).run.visits[2].arrived).toEqual(near(760, 10));
  });

  test('a detour across a later part of the route skips no stop', () => {
    const stops = stopsAt(
      [0, 0, 0],
      [3000, 0, 5],
      [3000, 600, 6],
      [1000, 600, 9],
      [0, 600, 11]
    );
    const hairpin = on(stops, [
      [0, 0],
      [3000, 0],
      [3000, 600],
      [0, 600],
    ]);
    const told = hairpin(
      drive(0, [
        [0, 0],
        [1000, 0],
        [1000, 900],
        [2000, 900],
        [2000, 0],
        [3000, 0],
      ])
    );
    expect(passedCounts(told)).toEqual([0, 1]);
  });

  test('a bypassed stop is passed, with no time of arrival', () => {
    const told = straight(
      drive(0, [
        [0, 0],
        [4500, 0],
        [6000, 900],
        [7500, 0],
        [9000, 0],
      ])
    );
    expect(told.at(-1).run.visits.slice(2)).toEqual([
      { arrived: null, left: null, passed: true },
      { arrived: near(told.at(-1).t, 10), left: null, passed: false },
    ]);
  });

  test('after ten minutes without signal, the first fix catches up', () => {
    const trace = drive(0, [
      [0, 0],
      [7000, 0],
    ]).filter(({ t }) => t <= 100 || t >= 700);
    const after = straight(trace).at(-1);
    expect(after).toMatchObject({ passed: 3, estimates: { 3: near(900) } });
    expect(after.run.visits[1].arrived).toBeNull();
  });

  test('parking 80 m short of the last stop is arriving', () => {
    const told = straight(
      drive(0, [
        [0, 0],
        [11_920, 0, 20],
      ])
    );
    expect(told.at(-1).run.visits[4].arrived).toEqual(near(1200, 20));
  });
});
