// A roster's import works on two lines at once.

import { expect, test } from 'vitest';
import { MONDAY } from '../roster/plant';
import { rosterPlant } from '../sheets/rosterPlant';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test('a line is booked while the one before it waits for a lock', async () => {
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
    expect(await plant.seatsOf(plant.ilse)).toEqual([]);
    return { confirming };
  });

  expect(await confirming).toMatchObject({ counts: { new: 3 } });
  expect(await plant.seatsOf(plant.ilse)).toEqual(['Mon 05:05']);
  for (const rider of [plant.ilse, plant.jose])
    expect(await plant.noticesOf(rider)).toHaveLength(1);
});
