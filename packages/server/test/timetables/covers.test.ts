// Covering a driver or a bus, for some dates or for good.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import { coversApi } from '@shiftline/shared/contracts/admin/covers';
import { timetablesApi as timetables } from '@shiftline/shared/contracts/admin/timetables';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { formatInZone } from '@shiftline/shared/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { extendTimetables } from '../../src/services/timetables/extendTimetables';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { openPlanner } from './planner';

const server = await startTestServer();

let desk, daily, tripOn, tripsWhere, timetable, relief, cover;
beforeEach(async () => {
  ({ desk, daily, tripOn, tripsWhere } = await openPlanner(server));
  timetable = await desk.ok(timetables.create, daily);
  relief = await desk.addUser('driver', { fullName: 'Ines Duarte' });
  cover = {
    kind: 'driver',
    coveredId: desk.driver.id,
    replacementId: relief.id,
    fromDate: '2027-01-14',
    untilDate: '2027-01-15',
  };
});

const FOR_GOOD = { fromDate: '2027-01-12', untilDate: null };

const drivenBy = async ({ id }) =>
  (await tripsWhere({ driverId: id, status: 'scheduled' })).map(trip =>
    formatInZone(trip.departAt, 'Europe/Berlin', 'D MMM HH:mm')
  );

test('a cover takes timetabled and single trips on its dates, and each driver hears once', async () => {
  await desk.addTrip(berlin('2027-01-15 09:00'));
  await desk.addTrip(berlin('2027-01-16 09:00'));
  await desk.addBooking(await tripOn('2027-01-14'));
  expect(await desk.ok(coversApi.preview, cover)).toMatchObject({
    changed: 3,
    seats: { kept: 1, moved: 0, lost: 0 },
    riders: { people: 0 },
  });

  expect((await desk.ok(coversApi.create, cover)).isNew).toBe(true);
  expect(await desk.ok(coversApi.create, cover)).toMatchObject({
    changed: 0,
    isNew: false,
  });
  expect(await drivenBy(relief)).toEqual([
    '14 Jan 05:10',
    '15 Jan 05:10',
    '15 Jan 09:00',
  ]);
  expect(await desk.toldTo(relief)).toMatchObject([{ kind: 'trip_assigned' }]);
  expect(
    (await desk.ok(activityApi.list, { search: 'Ines' })).items
  ).toMatchObject([
    {
      summary:
        'Put Ines Duarte in place of Tomas Berger for 14 Jan 2027 to 15 Jan 2027: 1 timetable and 3 coming trips',
    },
  ]);

  const later = { ...daily, departTime: '05:30', only: ['departTime'] };
  await desk.ok(timetables.update, later, timetable);
  expect(await drivenBy(relief)).toEqual([
    '14 Jan 05:30',
    '15 Jan 05:30',
    '15 Jan 09:00',
  ]);
  await desk.ok(timetables.remove, undefined, timetable);
  expect(await drivenBy(relief)).toEqual(['15 Jan 09:00']);
});

test('for good, a leaver keeps no timetable and no trip, not even one that is overdue', async () => {
  for (const departTime of ['09:00', '13:00', '21:00'])
    await desk.ok(timetables.create, { ...daily, departTime });
  await desk.ok(usersApi.update, { active: false }, desk.driver);
  server.clock.set(berlin('2027-01-12 05:15'));

  await desk.ok(coversApi.create, { ...cover, ...FOR_GOOD });
  expect(await drivenBy(relief)).toHaveLength(116);
  expect(await desk.ok(usersApi.commitments, {}, desk.driver)).toMatchObject({
    trips: [],
    timetables: 0,
  });
});

