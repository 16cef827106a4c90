// A roster's import works on two lines at once.

import { expect, test } from 'vitest';
import { startBulkJob } from '../../src/services/bulk/bulkJobs';
import { inTransaction } from '../../src/services/context';
import { lockSetup } from '../../src/services/organisations/lockSetup';
import { replanRoster } from '../../src/services/roster/followChanges';
import { MONDAY } from '../roster/plant';
import { rosterPlant } from '../sheets/rosterPlant';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Confirms a roster for two lines, and holds Ilse's up until `meanwhile` is done. */
async function confirmHalfway(meanwhile) {
  const plant = await rosterPlant(server);
  const route = await plant.addRoute('South line', 'to_work');
  const trip = await plant.addTrip(berlin(`${MONDAY} 05:05`), { route });
  await server.db.update('users', plant.ilse.id, {
    routeId: route.id,
    homeStopId: route.stops[0].id,
  });
  const job = await plant.preview(
    'Staff no,Mon 18/01/2027,Tue 19/01/2027,Wed 20/01/2027',
    '0021,E,OFF,OFF',
    '0022,L,OFF,OFF'
  );

  const { confirming } = await server.db.transaction(async holder => {
    await holder.query('SELECT FROM trips WHERE id = $1 FOR NO KEY UPDATE', [
      trip.id,
    ]);
    const confirming = plant.confirm(job);
    await expect.poll(() => plant.seatsOf(plant.jose)).toHaveLength(2);
    await meanwhile(plant);
    return { confirming };
  });
  return { plant, applied: await confirming };
}

test('a line is booked while the one before it waits for a lock', async () => {
  const { plant, applied } = await confirmHalfway(async ({ seatsOf, ilse }) =>
    expect(await seatsOf(ilse)).toEqual([])
  );

  expect(applied).toMatchObject({ counts: { new: 3 } });
  expect(await plant.seatsOf(plant.ilse)).toEqual(['Mon 05:05']);
  for (const rider of [plant.ilse, plant.jose])
    expect(await plant.noticesOf(rider)).toHaveLength(1);
});

test('another change to the roster leaves it to the import to tell its riders', async () => {
  const { plant } = await confirmHalfway(async ({ admin, noticesOf, jose }) => {
    await inTransaction(server.ctx, tx =>
      startBulkJob(tx, admin, replanRoster, { from: '2027-02-01' })
    );
    expect(await noticesOf(jose)).toEqual([]);
  });

  expect(await plant.noticesOf(plant.jose)).toHaveLength(1);
});

test('a change to the set-up goes ahead of the steps that come after it', async () => {
  const { admin } = await createSite(server);
  const order = [];
  const take = (name: string, shared: boolean) =>
    inTransaction(server.ctx, async tx => {
      await lockSetup(tx, admin, shared);
      order.push(name);
    });

  const waiting = await inTransaction(server.ctx, async tx => {
    await lockSetup(tx, admin, true);
    const change = take('change', false);
    await expect.poll(server.countWaiting).toBe(1);
    const step = take('next step', true);
    await expect.poll(server.countWaiting).toBe(2);
    return [change, step];
  });
  await Promise.all(waiting);

  expect(order).toEqual(['change', 'next step']);
});
