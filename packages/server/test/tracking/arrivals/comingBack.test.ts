// Stops that come back, and relief buses, on made-up traces.

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drive, point } from '../../support/madeUpRoads';
import { ride, STRAIGHT, taught } from './ride';

/** Metres along the road, each with any seconds that the bus stands there. */
const along = (start, ...places) =>
  drive(
    start,
    places
      .map(place => [place].flat())
      .map(([east, stands]) => [east, 0, stands])
  );
const passedCounts = told =>
  told
    .map(({ passed }) => passed)
    .filter((count, at, all) => count !== all[at - 1]);
const near = (seconds: number, within = 30) =>
  expect.toSatisfy(value => Math.abs(value - seconds) <= within);

const WHOLE = along(0, 0, [12_000, 20]);
const OVERSHOOT = along(0, 0, 6600, [6000, 30], [12_000, 20]);

describe.each([
  ['with no history', {}],
  ['on a learned road', taught(STRAIGHT, [WHOLE])],
])('%s', (_history, model) => {
  const follow = (trace, handOverAt?) =>
    ride(STRAIGHT, trace, { model, handOverAt });

  test('wherever one wrong fix falls, and after any silence, the next stop comes back', () => {
    const wrongPlace = fc.integer({ min: 36, max: 125 }).map(n => n * 100);
    fc.assert(
      fc.property(wrongPlace, fc.nat(600), (east, silence) => {
        const told = follow([
          ...along(0, 0, [3000, 20], 4000),
          { t: 430 + silence, ...point([east, 0]) },
          ...along(440 + 2 * silence, 4200, [12_000, 20]),
        ]);
        const after = told.filter(({ t }) => t >= 470 + 2 * silence);
        expect(passedCounts(after)).toEqual([2, 3, 4]);
        expect(told.at(-1).run.visits[2].arrived).toEqual(
          near(620 + 2 * silence)
        );
      }),
      { seed: 14, numRuns: 80 }
    );
  });

  test('so it does after a wrong fix that a bus could have driven to', () => {
    const told = follow(WHOLE.with(56, { t: 560, ...point([6090, 0]) }));
    expect(told[58].run.visits).toHaveLength(2);
    expect(told.at(-1).run.visits[2].arrived).toEqual(near(600, 15));
  });

  test('a bus that overshoots a stop and turns round is at that stop', () => {
    const told = follow(OVERSHOOT);
    expect(passedCounts(told)).toEqual([0, 1, 2, 3, 2, 3, 4]);
    expect(told.at(-1).run.visits[2]).toMatchObject({
      arrived: near(720),
      left: near(760),
    });
  });

  test('a bypassed stop has an estimate again while the bus comes back to it', () => {
    const told = follow(
      drive(0, [
        [0, 0],
        [4500, 0],
        [6000, 900],
        [6500, 0],
        [8300, 0],
        [6000, 0],
      ])
    );
    expect(passedCounts(told)).toEqual([0, 1, 2, 3, 2]);
    expect(told.at(-10)).toMatchObject({
      passed: 2,
      estimates: { 2: near(told.at(-1).t) },
    });
  });

  test('a stop where the bus stood stays passed, and so does a finished route', () => {
    const back = along(0, 0, [3000, 30], 4000, [3000, 30]);
    expect(passedCounts(follow(back))).toEqual([0, 1, 2]);
    const home = along(0, 0, [12_000, 30], 0).filter(
      ({ t }) => t < 700 || t > 1150
    );
    expect(follow(home).at(-1).run.visits).toHaveLength(5);
  });

  describe('after a breakdown between stops 2 and 3, a relief bus', () => {
    const relief = (...places) =>
      follow([...along(0, 0, 4000), ...along(1000, ...places)], 1000).filter(
        ({ t }) => t >= 1000
      );

    test('passes nothing on its way in from the last stop, and has an estimate', () => {
      const told = relief([12_000, 60], [9000, 30], [6000, 30], [12_000, 20]);
      expect(passedCounts(told.filter(({ t }) => t <= 1720))).toEqual([2]);
      expect(told[6].run.visits).toHaveLength(2);
      expect(told[6].estimates[2]).toEqual(near(1660));
      expect(told.at(-1).run.visits.map(({ arrived }) => arrived)).toEqual(
        [0, 300, 1690, 2020, 2320].map(time => near(time))
      );
    });

    test('may drive by stop 3 to fetch those on the broken-down bus', () => {
      const told = relief(9000, [4000, 120], [6000, 30], 7000);
      expect(passedCounts(told.filter(({ t }) => t <= 1850))).toEqual([2]);
      expect(told.at(-1).run.visits[2]).toMatchObject({
        arrived: near(1820),
        passed: true,
      });
    });

    test('that leaves stop 3 out is followed once it has served two later stops', () => {
      expect(
        relief(8000, [9000, 30], [12_000, 30]).at(-1).run.visits
      ).toHaveLength(5);
    });
  });
});

test('an overshoot teaches its two legs nothing, unless every trip drives it', () => {
  const counts = (model, field) =>
    Object.values(model).map(leg => leg[field].length);
  const once = taught(STRAIGHT, [OVERSHOOT]);
  expect(counts(once, 'traces')).toEqual([1, 0, 0, 1]);
  expect(counts(once, 'passages')).toEqual([1, 0, 0, 1]);
  const always = taught(STRAIGHT, Array(4).fill(OVERSHOOT));
  expect(counts(always, 'traces')).toEqual([4, 2, 2, 4]);
});

test('a relief bus that sets off from the last stop arrives there only on its return', () => {
  const relief = along(2000, [12_000, 60], [10_000, 60], 12_000);
  const told = ride(STRAIGHT, [...along(0, 0, 10_000), ...relief], {
    handOverAt: 2000,
  });
  expect(told.at(-1).run.visits[4].arrived).toEqual(near(2520));
});

test('a wrong fix too near to be a leap is forgotten, and bends no road', () => {
  const spiked = WHOLE.with(56, { t: 560, ...point([5600, 450]) });
  expect(ride(STRAIGHT, spiked)[57]).toEqual(ride(STRAIGHT, WHOLE)[57]);
  const roads = Object.values(taught(STRAIGHT, [spiked])).map(leg => leg.road);
  expect(roads).toEqual(['', '', '', '']);
});
