// Creating, pairing, listing and removing routes.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { meApi } from '@shiftline/shared/contracts/me';
import { expect, test } from 'vitest';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { at } from '../support/at';

const { ctx, call, ok } = await startTestServer();

const EAST = {
  name: 'East line',
  direction: 'to_work',
  stops: [
    { name: 'Foundry Road', lat: 52.1, lng: 10.3, offsetMin: 0 },
    { name: 'Old Mill', lat: 52.1, lng: 10.2, offsetMin: 10 },
    { name: 'Main gate', lat: 52.1, lng: 10.07, offsetMin: 35 },
  ],
};
const withStop = (index, fields) => ({
  ...EAST,
  stops: EAST.stops.with(index, { ...EAST.stops[index], ...fields }),
});
const outline = ({ stops }) =>
  stops.map(stop => [stop.seq, stop.name, stop.offsetMin, stop.atWorkplace]);

test('a route and its return make a pair with mirrored stops', async () => {
  const { admin } = await createSite(ctx);
  const route = await ok(admin, adminRoutesApi.create, {
    body: withStop(1, { meetingPoint: 'North side' }),
  });
  expect(outline(route)).toEqual([
    [1, 'Foundry Road', 0, false],
    [2, 'Old Mill', 10, false],
    [3, 'Main gate', 35, true],
  ]);

  const back = await ok(admin, adminRoutesApi.createReturn, at(route));
  expect(back).toMatchObject({
    name: 'East line',
    direction: 'to_home',
    pairedRouteId: route.id,
  });
  expect(outline(back)).toEqual([
    [1, 'Main gate', 0, true],
    [2, 'Old Mill', 25, false],
    [3, 'Foundry Road', 35, false],
  ]);
  expect(back.stops[1].meetingPoint).toBeNull();
  expect(await ok(admin, adminRoutesApi.get, at(route))).toMatchObject({
    pairedRouteId: back.id,
  });
});

test('a double click makes one return route', async () => {
  const { admin } = await createSite(ctx);
  const route = await ok(admin, adminRoutesApi.create, { body: EAST });
  const replies = await Promise.all(
    [1, 2, 3].map(() => call(admin, adminRoutesApi.createReturn, at(route)))
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test('a faulty route is refused beside its field, and nothing is kept', async () => {
  const { admin, toWork, toHome } = await createSite(ctx);
  const faults = [
    ['name', { ...EAST, name: ' NORTH line ' }],
    ['stops', { ...EAST, stops: EAST.stops.slice(0, 1) }],
    ['stops', { ...EAST, stops: Array(61).fill(EAST.stops[0]) }],
    ['stops.2.offsetMin', withStop(2, { offsetMin: 9 })],
    ['stops.1.name', withStop(1, { name: 'foundry road' })],
    ['stops.0.lat', withStop(0, { lat: 91 })],
    ['pairedRouteId', { ...EAST, pairedRouteId: toWork.id }],
    ['pairedRouteId', { ...EAST, pairedRouteId: toHome.id }],
  ];
  for (const [field, body] of faults) {
    const reply = await call(admin, adminRoutesApi.create, { body });
    expect(Object.keys(reply.body.fields)).toEqual([field]);
  }
  expect((await ok(admin, adminRoutesApi.list)).total).toBe(2);
});

test('the list counts riders and coming trips, and is searched by stop', async () => {
  const { admin, addTrip } = await createSite(ctx);
  await ok(admin, adminRoutesApi.create, { body: EAST });
  await addTrip(berlin('2027-01-13 05:00'));
  await addTrip(berlin('2027-01-11 05:00'));
  const list = async query =>
    (await ok(admin, adminRoutesApi.list, { query })).items;

  expect(await list({})).toMatchObject([
    { name: 'East line', riderCount: 0, durationMin: 35 },
    { direction: 'to_work', riderCount: 2, comingTrips: 1 },
    { direction: 'to_home', riderCount: 2, comingTrips: 0 },
  ]);
  expect(await list({ search: 'foundry' })).toMatchObject([
    { name: 'East line' },
  ]);
  expect(await list({ search: 'north home' })).toMatchObject([
    { direction: 'to_home' },
  ]);
  for (const sort of ['durationMin', 'riderCount', 'comingTrips'])
    expect((await list({ sort, order: 'desc' }))[0].name).toBe('North line');
});

test('an unused route is deleted, and its riders keep its pair', async () => {
  const { admin, rider, toWork, toHome } = await createSite(ctx);
  expect(await ok(admin, adminRoutesApi.remove, at(toWork))).toEqual({
    outcome: 'deleted',
  });
  expect(await ok(rider, meApi.get)).toMatchObject({
    routeId: toHome.id,
    homeStopId: toHome.stops[2].id,
  });

  await ok(admin, adminRoutesApi.remove, at(toHome));
  expect(await ok(rider, meApi.get)).toMatchObject({
    routeId: null,
    homeStopId: null,
  });
});

test('a used route is archived once its trips are over, and can come back', async () => {
  const { admin, toWork, addTrip } = await createSite(ctx);
  const trip = await addTrip(berlin('2027-01-13 05:00'));
  const early = await call(admin, adminRoutesApi.remove, at(toWork));
  expect(early.body.message).toMatch(
    'North line to work still has 1 coming trip'
  );

  await ok(admin, adminTripsApi.cancel, at(trip));
  expect(await ok(admin, adminRoutesApi.remove, at(toWork))).toEqual({
    outcome: 'archived',
  });
  const shelf = await ok(admin, adminRoutesApi.list, {
    query: { status: 'archived' },
  });
  expect(shelf.items).toMatchObject([{ id: toWork.id, pairedRouteId: null }]);

  const namesake = await ok(admin, adminRoutesApi.create, {
    body: { ...EAST, name: 'North line' },
  });
  expect((await call(admin, adminRoutesApi.restore, at(toWork))).status).toBe(
    409
  );
  await ok(admin, adminRoutesApi.remove, at(namesake));
  expect((await ok(admin, adminRoutesApi.restore, at(toWork))).archived).toBe(
    false
  );
});

test('of removing a route and adding a trip to it, only one succeeds', async () => {
  const { admin, vehicle, driver, addRoute } = await createSite(ctx);
  for (let round = 0; round < 5; round++) {
    const route = await addRoute(`Line ${round}`, 'to_work');
    const body = {
      routeId: route.id,
      vehicleId: vehicle.id,
      driverId: driver.id,
      departAt: berlin('2027-01-13 05:00'),
    };
    const replies = await Promise.all([
      call(admin, adminRoutesApi.remove, at(route)),
      call(admin, adminTripsApi.create, { body }),
    ]);
    expect(replies.filter(({ status }) => status < 300)).toHaveLength(1);
  }
});

test('another organisation’s routes and stops don’t exist', async () => {
  const { admin, toWork } = await createSite(ctx);
  const other = await createSite(ctx);
  const { list, pairs, create, ...byId } = adminRoutesApi;
  const stolen = { ...EAST.stops[0], id: other.toWork.stops[0].id };
  const replies = await Promise.all([
    ...Object.values(byId).map(endpoint =>
      call(admin, endpoint, at(other.toWork))
    ),
    call(admin, create, { body: { ...EAST, pairedRouteId: other.toHome.id } }),
    call(admin, byId.update, {
      ...at(toWork),
      body: { stops: EAST.stops.with(0, stolen) },
    }),
  ]);
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([404]));
  expect((await ok(admin, list)).total).toBe(2);
  expect((await ok(admin, pairs)).total).toBe(1);
});
