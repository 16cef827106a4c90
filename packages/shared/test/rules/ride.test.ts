// A ride's phase and a trip's progress.

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { TripProgress } from '../../src/contracts/tracking';
import {
  currentStop,
  newerProgress,
  punctualityOf,
  tripPunctuality,
} from '../../src/rules/progress';
import { isBusNear, rideStatusOf } from '../../src/rules/ride';

const at = (time: string) => new Date(`2027-01-12T${time}Z`).toISOString();
const SCHEDULE = ['05:00', '05:18', '05:27', '05:45'];

const seat = {
  status: 'booked',
  tripStatus: 'started',
  stopId: 'stop 1',
  dropOffStopId: null,
} as const;
const onBoard = { ...seat, status: 'attended' } as const;

/** The bus has left `passed` stops, and may stand at the next. */
function bus(
  seen: string,
  { passed = 1, standing = false, lateMin = 0 } = {}
): TripProgress {
  return {
    tripId: 'trip',
    status: 'started',
    position: { lat: 52.5, lng: 13.4, recordedAt: at(seen) },
    lastSeenAt: at(seen),
    travelledShare: passed / SCHEDULE.length,
    stops: SCHEDULE.map((time, index) => {
      const due = new Date(Date.parse(at(time)) + lateMin * 60_000).toJSON();
      return {
        stopId: `stop ${index}`,
        scheduledAt: at(time),
        estimatedAt: index < passed ? null : due,
        arrivedAt: index < passed + Number(standing) ? due : null,
        passed: index < passed,
      };
    }),
  };
}

describe('a ride’s phase', () => {
  const scheduled = { ...seat, tripStatus: 'scheduled' } as const;
  const offEarly = { ...onBoard, dropOffStopId: 'stop 2' };

  test.each([
    ['before_start', scheduled, undefined, '05:20'],
    ['locating', seat, { ...bus('05:00'), position: null }, '05:00'],
    ['live', scheduled, bus('05:14'), '05:14'],
    ['live', seat, bus('05:12'), '05:13:00'],
    ['last_seen', seat, bus('05:12'), '05:13:01'],
    ['last_seen', onBoard, bus('05:20', { passed: 2 }), '05:22'],
    ['arriving', seat, bus('05:17:40'), '05:17:45'],
    ['at_stop', seat, bus('05:18', { standing: true }), '05:18'],
    ['passed', seat, bus('05:19', { passed: 2 }), '05:19'],
    ['passed', seat, bus('05:19', { passed: 2 }), '05:25'],
    ['on_board', onBoard, bus('05:19', { passed: 2 }), '05:19'],
    ['arrived', offEarly, bus('05:27', { passed: 2, standing: true }), '05:27'],
    ['ended', seat, { ...bus('05:45'), status: 'completed' }, '05:46'],
    ['cancelled', { ...seat, status: 'cancelled' }, bus('05:10'), '05:10'],
  ] as const)('is %s (case %#)', (phase, booking, progress, now) => {
    expect(rideStatusOf(booking, progress, at(now)).phase).toBe(phase);
  });

  test('counts down to the pickup, then to the destination', () => {
    const progress = bus('05:14', { lateMin: 3 });
    expect(rideStatusOf(seat, progress, at('05:14')).estimate).toEqual({
      at: at('05:21'),
      minutes: 7,
      punctuality: { kind: 'late', minutes: 3 },
    });
    const riding = rideStatusOf(onBoard, progress, at('05:14'));
    expect(riding.estimate?.minutes).toBe(34);
  });

  test('is near from five minutes, and only for someone still waiting', () => {
    const near = (booking: typeof seat | typeof onBoard, time: string) =>
      isBusNear(rideStatusOf(booking, bus(time), at(time)));
    expect(near(seat, '05:12')).toBe(false);
    expect(near(seat, '05:13')).toBe(true);
    expect(near(onBoard, '05:43')).toBe(false);
  });

  test('has no negative minutes, and none at all from a stale position', () => {
    const situations = fc.record({
      booking: fc.constantFrom(seat, onBoard),
      passed: fc.integer({ min: 0, max: 4 }),
      standing: fc.boolean(),
      lateMin: fc.integer({ min: -30, max: 30 }),
      ageS: fc.integer({ min: -30, max: 150 }),
    });
    fc.assert(
      fc.property(situations, ({ booking, ageS, ...where }) => {
        const progress = bus('05:15', where);
        const now = Date.parse(at('05:15')) + ageS * 1000;
        const status = rideStatusOf(booking, progress, now);
        expect(status.estimate?.minutes ?? 0).toBeGreaterThanOrEqual(0);
        expect(status.lastSeenAt !== null).toBe(ageS > 60);
        if (ageS <= 60) return;
        expect(status.estimate).toBeNull();
        expect(isBusNear(status)).toBe(false);
        expect(tripPunctuality(progress, now)).toBeNull();
      }),
      { seed: 3, numRuns: 500 }
    );
  });
});

describe('a trip’s progress', () => {
  test.each([
    ['05:19:59', 'on_time', 1],
    ['05:20:00', 'late', 2],
    ['05:17:00', 'on_time', 1],
    ['05:16:59', 'early', 2],
  ])('%s for 05:18 is %s', (actual, kind, minutes) => {
    expect(punctualityOf(at('05:18'), at(actual))).toEqual({
      kind,
      minutes,
    });
  });

  test('the current stop follows the bus and stays on the last', () => {
    const stopIds = [0, 1, 3, 4].map(
      passed => currentStop(bus('05:00', { passed }))?.stopId
    );
    expect(stopIds).toEqual(['stop 0', 'stop 1', 'stop 3', 'stop 3']);
  });

  test('the newest report wins, in whatever order they land', () => {
    const reports: TripProgress[] = [
      { ...bus('05:00'), status: 'scheduled', position: null },
      bus('05:01'),
      bus('05:02'),
      bus('05:03'),
      { ...bus('05:04'), status: 'completed', position: null },
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(reports, { minLength: 1 }), landed => {
        const newest = reports.findLast(report => landed.includes(report));
        expect(landed.reduce(newerProgress)).toBe(newest);
      }),
      { seed: 3 }
    );
  });
});

test('a bus that has broken down never has a countdown or raises the alert', () => {
  const problem = {
    kind: 'broken_down',
    minutes: null,
    reportedAt: at('05:11'),
  };
  const anywhere = fc.record({
    passed: fc.nat(3),
    standing: fc.boolean(),
    lateMin: fc.integer({ min: -10, max: 60 }),
  });
  fc.assert(
    fc.property(fc.constantFrom(seat, onBoard), anywhere, (held, where) => {
      const ride = rideStatusOf(
        held,
        { ...bus('05:14', where), problem },
        at('05:14')
      );
      expect(ride.estimate).toBeNull();
      expect(isBusNear(ride)).toBe(false);
      expect(['broken_down', 'passed', 'arrived']).toContain(ride.phase);
    }),
    { seed: 14 }
  );
});
