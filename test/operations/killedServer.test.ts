// The built server, killed or stopped in the middle of its work.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { afterAll, expect, test } from 'vitest';
import { startInbox } from '../../dev/mail/inbox';
import { csv, SHIFT_HEADER } from '../../packages/server/test/sheets/files';
import { shift } from '../../packages/server/test/sheets/importing';
import { startDeployment } from './support/deployment';
import { bookedIn, codesIn, prepareRush, SEATS } from './support/rush';

const deployment = await startDeployment();
const { db, addServer, clientOf, stallWritesTo } = deployment;
const inbox = await startInbox();
afterAll(inbox.stop);
const survivor = await addServer({ SMTP_URL: inbox.smtpUrl });

test('a server killed straight after a cancellation loses no notification', async () => {
  const doomed = await addServer();
  const { admin, driver, riders, trips, book } = await prepareRush(
    deployment,
    5
  );
  for (const index of riders.keys()) await book(index, doomed);
  const api = await clientOf(admin, doomed);

  await api.call(adminTripsApi.cancel, { params: trips[0] });
  await doomed.stop('SIGKILL');

  // Skips the minute that phones are given to acknowledge.
  await db.query(
    `UPDATE notifications SET "mailDueAt" = "mailDueAt" - interval '1 min'`
  );
  const people = [...riders, driver];
  for (const person of people)
    expect((await deployment.openApp(person, survivor)).inbox).toMatchObject([
      { kind: 'trip_cancelled', payload: { tripId: trips[0].id } },
    ]);
  await expect
    .poll(() => inbox.mails.map(({ to }) => to).sort())
    .toEqual(people.map(({ email }) => email).sort());
});

test('a server killed in a booking rush loses no acknowledged seat and oversells nothing', async () => {
  const doomed = await addServer();
  const { riders, book, heldSeats } = await prepareRush(deployment, 300, 5);
  const queue = riders.keys();
  const outcomes = [];
  const lanes = Array.from({ length: 30 }, async (_, lane) => {
    for (const index of queue) {
      outcomes[index] = await book(index, lane % 3 ? doomed : survivor);
      if (index === 60) await doomed.stop('SIGKILL');
    }
  });
  await Promise.all(lanes);
  expect(codesIn(outcomes)).toContain('no_connection');

  // Those who got no answer tap Book again.
  const settled = await Promise.all(
    outcomes.map((outcome, index) =>
      outcome.code === 'no_connection' ? book(index, survivor) : outcome
    )
  );
  expect(codesIn(settled)).toEqual(['booked', 'trip_full']);
  expect(bookedIn(settled)).toHaveLength(5 * SEATS);
  expect(await heldSeats()).toEqual(bookedIn(settled));
});

test('another server finishes an import whose server was killed', async () => {
  const doomed = await addServer();
  const { org, admin, riders, tomorrow, heldSeats } = await prepareRush(
    deployment,
    200,
    5
  );
  const [first, second] = [
    await clientOf(admin, doomed),
    await clientOf(admin, survivor),
  ];
  const { name, content } = csv([
    SHIFT_HEADER,
    ...riders.map(rider => shift(rider, tomorrow)),
  ]);
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  const params = await first.call(
    importsApi.upload,
    { query: {} },
    { form, timeoutMs: 60_000 }
  );
  const state = async () => ({
    status: (await second.call(importsApi.get, { params })).status,
    seats: (await heldSeats()).length,
    notices: await db.countBy('notifications', { orgId: org.id }),
  });

  // The notices follow the last of the seats.
  const stall = await stallWritesTo('notifications');
  const confirming = first
    .call(importsApi.confirm, { params })
    .catch(error => error);
  await expect.poll(() => db.countBy('bookings', { orgId: org.id })).toBe(200);
  await doomed.stop('SIGKILL');
  await stall.release();

  expect(await confirming).toMatchObject({ code: 'no_connection' });
  // Skips the wait for the dead server's lease.
  await db.query('UPDATE bulk_jobs SET "leasedUntil" = now()');
  await expect.poll(state).toEqual({
    status: 'applied',
    seats: 200,
    notices: 200,
  });
});

test('a server told to stop takes no new calls, answers the open ones and exits cleanly', async () => {
  const server = await addServer();
  const { rider, book, heldSeats } = await prepareRush(deployment, 2);
  await deployment.openApp(rider, server);
  const stall = await stallWritesTo('bookings');
  const booking = book(0, server);
  await stall.reached();

  const exited = server.stop();
  await expect
    .poll(() =>
      fetch(`${server.url}/health`).then(
        () => 'answers',
        () => 'refuses'
      )
    )
    .toBe('refuses');
  await stall.release();

  const { id } = await booking;
  expect(await heldSeats()).toEqual([id]);
  expect(await exited).toBe(0);
  expect(server.output()).toContain('"msg":"stopped"');
});
