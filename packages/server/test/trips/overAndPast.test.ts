// When a trip is over, and what stays as it was from then on.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import { exportsApi } from '@shiftline/shared/contracts/admin/reports';
import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { adminTripsApi as trips } from '@shiftline/shared/contracts/admin/trips';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import {
  bookingsApi,
  bookingStatusSchema,
} from '@shiftline/shared/contracts/bookings';
import { roleSchema } from '@shiftline/shared/contracts/fields';
import { tripStatusSchema } from '@shiftline/shared/contracts/trips';
import { isActive, isActiveSql } from '@shiftline/shared/rules/bookings';
import {
  stopsOfTrip,
  stopsOfTripSql,
} from '@shiftline/shared/rules/closedStops';
import {
  isActivePassenger,
  isActivePassengerSql,
} from '@shiftline/shared/rules/roles';
import {
  dueToStart,
  dueToStartSql,
  hasStopped,
  hasStoppedSql,
} from '@shiftline/shared/rules/stranded';
import { addMinutes } from '@shiftline/shared/rules/time';
import { isTripOver, isTripOverSql } from '@shiftline/shared/rules/trips';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { IN_USE } from '../../src/db/filters';
import { stopsOfRouteSql } from '../../src/services/network/stops.sql';
import { berlin } from '../support/site';
import { START, startTestServer } from '../support/testServer';
import { openDesk } from './desk';

const server = await startTestServer();
let desk;
beforeEach(async () => {
  desk = await openDesk(server);
});

test('each rule says the same in SQL as in TypeScript', async () => {
  const row = fc.record({
    status: fc.constantFrom(...tripStatusSchema.options),
    seat: fc.constantFrom(...bookingStatusSchema.options),
    dueInMin: fc.oneof(
      fc.constantFrom(-61, -60, -59),
      fc.integer({ min: -4000, max: 400 })
    ),
    takesMin: fc.nat(360),
  });
  const agree = async ({ status, seat, dueInMin, takesMin }) => {
    const finishAt = addMinutes(START, dueInMin);
    const rows = await server.db.query(
      `SELECT ${isTripOverSql('t', '$1')} AS "isOver", ${isActiveSql('b')} AS "isActive"
       FROM (SELECT $2 AS status, $3::timestamptz AS "finishAt", $4::timestamptz AS "departAt") t,
         (SELECT $5 AS status) b`,
      [START, status, finishAt, addMinutes(finishAt, -takesMin), seat]
    );
    expect(rows).toEqual([
      {
        isOver: isTripOver({ status, finishAt }, START),
        isActive: isActive({ status: seat }),
      },
    ]);
  };
  await fc.assert(fc.asyncProperty(row, agree), { seed: 510, numRuns: 300 });

  const { id: routeId, stops } = desk.toWork;
  await server.db.update('stops', stops[1].id, { archivedAt: START });
  const inSql = await server.db.query(
    `SELECT id FROM ${stopsOfRouteSql('$1')} ORDER BY seq`,
    [routeId]
  );
  expect(inSql).toHaveLength(stops.length - 1);
  expect(
    await server.db.find('stops', {
      where: { routeId, ...IN_USE },
      order: { seq: 'ASC' },
    })
  ).toMatchObject(inSql);
});

test('so do the rules for a failed bus and for who rides', async () => {
  const row = fc.record({
    problem: fc.constantFrom(
      null,
      { kind: 'delayed' },
      { kind: 'broken_down' }
    ),
    cutShort: fc.boolean(),
    departAt: fc.constant(START),
    firstStopMin: fc.nat(30),
    role: fc.constantFrom(...roleSchema.options),
    active: fc.boolean(),
  });
  const agree = async fields => {
    const rows = await server.db.query(
      `SELECT ${hasStoppedSql('t')} IS TRUE AS stopped, ${dueToStartSql('t')} AS due,
         ${isActivePassengerSql('u')} AS rides
       FROM json_populate_record(NULL::trips, $1) t, json_populate_record(NULL::users, $1) u`,
      [JSON.stringify(fields)]
    );
    expect(rows).toEqual([
      {
        stopped: hasStopped(fields),
        due: dueToStart(fields),
        rides: isActivePassenger(fields),
      },
    ]);
  };
  await fc.assert(fc.asyncProperty(row, agree), { seed: 510 });
});

test('so does the rule for the stops that a trip serves', async () => {
  const { id: routeId, stops } = desk.toWork;
  const open = {
    replacementStopId: null,
    meetingPoint: null,
    lat: null,
    lng: null,
  };
  const closures = fc.dictionary(
    fc.constantFrom(...stops.map(({ id }) => id as string)),
    fc.constantFrom(
      { ...open, replacementStopId: stops[0].id },
      { ...open, meetingPoint: 'Across the road' },
      { ...open, meetingPoint: 'Car park', lat: 52.5, lng: 10.5 }
    )
  );
  const agree = async closedStops => {
    const rows = await server.db.query(
      `SELECT served.* FROM json_populate_record(NULL::trips, $1) t,
         LATERAL ${stopsOfTripSql('t')} ORDER BY seq`,
      [JSON.stringify({ routeId, closedStops })]
    );
    expect(stopsOfTrip(stops, { closedStops })).toMatchObject(rows);
  };
  await fc.assert(fc.asyncProperty(closures, agree), {
    seed: 510,
    numRuns: 30,
  });
});

