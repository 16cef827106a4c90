// What a phone reads: trips, history, the usual week and routes.

import { closuresApi } from '@shiftline/shared/contracts/admin/timetables';
import { weekApi } from '@shiftline/shared/contracts/week';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { routesApi } from '@shiftline/shared/contracts/routes';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { decodeLine } from '@shiftline/shared/rules/geo';
import { beforeEach, expect, test } from 'vitest';
import { berlin, createSite, type Site } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { call, ok, clock } = server;
let site: Site;

beforeEach(async () => {
  site = await createSite(server);
});

const idsOf = async (who, endpoint, query = {}) =>
  (await ok(who, endpoint, { query })).items.map(({ id }) => id);

test('each role lists its own trips, between local dates inclusive', async () => {
  const otherRoute = await site.addRoute('East line', 'to_work');
  const otherDriver = await site.addUser('driver');
  await site.addTrip(berlin('2027-01-12 23:59'));
  const out = await site.addTrip(berlin('2027-01-13 00:00'));
  const east = await site.addTrip(berlin('2027-01-13 05:00'), {
    route: otherRoute,
  });
  const back = await site.addTrip(berlin('2027-01-14 23:59'), {
    route: site.toHome,
    driverId: otherDriver.id,
  });
  await site.addTrip(berlin('2027-01-15 00:00'));
  const range = { from: '2027-01-13', to: '2027-01-14' };

  expect(await idsOf(site.rider, tripsApi.list, range)).toEqual([
    out.id,
    back.id,
  ]);
  expect(await idsOf(site.driver, tripsApi.list, range)).toEqual([
    out.id,
    east.id,
  ]);
  expect(await idsOf(site.admin, tripsApi.list, range)).toEqual([
    out.id,
    east.id,
    back.id,
  ]);
  expect(
    await idsOf(
      await site.addUser('rider', { routeId: null }),
      tripsApi.list,
      range
    )
  ).toEqual([]);

  const readEast = () =>
    call(site.rider, tripsApi.get, { params: { id: east.id } });
  expect((await readEast()).status).toBe(404);
  await site.addBooking(east);
  expect((await readEast()).status).toBe(200);
});

test.each([
  { from: '2027-01-14', to: '2027-01-13' },
  { from: '2027-01-01', to: '2028-01-01' },
  { from: '2027-02-30' },
])('the range %o is refused', async query => {
  expect((await call(site.rider, tripsApi.list, { query })).status).toBe(400);
});

test('history goes by the organisation’s month', async () => {
  const at = new Date('2027-03-31T22:30:00Z');
  const trip = await site.addTrip(at, { status: 'completed' });
  const ride = await site.addBooking(trip, site.rider, {
    stop: trip.stops[0],
    status: 'attended',
    checkedInAt: at,
  });
  const neverRan = await site.addBooking(
    await site.addTrip(berlin('2027-04-02 05:00'))
  );
  await site.addBooking(await site.addTrip(berlin('2027-04-06 05:00')));
  clock.set(berlin('2027-04-05 12:00'));

  expect(
    await idsOf(site.rider, bookingsApi.history, { month: '2027-03' })
  ).toEqual([]);
  expect(await idsOf(site.rider, bookingsApi.history)).toEqual([
    neverRan.id,
    ride.id,
  ]);
});

test('the usual week repeats last week’s departures and stops', async () => {
  const lastWeek = await site.addTrip(berlin('2027-01-06 13:00'), {
    status: 'completed',
  });
  await site.addBooking(lastWeek, site.rider, {
    status: 'attended',
    stop: lastWeek.stops[1],
  });
  await site.addTrip(berlin('2027-01-13 05:00'));
  const usual = await site.addTrip(berlin('2027-01-13 13:00'));
  await site.addTrip(berlin('2027-01-14 13:00'));

  expect((await ok(site.rider, bookingsApi.usualWeek)).items).toMatchObject([
    { trip: { id: usual.id }, stopId: usual.stops[1].id },
  ]);
});

test('a rider’s week starts from their past rides and the site’s closures', async () => {
  const lastWeek = await site.addTrip(berlin('2027-01-06 13:00'), {
    status: 'completed',
  });
  const { stopId } = await site.addBooking(lastWeek, site.rider, {
    status: 'attended',
  });
  const closures = ['2027-01-15', '2027-02-15'].map(date => ({
    name: 'Works holiday',
    fromDate: date,
    untilDate: date,
  }));
  for (const body of closures)
    await ok(site.admin, closuresApi.create, { body });

  expect(await ok(site.rider, weekApi.outlook)).toMatchObject({
    rotationWeeks: 1,
    usualRides: [{ departAt: berlin('2027-01-13 13:00').toISOString() }],
    lastStopId: stopId,
    closures: [closures[0]],
  });
});

test('a route’s line starts as straight lines through its stops', async () => {
  const route = await ok(site.driver, routesApi.get, {
    params: { id: site.toWork.id },
  });
  expect(decodeLine(route.polyline)).toEqual(
    site.toWork.stops.map(({ lat, lng }) => ({ lat, lng }))
  );
  expect(await idsOf(site.rider, meApi.routes)).toEqual([
    site.toWork.id,
    site.toHome.id,
  ]);
});

test('a home point proposes the nearest stop, and can be removed', async () => {
  const point = { homeLat: 52.021, homeLng: 10.011 };
  const [, millLane, , canalBridge] = site.toWork.stops;
  const save = body => call(site.rider, meApi.saveHome, { body });
  const elsewhere = await site.addRoute('East line', 'to_work');

  expect((await save(point)).body).toMatchObject({
    ...point,
    homeStopId: millLane.id,
  });
  expect(
    (await save({ ...point, homeStopId: canalBridge.id })).body.homeStopId
  ).toBe(canalBridge.id);
  expect(
    (await save({ ...point, homeStopId: elsewhere.stops[0].id })).status
  ).toBe(400);
  expect(await ok(site.rider, meApi.removeHome)).toMatchObject({
    homeLat: null,
    homeLng: null,
    homeStopId: canalBridge.id,
    transportAdmin: { fullName: 'Petra Lindqvist' },
  });
});

test('a home stop can be saved alone, but half a point can’t', async () => {
  const homeStopId = site.toWork.stops[1].id;
  const save = body => call(site.rider, meApi.saveHome, { body });

  expect((await save({ homeStopId })).body).toMatchObject({
    homeLat: null,
    homeStopId,
  });
  await save({ homeLat: 52.06, homeLng: 10.04 });
  expect((await save({ homeStopId })).body).toMatchObject({
    homeLat: 52.06,
    homeStopId,
  });
  for (const body of [{}, { homeLat: 52 }, { homeLng: 10, homeStopId }])
    expect((await save(body)).status).toBe(400);
});
