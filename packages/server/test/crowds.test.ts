// Reads in one request, the limit on calls, and who waits for whom.

import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import { settingsApi } from '@shiftline/shared/contracts/admin/settings';
import { authApi } from '@shiftline/shared/contracts/auth';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { MAX_READS, readsApi } from '@shiftline/shared/contracts/reads';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { expect, onTestFinished, test } from 'vitest';
import { requireActiveSession } from '../src/services/activeSession';
import { signAccessToken } from '../src/services/people/auth/accessTokens';
import { berlin, createSite } from './support/site';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const { call, ok, countWaiting, ctx } = server;

const many = (count: number, send: (index: number) => Promise<{ status }>) =>
  Promise.all(
    Array.from(
      { length: count },
      async (_, index) => (await send(index)).status
    )
  );

test('each of several reads is answered as it would be alone', async () => {
  const { rider, addTrip, addBooking } = await createSite(server);
  const trip = await addTrip(berlin('2027-01-14 05:00'));
  await addBooking(trip);
  const foreign = await (
    await createSite(server)
  ).addTrip(berlin('2027-01-14 05:00'));
  const alone = {
    '/bookings': [bookingsApi.list],
    '/bookings/usual-week': [bookingsApi.usualWeek],
    '/trips?from=2027-01-15': [
      tripsApi.list,
      { query: { from: '2027-01-15' } },
    ],
    '/trips?from=soon': [tripsApi.list, { query: { from: 'soon' } }],
    [`/trips/${trip.id}`]: [tripsApi.get, { params: trip }],
    [`/trips/${foreign.id}`]: [tripsApi.get, { params: foreign }],
    [`/trips/${trip.id}/passengers`]: [
      boardingApi.passengers,
      { params: trip },
    ],
  };

  const { items } = await ok(rider, readsApi.many, {
    body: { paths: [...Object.keys(alone), '/admin/users', '/reads'] },
  });

  expect(items.map(({ status }) => status)).toEqual([
    200, 200, 200, 400, 200, 404, 403, 404, 404,
  ]);
  for (const [index, request] of Object.values(alone).entries())
    expect(items[index].body).toEqual((await call(rider, ...request)).body);
});

test('a rider who loops is told to wait, and can still book', async () => {
  const { rider, manager, admin, addTrip } = await createSite(server);
  const trip = await addTrip(berlin('2027-01-14 05:00'));
  const via = await server.addServer();
  const body = { paths: Array(MAX_READS).fill('/notifications/unread') };
  for (const who of [rider, admin])
    expect(
      await many(6, () => call(who, readsApi.many, { body, via }))
    ).toEqual(Array(6).fill(200));

  expect(await call(rider, meApi.get, { via })).toMatchObject({
    status: 429,
    body: { code: 'too_many_calls' },
    headers: { 'retry-after': expect.stringMatching(/^([1-9]|10)$/) },
  });
  await ok(manager, meApi.get, { via });
  await ok(admin, meApi.get, { via });
  await ok(rider, bookingsApi.create, {
    body: { tripId: trip.id, stopId: trip.stops[0].id },
    via,
  });
});

test('a scan and a position pass crowds of reads and sign-ins, and an admin passes another’s script', async () => {
  server.clock.set(berlin('2027-01-12 04:50'));
  const { rider, driver, admin, addUser, addTrip, addBooking } =
    await createSite(server);
  const colleague = await addUser('admin');
  const trip = await addTrip(berlin('2027-01-12 05:00'));
  await addBooking(trip);
  const params = { id: trip.id };
  await ok(driver, boardingApi.start, { params });

  const { crowds } = await ctx.bulkDb.transaction(async tx => {
    await tx.query('LOCK notifications, allowances, activities');
    const crowds = Promise.all([
      many(20, () => call(rider, notificationsApi.unreadCount)),
      many(20, () => call(admin, activityApi.list)),
      many(20, index =>
        call(null, authApi.signIn, {
          body: { email: `nobody${index}@example.test`, password: 'not-known' },
        })
      ),
    ]);
    await expect.poll(countWaiting, { timeout: 4000 }).toBeGreaterThan(10);

    const body = await ok(driver, boardingApi.qr, { params });
    await ok(rider, boardingApi.checkIn, { body });
    await ok(driver, trackingApi.report, {
      params,
      body: { lat: 52, lng: 10, recordedAt: server.clock.now().toISOString() },
    });
    await ok(colleague, settingsApi.get);
    return { crowds };
  });

  expect(await crowds).toEqual(
    [200, 200, 401].map(status => Array(20).fill(status))
  );
});

test('calls whose bodies are stuck on the way hold up nobody', async () => {
  const { rider, manager } = await createSite(server);
  const headers = {
    authorization: `Bearer ${await signAccessToken(ctx, rider)}`,
    'content-type': 'application/json',
    'content-length': 100,
    expect: '100-continue',
  };
  const sendHeaders = ({ path }) =>
    new Promise(arrived => {
      const stuck = request(server.url + path, { method: 'POST', headers });
      stuck.on('continue', arrived).on('error', arrived).flushHeaders();
      onTestFinished(() => void stuck.destroy());
    });
  for (const endpoint of [readsApi.many, authApi.signIn, waitlistApi.join])
    await Promise.all(Array(6).fill(endpoint).map(sendHeaders));

  await ok(manager, meApi.get);
  await ok(manager, meApi.removeHome);
  const body = { email: rider.email, password: 'not-known' };
  expect((await call(null, authApi.signIn, { body })).status).toBe(401);
});

test('riders who wait for a locked trip leave connections to everyone else', async () => {
  const [site, other] = [await createSite(server), await createSite(server)];
  const trip = await site.addTrip(berlin('2027-01-14 05:00'), { capacity: 1 });
  await site.addBooking(trip);
  const body = { tripId: trip.id, stopId: trip.stops[0].id };
  const riders = await Promise.all(
    Array.from({ length: 15 }, () => site.addUser('rider'))
  );

  const { joined } = await ctx.bulkDb.transaction(async tx => {
    await tx.query('SELECT FROM trips WHERE id = $1 FOR UPDATE', [trip.id]);
    const joined = many(15, at => call(riders[at], waitlistApi.join, { body }));
    await expect.poll(countWaiting, { timeout: 4000 }).toBeGreaterThan(2);
    await ok(other.rider, meApi.removeHome);
    expect(await countWaiting()).toBe(3);
    return { joined };
  });

  expect(await joined).toEqual(Array(15).fill(201));
});

test('sign-ins that are checked together each get their own answer', async () => {
  const { rider, driver } = await createSite(server);
  const holders = [
    { ...rider, role: 'admin' },
    rider,
    { ...driver, signInId: randomUUID() },
    driver,
  ];

  const checks = await Promise.allSettled(
    holders.map(holder => requireActiveSession(ctx, holder))
  );

  expect(checks.map(({ status }) => status === 'fulfilled')).toEqual([
    false,
    true,
    false,
    true,
  ]);
});
