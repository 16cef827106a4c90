// A timetable that changes from a date, and trips that were changed by hand.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import {
  closuresApi,
  timetablesApi as timetables,
} from '@shiftline/shared/contracts/admin/timetables';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { coverageOverTime } from '@shiftline/shared/rules/shiftCoverage';
import { localTime } from '@shiftline/shared/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { extendTimetables } from '../../src/services/timetables/extendTimetables';
import { MONDAY, openPlant } from '../roster/plant';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { iso } from '../trips/desk';
import { openPlanner } from './planner';

const server = await startTestServer();

let desk, daily, tripOn, timetable;
beforeEach(async () => {
  ({ desk, daily, tripOn } = await openPlanner(server));
  timetable = await desk.ok(timetables.create, daily);
});

const edit = change =>
  desk.ok(timetables.update, { ...daily, ...change }, timetable);
const preview = (change, scope?) =>
  desk.ok(timetables.preview, {
    id: timetable.id,
    fields: { ...daily, ...change },
    ...scope,
  });
const timesOn = (...days: string[]) =>
  Promise.all(
    days.map(async day =>
      localTime((await tripOn(`2027-${day}`)).departAt, 'Europe/Berlin')
    )
  );
const activity = async (search: string) =>
  (await desk.ok(activityApi.list, { search })).items.map(one => one.summary);

test('earlier trips stay, later riders follow, and undoing it keeps their seats', async () => {
  const friday = await desk.addBooking(
    await tripOn('2027-01-15'),
    desk.manager
  );
  const monday = await desk.addBooking(await tripOn(MONDAY));
  expect(
    await preview({ departTime: '05:30' }, { applyFrom: MONDAY })
  ).toMatchObject({
    dates: { fromDate: MONDAY, untilDate: '2027-02-09' },
    seats: { kept: 0, moved: 1, lost: 0 },
    changed: 23,
  });

  const change = { departTime: '05:30', applyFrom: MONDAY };
  await edit(change);
  expect(await edit(change)).toMatchObject({
    departTime: '05:10',
    changes: [change],
  });
  expect((await desk.seatNow(friday)).pickupAt).toEqual(friday.pickupAt);
  expect((await desk.seatNow(monday)).pickupAt).toEqual(
    berlin(`${MONDAY} 05:48`)
  );
  expect(await desk.toldTo(desk.manager)).toEqual([]);
  expect(await desk.toldTo(desk.rider)).toMatchObject([
    { kind: 'trip_changed' },
  ]);
  expect(await activity('changed')).toEqual([
    'Changed the timetable of North line to work at 05:10 from 18 Jan 2027: departure from 05:10 to 05:30. Seats: 0 kept, 1 moved',
  ]);

  expect(await edit({ applyFrom: MONDAY })).toEqual(timetable);
  expect(await desk.seatNow(monday)).toMatchObject({
    status: 'booked',
    pickupAt: monday.pickupAt,
  });
});

test('a change past the horizon shapes later trips, and becomes the present on its day', async () => {
  await edit({ departTime: '05:30', applyFrom: '2027-02-20' });
  server.clock.set(berlin('2027-02-01 03:00'));
  await extendTimetables(server.ctx);
  expect(await timesOn('02-19', '02-20')).toEqual(['05:10', '05:30']);

  server.clock.set(berlin('2027-02-20 00:01'));
  const present = [{ departTime: '05:30', changes: [] }];
  expect((await desk.ok(timetables.list)).items).toMatchObject(present);
  await extendTimetables(server.ctx);
  expect(
    (await desk.ok(timetables.list, { search: '05:30' })).items
  ).toMatchObject(present);
});

test('an edit of some fields keeps a planned change, and one that overrules it says so', async () => {
  const coach = await desk.addVehicle(60);
  await edit({ departTime: '05:30', applyFrom: MONDAY });
  const scope = { applyFrom: '2027-01-14', only: ['vehicleId'] };
  expect((await preview({ vehicleId: coach.id }, scope)).replaced).toEqual([]);
  await edit({ vehicleId: coach.id, ...scope });
  expect(await tripOn(MONDAY)).toMatchObject({
    departAt: berlin(`${MONDAY} 05:30`),
    capacity: 60,
  });

  const earlier = { departTime: '05:00' };
  expect((await preview(earlier, { only: ['departTime'] })).replaced).toEqual([
    MONDAY,
  ]);
  await edit({ ...earlier, only: ['departTime'] });
  expect(await timesOn('01-13', '01-18')).toEqual(['05:00', '05:00']);
  expect(await activity('replacing planned 18')).toHaveLength(1);
});

test('a bus that only a planned change uses can’t be removed', async () => {
  const coach = await desk.addVehicle(60);
  await edit({ vehicleId: coach.id, applyFrom: '2027-06-01' });
  const { body } = await desk.call(vehiclesApi.remove, undefined, coach);
  expect(body.message).toContain('1 timetable');
});

test('the review tells seats kept from seats lost, and names who loses one', async () => {
  await desk.addBooking(await tripOn('2027-01-15'), desk.manager);
  await desk.addBooking(await tripOn('2027-01-16'));
  const change = {
    weekdays: [1, 2, 3, 4, 5],
    vehicleId: (await desk.addVehicle(9)).id,
  };
  expect(await preview(change)).toMatchObject({
    seats: { kept: 1, moved: 0, lost: 1 },
    losing: ['Mei Tanaka'],
  });
  await edit(change);
  expect((await activity('changed'))[0]).toContain('1 lost by Mei Tanaka');
});

