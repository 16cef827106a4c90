// Placing many seats at once.

import { noticeSchema } from '@shiftline/shared/contracts/notices';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { BookingEntity } from '../../src/db/entities/Booking';
import { NotificationEntity } from '../../src/db/entities/Notification';
import { StopEntity } from '../../src/db/entities/Stop';
import { TripEntity } from '../../src/db/entities/Trip';
import { UserEntity } from '../../src/db/entities/User';
import { inTransaction } from '../../src/services/context';
import { findTrades } from '../../src/services/bookings/findTrades';
import { lockTrip } from '../../src/services/bookings/lockTrips';
import {
  BY_IMPORT,
  placeBookings,
} from '../../src/services/bookings/placeBookings';
import { releaseBookings } from '../../src/services/bookings/releaseBookings';
import { retimeTrips } from '../../src/services/bookings/retimeTrips';

import { berlin, createSite, type Site } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { ctx, db } = server;
let site: Site;
let trip;

beforeEach(async () => {
  site = await createSite(server);
  trip = await site.addTrip(berlin('2027-01-13 05:00'), { capacity: 1 });
});

const wishOf = (rider, { id, stops } = trip, replaces?) => ({
  riderId: rider.id,
  tripId: id,
  stopId: stops[2].id,
  replaces,
});
const place = (scope, wishes) =>
  scope === ctx
    ? inTransaction(ctx, tx => place(tx, wishes))
    : placeBookings(scope, site.admin, wishes, BY_IMPORT);

/** Places the rider's wish while `work` holds its locks, then commits `work`. */
async function placeDuring(work) {
  let placing;
  await inTransaction(ctx, async tx => {
    await work(tx);
    placing = place(ctx, [wishOf(site.rider)]);
    await expect.poll(server.countWaiting).toBe(1);
  });
  return (await placing)[0];
}

test('earlier wishes get the last seats, and a refused one tries its next', async () => {
  const later = await site.addTrip(berlin('2027-01-13 13:00'));
  const { rider, manager } = site;
  const placements = await place(ctx, [
    wishOf(manager),
    wishOf(rider),
    wishOf(rider, later),
    wishOf(manager),
    wishOf(manager, later),
  ]);

  expect(placements.map(({ outcome, code }) => code ?? outcome)).toEqual([
    'placed',
    'trip_full',
    'placed',
    'unchanged',
    'already_booked',
  ]);
});

test('a seat that a move frees goes to another wish of the same call', async () => {
  const later = await site.addTrip(berlin('2027-01-13 13:00'));
  const held = await site.addBooking(trip, site.manager);
  const placements = await inTransaction(ctx, tx =>
    place(tx, [wishOf(site.rider), wishOf(site.manager, later, held.id)])
  );

  expect(placements).toMatchObject([
    { outcome: 'placed' },
    { outcome: 'moved', bookingId: held.id },
  ]);
});

test('riders can swap between two full buses', async () => {
  const later = await site.addTrip(berlin('2027-01-13 13:00'), { capacity: 1 });
  const early = await site.addBooking(trip, site.rider);
  const late = await site.addBooking(later, site.manager);
  const placements = await inTransaction(ctx, tx =>
    place(tx, [
      wishOf(site.rider, later, early.id),
      wishOf(site.manager, trip, late.id),
    ])
  );

  expect(placements).toMatchObject([
    { outcome: 'moved' },
    { outcome: 'moved' },
  ]);
});

test('trades balance on every trip and leave no ring behind', () => {
  const tripId = fc.constantFrom('a', 'b', 'c', 'd');
  fc.assert(
    fc.property(fc.array(fc.record({ from: tripId, to: tripId })), moves => {
      const trades = findTrades(moves);
      const rest = moves.filter(move => !trades.includes(move));
      expect(trades.map(({ from }) => from).sort()).toEqual(
        trades.map(({ to }) => to).sort()
      );
      expect(
        rest.some(a => rest.some(b => a.from === b.to && a.to === b.from))
      ).toBe(false);
    }),
    { seed: 510 }
  );
});

test('admins and imports pass the cut-off, but not the trip’s end', async () => {
  server.clock.set(berlin('2027-01-13 06:45'));
  expect(await place(ctx, [wishOf(site.rider)])).toMatchObject([
    { code: 'trip_over' },
  ]);
  server.clock.advance(-1);
  expect(await place(ctx, [wishOf(site.rider)])).toMatchObject([
    { outcome: 'placed' },
  ]);
});

test('a booking that races the trip’s cancellation is refused', async () => {
  const placement = await placeDuring(async tx => {
    await releaseBookings(tx, site.admin, { tripIds: [trip.id] }, 'trip');
    await tx.db.update(TripEntity, trip.id, { status: 'cancelled' });
  });
  expect(placement.code).toBe('trip_cancelled');
});

test('a booking that races the rider’s deactivation is refused', async () => {
  const placement = await placeDuring(tx =>
    tx.db.update(UserEntity, site.rider.id, { active: false })
  );
  expect(placement.code).toBe('not_a_rider');
});

test('a rider whose own first try took the last seat isn’t told it is full', async () => {
  const placement = await placeDuring(tx => place(tx, [wishOf(site.rider)]));
  expect(placement.outcome).toBe('unchanged');
});

test('a booking that races one on another trip of the shift is refused', async () => {
  const later = await site.addTrip(berlin('2027-01-13 13:00'));
  const placement = await placeDuring(tx =>
    place(tx, [wishOf(site.rider, later)])
  );
  expect(placement.code).toBe('already_booked');
});

async function delayMarketSquare(tx) {
  await lockTrip(tx, site.admin, trip.id);
  await tx.db.update(StopEntity, trip.stops[2].id, { offsetMin: 21 });
  return retimeTrips(tx, site.admin, [trip.id]);
}

test('a booking that races a change of its stop gets the new time', async () => {
  const { bookingId } = await placeDuring(delayMarketSquare);
  expect(await db.findOneBy(BookingEntity, { id: bookingId })).toMatchObject({
    pickupAt: berlin('2027-01-13 05:21'),
  });
});

test('retiming reports the old and new values', async () => {
  const booking = await site.addBooking(trip);
  const changed = await inTransaction(ctx, delayMarketSquare);
  expect(changed.map(seat => [seat.bookingId, seat.changes])).toEqual([
    [
      booking.id,
      [
        {
          field: 'pickupAt',
          from: '2027-01-13T04:18:00.000Z',
          to: '2027-01-13T04:21:00.000Z',
        },
      ],
    ],
  ]);
});

test('one cause tells each person once, earliest trip first', async () => {
  const next = await site.addTrip(berlin('2027-01-14 05:00'));
  await site.addBooking(next);
  await site.addBooking(trip);
  await inTransaction(ctx, async tx => {
    await releaseBookings(
      tx,
      site.admin,
      { riderIds: [site.rider.id] },
      'admin'
    );
    for (const added of [next, trip])
      tx.record(site.admin, 'tripsAdded', [{ ...added, notifyDriver: true }]);
  });
  const noticesOf = async ({ id }) =>
    (await db.findBy(NotificationEntity, { userId: id })).map(row =>
      noticeSchema.parse(row)
    );

  expect(await noticesOf(site.rider)).toMatchObject([
    {
      payload: {
        tripId: trip.id,
        stopName: 'Market Square',
        laterPickups: ['2027-01-14T04:18:00.000Z'],
      },
    },
  ]);
  expect(await noticesOf(site.driver)).toMatchObject([
    {
      payload: {
        tripId: trip.id,
        stopName: 'Riverside depot',
        bookingId: null,
      },
    },
  ]);
});
