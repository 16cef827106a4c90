// The mail that follows a notification that no phone showed.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { expect, test } from 'vitest';
import { TripEntity } from '../../src/db/entities/Trip';
import { inTransaction } from '../../src/services/context';
import { sweepOutbox } from '../../src/services/notifications/mail/sendMail';
import { mailUnacknowledged } from '../../src/services/notifications/mailUnacknowledged';

import { createRequestSite } from '../requests/requestSteps';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const mailsTo = ({ email }) =>
  server.mailer.sent.filter(({ to }) => to === email);

async function sweepAfter(minutes: number) {
  server.clock.advance(minutes * MINUTE_MS);
  await mailUnacknowledged(server.ctx);
  await sweepOutbox(server.ctx);
}

async function cancelTripOf(site, riders) {
  const trip = await site.addTrip(berlin('2027-01-13 05:00'));
  for (const rider of riders) await site.addBooking(trip, rider);
  await server.ok(site.admin, adminTripsApi.cancel, {
    params: { id: trip.id },
  });
}

async function acknowledgeAll(site, rider) {
  const ids = (await site.noticesOf(rider)).map(({ id }) => id);
  await server.ok(rider, notificationsApi.acknowledge, { body: { ids } });
}

test('what no phone acknowledges within a minute is mailed', async () => {
  const site = await createRequestSite(server);
  const [online, noMailbox] = [
    await site.addUser('rider'),
    await site.addUser('rider', { noMailbox: true }),
  ];
  await cancelTripOf(site, [site.rider, online, noMailbox]);
  await acknowledgeAll(site, online);

  await sweepAfter(0.99);
  expect(mailsTo(site.rider)).toEqual([]);
  await sweepAfter(0.01);
  expect(mailsTo(site.rider)).toMatchObject([
    {
      subject: 'Trip cancelled: Wed 13 Jan at 05:18',
      text: expect.stringContaining('from Market Square'),
      html: expect.stringContaining('from Market Square'),
    },
  ]);
  expect([...mailsTo(online), ...mailsTo(noMailbox)]).toEqual([]);
});

test('several servers sweeping at once send each mail once', async () => {
  const site = await createRequestSite(server);
  const riders = await Promise.all(
    Array.from({ length: 25 }, site.addTeamMember)
  );
  await cancelTripOf(site, riders);
  await Promise.all([sweepAfter(1), sweepAfter(0), sweepAfter(0)]);
  await sweepAfter(10);
  expect(riders.map(rider => mailsTo(rider).length)).toEqual(Array(25).fill(1));
});

test('mail waits out an SMTP outage, unless a phone shows it meanwhile', async () => {
  const site = await createRequestSite(server);
  server.mailer.down = true;
  await cancelTripOf(site, [site.rider, site.manager]);
  for (const minutes of [1, 5, 60]) await sweepAfter(minutes);
  await acknowledgeAll(site, site.manager);

  server.mailer.down = false;
  await sweepAfter(5);
  expect(mailsTo(site.rider)).toHaveLength(1);
  expect(mailsTo(site.manager)).toEqual([]);
});

test('after an outage, a cancellation has dropped the news that it made untrue', async () => {
  const site = await createRequestSite(server);
  const trip = await site.tripHome('18:15');
  server.mailer.down = true;
  await site.approve(await site.ask());
  for (const minutes of [1, 1, 1, 1, 2]) await sweepAfter(minutes);
  await server.ok(site.admin, adminTripsApi.cancel, {
    params: { id: trip.id },
  });

  server.mailer.down = false;
  for (const minutes of [1, 5]) await sweepAfter(minutes);
  expect(mailsTo(site.rider).map(({ subject }) => subject)).toEqual([
    'Trip cancelled: Fri 15 Jan at 18:15',
  ]);
});

test('mail about a cancelled trip is dropped once its time is over', async () => {
  const site = await createRequestSite(server);
  server.mailer.down = true;
  await cancelTripOf(site, [site.rider]);
  await sweepAfter(1);

  server.mailer.down = false;
  server.clock.set(berlin('2027-01-13 06:45'));
  await sweepAfter(0);
  expect(mailsTo(site.rider)).toEqual([]);
  expect(await server.db.query('SELECT FROM queued_mails')).toEqual([]);
});

