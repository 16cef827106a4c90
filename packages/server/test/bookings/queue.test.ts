// A rider's seat changes apply in order, and none after the phone has given up.

import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { expect, onTestFinished, test } from 'vitest';
import { startRelay } from '../../../../test/operations/support/relay';
import { lockTrip } from '../../src/services/bookings/lockTrips';
import {
  bookSeat,
  cancelOwnBooking,
} from '../../src/services/bookings/ownBookings';
import { releaseBookings } from '../../src/services/bookings/releaseBookings';
import { inTransaction } from '../../src/services/context';
import { signAccessToken } from '../../src/services/people/auth/accessTokens';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { ctx, db, call, countWaiting } = server;

async function bookedSite() {
  const site = await createSite(server);
  const trip = await site.addTrip(berlin('2027-01-14 05:00'));
  const params = { id: (await site.addBooking(trip)).id };
  const body = { tripId: trip.id, stopId: trip.stops[2].id };
  const isSeated = ({ id: riderId } = site.rider) =>
    db.existsBy('bookings', { riderId, status: 'booked' });

  /** Holds up the site's queue with the manager's booking. */
  const whileQueued = async (meanwhile: () => Promise<{ result }>) =>
    (
      await inTransaction(ctx, async tx => {
        await lockTrip(tx, site.admin, trip.id);
        void bookSeat(ctx, site.manager, body);
        await expect.poll(countWaiting).toBe(1);
        return meanwhile();
      })
    ).result;
  return { ...site, trip, params, body, isSeated, whileQueued };
}

/** A second server, whose words to the database can be held up on the way. */
async function addDistantServer() {
  const link = await startRelay(server.database.url);
  onTestFinished(link.stop);
  return { link, via: await server.addServer(link.url) };
}

test('a booking doesn’t overtake the rider’s own cancellation', async () => {
  const { rider, params, body, whileQueued, addUser } = await bookedSite();
  const other = await addUser('rider');

  const [, cancelled, booked] = await whileQueued(async () => ({
    result: Promise.all([
      bookSeat(ctx, other, body),
      cancelOwnBooking(ctx, rider, params.id),
      bookSeat(ctx, rider, body),
    ]),
  }));

  expect(cancelled).toMatchObject({ id: params.id, status: 'cancelled' });
  expect(await db.findOneBy('bookings', { id: booked.id })).toMatchObject({
    status: 'booked',
  });
});

test('a rush goes on beside a slow round, and takes no seat from a call that waits for it', async () => {
  const { rider, trip, params, addUser, addTrip } = await bookedSite();
  const seatOn = async (time: string, capacity: number) => ({
    tripId: (await addTrip(berlin(time), { capacity })).id,
    stopId: trip.stops[2].id,
  });
  const lastSeat = await seatOn('2027-01-14 13:00', 1);
  const anySeat = await seatOn('2027-01-14 21:00', 40);
  const rival = await addUser('rider');
  const crowd = await Promise.all(
    Array.from({ length: 20 }, () => addUser('rider'))
  );

  const calls = await db.transaction(async holder => {
    await holder.query('SELECT FROM bookings WHERE id = $1 FOR UPDATE', [
      params.id,
    ]);
    const cancelling = cancelOwnBooking(ctx, rider, params.id);
    await expect.poll(countWaiting).toBe(1);
    const contest = [rider, rival].map(one =>
      bookSeat(ctx, one, lastSeat).catch(() => ({ status: 'refused' }))
    );
    const rush = crowd.map(one => bookSeat(ctx, one, anySeat));
    expect(await rush[0]).toMatchObject({ status: 'booked' });
    return [cancelling, ...contest, ...rush];
  });

  expect((await Promise.all(calls)).map(({ status }) => status)).toEqual([
    'cancelled',
    'booked',
    'refused',
    ...Array(20).fill('booked'),
  ]);
});

test('a call that was held up on one server undoes nothing that another has answered', async () => {
  const { rider, params, body, isSeated } = await bookedSite();
  const { link, via } = await addDistantServer();
  async function overtake(earlier, later) {
    const held = link.holdBack('START TRANSACTION');
    const first = call(rider, earlier, { params, body, via });
    await held.reached;
    await server.ok(rider, later, { params, body });
    held.release();
    expect((await first).body.code).toBe('superseded');
  }

  await overtake(bookingsApi.cancel, bookingsApi.create);
  expect(await isSeated()).toBe(true);
  await overtake(bookingsApi.create, bookingsApi.cancel);
  expect(await isSeated()).toBe(false);
});

test('a commit that is held up on its way to the database never counts', async () => {
  const { rider, params, isSeated } = await bookedSite();
  const { link, via } = await addDistantServer();

  const held = link.holdBack('COMMIT');
  const { status } = await call(rider, bookingsApi.cancel, { params, via });
  held.release();

  expect(status).toBe(503);
  // This waits for the transaction, if it is still open.
  await db.query('SELECT FROM bookings WHERE id = $1 FOR UPDATE', [params.id]);
  expect(await isSeated()).toBe(true);
});