test('today’s trip is named when it can’t take the new time, and still gets the new driver', async () => {
  const { id: driverId } = await desk.addUser('driver');
  const change = { departTime: '02:30', driverId };
  expect((await preview(change)).tooLate).toEqual([iso('2027-01-12 05:10')]);
  await edit(change);
  expect(await tripOn('2027-01-12')).toMatchObject({
    departAt: berlin('2027-01-12 05:10'),
    driverId,
  });

  server.clock.set(berlin('2027-01-13 02:35'));
  expect((await preview({ departTime: '06:00', driverId })).tooLate).toEqual([
    iso('2027-01-13 02:30'),
  ]);
});

test('a driver set by hand stays, while the trip follows a new time and the removal', async () => {
  const [relief, successor] = [
    await desk.addUser('driver'),
    await desk.addUser('driver'),
  ];
  const { id } = await tripOn(MONDAY);
  await desk.ok(adminTripsApi.reassign, { tripIds: [id], driverId: relief.id });

  expect((await preview({ departTime: '05:30' })).untouched).toBe(0);
  const change = { departTime: '05:30', driverId: successor.id };
  expect((await preview(change)).untouched).toBe(1);
  await edit(change);
  expect(await tripOn(MONDAY)).toMatchObject({
    departAt: berlin(`${MONDAY} 05:30`),
    driverId: relief.id,
  });

  await desk.ok(timetables.remove, undefined, timetable);
  expect((await tripOn(MONDAY)).status).toBe('cancelled');
});

test('a date after the timetable’s end is refused', async () => {
  const ending = { ...daily, untilDate: '2027-01-15' };
  await edit(ending);
  const late = { ...ending, departTime: '05:30', applyFrom: MONDAY };
  const { body } = await desk.call(timetables.update, late, timetable);
  expect(Object.keys(body.fields)).toEqual(['applyFrom']);
});

test('rostered seats follow from the date', async () => {
  const plant = await openPlant(server);
  await plant.roster('EE');
  const early = plant.timetables['05:00'];
  const change = { departTime: '04:50', applyFrom: '2027-01-19' };
  await plant.ok(timetables.update, { ...early, ...change }, early);
  expect(await plant.seatsOf()).toEqual([
    'Mon 05:18',
    'Mon 14:15',
    'Tue 05:08',
    'Tue 14:15',
  ]);
  expect(await plant.noticesOf()).toHaveLength(2);
});

test('a trip that was moved off a closed day stays, until its weekday is dropped', async () => {
  const departAt = iso('2027-01-17 20:00');
  await desk.ok(adminTripsApi.update, { departAt }, await tripOn(MONDAY));
  const holiday = { name: 'Holiday', fromDate: MONDAY, untilDate: MONDAY };
  await desk.ok(closuresApi.create, holiday);
  await edit({ departTime: '05:30' });
  expect(await tripOn(MONDAY)).toMatchObject({
    status: 'scheduled',
    departAt: new Date(departAt),
  });
  await edit({ weekdays: [2, 3] });
  expect((await tripOn(MONDAY)).status).toBe('cancelled');
});

test('the search and the shifts’ coverage know of a planned change', async () => {
  const ines = await desk.addUser('driver', { fullName: 'Ines Duarte' });
  await edit({ departTime: '05:30', driverId: ines.id, applyFrom: MONDAY });
  for (const [search, total] of Object.entries({
    'ines 05:30': 1,
    tomas: 1,
    '05:40': 0,
  }))
    expect(await desk.ok(timetables.list, { search })).toMatchObject({ total });

  const [{ routes }] = (await desk.ok(timetables.lines)).items;
  const early = { startTime: '06:00', endTime: '14:00' };
  expect(coverageOverTime(routes, early, '2027-01-12')[0]).toMatchObject([
    { times: ['05:10'], isGap: false },
    { fromDate: MONDAY, times: [], isGap: true },
  ]);
});

test('a script retimes from a date and closes a stop, with only the promised fields', async () => {
  const seats = [];
  for (const day of [17, 18, 19, 20])
    seats.push(await desk.addBooking(await tripOn(`2027-01-${day}`)));
  await desk.ok(
    { method: 'put', path: `/admin/timetables/${timetable.id}` },
    { ...daily, departTime: '05:30', applyFrom: '2027-01-18' }
  );
  const closure = {
    stopId: desk.toWork.stops[2].id,
    replacementStopId: desk.toWork.stops[3].id,
    fromDate: '2027-01-19',
    untilDate: '2027-01-19',
  };
  expect(
    await desk.ok({ method: 'post', path: '/admin/stop-closures' }, closure)
  ).toMatchObject({ ...closure, id: expect.any(String) });
  const pickups = (await Promise.all(seats.map(desk.seatNow))).map(seat =>
    localTime(seat.pickupAt, 'Europe/Berlin')
  );
  expect(pickups).toEqual(['05:28', '05:48', '05:57', '05:48']);
});
