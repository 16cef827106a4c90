// The figures of a month's end: operators, departures, stops and no-shows.

import {
  exportsApi,
  reportsApi,
  TALLY_NAMES,
} from '@shiftline/shared/contracts/admin/reports';
import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { addMinutes } from '@shiftline/shared/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { openCsv } from '../sheets/files';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { iso, openDesk } from '../trips/desk';

const server = await startTestServer();
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const DECADE = { from: '2018-01-01', to: '2027-12-31' };

let desk;
beforeEach(async () => {
  desk = await openDesk(server);
});

const planned = (time: string, fields = {}) =>
  desk.addTrip(berlin(`2027-01-${time}`), {
    timetableDate: `2027-01-${time.slice(0, 2)}`,
    ...fields,
  });

/** `behind` holds the seconds that it was late at a stop, by the stop's number. */
async function ran(time: string, fields = {}, behind = {}) {
  const trip = await planned(time, { status: 'completed', ...fields });
  await server.db.insert(
    'trip_stop_times',
    trip.stops.map(({ id: stopId, seq, name: stopName, offsetMin }) => {
      const plannedAt = addMinutes(trip.departAt, offsetMin);
      const at = new Date(plannedAt.getTime() + 1000 * (behind[seq] ?? 0));
      const stop = { tripId: trip.id, orgId: trip.orgId, seq, stopId };
      return { ...stop, stopName, plannedAt, arrivedAt: at, leftAt: at };
    })
  );
  return trip;
}

async function fill(trip, riders: number, fields = {}) {
  for (let seat = 0; seat < riders; seat++)
    await desk.addBooking(trip, await desk.addUser('rider'), {
      status: 'attended',
      ...fields,
    });
  return trip;
}

const exported = async (name: string) =>
  openCsv(await desk.ok(exportsApi[name], { ...JANUARY, format: 'csv' }));

test('finished trips keep their operator, and coming ones follow their bus', async () => {
  const operators = async () =>
    (await desk.ok(reportsApi.trips, JANUARY)).items.map(trip => trip.operator);
  const rename = (operator: string) =>
    desk.ok(vehiclesApi.update, { operator }, desk.vehicle);
  await ran('04 05:00');
  await rename('Kestrel');
  const add = (day: number) =>
    desk.ok(adminTripsApi.create, {
      ...desk.crew,
      departAt: iso(`2027-01-${day} 05:00`),
    });
  await add(13);
  const last = await add(14);
  expect(await operators()).toEqual(['Kestrel', 'Kestrel', 'Kestrel']);

  await rename('Quayside');
  const hired = { plate: 'H 1', capacity: 9, operator: 'Hire & Co' };
  const { id: vehicleId } = await desk.ok(vehiclesApi.create, hired);
  await desk.ok(adminTripsApi.update, { vehicleId }, last);
  await desk.ok(vehiclesApi.update, { capacity: 30 }, desk.vehicle);
  expect(await operators()).toEqual(['Kestrel', 'Quayside', 'Hire & Co']);

  expect(await rename(' ')).toMatchObject({ operator: null });
  expect(await operators()).toEqual(['Kestrel', null, 'Hire & Co']);
});

test('each of an operator’s figures is the number of trips that it opens, and is exported', async () => {
  const kestrel = { operator: '=Kestrel' };
  const extra = { ...kestrel, timetableDate: null };
  const home = { ...kestrel, route: desk.toHome };
  await ran('04 05:00', kestrel, { 5: 300 });
  await ran('05 05:00', kestrel, { 5: 301 });
  await fill(await ran('06 05:00', kestrel, { 3: -61 }), 1);
  await fill(await ran('06 14:15', home, { 1: -60, 3: -200 }), 1);
  await ran('07 14:15', home, { 1: -61 });
  await ran('07 09:00', { ...extra, cutShort: true });
  await planned('08 09:00', { ...extra, status: 'cancelled' });
  await planned('08 05:00', kestrel);
  await planned('12 02:50', kestrel);
  await planned('12 02:40', { status: 'started' });

  const { operators, totals } = await desk.ok(reportsApi.get, JANUARY);
  expect(totals).toMatchObject({ timedTrips: 6, punctualTrips: 5 });
  expect(operators).toMatchObject([
    {
      ...kestrel,
      routeName: 'North line',
      planned: 7,
      extra: 2,
      run: 6,
      cancelled: 1,
      neverStarted: 1,
      toRun: 1,
      extraRun: 1,
      cutShort: 1,
      late: 1,
      leftEarly: 2,
    },
    { operator: null, planned: 1, run: 1, late: 0 },
  ]);
  // So long a range is read route by route.
  expect((await desk.ok(reportsApi.get, DECADE)).operators).toEqual(operators);

  for (const { operator, routeName, ...tally } of operators)
    for (const countedAs of TALLY_NAMES) {
      const { items, total } = await desk.ok(reportsApi.trips, {
        ...JANUARY,
        ...(operator ? { operator } : { withoutOperator: 'true' }),
        routeName,
        countedAs,
      });
      expect(total, countedAs).toBe(tally[countedAs]);
      for (const trip of items) expect(trip.countedAs).toContain(countedAs);
    }

  expect(await exported('operators')).toMatchObject([
    { Operator: "'=Kestrel", Planned: '7', Run: '6', 'Never started': '1' },
    { Operator: '', Line: 'North line', Run: '1' },
  ]);
  expect((await exported('trips'))[1]).toMatchObject({
    'Counted as': 'Planned, Run, Late',
  });
});

