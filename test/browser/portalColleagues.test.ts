// Two admins at work on the same things. Neither undoes the other's change.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { adminShiftsApi } from '@shiftline/shared/contracts/shifts';
import { test } from 'vitest';
import {
  chooseAction,
  fillIn,
  press,
  rowWith,
  submit,
  visit,
} from './support/portalForms';
import { berlin, createSite, expect, startProduct } from './support/product';

const product = await startProduct();

test('a colleague’s change to a route, vehicle, timetable or trip is kept', async () => {
  const site = await createSite(product);
  const { toWork, vehicle } = site;
  const relief = await site.addUser('driver', { fullName: 'Ines Duarte' });
  const colleague = product.as(await site.addUser('admin'));
  const trip = await site.addTrip(berlin('2027-01-12 09:00'));
  const timetable = await colleague.call(timetablesApi.create, {
    body: {
      routeId: toWork.id,
      driverId: site.driver.id,
      vehicleId: vehicle.id,
      departTime: '05:00',
      weekdays: [3],
      fromDate: '2027-01-01',
    },
  });
  const page = await product.openPortal(site.admin, {
    path: `/routes/${toWork.id}`,
  });
  const dialog = page.getByRole('dialog');

  async function renameMarket() {
    await page.getByRole('button', { name: /^3 Market Square/ }).click();
    await page.getByLabel('Stop name').fill('Market Hall');
    await press(page, 'Save route');
  }
  await expect(page.getByLabel('Route name')).toBeVisible();
  await colleague.call(adminRoutesApi.update, {
    params: toWork,
    body: { stops: toWork.stops.with(0, { ...toWork.stops[0], name: 'Quay' }) },
  });
  await renameMarket();
  await press(page, 'Discard mine and reload');
  await expect(page.getByRole('listitem').first()).toContainText('Quay');
  await renameMarket();
  await expect(page.getByText('Route saved')).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText([
    'Quay',
    'Market Hall',
  ]);

  await visit(page, 'Vehicles');
  await chooseAction(page, 'KT 4821', 'Edit');
  await colleague.call(vehiclesApi.update, {
    params: vehicle,
    body: { capacity: 53 },
  });
  await submit(page, 'Save', { Plate: 'KT 1' });
  await expect(rowWith(page, 'KT 1')).toContainText('53');

  await visit(page, 'Timetables');
  await chooseAction(page, 'North line 05:00', 'Edit');
  await colleague.call(timetablesApi.update, {
    params: timetable,
    body: { ...timetable, driverId: relief.id },
  });
  await expect(rowWith(page, '05:00')).toContainText('Ines Duarte');
  await fillIn(dialog, { 'Leaves at': '05:10' });
  await press(dialog, 'Review changes');
  await submit(page, 'Save changes');
  await expect(rowWith(page, '05:10')).toContainText('Ines Duarte');

  await visit(page, 'Trips');
  await chooseAction(page, 'North line 09:00', 'Change trip');
  await submit(page, 'Cancel');
  await colleague.call(adminTripsApi.update, {
    params: trip,
    body: { driverId: relief.id },
  });
  await chooseAction(page, 'North line 09:00', 'Change trip');
  await expect(dialog.getByRole('combobox', { name: 'Driver' })).toHaveValue(
    'Ines Duarte'
  );
});

test('a dialog that was left open undoes no shift’s hours, and takes no seat unseen', async () => {
  const site = await createSite(product);
  const colleague = product.as(await site.addUser('admin'));
  const trip = await site.addTrip(berlin('2027-01-12 09:00'));
  const shift = await colleague.call(adminShiftsApi.create, {
    body: { name: 'Night', startTime: '22:00', endTime: '06:00' },
  });
  const page = await product.openPortal(site.admin, {
    path: '/timetables?view=shifts',
  });
  const dialog = page.getByRole('dialog');

  await chooseAction(page, 'Night', 'Edit');
  await colleague.call(adminShiftsApi.update, {
    params: shift,
    body: { ...shift, startTime: '22:30' },
  });
  await submit(page, 'Save', { Codes: 'N' });
  await expect(page.getByRole('main')).toContainText(
    '22:30–06:00In rosters: N'
  );

  await visit(page, 'Trips');
  await chooseAction(page, 'North line 09:00', 'Cancel trip');
  await expect(dialog).toContainText('No rider’s seat is touched');
  await site.addBooking(trip);
  await press(dialog, 'Cancel this trip');
  await expect(dialog).toContainText(/Losing a seat: Mei.*Nothing was saved/);

  // After a refusal, too, it looks again.
  const json = { code: 'invalid', message: 'That bus is full' };
  await page.route(
    `**${adminTripsApi.cancelMany.path}`,
    route => route.fulfill({ status: 409, json }),
    { times: 1 }
  );
  await press(dialog, 'Cancel this trip');
  await expect(dialog).toContainText(json.message);
  await site.addBooking(trip, site.manager);
  await press(dialog, 'Cancel this trip');
  await expect(dialog).toContainText(/Nadia.*Nothing was saved/);
  await submit(page, 'Cancel this trip');
});
