// The portal when the connection drops, or an admin changes their mind.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { test } from 'vitest';
import { loseNextReply } from './support/loseNextReply';
import {
  chooseFromMenu,
  fillIn,
  press,
  rowWith,
  submit,
  visit,
} from './support/portalForms';
import { berlin, createSite, expect, startProduct } from './support/product';

const product = await startProduct();

test('Reports, first opened without a connection, fills in later', async () => {
  const site = await createSite(product);
  await site.addTrip(berlin('2027-01-12 05:00'));
  const page = await product.openPortal(site.admin);
  await expect(page.getByRole('link', { name: 'Reports' })).toBeVisible();

  await page.context().setOffline(true);
  await visit(page, 'Reports');
  await expect(page.getByText('No connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('Ridership by day')).toBeVisible();
});

test('trying again after a lost reply makes one trip and one announcement', async () => {
  const { admin } = await createSite(product);
  const page = await product.openPortal(admin);
  const dialog = page.getByRole('dialog');
  async function submitTwice(button: string, path: string) {
    await loseNextReply(page, path);
    await press(dialog, button);
    await expect(dialog.getByRole('alert')).toContainText('No connection');
    await submit(page, button);
  }

  await press(page, 'Add trip');
  await fillIn(dialog, {
    Route: /To work/,
    'Leaves at': '05:00',
    Driver: /Tomas/,
    Vehicle: /KT 4821/,
  });
  await submitTwice('Add trip', '/admin/trips');
  await press(page, 'Announce');
  await dialog.getByText('Everyone').click();
  await fillIn(dialog, { Message: 'Snow tonight' });
  await submitTwice('Send', '/admin/announcements');

  await visit(page, 'Activity');
  await expect(rowWith(page, 'Snow tonight')).toHaveCount(1);
  await expect(rowWith(page, 'North line')).toHaveCount(1);
});

test('the same announcement, written a second time, goes out again', async () => {
  const { admin } = await createSite(product);
  const page = await product.openPortal(admin);
  async function announce() {
    await press(page, 'Announce');
    await page.getByRole('dialog').getByText('Everyone').click();
    await submit(page, 'Send', { Message: 'Snow tonight' });
  }

  await announce();
  await announce();
  await visit(page, 'Activity');
  await expect(rowWith(page, 'Snow tonight')).toHaveCount(2);
});

test('signing out asks before it drops a changed form', async () => {
  const { admin } = await createSite(product);
  const page = await product.openPortal(admin, { path: '/settings' });
  const cutOff = page.getByLabel('Booking closes');
  await cutOff.fill('45');

  await chooseFromMenu(page, 'Account', 'Sign out');
  await submit(page, 'Keep editing');
  await expect(cutOff).toHaveValue('45');

  await chooseFromMenu(page, 'Account', 'Sign out');
  await submit(page, 'Discard');
  await expect(page.getByLabel('Work email')).toBeVisible();
});

test('Sign in says why the last try failed, not an earlier one', async () => {
  const page = await product.openPortal(null);
  await page.getByLabel('Work email').fill('nobody@example.test');
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await loseNextReply(page, '/auth/code');

  await press(page, 'Email me a code instead');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('don’t match');
});

test('a pickup beyond the proposed drop-off books to the last stop', async () => {
  const site = await createSite(product);
  const trip = await site.addTrip(berlin('2027-01-12 14:00'), {
    route: site.toHome,
  });
  const page = await product.openPortal(site.admin, {
    path: `/trips/${trip.id}`,
  });

  await press(page, 'Book a rider');
  await submit(page, 'Book seat', { Rider: /Mei Tanaka/, Pickup: /Mill Lane/ });
  await expect(rowWith(page, 'Mei Tanaka')).toContainText('to Riverside depot');
});

test('saving a trip unchanged sends nothing', async () => {
  const site = await createSite(product);
  const trip = await site.addTrip(berlin('2027-01-12 05:00'));
  const page = await product.openPortal(site.admin, {
    path: `/trips/${trip.id}`,
  });
  await press(page, 'Change trip');
  const methods = new Set<string>();
  page.on('request', request => methods.add(request.method()));

  await submit(page, 'Save changes');
  expect(methods).not.toContain('PATCH');
});

test('a link to a deleted route’s trips doesn’t wait for its name', async () => {
  const site = await createSite(product);
  const route = await site.addRoute('Old line', 'to_work');
  await product.as(site.admin).call(adminRoutesApi.remove, { params: route });
  const page = await product.openPortal(site.admin, {
    path: `/trips?routeId=${route.id}`,
  });
  await expect(page.getByRole('combobox', { name: 'Route' })).toHaveAttribute(
    'placeholder',
    'Name not loaded'
  );
});
