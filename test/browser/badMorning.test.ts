// Rides that don't go to plan, across the driver's phone, the rider's and the portal.

import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { test } from 'vitest';
import { submit } from './support/portalForms';
import { berlin, expect, startProduct } from './support/product';
import { bookedTrip, photographCode, press, shown } from './support/ride';

const product = await startProduct();

/** The bus is at its first stop, and the rider is following it. */
async function rideUnderWay() {
  const site = await bookedTrip(product, '05:00');
  const driver = await product.openPhone(site.driver);
  const rider = await product.openPhone(site.rider, { push: 'socket' });
  await driver.feedFix(site.trip.stops[0]);
  await press(driver.page, 'Start trip');
  await press(rider.page, 'Track bus');
  await expect(shown(rider.page, /Arriving in/)).toBeVisible();
  return { site, driver, rider };
}

test('a breakdown: the desk sends a relief bus, and the rider scans its code', async () => {
  const { site, driver, rider } = await rideUnderWay();
  const reliefDriver = await site.addUser('driver', {
    fullName: 'Ines Duarte',
  });
  await site.addVehicle(20, 'KT 77');

  await press(driver.page, 'Problem');
  await press(driver.page, /^The bus can’t go on/);
  await press(driver.page, 'Report it');
  await expect(
    rider.page.getByRole('heading', { name: 'Your bus can’t go on' })
  ).toBeVisible();
  await expect(shown(rider.page, /Arriving in/)).toBeHidden();
  await product.mailTo(site.admin.email, /^Breakdown/);

  const portal = await product.openPortal(site.admin);
  await press(portal, 'Send a relief bus');
  await submit(portal, 'Save changes', { Driver: /Ines/, Vehicle: /KT 77/ });
  await expect(shown(rider.page, /KT\s77 is being sent/)).toBeVisible();
  await expect(shown(portal, 'has yet to take over, in KT 77')).toBeVisible();

  // It sets off from beyond the rider's stop, which mustn't count as passed.
  const relief = await product.openPhone(reliefDriver);
  await relief.feedFix(site.trip.stops[3]);
  await relief.tapNotice('New trip to drive');
  await relief.page.getByRole('button', { name: 'Take over' }).waitFor();
  expect((await relief.usage()).watchesStarted).toBe(0);
  await press(relief.page, 'Take over');
  await expect(shown(rider.page, /Relief bus in \d+\smin/)).toBeVisible();
  await expect(
    rider.page.getByRole('img', { name: 'Bus KT 77' })
  ).toBeVisible();
  expect((await driver.usage()).watchesRunning).toBe(0);

  const code = await photographCode(relief.page);
  await press(rider.page, 'Scan to board');
  await rider.showCamera(code);
  await expect(
    rider.page.getByRole('heading', { name: 'You’re on board' })
  ).toBeVisible();
});

test('a trip cut short: the rider is told, books the next bus and is no no-show', async () => {
  const { site, driver, rider } = await rideUnderWay();
  const { page } = rider;
  await site.addTrip(berlin('2027-01-12 05:20'));

  await press(driver.page, 'End trip');
  await driver.page.getByRole('radio', { name: /Cut short/ }).click();
  await press(driver.page, 'End trip now');
  await rider.tapNotice('Your bus isn’t coming');
  await expect(shown(page, 'Your trip was cut short')).toBeVisible();
  await press(page, 'Book 05:38, Today');
  await expect(
    shown(page, /now on this bus, with pickup at 05:38/)
  ).toBeVisible();

  await press(page, 'Back');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByLabel('No-show: 0')).toBeVisible();
  await press(page, /Trip cut short/);
  await expect(shown(page, /cut short before its last stop/)).toBeVisible();
});

test('a report from History reaches the desk, and its answer comes back', async () => {
  const site = await bookedTrip(product, '05:00');
  await site.start();
  product.clock.set(berlin('2027-01-12 05:50'));
  await product
    .as(site.driver)
    .call(boardingApi.end, { params: site.params, body: {} });

  const phone = await product.openPhone(site.rider, { push: 'socket' });
  const { page } = phone;
  await page.getByRole('tab', { name: 'History' }).click();
  await press(page, /05:18/);
  await expect(shown(page, /KT\s4821/)).toBeVisible();
  await press(page, 'I wasn’t picked up');
  await page.getByRole('textbox').fill('I waited until 05:40.');
  await press(page, 'Send report');
  await expect(
    page.getByRole('heading', { name: 'Your report' })
  ).toBeVisible();
  await press(page, 'Back');

  const portal = await product.openPortal(site.admin, { path: '/problems' });
  await press(portal, /^Answer: Mei Tanaka/);
  await expect(portal.getByRole('dialog')).toContainText(
    'I waited until 05:40.'
  );
  await press(portal, 'Excuse it');
  await submit(portal, 'Send and close', {
    Answer: 'Sorry, the road was shut.',
  });

  await phone.tapNotice('The transport desk has answered');
  await expect(
    page.getByText('Sorry, the road was shut.', { exact: true })
  ).toBeVisible();
  await expect(shown(page, /This no-show is excused/)).toBeVisible();
});
