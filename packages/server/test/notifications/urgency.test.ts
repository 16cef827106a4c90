// Urgent mail goes first, and no mail that it has made untrue follows it.

import { announcementsApi } from '@shiftline/shared/contracts/admin/announcements';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { authApi } from '@shiftline/shared/contracts/auth';
import { expect, test } from 'vitest';
import { inTransaction } from '../../src/services/context';
import { requestCode } from '../../src/services/people/auth/signInCodes';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { startRelay } from './relay';

const server = await startTestServer();

/** The rider's one notice of seats on these days of January. */
async function assignSeats(site, days: number[]) {
  const seats = [];
  for (const day of days)
    seats.push(
      await site.addBooking(await site.addTrip(berlin(`2027-01-${day} 05:00`)))
    );
  const news = seats.map(({ id, riderId, tripId }) => ({
    kind: 'trip_assigned',
    userId: riderId,
    tripId,
    bookingId: id,
  }));
  await inTransaction(server.ctx, tx =>
    tx.record(site.admin, 'tripNews', news)
  );
  return seats.map(({ tripId }) => ({ params: { id: tripId } }));
}

/** One mail a minute, so that their order shows. */
async function slowRelay() {
  const relay = await startRelay(server, { MAIL_PER_MINUTE: 1 });
  async function riderMails() {
    for (let minute = 0; minute < 8; minute++) await relay.sweepAfter(60);
    return relay.mailsTo(relay.site.rider);
  }
  return { ...relay, riderMails };
}

const subjectsOf = mails => mails.map(({ subject }) => subject);

test('a cancellation passes an announcement, and drops the news of that seat', async () => {
  const { site, riderMails } = await slowRelay();
  const [trip] = await assignSeats(site, [15]);
  await server.ok(site.admin, announcementsApi.send, {
    body: { to: 'everyone', message: 'New timetable in March' },
  });
  await server.ok(site.admin, adminTripsApi.cancel, trip);

  expect(subjectsOf(await riderMails())).toEqual([
    'Trip cancelled: Fri 15 Jan at 05:18',
    'From your transport admin',
  ]);
});

test.each([
  [[1], 'Wed 13', /Thu 14/],
  [[0], 'Thu 14', /Wed 13/],
  [[1, 0], 'Fri 15', /Wed 13|Thu 14/],
])(
  'mail about three seats loses the cancelled %j',
  async (cancelled, first, gone) => {
    const { site, riderMails, sweepAfter } = await slowRelay();
    const trips = await assignSeats(site, [13, 14, 15]);
    for (const index of cancelled) {
      await server.ok(site.admin, adminTripsApi.cancel, trips[index]);
      await sweepAfter(60);
    }
    const mails = await riderMails();

    expect(mails).toHaveLength(cancelled.length + 1);
    const { subject, text } = mails.at(-1);
    expect(subject).toBe(`Seat booked for you: ${first} Jan at 05:18`);
    expect(text).toContain('Fri 15 Jan at 05:18');
    expect(text).not.toMatch(gone);
  }
);

test('a change follows the news of its own trip, and passes that of others', async () => {
  const { site, riderMails } = await slowRelay();
  await assignSeats(site, [14]);
  const [trip] = await assignSeats(site, [15]);
  await server.ok(site.admin, adminTripsApi.update, {
    ...trip,
    body: { vehicleId: (await site.addVehicle(20)).id },
  });

  expect(subjectsOf(await riderMails())).toEqual([
    'Seat booked for you: Fri 15 Jan at 05:18',
    'Trip changed: Fri 15 Jan at 05:18',
    'Seat booked for you: Thu 14 Jan at 05:18',
  ]);
});

test('a new code replaces one that waits, and ends a pause that has lost its cause', async () => {
  const relay = await startRelay(server);
  const { email } = relay.site.rider;
  const ask = () => requestCode(relay.senders[0], email, '127.0.0.1');
  const paused = () =>
    server.db.query('SELECT FROM mail_relay WHERE failures > 0');
  relay.replies.connect = '421 4.3.2 Service not available';
  await ask();
  await expect.poll(paused).toHaveLength(1);

  relay.replies = {};
  await ask();
  await expect.poll(paused).toEqual([]);
  await relay.sweepAfter(180);
  expect(relay.received).toHaveLength(1);
  const code = relay.received[0].subject.slice(0, 6);
  await server.ok(null, authApi.signIn, { body: { email, code } });
});
