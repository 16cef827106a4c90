// What admins see of their trips, and announcements.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import { announcementsApi } from '@shiftline/shared/contracts/admin/announcements';
import { todayApi } from '@shiftline/shared/contracts/admin/today';
import { adminTripsApi as trips } from '@shiftline/shared/contracts/admin/trips';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { conditionOf } from '@shiftline/shared/rules/tripCondition';
import { beforeEach, describe, expect, test } from 'vitest';
import { StopEntity } from '../../src/db/entities/Stop';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { openDesk } from './desk';

const server = await startTestServer();
const today = (time: string) => berlin(`2027-01-12 ${time}`);

let desk;
beforeEach(async () => {
  desk = await openDesk(server);
});

async function startTrip(departAt: Date) {
  const driver = await desk.addUser('driver');
  const trip = await desk.addTrip(departAt, { driverId: driver.id });
  const params = { id: trip.id };
  await server.ok(driver, boardingApi.start, { params });
  const reportFrom = ({ lat, lng }) =>
    server.ok(driver, trackingApi.report, {
      params,
      body: { lat, lng, recordedAt: server.clock.now() },
    });
  return { ...trip, reportFrom };
}

describe('Today', () => {
  test('tells late, on time, silent, not started and scheduled apart', async () => {
    const [depot] = desk.toWork.stops;
    server.clock.set(today('05:11'));
    const silent = await startTrip(today('05:00'));
    await silent.reportFrom(depot);
    await startTrip(today('05:05'));
    await desk.addTrip(today('05:10'));
    server.clock.set(today('05:20'));
    await (await startTrip(today('05:13'))).reportFrom(depot);
    await (await startTrip(today('05:30'))).reportFrom(depot);
    await startTrip(today('05:35'));
    await desk.addTrip(today('13:00'));

    await desk.addTrip(today('14:00'), { status: 'cancelled' });
    await desk.addTrip(berlin('2027-01-11 05:00'));
    await desk.addTrip(berlin('2027-01-13 05:00'));
    await (
      await openDesk(server)
    ).addTrip(today('05:00'), { status: 'started' });

    const board = await desk.ok(todayApi.get);
    const conditions = board.trips.map(trip =>
      conditionOf(
        trip,
        server.clock.now(),
        board.progress.find(({ tripId }) => tripId === trip.id)
      )
    );
    expect(conditions).toMatchObject([
      { kind: 'signal_lost', lastSeenAt: today('05:11').toISOString() },
      { kind: 'signal_lost', lastSeenAt: null },
      { kind: 'not_started' },
      { kind: 'late', minutes: 7 },
      { kind: 'on_time' },
      { kind: 'running' },
      { kind: 'scheduled' },
    ]);
    expect(board).toMatchObject({
      tripsToday: 7,
      neverRan: 1,
      lines: [{ id: desk.toWork.id }],
    });
  });

  test('looks across midnight in both directions', async () => {
    const before = await desk.addTrip(today('23:50'));
    const after = await desk.addTrip(berlin('2027-01-13 00:20'));

    for (const now of [today('23:45'), berlin('2027-01-13 00:05')]) {
      server.clock.set(now);
      expect((await desk.ok(todayApi.get)).trips).toMatchObject([
        { id: before.id },
        { id: after.id },
      ]);
    }
  });
});

test('the trip list is filtered by local date, searched, sorted and paged', async () => {
  const harbour = await desk.addRoute('Harbour line', 'to_work');
  const ines = await desk.addUser('driver', { fullName: 'Ines Duarte' });
  const all = [
    await desk.addTrip(today('00:30')),
    await desk.addTrip(today('05:00'), { route: harbour }),
    await desk.addTrip(today('23:30'), {
      driverId: ines.id,
      status: 'cancelled',
    }),
    await desk.addTrip(berlin('2027-01-13 00:30')),
  ];
  const listed = async query =>
    (await desk.ok(trips.list, query)).items.map(({ id }) =>
      all.findIndex(trip => trip.id === id)
    );

  expect(await listed({ from: '2027-01-12', to: '2027-01-12' })).toEqual([
    0, 1, 2,
  ]);
  const backwards = { from: '2027-01-13', to: '2027-01-12' };
  expect((await desk.call(trips.list, backwards)).status).toBe(400);
  expect(await listed({ routeId: harbour.id })).toEqual([1]);
  expect(await listed({ status: 'cancelled' })).toEqual([2]);
  expect(await listed({ status: 'not_started' })).toEqual([0]);
  expect(await listed({ search: 'north INES 4821' })).toEqual([2]);
  // Its driver has other routes too, and each word has to be of the same trip.
  expect(await listed({ search: 'harbour' })).toEqual([1]);
  expect(await listed({ search: 'harbour ines' })).toEqual([]);
  expect(await listed({ search: 'north', sort: 'plate' })).toEqual([0, 2, 3]);
  expect(await listed({ search: '%' })).toEqual([]);
  expect(await listed({ sort: 'routeName' })).toEqual([1, 0, 2, 3]);
  expect(await listed({ sort: 'routeName', pageSize: 2, page: 2 })).toEqual([
    2, 3,
  ]);
  expect(await listed({ sort: 'driverName', order: 'desc' })).toEqual([
    3, 1, 0, 2,
  ]);
  expect(await listed({ sort: 'status', pageSize: 1, page: 4 })).toEqual([2]);
  expect(await desk.ok(trips.list, { pageSize: 3, page: 2 })).toMatchObject({
    total: 4,
    items: [{ id: all[3].id }],
  });
  expect(await desk.ok(trips.list, { sort: 'plate', page: 9 })).toEqual({
    total: 4,
    items: [],
  });
});

