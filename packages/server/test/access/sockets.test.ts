// Who can open a socket, and what it hears.

import { slipsApi } from '@shiftline/shared/contracts/admin/slips';
import { announcementsApi } from '@shiftline/shared/contracts/admin/announcements';
import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { authApi } from '@shiftline/shared/contracts/auth';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { describe, expect, test } from 'vitest';
import { signAccessToken } from '../../src/services/people/auth/accessTokens';
import { startSignIn } from '../../src/services/people/auth/signIns';
import { at, runningTrip } from '../support/runningTrip';
import { createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { ctx, ok, listen } = server;
const theirs = await createSite(server);

/** A running trip, with a socket open for everyone in and around it. */
async function gather() {
  const run = await runningTrip(server);
  const [fellowRider] = await run.addPassengers(1);
  const people = {
    rider: run.rider,
    fellowRider,
    driver: run.driver,
    manager: run.manager,
    admin: run.admin,
    otherRider: await run.addUser('rider'),
    otherDriver: await run.addUser('driver'),
    otherManager: await run.addUser('manager'),
    theirAdmin: theirs.admin,
    theirRider: theirs.rider,
  };
  const ears = await Promise.all(
    Object.entries(people).map(async ([label, who]) => ({
      label,
      ...(await listen(who)),
    }))
  );
  const hearersOf = (event: string) =>
    ears
      .filter(({ events }) => events.some(({ name }) => name === event))
      .map(({ label }) => label);

  async function expectAudience(event: string, audience: string[]) {
    await expect.poll(() => hearersOf(event)).not.toEqual([]);
    // Once a later event has reached every socket, no earlier one is under way.
    ctx.publish(
      { userIds: Object.values(people).map(({ id }) => id) },
      'last',
      null
    );
    await expect.poll(() => hearersOf('last')).toEqual(Object.keys(people));
    expect(hearersOf(event)).toEqual(audience);
  }

  const drive = () => run.reportAt('05:11', run.stops[0]);
  return { ...run, ...people, ears, drive, expectAudience };
}

const ON_THE_TRIP = ['rider', 'fellowRider', 'driver', 'admin'];

test.each([
  ['trip:position', ON_THE_TRIP, run => run.drive()],
  [
    'trip:attendance',
    ['rider', 'driver', 'admin'],
    async run => run.scan(await run.showCode()),
  ],
  ['trips:changed', ON_THE_TRIP, run => run.end()],
  [
    'requests:changed',
    ['rider', 'manager', 'admin'],
    ({ rider, stops }) =>
      ok(rider, requestsApi.create, {
        body: {
          date: '2027-01-14',
          direction: 'to_work',
          desiredTime: '09:00',
          stopId: stops[2].id,
          reason: 'Stocktaking',
        },
      }),
  ],
  [
    'notifications:changed',
    ['rider', 'fellowRider'],
    ({ admin, trip }) =>
      ok(admin, announcementsApi.send, {
        body: { to: 'trip', tripId: trip.id, message: 'Roadworks' },
      }),
  ],
  [
    'account:changed',
    ['rider', 'admin'],
    ({ admin, rider }) =>
      ok(admin, usersApi.update, {
        params: rider,
        body: { fullName: 'Mei Sato' },
      }),
  ],
])('%s reaches %j and nobody else', async (event, audience, cause) => {
  const run = await gather();
  await cause(run);
  await run.expectAudience(event, audience);
});

test('a released rider and a replaced driver no longer hear where the bus is', async () => {
  const run = await gather();
  const { admin, params, otherDriver, stops } = run;
  await ok(admin, adminBookingsApi.release, {
    body: { bookingIds: [run.booking.id] },
  });
  await ok(admin, adminTripsApi.update, {
    params,
    body: { driverId: otherDriver.id },
  });
  await ok(otherDriver, trackingApi.report, {
    params,
    body: { ...stops[0], recordedAt: at('05:00') },
  });
  await run.expectAudience('trip:position', [
    'fellowRider',
    'admin',
    'otherDriver',
  ]);
});

test('asking to join a room, or sending an event, does nothing', async () => {
  const run = await gather();
  const rooms = [
    `admins:${run.org.id}`,
    `user:${run.rider.id}`,
    `trip:${run.trip.id}`,
  ];
  for (const { socket } of run.ears) {
    for (const verb of ['join', 'subscribe', 'session:ended'])
      for (const room of rooms) socket.emit(verb, room);
    // The server answers in order, so by this refusal it has read all of those.
    const refusal = await new Promise(resolve =>
      socket.io.socket('/admins').once('connect_error', resolve)
    );
    expect(refusal).toMatchObject({ message: 'Invalid namespace' });
  }

  await run.drive();
  await run.expectAudience('trip:position', ON_THE_TRIP);
  expect(
    new Set(run.ears.flatMap(({ events }) => events.map(({ name }) => name)))
  ).toEqual(new Set(['trip:position', 'last']));
});

test.each(['', 'not-a-token'])(
  'a socket with the token %j is turned away',
  async token => {
    await expect(listen(token)).rejects.toThrow('Sign in to continue');
  }
);

describe.each(['rider', 'admin'] as const)(
  'the open socket of a signed-in %s',
  role => {
    const change = (body: object) => user =>
      ok(theirs.admin, usersApi.update, { params: user, body });

    test.each([
      ['deactivation', change({ active: false })],
      ['a change of role', change({ role: 'driver' })],
      [
        'a temporary password',
        user => ok(theirs.admin, slipsApi.issueOne, { params: user }),
      ],
      [
        'a new password set elsewhere',
        user =>
          ok(user, authApi.setPassword, {
            body: { password: 'a-new-password' },
          }),
      ],
      ['sign-out', (_, body) => ok(null, authApi.signOut, { body })],
    ])('closes on %s, and its token opens no other', async (_, end) => {
      const user = await theirs.addUser(role);
      const { tokens } = await startSignIn(ctx, user);
      const { socket } = await listen(tokens.accessToken);
      const bystander = await listen(theirs.admin);

      await end(user, tokens);

      await expect.poll(() => socket.connected).toBe(false);
      await expect(listen(tokens.accessToken)).rejects.toThrow(
        'Sign in to continue'
      );
      expect(bystander.socket.connected).toBe(true);
      expect(bystander.events).not.toContainEqual({
        name: 'session:ended',
        data: null,
      });
    });
  }
);

test('a socket closes when its token runs out', async () => {
  const token = await signAccessToken(ctx, theirs.admin);
  server.clock.advance(15 * MINUTE_MS - 50);
  const { socket } = await listen(token);
  await expect.poll(() => socket.connected).toBe(false);

  server.clock.advance(50);
  await expect(listen(token)).rejects.toThrow('Sign in to continue');
});
