// Rostered seats follow people, shifts and trips as those change.

import { settingsApi } from '@shiftline/shared/contracts/admin/settings';
import {
  closuresApi,
  timetablesApi,
} from '@shiftline/shared/contracts/admin/timetables';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { meApi } from '@shiftline/shared/contracts/me';
import { ownRosterApi } from '@shiftline/shared/contracts/roster';
import { adminShiftsApi } from '@shiftline/shared/contracts/shifts';
import { DAY_MS } from '@shiftline/shared/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { sweepRosters } from '../../src/services/roster/followChanges';
import { extendTimetables } from '../../src/services/timetables/extendTimetables';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { iso } from '../trips/desk';
import { MONDAY, openPlant } from './plant';

const server = await startTestServer();

let plant;
beforeEach(async () => {
  plant = await openPlant(server, 1);
});

async function passDays(days: number) {
  server.clock.advance(days * DAY_MS);
  await extendTimetables(server.ctx);
  await sweepRosters(server.ctx);
}
const addTrip = (time: string) =>
  plant.ok(adminTripsApi.create, {
    ...plant.crew,
    departAt: iso(`${MONDAY} ${time}`),
  });

test('days past the horizon are booked in silence, and their gaps told together', async () => {
  const other = await plant.addRider();
  await plant.roster('NNN', plant.rider, '2027-02-10');
  server.clock.advance(1000);
  await plant.roster('NNN', other, '2027-02-10');
  expect(await plant.statesOf()).toEqual(Array(6).fill('later'));

  for (let day = 0; day < 4; day++) await passDays(1);
  expect(await plant.seatsOf()).toHaveLength(6);
  expect(await plant.noticesOf()).toHaveLength(1);
  expect(await plant.noticesOf(other)).toHaveLength(1);

  await passDays(18);
  await passDays(1);
  const notices = await plant.noticesOf(other);
  expect(notices).toHaveLength(2);
  expect(notices[0].body).toContain(
    'Wed to Fri: Night. No seats: the bus is full'
  );
});

test('seats follow a home stop, and then a new route', async () => {
  const rider = await plant.addRider({ homeStopId: null });
  await plant.roster('E', rider);
  expect(await plant.statesOf(rider)).toEqual(['no_stop', 'no_stop']);
  for (const [index, pickup] of [
    [1, 'Mon 05:09'],
    [3, 'Mon 05:27'],
  ]) {
    await server.ok(rider, meApi.saveHome, {
      body: { homeStopId: plant.toWork.stops[index].id },
    });
    expect(await plant.seatsOf(rider)).toEqual([pickup, 'Mon 14:15']);
  }
  expect((await plant.bookingsOf(rider))[1].destinationName).toBe(
    'Canal Bridge'
  );

  const route = await plant.addRoute('South line', 'to_work');
  await plant.addTrip(berlin(`${MONDAY} 05:05`), { route });
  await plant.ok(usersApi.assign, { userIds: [rider.id], routeId: route.id });
  expect(await plant.seatsOf(rider)).toEqual(['Mon 05:32']);
  expect((await plant.noticesOf(rider))[0].body).toContain(
    'No seat home: no bus runs then'
  );
});

test('a rider can turn rostered seats off and on, and is never left at work', async () => {
  const choose = booksRosteredShifts =>
    server.ok(plant.rider, ownRosterApi.update, {
      body: { booksRosteredShifts },
    });
  await plant.roster('EE');
  server.clock.set(berlin(`${MONDAY} 04:50`));
  await choose(false);
  await plant.roster('EEE');
  expect(await plant.seatsOf()).toEqual(['Mon 05:18', 'Mon 14:15']);
  expect(await plant.noticesOf()).toHaveLength(1);
  await choose(true);
  expect(await plant.seatsOf()).toHaveLength(6);
});