test('the options say who is free, also before the trips have been made', async () => {
  const busy = await desk.addUser('driver', { fullName: 'Abel Busy' });
  await desk.ok(timetables.create, {
    ...daily,
    driverId: busy.id,
    departTime: '05:40',
    weekdays: [4],
  });
  const evening = await desk.ok(timetables.create, {
    ...daily,
    departTime: '21:00',
  });
  const april = { ...cover, fromDate: '2027-04-01', untilDate: '2027-04-02' };

  for (const need of [cover, april])
    expect(await desk.ok(coversApi.options, need)).toMatchObject({
      work: [{ departTime: '05:10' }, { departTime: '21:00' }],
      trips: 4,
      standIns: [
        { name: 'Ines Duarte', clashes: 0 },
        { name: 'Abel Busy', clashes: 1 },
      ],
    });
  const evenings = { ...cover, exceptIds: [timetable.id] };
  expect(
    (await desk.ok(coversApi.options, evenings)).standIns[0]
  ).toMatchObject({ name: 'Abel Busy', clashes: 0 });

  await desk.ok(coversApi.create, { ...april, exceptIds: [evening.id] });
  server.clock.set(berlin('2027-03-20 03:00'));
  await extendTimetables(server.ctx);
  expect(await drivenBy(relief)).toEqual(['1 Apr 05:10', '2 Apr 05:10']);
});

test('a bus that is too small is refused by name, and a replaced one can be removed', async () => {
  await desk.seatRiders(await tripOn('2027-01-20'), 'Ana', 'Ben');
  const by = async (capacity: number) => ({
    ...FOR_GOOD,
    kind: 'vehicle',
    coveredId: desk.vehicle.id,
    replacementId: (await desk.addVehicle(capacity)).id,
  });

  expect((await desk.call(coversApi.create, await by(1))).body).toMatchObject({
    code: 'too_few_seats',
    message: expect.stringContaining('Ben'),
  });
  expect((await desk.ok(timetables.list)).items).toEqual([timetable]);

  await desk.ok(coversApi.create, await by(2));
  expect(await desk.ok(vehiclesApi.remove, undefined, desk.vehicle)).toEqual({
    outcome: 'deleted',
  });
});

test('riders book while a cover is under way, and a trip that they hold back is named', async () => {
  const van = await desk.addVehicle(1);
  const single = await desk.addTrip(berlin('2027-01-15 09:00'));
  const { id: tripId, stops } = await tripOn('2027-01-14');
  const byVan = {
    ...cover,
    kind: 'vehicle',
    coveredId: desk.vehicle.id,
    replacementId: van.id,
  };
  const seats = await desk.seatRiders(single, 'Ana', 'Ben');
  const setStatus = (db, status: string) =>
    db.update('bookings', seats[1].id, { status });
  await setStatus(server.db, 'cancelled');

  const { saving } = await server.db.transaction(async booking => {
    await setStatus(booking, 'booked');
    const saving = desk.call(coversApi.create, byVan);
    await expect.poll(server.countWaiting, { timeout: 10_000 }).toBe(1);
    expect(
      await server.ok(desk.rider, bookingsApi.create, {
        body: { tripId, stopId: stops[0].id },
      })
    ).toMatchObject({ plate: van.plate });
    return { saving };
  });
  expect((await saving).body).toMatchObject({
    code: 'partly_applied',
    message: expect.stringContaining('Fri 15 Jan 09:00'),
  });

  await setStatus(server.db, 'cancelled');
  await desk.ok(coversApi.create, byVan);
  expect((await desk.tripNow(single)).vehicleId).toBe(van.id);
});

test('a larger bus seats a waiting rider', async () => {
  const van = await desk.addTrip(berlin('2027-01-14 09:00'), { capacity: 1 });
  await desk.seatRiders(van, 'Ana');
  await server.ok(desk.rider, waitlistApi.join, {
    body: { tripId: van.id, stopId: van.stops[0].id },
  });

  await desk.ok(coversApi.create, {
    ...cover,
    kind: 'vehicle',
    coveredId: van.vehicleId,
    replacementId: desk.vehicle.id,
  });
  expect(await desk.tripNow(van)).toMatchObject({ seatsTaken: 2, waiting: 0 });
});

test('just after midnight, a cover doesn’t claim the trips that are due to be made', async () => {
  server.clock.set(berlin('2027-01-13 00:05'));
  expect(await desk.ok(coversApi.preview, cover)).toMatchObject({
    changed: 2,
    added: 0,
    dates: { fromDate: cover.fromDate, untilDate: cover.untilDate },
  });
});
