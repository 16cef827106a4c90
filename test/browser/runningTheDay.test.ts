import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { test } from 'vitest';
import { berlin, createSite, expect, startProduct } from './support/product';

const product = await startProduct();
const today = (time: string) => berlin(`2027-01-12 ${time}`);

function deskAt(page) {
  const dialog = page.getByRole('dialog');
  return {
    dialog,
    row: (text: string) => page.getByRole('row').filter({ hasText: text }),
    press: name => page.getByRole('button', { name }).click(),
    visit: name => page.getByRole('link', { name, exact: true }).click(),
    async choose(label: string, option: string) {
      await dialog.getByRole('combobox', { name: label }).click();
      await page.getByRole('option', { name: option }).click();
    },
    async fromMenu(menu: string, item: string) {
      await page.getByRole('button', { name: menu }).click();
      await page.getByRole('menuitem', { name: item }).click();
    },
    async confirm(name: string) {
      await dialog.getByRole('button', { name }).click();
      await expect(dialog).toBeHidden();
    },
  };
}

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
  const { dialog, row, press, visit, choose, fromMenu, confirm } = deskAt(page);

  await expect(
    page.getByRole('region', { name: 'Needs attention' })
  ).toContainText('North line 05:00 has not started. 1 rider is waiting.');
  await press('Change driver or bus');
  await choose('Driver', 'Ines Duarte');
  await confirm('Save changes');

  const params = { id: overdue.id };
  await product.as(relief).call(boardingApi.start, { params });
  for (const { lat, lng } of overdue.stops.slice(0, 2)) {
    const body = { lat, lng, recordedAt: product.clock.now() };
    await product.as(relief).call(trackingApi.report, { params, body });
    await expect(
      page.getByRole('button', { name: 'bus KT 4821' })
    ).toHaveAttribute('data-point', `${lat},${lng}`);
  }

  await row('06:00').getByRole('link').click();
  await press('Change trip');
  await choose('Vehicle', 'KT 77');
  await press('Save changes');
  await expect(dialog.getByRole('alert')).toContainText('too few seats');
  await choose('Seat of Ana', 'North line 07:00');
  await choose('Seat of Ben', 'Release the seat');
  await confirm('Save changes');
  await expect(page.getByRole('region', { name: 'Details' })).toContainText(
    'KT 77'
  );

  await visit('Trips');
  await expect(row('05:00')).toContainText('Ines Duarte');
  await fromMenu('Actions for North line 08:00', 'Cancel trip');
  await expect(dialog).toContainText('5 riders will lose their seat');
  await expect(dialog).toContainText('Hal Osei has no mailbox');
  await confirm('Cancel this trip');
  await expect(row('08:00')).toContainText('Cancelled');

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
      product.letters
        .filter(({ to }) => to === person.email)
        .map(({ subject, text }) => subject + text)
        .join();
    await expect.poll(mail).toContain(words);
  }
});

test('an admin runs a trip for a driver whose phone is dead', async () => {
  const site = await createSite(product);
  const trip = await site.addTrip(today('03:10'));
  await seat(site, trip, 'Ana Rossi', 'Ben Novak');
  const page = await product.openPortal(site.admin, {
    path: `/trips/${trip.id}`,
  });
  const { dialog, row, press, visit, choose, fromMenu, confirm } = deskAt(page);

  await press('Book a rider');
  await choose('Rider', 'Mei Tanaka');
  await confirm('Book seat');
  await expect(row('Mei Tanaka')).toContainText('03:28 Market Square');

  await press('Announce');
  await dialog.getByLabel('Message').fill('No code to scan today.');
  await expect(dialog).toContainText('3 people');
  await confirm('Send');

  await fromMenu('More actions', 'Start for the driver');
  await confirm('Start trip');
  await fromMenu('Actions for Mei Tanaka', 'Mark as checked in');
  await fromMenu('Actions for Ana Rossi', 'Release the seat');
  await confirm('Release 1 seat');
  await fromMenu('More actions', 'End for the driver');
  await expect(dialog).toContainText('1 rider not checked in');
  await confirm('End trip');

  await expect(row('Ben Novak')).toContainText('No-show');
  await fromMenu('Actions for Ben Novak', 'Mark as checked in');
  await expect(row('Checked in')).toHaveCount(2);
  await visit('Activity');
  await expect(row('Released Ana Rossi')).toContainText('Petra Lindqvist');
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
  const { dialog, row, press, visit, choose, fromMenu, confirm } = deskAt(page);

  await press('Approve: Mei Tanaka');
  await expect(dialog).toContainText('pickup on Wed 13 Jan, 05:18');
  await confirm('Approve');

  await visit('Timetables');
  await fromMenu('Actions for North line 05:00', 'Change');
  await dialog.getByText('Thu', { exact: true }).click();
  await dialog.getByLabel('Leaves at').fill('510');
  await page.keyboard.press('Enter');
  await expect(dialog).toContainText(
    /4 trips will be cancelled.*4 trips will change.*1 rider/
  );
  await confirm('Save changes');
  await expect(row('05:10')).toContainText('Wed');

  await page.getByText('Closures', { exact: true }).click();
  await press('Add closure');
  await dialog.getByLabel('Name').fill('Stocktaking');
  await press('Review');
  await expect(dialog).toContainText(/1 trip will be cancelled.*1 rider/);
  await confirm('Add closure');

  await visit('Today');
  await visit('Schedule');
  await press('Find a bus');
  await press('Add a new trip');
  await expect(dialog.getByLabel('Leaves at')).toHaveValue('05:12');
  await choose('Driver', 'Tomas Berger');
  await choose('Vehicle', 'KT 4821');
  await confirm('Add trip');
  await expect(page.getByText('Nobody is waiting for a bus')).toBeVisible();
});
