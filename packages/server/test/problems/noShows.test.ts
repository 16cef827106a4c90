// A rider isn't blamed for a bus that was cut short, ended soon or left early.

import { adminProblemsApi } from '@shiftline/shared/contracts/admin/problems';
import {
  exportsApi,
  reportsApi,
} from '@shiftline/shared/contracts/admin/reports';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import {
  countsAgainstRider,
  leftEarlySql,
  minutesLeftEarly,
} from '@shiftline/shared/rules/noShows';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at } from '../support/runningTrip';
import { createSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { badMorning } from './badMorning';

const server = await startTestServer();
const { ok, call, clock } = server;
const DAY = { from: '2027-01-12', to: '2027-01-12' };

const totals = async ({ admin }) =>
  (await ok(admin, reportsApi.get, { query: DAY })).totals;
const exported = async ({ admin }, name) =>
  String(
    await ok(admin, exportsApi[name], { query: { ...DAY, format: 'csv' } })
  );
const missedStops = async ({ admin }) =>
  (await ok(admin, adminProblemsApi.missedStops)).items;

test('cutting a trip short releases and tells those who wait, who can take the next bus', async () => {
  const site = await badMorning(server);
  const [onBoard] = await site.addPassengers(1);
  await site.scan(await site.showCode(), onBoard);
  await site.end({ cutShort: true });
  expect(await site.end({ cutShort: true })).toMatchObject({
    status: 'completed',
    cutShort: true,
  });

  expect(await site.history()).toMatchObject([
    { status: 'cancelled', cutShort: true },
  ]);
  expect(await site.history(onBoard)).toMatchObject([{ status: 'attended' }]);
  expect(await site.titles()).toEqual(['Your bus isn’t coming']);
  expect(await site.mailsBy('05:01', site.rider.email)).toHaveLength(1);
  expect(await totals(site)).toMatchObject({ cutShortTrips: 1, noShows: 0 });
  expect(await exported(site, 'trips')).toContain(',Cut short,');
  expect(await exported(site, 'bookings')).toContain('Trip cut short');
  expect(await missedStops(site)).toEqual([]);

  const next = await site.addTrip(at('05:20'));
  await ok(site.rider, bookingsApi.create, {
    body: { tripId: next.id, stopId: site.stops[2].id },
  });
});

test('a broken-down trip is cut short when it closes by itself', async () => {
  const site = await badMorning(server);
  await site.report({ kind: 'broken_down' });
  clock.set(at('11:00'));
  await server.runJobs();
  expect(await site.history()).toMatchObject([
    { status: 'cancelled', cutShort: true, problem: null },
  ]);
  expect(await site.titles()).toEqual([
    'Your bus can’t go on',
    'Your bus isn’t coming',
  ]);
});

test('ending a broken-down trip as finished excuses its no-shows', async () => {
  const site = await badMorning(server);
  await site.report({ kind: 'broken_down' });
  await site.end();
  expect(await site.history()).toMatchObject([
    { status: 'no_show', excused: true },
  ]);
});

test('so does finishing one whose breakdown was over by then', async () => {
  const site = await badMorning(server);
  await site.report({ kind: 'broken_down' });
  await site.withdraw({ kind: 'broken_down' });
  await site.end();
  expect((await site.history()).map(countsAgainstRider)).toEqual([false]);
});

test('a cut short that waited for a signal counts after the trip has ended, once', async () => {
  const { params, ...site } = await badMorning(server);
  await site.reportAt('05:10', site.stops[0]);
  clock.set(at('05:40'));
  await ok(site.admin, boardingApi.end, { params, body: {} });
  await server.runJobs();
  const undated = { params, body: { cutShort: true } };
  expect((await call(site.driver, boardingApi.end, undated)).body.code).toBe(
    'trip_over'
  );

  const queued = { cutShort: true, at: at('05:15') };
  await site.end(queued);
  expect(await site.end(queued)).toMatchObject({
    cutShort: true,
    endedAt: at('05:15').toISOString(),
  });
  expect(await site.titles()).toEqual(['Your bus isn’t coming']);
  expect(await totals(site)).toMatchObject({ cutShortTrips: 1, noShows: 0 });
  expect((await site.watch()).stops[0].arrivedAt).not.toBeNull();
  expect((await site.end()).cutShort).toBe(true);
});

test('a cut short that arrives hours later clears the no-shows, and alerts nobody', async () => {
  const site = await badMorning(server);
  clock.set(at('13:00'));
  await server.runJobs();
  await site.end({ cutShort: true, at: at('05:15') });
  expect(await totals(site)).toMatchObject({ cutShortTrips: 1, noShows: 0 });
  expect(await site.titles()).toEqual([]);
});

test('a seat released by cut short can be marked as checked in and back, unless it was rebooked', async () => {
  const { admin, ...site } = await badMorning(server);
  await site.end({ cutShort: true });
  await site.tick(admin, { onBoard: true });
  expect(await site.history()).toMatchObject([
    { status: 'attended', cancelCause: null },
  ]);
  await site.tick(admin, { onBoard: false });
  expect(await site.history()).toMatchObject([
    { status: 'cancelled', cancelCause: 'trip' },
  ]);

  await site.addBooking(await site.addTrip(at('05:20')));
  expect((await site.tick(admin, { onBoard: true })).body.code).toBe(
    'double_booked'
  );
});

test('a walk-on whose untick arrives after End is no no-show that counts', async () => {
  const { driver, params, ...site } = await badMorning(server);
  const body = { riderId: site.manager.id };
  const { bookingId } = await ok(driver, boardingApi.letOn, { params, body });
  await site.end();
  await site.tick(driver, { onBoard: false, at: clock.now() }, bookingId);
  expect((await site.history(site.manager)).map(countsAgainstRider)).toEqual([
    false,
  ]);
});

test('a trip that ended too soon is flagged until its no-shows are excused', async () => {
  const site = await badMorning(server);
  const [, onBoard] = await site.addPassengers(2);
  await site.scan(await site.showCode(), onBoard);
  await site.reportAt('05:10', site.stops[0]);
  clock.set(at('06:00'));
  await site.end();
  expect(await missedStops(site)).toMatchObject([
    { stopName: 'Market Square', busLeftAt: null, riders: 2 },
  ]);

  const excuse = async body =>
    (
      await call(site.admin, adminProblemsApi.excuse, {
        params: site.params,
        body,
      })
    ).body;
  const bookingIds = [site.booking.id];
  expect((await excuse({ bookingIds: [onBoard.booking.id] })).code).toBe(
    'not_a_no_show'
  );
  expect(await excuse({ bookingIds })).toEqual({ changed: 1 });
  expect(await excuse({})).toEqual({ changed: 1 });
  expect(await missedStops(site)).toEqual([]);
  expect(await totals(site)).toMatchObject({ noShows: 2, excusedNoShows: 2 });

  await excuse({ bookingIds, excused: false });
  expect((await site.history()).map(countsAgainstRider)).toEqual([true]);
});

test.each([
  ['05:27', 1],
  ['05:55', 0],
])(
  'without positions, a trip that ended at %s has %i missed stops',
  async (time, count) => {
    const site = await badMorning(server);
    clock.set(at(time));
    await site.end();
    expect(await missedStops(site)).toHaveLength(count);
  }
);

test('a start at the first stop’s own time isn’t taken for a delay', async () => {
  const site = await badMorning(server);
  await server.db.update('trips', site.trip.id, {
    firstStopMin: 40,
    startedAt: at('05:40'),
  });
  clock.set(at('05:55'));
  await site.end();
  expect(await missedStops(site)).toEqual([]);
});

test('a bus that left early shows on Today, in History and in exports', async () => {
  const site = await badMorning(server);
  const early = await site.addUser('rider');
  await site.addBooking(site.trip, early, { stop: site.stops[0] });
  await site.reportAt('05:06', site.stops[0]);
  await site.reportAt('05:06:20', { lat: 52.002, lng: 10.001 });
  await site.reportAt('05:06:40', { lat: 52.004, lng: 10.002 });
  const flag = { stopName: 'Riverside depot', riders: 1 };
  expect(await missedStops(site)).toMatchObject([flag]);

  await site.end();
  expect((await missedStops(site))[0]).toMatchObject(flag);
  const [ride] = await site.history(early);
  expect([
    ride.status,
    minutesLeftEarly(ride),
    countsAgainstRider(ride),
  ]).toEqual(['no_show', 4, false]);
  expect(await totals(site)).toMatchObject({ noShows: 2, excusedNoShows: 1 });
  expect(await exported(site, 'attendance')).toContain(
    'Excused: bus left 4 min early'
  );
});

test.each([
  [
    'was cut short',
    false,
    { cutShort: true },
    { status: 'cancelled', cancelCause: 'trip' },
  ],
  ['never started', false, { status: 'scheduled' }, {}],
  ['was excused', false, {}, { status: 'no_show', excused: true }],
  ['was missed', true, {}, { status: 'no_show' }],
  [
    'was given up',
    true,
    { cutShort: true },
    { status: 'cancelled', cancelCause: 'rider' },
  ],
  ['was taken', true, {}, { status: 'attended' }],
])(
  'if the ride to work %s, missing the bus home counts: %s',
  async (_, counts, trip, seat) => {
    const site = await createSite(server);
    await site.addBooking(
      await site.addTrip(at('05:10'), { status: 'completed', ...trip }),
      site.rider,
      seat
    );
    const home = await site.addTrip(at('14:15'), { route: site.toHome });
    await site.addBooking(home);
    clock.set(at('14:15'));
    await ok(site.driver, boardingApi.start, { params: home });
    await ok(site.driver, boardingApi.end, { params: home, body: {} });
    const [ride] = (await ok(site.rider, bookingsApi.history)).items;
    expect([ride.status, countsAgainstRider(ride)]).toEqual([
      'no_show',
      counts,
    ]);
  }
);

test('SQL and TypeScript agree on what is early', async () => {
  const pickupAt = at('05:28');
  const agree = async (seconds: number) => {
    const busLeftAt = new Date(pickupAt.getTime() - seconds * 1000);
    const [{ early }] = await server.db.query(
      `SELECT ${leftEarlySql('$1::timestamptz', '$2::timestamptz')} AS early`,
      [pickupAt, busLeftAt]
    );
    expect(minutesLeftEarly({ pickupAt, busLeftAt }) > 0).toBe(early);
  };
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: -200, max: 200 }), agree),
    {
      seed: 1,
      examples: [[60], [61]],
    }
  );
});
