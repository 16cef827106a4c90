// The portal on a bad morning: a breakdown, riders' reports and no-shows.

import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { meApi } from '@shiftline/shared/contracts/me';
import { problemsApi } from '@shiftline/shared/contracts/problems';
import { test } from 'vitest';
import {
  chooseAction,
  press,
  rowWith,
  submit,
  visit,
} from './support/portalForms';
import { berlin, createSite, expect, startProduct } from './support/product';

const product = await startProduct();

async function startedTrip() {
  const site = await createSite(product);
  const trip = await site.addTrip(berlin('2027-01-12 05:00'));
  const params = { id: trip.id };
  await site.addBooking(trip);
  await site.addBooking(trip, site.manager);
  product.clock.set(berlin('2027-01-12 05:01'));
  const driver = product.as(site.driver);
  await driver.call(boardingApi.start, { params });
  return {
    ...site,
    params,
    report: (who, body) =>
      product.as(who).call(problemsApi.report, { params, body }),
    end: () => driver.call(boardingApi.end, { params, body: {} }),
  };
}

test('a breakdown heads Today, and the trip is cut short from there', async () => {
  const site = await startedTrip();
  const page = await product.openPortal(site.admin, { path: '/settings' });
  await page.getByLabel('Desk’s phone number').fill('030 5550 140');
  const addresses = page.getByLabel('Duty email addresses');
  await addresses.fill('gate@example.test; night');
  await press(page, 'Save settings');
  await expect(page.getByText('Enter an email address such as')).toBeVisible();
  await addresses.fill('gate@example.test; night@example.test');
  await press(page, 'Save settings');
  await expect(page.getByText('Settings saved')).toBeVisible();
  const { organisation } = await product.as(site.rider).call(meApi.get);
  expect(organisation.deskPhone).toBe('030 5550 140');

  await visit(page, 'Today');
  await site.report(site.rider, { kind: 'safety' });
  await site.report(site.driver, { kind: 'broken_down', note: 'Flat tyre' });
  const alerts = page
    .getByRole('region', { name: 'Needs attention' })
    .getByRole('alert');
  await expect(alerts).toContainText([
    /has broken down.*Flat tyre.*2 riders are waiting/,
    /Mei Tanaka felt unsafe/,
  ]);

  await press(page, 'Cut short');
  await submit(page, 'End trip');
  await press(page, 'Read and answer');
  await page.getByRole('dialog').getByRole('link').click();
  await expect(rowWith(page, 'Trip cut short')).toHaveCount(2);
});

test('a trip that ended too soon: a report is answered, and its no-shows excused', async () => {
  const site = await startedTrip();
  await site.end();
  await site.report(site.rider, {
    kind: 'not_picked_up',
    note: 'I waited until <b>05:40</b>',
  });
  const page = await product.openPortal(site.admin, { path: '/problems' });
  await expect(rowWith(page, 'Mei Tanaka')).toContainText('<b>05:40</b>');

  await page.getByRole('button', { name: /^Answer: Mei/ }).click();
  await page
    .getByLabel('Answer to Mei Tanaka')
    .fill('Sorry. Send us the taxi receipt');
  await press(page, 'Excuse it');
  await expect(page.getByRole('dialog')).toContainText('No-show not counted');
  await submit(page, 'Send and close');
  await expect(page.getByText('Nothing to answer')).toBeVisible();
  const { items } = await product
    .as(site.rider)
    .call(problemsApi.list, { params: site.params });
  expect(items).toMatchObject([
    { status: 'closed', answer: 'Sorry. Send us the taxi receipt' },
  ]);

  await visit(page, 'Today');
  const flag = page.getByText('ended before it was seen at Market Square');
  await expect(flag).toBeVisible();
  await press(page, 'Excuse no-shows');
  await expect(page.getByRole('dialog')).toContainText('Nadia Haddad');
  await submit(page, 'Excuse');
  await expect(flag).toBeHidden();

  await visit(page, 'Trips');
  await rowWith(page, 'North line').getByRole('link').first().click();
  await chooseAction(page, 'Nadia Haddad', 'Count the no-show again');
  await expect(rowWith(page, 'Excused')).toHaveCount(1);
});

test('Reports’ chart gives a day’s counts to the keyboard and to the mouse', async () => {
  const site = await createSite(product);
  await site.addBooking(await site.addTrip(berlin('2027-01-12 05:00')));
  const page = await product.openPortal(site.admin);
  await visit(page, 'Reports');
  const chart = page.getByRole('application', { name: /^Chart/ });

  await chart.press('ArrowRight');
  await expect(chart).toHaveText('Thu 17 DecAttended0No-show0Still booked0');
  const { width } = await chart.boundingBox();
  await chart.hover({ position: { x: width - 2, y: 20 } });
  await expect(chart).toHaveText('Tue 12 JanAttended0No-show0Still booked1');
});
