// Calls that race each other on two built servers.

import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { expect, test } from 'vitest';
import { startDeployment } from './support/deployment';
import { bookedIn, codesIn, prepareRush, SEATS } from './support/rush';

const deployment = await startDeployment();
const { db, addServer, clientOf } = deployment;
const servers = await Promise.all([addServer(), addServer()]);

test('500 riders on two servers get exactly the 40 seats', async () => {
  const { riders, book, heldSeats } = await prepareRush(deployment, 500);
  const outcomes = await Promise.all(
    riders.map((_, index) => book(index, servers[index % 2]))
  );

  expect(codesIn(outcomes)).toEqual(['booked', 'trip_full']);
  expect(bookedIn(outcomes)).toHaveLength(SEATS);
  expect(await heldSeats()).toEqual(bookedIn(outcomes));
});

test('a rider who books on both servers at once gets one seat, twice', async () => {
  const { riders, book, heldSeats } = await prepareRush(deployment, SEATS);
  const [first, second] = await Promise.all(
    servers.map(server =>
      Promise.all(riders.map((_, index) => book(index, server)))
    )
  );

  expect(codesIn(first)).toEqual(['booked']);
  expect(second).toEqual(first);
  expect(await heldSeats()).toEqual(bookedIn(first));
});

test(
  'bookings that race their trip’s cancellation never stay active',
  { repeats: 4 },
  async () => {
    const rush = await prepareRush(deployment, SEATS);
    const admin = await clientOf(rush.admin, servers[0]);
    const queue = rush.riders.keys();
    const outcomes = [];
    let cancelling;
    await Promise.all(
      [...servers, ...servers].map(async server => {
        for (const index of queue) {
          outcomes.push(await rush.book(index, server));
          cancelling ??= admin.call(adminTripsApi.cancel, {
            params: rush.trips[0],
          });
          if (index >= SEATS - 8) await cancelling;
        }
      })
    );

    expect(codesIn(outcomes)).toEqual(['booked', 'trip_cancelled']);
    expect(await rush.heldSeats()).toEqual([]);
    const told = await db.findBy('notifications', {
      orgId: rush.org.id,
      kind: 'trip_cancelled',
    });
    expect(
      told.flatMap(({ payload }) => payload.bookingId ?? []).sort()
    ).toEqual(bookedIn(outcomes));
  }
);

test('bookings that race their rider’s deactivation never stay active', async () => {
  const rush = await prepareRush(deployment, 15);
  const admin = await clientOf(rush.admin, servers[0]);
  for (const [index, rider] of rush.riders.entries()) {
    const [, { code }] = await Promise.all([
      admin.call(usersApi.update, { params: rider, body: { active: false } }),
      rush.book(index, servers[1]),
    ]);
    expect(code).toBeOneOf(['booked', 'not_a_rider', 'signed_out']);
  }
  expect(await rush.heldSeats()).toEqual([]);
});
