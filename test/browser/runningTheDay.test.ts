// The portal's operating pages, through the troubles of a working day.

import { settingsApi } from '@shiftline/shared/contracts/admin/settings';
import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { test } from 'vitest';
import {
  chooseAction,
  chooseFromMenu,
  fillIn,
  press,
  rowWith,
  submit,
  visit,
} from './support/portalForms';
import { berlin, createSite, expect, startProduct } from './support/product';
import { bookedTrip } from './support/ride';

const product = await startProduct();
const today = (time: string) => berlin(`2027-01-12 ${time}`);

async function seat(site, trip, ...names: string[]) {
  const riders = [];
  for (const fullName of names) {
    const rider = await site.addUser('rider', { fullName });
    await site.addBooking(trip, rider);
    riders.push(rider);
  }
  return riders;
}

test('a bad morning: a sick driver, a smaller bus and a cancelled trip', async () => {
  const site = await createSite(product);
  const relief = await site.addUser('driver', { fullName: 'Ines Duarte' });
  const colleague = await site.addUser('driver');
  await site.addVehicle(1, 'KT 77');
  const addTrip = time => site.addTrip(today(time), { driverId: colleague.id });
  const overdue = await site.addTrip(today('05:00'));
  const [waiting] = await seat(site, overdue, 'Wim');
  const [ana, ben, cem] = await seat(
    site,
    await addTrip('06:00'),
    'Ana',
    'Ben',
    'Cem'
  );
  await addTrip('07:00');
  const doomed = await addTrip('08:00');
  const stranded = await seat(site, doomed, 'Dee', 'Eli', 'Fay', 'Gus');
  const mailless = await site.addUser('rider', {
    fullName: 'Hal Osei',
    noMailbox: true,
  });
  await site.addBooking(doomed, mailless);

  product.clock.set(today('05:10'));
  const phone = await product.openPhone(mailless, { push: 'socket' });
  const page = await product.openPortal(site.admin);
  const dialog = page.getByRole('dialog');

  await expect(
    page.getByRole('region', { name: 'Needs attention' })
  ).toContainText('North line 05:00 has not started. 1 rider is waiting.');
  await press(page, 'Change driver or bus');
  await expect(dialog.locator('input:focus')).toHaveValue('Tomas Berger');
  await page.keyboard.insertText('ines');
  await expect(page.getByRole('option', { selected: true })).toBeVisible();
  await page.keyboard.press('Enter');
  await submit(page, 'Save changes');

  const params = { id: overdue.id };
  await product.as(relief).call(boardingApi.start, { params });
  for (const { lat, lng } of overdue.stops.slice(0, 2)) {
    const body = { lat, lng, recordedAt: product.clock.now() };
    await product.as(relief).call(trackingApi.report, { params, body });
    await expect(
      page.getByRole('button', { name: 'bus KT 4821' })
    ).toHaveAttribute('data-point', `${lat},${lng}`);
  }

  await rowWith(page, '06:00').getByRole('link').click();
  await press(page, 'Change trip');
  await fillIn(dialog, { Vehicle: /KT 77/ });
  await press(page, 'Save changes');
  await expect(dialog.getByRole('alert')).toContainText('too few seats');
  await fillIn(dialog, { 'Seat of Ana': /07:00 North line/ });
  await expect(dialog.getByRole('alert')).toBeHidden();
  await submit(page, 'Save changes', { 'Seat of Ben': /Release the seat/ });
  await expect(page.getByRole('region', { name: 'Details' })).toContainText(
    'KT 77'
  );

  await visit(page, 'Trips');
  await expect(rowWith(page, '05:00')).toContainText('Ines Duarte');
  await chooseAction(page, 'North line 08:00', 'Cancel trip');
  await expect(dialog).toContainText(/Seats lost5.*5 riders will be told/);
  await expect(dialog).toContainText('Hal Osei has no mailbox');
  await submit(page, 'Cancel this trip');
  await expect(rowWith(page, '08:00')).toContainText('Cancelled');

  // The open app hears at once. Everyone else gets mail a minute later.
  await expect
    .poll(() => phone.tray())
    .toMatchObject([{ title: 'Trip cancelled' }]);
  product.clock.advance(61_000);
  await product.runJobs();
  for (const [person, words] of [
    [site.driver, 'You no longer drive this trip'],
    [relief, 'New trip to drive'],
    [waiting, 'The driver is now Ines Duarte (was Tomas Berger)'],
    [ana, 'Pickup is now 07:18 (was 06:18)'],
    [ben, 'Your seat was cancelled'],
    ...[cem, colleague].map(one => [one, 'The vehicle is now KT 77']),
    ...[...stranded, colleague].map(one => [one, 'won’t run']),
  ]) {
    const mail = () =>
      product.mails
        .filter(({ to }) => to === person.email)
        .map(({ subject, text }) => subject + text)
        .join();
    await expect.poll(mail).toContain(words);
  }
});

