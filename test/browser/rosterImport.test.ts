// An admin loads a month's grid as the planner keeps it, and then a correction.

import AxeBuilder from '@axe-core/playwright';
import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { adminShiftsApi } from '@shiftline/shared/contracts/shifts';
import { test } from 'vitest';
import { berlin, createSite, expect, startProduct } from './support/product';
import { csv, uploadSheet, xlsx } from './support/sheets';

const product = await startProduct();

const SHIFTS = [
  ['Early', '06:00', '14:00', '05:00', '14:15'],
  ['Night', '22:00', '06:00', '21:00', '06:15'],
];
const FEBRUARY = Array.from({ length: 28 }, (_, day) => day + 1);

test('a month’s grid is loaded with one answer, and a correction moves and releases seats', async () => {
  const site = await createSite(product);
  const admin = product.as(site.admin);
  for (const [name, startTime, endTime, ...departures] of SHIFTS) {
    await admin.call(adminShiftsApi.create, {
      body: { name, codes: [name[0]], startTime, endTime },
    });
    for (const [way, route] of [site.toWork, site.toHome].entries())
      await admin.call(timetablesApi.create, {
        body: {
          routeId: route.id,
          driverId: site.driver.id,
          vehicleId: site.vehicle.id,
          departTime: departures[way],
          weekdays: [1, 2, 3, 4, 5, 6, 7],
          fromDate: '2027-02-01',
        },
      });
  }
  const ilse = await site.addUser('rider', {
    fullName: 'Ilse Brandt',
    staffNumber: '0021',
    homeStopId: site.toWork.stops[0].id,
  });
  const page = await product.openPortal(site.admin, { path: '/import' });
  const press = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();
  const figure = (name: string) =>
    page.getByRole('group', { name, exact: true });

  await uploadSheet(
    page,
    await xlsx([
      ['February 2027'],
      ['Staff no', 'Name', ...FEBRUARY],
      [
        21,
        'Brandt, Ilse',
        ...FEBRUARY.map(day => (day % 14 > 0 && day % 14 < 6 ? 'F1' : 'Off')),
      ],
    ])
  );
  await expect(page.getByText('It is in 10 cells')).toBeVisible();
  await press('Early');
  await expect(figure('Seats to book')).toContainText('10');
  await press('Confirm roster');
  await expect(page.getByText('10 seats booked')).toBeVisible();

  await page.getByRole('link', { name: 'Import another file' }).click();
  await uploadSheet(
    page,
    csv([
      ['Name', 'Mo 1', 'Tu 2', 'We 3'],
      ['Ilse Brand', 'N', 'Sick', ''],
    ])
  );
  await press('Mon 1 Feb');
  await press('Yes, that’s them');
  await expect(figure('To release')).toContainText('2');
  await press('Show the seats');
  await expect(page.getByRole('radio', { name: 'Left out' })).toBeChecked();
  await press('Release');
  await expect(figure('To release')).toContainText('4');
  await expect(page.getByRole('button', { name: 'Keep' })).toBeEnabled();
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('main')
    .analyze();
  expect(violations).toEqual([]);
  await press('Ilse Brandt, Mon 1 Feb: Night, was Early');
  await expect(page.getByRole('dialog')).toContainText('Tue 2 Feb, 06:15');
  await page.keyboard.press('Escape');
  await press('Confirm roster');

  await expect(page.getByText('2 seats changed, 4 released')).toBeVisible();
  const { items } = await product.as(ilse).call(bookingsApi.list);
  expect(
    items
      .filter(({ status }) => status === 'booked')
      .map(({ pickupAt }) => new Date(pickupAt))
  ).toEqual(
    [
      '01 21:00',
      '02 06:15',
      '04 05:00',
      '04 14:15',
      '05 05:00',
      '05 14:15',
    ].map(time => berlin(`2027-02-${time}`))
  );
});
