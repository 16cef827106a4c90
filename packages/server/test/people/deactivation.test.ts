// What follows from deactivating a user.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { slipsApi } from '@shiftline/shared/contracts/admin/slips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { authApi } from '@shiftline/shared/contracts/auth';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { expect, test } from 'vitest';
import { BookingEntity } from '../../src/db/entities/Booking';
import { ExtraRequestEntity } from '../../src/db/entities/ExtraRequest';
import { UserEntity } from '../../src/db/entities/User';
import { routeTable } from '../../src/routes';
import { startSignIn } from '../../src/services/people/auth/signIns';
import { inTransaction } from '../../src/services/context';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { at } from '../support/at';

const {
  ctx,
  db,
  call,
  ok,
  listen,
  clock,
  countWaiting,
  addServer,
  runJobs,
  mailer,
} = await startTestServer();

const OFF = { active: false };

const askForTrip = rider =>
  ok(rider, requestsApi.create, {
    body: {
      date: '2027-01-16',
      direction: 'to_work',
      desiredTime: '06:00',
      stopId: rider.homeStopId,
      reason: 'Stocktake',
    },
  });
const storedRequest = ({ id }) => db.findOneBy(ExtraRequestEntity, { id });

test('deactivating a rider does what the preview said, and signs them out', async () => {
  const { admin, rider, addTrip, addBooking } = await createSite(ctx);
  const past = await addTrip(berlin('2027-01-11 05:00'), {
    status: 'completed',
  });
  await addBooking(past, rider, { status: 'attended' });
  const seat = await addBooking(await addTrip(berlin('2027-01-13 05:00')));
  const request = await askForTrip(rider);
  const { tokens } = await inTransaction(ctx, tx => startSignIn(tx, rider));
  const { socket } = await listen(rider);

  expect(await ok(admin, usersApi.commitments, at(rider))).toMatchObject({
    seats: [{ bookingId: seat.id, stopName: 'Market Square' }],
    openRequests: 1,
  });
  expect(await ok(admin, usersApi.update, at(rider, OFF))).toMatchObject(OFF);

  const bookings = await db.find(BookingEntity, {
    where: { riderId: rider.id },
    order: { pickupAt: 'ASC' },
  });
  expect(bookings.map(({ status }) => status)).toEqual([
    'attended',
    'cancelled',
  ]);
  expect((await storedRequest(request)).status).toBe('withdrawn');
  await expect.poll(() => socket.connected).toBe(false);
  expect((await call(null, authApi.refresh, { body: tokens })).status).toBe(
    401
  );

  const back = await ok(admin, usersApi.update, at(rider, { active: true }));
  expect(back).toMatchObject({ active: true, homeStopName: 'Market Square' });
  await ok(rider, bookingsApi.create, { body: seat });
});

test('the desk hears that a leaver’s taxi isn’t needed', async () => {
  const { admin, rider } = await createSite(ctx);
  const request = await askForTrip(rider);
  await ok(admin, requestsApi.approve, at(request, {}));
  await ok(admin, adminRequestsApi.taxi, {
    body: { requestIds: [request.id], note: 'City Cabs' },
  });
  await ok(admin, usersApi.update, at(rider, OFF));
  await runJobs();

  expect((await storedRequest(request)).status).toBe('withdrawn');
  expect(mailer.sent).toContainEqual(
    expect.objectContaining({
      to: admin.email,
      subject: expect.stringContaining('no longer needs a taxi'),
    })
  );
});

test('a request that had expired isn’t rewritten as withdrawn', async () => {
  const { admin, rider } = await createSite(ctx);
  const request = await askForTrip(rider);
  clock.set(berlin('2027-01-18 06:00'));
  await ok(admin, usersApi.update, at(rider, OFF));
  expect((await storedRequest(request)).status).toBe('pending');
});

test('a rider who books while being deactivated keeps no seat', async () => {
  const { admin, rider, addTrip } = await createSite(ctx);
  const trips = await Promise.all(
    [13, 14, 15, 16, 17, 18].map(day => addTrip(berlin(`2027-01-${day} 05:00`)))
  );
  const deactivating = ok(admin, usersApi.update, at(rider, OFF));
  for (const { id: tripId } of trips)
    await call(rider, bookingsApi.create, {
      body: { tripId, stopId: rider.homeStopId },
    });
  await deactivating;
  expect(
    await db.countBy(BookingEntity, { riderId: rider.id, status: 'booked' })
  ).toBe(0);
});