test('a row on Today follows its bus, its riders and the timezone', async () => {
  const { admin, driver, trip, booking, params, start } = await bookedTrip(
    product,
    '05:07'
  );
  const page = await product.openPortal(admin);
  const row = rowWith(page, 'North line');
  await expect(row).toContainText(/05:00.*0\/1.*Not started/);

  await start();
  const { lat, lng } = trip.stops[0];
  await product.as(driver).call(trackingApi.report, {
    params,
    body: { lat, lng, recordedAt: product.clock.now() },
  });
  await expect(row).toContainText('min late');
  await product.as(driver).call(boardingApi.setAttendance, {
    params: { ...params, bookingId: booking.id },
    body: { onBoard: true },
  });
  await expect(row).toContainText('1/1');
  await product
    .as(admin)
    .call(settingsApi.update, { body: { timezone: 'Europe/London' } });
  await expect(row).toContainText('04:00');

  await product.as(driver).call(boardingApi.end, { params, body: {} });
  await expect(page.getByText('No more trips today')).toBeVisible();
});

test('an admin runs a trip for a driver whose phone is dead', async () => {
  const site = await createSite(product);
  const trip = await site.addTrip(today('03:10'));
  await seat(site, trip, 'Ana Rossi', 'Ben Novak');
  const page = await product.openPortal(site.admin, {
    path: `/trips/${trip.id}`,
  });
  const dialog = page.getByRole('dialog');

  await press(page, 'Book a rider');
  await submit(page, 'Book seat', { Rider: /Mei Tanaka/ });
  await expect(rowWith(page, 'Mei Tanaka')).toContainText(
    '03:28 Market Square'
  );

  await press(page, 'Announce');
  await dialog.getByLabel('Message').fill('No code to scan today.');
  await expect(dialog).toContainText('3 people');
  await submit(page, 'Send');

  await chooseFromMenu(page, 'More actions', 'Start for the driver');
  await submit(page, 'Start trip');
  await chooseAction(page, 'Mei Tanaka', 'Mark as checked in');
  await chooseAction(page, 'Ana Rossi', 'Release the seat');
  await submit(page, 'Release 1 seat');
  await chooseFromMenu(page, 'More actions', 'End for the driver');
  await expect(dialog).toContainText('1 rider not checked in');
  await submit(page, 'End trip');

  await expect(rowWith(page, 'Ben Novak')).toContainText('No-show');
  await chooseAction(page, 'Ben Novak', 'Mark as checked in');
  await expect(rowWith(page, 'Checked in')).toHaveCount(2);
  await visit(page, 'Activity');
  await expect(rowWith(page, 'Released Ana Rossi')).toContainText(
    'Petra Lindqvist'
  );
});

