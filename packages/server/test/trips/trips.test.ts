// An admin adds and cancels trips, also while riders book.

import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import { adminTripsApi as trips } from '@shiftline/shared/contracts/admin/trips';
import { beforeEach, describe, expect, test } from 'vitest';
import { UserEntity } from '../../src/db/entities/User';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { iso, openDesk } from './desk';

const server = await startTestServer();
const EARLY = berlin('2027-01-13 05:00');

let desk;
beforeEach(async () => {
  desk = await openDesk(server);
});

describe('adding a trip', () => {
  test('takes its seats from the bus and tells the driver', async () => {
    const trip = await desk.ok(trips.create, { ...desk.crew, departAt: EARLY });

    expect(trip).toMatchObject({
      status: 'scheduled',
      seatsLeft: 40,
      shiftDate: '2027-01-13',
      finishAt: iso('2027-01-13 05:45'),
      driverName: 'Tomas Berger',
    });
    expect(await desk.toldTo(desk.driver)).toMatchObject([
      { kind: 'trip_assigned', payload: { tripId: trip.id } },
    ]);
  });

  test('a morning trip home serves the night before, unless told otherwise', async () => {
    const home = { ...desk.crew, routeId: desk.toHome.id, departAt: EARLY };
    const add = (shiftDate?) => desk.call(trips.create, { ...home, shiftDate });

    expect((await add()).body.shiftDate).toBe('2027-01-12');
    expect((await add('2027-01-13')).body.shiftDate).toBe('2027-01-13');
    expect((await add('2027-01-20')).body.fields).toHaveProperty('shiftDate');
  });

  test('signs its codes with a secret of its own', async () => {
    for (const departAt of [EARLY, berlin('2027-01-14 05:00')])
      await desk.ok(trips.create, { ...desk.crew, departAt });

    expect(
      await server.db.query(
        'SELECT DISTINCT "qrSecret" FROM trips WHERE "orgId" = $1',
        [desk.org.id]
      )
    ).toHaveLength(2);
  });

  test.each([
    ['routes', 'routeId'],
    ['vehicles', 'vehicleId'],
  ])('takes none of the archived %s', async (table, field) => {
    await server.db.update(table, desk.crew[field], { archivedAt: EARLY });
    const body = { ...desk.crew, departAt: EARLY };
    expect((await desk.call(trips.create, body)).status).toBe(404);
  });

  test('needs an active driver', async () => {
    const gone = await desk.addUser('driver', { active: false });
    for (const { id } of [gone, desk.rider]) {
      const { body } = await desk.call(trips.create, {
        ...desk.crew,
        driverId: id,
        departAt: EARLY,
      });
      expect(body.fields).toHaveProperty('driverId');
    }
  });

  test('points out a driver or bus that is needed elsewhere', async () => {
    const busy = await desk.addTrip(EARLY);
    const spareBus = await desk.addVehicle(20);
    const overlaps = async (time, more = {}) =>
      (
        await desk.ok(trips.overlaps, {
          ...desk.crew,
          departAt: iso(time),
          ...more,
        })
      ).items;

    expect(
      await overlaps('2027-01-13 04:30', { vehicleId: spareBus.id })
    ).toMatchObject([
      { tripId: busy.id, driverName: 'Tomas Berger', plate: null },
    ]);
    expect(await overlaps('2027-01-13 05:44')).toMatchObject([
      { plate: 'KT 4821' },
    ]);
    expect(await overlaps('2027-01-13 05:45')).toEqual([]);
    expect(
      await overlaps('2027-01-13 05:10', { exceptTripId: busy.id })
    ).toEqual([]);
  });
});

