// The built server while PostgreSQL, SMTP or a socket is away.

import { announcementsApi } from '@shiftline/shared/contracts/admin/announcements';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { authApi } from '@shiftline/shared/contracts/auth';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startInbox } from '../../dev/mail/inbox';
import { startDeployment } from './support/deployment';
import { bookedIn, codesIn, prepareRush, SEATS } from './support/rush';

const deployment = await startDeployment();
const { db, database, addRelay, addServer, clientOf, openApp } = deployment;
const inbox = await startInbox();
afterAll(inbox.stop);
const smtp = await addRelay(inbox.smtpUrl);

async function addRelayedServer() {
  const link = await addRelay(database.url);
  return {
    link,
    ...(await addServer({ DATABASE_URL: link.url, SMTP_URL: smtp.url })),
  };
}
const servers = await Promise.all([addRelayedServer(), addRelayedServer()]);
const [one, other] = servers;

const healthOf = async ({ url }) => (await fetch(`${url}/health`)).status;
const messagesOf = app =>
  app.inbox.map(({ payload }) => payload.message).sort();

async function announce({ admin }, server, message: string) {
  const api = await clientOf(admin, server);
  await api.call(announcementsApi.send, { body: { to: 'everyone', message } });
}

test(
  'the database is cut five times, and servers and clients recover unaided',
  { timeout: 120_000 },
  async () => {
    const rush = await prepareRush(deployment, 250, 5);
    await db.update('users', { orgId: rush.org.id }, { noMailbox: true });
    const apps = [
      await openApp(rush.rider, one),
      await openApp(rush.manager, other),
    ];
    const outcomes = [];
    const failures = [];
    const messages = [];

    for (const [round, victims] of [
      [one],
      [other],
      servers,
      [one],
      servers,
    ].entries()) {
      const indexes = Array.from(
        { length: 50 },
        (_, index) => round * 50 + index
      );
      const book = (index: number) => rush.book(index, servers[index % 2]);
      const stall = await deployment.stallWritesTo('activities');
      const halfDone = announce(rush, victims[0], 'Never sent').catch(
        error => error
      );
      await stall.reached();
      const calls = indexes.map(book);
      await Promise.race(calls);

      for (const { link } of victims) link.cut();
      await stall.release();
      const firstTries = await Promise.all(calls);
      failures.push(
        await halfDone,
        ...firstTries.filter(
          ({ code }) => !['booked', 'trip_full'].includes(code)
        )
      );
      for (const server of victims) expect(await healthOf(server)).toBe(503);
      // The cut server's app can't hear of this one until the link is back.
      const spared = servers.find(server => !victims.includes(server));
      messages.push(`Outage ${round}`);
      if (spared) await announce(rush, spared, `Outage ${round}`);

      for (const { link } of victims) link.restore();
      for (const server of victims)
        await expect.poll(() => healthOf(server)).toBe(200);
      if (!spared) await announce(rush, one, `Outage ${round}`);
      outcomes.push(
        ...(await Promise.all(
          firstTries.map((outcome, at) =>
            outcome.code === 'unavailable' ? book(indexes[at]) : outcome
          )
        ))
      );
      await expect
        .poll(() => apps.map(messagesOf))
        .toEqual([messages, messages]);
    }

    expect(codesIn(failures)).toEqual(['unavailable']);
    expect(codesIn(outcomes)).toEqual(['booked', 'trip_full']);
    expect(bookedIn(outcomes)).toHaveLength(5 * SEATS);
    expect(await rush.heldSeats()).toEqual(bookedIn(outcomes));
    expect(apps).toMatchObject([
      { isSignedOut: false },
      { isSignedOut: false },
    ]);

    // Events cross between the servers again, in both directions.
    for (const server of servers) {
      messages.push(`Sent through ${server.port}`);
      await announce(rush, server, messages.at(-1));
      await expect
        .poll(() => apps.map(messagesOf))
        .toEqual([messages.toSorted(), messages.toSorted()]);
    }
  }
);

