// The demo site that `npm run dev` lays out.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { upcomingBookings } from '@shiftline/shared/rules/bookings';
import { decodeLine } from '@shiftline/shared/rules/geo';
import { expect, test } from 'vitest';
import { seedDemo } from '../../dev/demo/demo';
import { offerRide } from '../../dev/demo/demoRide';
import { LOGINS } from '../../dev/demo/logins';
import { sampleRoster } from '../../dev/demo/sampleRoster';
import { text } from '../../packages/server/test/sheets/files';
import { berlin } from '../../packages/server/test/support/site';
import { startTestServer } from '../../packages/server/test/support/testServer';

const { ctx, db, clock, ok } = await startTestServer();
const { rider, driver, manager } = LOGINS;

async function runDemoAt(time: string) {
  clock.set(berlin(time));
  await seedDemo(ctx);
}

async function takeTheRideOnHome() {
  const { items } = await ok(rider, bookingsApi.list);
  const params = { id: upcomingBookings(items, clock.now())[0].tripId };
  await ok(driver, boardingApi.start, { params });
  const body = await ok(driver, boardingApi.qr, { params });
  const seat = await ok(rider, boardingApi.checkIn, { body });
  await ok(driver, boardingApi.end, { params, body: {} });
  return seat;
}

const count = async (rows: string) =>
  (await db.query(`SELECT count(*) FROM ${rows}`))[0].count;

test('the first run makes a site with a month behind it', async () => {
  await runDemoAt('2027-03-26 23:40');

  expect(await count(`users WHERE "routeId" IS NOT NULL`)).toBe(120);
  expect(await count(`trips WHERE status = 'completed'`)).toBeGreaterThan(
    30 * 18
  );
  for (const status of ['attended', 'no_show', 'cancelled'])
    expect(await count(`bookings WHERE status = '${status}'`)).toBeGreaterThan(
      100
    );
  expect((await ok(manager, requestsApi.toReview)).items).toHaveLength(2);
  for (const { polyline, stops } of (await ok(rider, meApi.routes)).items)
    expect(decodeLine(polyline).length).toBeGreaterThan(2 * stops.length);
});

test('the sample roster asks only what TR means', async () => {
  await runDemoAt('2027-03-26 23:40');
  const file = text(sampleRoster(clock.now()));
  const job = await ok(LOGINS.admin, importsApi.upload, { file });

  expect(job).toMatchObject({
    status: 'validated',
    unknownCodes: [{ code: 'TR', cells: 1 }],
    causes: [],
    leftOut: [],
    remarks: [],
  });
  for (const outcome of ['new', 'changed', 'released'])
    expect(job.counts[outcome]).toBeGreaterThan(0);
});

test('a rerun keeps what the user did and adds nothing twice', async () => {
  await runDemoAt('2027-03-26 23:40');
  const { trip, stopId } = (await ok(rider, bookingsApi.usualWeek)).items.at(
    -1
  );
  const { id } = await ok(rider, bookingsApi.create, {
    body: { tripId: trip.id, stopId },
  });
  const totals = () =>
    Promise.all(['trips', 'bookings', 'extra_requests'].map(count));
  const before = await totals();

  await runDemoAt('2027-03-26 23:50');

  expect(await totals()).toEqual(before);
  expect(await count(`bookings WHERE id = '${id}' AND status = 'booked'`)).toBe(
    1
  );
});

test.each([
  ['just before midnight', '2027-03-26 23:58'],
  ['just after midnight', '2027-03-27 00:03'],
  ['as the clocks change', '2027-03-28 01:59'],
  ['on a Sunday afternoon', '2027-03-28 14:20'],
  ['just before the rider’s usual bus', '2027-03-29 04:50'],
  ['during the rider’s usual bus', '2027-03-30 05:10'],
  ['during the rider’s bus home', '2027-03-31 14:30'],
  ['after two months away', '2027-06-05 22:20'],
])('there is a ride to take and a week to book %s', async (_, time) => {
  await runDemoAt(time);

  expect(await takeTheRideOnHome()).toMatchObject({ status: 'attended' });
  const { items } = await ok(rider, bookingsApi.usualWeek);
  expect(items.filter(({ trip }) => trip.seatsLeft > 0).length).toBeGreaterThan(
    2
  );
});

test('one ride can follow another all day', async () => {
  await runDemoAt('2027-06-07 10:00');
  const seats = [];
  for (let ride = 0; ride < 4; ride++) {
    seats.push(await takeTheRideOnHome());
    await offerRide(ctx);
  }
  expect(new Set(seats.map(seat => seat.tripId)).size).toBe(4);
});