test('pages join up across months, in every order', async () => {
  const routes = [desk.toWork, await desk.addRoute('Harbour line', 'to_work')];
  for (let day = 0; day < 70; day += 10)
    await desk.addTrip(new Date(Date.UTC(2027, 0, 2 + day)), {
      route: routes[(day % 3) % 2],
    });
  const ids = async query =>
    (await desk.ok(trips.list, query)).items.map(({ id }) => id);

  for (const sort of trips.list.query.shape.sort.unwrap().options) {
    const pages = await Promise.all(
      [1, 2, 3].map(page => ids({ sort, page, pageSize: 3 }))
    );
    expect(new Set(pages.flat()).size).toBe(7);
    expect(await ids({ sort, order: 'desc' })).toEqual(pages.flat().reverse());
  }
});

test('a trip’s page keeps its passengers and stop times after a route edit', async () => {
  server.clock.set(today('05:00'));
  const trip = await startTrip(today('05:00'));
  const [depot, mill] = trip.stops;
  await desk.addBooking(trip, desk.rider, { status: 'cancelled' });
  await desk.addBooking(trip, desk.rider, { status: 'attended' });
  await desk.addBooking(trip, desk.manager, { stop: mill });
  await trip.reportFrom(depot);
  server.clock.set(today('05:11'));
  await trip.reportFrom(mill);

  const atMill = {
    name: 'Mill Lane',
    scheduledAt: today('05:09').toISOString(),
    actualAt: expect.stringMatching(/T04:1[01]/),
  };
  expect((await desk.ok(trips.get, {}, trip)).stops[1]).toMatchObject(atMill);

  await desk.ok(boardingApi.end, {}, trip);
  await server.db.update(StopEntity, mill.id, {
    name: 'Mill Road',
    offsetMin: 5,
  });
  const record = await desk.ok(trips.get, {}, trip);
  expect(record.stops.slice(1, 3)).toMatchObject([atMill, { actualAt: null }]);
  expect(record).toMatchObject({
    onBoard: 1,
    passengers: [
      { fullName: 'Nadia Haddad', status: 'no_show' },
      { fullName: 'Mei Tanaka', status: 'attended' },
    ],
  });
});

describe('announcements', () => {
  test('reach a trip, a route pair with its guests, or everyone', async () => {
    const elsewhere = await desk.addRoute('Harbour line', 'to_work');
    const guest = await desk.addUser('rider', {
      routeId: elsewhere.id,
      fullName: 'Gus',
      noMailbox: true,
    });
    const stranger = await desk.addUser('rider', { routeId: elsewhere.id });
    await desk.addUser('rider', { active: false });
    const trip = await desk.addTrip(today('05:00'));
    await desk.addBooking(trip, guest);

    for (const [listeners, people] of [
      [{ to: 'trip', tripId: trip.id }, 1],
      [{ to: 'route', routeId: desk.toHome.id }, 3],
      [{ to: 'everyone' }, 5],
    ]) {
      const reach = { people, noMailbox: ['Gus'], toRing: [] };
      expect(await desk.ok(announcementsApi.reach, listeners)).toEqual(reach);
      expect(
        await desk.ok(announcementsApi.send, {
          ...listeners,
          message: ' Ice <b>ahead</b> ',
        })
      ).toEqual(reach);
      server.clock.advance(1000);
    }

    expect(await desk.toldTo(guest)).toHaveLength(3);
    expect(await desk.toldTo(stranger)).toMatchObject([
      {
        kind: 'announcement',
        payload: { message: 'Ice <b>ahead</b>', tripId: null },
      },
    ]);
    const activity = query => desk.ok(activityApi.list, query);
    expect((await activity({ search: 'petra ice' })).items[0].summary).toBe(
      'Announced to everyone: “Ice <b>ahead</b>”'
    );
    expect(await activity({ subjectId: trip.id })).toMatchObject({ total: 1 });
    expect(await activity({ subject: 'trip' })).toMatchObject({ total: 0 });
    expect(await activity({ from: '2027-01-13' })).toMatchObject({ total: 0 });
  });

  test('need a message and someone of your own organisation to hear it', async () => {
    const other = await openDesk(server);
    const foreign = await other.addTrip(today('05:00'));
    const empty = await desk.addTrip(today('05:00'));
    const send = async body =>
      (await desk.call(announcementsApi.send, { message: 'Ice', ...body }))
        .status;

    expect(await send({})).toBe(400);
    expect(await send({ to: 'everyone', message: 'x'.repeat(301) })).toBe(400);
    expect(await send({ to: 'trip', tripId: foreign.id })).toBe(404);
    expect(await send({ to: 'route', routeId: other.toWork.id })).toBe(404);
    expect(await send({ to: 'trip', tripId: empty.id })).toBe(409);
    expect(await desk.ok(activityApi.list)).toMatchObject({ total: 0 });
  });
});
