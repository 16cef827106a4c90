// A rider's and a driver's phone, from signing in to the end of the trip.

import type { Page } from '@playwright/test';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { test } from 'vitest';
import { berlin, createSite, expect, startProduct } from './support/product';

const product = await startProduct();

const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

test('one whole ride: sign in, book, start, track, scan and end', async () => {
  const site = await createSite(product);
  const trip = await site.addTrip(berlin('2027-01-12 05:00'));
  const newcomer = await site.addUser('rider', { fullName: 'Amara Diallo' });
  const absent = await site.addUser('rider', { fullName: 'Jonas Okafor' });
  await site.addBooking(trip, absent);

  // The rider signs in with the code from the mail.
  const riderPhone = await product.openPhone(null);
  const rider = riderPhone.page;
  await rider.getByLabel('Work email').fill(newcomer.email);
  await tap(rider, 'Email me a code instead');
  const { subject } = await product.mailTo(newcomer.email);
  await rider.getByLabel('6-digit code').fill(subject.match(/\d{6}/)[0]);

  // She books stop 3, which is 18 minutes along.
  await rider.getByRole('tab', { name: 'Trips' }).click();
  await tap(rider, /^05:00/);
  await rider.getByRole('radio', { name: 'Market Square' }).click();
  await tap(rider, /^Book/);
  await expect(rider.getByText(/^Booked\./)).toBeVisible();
  await rider.getByRole('tab', { name: /^Home/ }).click();
  await expect(rider.getByRole('button', { name: /Next trip/ })).toHaveText(
    /05:18.*Market Square.*Outside the pharmacy/
  );

  // The driver starts, and she sees the bus set off northwards.
  await tap(rider, 'Track bus');
  await expect(
    rider.getByText('Tracking starts when the driver departs')
  ).toBeVisible();
  product.clock.set(berlin('2027-01-12 05:00'));
  const driverPhone = await product.openPhone(site.driver, { gps: 'fast' });
  const driver = driverPhone.page;
  await tap(driver, 'Start trip');
  const bus = rider.getByRole('img', { name: 'Bus KT 4821' });
  const latitude = async () => parseFloat(await bus.getAttribute('data-point'));
  const atDepot = await latitude();
  expect(atDepot).toBeCloseTo(trip.stops[0].lat, 2);
  await expect.poll(latitude).toBeGreaterThan(atDepot);

  // Her camera reads the code off his screen, and his list ticks.
  await tap(driver, 'Show QR');
  await driver.getByRole('img', { name: 'Check-in code' }).waitFor();
  await tap(rider, 'Scan to board');
  await riderPhone.showCamera(await driver.screenshot());
  await expect(
    rider.getByRole('heading', { name: 'You’re on board' })
  ).toBeVisible();
  await tap(driver, 'Close');
  await driver.getByRole('radio', { name: 'Market Square' }).click();
  const passenger = (name: string) => driver.getByRole('checkbox', { name });
  await expect(passenger('Amara Diallo')).toBeChecked();
  await expect(passenger('Jonas Okafor')).not.toBeChecked();

  // The trip ends, and the rider who never came is a no-show.
  await tap(driver, 'End trip');
  await expect(driver.getByText('1 rider hasn’t checked in')).toBeVisible();
  await driver.getByRole('radio', { name: 'Finished' }).click();
  await tap(driver, 'End trip now');
  const historyOf = async user => {
    const { items } = await product
      .as(user)
      .call(bookingsApi.history, { query: { month: '2027-01' } });
    return items.map(({ status }) => status);
  };
  await expect.poll(() => historyOf(absent)).toEqual(['no_show']);
  expect(await historyOf(newcomer)).toEqual(['attended']);
  expect((await driverPhone.usage()).watchesRunning).toBe(0);
  expect((await riderPhone.usage()).watchesStarted).toBe(0);
});
