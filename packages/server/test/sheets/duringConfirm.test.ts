import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { expect, test } from 'vitest';
import { inTransaction } from '../../src/services/context';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { importingSite, shift } from './importing';

const server = await startTestServer();

const AT_FIRST_SEATS = `SELECT FROM stops WHERE name = 'Market Square' FOR UPDATE`;
const AT_FIRST_NOTICES = 'LOCK notifications IN SHARE MODE';

/** Holds Confirm up, with the locks that it has by then. */
async function whileConfirming(site, job, hold: string, meanwhile) {
  const { confirming } = await inTransaction(server.ctx, async ({ db }) => {
    await db.query(hold);
    const confirming = site.confirm(job);
    await expect.poll(server.countWaiting, { timeout: 10_000 }).toBe(1);
    await meanwhile();
    return { confirming };
  });
  return confirming;
}

async function startAndScan({ id }, driver, rider) {
  await server.ok(driver, boardingApi.start, { params: { id } });
  const body = await server.ok(driver, boardingApi.qr, { params: { id } });
  await server.ok(rider, boardingApi.checkIn, { body });
}

test('a trip in the sheet starts and takes scans before Confirm has finished', async () => {
  server.clock.set(berlin('2027-01-12 04:50'));
  const site = await importingSite(server);
  const { rider, driver } = site;
  const due = await site.addTrip(berlin('2027-01-12 05:00'));
  await site.addTrip(berlin('2027-01-13 05:00'));
  const job = await site.preview(
    shift(rider, '2027-01-12'),
    shift(rider, '2027-01-13')
  );

  const applied = await whileConfirming(site, job, AT_FIRST_NOTICES, () =>
    startAndScan(due, driver, rider)
  );

  expect(applied.counts).toMatchObject({ new: 2, error: 0 });
});

test('other trips take bookings, start and take scans during a step of Confirm, however many riders wait to cancel', async () => {
  server.clock.set(berlin('2027-01-12 04:50'));
  const site = await importingSite(server);
  const { rider, manager, driver } = site;
  const due = await site.addTrip(berlin('2027-01-12 05:00'));
  const later = await site.addTrip(berlin('2027-01-13 05:00'));
  const unlisted = await site.addTrip(berlin('2027-01-13 13:00'));
  const register = who =>
    server.ok(who, notificationsApi.registerPushToken, {
      body: { token: who.id },
    });
  await register(manager);
  const others = await Promise.all(
    Array.from({ length: 20 }, async () => {
      const who = await site.addUser('rider');
      return { who, params: { id: (await site.addBooking(later, who)).id } };
    })
  );
  const boarding = await site.addUser('rider');
  await site.addBooking(due, boarding);
  await site.addTrip(berlin('2027-01-14 05:00'));
  const job = await site.preview(
    shift(rider, '2027-01-14'),
    shift(rider, '2027-01-13', '05:00'),
    shift(manager, '2027-01-13', '05:00')
  );

  let cancelling;
  const applied = await whileConfirming(site, job, AT_FIRST_SEATS, async () => {
    cancelling = others.map(({ who, params }) =>
      server.ok(who, bookingsApi.cancel, { params })
    );
    await expect
      .poll(server.countWaiting, { timeout: 10_000 })
      .toBeGreaterThan(1);
    await register(manager);
    await server.ok(boarding, bookingsApi.create, {
      body: { tripId: unlisted.id, stopId: unlisted.stops[0].id },
    });
    await startAndScan(due, driver, boarding);
  });

  await Promise.all(cancelling);
  expect(applied.counts).toMatchObject({ new: 3, error: 0 });
  const notices = await site.notices();
  expect(notices.filter(({ userId }) => userId === rider.id)).toMatchObject([
    { payload: { tripId: later.id, laterPickups: [expect.any(String)] } },
  ]);
});

test('a seat that a rider leaves for a bus about to start goes to the next row', async () => {
  server.clock.set(berlin('2027-01-12 04:50'));
  const site = await importingSite(server);
  await site.addTrip(berlin('2027-01-12 05:00'));
  const late = await site.addTrip(berlin('2027-01-12 13:00'), { capacity: 1 });
  await site.addBooking(late, site.rider, { source: 'import' });

  const { counts } = await site.apply(
    shift(site.manager, '2027-01-12', '13:00'),
    shift(site.rider, '2027-01-12', '05:00')
  );

  expect(counts).toMatchObject({ new: 1, changed: 1 });
});
