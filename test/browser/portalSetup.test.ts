// The portal's frame and its set-up pages, on a site that is already running.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { test } from 'vitest';
import {
  chooseAction,
  chooseFromMenu,
  fillIn,
  press,
  submit,
  visit,
} from './support/portalForms';
import { berlin, createSite, expect, startProduct } from './support/product';

const product = await startProduct();

async function siteWithBooking() {
  const site = await createSite(product);
  await site.addBooking(await site.addTrip(berlin('2027-01-13 05:00')));
  const rider = product.as(site.rider);
  const seat = async () => (await rider.call(bookingsApi.list)).items[0];
  return { site, rider, seat };
}

test('a stop is placed and dragged on the map, and takes over the riders of another', async () => {
  const { site, rider, seat } = await siteWithBooking();
  const page = await product.openPortal(site.admin, {
    path: `/routes/${site.toWork.id}`,
  });
  const map = page.getByRole('region', { name: 'Stops on the map' });
  const added = page.getByRole('group', { name: 'Stop 4' });

  await map.getByRole('button', { name: 'Market Square' }).click();
  await map.click({ position: { x: 450, y: 350 } });
  await fillIn(added, { 'Stop name': 'Library', 'After departure': '21' });
  const placed = await added.getByLabel('Coordinates').inputValue();
  await map
    .getByRole('button', { name: 'Library' })
    .dragTo(map, { targetPosition: { x: 400, y: 400 }, steps: 4 });
  await expect(added.getByLabel('Coordinates')).not.toHaveValue(placed);

  await visit(page, 'Vehicles');
  await press(page, 'Keep editing');

  await chooseAction(page, 'Market Square', 'Remove');
  await expect(page.getByRole('dialog')).toContainText('has 1 booking');
  await fillIn(page.getByRole('dialog'), { 'Move them to': /Library/ });
  await press(page, 'Remove stop');
  await press(page, 'Save route');
  await expect(page.getByText('This changes trips for 1 rider')).toBeVisible();
  await press(page, 'Save and tell them');
  await expect(page.getByText('Route saved')).toBeVisible();

  await expect.poll(seat).toMatchObject({
    stopName: 'Library',
    pickupAt: berlin('2027-01-13 05:21').toISOString(),
  });
  const { items } = await rider.call(notificationsApi.list, { query: {} });
  expect(items).toMatchObject([{ kind: 'trip_changed' }]);
  await visit(page, 'Vehicles');
  await expect(page.getByRole('table')).toContainText('KT 4821');
});

test('a stop added to a saved route to work is a pickup, before the workplace', async () => {
  const site = await createSite(product);
  const page = await product.openPortal(site.admin, {
    path: `/routes/${site.toWork.id}`,
  });
  const added = page.getByRole('group', { name: 'Stop 5' });

  await press(page, 'Add stop');
  await fillIn(added, {
    'Stop name': 'Library',
    Coordinates: 'https://maps.app.goo.gl/x7Kq',
  });
  await expect(added).toContainText('This link holds no coordinates');
  await page
    .getByRole('region', { name: 'Stops on the map' })
    .click({ position: { x: 450, y: 350 } });
  await press(page, 'Save route');

  await expect(page.getByText('Route saved')).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText([
    /^5Library\+32 min$/,
    /^6Plant gate 2Workplace/,
  ]);
});

test('an archived route can’t be edited until it is restored from its page', async () => {
  const site = await createSite(product);
  const route = await site.addRoute('Old line', 'to_work');
  await site.addTrip(berlin('2027-01-04 05:00'), {
    route,
    status: 'completed',
  });
  await product.as(site.admin).call(adminRoutesApi.remove, { params: route });
  const page = await product.openPortal(site.admin, {
    path: `/routes/${route.id}`,
  });
  const name = page.getByLabel('Route name');

  await expect(name).toBeDisabled();
  await press(page, 'Restore');
  await name.fill('South line');
  await press(page, 'Save route');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'South line'
  );
});