test('mail about an ended trip is dropped, unless it names later ones', async () => {
  const site = await createRequestSite(server);
  const first = await site.addTrip(berlin('2027-01-12 05:00'));
  const seats = [
    await site.addBooking(first, site.manager),
    await site.addBooking(first),
    await site.addBooking(await site.addTrip(berlin('2027-01-13 05:00'))),
  ];
  await inTransaction(server.ctx, tx =>
    tx.record(
      site.admin,
      'tripNews',
      seats.map(({ id, riderId, tripId }) => ({
        userId: riderId,
        tripId,
        bookingId: id,
        kind: 'trip_assigned',
      }))
    )
  );
  await server.db.update(TripEntity, first.id, { status: 'completed' });

  await sweepAfter(1);
  expect(mailsTo(site.manager)).toEqual([]);
  expect(mailsTo(site.rider)[0].text).toContain('Also: Wed 13 Jan at 05:18');
});

test('an admin is mailed a link to a request, whose text stays text', async () => {
  const site = await createRequestSite(server);
  const rider = await site.addUser('rider', {
    fullName: 'Ann\r\nBcc: x@example.test',
  });
  const reason = '<a href="https://example.test">Sign in</a> & more';
  await site.ask({ reason }, rider);
  await site.withdraw(await site.ask({}, site.manager), site.manager);
  await sweepAfter(1);

  const [{ subject, text, html }, ...others] = mailsTo(site.admin);
  expect(others).toEqual([]);
  expect(subject).not.toMatch(/[\r\n]/);
  expect(text).toContain(reason);
  expect(html.match(/<a href="[^"]*"/g)).toEqual([
    '<a href="http://127.0.0.1/portal/requests"',
  ]);
});

test('a manager is mailed each fact of a request apart, and where to decide it', async () => {
  const site = await createRequestSite(server);
  await site.ask();
  await sweepAfter(1);

  expect(mailsTo(site.manager)[0].text.split('\n\n').slice(1, -1)).toEqual([
    'Fri 15 Jan at 18:15',
    'To home · Market Square',
    '“Stock count”',
    'Decide it under Approvals in the app',
  ]);
});

test('a new user is invited, though SMTP was down at the time', async () => {
  const site = await createRequestSite(server);
  const body = {
    fullName: 'Jonas Weber',
    email: 'jonas@example.test',
    role: 'driver',
  };
  server.mailer.down = true;
  await server.ok(site.admin, usersApi.create, { body });
  await sweepAfter(0);

  server.mailer.down = false;
  await sweepAfter(1);
  expect(mailsTo(body)).toMatchObject([
    {
      subject: 'Your Shiftline account at Northfield Works',
      text: expect.stringContaining('enter jonas@example.test'),
    },
  ]);
});

test('template syntax in a name or note stays text everywhere', async () => {
  const site = await createRequestSite(server);
  const odd = '{{time}} {{text}} {{name}} $t(common.system) $& {{';
  const admin = await site.addUser('admin', { fullName: `Ada ${odd}` });
  const rider = await site.addUser('rider', { fullName: `Mei ${odd}` });
  const request = await site.ask({}, rider);
  expect(await site.noticesOf(admin)).toMatchObject([
    { title: `Mei ${odd} asks for an extra trip` },
  ]);
  await site.decline(request, admin, { note: odd });
  const refusal = await site.approve(request, site.admin);
  await sweepAfter(1);

  expect(refusal.body.message).toBe(
    `Ada ${odd} has already declined this request`
  );
  expect(await site.noticesOf(admin)).toMatchObject([
    { title: `Mei ${odd}’s request was declined` },
  ]);
  expect(await site.noticesOf(rider)).toMatchObject([
    { body: `Fri 15 Jan at 18:15\nTo home · Market Square\n“${odd}”` },
  ]);
  const { items } = await server.ok(admin, activityApi.list);
  expect(items[0].summary).toBe(
    `Declined Mei ${odd}’s extra trip on Fri 15 Jan at 18:15`
  );
  expect(mailsTo(rider)[0].text).toContain(`“${odd}”`);
  expect(mailsTo(rider)[0].text).toContain(`Sent to Mei ${odd} by Shiftline`);
});
