// Calls that race each other on two built servers.

import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { expect, test } from 'vitest';
import { startDeployment } from './support/deployment';
import { bookedIn, codesIn, prepareRush, SEATS } from './support/rush';

const deployment = await startDeployment();
const { db, addServer, clientOf } = deployment;
const servers = await Promise.all([addServer(), addServer()]);

test('500 riders on two servers get exactly the 40 seats', async () => {
  const { riders, book, heldSeats } = await prepareRush(deployment, 500);
  // One process plays all 500 phones, which is slow on a busy machine.
  const outcomes = await Promise.all(
    riders.map((_, index) => book(index, servers[index % 2], 50_000))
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

/** A full trip, with `extra` riders left over. */
async function prepareFullTrip(extra: number) {
  const rush = await prepareRush(deployment, SEATS + extra);
  const [{ id: tripId, stops }] = rush.trips;
  const seats = await Promise.all(
    Array.from({ length: SEATS }, (_, index) => rush.book(index, servers[0]))
  );
  const send = async (index: number, server, endpoint, input) =>
    (await clientOf(rush.riders[index], server)).call(endpoint, input);
  return {
    ...rush,
    cancel: (index: number) =>
      send(index, servers[0], bookingsApi.cancel, { params: seats[index] }),
    join: (index: number) =>
      send(SEATS + index, servers[1], waitlistApi.join, {
        body: { tripId, stopId: stops[2].id },
      }),
    isSeated: (index: number) =>
      db.existsBy('bookings', {
        riderId: rush.riders[SEATS + index].id,
        status: 'booked',
      }),
  };
}

test('freed seats go down the line, however many others grab for them', async () => {
  const { book, cancel, join, isSeated, heldSeats } = await prepareFullTrip(52);
  const line = [...Array(12).keys()];
  for (const place of line) await join(place);
  const grabs = await Promise.all(
    Array.from({ length: 40 }, async (_, index) => {
      if (index < 10) await cancel(index);
      return book(SEATS + line.length + index, servers[index % 2]);
    })
  );

  expect(codesIn(grabs)).toEqual(['trip_full']);
  expect(await Promise.all(line.map(isSeated))).toEqual(
    line.map(place => place < 10)
  );
  expect(await heldSeats()).toHaveLength(SEATS);
});

test('a rider who joins as a seat is cancelled never waits beside it', async () => {
  const { book, cancel, join, isSeated } = await prepareFullTrip(SEATS);
  for (let index = 0; index < SEATS; index++) {
    const [{ code }] = await Promise.all([
      join(index).catch(refusal => refusal),
      cancel(index),
    ]);
    if (code === 'trip_not_full') await book(SEATS + index, servers[1]);
    expect(await isSeated(index)).toBe(true);
  }
});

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
