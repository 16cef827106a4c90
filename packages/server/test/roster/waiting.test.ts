// Rostered riders whose bus is full.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { rosterApi } from '@shiftline/shared/contracts/admin/roster';
import { closuresApi } from '@shiftline/shared/contracts/admin/timetables';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { ownRosterApi } from '@shiftline/shared/contracts/roster';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { beforeEach, expect, test } from 'vitest';
import { idsOf } from '../../src/lib/collections';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { MONDAY, openPlant } from './plant';

const server = await startTestServer();
let plant, waiter;

const waitsOf = async (rider = waiter) =>
  (await server.ok(rider, waitlistApi.list)).items;

beforeEach(async () => {
  plant = await openPlant(server, 1);
  waiter = await plant.addRider();
  await plant.roster('E');
  await plant.roster('E', waiter);
});

test('they wait, to work only until 8 hours before pickup, and are told so', async () => {
  expect(await waitsOf()).toMatchObject([
    { place: 1, until: berlin('2027-01-17 21:18').toISOString() },
    { place: 1, until: berlin('2027-01-18 13:45').toISOString() },
  ]);
  expect((await plant.noticesOf(waiter))[0].body).toContain(
    'you are on its waiting list'
  );
});

test('seats that the roster releases go to them before a newcomer, and stay the roster’s', async () => {
  const newcomer = await plant.addRider();
  await plant.apply([
    ...plant.daysOf(newcomer, 'E'),
    ...plant.daysOf(plant.rider, '-'),
  ]);
  expect(await plant.seatsOf(waiter)).toEqual(['Mon 05:18', 'Mon 14:15']);
  expect(await waitsOf(newcomer)).toHaveLength(2);
  const { gaps } = await server.ok(plant.admin, rosterApi.summary, {
    query: { from: MONDAY },
  });
  expect(gaps).toMatchObject([{ reason: 'full', people: 1 }]);

  await plant.roster('L', waiter);
  expect(await plant.seatsOf(waiter)).toEqual(['Mon 13:18', 'Mon 22:15']);
  expect(await plant.seatsOf(newcomer)).toEqual(['Mon 05:18', 'Mon 14:15']);
});

test('a closure tells of all their waits at once', async () => {
  const dates = { fromDate: MONDAY, untilDate: MONDAY };
  await plant.ok(closuresApi.create, { ...dates, name: 'Works holiday' });
  await server.runJobs();
  expect(await waitsOf()).toEqual([]);
  const told = (await plant.noticesOf(waiter)).filter(n => n.payload.wait);
  expect(told).toMatchObject([
    { body: expect.stringMatching(/05:18\nAlso: Mon 18 Jan at 14:15/) },
  ]);
});

test('they can choose to wait longer before booking opens', async () => {
  await plant.roster('E', plant.rider, '2027-01-25');
  await plant.roster('E', waiter, '2027-01-25');
  const { tripId, stopId } = (await waitsOf())[2];
  const body = { tripId, stopId };
  expect(await server.ok(waiter, waitlistApi.join, { body })).toMatchObject({
    place: 1,
    until: berlin('2027-01-25 04:30').toISOString(),
  });
  const { body: refusal } = await server.call(plant.manager, waitlistApi.join, {
    body,
  });
  expect(refusal.code).toBe('not_open_yet');
});

test('a day off ends the waits', async () => {
  await plant.roster('-', waiter);
  expect(await waitsOf()).toEqual([]);
});

test('the same roster again leaves a rider off a list that they left', async () => {
  await server.ok(waiter, waitlistApi.leave, { params: (await waitsOf())[0] });
  await plant.roster('E', waiter);
  const { days } = await server.ok(waiter, ownRosterApi.get);
  expect(days[0].legs.map(({ waiting }) => waiting)).toEqual([undefined, true]);
});

const lastTold = async () => (await plant.noticesOf(waiter))[0].body;

test('they hear when a day off ends their waits', async () => {
  await plant.roster('-', waiter);
  expect(await lastTold()).toContain('Mon: No bus needed');
});

test('they hear when a lifted closure puts them back in line', async () => {
  const dates = { fromDate: MONDAY, untilDate: MONDAY };
  const closure = await plant.ok(closuresApi.create, {
    ...dates,
    name: 'Holiday',
  });
  server.clock.advance(1000);
  await plant.roster('-', waiter);
  await plant.roster('E', waiter);
  await plant.ok(closuresApi.remove, undefined, closure);
  expect(await waitsOf()).toHaveLength(2);
  expect(await lastTold()).toContain('you are on its waiting list');
});

