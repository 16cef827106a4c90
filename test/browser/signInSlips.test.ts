// Someone without an email, from the admin's form to their own password.

import { test } from 'vitest';
import { createSite } from '../../packages/server/test/support/site';
import { expect } from './support/browser';
import { press } from './support/portalForms';
import { startProduct } from './support/product';
import { csv, uploadSheet } from './support/sheets';

const product = await startProduct();

test('a rider with only a staff number scans their printed slip', async () => {
  const site = await createSite(product);
  const portal = await product.openPortal(site.admin, { path: '/users' });
  await press(portal, 'Add user');
  await portal.getByLabel('Full name').fill('Ugo Marchetti');
  await portal.getByLabel('Staff number').fill('0473');
  await portal.getByLabel('Mobile').fill('0171 3920047');
  await press(portal.getByRole('dialog'), 'Add user');
  await expect(portal.getByText('Sign-in slip for Ugo')).toBeVisible();
  await press(portal, 'Cancel');

  for (const name of [/Ugo Marchetti/, /Mei Tanaka/])
    await portal.getByRole('checkbox', { name }).check();
  await press(portal, 'Print sign-in slips');
  await press(portal, 'Make 2 slips');
  await expect(portal.getByText('2 slips on 1 page')).toBeVisible();
  await portal.keyboard.press('Escape');
  await expect(portal.getByText('Close without printing?')).toBeVisible();

  await portal.emulateMedia({ media: 'print' });
  await expect(portal.getByRole('article')).toHaveCount(2);
  const slip = portal.getByRole('article', { name: 'Slip for Ugo Marchetti' });
  await expect(slip).toContainText('0473@northfield.shiftline');

  const { page, showCamera } = await product.openPhone(null);
  await press(page, 'Scan your sign-in slip');
  await showCamera(await slip.screenshot());
  await page.getByLabel('New password').fill('three plain words');
  await press(page, 'Save password');
  await expect(page.getByRole('tab', { name: 'Trips' })).toBeVisible();
});

test('a staff list’s result prints slips for those it added', async () => {
  const site = await createSite(product);
  const portal = await product.openPortal(site.admin, {
    path: '/import?kind=people',
  });
  await uploadSheet(
    portal,
    csv([
      ['Staff no', 'Name', 'Email'],
      ['0031', 'Ines Kovac', ''],
      ['0032', site.rider.fullName, site.rider.email],
    ])
  );
  await press(portal, 'Confirm 2 people');
  await press(portal, 'Print sign-in slips');
  await press(portal, 'Make 1 slip');
  await expect(portal.getByRole('dialog')).toContainText('Ines Kovac');
});