test('a timetable edit and a closure say what they touch, and a request gets its bus', async () => {
  const site = await createSite(product);
  await product.as(site.admin).call(timetablesApi.create, {
    body: {
      routeId: site.toWork.id,
      driverId: site.driver.id,
      vehicleId: site.vehicle.id,
      departTime: '05:00',
      weekdays: [3, 4],
      fromDate: '2027-01-01',
    },
  });
  await product.as(site.rider).call(requestsApi.create, {
    body: {
      date: '2027-01-13',
      desiredTime: '05:30',
      direction: 'to_work',
      stopId: site.toWork.stops[2].id,
      reason: 'Overtime',
    },
  });
  const page = await product.openPortal(site.admin, { path: '/requests' });
  const dialog = page.getByRole('dialog');

  await press(page, 'Approve: Mei Tanaka');
  await expect(dialog).toContainText('pickup on Wed 13 Jan, 05:18');
  await submit(page, 'Approve');

  await visit(page, 'Timetables');
  await chooseAction(page, 'North line 05:00', 'Edit');
  await dialog.getByText('Thu', { exact: true }).click();
  await dialog.getByLabel('Leaves at').fill('510');
  await page.keyboard.press('Enter');
  await expect(dialog).toContainText(
    /4 trips will be cancelled.*4 trips will change.*1 rider will be told/
  );
  await submit(page, 'Save changes');
  await expect(rowWith(page, '05:10')).toContainText('Wed');

  await page.getByText('Closures', { exact: true }).click();
  await press(page, 'Add closure');
  await dialog.getByLabel('Name').fill('Stocktaking');
  await press(page, 'Review');
  await expect(dialog).toContainText(
    /1 trip will be cancelled.*1 rider will be told/
  );
  await submit(page, 'Add closure');

  await visit(page, 'Today');
  await visit(page, 'Schedule');
  await press(page, 'Find a bus: Mei Tanaka');
  await press(page, 'Add a new trip');
  await expect(dialog.getByLabel('Leaves at')).toHaveValue('05:12');
  await submit(page, 'Add trip', {
    Driver: /Tomas Berger/,
    Vehicle: /KT 4821/,
  });
  await expect(page.getByText('Nobody is waiting for a bus')).toBeVisible();
});

test('a request whose rider cancelled the seat doesn’t say that the manager did', async () => {
  const site = await createSite(product);
  await site.addTrip(today('09:00'));
  const rider = product.as(site.rider);
  const request = await rider.call(requestsApi.create, {
    body: {
      date: '2027-01-12',
      desiredTime: '09:20',
      direction: 'to_work',
      stopId: site.toWork.stops[2].id,
      reason: 'Overtime',
    },
  });
  const { booking } = await product
    .as(site.manager)
    .call(requestsApi.approve, { params: request, body: {} });
  await rider.call(bookingsApi.cancel, { params: booking });

  const page = await product.openPortal(site.admin, {
    path: '/requests?view=all',
  });
  await expect(rowWith(page, 'Seat cancelled')).toContainText(
    'Approved by Nadia Haddad'
  );
});

test('a sick driver’s trips go to another at once, overlaps pointed out', async () => {
  const site = await createSite(product);
  const relief = await site.addUser('driver', { fullName: 'Ines Duarte' });
  await site.addTrip(today('05:20'), { driverId: relief.id });
  await site.addBooking(await site.addTrip(today('05:00')));
  await site.addTrip(today('13:00'));
  await site.addTrip(today('13:10'));
  const page = await product.openPortal(site.admin, {
    path: `/trips?driverId=${site.driver.id}`,
  });
  const dialog = page.getByRole('dialog');

  await page.getByLabel('Select all on this page').check();
  await press(page, 'Change driver');
  await fillIn(dialog, { 'New driver': /Ines/ });
  await expect(dialog).toContainText(
    /05:20 to .*13:00 to .*The drivers, and 1 rider/
  );
  const writes = [];
  page.on('request', request => {
    if (request.method() !== 'GET') writes.push(request.url());
  });
  await submit(page, 'Change driver');
  expect(writes).toEqual([`${product.url}/admin/trips/reassign`]);

  await press(page, 'Clear filters');
  await expect(rowWith(page, 'Ines Duarte')).toHaveCount(4);
});