test('their waits follow them to another full line and back, and they hear of it', async () => {
  const route = await plant.addRoute('South line', 'to_work');
  const south = await plant.addTrip(berlin(`${MONDAY} 05:05`), {
    route,
    capacity: 1,
  });
  await plant.addBooking(south, plant.manager);
  const assign = ({ id }) =>
    plant.ok(usersApi.assign, { userIds: [waiter.id], routeId: id });

  await assign(route);
  expect(await waitsOf()).toMatchObject([{ tripId: south.id }]);
  expect(await lastTold()).toContain('No seat home: no bus runs then');
  await assign(plant.toWork);
  expect(await waitsOf()).toHaveLength(2);
});

test('once the wait has ended, the roster doesn’t book them in their sleep', async () => {
  server.clock.set(berlin('2027-01-17 23:00'));
  await server.runJobs();
  await plant.roster('-');
  await plant.roster('E', waiter);
  expect(await plant.seatsOf(waiter)).toEqual(['Mon 14:15']);
});

test('a taxi takes the place of their leg, until it is called off', async () => {
  const { items } = await plant.ok(requestsApi.approveTeam, {
    riderIds: [plant.rider.id, waiter.id],
    date: MONDAY,
    direction: 'to_home',
    desiredTime: '16:00',
    reason: 'Rush order',
  });
  await plant.ok(adminRequestsApi.taxi, {
    requestIds: idsOf(items),
    note: 'At the gate',
  });
  await plant.roster('E', waiter);
  expect(await plant.statesOf()).toEqual(['booked', 'extra_trip']);
  expect(await plant.statesOf(waiter)).toEqual(['full', 'extra_trip']);
  expect(
    (await plant.ok(rosterApi.summary, { from: MONDAY })).gaps
  ).toMatchObject([{ legs: 1 }]);

  await server.ok(plant.rider, requestsApi.withdraw, {
    params: items.find(({ riderId }) => riderId === plant.rider.id),
  });
  expect(await plant.seatsOf()).toEqual(['Mon 05:18', 'Mon 14:15']);
});

test('a leaver hears nothing of a gap that was still to be told', async () => {
  for (const rider of [plant.rider, waiter]) {
    await plant.roster('E', rider, '2027-02-10');
    server.clock.advance(1000);
  }
  server.clock.set(berlin('2027-01-15 03:00'));
  await server.runJobs();
  await plant.ok(usersApi.update, { active: false }, waiter);
  const told = await plant.noticesOf(waiter);
  server.clock.set(berlin('2027-02-04 03:00'));
  await server.runJobs();
  expect(await plant.noticesOf(waiter)).toEqual(told);
});

test('a rider whose seat went to them through a driver’s mistake waits in turn', async () => {
  await plant.roster('N');
  await plant.roster('N', waiter);
  const params = await plant.tripAt(`${MONDAY} 05:00`);
  server.clock.set(params.departAt);
  await server.ok(plant.driver, boardingApi.start, { params });
  const { bookingId } = await server.ok(plant.driver, boardingApi.letOn, {
    params,
    body: { riderId: plant.rider.id },
  });
  await server.ok(plant.driver, boardingApi.setAttendance, {
    params: { ...params, bookingId },
    body: { onBoard: false },
  });
  expect(await plant.seatsOf(waiter)).toEqual(['Mon 21:18']);
  expect(await waitsOf(plant.rider)).toHaveLength(1);
  expect((await plant.ok(rosterApi.summary, { from: MONDAY })).gaps).toEqual([
    { reason: 'full', legs: 2, people: 2 },
  ]);
});

test('a closure that takes several steps still tells of their waits once', async () => {
  for (const rider of [plant.rider, waiter])
    await plant.roster('E', rider, '2027-02-05');
  const dates = { fromDate: MONDAY, untilDate: '2027-02-05' };
  await plant.ok(closuresApi.create, { ...dates, name: 'Shutdown' });
  const told = (await plant.noticesOf(waiter)).filter(n => n.payload.wait);
  expect(told.map(({ payload }) => payload.wait.laterPickups.length)).toEqual([
    3,
  ]);
});

test('a seat that they win is at the home stop that they have by then', async () => {
  await plant.ok(
    usersApi.update,
    { homeStopId: plant.toWork.stops[1].id },
    waiter
  );
  await plant.roster('-');
  expect(await plant.seatsOf(waiter)).toEqual(['Mon 05:09', 'Mon 14:15']);
});
