// Closing a stop for some days, and what follows for seats, riders and drivers.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { stopClosuresApi } from '@shiftline/shared/contracts/admin/stopClosures';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { expect, test } from 'vitest';
import { ActivityEntity } from '../../src/db/entities/Activity';
import { BookingEntity } from '../../src/db/entities/Booking';
import { runningTrip } from '../support/runningTrip';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { roadworks } from './roadworks';

const server = await startTestServer();
const { db, ok, call } = server;
const stored = ({ id }) => db.findOneBy(BookingEntity, { id });
const open = async () => roadworks(server, await createSite(server));

test('a closure moves the seats of its dates both ways, and tells everyone once', async () => {
  const site = await open();
  const { admin, rider, manager, driver, market, canal, toHome } = site;
  const neighbour = await site.addUser('rider', { homeStopId: market.id });
  const out = await site.addTrip(berlin('2027-01-13 05:00'));
  const back = await site.addTrip(berlin('2027-01-14 23:50'), {
    route: toHome,
  });
  const seats = [
    await site.addBooking(out),
    await site.addBooking(back, rider, { dropOffStopId: toHome.stops[2].id }),
    await site.addBooking(await site.addTrip(berlin('2027-01-15 00:10'))),
  ];
  await site.addBooking(out, manager, { stop: site.mill });

  const body = { ...site.closure, idempotencyKey: 'once' };
  expect(await ok(admin, stopClosuresApi.preview, { body })).toMatchObject({
    seats: { kept: 1, moved: 2, lost: 0 },
    riders: { people: 2 },
    stops: [{ direction: 'to_work' }, { direction: 'to_home' }],
  });
  expect(await site.close(body)).toEqual(await site.close(body));

  expect(await Promise.all(seats.map(stored))).toMatchObject([
    { stopId: canal.id, pickupAt: berlin('2027-01-13 05:27') },
    { destinationName: 'Canal Bridge', dropOffStopId: toHome.stops[1].id },
    { stopId: market.id },
  ]);
  expect((await ok(rider, meApi.get)).homeStopId).toBe(market.id);
  const why =
    'Market Square is closed from Wed 13 Jan to Thu 14 Jan (Roadworks)';
  for (const person of [rider, neighbour, driver])
    expect(await site.textsOf(person)).toEqual([expect.stringContaining(why)]);
  expect(await site.textsOf(manager)).toEqual([]);
  expect(await db.findBy(ActivityEntity, { actorId: admin.id })).toMatchObject([
    {
      summary:
        'Closed Market Square on North line in both directions (13 Jan 2027 to 14 Jan 2027), with Canal Bridge in its place. Seats: 1 kept, 2 moved',
    },
  ]);
});

test('ending it early takes back only the seats that it moved', async () => {
  const site = await open();
  const { admin, rider, manager, market, canal } = site;
  const neighbour = await site.addUser('rider', { homeStopId: market.id });
  const first = await site.addTrip(berlin('2027-01-13 05:00'));
  const second = await site.addTrip(berlin('2027-01-14 05:00'));
  const moved = await site.addBooking(first);
  const params = await site.close();
  const book = (who, { id: stopId }) =>
    ok(who, bookingsApi.create, { body: { tripId: second.id, stopId } });
  const diverted = await book(rider, market);
  expect(diverted).toMatchObject({ stopId: canal.id, usualStopId: market.id });
  expect(await book(rider, market)).toEqual(diverted);
  const chosen = await book(manager, canal);
  const stops = async () =>
    (await Promise.all([moved, diverted, chosen].map(stored))).map(
      ({ stopName }) => stopName
    );

  const body = { untilDate: '2027-01-13' };
  await ok(admin, stopClosuresApi.update, { params, body });
  expect(await stops()).toEqual([canal.name, market.name, canal.name]);
  await ok(admin, stopClosuresApi.remove, { params });
  expect(await stops()).toEqual([market.name, market.name, canal.name]);
  expect(await stored(moved)).toEqual(moved);
  expect((await site.textsOf(neighbour))[0]).toMatch('has been lifted');
  expect((await ok(admin, stopClosuresApi.list)).items).toEqual([]);
});

test('a temporary meeting point keeps the stop, and moves its pin', async () => {
  const site = await open();
  await site.addBooking(await site.addTrip(berlin('2027-01-13 05:00')));
  const place = { meetingPoint: 'By the church', lat: 52.041, lng: 10.032 };
  await site.close({ replacementStopId: null, ...place });

  expect((await ok(site.rider, bookingsApi.list)).items).toMatchObject([
    { stopId: site.market.id, meetingPoint: 'By the church', stopLat: 52.041 },
  ]);
  expect(await site.textsOf(site.rider)).toEqual([
    expect.stringContaining('Your stop has moved'),
  ]);
});

test('a trip that is added or moved follows the closures of its date', async () => {
  const site = await open();
  await site.close();
  const trip = await ok(site.admin, adminTripsApi.create, {
    body: {
      routeId: site.toWork.id,
      vehicleId: site.vehicle.id,
      driverId: site.driver.id,
      departAt: berlin('2027-01-14 05:00'),
    },
  });
  const seat = await ok(site.rider, bookingsApi.create, {
    body: { tripId: trip.id, stopId: site.market.id },
  });
  expect(seat.stopName).toBe('Canal Bridge');

  await ok(site.admin, adminTripsApi.update, {
    params: trip,
    body: { departAt: berlin('2027-01-15 05:00') },
  });
  expect(await stored(seat)).toMatchObject({
    stopId: site.market.id,
    pickupAt: berlin('2027-01-15 05:18'),
  });
});

