// Who hears that a bus has a new plate.

import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { openDesk } from '../trips/desk';

const server = await startTestServer();

test('riders and drivers of coming trips hear once, and not of a new spelling', async () => {
  const desk = await openDesk(server);
  for (const day of [13, 14])
    await desk.addBooking(await desk.addTrip(berlin(`2027-01-${day} 05:00`)));
  await desk.addBooking(
    await desk.addTrip(berlin('2027-01-11 05:00')),
    desk.manager
  );

  for (const plate of ['KT 9', 'kt9'])
    await desk.ok(vehiclesApi.update, { plate }, desk.vehicle);

  const changes = [{ field: 'vehicle', from: 'KT 4821', to: 'KT 9' }];
  for (const person of [desk.rider, desk.driver])
    expect(await desk.toldTo(person)).toMatchObject([
      {
        kind: 'trip_changed',
        payload: { changes, laterPickups: [expect.any(String)] },
      },
    ]);
  expect(await desk.toldTo(desk.manager)).toEqual([]);
});