test('a cancellation whose phone has hung up is dropped', async () => {
  const { admin, rider, manager, trip, params, body, isSeated } =
    await bookedSite();
  const hangUp = new AbortController();

  await inTransaction(ctx, async tx => {
    await lockTrip(tx, admin, trip.id);
    const cancelling = fetch(`${server.url}/bookings/${params.id}`, {
      method: 'DELETE',
      headers: { authorization: `Bearer ${await signAccessToken(ctx, rider)}` },
      signal: hangUp.signal,
    });
    await expect.poll(countWaiting).toBe(1);
    hangUp.abort();
    await expect(cancelling).rejects.toThrow();
    await server.ok(rider, bookingsApi.list);
  });

  await server.ok(manager, bookingsApi.create, { body });
  expect(await isSeated()).toBe(true);
});

test('a call that runs out of time in a round takes no other with it', async () => {
  const { body, addUser, isSeated, whileQueued } = await bookedSite();
  const [late, other] = [await addUser('rider'), await addUser('rider')];
  let looks = 0;
  const timed = {
    arrivedAt: ctx.clock.now(),
    receivedAt: new Date(),
    isAbandoned: () => looks++ > 0,
  };

  const answers = await whileQueued(async () => ({
    result: Promise.allSettled([
      bookSeat({ ...ctx, call: timed }, late, body),
      bookSeat(ctx, other, body),
    ]),
  }));

  expect(answers).toMatchObject([
    { reason: { parts: { code: 'unavailable' } } },
    { value: { status: 'booked' } },
  ]);
  expect(await isSeated(late)).toBe(false);
});

test('booking a seat that is just being released gives a new one', async () => {
  const { admin, rider, params, body } = await bookedSite();

  const { booking } = await inTransaction(ctx, async tx => {
    await releaseBookings(tx, admin, { bookingIds: [params.id] }, 'admin');
    const booking = server.ok(rider, bookingsApi.create, { body });
    await expect.poll(countWaiting).toBe(1);
    return { booking };
  });

  expect(await booking).toMatchObject({ status: 'booked' });
});

test('cut-offs go by when the call arrived', async () => {
  const { rider, params, body, addUser, whileQueued } = await bookedSite();
  const other = await addUser('rider');
  server.clock.set(berlin('2027-01-14 04:29'));

  const answers = await whileQueued(async () => {
    const result = Promise.all([
      bookSeat(ctx, other, body),
      cancelOwnBooking(ctx, rider, params.id),
    ]);
    server.clock.set(berlin('2027-01-14 04:46'));
    return { result };
  });

  expect(answers).toMatchObject([
    { status: 'booked' },
    { status: 'cancelled' },
  ]);
});

const book = (who, { id, stops }) =>
  bookSeat(ctx, who, { tripId: id, stopId: stops[0].id });

test('bookings that wait for a locked trip keep their turn, and hold up none on other trips', async () => {
  const { admin, rider, manager, addTrip } = await createSite(server);
  const trip = await addTrip(berlin('2027-01-14 05:00'), { capacity: 1 });
  const free = await addTrip(berlin('2027-01-13 05:00'));

  const { waiting } = await inTransaction(ctx, async tx => {
    await lockTrip(tx, admin, trip.id);
    const waiting = Promise.allSettled([
      book(rider, trip),
      book(manager, trip),
    ]);
    expect(await book(rider, free)).toMatchObject({ status: 'booked' });
    return { waiting };
  });

  expect(await waiting).toMatchObject([
    { value: { tripId: trip.id, status: 'booked' } },
    { reason: { parts: { code: 'trip_full' } } },
  ]);
});

test('a locked rider holds up no colleague, even on the same trip', async () => {
  const { manager, trip, addUser } = await bookedSite();
  const other = await addUser('rider');

  const { waiting } = await inTransaction(ctx, async tx => {
    await tx.db.update('users', manager.id, { fullName: 'Renamed' });
    const waiting = book(manager, trip);
    await expect.poll(countWaiting).toBe(1);
    expect(await book(other, trip)).toMatchObject({ status: 'booked' });
    return { waiting };
  });

  expect(await waiting).toMatchObject({ status: 'booked' });
});

test('a booking on a free trip stays behind the rider’s cancellation for that shift', async () => {
  const { rider, params, addTrip, addUser, whileQueued } = await bookedSite();
  const later = await addTrip(berlin('2027-01-14 13:00'));
  const other = await addUser('rider');

  const answers = await whileQueued(async () => {
    const result = Promise.all([
      cancelOwnBooking(ctx, rider, params.id),
      book(rider, later),
    ]);
    await book(other, later);
    return { result };
  });

  expect(answers).toMatchObject([
    { status: 'cancelled' },
    { status: 'booked', tripId: later.id },
  ]);
});
