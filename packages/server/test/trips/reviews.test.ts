// A review says of each seat what then becomes of it, the roster's work included.

import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { expect, test } from 'vitest';
import { MONDAY, openPlant } from '../roster/plant';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Three riders are rostered onto the 05:00, and a van at 04:45 has two seats. */
async function openBusyShift() {
  const plant = await openPlant(server);
  const riders = [];
  for (const fullName of ['Cem', 'Ana', 'Ben']) {
    riders.push(await plant.addRider({ fullName }));
    await plant.roster('E', riders.at(-1));
    server.clock.set(+server.clock.now() + 1000);
  }
  await plant.ok(timetablesApi.create, {
    ...plant.timetables['05:00'],
    departTime: '04:45',
    vehicleId: (await plant.addVehicle(2)).id,
  });
  const firstSeats = () =>
    Promise.all(riders.map(async rider => (await plant.seatsOf(rider))[0]));
  return { ...plant, riders, firstSeats };
}

test('seats that the roster books on another bus are moved, not lost', async () => {
  const plant = await openBusyShift();
  const { id } = plant.timetables['05:00'];
  expect(await plant.ok(timetablesApi.preview, { id })).toMatchObject({
    seats: { moved: 2, lost: 1 },
    movedByRoster: 2,
    losing: ['Ben'],
  });
  await plant.ok(timetablesApi.remove, undefined, { id });
  expect(await plant.firstSeats()).toEqual([
    'Mon 05:03',
    'Mon 05:03',
    'Mon 14:15',
  ]);
});

test('a rider whom the admin moves comes before the roster, and never onto a cancelled trip', async () => {
  const plant = await openBusyShift();
  const bus = await plant.tripAt(`${MONDAY} 05:00`);
  const van = await plant.tripAt(`${MONDAY} 04:45`);
  const [bens] = await plant.bookingsOf(plant.riders[2]);
  const displaced = [{ bookingId: bens.id, toTripId: van.id }];
  const both = { tripIds: [bus.id, van.id], displaced };
  expect((await plant.call(adminTripsApi.cancelMany, both)).body.code).toBe(
    'trip_cancelled'
  );

  const body = { tripIds: [bus.id], displaced };
  expect(await plant.ok(adminTripsApi.previewCancel, body)).toMatchObject({
    seats: { moved: 2, lost: 1 },
    movedByRoster: 1,
    losing: ['Ana'],
    riders: { people: 3 },
  });
  await plant.ok(adminTripsApi.cancelMany, body);
  expect(await plant.firstSeats()).toEqual([
    'Mon 05:03',
    'Mon 14:15',
    'Mon 05:03',
  ]);
});
