// The calls that other systems rely on, made as a script would make them. It
// imports no contract, so a change to one can't carry this test along with it.

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createThrowAwayDatabase } from '../../dev/database';
import { startInbox } from '../../dev/mail/inbox';
import { startProductionServer } from '../../dev/productionServer';
import { testEnvironment } from '../../packages/server/test/support/environment';

const MINUTE = 60_000;
const DAY = 24 * 60;
const text = expect.any(String);

// A zone in which it is now about noon, so that no step meets midnight.
const hoursAhead = 12 - new Date().getUTCHours();
const timezone = `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
const begin = Math.floor(Date.now() / MINUTE) * MINUTE;
const inMinutes = (minutes: number) =>
  new Date(begin + minutes * MINUTE).toISOString();
const localIn = (minutes: number) => inMinutes(minutes + hoursAhead * 60);
const dateIn = (days: number) => localIn(days * DAY).slice(0, 10);

const STOPS = ['Depot', 'Mill Lane', 'Plant'].map((name, index) => ({
  name,
  lat: 52 + index / 50,
  lng: 10,
  offsetMin: index * 10,
}));

async function install() {
  const [database, inbox] = await Promise.all([
    createThrowAwayDatabase(),
    startInbox(),
  ]);
  onTestFinished(
    async () => void (await Promise.all([inbox.stop(), database.drop()]))
  );
  const options = `--name Northfield --timezone ${timezone} --admin-name Petra --admin-email admin@example.test`;
  await promisify(execFile)(
    'npm',
    ['run', 'org:create', '--', ...options.split(' ')],
    {
      env: {
        ...process.env,
        DATABASE_URL: database.url,
        npm_config_update_notifier: 'false',
      },
    }
  );
  const server = await startProductionServer({
    ...testEnvironment(database.url),
    SMTP_URL: inbox.smtpUrl,
  });
  onTestFinished(async () => void (await server.stop()));

  const caller =
    (token?: string) =>
    async (line: string, body?: object, status?: number) => {
      const [method, path] = line.split(' ');
      const isJson = body && !(body instanceof FormData);
      const reply = await fetch(server.url + path, {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
        },
      });
      const content = await reply.text();
      expect(reply.status, `${line}: ${content}`).toBeOneOf(
        status ? [status] : [200, 201]
      );
      return reply.headers.get('content-type')?.includes('json')
        ? JSON.parse(content)
        : content;
    };
  const anyone = caller();

  async function signIn(email: string) {
    await anyone('POST /auth/code', { email }, 202);
    const [code] = await vi.waitUntil(
      () =>
        String(
          inbox.mails
            .filter(({ to }) => to === email)
            .map(({ subject }) => subject)
        ).match(/\d{6}/),
      15_000
    );
    const { user, accessToken, refreshToken } = await anyone(
      'POST /auth/login',
      { email, code }
    );
    expect(user).toMatchObject({ email });
    const renewed = await anyone('POST /auth/refresh', { refreshToken });
    expect(renewed).toMatchObject({ accessToken: text, refreshToken: text });
    expect(server.output()).not.toMatch(
      new RegExp(`\\b${code}\\b|${accessToken}|${refreshToken}`)
    );
    return Object.assign(caller(renewed.accessToken), { id: user.id });
  }

  return { anyone, signIn };
}

test('a script runs a site from org:create to the exports', async () => {
  const { anyone, signIn } = await install();
  await anyone('GET /health');
  const admin = await signIn('admin@example.test');

  const route = await admin('POST /admin/routes', {
    name: 'North',
    direction: 'to_work',
    stops: STOPS,
  });
  await admin('POST /admin/routes', {
    name: 'North',
    direction: 'to_home',
    pairedRouteId: route.id,
    stops: STOPS,
  });
  expect(route.stops).toMatchObject(STOPS);
  const [routeId, stopId] = [route.id, route.stops[1].id];
  const bus = await admin('POST /admin/vehicles', {
    plate: 'KT 1',
    capacity: 1,
  });
  async function addUser(role: string, placement = {}) {
    const email = `${role}@example.test`;
    await admin('POST /admin/users', {
      fullName: role,
      email,
      role,
      ...placement,
    });
    return signIn(email);
  }
  const driver = await addUser('driver');
  const manager = await addUser('manager', { routeId });
  const rider = await addUser('rider', { routeId, managerId: manager.id });
  const trips = [];
  for (const minutes of [20, DAY, 2 * DAY, 3 * DAY])
    trips.push(
      await admin('POST /admin/trips', {
        routeId,
        vehicleId: bus.id,
        driverId: driver.id,
        departAt: inMinutes(minutes),
      })
    );
  const [tripId, tomorrowsId, extraId, importedId] = trips.map(({ id }) => id);

  // Booking
  expect(
    await rider(`GET /trips?from=${dateIn(1)}&to=${dateIn(1)}`)
  ).toMatchObject({
    items: [{ id: tomorrowsId, departAt: inMinutes(DAY), seatsLeft: 1 }],
  });
  const seat = { tripId: tomorrowsId, stopId };
  const { id, pickupAt } = await rider('POST /bookings', seat);
  expect(pickupAt).toBe(inMinutes(DAY + 10));
  expect(await manager('POST /bookings', seat, 409)).toEqual({
    code: 'trip_full',
    message: 'Trip full',
  });
  await rider(`DELETE /bookings/${id}`);
  expect(await rider('GET /bookings')).toMatchObject({
    items: [
      {
        id,
        tripId: tomorrowsId,
        status: 'cancelled',
        pickupAt,
        checkedInAt: null,
      },
    ],
  });
  await rider('PUT /me/home', { homeLat: 52.021, homeLng: 10.001 });

  // A ride
  const ride = await admin('POST /admin/bookings', {
    tripId,
    riderId: rider.id,
    stopId,
  });
  expect(await rider(`GET /trips/${tripId}/position`)).toMatchObject({
    position: null,
  });
  await driver(`POST /trips/${tripId}/start`);
  const position = { lat: 52, lng: 10, recordedAt: new Date().toISOString() };
  await driver(`POST /trips/${tripId}/positions`, position);
  await driver(`POST /trips/${tripId}/positions`, [position]);
  expect(await rider(`GET /trips/${tripId}/position`)).toMatchObject({
    position,
    stops: [
      {},
      { stopId, scheduledAt: ride.pickupAt, estimatedAt: text, passed: false },
      {},
    ],
  });
  const code = await driver(`GET /trips/${tripId}/qr`);
  expect(code).toEqual({
    tripId,
    qrVersion: 1,
    issuedAt: expect.closeTo(begin / 1000, -3),
    sig: text,
  });
  await rider('POST /checkins', code);
  expect(await rider('POST /checkins', code, 409)).toMatchObject({
    message: 'Already checked in',
  });
  await driver(`POST /trips/${tripId}/end`);
  expect(
    (await rider(`GET /history?month=${dateIn(0).slice(0, 7)}`)).items
  ).toContainEqual(
    expect.objectContaining({
      id: ride.id,
      tripId,
      status: 'attended',
      pickupAt: ride.pickupAt,
      checkedInAt: text,
    })
  );

  // Extra trips
  const wish = {
    date: dateIn(2),
    direction: 'to_work',
    desiredTime: localIn(10).slice(11, 16),
    stopId,
    reason: 'Overtime',
  };
  for (const [who, deed, outcome] of [
    [rider, 'withdraw', { status: 'withdrawn' }],
    [manager, 'decline', { status: 'declined' }],
    [manager, 'approve', { status: 'approved', tripId: extraId }],
  ]) {
    const request = await rider('POST /extra-requests', wish);
    expect(
      await who(`POST /extra-requests/${request.id}/${deed}`)
    ).toMatchObject({ ...wish, ...outcome });
  }
  await admin(`POST /admin/trips/${extraId}/cancel`);
  expect((await rider('GET /notifications')).items[0]).toMatchObject({
    id: text,
    kind: 'trip_cancelled',
    payload: { tripId: extraId },
    sentAt: text,
    read: false,
  });

  // Spreadsheets
  const form = new FormData();
  const rows = ['rider', 'unknown'].map(
    name => `${name}@example.test,${dateIn(3)},to_work,North,Mill Lane\n`
  );
  form.append(
    'file',
    new Blob(['employee email,date,direction,route name,stop name\n', ...rows]),
    'week.csv'
  );
  const preview = await admin('POST /admin/imports', form);
  expect(preview).toMatchObject({
    status: 'validated',
    rowCount: 2,
    errors: [{ row: 3, message: text }],
  });
  expect(
    await admin(`POST /admin/imports/${preview.id}/confirm`)
  ).toMatchObject({ status: 'applied' });
  expect((await rider('GET /bookings')).items.at(-1)).toMatchObject({
    tripId: importedId,
    status: 'booked',
  });

  for (const [name, entry] of [
    ['bookings', 'rider@'],
    ['attendance', 'rider@'],
    ['trips', 'KT 1'],
  ]) {
    const line = `GET /admin/exports/${name}?from=${dateIn(0)}&to=${dateIn(3)}`;
    expect(await admin(`${line}&format=csv`)).toContain(entry);
    expect(await admin(`${line}&format=xlsx`)).toMatch(/^PK/);
  }

  await admin(`PATCH /admin/users/${rider.id}`, { active: false });
  expect((await admin('GET /admin/users')).items).toContainEqual(
    expect.objectContaining({ id: rider.id, active: false })
  );
});
