import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { fillPath } from '@shiftline/shared/contracts/endpoint';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { addMinutes } from '@shiftline/shared/rules/time';
import { expect, onTestFinished, test } from 'vitest';
import { createThrowAwayDatabase } from '../../dev/database';
import { startInbox } from '../../dev/mail/inbox';
import { startProductionServer } from '../../dev/productionServer';
import { openDatabase } from '../../packages/server/src/db/dataSource';
import { signAccessToken } from '../../packages/server/src/services/accounts/accessTokens';
import { testEnvironment } from '../../packages/server/test/support/environment';
import { createSite } from '../../packages/server/test/support/site';

test('a server killed straight after a cancellation loses no notification', async () => {
  const [database, inbox] = await Promise.all([
    createThrowAwayDatabase(),
    startInbox(),
  ]);
  const dataSource = await openDatabase(database.url);
  const settings = {
    ...testEnvironment(database.url),
    SMTP_URL: inbox.smtpUrl,
  };
  let server = await startProductionServer(settings);
  onTestFinished(async () => {
    await server.stop();
    await dataSource.destroy();
    await Promise.all([inbox.stop(), database.drop()]);
  });

  async function call(user, { method, path }, params?) {
    const token = await signAccessToken(
      { settings, clock: { now: () => new Date() } },
      user
    );
    return fetch(server.url + fillPath(path, params), {
      method,
      headers: { authorization: `Bearer ${token}` },
    });
  }

  const site = await createSite({ db: dataSource.manager });
  const trip = await site.addTrip(addMinutes(Date.now(), 24 * 60));
  const riders = await Promise.all(
    Array.from({ length: 5 }, () => site.addUser('rider'))
  );
  for (const rider of riders) await site.addBooking(trip, rider);

  const { ok } = await call(site.admin, adminTripsApi.cancel, { id: trip.id });
  await server.stop('SIGKILL');
  expect(ok).toBe(true);

  // Skips the minute that phones are given to acknowledge.
  await dataSource.query(
    `UPDATE notifications SET "mailDueAt" = "mailDueAt" - interval '1 min'`
  );
  server = await startProductionServer(settings);

  const people = [...riders, site.driver];
  for (const person of people) {
    const reply = await call(person, notificationsApi.list);
    expect(await reply.json()).toMatchObject({
      items: [{ kind: 'trip_cancelled', payload: { tripId: trip.id } }],
    });
  }
  await expect
    .poll(() => inbox.letters.map(({ to }) => to).sort())
    .toEqual(people.map(({ email }) => email).sort());
});
