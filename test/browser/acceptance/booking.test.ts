// The acceptance checks of booking, cancelling and starting offline.

import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { test } from 'vitest';
import { berlin, createSite, expect, startProduct } from '../support/product';
import { bookedTrip, press, shown } from '../support/ride';

const product = await startProduct();

const bookingsOf = async rider =>
  (await product.as(rider).call(bookingsApi.list)).items;
const tripRow = page => page.getByRole('button', { name: /^05:00/ });
const nextTrip = page => page.getByRole('button', { name: /^Next trip/i });
const openTab = (page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

test('Acceptance 1: Book a seat', async () => {
  const site = await createSite(product);
  await site.addTrip(berlin('2027-01-13 05:00'), { capacity: 2 });
  const { page } = await product.openPhone(await site.addUser('rider'));
  await expect(shown(page, 'No upcoming trips')).toBeVisible();

  await press(page, 'Book');
  await expect(tripRow(page)).toContainText('2 seats left');
  await tripRow(page).click();
  await page.getByRole('radio').nth(2).click();
  await press(page, 'Book');

  await expect(tripRow(page)).toContainText('1 seat left');
  await openTab(page, 'Home');
  await expect(nextTrip(page)).toContainText(
    /Tomorrow\s· To\swork.*05:18.*Market Square.*Outside the pharmacy/
  );
});

test('Acceptance 2: Full trip', async () => {
  const site = await createSite(product);
  const trip = await site.addTrip(berlin('2027-01-13 05:00'), { capacity: 1 });
  const { page } = await product.openPhone(site.rider);
  // The last seat goes while the rider's own call is on its way.
  await page.route('**/bookings', async route => {
    if (route.request().method() === 'POST')
      await site.addBooking(trip, site.manager);
    await route.continue();
  });

  await press(page, 'Book');
  await press(page, /^Book 05:00/);

  await expect(page.getByRole('alert')).toHaveText('Trip full');
  await expect(tripRow(page)).toContainText(/0 seats left.*Trip full/);
  expect(await bookingsOf(site.rider)).toEqual([]);
});

test('Acceptance 3: Cancel a booking', async () => {
  const { rider } = await bookedTrip(product, '03:00');
  const { page } = await product.openPhone(rider);
  await openTab(page, 'Trips');
  await expect(tripRow(page)).toContainText('39 seats left');
  await tripRow(page).click();

  await press(page, 'Cancel booking');
  await press(page, 'Yes, cancel it');

  await expect(tripRow(page)).toContainText('40 seats left');
  expect(await bookingsOf(rider)).toMatchObject([{ status: 'cancelled' }]);
});

test('Acceptance 4: Cancel too late', async () => {
  const { rider } = await bookedTrip(product, '04:50');
  const { page } = await product.openPhone(rider);
  await nextTrip(page).click();

  await expect(page.getByLabel('Cancel booking')).toBeDisabled();
  await expect(
    shown(page, 'Cancelling closes 15 minutes before departure')
  ).toBeInViewport();
});

test('Acceptance 11: Offline start', async () => {
  const { rider, booking, vehicle, toHome } = await bookedTrip(
    product,
    '03:00'
  );
  const { page, ...phone } = await product.openPhone(rider);
  // The sync is three reads, each saved as it lands: bookings, trips and routes.
  for (const { id } of [booking, vehicle, toHome])
    await page.waitForFunction(
      ({ id, riderId }) =>
        localStorage.getItem(`cache:${riderId}`)?.includes(id),
      { id, riderId: rider.id }
    );

  await phone.set({ network: 'offline' });
  await phone.restart();

  await expect(shown(page, /^Offline, updated 03:0\d$/)).toBeVisible();
  await expect(nextTrip(page)).toContainText(/05:18.*Market Square/);

  await nextTrip(page).click();
  await press(page, 'Cancel booking');
  await press(page, 'Yes, cancel it');
  await expect(page.getByRole('alert')).toHaveText('No connection');
  await phone.set({ network: 'online' });
  await expect(shown(page, /^Offline/)).toHaveCount(0);
  expect(await bookingsOf(rider)).toMatchObject([{ status: 'booked' }]);
});
