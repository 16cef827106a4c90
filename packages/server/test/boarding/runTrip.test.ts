// Starting and ending a trip.

import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { expect, test } from 'vitest';
import { ActivityEntity } from '../../src/db/entities/Activity';
import { TripEntity } from '../../src/db/entities/Trip';
import { closeForgottenTrips } from '../../src/services/boarding/endTrip';
import { at, runningTrip } from '../support/runningTrip';
import { createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { call, ok, clock, db } = server;
const on = ({ id }) => ({ params: { id } });

test('a trip starts from 30 minutes before departure, and only once', async () => {
  const { driver, addTrip } = await createSite(server);
  const trip = await addTrip(at('05:10'));

  clock.set(at('04:39:59'));
  expect(await call(driver, boardingApi.start, on(trip))).toMatchObject({
    status: 409,
    body: { code: 'too_early' },
  });
  clock.set(at('04:40'));
  const started = await ok(driver, boardingApi.start, on(trip));
  expect(started).toMatchObject({
    status: 'started',
    startedAt: at('04:40').toISOString(),
  });
  clock.set(at('04:41'));
  expect(await ok(driver, boardingApi.start, on(trip))).toEqual(started);
});

test.each([
  ['scheduled', 'end', 'Trip not started'],
  ['scheduled', 'qr', 'Trip not started'],
  ['cancelled', 'start', 'This trip was cancelled'],
  ['cancelled', 'end', 'This trip was cancelled'],
  ['completed', 'start', 'This trip has ended'],
  ['completed', 'qr', 'This trip has ended'],
])('a %s trip refuses %s', async (status, action, message) => {
  const { driver, addTrip } = await createSite(server);
  const trip = await addTrip(at('03:10'), { status });
  expect(await call(driver, boardingApi[action], on(trip))).toMatchObject({
    status: 409,
    body: { message },
  });
});

test('of trips that a driver starts at once, one runs and the rest name it', async () => {
  const { driver, addTrip } = await createSite(server);
  const trips = await Promise.all(
    ['03:05', '03:10', '03:15', '03:20'].map(time => addTrip(at(time)))
  );
  const replies = await Promise.all(
    trips.map(trip => call(driver, boardingApi.start, on(trip)))
  );

  const [winner, ...others] = replies.sort((a, b) => a.status - b.status);
  expect(winner.status).toBe(200);
  for (const { body } of others)
    expect(body).toMatchObject({
      code: 'other_trip_running',
      details: { tripId: winner.body.id },
    });
});

test('ending makes no-shows, tells them, and is safe to repeat', async () => {
  const ride = await runningTrip(server);
  const { events } = await server.listen(ride.rider);
  clock.set(at('05:05'));
  const ended = await ride.end();

  expect(ended).toMatchObject({
    status: 'completed',
    endedAt: at('05:05').toISOString(),
  });
  expect(await ride.passengers()).toMatchObject([{ status: 'no_show' }]);
  await expect
    .poll(() =>
      Object.fromEntries(events.map(({ name, data }) => [name, data]))
    )
    .toMatchObject({
      'trip:position': { status: 'completed', position: null },
      'trips:changed': null,
    });
  clock.set(at('06:00'));
  expect(await ride.end()).toEqual(ended);
});

test.each([
  ['05:55', '05:55'],
  ['04:00', '05:00'],
  ['09:00', '06:30'],
])(
  'an End tapped at %s and sent at 06:30 counts as %s',
  async (tapped, kept) => {
    const ride = await runningTrip(server);
    clock.set(at('06:30'));
    const { endedAt } = await ride.end({ at: at(tapped) });
    expect(endedAt).toBe(at(kept).toISOString());
  }
);

test('a forgotten trip closes after six hours, and one never started is left', async () => {
  const ride = await runningTrip(server);
  const unstarted = await ride.addTrip(at('04:00'));
  await ride.addBooking(unstarted, ride.manager);
  const statusOf = async ({ id }) =>
    (await db.findOneBy(TripEntity, { id })).status;

  clock.set(at('10:59:59'));
  await closeForgottenTrips(server.ctx);
  expect(await statusOf(ride.trip)).toBe('started');

  clock.set(at('11:00'));
  await Promise.all([
    closeForgottenTrips(server.ctx),
    closeForgottenTrips(server.ctx),
  ]);
  expect(await statusOf(ride.trip)).toBe('completed');
  expect(await ride.passengers()).toMatchObject([{ status: 'no_show' }]);
  expect(await statusOf(unstarted)).toBe('scheduled');
  expect(
    await ok(ride.driver, boardingApi.passengers, on(unstarted))
  ).toMatchObject({ items: [{ status: 'booked' }] });
});

test('an admin runs the trip of a dead phone, and each step is on record', async () => {
  const { admin, org, addTrip, addBooking } = await createSite(server);
  const trip = await addTrip(at('03:10'));
  const { id: bookingId } = await addBooking(trip);

  await ok(admin, boardingApi.start, on(trip));
  clock.advance(1000);
  await ok(admin, boardingApi.setAttendance, {
    params: { id: trip.id, bookingId },
    body: { onBoard: true },
  });
  clock.advance(1000);
  await ok(admin, boardingApi.end, on(trip));

  const entries = await db.find(ActivityEntity, {
    where: { orgId: org.id },
    order: { at: 'ASC' },
  });
  expect(entries.map(({ summary }) => summary)).toEqual([
    expect.stringMatching(/^Started North line/),
    expect.stringMatching(/^Marked Mei Tanaka as on board North line/),
    expect.stringMatching(/^Ended North line/),
  ]);
});

test('a trip doesn’t exist for another driver or another organisation', async () => {
  const ride = await runningTrip(server);
  const elsewhere = await createSite(server);
  const input = {
    params: { ...ride.params, bookingId: ride.booking.id },
    query: { name: 'Mei' },
    body: {
      onBoard: true,
      riderId: ride.rider.id,
      lat: 52,
      lng: 10,
      recordedAt: clock.now(),
    },
  };
  const endpoints = [
    ...Object.values(boardingApi),
    ...Object.values(trackingApi),
  ];

  for (const stranger of [
    await ride.addUser('driver'),
    elsewhere.driver,
    elsewhere.admin,
  ]) {
    for (const endpoint of endpoints.filter(({ roles }) =>
      roles.includes(stranger.role)
    )) {
      const { status } = await call(stranger, endpoint, input);
      expect(status, endpoint.path).toBe(404);
    }
  }
  expect(await ride.watch()).toMatchObject({
    status: 'started',
    position: null,
  });
});
