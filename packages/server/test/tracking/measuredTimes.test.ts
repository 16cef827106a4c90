// The stop times that finished runs suggest, and the departures that stand out.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { adminShiftsApi } from '@shiftline/shared/contracts/shifts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  isEarly,
  printedTimes,
} from '../../src/services/tracking/arrivals/printedTimes';
import { addPastRuns } from '../support/pastRuns';
import { createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { ok } = server;
const measure = ({ admin, toWork }) =>
  ok(admin, adminRoutesApi.measuredTimes, { params: toWork });

test('each stop gets its measured time, early runs and riders', async () => {
  const site = await createSite(server);
  const next = await addPastRuns(server, site, '05:00', [0, 9, 15, null, 41]);
  await site.addBooking(next);
  await addPastRuns(server, site, '09:00', [0, 1, 2, 3, 4], { cutShort: true });

  expect((await measure(site)).stops).toMatchObject([
    { offsetMin: 0, isMeasured: false, riders: 0 },
    { offsetMin: 9, runs: 6, earlyRuns: 0 },
    { offsetMin: 15, runs: 6, earlyRuns: 6, riders: 1 },
    { offsetMin: 27, isMeasured: false },
    { offsetMin: 41, earlyRuns: 0, riders: 1 },
  ]);
});

test('new times keep what was measured, and another way doesn’t', async () => {
  const site = await createSite(server);
  const { admin, toWork: params } = site;
  await addPastRuns(server, site, '05:00', [0, 9, 15, 25, 41]);
  const runsAfter = async change => {
    const stops = params.stops.with(2, { ...params.stops[2], ...change });
    await ok(admin, adminRoutesApi.update, { params, body: { stops } });
    return (await measure(site)).stops[3].runs;
  };
  expect(await runsAfter({ offsetMin: 15, lat: 52.0401 })).toBe(6);
  expect(await runsAfter({ lat: 52.05 })).toBe(0);
});

test('a slow departure that misses its shift is pointed out, and no other', async () => {
  const site = await createSite(server);
  for (const [name, startTime, endTime] of [
    ['Early', '06:00', '14:00'],
    ['Late', '14:00', '22:00'],
  ])
    await ok(site.admin, adminShiftsApi.create, {
      body: { name, startTime, endTime },
    });
  await addPastRuns(server, site, '05:00', [0, 9, 18, 27, 44]);
  await addPastRuns(server, site, '13:00', [0, 10, 24, 38, 63]);
  await addPastRuns(server, site, '21:00', [0, 9, 17, 26, 45]);

  expect((await measure(site)).departures).toMatchObject([
    { differs: null, shift: { name: 'Early', isOftenLate: false } },
    {
      departTime: '13:00',
      differs: { stopName: 'Plant gate 2', minutes: 18 },
      shift: { name: 'Late', lateRuns: 6, isOftenLate: true },
    },
    { differs: null, shift: null },
  ]);
});

test('printed times never fall, and few of the runs behind them were early', () => {
  const stop = fc.record({
    offsetMin: fc.nat(60),
    isSetDownOnly: fc.boolean(),
    arrivals: fc.array(fc.nat(4000), { maxLength: 40, size: 'max' }),
  });
  const first = { offsetMin: 0, isSetDownOnly: false, arrivals: [] };
  fc.assert(
    fc.property(fc.array(stop, { minLength: 1 }), later => {
      const stops = [first, ...later];
      const minutes = printedTimes(stops);
      expect(minutes).toEqual(minutes.toSorted((a, b) => a - b));
      for (const [index, { arrivals, isSetDownOnly }] of stops.entries())
        if (!isSetDownOnly && arrivals.length >= 5)
          expect(
            arrivals.filter(at => isEarly(at, minutes[index])).length
          ).toBeLessThanOrEqual(Math.ceil(arrivals.length / 20));
    }),
    { seed: 19 }
  );
});
