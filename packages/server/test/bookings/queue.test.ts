// The queue that places bookings in rounds.

import { expect, test } from 'vitest';
import { bookSeat } from '../../src/services/bookings/ownBookings';
import { inTransaction } from '../../src/services/context';
import { lockTrip } from '../../src/services/bookings/lockTrips';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test('a booking that waits for a locked trip holds up none on other trips, and keeps its turn', async () => {
  const site = await createSite(server);
  const locked = await site.addTrip(berlin('2027-01-14 05:00'), {
    capacity: 1,
  });
  const free = await site.addTrip(berlin('2027-01-13 05:00'));
  const book = (rider, { id, stops }) =>
    bookSeat(server.ctx, rider, { tripId: id, stopId: stops[0].id });

  let waiting;
  await inTransaction(server.ctx, async tx => {
    await lockTrip(tx, site.admin, locked.id);
    waiting = Promise.allSettled([
      book(site.rider, locked),
      book(site.manager, locked),
    ]);
    expect(await book(site.rider, free)).toMatchObject({ status: 'booked' });
  });

  expect(await waiting).toMatchObject([
    { value: { tripId: locked.id, status: 'booked' } },
    { reason: { parts: { code: 'trip_full' } } },
  ]);
});
