// Creating, resizing and removing vehicles.

import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { expect, test } from 'vitest';
import { TripEntity } from '../../src/db/entities/Trip';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { at } from '../support/at';

const { ctx, db, call, ok, clock } = await startTestServer();

const TOMORROW = berlin('2027-01-13 05:00');
const stored = ({ id }) => db.findOneBy(TripEntity, { id });

test('a vehicle has 1 to 80 seats and a plate of its own', async () => {
  const { admin } = await createSite(ctx);
  const add = (plate, capacity) =>
    call(admin, vehiclesApi.create, { body: { plate, capacity } });
  for (const capacity of [0, 81, 12.5, '12'])
    expect((await add('KT 1', capacity)).body.fields).toEqual({
      capacity: 'Use 1 to 80 seats',
    });
  expect((await add('kt4821', 20)).body.code).toBe('plate_taken');
  expect((await add('KT 1', 1)).status).toBe(201);
  expect((await add('KT 80', 80)).status).toBe(201);

  const query = { sort: 'capacity', order: 'desc' };
  const { items } = await ok(admin, vehiclesApi.list, { query });
  expect(items.map(({ capacity }) => capacity)).toEqual([80, 40, 1]);
});

test('new seats reach coming trips only, and too few are refused by name', async () => {
  const { admin, vehicle, rider, manager, addTrip, addBooking } =
    await createSite(ctx);
  const past = await addTrip(berlin('2027-01-11 05:00'), {
    status: 'completed',
  });
  const trip = await addTrip(TOMORROW);
  await addBooking(trip, rider);
  await addBooking(trip, manager);

  const refused = await call(
    admin,
    vehiclesApi.update,
    at(vehicle, { capacity: 1 })
  );
  expect(refused.body.message).toMatch('North line to work (Wed 13 Jan 05:00)');
  expect((await ok(admin, vehiclesApi.get, at(vehicle))).capacity).toBe(40);

  expect(
    await ok(admin, vehiclesApi.update, at(vehicle, { capacity: 2 }))
  ).toMatchObject({
    comingTrips: 1,
    nextDepartAt: TOMORROW.toISOString(),
  });
  expect((await stored(trip)).capacity).toBe(2);
  expect((await stored(past)).capacity).toBe(40);
});

test('shrinking a vehicle while riders book oversells nothing', async () => {
  const { admin, vehicle, addTrip, addUser } = await createSite(ctx);
  const trip = await addTrip(TOMORROW);
  const riders = await Promise.all(
    Array.from({ length: 12 }, () => addUser('rider'))
  );
  const body = { tripId: trip.id, stopId: trip.stops[0].id };
  const shrinking = call(
    admin,
    vehiclesApi.update,
    at(vehicle, { capacity: 6 })
  );
  for (const rider of riders) await call(rider, bookingsApi.create, { body });

  expect(await stored(trip)).toMatchObject(
    (await shrinking).status === 200
      ? { capacity: 6, seatsTaken: 6 }
      : { capacity: 40, seatsTaken: 12 }
  );
});

test('a vehicle is deleted if unused, and archived once its trips are over', async () => {
  const { admin, vehicle, addVehicle, addTrip } = await createSite(ctx);
  const remove = bus => call(admin, vehiclesApi.remove, at(bus));
  expect((await remove(await addVehicle(8))).body).toEqual({
    outcome: 'deleted',
  });

  await addTrip(TOMORROW);
  expect((await remove(vehicle)).body.code).toBe('in_use');
  clock.set(berlin('2027-01-13 07:00'));
  expect((await remove(vehicle)).body).toEqual({ outcome: 'archived' });
  expect((await ok(admin, vehiclesApi.list)).total).toBe(0);

  await ok(admin, vehiclesApi.restore, at(vehicle));
  expect(
    (await ok(admin, vehiclesApi.list, { query: { sort: 'comingTrips' } }))
      .total
  ).toBe(1);
});

test('another organisation’s vehicles don’t exist', async () => {
  const { admin } = await createSite(ctx);
  const { vehicle } = await createSite(ctx);
  const { get, update, remove, restore } = vehiclesApi;
  for (const endpoint of [get, update, remove, restore])
    expect((await call(admin, endpoint, at(vehicle))).status).toBe(404);
});