test('a journey from the closed stop to its replacement is lost, and said to be', async () => {
  const site = await open();
  const trip = await site.addTrip(berlin('2027-01-13 05:00'));
  const ends = { stopId: site.market.id, dropOffStopId: site.canal.id };
  const seat = await site.addBooking(trip, site.rider, ends);
  expect(
    await ok(site.admin, stopClosuresApi.preview, { body: site.closure })
  ).toMatchObject({ seats: { lost: 1 }, losing: ['Mei Tanaka'] });
  await site.close();

  expect((await stored(seat)).status).toBe('cancelled');
  expect(await site.textsOf(site.rider)).toEqual([
    expect.stringMatching(/seat was cancelled.*Market Square is closed/s),
  ]);
  const again = await call(site.rider, bookingsApi.create, {
    body: { tripId: trip.id, ...ends },
  });
  expect(again.body.code).toBe('stop_closed');
});

test('a running bus skips a stop only while it and its replacement are ahead', async () => {
  const site = roadworks(server, await runningTrip(server));
  const { admin, mill, market, canal, params } = site;
  await site.reportAt('05:10', site.stops[0]);
  await site.reportAt('05:19', mill);
  await site.reportAt('05:19:10', mill);
  const today = { ...site.closure, fromDate: '2027-01-12' };
  const behind = { body: { ...today, replacementStopId: site.stops[0].id } };
  expect(await ok(admin, stopClosuresApi.preview, behind)).toMatchObject({
    seats: { moved: 0 },
    busesUnchanged: 1,
  });

  const closure = await site.close(today);
  const { stops } = await site.watch();
  expect(stops.map(({ stopId }) => stopId)).not.toContain(market.id);
  expect(stops[2]).toMatchObject({
    stopId: canal.id,
    estimatedAt: expect.any(String),
  });
  expect(await site.passengers()).toMatchObject([{ stopId: canal.id }]);
  expect((await site.textsOf(site.driver))[0]).toMatch('No stop at Market');

  await ok(admin, stopClosuresApi.remove, { params: closure });
  expect((await ok(admin, trackingApi.progress, { params })).stops).toEqual(
    stops
  );
});

test('closures that would contradict each other or the route are refused', async () => {
  const site = await open();
  const { admin, mill, market, canal, toWork } = site;
  await site.close();
  const refusalOf = async fields =>
    (
      await call(admin, stopClosuresApi.create, {
        body: { ...site.closure, ...fields },
      })
    ).body.message;
  const between = (from, to) =>
    refusalOf({ stopId: from.id, replacementStopId: to.id });

  expect(await between(market, mill)).toMatch('already closed');
  expect(await between(mill, market)).toMatch('already closed');
  expect(await between(canal, mill)).toMatch('stands in for Market Square');
  for (const unfit of [mill, toWork.stops[4], site.toHome.stops[1]])
    expect(await between(mill, unfit)).toMatch('Choose another stop');
  expect(await refusalOf({ replacementStopId: null })).toMatch('Give either');
  expect(
    await refusalOf({ fromDate: '2027-01-04', untilDate: '2027-01-11' })
  ).toMatch('today or a later day');
  const removal = await call(admin, adminRoutesApi.update, {
    params: toWork,
    body: { stops: toWork.stops.toSpliced(3, 1) },
  });
  expect(removal.body.message).toMatch('stands in for Market Square');
});

test.each(['closure', 'route edit'])(
  'a %s that waits for one trip holds up no booking on another',
  async kind => {
    const site = await open();
    const { admin, toWork } = site;
    const trips = [];
    for (let minute = 0; minute < 81; minute++)
      trips.push(
        await site.addTrip(new Date(+berlin('2027-01-13 05:00') + minute * 6e4))
      );
    let changing;
    await db.transaction(async other => {
      await other.query('SELECT FROM trips WHERE id = $1 FOR UPDATE', [
        trips.at(-1).id,
      ]);
      changing =
        kind === 'closure'
          ? site.close()
          : ok(admin, adminRoutesApi.update, {
              params: toWork,
              body: {
                stops: toWork.stops.with(2, { ...site.market, offsetMin: 27 }),
              },
            });
      await expect.poll(server.countWaiting, { timeout: 10_000 }).toBe(1);
      const seat = await ok(site.rider, bookingsApi.create, {
        body: { tripId: trips[0].id, stopId: site.market.id },
      });
      expect(seat.pickupAt).toBe(berlin('2027-01-13 05:27').toISOString());
    });
    await changing;
  }
);

test('the preview of a request names its closed stop, also with no bus yet', async () => {
  const site = await open();
  await site.close();
  const closuresOn = async (date: string, { id: stopId }) => {
    const query = { date, stopId, direction: 'to_home', desiredTime: '18:00' };
    return (await ok(site.rider, requestsApi.preview, { query })).closures;
  };
  const [, canal, market] = site.toHome.stops;

  expect(await closuresOn('2027-01-14', market)).toMatchObject([
    { stopName: 'Market Square', replacementName: 'Canal Bridge' },
  ]);
  expect(await closuresOn('2027-01-14', canal)).toBeUndefined();
  expect(await closuresOn('2027-01-15', market)).toBeUndefined();
});
