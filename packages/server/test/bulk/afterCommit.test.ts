// What follows a change's commit neither holds its locks nor costs its answer.

import { absencesApi } from '@shiftline/shared/contracts/absences';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { expect, test } from 'vitest';
import { MONDAY, openPlant } from '../roster/plant';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db, ok, call, countWaiting } = server;

test('many riders are told with no trip locked, also if their server fails first', async () => {
  const site = await createSite(server);
  const tripIds = [];
  for (const time of ['05:00', '13:00']) {
    const trip = await site.addTrip(berlin(`2027-01-14 ${time}`), {
      capacity: 55,
    });
    tripIds.push(trip.id);
    for (let seat = 0; seat < 55; seat++)
      await site.addBooking(trip, await site.addUser('rider'));
  }

  await server.ctx.bulkDb.transaction(async holder => {
    await holder.query('LOCK notifications');
    const cancelling = call(site.admin, adminTripsApi.cancelMany, {
      body: { tripIds },
    });
    // 111 people are told in two steps, side by side.
    await expect.poll(countWaiting, { timeout: 10_000 }).toBe(2);
    expect(
      await db.query(
        'SELECT status FROM trips WHERE id = ANY($1) FOR NO KEY UPDATE NOWAIT',
        [tripIds]
      )
    ).toEqual(Array(2).fill({ status: 'cancelled' }));
    await db.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`
    );
    await cancelling;
  });
  await server.runJobs();

  const told = await db.findBy('notifications', {
    orgId: site.org.id,
    kind: 'trip_cancelled',
  });
  expect(told).toHaveLength(111);
  expect(new Set(told.map(({ userId }) => userId)).size).toBe(111);
});

test('a rider is answered while the office’s roster job runs, and their seats follow it', async () => {
  const plant = await openPlant(server);
  await plant.roster('E');
  const seats = await plant.seatsOf();
  const { id } = await ok(plant.rider, absencesApi.create, {
    body: { fromDate: MONDAY, untilDate: MONDAY },
  });
  const [running] = await db.query(
    `INSERT INTO bulk_jobs (id, "orgId", kind, input, "createdAt", "leasedUntil")
     VALUES (gen_random_uuid(), $1, 'roster', '{}', now(), now() + interval '1 hour')
     RETURNING id`,
    [plant.org.id]
  );

  await ok(plant.rider, absencesApi.end, { params: { id } });

  expect(await plant.seatsOf()).toEqual([]);
  await db.delete('bulk_jobs', running.id);
  await expect.poll(() => db.count('bulk_jobs'), { timeout: 10_000 }).toBe(0);
  expect(await plant.seatsOf()).toEqual(seats);
  expect(seats).toHaveLength(2);
});

test('a phone leaves an older job, which may be large, to the office', async () => {
  const plant = await openPlant(server);
  await plant.roster('E');
  const { id } = await ok(plant.rider, absencesApi.create, {
    body: { fromDate: MONDAY, untilDate: MONDAY },
  });
  await db.query(
    `INSERT INTO bulk_jobs (id, "orgId", kind, input, "createdAt", "leasedUntil")
     VALUES (gen_random_uuid(), $1, 'roster', '{}', now(), now())`,
    [plant.org.id]
  );

  await ok(plant.rider, absencesApi.end, { params: { id } });
  expect(await db.count('bulk_jobs')).toBe(2);

  await server.runJobs();
  await expect.poll(() => db.count('bulk_jobs'), { timeout: 10_000 }).toBe(0);
  expect(await plant.seatsOf()).toHaveLength(2);
});
