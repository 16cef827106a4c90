// The migrations, and the rules that the database keeps by itself.

import { systemApi } from '@shiftline/shared/contracts/system';
import { expect, onTestFinished, test } from 'vitest';
import { createDataSource } from '../src/db/dataSource';
import { BookingEntity } from '../src/db/entities/Booking';
import { TripEntity } from '../src/db/entities/Trip';
import { berlin, createSite } from './support/site';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const { db } = server;

test('the migrations build exactly what the entities describe', async () => {
  // TypeORM reads a schema with many queries at once on one connection.
  const reader = await createDataSource(server.database.url)
    .setOptions({ extra: { pipeline: true } })
    .initialize();
  onTestFinished(() => reader.destroy());

  const { upQueries } = await reader.driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

test('health answers once the database does', async () => {
  expect(await server.ok(null, systemApi.health)).toEqual({ status: 'ok' });
});

test('the database itself refuses to oversell a trip', async () => {
  const site = await createSite(server);
  const trip = await site.addTrip(berlin('2027-01-13 05:00'), { capacity: 1 });
  const first = await site.addBooking(trip);

  await expect(site.addBooking(trip, site.manager)).rejects.toThrow(
    'trips_not_oversold'
  );

  await db.update(BookingEntity, first.id, { status: 'cancelled' });
  await site.addBooking(trip, site.manager);
  expect(await db.findOneBy(TripEntity, { id: trip.id })).toMatchObject({
    seatsTaken: 1,
  });
});

test('the database itself refuses two seats one way on a shift date', async () => {
  const site = await createSite(server);
  await site.addBooking(await site.addTrip(berlin('2027-01-13 05:00')));
  const sameDay = await site.addTrip(berlin('2027-01-13 13:00'));
  const nextDay = await site.addTrip(berlin('2027-01-14 05:00'));
  await site.addBooking(nextDay);

  await expect(site.addBooking(sameDay)).rejects.toThrow(
    'bookings_one_per_direction'
  );
  await expect(
    db.update(TripEntity, nextDay.id, { shiftDate: '2027-01-13' })
  ).rejects.toThrow('bookings_one_per_direction');
});