describe('cancelling', () => {
  test('frees five seats and tells each rider and the driver once', async () => {
    const trip = await desk.addTrip(EARLY);
    const seats = await desk.seatRiders(
      trip,
      'Ana',
      'Ben',
      'Cem',
      'Dee',
      'Eli'
    );
    await server.db.update(UserEntity, seats[3].riderId, {
      noMailbox: true,
      mobile: '+491713920047',
    });

    expect(await desk.ok(trips.reach, { tripIds: [trip.id] })).toEqual({
      people: 5,
      noMailbox: ['Dee'],
      toRing: [{ fullName: 'Dee', mobile: '+491713920047' }],
    });
    const replies = await Promise.all(
      [1, 2].map(() => desk.ok(trips.cancel, undefined, trip))
    );

    for (const reply of replies)
      expect(reply).toMatchObject({ status: 'cancelled', seatsTaken: 0 });
    for (const person of [desk.driver, ...seats.map(({ rider }) => rider)])
      expect(await desk.toldTo(person)).toMatchObject([
        { kind: 'trip_cancelled', payload: { tripRuns: false } },
      ]);
  });

  test('many go all or none', async () => {
    const [first, second, running] = await Promise.all([
      desk.addTrip(EARLY),
      desk.addTrip(berlin('2027-01-14 05:00')),
      desk.addTrip(EARLY, { status: 'started' }),
    ]);
    const cancel = (...some) =>
      desk.call(trips.cancelMany, { tripIds: some.map(({ id }) => id) });

    expect((await cancel(first, running)).body.code).toBe('trip_started');
    expect((await cancel(first, second, first)).body).toEqual({ cancelled: 2 });
  });
});

describe('racing bookings', () => {
  async function raceBookings(trip, change) {
    const riders = await Promise.all(
      Array.from({ length: 10 }, () => desk.addUser('rider'))
    );
    const book = ({ id }) =>
      desk.call(adminBookingsApi.create, {
        tripId: trip.id,
        riderId: id,
        stopId: trip.stops[0].id,
      });
    const before = riders.slice(0, 3).map(book);
    const changed = change();
    const replies = await Promise.all([
      ...before,
      ...riders.slice(3).map(book),
    ]);
    return {
      reply: await changed,
      seated: riders.filter((_, index) => replies[index].status === 201),
    };
  }

  test('nobody keeps a seat on a cancelled trip, or loses it untold', async () => {
    const trip = await desk.addTrip(EARLY);
    const { seated } = await raceBookings(trip, () =>
      desk.ok(trips.cancel, undefined, trip)
    );

    expect(await desk.tripNow(trip)).toMatchObject({
      status: 'cancelled',
      seatsTaken: 0,
    });
    for (const rider of seated)
      expect((await desk.toldTo(rider)).map(({ kind }) => kind)).toContain(
        'trip_cancelled'
      );
  });

  test('a smaller bus is swapped in or refused, never oversold', async () => {
    const trip = await desk.addTrip(EARLY);
    const van = await desk.addVehicle(5);
    const { reply, seated } = await raceBookings(trip, () =>
      desk.call(trips.update, { vehicleId: van.id }, trip)
    );

    expect([reply.status, seated.length]).toBeOneOf([
      [200, 5],
      [409, 10],
    ]);
  });
});

test('another organisation’s records are not found', async () => {
  const other = await openDesk(server);
  const [own, foreign] = await Promise.all([
    desk.addTrip(EARLY),
    other.addTrip(EARLY),
  ]);
  const [ownSeat, foreignSeat] = await Promise.all([
    desk.addBooking(own),
    other.addBooking(foreign),
  ]);

  const replies = await Promise.all([
    desk.call(trips.overlaps, { ...other.crew, departAt: EARLY.toISOString() }),
    ...Object.entries(other.crew).map(([field, id]) =>
      desk.call(trips.create, { ...desk.crew, departAt: EARLY, [field]: id })
    ),
    ...[trips.get, trips.alternatives, trips.cancel, trips.update].map(
      endpoint => desk.call(endpoint, {}, foreign)
    ),
    ...[trips.cancelMany, trips.reach].map(endpoint =>
      desk.call(endpoint, { tripIds: [own.id, foreign.id] })
    ),
    ...[
      { driverId: other.driver.id },
      { vehicleId: other.vehicle.id },
      { displaced: [{ bookingId: foreignSeat.id }] },
      { displaced: [{ bookingId: ownSeat.id, toTripId: foreign.id }] },
    ].map(change => desk.call(trips.update, change, own)),
  ]);

  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([404]));
  expect((await desk.ok(trips.list)).items).toMatchObject([
    { id: own.id, status: 'scheduled' },
  ]);
  expect(
    (
      await desk.ok(trips.overlaps, {
        ...other.crew,
        routeId: desk.toWork.id,
        departAt: EARLY.toISOString(),
      })
    ).items
  ).toEqual([]);
});