test('a deactivated manager’s team is listed, and their requests move on', async () => {
  const { admin, rider, manager, addUser } = await createSite(ctx);
  const request = await askForTrip(rider);
  await ok(admin, usersApi.update, at(manager, OFF));
  expect((await ok(admin, usersApi.commitments, at(manager))).team).toEqual([
    { id: rider.id, fullName: 'Mei Tanaka' },
  ]);
  expect((await storedRequest(request)).managerId).toBeNull();

  const successor = await addUser('manager');
  await ok(admin, usersApi.assign, {
    body: { userIds: [rider.id], managerId: successor.id },
  });
  expect((await storedRequest(request)).managerId).toBe(successor.id);

  await ok(admin, usersApi.update, at(successor, { role: 'rider' }));
  expect((await ok(admin, usersApi.get, at(rider))).managerId).toBeNull();
});

test('a driver with trips can be deactivated, but not given another role', async () => {
  const { admin, driver, addTrip } = await createSite(ctx);
  const trip = await addTrip(berlin('2027-01-13 05:00'));
  const { body } = await call(
    admin,
    usersApi.update,
    at(driver, { role: 'rider' })
  );
  expect(body.message).toMatch('Tomas Berger still has 1 coming trip');

  await ok(admin, usersApi.update, at(driver, OFF));
  expect(
    (await ok(admin, usersApi.commitments, at(driver))).trips
  ).toMatchObject([{ tripId: trip.id }]);
});

test('a rider who becomes a driver gives up their seats and route', async () => {
  const { admin, rider, addTrip, addBooking } = await createSite(ctx);
  await addBooking(await addTrip(berlin('2027-01-13 05:00')));
  expect(
    await ok(admin, usersApi.update, at(rider, { role: 'driver' }))
  ).toMatchObject({
    routeId: null,
    managerId: null,
    seatsLeftBehind: [],
  });
});

test.each([
  [OFF, null],
  [{ role: 'driver' }, null],
  [{ role: 'manager' }, 52.04],
])('after %o the home point’s latitude is %s', async (change, homeLat) => {
  const { admin, rider } = await createSite(ctx);
  await ok(rider, meApi.saveHome, { body: { homeLat: 52.04, homeLng: 10 } });
  await ok(admin, usersApi.update, at(rider, change));
  expect(
    await db.query('SELECT "homeLat", "homeLng" FROM users WHERE id = $1', [
      rider.id,
    ])
  ).toEqual([{ homeLat, homeLng: homeLat && 10 }]);
});

test('a deactivated person’s token writes nothing, and reads nothing of others', async () => {
  const site = await createSite(ctx);
  for (const user of [site.driver, site.manager]) {
    await ok(site.admin, usersApi.update, at(user, OFF));
    for (const { endpoint } of routeTable) {
      const { method, path, roles } = endpoint;
      const isOwnRead =
        user === site.manager && method === 'get' && roles.includes('rider');
      if (!roles.includes(user.role) || isOwnRead) continue;
      const params = new Proxy({}, { get: () => user.id });
      expect((await call(user, endpoint, { params })).status, path).toBe(401);
    }
  }
});

test('the last admin can’t lock the organisation out', async () => {
  const { admin } = await createSite(ctx);
  const refusalOf = async change =>
    (await call(admin, usersApi.update, at(admin, change))).body.code;
  expect(await refusalOf(OFF)).toBe('last_admin');
  expect(await refusalOf({ role: 'manager' })).toBe('last_admin');
  expect(await refusalOf({ noMailbox: true })).toBe('own_account');
  expect((await call(admin, slipsApi.issueOne, at(admin))).body.code).toBe(
    'own_account'
  );
});

test('two admins who deactivate each other at once leave one', async () => {
  const { org, admin, addUser } = await createSite(ctx);
  const second = await addUser('admin');
  const via = await addServer();

  // Neither can write its last row, and so commit, until both are under way.
  const calls = await db.transaction(async gate => {
    await gate.query('LOCK TABLE activities');
    const both = [
      call(admin, usersApi.update, at(second, OFF)),
      call(second, usersApi.update, { ...at(admin, OFF), via }),
    ];
    await expect.poll(countWaiting).toBe(2);
    return both;
  });
  await Promise.all(calls);
  expect(
    await db.countBy(UserEntity, { orgId: org.id, role: 'admin', active: true })
  ).toBe(1);
});
