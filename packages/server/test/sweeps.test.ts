// In every sweep, one bad record is logged and set aside while the rest go on.

import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { DAY_MS, MINUTE_MS } from '@shiftline/shared/rules/time';
import { expect, onTestFinished, test } from 'vitest';
import { TripEntity } from '../src/db/entities/Trip';
import { inTransaction } from '../src/services/context';
import { queueMail } from '../src/services/notifications/mail/outbox';
import { notify } from '../src/services/notifications/notify';
import { berlin, createSite } from './support/site';
import { startTestServer } from './support/testServer';

const server = await startTestServer();

/** Has every write of such a trip fail, until the returned function is called. */
async function breakTrips(condition: string) {
  await server.db.query(
    `ALTER TABLE trips ADD CONSTRAINT broken CHECK (NOT (${condition})) NOT VALID`
  );
  const mend = () =>
    server.db.query('ALTER TABLE trips DROP CONSTRAINT IF EXISTS broken');
  onTestFinished(mend);
  return mend;
}

const timesSetAside = (id: string) =>
  server.logLines.filter(
    line => line.includes('set aside') && line.includes(id)
  ).length;

test('a trip that can’t be closed stops no other, and is tried again later', async () => {
  const site = await createSite(server);
  const startedAt = berlin('2027-01-11 05:00');
  const trips = [];
  while (trips.length < 4) {
    const driverId = (await site.addUser('driver')).id;
    const fields = { status: 'started', startedAt, driverId, capacity: 9 };
    trips.push(await site.addTrip(startedAt, fields));
  }
  const running = () => server.db.findBy(TripEntity, { status: 'started' });
  const mend = await breakTrips(`id = '${trips[0].id}'`);
  await server.runJobs();
  await server.runJobs();
  expect(await running()).toMatchObject([{ id: trips[0].id }]);
  expect(timesSetAside(trips[0].id)).toBe(1);

  await mend();
  server.clock.advance(MINUTE_MS);
  await server.runJobs();
  expect(await running()).toEqual([]);
});

test('one organisation’s timetables stop no other’s', async () => {
  const sites = [await createSite(server), await createSite(server)];
  for (const { admin, toWork, vehicle, driver } of sites)
    await server.ok(admin, timetablesApi.create, {
      body: {
        routeId: toWork.id,
        vehicleId: vehicle.id,
        driverId: driver.id,
        departTime: '05:00',
        weekdays: [1, 2, 3, 4, 5, 6, 7],
        fromDate: '2027-01-12',
      },
    });
  const [bad, good] = sites.map(({ org }) => org.id).sort();
  const made = () => server.db.countBy(TripEntity, { orgId: good });
  const before = await made();
  await breakTrips(`"orgId" = '${bad}'`);
  server.clock.advance(DAY_MS);
  await server.runJobs();

  expect(await made()).toBe(before + 1);
  expect(timesSetAside(bad)).toBe(1);
});

test('a damaged notice or mail stops no other mail', async () => {
  const { rider, manager, driver } = await createSite(server);
  const notices = [
    { userId: driver.id, payload: { message: 'Damaged', tripId: 'no id' } },
    { userId: rider.id, payload: { message: 'Whole', tripId: null } },
  ].map(notice => ({ ...notice, kind: 'announcement' }));
  await inTransaction(server.ctx, tx => notify(tx, rider, notices));
  await queueMail(server.ctx, [
    {
      userId: manager.id,
      content: 'encrypted with another secret',
      urgency: 'immediate',
      expiresAt: berlin('2027-01-12 04:00'),
    },
  ]);
  server.clock.advance(MINUTE_MS);
  await server.runJobs();

  expect(server.mailer.sent).toMatchObject([{ to: rider.email }]);
});
