// Long changes commit in steps, hold nobody up, and outlive their server.

import { randomUUID } from 'node:crypto';
import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { settingsApi } from '@shiftline/shared/contracts/admin/settings';
import {
  closuresApi,
  timetablesApi,
} from '@shiftline/shared/contracts/admin/timetables';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { addDays } from '@shiftline/shared/rules/time';
import { expect, onTestFinished, test } from 'vitest';
import { resumeBulkJobs, startBulkJob } from '../../src/services/bulk/bulkJobs';
import { inTransaction } from '../../src/services/context';
import { changeSetup } from '../../src/services/organisations/lockSetup';
import { csv } from '../sheets/files';
import { importingSite, shift } from '../sheets/importing';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db, ok, call, countWaiting } = server;
const DATES = Array.from({ length: 20 }, (_, days) =>
  addDays('2027-01-13', days)
);

async function addRiders({ org, toWork }, length: number) {
  const riders = Array.from({ length }, (_, index) => ({
    id: randomUUID(),
    orgId: org.id,
    role: 'rider',
    fullName: `Rider ${index}`,
    email: `${randomUUID()}@example.test`,
    routeId: toWork.id,
  }));
  await db.insert('users', riders);
  return riders;
}

/** A daily bus, and a sheet that fills it for 20 days: 1,600 rows, in two steps. */
async function busySite() {
  const site = await importingSite(server);
  const riders = await addRiders(site, 80);
  await ok(site.admin, timetablesApi.create, {
    body: {
      routeId: site.toWork.id,
      vehicleId: (await site.addVehicle(80)).id,
      driverId: site.driver.id,
      departTime: '05:00',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      fromDate: DATES[0],
      untilDate: DATES.at(-1),
    },
  });
  const job = await site.preview(
    ...riders.flatMap(who => DATES.map(date => shift(who, date)))
  );
  const trips = () =>
    db.find('trips', {
      where: { orgId: site.org.id },
      order: { departAt: 'ASC' },
    });
  /** How many trips each notice of this kind names. */
  const told = async (kind: string) =>
    (await site.notices())
      .filter(
        notice => notice.kind === kind && notice.userId !== site.driver.id
      )
      .map(({ payload }) => payload.laterPickups.length + 1);
  return {
    ...site,
    riders,
    job,
    trips,
    told,
    lastTrip: (await trips()).at(-1),
  };
}

/** Starts the work, and holds it up where it needs that row. */
async function stalledAt(table: string, { id }, start, meanwhile) {
  const { work } = await db.transaction(async holder => {
    await holder.query(`SELECT FROM ${table} WHERE id = $1 FOR NO KEY UPDATE`, [
      id,
    ]);
    const work = start();
    await expect.poll(countWaiting, { timeout: 10_000 }).toBeGreaterThan(0);
    await meanwhile();
    return { work };
  });
  return work;
}

test('an import shows its progress, and frees the trips that it has done', async () => {
  const site = await busySite();
  const {
    job,
    riders: [rider],
  } = site;

  const applied = await stalledAt(
    'trips',
    site.lastTrip,
    () => site.confirm(job),
    async () => {
      expect(await site.on(importsApi.get, job)).toMatchObject({
        status: 'validated',
        rowsSaved: 800,
      });
      const { items } = await ok(rider, bookingsApi.list);
      await ok(rider, bookingsApi.cancel, { params: { id: items[0].id } });
      expect(await site.told('trip_assigned')).toEqual([]);
      for (const endpoint of [importsApi.discard, importsApi.recheck]) {
        const reply = await call(site.admin, endpoint, {
          params: { id: job.id },
          body: {},
        });
        expect(reply.body.code).toBe('already_applied');
      }
    }
  );

  expect(applied).toMatchObject({
    status: 'applied',
    rowsSaved: null,
    counts: { new: 1600 },
  });
  // The seat that was cancelled meanwhile isn't announced.
  expect((await site.told('trip_assigned')).sort()).toEqual([
    19,
    ...Array(79).fill(20),
  ]);
});

test('a server that wakes up after its job was taken over repeats no step', async () => {
  const { admin } = await createSite(server);
  const endPlanning = [];
  const stepsRun = [];
  const task = {
    kind: 'counting',
    async plan() {
      const run = endPlanning.length;
      await new Promise(end => endPlanning.push(end));
      return [{ run: () => stepsRun.push(run) }];
    },
    finish: async () => null,
  };

  const first = inTransaction(server.ctx, tx =>
    startBulkJob(tx, admin, task, {})
  );
  await expect.poll(() => endPlanning.length).toBe(1);
  await db.query('UPDATE bulk_jobs SET "runId" = NULL, "leasedUntil" = now()');
  const second = resumeBulkJobs([task])(server.ctx);
  await expect.poll(() => endPlanning.length).toBe(2);
  for (const end of endPlanning) end();
  await Promise.all([first, second]);

  expect(stepsRun).toEqual([1]);
});