test('a departure’s buses count together, and its weekend goes by shift date', async () => {
  const small = { capacity: 2 };
  const full = await fill(await ran('04 05:00', small), 2);
  await fill(await ran('05 05:00', small), 2);
  await fill(await ran('05 05:00', small), 1);
  await fill(await ran('09 05:00', small), 1);
  const cancelled = await planned('10 05:00', { status: 'cancelled' });
  await fill(await ran('09 06:15', { ...small, route: desk.toHome }), 1);
  for (const [trip, status] of [
    [full, 'missed'],
    [full, 'missed'],
    [full, 'left'],
    [cancelled, 'missed'],
  ])
    await server.db.insert('waits', {
      orgId: trip.orgId,
      tripId: trip.id,
      riderId: (await desk.addUser('rider')).id,
      stopId: trip.stops[0].id,
      status,
    });

  expect((await desk.ok(reportsApi.get, JANUARY)).departures).toMatchObject([
    {
      time: '05:00',
      seats: 8,
      booked: 6,
      weekendSeats: 2,
      weekendBooked: 1,
      peakBooked: 3,
      peakSeats: 4,
      days: 3,
      daysFull: 1,
      leftWaiting: 2,
    },
    { time: '06:15', seats: 2, weekendSeats: 0 },
  ]);
  const opened = (choice: object) =>
    desk.ok(reportsApi.trips, { ...JANUARY, time: '05:00', ...choice });
  expect(await opened({ countedAs: 'leftWaiting' })).toMatchObject({
    items: [{ id: full.id, leftWaiting: 2 }],
  });
  expect(await opened({ page: 3, pageSize: 2 })).toMatchObject({
    items: [{ id: cancelled.id }],
    total: 5,
  });
});

test('boardings are counted by stop, and an unused pickup is listed', async () => {
  const trip = await fill(await ran('04 05:00'), 2);
  await fill(trip, 1, { stop: trip.stops[1] });
  await fill(trip, 1, { stop: trip.stops[0], status: 'no_show' });
  await fill(await ran('05 05:00'), 1);
  await planned('13 14:15', { route: desk.toHome });

  expect((await desk.ok(reportsApi.stops, JANUARY)).items).toMatchObject([
    { stopName: 'Market Square', boardings: 3, trips: 2 },
    { stopName: 'Mill Lane', boardings: 1 },
    { stopName: 'Canal Bridge', boardings: 0 },
    { stopId: trip.stops[0].id, boardings: 0 },
  ]);
});

test('most no-shows leaves out the excused, and agrees with the total', async () => {
  const { rider, manager } = desk;
  const miss = async (person, trip, fields = {}) =>
    desk.addBooking(await trip, person, { status: 'no_show', ...fields });
  await miss(rider, ran('04 05:00'));
  await miss(rider, ran('05 05:00'));
  await miss(rider, ran('06 05:00'), { status: 'attended' });
  await miss(manager, ran('07 05:00', {}, { 1: -120 }));
  await miss(manager, ran('08 05:00', {}, { 3: -120 }));
  await miss(manager, ran('09 05:00'), { excused: true });

  expect((await desk.ok(reportsApi.noShows, JANUARY)).items).toMatchObject([
    { riderId: rider.id, noShows: 2, attended: 1 },
    { riderId: manager.id, noShows: 1, attended: 0 },
  ]);
  expect((await desk.ok(reportsApi.get, JANUARY)).totals).toMatchObject({
    noShows: 5,
    excusedNoShows: 2,
  });
});

test('a line is one row of the invoice, whatever its routes are or were called', async () => {
  await ran('04 05:00');
  await ran('04 14:15', { route: desk.toHome });
  await planned('20 05:00');
  const routeName = 'Line 1';
  await desk.ok(adminRoutesApi.update, { name: routeName }, desk.toWork);
  expect((await desk.ok(reportsApi.get, JANUARY)).operators).toMatchObject([
    { routeName, planned: 3, run: 2 },
  ]);
  const { items } = await desk.ok(reportsApi.trips, { ...JANUARY, routeName });
  expect(items.map(trip => trip.routeName)).toEqual([
    'North line',
    'North line',
    'Line 1',
  ]);
});

test('a bus that never came isn’t turned into the office’s cancellation by tidying up', async () => {
  const trips = [
    await planned('11 05:00'),
    await planned('12 02:45'),
    await planned('12 05:00'),
  ];
  await desk.ok(adminTripsApi.cancelMany, {
    tripIds: trips.map(({ id }) => id),
  });
  expect(await desk.ok(reportsApi.get, JANUARY)).toMatchObject({
    totals: { cancelledTrips: 3 },
    operators: [{ neverStarted: 2, cancelled: 1 }],
  });
});
