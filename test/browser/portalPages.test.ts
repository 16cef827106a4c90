// Every page of the portal, with long names, in both themes and on a tablet.

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import {
  closuresApi,
  timetablesApi,
} from '@shiftline/shared/contracts/admin/timetables';
import { problemsApi } from '@shiftline/shared/contracts/problems';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { test } from 'vitest';
import { press, visit } from './support/portalForms';
import { berlin, createSite, expect, startProduct } from './support/product';
import { csv, shift, SHIFT_HEADER, uploadSheet } from './support/sheets';

const product = await startProduct();

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Okonkwo';
const VIEWS = [
  { colorScheme: 'dark', width: 768 },
  { colorScheme: 'light', width: 1024 },
] as const;

async function busySite() {
  const site = await createSite(product);
  const admin = product.as(site.admin);
  const { id: driverId } = await site.addUser('driver', {
    fullName: LONG_NAME,
  });
  const rider = await site.addUser('rider', { fullName: LONG_NAME });
  const ridden = await site.addTrip(berlin('2027-01-11 05:00'), {
    status: 'completed',
  });
  await site.addBooking(ridden, rider, { status: 'attended' });
  await product.as(rider).call(problemsApi.report, {
    params: { id: ridden.id },
    body: { kind: 'safety', note: LONG_NAME.repeat(5) },
  });
  await site.addBooking(
    await site.addTrip(berlin('2027-01-12 02:50'), { driverId }),
    rider
  );
  await admin.call(timetablesApi.create, {
    body: {
      routeId: site.toWork.id,
      driverId,
      vehicleId: site.vehicle.id,
      departTime: '05:00',
      weekdays: [3],
      fromDate: '2027-01-01',
    },
  });
  await admin.call(closuresApi.create, {
    body: { name: 'Easter', fromDate: '2027-03-26', untilDate: '2027-03-29' },
  });
  await product.as(rider).call(requestsApi.create, {
    body: {
      date: '2027-01-13',
      desiredTime: '05:30',
      direction: 'to_work',
      stopId: site.toWork.stops[2].id,
      reason: 'Overtime',
    },
  });
  return site;
}

async function faultsOn(page: Page) {
  const faults: string[] = [];
  for (const { colorScheme, width } of VIEWS) {
    await page.setViewportSize({ width, height: 800 });
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveAttribute(
      'data-mantine-color-scheme',
      colorScheme
    );
    // Half way between the themes, a colour has the contrast of neither.
    await page.waitForFunction(() =>
      document
        .getAnimations()
        .every(motion => !(motion instanceof CSSTransition))
    );
    const axe = new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] });
    // The themes differ in colour alone.
    if (colorScheme === 'dark')
      axe.withRules(['color-contrast', 'link-in-text-block']);
    const { violations } = await axe.analyze();
    const tooWide = await page
      .locator('html, div:has(> table)')
      .evaluateAll(boxes =>
        boxes.some(box => box.scrollWidth > box.clientWidth)
      );
    const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    if (tooWide) found.push('scrolls sideways');
    const where = `${await page.title()}, ${colorScheme}, ${width}`;
    faults.push(...found.map(fault => `${where}: ${fault}`));
  }
  return faults;
}

test('axe finds nothing on any page, and none scrolls sideways', async () => {
  const site = await busySite();
  const page = await product.openPortal(site.admin);
  const faults: string[] = [];
  async function inspect(
    role: 'table' | 'region' | 'heading' | 'dialog',
    name: string
  ) {
    await expect(page.getByRole(role, { name }).first()).toBeVisible();
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
    faults.push(...(await faultsOn(page)));
  }
  const openFirstRow = () =>
    page.getByRole('table').getByRole('link').first().click();

  await inspect('table', 'Trip board');
  await openFirstRow();
  await inspect('table', 'Passengers');
  await press(page, 'Change trip');
  await inspect('dialog', 'Change North line');
  await press(page, 'Cancel');
  for (const list of [
    'Trips',
    'Requests',
    'Problems',
    'Vehicles',
    'Drivers',
    'Users',
    'Activity',
    'Routes',
  ]) {
    await visit(page, list);
    await inspect('table', list);
  }
  await openFirstRow();
  await inspect('region', 'Stops on the map');
  await visit(page, 'Timetables');
  await inspect('table', 'Timetables');
  await page.getByText('Closures', { exact: true }).click();
  await inspect('table', 'Closures');
  for (const name of ['Settings', 'Reports', 'Import']) {
    await visit(page, name);
    await inspect('heading', name);
  }
  const rows = [site.rider, { email: 'nobody@example.test' }].map(rider =>
    shift(rider, '2027-01-13')
  );
  await uploadSheet(page, csv([SHIFT_HEADER, ...rows]));
  await expect(page.getByRole('button', { name: 'Confirm 1' })).toBeVisible();
  await inspect('table', 'Rows');

  expect(faults).toEqual([]);
});

test('signed out, it opens on Sign in without a failed request', async () => {
  const page = await product.openPortal(null);
  await expect(page.getByLabel('Work email')).toBeVisible();
  const logged = await page.consoleMessages();
  expect(
    logged.filter(line => line.type() === 'error').map(line => line.text())
  ).toEqual([]);
  expect(await faultsOn(page)).toEqual([]);
});

test('a page first opened without a connection says so, and fills in later', async () => {
  const { admin } = await createSite(product);
  const page = await product.openPortal(admin, { path: '/settings' });
  await expect(page.getByLabel('Booking closes')).toBeVisible();

  await page.context().setOffline(true);
  await visit(page, 'Vehicles');
  await expect(page.getByText('No connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByRole('table')).toContainText('KT 4821');
});