test('seats follow a shift’s new hours, and outlast its removal', async () => {
  await plant.roster('E');
  const shift = { id: plant.duties.E.shiftId };
  await plant.ok(
    adminShiftsApi.update,
    { name: 'Early', startTime: '06:00', endTime: '15:00' },
    shift
  );
  expect(await plant.seatsOf()).toEqual(['Mon 05:18']);
  const timetable = plant.timetables['14:15'];
  await plant.ok(
    timetablesApi.update,
    { ...timetable, departTime: '15:10' },
    timetable
  );
  expect(await plant.seatsOf()).toEqual(['Mon 05:18', 'Mon 15:10']);

  await plant.ok(adminShiftsApi.remove, undefined, shift);
  expect((await server.ok(plant.rider, ownRosterApi.get)).days).toMatchObject([
    {
      duty: { kind: 'hours', endTime: '15:00' },
      legs: [{ state: 'booked' }, { state: 'booked' }],
    },
  ]);
});

test('a bus retimed out of the shift is kept until another serves it', async () => {
  await plant.roster('E');
  await plant.ok(
    adminTripsApi.update,
    { departAt: iso(`${MONDAY} 05:20`) },
    await plant.tripAt(`${MONDAY} 05:00`)
  );
  expect(await plant.statesOf()).toEqual(['mistimed', 'booked']);
  expect(await plant.seatsOf()).toEqual(['Mon 05:38', 'Mon 14:15']);
  await addTrip('04:50');
  expect(await plant.seatsOf()).toEqual(['Mon 05:08', 'Mon 14:15']);
});

test('riders of a cancelled trip get the shift’s next bus', async () => {
  await plant.roster('E');
  await addTrip('05:10');
  expect((await plant.seatsOf())[0]).toBe('Mon 05:18');
  await plant.ok(
    adminTripsApi.cancel,
    undefined,
    await plant.tripAt(`${MONDAY} 05:00`)
  );
  expect((await plant.seatsOf())[0]).toBe('Mon 05:28');
});

test('a closure tells once, and lifting it brings the seats back', async () => {
  await plant.roster('N');
  const closure = await plant.ok(closuresApi.create, {
    name: 'Holiday',
    fromDate: MONDAY,
    untilDate: MONDAY,
  });
  expect(await plant.statesOf()).toEqual(['trip_cancelled', 'trip_cancelled']);
  await plant.ok(closuresApi.remove, undefined, closure);
  expect(await plant.seatsOf()).toEqual(['Mon 21:18', 'Tue 06:15']);
  expect((await plant.noticesOf()).map(({ kind }) => kind)).toEqual([
    'trip_assigned',
    'trip_cancelled',
    'trip_assigned',
  ]);
});

async function startTrip(time: string) {
  const params = await plant.tripAt(`${MONDAY} ${time}`);
  server.clock.set(params.departAt);
  await server.ok(plant.driver, boardingApi.start, { params });
  return params;
}

test('a trip that is cut short leaves a gap, or its rider gets the next bus', async () => {
  await plant.roster('E');
  await addTrip('05:10');
  const body = { cutShort: true };
  await plant.ok(boardingApi.end, body, await startTrip('05:00'));
  expect((await plant.seatsOf())[0]).toBe('Mon 05:28');
  await plant.ok(boardingApi.end, body, await startTrip('05:10'));
  expect(await plant.statesOf()).toEqual(['trip_cancelled', 'booked']);
});

test('a seat that a driver moved by mistake and put back is still the roster’s', async () => {
  await plant.roster('L');
  const params = await startTrip('05:00');
  const { bookingId } = await server.ok(plant.driver, boardingApi.letOn, {
    params,
    body: { riderId: plant.rider.id },
  });
  await server.ok(plant.driver, boardingApi.setAttendance, {
    params: { ...params, bookingId },
    body: { onBoard: false },
  });
  expect(await plant.statesOf()).toEqual(['booked', 'booked']);
});

test('the settings can’t give a night’s bus home to the next day', async () => {
  const { body } = await plant.call(settingsApi.update, {
    nightShiftEndsBy: '06:00',
  });
  expect(body.fields.nightShiftEndsBy).toMatch(/after 07:30.* Night /);
  expect((await plant.ok(settingsApi.get)).nightShiftEndsBy).toBe('12:00');

  await plant.ok(settingsApi.update, { nightShiftEndsBy: '07:31' });
  expect((await plant.tripAt('2027-01-19 06:15')).shiftDate).toBe(MONDAY);
});
