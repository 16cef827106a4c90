// Which positions the server takes, and who hears of them.

import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { expect, test } from 'vitest';
import { BookingEntity } from '../../src/db/entities/Booking';
import { TripEntity } from '../../src/db/entities/Trip';
import { VehiclePositionEntity } from '../../src/db/entities/VehiclePosition';
import { at, runningTrip } from '../support/runningTrip';
import { createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { call, clock, db } = server;

const LISBON = { lat: 38.72, lng: -9.14 };
const north = km => ({ lat: 52 + km / 111.2, lng: 10 });
const fix = (time, point) => ({ ...point, recordedAt: at(time).toISOString() });
const stored = ({ trip }) =>
  db.countBy(VehiclePositionEntity, { tripId: trip.id });

test('a position reaches the trip’s riders and admins, and nobody else', async () => {
  const ride = await runningTrip(server);
  const [leaver] = await ride.addPassengers(1);
  await db.update(BookingEntity, leaver.booking.id, { status: 'cancelled' });
  const elsewhere = await createSite(server);
  const people = [
    ride.rider,
    ride.admin,
    ride.manager,
    leaver,
    elsewhere.admin,
    elsewhere.rider,
  ];
  const sockets = await Promise.all(people.map(server.listen));

  const progress = await ride.post({
    ...fix('05:00', north(0)),
    heading: 90,
    speed: -1,
  });
  expect(progress.position).toEqual({
    ...fix('05:00', north(0)),
    heading: 90,
    speed: null,
  });

  const heard = () =>
    sockets.map(({ events }) =>
      events.filter(({ data }) => data?.position).map(({ data }) => data)
    );
  await expect.poll(heard).toEqual([[progress], [progress], [], [], [], []]);
  const reads = await Promise.all(
    people.map(who => call(who, trackingApi.progress, { params: ride.params }))
  );
  expect(reads.map(({ status }) => status)).toEqual([
    200, 200, 403, 403, 404, 404,
  ]);
});

test('sharing stops with the trip, and for a driver who was replaced', async () => {
  const ride = await runningTrip(server);
  await ride.reportAt('05:01', north(0));
  const input = { params: ride.params, body: fix('05:01:10', north(0.1)) };
  const relief = await ride.addUser('driver');

  await db.update(TripEntity, ride.trip.id, { driverId: relief.id });
  expect((await call(ride.driver, trackingApi.report, input)).status).toBe(404);
  await db.update(TripEntity, ride.trip.id, { driverId: ride.driver.id });

  await ride.end();
  expect((await call(ride.driver, trackingApi.report, input)).status).toBe(409);
  expect(await ride.watch()).toMatchObject({
    position: null,
    lastSeenAt: null,
  });
  expect(await stored(ride)).toBe(1);
});

test('a rider whose trip was cancelled can still read that it was', async () => {
  const site = await createSite(server);
  const trip = await site.addTrip(at('05:10'), { status: 'cancelled' });
  await site.addBooking(trip, site.rider, { status: 'cancelled' });

  expect(
    await server.ok(site.rider, trackingApi.progress, {
      params: { id: trip.id },
    })
  ).toMatchObject({ status: 'cancelled', position: null });
});

test('fixes from long after the last stop are dropped, though End was forgotten', async () => {
  const ride = await runningTrip(server);
  await ride.reportAt('05:10', ride.stops[0]);
  await ride.reportAt('05:55', ride.stops[4]);
  await ride.reportAt('06:05', ride.stops[4]);
  const { position } = await ride.reportAt('06:05:10', north(10));

  expect(position.recordedAt).toBe(at('06:05').toISOString());
  expect(await stored(ride)).toBe(3);
});

test('a standing bus whose receiver reports every 20 s never goes stale', async () => {
  const ride = await runningTrip(server);
  for (let second = 0; second <= 180; second += 10) {
    clock.set(at(`05:00:${second}`));
    const { stops } = await ride.post(
      fix(`05:00:${second - (second % 20)}`, north(0))
    );
    expect(stops[2].estimatedAt).not.toBeNull();
  }
  expect(await stored(ride)).toBe(10);
});

test('after a fix dated next year, the marker follows three good ones and goes stale 60 s later', async () => {
  const ride = await runningTrip(server);
  const { position } = await ride.post({
    ...north(1),
    recordedAt: '2028-01-12T04:00:00Z',
  });
  expect(position).toBeNull();
  for (const step of [1, 2, 3]) {
    const progress = await ride.reportAt(`05:10:${step}0`, north(step / 20));
    expect(progress.position).toMatchObject(north(step / 20));
  }

  clock.set(at('05:11:30'));
  expect((await ride.watch()).stops[2].estimatedAt).not.toBeNull();
  clock.set(at('05:11:31'));
  const stale = await ride.watch();
  expect(stale).toMatchObject({
    position: north(0.15),
    lastSeenAt: at('05:10:30').toISOString(),
  });
  expect(stale.stops.filter(stop => stop.estimatedAt)).toEqual([]);
});

test('a late fix and one at 0,0 leave the marker and the estimates alone', async () => {
  const ride = await runningTrip(server);
  const first = await ride.reportAt('05:20:30', north(0));

  expect(await ride.post(fix('05:20:10', north(1)))).toEqual(first);
  expect(await ride.post(fix('05:20:30', north(2)))).toEqual(first);
  expect(await ride.post(fix('05:20:40', { lat: 0, lng: 0 }))).toEqual(first);
  // The late one is kept for the trace.
  expect(await stored(ride)).toBe(2);
});

test('a clock 25 s ahead is allowed, and holds up neither the next fix nor “Last seen”', async () => {
  const ride = await runningTrip(server);
  expect(await ride.post(fix('05:00:25', north(0)))).toMatchObject({
    position: north(0),
    lastSeenAt: at('05:00').toISOString(),
  });
  expect((await ride.reportAt('05:00:10', north(0.1))).position).toMatchObject(
    north(0.1)
  );
});

test('a jump of tens of kilometres, or abroad, neither moves the marker nor blocks it', async () => {
  const ride = await runningTrip(server);
  const markerAfter = async (time, point) =>
    (await ride.reportAt(time, point)).position;
  await markerAfter('05:10', north(0));

  expect(await markerAfter('05:10:01', north(4))).toMatchObject(north(4));
  expect(await markerAfter('05:10:10', north(-20))).toMatchObject(north(4));
  for (const second of [20, 30, 40, 50, 60])
    expect(await markerAfter(`05:10:${second}`, LISBON)).toMatchObject(
      north(4)
    );
  expect(await markerAfter('05:11:10', north(5))).toMatchObject(north(5));
  expect(await stored(ride)).toBe(3);
});

test.each([
  ['abroad', LISBON],
  ['in the next town', north(-40)],
])('a first fix %s doesn’t hold up the second', async (_where, wrong) => {
  const ride = await runningTrip(server);
  await ride.reportAt('05:10', wrong);
  expect((await ride.reportAt('05:10:10', north(0))).position).toMatchObject(
    north(0)
  );
});

test('a bus that really is far from a first fix on the route shows up in 30 s', async () => {
  const ride = await runningTrip(server);
  await ride.reportAt('05:00', ride.stops[4]);
  for (const second of [10, 20, 30, 40])
    await ride.reportAt(`05:00:${second}`, north(-30));

  expect((await ride.watch()).position).toMatchObject(north(-30));
});

test('reports that arrive together lose no fix, and the newest is the marker', async () => {
  const ride = await runningTrip(server);
  clock.set(at('05:12'));
  const fixes = Array.from({ length: 12 }, (_, step) =>
    fix(`05:10:${step * 10}`, north(step / 10))
  );
  await Promise.all([
    ...fixes.slice(6).map(ride.post),
    ride.post(fixes.slice(0, 6).reverse()),
  ]);

  expect((await ride.watch()).position).toMatchObject(fixes.at(-1));
  expect(await stored(ride)).toBe(12);
});

test.each([
  ['a latitude past the pole', fix('05:00', { lat: 91, lng: 10 })],
  ['no time', north(0)],
  ['501 fixes', Array(501).fill(fix('05:00', north(0)))],
])('a report with %s is refused', async (_what, body) => {
  const ride = await runningTrip(server);
  const { status } = await call(ride.driver, trackingApi.report, {
    params: ride.params,
    body,
  });
  expect(status).toBe(400);
  expect(await stored(ride)).toBe(0);
});

test('a jump along a long leg of the route is believed', async () => {
  const { driver, addRoute, addTrip } = await createSite(server);
  const route = await addRoute('Coast line', 'to_work', [
    { name: 'Harbour', ...north(0), offsetMin: 0 },
    { name: 'Plant', ...north(40), offsetMin: 45 },
  ]);
  const params = { id: (await addTrip(at('05:10'), { route })).id };
  clock.set(at('05:10:01'));
  await server.ok(driver, boardingApi.start, { params });

  const body = [fix('05:10:00', north(0)), fix('05:10:01', north(20))];
  const { position } = await server.ok(driver, trackingApi.report, {
    params,
    body,
  });
  expect(position).toMatchObject(north(20));
});
