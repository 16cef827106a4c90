// The bus breaks down: the admin moves or releases its riders, and ends the trip.

import { announcementsApi } from '@shiftline/shared/contracts/admin/announcements';
import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { expect, test } from 'vitest';
import { at, runningTrip } from '../support/runningTrip';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { ok, db, clock } = server;

async function subjectsMailedBy(time: string, { email }) {
  clock.set(at(time));
  await server.runJobs();
  return server.mailer.sent
    .filter(({ to }) => to === email)
    .map(({ subject }) => subject);
}

test('a waiting rider whose app is closed is mailed, though the trip has been ended', async () => {
  const { admin, rider, trip, booking, params } = await runningTrip(server);
  await ok(admin, announcementsApi.send, {
    body: { to: 'trip', tripId: trip.id, message: 'Take a taxi' },
  });
  await ok(admin, adminBookingsApi.release, {
    body: { bookingIds: [booking.id] },
  });
  await ok(admin, boardingApi.end, { params });

  expect(await subjectsMailedBy('05:01', rider)).toEqual([
    'From your transport admin',
    'Your seat was cancelled: Tue 12 Jan at 05:28',
  ]);
});

test('announcements reach everyone on a bus that is past its time', async () => {
  const site = await runningTrip(server);
  const guest = await site.addUser('rider', { routeId: null });
  await site.addBooking(site.trip, guest);

  clock.set(at('06:20'));
  await ok(site.admin, announcementsApi.send, {
    body: { to: 'route', routeId: site.toWork.id, message: 'Help is coming' },
  });
  clock.set(at('07:30'));
  await ok(site.admin, announcementsApi.send, {
    body: { to: 'trip', tripId: site.trip.id, message: 'Stay on the bus' },
  });
  expect(await subjectsMailedBy('07:31', guest)).toHaveLength(2);
});

test('the relief bus’s driver can tick a rider whom the admin took off the first', async () => {
  const site = await runningTrip(server);
  const driver = await site.addUser('driver');
  const relief = await site.addTrip(at('05:25'), { driverId: driver.id });
  const bookingId = site.booking.id;
  await site.scan(await site.showCode());

  await site.tick(site.admin, { onBoard: false });
  await ok(site.admin, adminBookingsApi.move, {
    body: { bookingIds: [bookingId], tripId: relief.id },
  });
  await ok(driver, boardingApi.start, { params: { id: relief.id } });

  expect(
    await ok(driver, boardingApi.setAttendance, {
      params: { id: relief.id, bookingId },
      body: { onBoard: true },
    })
  ).toMatchObject({ status: 'attended', checkInMethod: 'driver' });
});

test('a replaced driver’s queued tick counts if it was made before the change', async () => {
  const { admin, driver, params, addUser, tick } = await runningTrip(server);
  const relief = await addUser('driver');
  clock.set(at('05:35'));
  await ok(admin, adminTripsApi.update, {
    params,
    body: { driverId: relief.id },
  });
  clock.set(at('06:00'));
  await ok(relief, boardingApi.end, { params });

  expect((await tick(driver, { onBoard: true, at: at('05:36') })).status).toBe(
    404
  );
  expect(
    (await tick(driver, { onBoard: true, at: at('05:28') })).body
  ).toMatchObject({
    status: 'attended',
    checkedInAt: at('05:28').toISOString(),
  });
});

test('a move waits for its riders before it locks any trip', async () => {
  const { admin, rider, booking, addTrip } = await runningTrip(server);
  const relief = await addTrip(at('05:25'));

  // An approval holds the rider, and then wants the trip.
  const [moving] = await db.transaction(async approval => {
    const lock = (table: string, { id }) =>
      approval.query(
        `SELECT FROM ${table} WHERE id = $1 FOR NO KEY UPDATE NOWAIT`,
        [id]
      );
    await lock('users', rider);
    const move = ok(admin, adminBookingsApi.move, {
      body: { bookingIds: [booking.id], tripId: relief.id },
    });
    await expect.poll(server.countWaiting).toBe(1);
    await lock('trips', relief);
    return [move];
  });
  expect((await moving).items).toMatchObject([{ tripId: relief.id }]);
});