test('a database that never answers fails the health check, a booking and a start, until it answers again', async () => {
  const rush = await prepareRush(deployment, 2);
  expect(await healthOf(one)).toBe(200);

  one.link.silence();
  onTestFinished(one.link.restore);
  await Promise.all([
    expect(healthOf(one)).resolves.toBe(503),
    expect(rush.book(1, one)).resolves.toEqual({ code: 'unavailable' }),
    expect(addServer({ DATABASE_URL: one.link.url })).rejects.toThrow(
      'PostgreSQL doesn’t answer at DATABASE_URL'
    ),
  ]);

  one.link.restore();
  await expect.poll(() => healthOf(one)).toBe(200);
  expect(await rush.book(0, one)).toMatchObject({ code: 'booked' });
  expect(await rush.heldSeats()).toHaveLength(1);
});

test('someone deactivated while their server was cut off is signed out once it is back', async () => {
  const { admin, rider } = await prepareRush(deployment, 1);
  const app = await openApp(rider, one);
  const api = await clientOf(admin, other);

  one.link.cut();
  await api.call(usersApi.update, { params: rider, body: { active: false } });
  one.link.restore();

  await expect.poll(() => app.isSignedOut).toBe(true);
});

test('an app whose socket drops comes back and catches up, though its token has run out', async () => {
  const rush = await prepareRush(deployment, 1);
  const network = await addRelay(other.url);
  const app = await openApp(rush.rider, network);

  network.cut();
  app.tokens.accessToken = 'no longer accepted';
  await announce(rush, one, 'In the tunnel');
  network.restore();
  await expect.poll(() => messagesOf(app)).toEqual(['In the tunnel']);

  await announce(rush, one, 'Out again');
  await expect
    .poll(() => messagesOf(app))
    .toEqual(['In the tunnel', 'Out again']);
});

test('without SMTP every call succeeds, and each mail goes out once when it is back', async () => {
  const { org, admin, driver, riders, trips, book } = await prepareRush(
    deployment,
    1
  );
  const api = await clientOf(admin, one);
  const newcomer = {
    fullName: 'Ada Novak',
    email: 'ada@example.test',
    role: 'rider',
  };
  const skipWait = (table: string, column: string) =>
    db.query(`UPDATE ${table} SET "${column}" = $2 WHERE "orgId" = $1`, [
      org.id,
      new Date(Date.now() - 60_000),
    ]);
  await book(0, one);

  smtp.cut();
  await api.call(usersApi.create, { body: newcomer });
  await api.call(authApi.requestCode, { body: { email: admin.email } });
  await api.call(adminTripsApi.cancel, { params: trips[0] });
  await skipWait('notifications', 'mailDueAt');
  const waiting = () => db.countBy('queued_mails', { orgId: org.id });
  await expect.poll(waiting).toBe(4);
  await expect
    .poll(() => db.query('SELECT fault FROM mail_relay'), { timeout: 40_000 })
    .toEqual([{ fault: 'unreachable' }]);

  smtp.restore();
  // A mail under way is claimed for two minutes; a failed one is due sooner.
  const skipPause = () =>
    db.query(`UPDATE mail_relay SET "pausedUntil" = NULL;
      UPDATE queued_mails SET "dueAt" = now() WHERE "dueAt" < now() + interval '1 min'`);
  await expect.poll(() => skipPause().then(waiting)).toBe(0);
  const lettersTo = ({ email }) => inbox.mails.filter(({ to }) => to === email);
  for (const person of [newcomer, admin, driver, riders[0]])
    expect(lettersTo(person)).toHaveLength(1);

  const code = new RegExp(`\\b${lettersTo(admin)[0].subject.slice(0, 6)}\\b`);
  expect(one.output() + other.output()).not.toMatch(code);
});
