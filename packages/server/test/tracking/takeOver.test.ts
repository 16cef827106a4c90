// Only one sign-in is the bus: spare phones, relief drivers and admins' starts.

import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { expect, test } from 'vitest';
import { RouteModelEntity } from '../../src/db/entities/RouteModel';
import { VehiclePositionEntity } from '../../src/db/entities/VehiclePosition';
import { learnFromFinishedTrips } from '../../src/services/tracking/learnFromTrips';
import { at } from '../support/runningTrip';
import { createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { ok, clock, db } = server;

async function dueTrip() {
  const site = await createSite(server);
  const trip = await site.addTrip(at('05:10'));
  await site.addBooking(trip);
  const params = { id: trip.id };
  clock.set(at('05:10'));

  async function phoneOf(driver) {
    const signIn = await db.save('sign_ins', {
      orgId: driver.orgId,
      userId: driver.id,
      lastUsedAt: clock.now(),
    });
    const who = { ...driver, signInId: signIn.id };
    /** One fix every ten seconds. */
    function report(...points) {
      const body = points.map(({ lat, lng }) => {
        clock.advance(10_000);
        return { lat, lng, recordedAt: clock.now() };
      });
      return ok(who, trackingApi.report, { params, body });
    }
    return {
      report,
      /** Between two stops, by their indexes. */
      drive(from: number, to: number) {
        const [a, b] = [trip.stops[from], trip.stops[to]];
        return report(
          ...Array.from({ length: 31 }, (_, step) => ({
            lat: a.lat + ((b.lat - a.lat) * step) / 30,
            lng: a.lng + ((b.lng - a.lng) * step) / 30,
          }))
        );
      },
      start: () => ok(who, boardingApi.start, { params }),
      sharing: async () => (await ok(who, tripsApi.get, { params })).sharing,
    };
  }
  const giveTo = ({ id }) =>
    ok(site.admin, adminTripsApi.update, { params, body: { driverId: id } });
  const watch = () => ok(site.rider, trackingApi.progress, { params });
  return { ...site, trip, stops: trip.stops, params, phoneOf, giveTo, watch };
}

const marks = ({ stops }) =>
  stops.map(stop => (stop.passed ? 'x' : stop.arrivedAt ? '@' : '-')).join('');

test('positions count only from the sign-in that last called start', async () => {
  const { driver, trip, stops, phoneOf } = await dueTrip();
  const [first, spare] = [await phoneOf(driver), await phoneOf(driver)];
  await first.start();
  expect(await spare.report(stops[4])).toMatchObject({
    ignored: true,
    position: null,
  });
  expect(await db.countBy(VehiclePositionEntity, { tripId: trip.id })).toBe(0);
  expect(await spare.sharing()).toBe('other_phone');

  expect((await spare.start()).sharing).toBe('this_phone');
  expect((await first.report(stops[4])).ignored).toBe(true);
  expect(marks(await spare.report(stops[0]))).toBe('@----');
});

test('a trip that an admin started takes one of two sign-ins that report at once', async () => {
  const { admin, driver, params, stops, phoneOf } = await dueTrip();
  await ok(admin, boardingApi.start, { params });
  const phones = [await phoneOf(driver), await phoneOf(driver)];
  expect(await phones[0].sharing()).toBe('no_phone');
  const replies = await Promise.all(phones.map(one => one.report(stops[0])));
  expect(replies.filter(({ ignored }) => ignored)).toHaveLength(1);

  await ok(admin, boardingApi.start, { params });
  const loser = phones[replies.findIndex(({ ignored }) => ignored)];
  expect((await loser.report(stops[0])).ignored).toBe(true);
});

test('a relief bus counts from Take over, passes no stop on its way, and teaches no road', async () => {
  const site = await dueTrip();
  const first = await site.phoneOf(site.driver);
  await first.start();
  await first.drive(0, 1);
  const driver = await site.addUser('driver');
  const relief = await site.phoneOf(driver);
  await site.giveTo(driver);
  expect(await relief.sharing()).toBe('awaits_take_over');
  expect(await relief.report(site.stops[4])).toMatchObject({
    ignored: true,
    relief: 'awaited',
    position: { lat: site.stops[1].lat },
    stops: { 2: { estimatedAt: null } },
  });

  await relief.start();
  await relief.start();
  expect((await site.watch()).relief).toBe('on_its_way');
  await relief.drive(4, 3);
  const coming = await relief.drive(3, 2);
  expect([marks(coming), coming.relief]).toEqual(['x----', 'on_its_way']);
  expect(coming.stops[2].estimatedAt).not.toBeNull();
  const there = await relief.drive(2, 1);
  expect([marks(there), there.relief]).toEqual(['x@---', undefined]);
  for (const stop of [1, 2, 3]) await relief.drive(stop, stop + 1);
  const live = await site.watch();
  expect(marks(live)).toBe('xxxx@');

  await ok(driver, boardingApi.end, { params: site.params, body: {} });
  await learnFromFinishedTrips(server.ctx);
  const arrivals = ({ stops }) => stops.map(({ arrivedAt }) => arrivedAt);
  expect(arrivals(await site.watch())).toEqual(arrivals(live));
  const { model } = await db.findOneByOrFail(RouteModelEntity, {
    routeId: site.trip.routeId,
  });
  expect(Object.keys(model)).toHaveLength(1);
});

test('a trip that is given back needs the tap, and is no relief bus', async () => {
  const site = await dueTrip();
  const phone = await site.phoneOf(site.driver);
  await phone.start();
  await site.giveTo(await site.addUser('driver'));
  await site.giveTo(site.driver);
  expect((await phone.report(site.stops[0])).ignored).toBe(true);
  await phone.start();
  expect((await site.watch()).relief).toBeUndefined();
});