test('people are filtered in the address, given a route together, and deactivated', async () => {
  const { site, seat } = await siteWithBooking();
  await site.addRoute('East line', 'to_work');
  await site.addUser('manager', { fullName: 'Viktor Ibrahim' });
  const page = await product.openPortal(site.admin, {
    path: '/users?page=9&sort=nonsense',
  });
  const dialog = page.getByRole('dialog');
  const rows = page.locator('tbody tr');
  await expect(rows).toHaveCount(5);

  await fillIn(page.getByRole('main'), { Role: /Manager/ });
  await page.getByRole('searchbox').fill('haddad');
  await expect(page).toHaveURL(/role=manager.*search=haddad/);
  await page.reload();
  await expect(rows).toHaveText([/Nadia Haddad/]);

  await page.goto(`${product.url}/portal/users?pageSize=2`);
  await page.getByLabel('Select all on this page').check();
  await press(page, 'Select all 3');
  await press(page, 'Assign route');
  await fillIn(dialog, { Route: /East line/ });
  await press(dialog, 'Assign route');
  await submit(page, 'Release 1 seat');
  await visit(page, 'Users');
  await expect(rows.filter({ hasText: 'East line' })).toHaveCount(3);
  await expect.poll(seat).toMatchObject({ status: 'cancelled' });

  await chooseAction(page, 'Nadia Haddad', 'Deactivate');
  await expect(dialog).toContainText(
    'Their team of 1 will need another manager'
  );
  await press(dialog, 'Deactivate');
  await press(page, 'Reassign team');
  await fillIn(dialog, { Manager: /Viktor/ });
  await submit(page, 'Assign manager');
  await visit(page, 'Users');
  await expect(rows.first()).toHaveText(/Mei Tanaka.*Viktor Ibrahim/);
});

test('a form works by keyboard, and keeps what was typed through refusals', async () => {
  const site = await createSite(product);
  await site.addUser('manager', { fullName: 'Viktor Ibrahim' });
  const page = await product.openPortal(site.admin, { path: '/drivers' });
  await visit(page, 'Users');
  const dialog = page.getByRole('dialog');
  const opener = page
    .getByRole('main')
    .getByRole('button', { name: 'Add user' });
  const email = dialog.getByLabel('Work email');
  const { keyboard } = page;

  await opener.press('Enter');
  await expect(dialog.getByLabel('Full name')).toBeFocused();
  await keyboard.insertText('Ada <b>Okafor</b>');
  await keyboard.press('Enter');
  await expect(email).toBeFocused();
  await keyboard.insertText(site.rider.email);
  await keyboard.press('Enter');
  await expect(email).toHaveAccessibleDescription(/already has an account/);

  await keyboard.press('Escape');
  await expect(
    dialog.getByRole('button', { name: 'Keep editing' })
  ).toBeFocused();
  await keyboard.press('Enter');
  await expect(email).toBeFocused();
  await press(dialog, 'Cancel');
  await press(dialog, 'Keep editing');
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(dialog).toHaveCount(1);
  await expect(email).toBeFocused();

  await dialog
    .getByRole('combobox', { name: 'Manager' })
    .pressSequentially('vik');
  await expect(page.getByRole('option', { selected: true })).toContainText(
    'Viktor'
  );
  await keyboard.press('Enter');

  await email.fill('ada@example.test');
  await page.context().setOffline(true);
  await dialog.getByRole('button', { name: 'Add user' }).press('Enter');
  await expect(dialog.getByRole('alert')).toContainText('No connection');
  await expect(dialog.locator(':focus')).toBeVisible();
  await page.context().setOffline(false);
  await email.press('Enter');

  await expect(
    page.getByRole('row', { name: 'Ada <b>Okafor</b>' })
  ).toContainText('Viktor Ibrahim');
  await expect(opener).toBeFocused();
});

test('a second admin signs in on a tablet with a temporary password, and changes a setting', async () => {
  const site = await createSite(product);
  const second = await site.addUser('admin', { fullName: 'Jo Weber' });
  const first = await product.openPortal(site.admin, { path: '/users' });
  await chooseAction(first, 'Jo Weber', 'Issue temporary password');
  await press(first, 'Issue password');
  const password = await first
    .getByRole('status', { name: 'Temporary password' })
    .innerText();

  const page = await product.openPortal(null, {
    path: '/settings',
    size: { width: 768, height: 1024 },
  });
  await page.getByLabel('Work email').fill(second.email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, 'Sign in');
  await page.getByLabel('New password').fill('a password of my own');
  await press(page, 'Save password');

  await page.getByLabel('Booking closes').fill('45');
  await page.getByLabel('Keep bus positions for').fill('7');
  await expect(page.getByText('aren’t saved yet')).toBeVisible();
  await press(page, 'Save settings');
  await expect(page.getByRole('dialog')).toContainText('older than 7 days');
  await press(page, 'Save and apply');
  await expect(page.getByText('Settings saved')).toBeVisible();
  await expect(page.getByText('aren’t saved yet')).toBeHidden();
  const { organisation } = await product.as(site.rider).call(meApi.get);
  expect(organisation.bookingCutoffMin).toBe(45);

  await press(page, 'Open the menu');
  await chooseFromMenu(page, 'Account: Jo Weber', 'Change password');
  await page.getByLabel('New password').fill('half of anoth');
  await page.keyboard.press('Escape');
  await press(page, 'Discard');
  await chooseFromMenu(page, 'Account: Jo Weber', 'Sign out');
  await expect(page.getByLabel('Work email')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Work email')).toBeVisible();

  await product
    .as(second)
    .call(usersApi.update, { params: site.admin, body: { active: false } });
  await expect(first.getByText('You were signed out')).toBeVisible();
});