test('a running trip isn’t over, however late it is', async () => {
  const departAt = berlin('2027-01-12 05:10');
  const trip = await desk.addTrip(departAt, {
    status: 'started',
    startedAt: departAt,
  });
  const { stopId } = await desk.addBooking(trip);
  server.clock.set(berlin('2027-01-12 07:00'));

  expect(
    (await desk.call(vehiclesApi.remove, undefined, desk.vehicle)).body.code
  ).toBe('in_use');
  const [first, ...others] = trip.stops.filter(({ id }) => id !== stopId);
  const edit = stop =>
    desk.call(adminRoutesApi.update, { stops: [stop, ...others] }, desk.toWork);
  expect((await edit(first)).body.code).toBe('stop_in_use');

  await edit({ ...first, replaces: [stopId] });
  expect(await desk.toldTo(desk.rider)).toMatchObject([
    { kind: 'trip_changed', payload: { stopName: first.name } },
  ]);
  await desk.ok(adminBookingsApi.create, {
    tripId: trip.id,
    stopId: first.id,
    riderId: desk.manager.id,
  });
});

test('nobody is told of a change to a trip that is past, unless it was moved there', async () => {
  const old = await desk.addTrip(berlin('2027-01-07 05:00'));
  const [released, kept] = await desk.seatRiders(old, 'Ana', 'Ben');
  const relief = await desk.addUser('driver');

  expect((await desk.ok(trips.reach, { tripIds: [old.id] })).people).toBe(0);
  await desk.ok(adminBookingsApi.release, { bookingIds: [released.id] });
  await desk.ok(trips.update, { driverId: relief.id }, old);
  await desk.ok(trips.cancel, undefined, old);
  expect((await desk.seatNow(kept)).status).toBe('cancelled');
  for (const person of [released.rider, kept.rider, desk.driver, relief])
    expect(await desk.toldTo(person)).toEqual([]);

  const coming = await desk.addTrip(berlin('2027-01-13 05:00'));
  await desk.addBooking(coming);
  await desk.ok(trips.update, { departAt: berlin('2027-01-03 05:00') }, coming);
  expect(await desk.toldTo(desk.rider)).toMatchObject([
    { kind: 'trip_changed' },
  ]);
});

test('a finished trip keeps its plate, route name and timetable', async () => {
  const timetable = await desk.ok(timetablesApi.create, {
    ...desk.crew,
    departTime: '05:00',
    weekdays: [2],
    fromDate: '2027-01-12',
  });
  const [past, coming] = (await desk.ok(trips.list)).items;
  await desk.addBooking(
    { ...(await desk.tripNow(past)), stops: desk.toWork.stops },
    desk.rider,
    { status: 'no_show' }
  );
  await server.db.update('trips', past.id, { status: 'completed' });
  server.clock.set(berlin('2027-01-13 12:00'));

  await desk.ok(vehiclesApi.update, { plate: 'NEW 1' }, desk.vehicle);
  await desk.ok(adminRoutesApi.update, { name: 'Line 9' }, desk.toWork);
  expect(await desk.ok(trips.get, {}, coming)).toMatchObject({
    plate: 'NEW 1',
    routeName: 'Line 9',
  });
  await desk.ok(timetablesApi.remove, undefined, timetable);
  await server.runJobs();

  const facts = { plate: 'KT 4821', routeName: desk.toWork.name };
  expect(await desk.ok(trips.get, {}, past)).toMatchObject({
    ...facts,
    timetableId: timetable.id,
  });
  expect((await desk.ok(trips.list, { search: '4821' })).items).toMatchObject([
    { id: past.id },
  ]);
  expect(
    (await server.ok(desk.rider, bookingsApi.history)).items
  ).toMatchObject([facts]);
  const day = { from: '2027-01-12', to: '2027-01-12', format: 'csv' };
  expect(String(await desk.ok(exportsApi.trips, day))).toContain(
    `${facts.routeName},To work,${facts.plate}`
  );

  expect((await desk.ok(timetablesApi.list)).total).toBe(0);
  expect((await desk.ok(trips.list, { status: 'scheduled' })).total).toBe(0);
  expect(await desk.ok(vehiclesApi.remove, undefined, desk.vehicle)).toEqual({
    outcome: 'archived',
  });
});

test('the activity record says when the server ended a forgotten trip', async () => {
  const departAt = berlin('2027-01-11 20:00');
  await desk.addTrip(departAt, { status: 'started', startedAt: departAt });
  await server.runJobs();
  const { items } = await desk.ok(activityApi.list, {
    search: 'shiftline',
    sort: 'actorName',
  });
  expect(items).toMatchObject([
    {
      actorName: 'Shiftline',
      summary: expect.stringMatching(/^Ended .* running for 6 hours$/),
    },
  ]);
});

test('archiving a route or a bus again changes nothing', async () => {
  await desk.addTrip(berlin('2027-01-07 05:00'), { status: 'completed' });
  for (let tap = 0; tap < 2; tap++)
    for (const [api, record] of [
      [vehiclesApi, desk.vehicle],
      [adminRoutesApi, desk.toWork],
    ])
      expect(await desk.ok(api.remove, undefined, record)).toEqual({
        outcome: 'archived',
      });
  expect((await desk.ok(activityApi.list)).total).toBe(2);
});