test('an import that loses its database midway is finished by the sweep', async () => {
  const site = await busySite();
  const confirm = () =>
    call(site.admin, importsApi.confirm, { params: { id: site.job.id } });

  const { status } = await stalledAt('trips', site.lastTrip, confirm, () =>
    db.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`
    )
  );
  expect(status).toBe(503);
  expect(await site.bookings()).toHaveLength(800);
  await server.runJobs();

  expect(await site.on(importsApi.get, site.job)).toMatchObject({
    status: 'applied',
    counts: { new: 1600 },
  });
  expect(await site.told('trip_assigned')).toEqual(Array(80).fill(20));
});

test('a step that keeps failing is reported, and the others are applied', async () => {
  const site = await busySite();
  const [first] = await site.trips();
  await db.query(
    `ALTER TABLE bookings ADD CONSTRAINT broken CHECK ("tripId" <> '${first.id}')`
  );
  onTestFinished(() => db.query('ALTER TABLE bookings DROP CONSTRAINT broken'));

  const applied = await site.confirm(site.job);

  expect(applied).toMatchObject({
    counts: { new: 800, error: 800 },
    failedSincePreview: 800,
  });
  expect(applied.errors[0].message).toContain('Not saved');
  expect(await site.told('trip_assigned')).toEqual(Array(80).fill(10));
});

test('a step that fails once is still done before those that count on it', async () => {
  const { admin } = await createSite(server);
  const tried = [];
  const run = (item: string) => () => {
    tried.push(item);
    if (tried.length === 1) throw new Error('Lost three deadlocks');
  };
  const task = {
    kind: 'in order',
    plan: async (_ctx, _job, done) =>
      ['free a seat', 'take it']
        .filter(item => !done.has(item))
        .map(item => ({ items: [item], run: run(item) })),
    finish: async () => null,
  };

  await inTransaction(server.ctx, tx => startBulkJob(tx, admin, task, {}));

  expect(tried).toEqual(['free a seat', 'free a seat', 'take it']);
});

test('a notice that can’t be made costs nobody else theirs', async () => {
  const site = await busySite();
  await db.query(
    `ALTER TABLE notifications ADD CONSTRAINT broken CHECK ("userId" <> '${site.riders[0].id}')`
  );
  onTestFinished(() =>
    db.query('ALTER TABLE notifications DROP CONSTRAINT broken')
  );

  await site.confirm(site.job);

  expect(await site.told('trip_assigned')).toEqual(Array(79).fill(20));
});

test('a people sheet saves managers first, and keeps what an admin changes meanwhile', async () => {
  const site = await importingSite(server);
  const riders = await addRiders(site, 201);
  const boss = `${randomUUID()}@example.test`;
  const rows = [
    ...riders.map(({ email }) => ['New Name', email, boss]),
    ['Ada Boss', boss, ''],
  ];
  const job = await site.upload(csv([['Name', 'Email', 'Manager'], ...rows]), {
    kind: 'people',
  });
  const { id } = riders.at(-1);

  const { counts } = await stalledAt(
    'users',
    riders[0],
    () => site.confirm(job),
    () => db.update('users', id, { active: false })
  );

  expect(counts).toMatchObject({ new: 1, changed: 201, error: 0 });
  expect(await db.findOneBy('users', { id })).toMatchObject({
    fullName: 'New Name',
    active: false,
    managerId: expect.any(String),
  });
});

test.each([
  [
    'a closure',
    closuresApi.create,
    { name: 'Flood', fromDate: DATES[0], untilDate: DATES.at(-1) },
    'trip_cancelled',
    { status: 'cancelled' },
  ],
  [
    'a new timezone',
    settingsApi.update,
    { timezone: 'Europe/London' },
    'trip_changed',
    { departAt: berlin('2027-01-13 06:00') },
  ],
])(
  '%s commits in steps, and tells each rider once',
  async (_, endpoint, body, kind, firstTrip) => {
    const site = await busySite();
    await site.confirm(site.job);

    await stalledAt(
      'trips',
      site.lastTrip,
      () => ok(site.admin, endpoint, { body }),
      async () => expect((await site.trips())[0]).toMatchObject(firstTrip)
    );

    expect(await site.told(kind)).toEqual(Array(80).fill(20));
  }
);

test('a large assignment reaches everyone, or is refused before anyone', async () => {
  const site = await createSite(server);
  await addRiders(site, 599);
  const { id: managerId } = await site.addUser('manager');
  const assign = matching =>
    call(site.admin, usersApi.assign, { body: { matching, managerId } });

  expect((await assign({})).body.fields).toHaveProperty('managerId');
  expect(await db.countBy('users', { managerId })).toBe(0);
  expect((await assign({ role: 'rider' })).body.assigned).toBe(600);
  expect(await db.countBy('users', { managerId })).toBe(600);
});

test('an office’s waiting changes share one connection, and hold up no other office', async () => {
  const [site, other] = [await createSite(server), await createSite(server)];
  const addBus = ({ admin }, plate: string) =>
    ok(admin, vehiclesApi.create, { body: { plate, capacity: 9 } });
  const addMany = () =>
    Promise.all(Array.from({ length: 20 }, (_, at) => addBus(site, `B ${at}`)));

  const { adding } = await changeSetup(server.ctx, site.admin, async () => {
    const adding = addMany();
    await expect.poll(countWaiting, { timeout: 10_000 }).toBeGreaterThan(0);
    await addBus(other, 'C 1');
    expect(await countWaiting()).toBe(1);
    return { adding };
  });
  await adding;
});
