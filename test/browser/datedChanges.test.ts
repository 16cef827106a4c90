// Changes with dates, cover, moved riders, and pages that keep up with others.

import { settingsApi } from '@shiftline/shared/contracts/admin/settings';
import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { test } from 'vitest';
import { loseNextReply } from './support/loseNextReply';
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

test('a new time from Monday and a day’s cover show in the list, and can be undone', async () => {
  const site = await createSite(product);
  await site.addUser('driver', { fullName: 'Ines Duarte' });
  const timetable = await product.as(site.admin).call(timetablesApi.create, {
    body: {
      routeId: site.toWork.id,
      driverId: site.driver.id,
      vehicleId: site.vehicle.id,
      departTime: '07:00',
      weekdays: [1, 2, 3, 4, 5],
      fromDate: '2027-01-01',
    },
  });
  const page = await product.openPortal(site.admin, { path: '/drivers' });
  const dialog = page.getByRole('dialog');

  await chooseAction(page, 'Tomas Berger', 'Find cover');
  await dialog.getByRole('radio', { name: /Ines Duarte.*Free/ }).click();
  await press(dialog, 'Review');
  await expect(dialog).toContainText('1 trip will change');
  await submit(page, 'Save cover');

  await visit(page, 'Timetables');
  await chooseAction(page, 'North line 07:00', 'Edit');
  await fillIn(dialog, { 'Leaves at': '07:20' });
  await dialog.getByLabel('Apply from').click();
  await page.getByRole('button', { name: '18 January 2027' }).click();
  await press(page, 'Review changes');
  await expect(dialog).toContainText(/07:20 was 07:00.*Mon 18 Jan 2027 to/);
  await submit(page, 'Save changes');
  const row = rowWith(page, '07:00');
  await expect(row).toContainText(
    /07:20 from Mon 18 Jan.*Ines Duarte.*Tomas Berger from Wed 13 Jan/
  );

  await chooseAction(page, 'North line 07:00', 'Undo the change of Mon 18 Jan');
  await submit(page, 'Save changes');
  await expect(row).not.toContainText('07:20');
  await expect(row).toContainText('Tomas Berger from Wed 13 Jan');

  await chooseAction(page, 'North line 07:00', 'Remove');
  await loseNextReply(page, `/admin/timetables/${timetable.id}`);
  await press(dialog, 'Remove timetable');
  await expect(dialog).toContainText('No connection');
  await submit(page, 'Remove timetable');
});

test('a cancelled trip’s riders move with it or afterwards, and a silent bus says so', async () => {
  const site = await createSite(product);
  const today = (time: string) => berlin(`2027-01-12 ${time}`);
  await site.addTrip(today('02:20'), {
    status: 'started',
    startedAt: today('02:20'),
  });
  const trip = await site.addTrip(today('06:00'));
  await site.addBooking(trip);
  await site.addBooking(trip, site.manager);
  await site.addTrip(today('07:00'));
  const page = await product.openPortal(site.admin, { path: '/trips' });
  const dialog = page.getByRole('dialog');
  await expect(rowWith(page, '02:20')).toContainText('No signal');

  await chooseAction(page, 'North line 06:00', 'Cancel trip');
  await fillIn(dialog, { 'Seat of Mei Tanaka': /07:18 at Market Square/ });
  await expect(dialog).toContainText(/Seats moved1.*Seats lost1/);
  await submit(page, 'Cancel this trip');

  await rowWith(page, '06:00')
    .getByRole('link', { name: 'North line' })
    .click();
  await chooseAction(page, 'Nadia Haddad', 'Move to another trip');
  await submit(page, 'Move 1 rider', { 'New trip': /North line/ });
  await expect(rowWith(page, 'Nadia Haddad')).toContainText('Rebooked');
});

test('riders of several cancelled trips move, and not onto one of those', async () => {
  const site = await createSite(product);
  const tripAt = (time: string) => site.addTrip(berlin(`2027-01-12 ${time}`));
  await site.addBooking(await tripAt('06:00'));
  await site.addBooking(await tripAt('06:30'), site.manager);
  await tripAt('07:00');
  const page = await product.openPortal(site.admin, { path: '/trips' });
  const dialog = page.getByRole('dialog');
  const riders = { '06:00': 'Mei Tanaka', '06:30': 'Nadia Haddad' };
  for (const time in riders)
    await rowWith(page, time).getByRole('checkbox').check();
  await press(page, 'Cancel 2 trips');
  for (const [time, name] of Object.entries(riders)) {
    await dialog.getByRole('button', { name: time }).click();
    await fillIn(dialog, { [`Seat of ${name}`]: /North line/ });
  }
  await expect(dialog).toContainText(/Seats moved2.*Seats lost0/);
  await submit(page, 'Cancel 2 trips');
  await expect(rowWith(page, '07:00')).toContainText('2/40');
});

test('Settings shows a colleague’s change, and refuses half a minute', async () => {
  const site = await createSite(product);
  const colleague = product.as(await site.addUser('admin'));
  const page = await product.openPortal(site.admin, { path: '/settings' });
  const booking = page.getByLabel('Booking closes');
  const cancelling = page.getByLabel('Cancelling closes');

  await cancelling.clear();
  await cancelling.pressSequentially('7.5');
  await press(page, 'Save settings');
  await expect(page.getByText('Use whole minutes')).toBeVisible();
  await cancelling.fill('7');

  await colleague.call(settingsApi.update, { body: { bookingCutoffMin: 45 } });
  await expect(booking).toHaveValue('45');
  await expect(page.getByText('has changed “Booking closes”')).toBeVisible();
  await booking.fill('30');
  await press(page, 'Save settings');
  await expect(page.getByText('Settings saved')).toBeVisible();
  expect(await colleague.call(settingsApi.get)).toMatchObject({
    bookingCutoffMin: 30,
    cancelCutoffMin: 7,
  });
});
