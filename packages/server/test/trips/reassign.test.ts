// Giving many trips to another driver in one call.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { addDays } from '@shiftline/shared/rules/time';
import { expect, test } from 'vitest';
import { TripEntity } from '../../src/db/entities/Trip';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { openDesk } from './desk';

const server = await startTestServer();

test('each driver hears once, and riders only of a trip within 24 hours', async () => {
  const desk = await openDesk(server);
  const relief = await desk.addUser('driver');
  const tripIds = [];
  for (let day = 0; day < 28; day++) {
    const trip = await desk.addTrip(
      berlin(`${addDays('2027-01-12', day)} 05:00`)
    );
    tripIds.push(trip.id);
    await desk.addBooking(trip);
    if (day > 0) await desk.addBooking(trip, desk.manager);
  }
  const reassign = () =>
    desk.ok(adminTripsApi.reassign, { tripIds, driverId: relief.id });

  expect(await reassign()).toEqual({ reassigned: 28 });
  expect(await reassign()).toEqual({ reassigned: 0 });

  const heardBy = async person =>
    (await desk.toldTo(person)).map(({ kind, payload }) => [
      kind,
      1 + payload.laterPickups.length,
    ]);
  expect(await heardBy(desk.driver)).toEqual([['trip_cancelled', 28]]);
  expect(await heardBy(relief)).toEqual([['trip_assigned', 28]]);
  expect(await heardBy(desk.rider)).toEqual([['trip_changed', 1]]);
  expect(await heardBy(desk.manager)).toEqual([]);
  expect((await desk.ok(activityApi.list)).total).toBe(1);
});

test('one trip that can’t change leaves all as they were', async () => {
  const desk = await openDesk(server);
  const relief = await desk.addUser('driver');
  const open = await desk.addTrip(berlin('2027-01-13 05:00'));
  const ended = await desk.addTrip(berlin('2027-01-11 05:00'), {
    status: 'completed',
  });

  const cancelled = await desk.addTrip(berlin('2027-01-14 05:00'), {
    status: 'cancelled',
  });

  const { body } = await desk.call(adminTripsApi.reassign, {
    tripIds: [open.id, ended.id, cancelled.id],
    driverId: relief.id,
  });

  expect(body.code).toBe('trip_over');
  expect(body.message.match(/\d+(?=\sJan)/g)).toEqual(['11', '14']);
  expect((await desk.tripNow(open)).driverId).toBe(desk.driver.id);
  expect(await desk.toldTo(relief)).toEqual([]);
});

test('a timetable’s preview counts only the riders who will be told', async () => {
  const desk = await openDesk(server);
  const { admin, toWork, driver, vehicle } = desk;
  const body = {
    routeId: toWork.id,
    driverId: driver.id,
    vehicleId: vehicle.id,
    departTime: '09:00',
    weekdays: [1, 2, 3, 4, 5],
    fromDate: '2027-01-12',
  };
  const { id } = await server.ok(admin, timetablesApi.create, { body });
  const tripOn = async timetableDate => ({
    ...(await server.db.findOneBy(TripEntity, {
      timetableId: id,
      timetableDate,
    })),
    stops: toWork.stops,
  });
  await desk.addBooking(await tripOn('2027-01-12'));
  await desk.addBooking(await tripOn('2027-01-14'), desk.manager);
  const preview = change =>
    server.ok(admin, timetablesApi.preview, {
      body: { id, fields: { ...body, ...change } },
    });

  const relief = await desk.addUser('driver');
  expect((await preview({ driverId: relief.id })).riders.people).toBe(1);
  expect((await preview({ departTime: '09:10' })).riders.people).toBe(2);
});

test('a driver who loses some trips to a colleague isn’t told that none of them runs', async () => {
  const desk = await openDesk(server);
  const fields = {
    ...desk.crew,
    departTime: '09:00',
    weekdays: [2, 3],
    fromDate: '2027-01-12',
  };
  const timetable = await desk.ok(timetablesApi.create, fields);
  const { id: driverId } = await desk.addUser('driver');
  await desk.ok(
    timetablesApi.update,
    { ...fields, weekdays: [3], driverId },
    timetable
  );

  const notices = await desk.toldTo(desk.driver);
  expect(notices.filter(({ kind }) => kind === 'trip_cancelled')).toMatchObject(
    [{ payload: { tripRuns: true } }]
  );
});
