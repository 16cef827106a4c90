// An organisation's settings and its set-up checklist.

import { settingsApi } from '@shiftline/shared/contracts/admin/settings';
import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { expect, test } from 'vitest';
import { createFirstAdmin } from '../../src/services/people/createFirstAdmin';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const { ctx, call, ok, listen } = await startTestServer();

test('a new cut-off binds this organisation’s riders at once, and no other', async () => {
  const { admin, rider, addTrip } = await createSite(ctx);
  const other = await createSite(ctx);
  const trip = await addTrip(berlin('2027-01-12 04:00'));
  const { events } = await listen(rider);

  await ok(admin, settingsApi.update, { body: { bookingCutoffMin: 60 } });
  const body = { tripId: trip.id, stopId: rider.homeStopId };
  expect((await call(rider, bookingsApi.create, { body })).body.code).toBe(
    'booking_closed'
  );
  await expect
    .poll(() => events)
    .toContainEqual({ name: 'account:changed', data: null });
  expect((await ok(other.rider, meApi.get)).organisation.bookingCutoffMin).toBe(
    30
  );
});

test('a new cut-off for cancelling binds the seats already booked', async () => {
  const { admin, rider, addTrip, addBooking } = await createSite(ctx);
  const params = await addBooking(await addTrip(berlin('2027-01-12 04:00')));

  await ok(admin, settingsApi.update, { body: { cancelCutoffMin: 60 } });
  const { body } = await call(rider, bookingsApi.cancel, { params });
  expect(body.message).toBe('Cancelling closes 60 minutes before departure');
});

test.each([
  { timezone: 'Mars/Olympus' },
  { timezone: 'CET' },
  { cancelCutoffMin: -1 },
  { nightShiftEndsBy: '24:00' },
  { positionRetentionDays: 0 },
  { name: ' ' },
])('%o is refused beside its field', async change => {
  const { admin } = await createSite(ctx);
  const { body } = await call(admin, settingsApi.update, { body: change });
  expect(Object.keys(body.fields)).toEqual(Object.keys(change));
});

test('no organisation is founded in a timezone that the database lacks', async () => {
  const admin = { fullName: 'Asha Rao', email: 'asha@example.test' };
  await expect(
    createFirstAdmin(ctx, {
      name: 'Harbour Foods',
      timezone: 'Mars/Olympus',
      admin,
    })
  ).rejects.toThrow('Choose another city');
});

test('timetabled trips keep their clock time in a new timezone', async () => {
  const { admin, toWork, vehicle, driver } = await createSite(ctx);
  await ok(admin, timetablesApi.create, {
    body: {
      routeId: toWork.id,
      vehicleId: vehicle.id,
      driverId: driver.id,
      departTime: '05:10',
      weekdays: [3],
      fromDate: '2027-01-12',
    },
  });
  await ok(admin, settingsApi.update, { body: { timezone: 'Europe/London' } });
  expect((await ok(admin, tripsApi.list)).items).toMatchObject([
    { departAt: '2027-01-13T05:10:00.000Z' },
  ]);
});

test('the checklist follows what the organisation has', async () => {
  const { admin, vehicle, addTrip } = await createSite(ctx);
  await ok(admin, vehiclesApi.remove, { params: { id: vehicle.id } });
  const missing = async () =>
    Object.entries(await ok(admin, settingsApi.checklist)).flatMap(
      ([step, done]) => (done ? [] : step)
    );

  expect(await missing()).toEqual(['vehicle', 'trip']);
  await addTrip(berlin('2027-01-13 05:00'), { capacity: 20 });
  expect(await missing()).toEqual([]);
});
