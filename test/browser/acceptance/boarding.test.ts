// The acceptance checks of QR check-in.

import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { test } from 'vitest';
import { berlin, expect, startProduct } from '../support/product';
import { bookedTrip, photographCode, press, shown } from '../support/ride';

const product = await startProduct();

async function scan(user, picture: Buffer) {
  const phone = await product.openPhone(user);
  await press(phone.page, 'Scan to board');
  await phone.showCamera(picture);
  return phone;
}

const bookingsOf = async user =>
  (await product.as(user).call(bookingsApi.list)).items;

test('Acceptance 5: Valid check-in', async () => {
  const site = await bookedTrip(product, '05:00');
  // In the dark theme, which must leave the code readable.
  const { page } = await product.openPhone(site.driver, { scheme: 'dark' });
  await press(page, 'Start trip');
  const tick = page.getByRole('checkbox', { name: /Mei Tanaka/ });
  await expect(tick).not.toBeChecked();
  const picture = await photographCode(page);
  await press(page, 'Close');

  const rider = await scan(site.rider, picture);
  await expect(shown(rider.page, 'You’re on board')).toBeVisible();
  await expect(tick).toBeChecked({ timeout: 10_000 });
  await expect(shown(rider.page, 'North line · 05:00 to work')).toBeVisible();
  expect((await rider.usage()).buzzes).toEqual(['success']);
  expect(await bookingsOf(site.rider)).toMatchObject([
    { status: 'attended', checkInMethod: 'scan' },
  ]);
});

test('Acceptance 6: Expired code', async () => {
  const site = await bookedTrip(product, '05:00');
  await site.start();
  const driver = await product.openPhone(site.driver);
  const picture = await photographCode(driver.page);
  product.clock.advance(3 * MINUTE_MS);

  const { page } = await scan(site.rider, picture);
  await expect(page.getByRole('alert')).toContainText('Code expired, rescan');
  expect(await bookingsOf(site.rider)).toMatchObject([{ status: 'booked' }]);
});

test('Acceptance 7: Scan without booking', async () => {
  const site = await bookedTrip(product, '05:00');
  await site.start();
  const driver = await product.openPhone(site.driver);
  const colleague = await site.addUser('rider');

  const { page } = await scan(colleague, await photographCode(driver.page));
  await expect(page.getByRole('alert')).toContainText('Not booked on this bus');
  expect(await bookingsOf(colleague)).toEqual([]);
});

test('a walk-on: the driver lets on a rider of a later bus, whose screen turns green', async () => {
  const site = await bookedTrip(product, '05:00');
  const jonas = await site.addUser('rider', { fullName: 'Jonas Weber' });
  await site.addBooking(await site.addTrip(berlin('2027-01-12 05:30')), jonas);
  const { page: driver } = await product.openPhone(site.driver);
  await press(driver, 'Start trip');

  const { page } = await scan(jonas, await photographCode(driver));
  await expect(page.getByRole('alert')).toContainText('Not booked on this bus');
  await expect(shown(driver, 'Their seat moves from the 05:30')).toBeVisible();
  await press(driver, 'Let on');
  await expect(shown(page, 'You’re on board')).toBeVisible();
  await expect(shown(driver, '1 of 2 on board')).toBeVisible();
  expect(await bookingsOf(jonas)).toMatchObject([
    { tripId: site.trip.id, status: 'attended' },
  ]);
});
