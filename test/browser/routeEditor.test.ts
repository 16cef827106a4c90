// Closing a stop, using measured times and clearing a return, in the portal.

import { test } from 'vitest';
import { addPastRuns } from '../../packages/server/test/support/pastRuns';
import { berlin, createSite } from '../../packages/server/test/support/site';
import { expect } from './support/browser';
import {
  chooseAction,
  fillIn,
  press,
  rowWith,
  submit,
} from './support/portalForms';
import { startProduct } from './support/product';

const product = await startProduct();

test('a stop is closed and opened again, and its rider’s phone follows', async () => {
  const site = await createSite(product);
  await site.addBooking(await site.addTrip(berlin('2027-01-13 05:00')));
  const { page: phone } = await product.openPhone(site.rider);
  const page = await product.openPortal(site.admin, { path: '/routes' });
  const dialog = page.getByRole('dialog');
  await expect(rowWith(page, 'North line')).toHaveCount(1);
  await page.getByRole('link', { name: 'North line' }).click();

  await chooseAction(page, 'Market Square', 'Close for a while');
  await fillIn(dialog, { Replacement: /Mill Lane/, Reason: 'Roadworks' });
  await press(dialog, 'Review');
  await expect(
    dialog.getByRole('group', { name: 'Seats moved' })
  ).toContainText('1');
  await submit(page, 'Close stop');
  await expect(phone.getByText('05:09').first()).toBeVisible();

  await chooseAction(page, 'the closure of Market Square', 'Remove closure');
  await submit(page, 'Remove closure');
  await expect(phone.getByText('05:18', { exact: true })).toBeVisible();
});

test('measured times go through the review, and a removed stop’s riders not to the workplace', async () => {
  const site = await createSite(product);
  await site.addBooking(
    await addPastRuns(product, site, '05:00', [0, 9, 15, 27, 45])
  );
  const page = await product.openPortal(site.admin, {
    path: `/routes/${site.toWork.id}`,
  });

  await press(page, 'Use measured times');
  await expect(page.getByRole('dialog')).toContainText(
    'Market Square: +15 min, was +18'
  );
  await submit(page, 'Save and tell them');
  await expect(page.getByText('bear out the saved times')).toBeVisible();

  await chooseAction(page, 'Market Square', 'Remove');
  await page.getByRole('combobox', { name: 'Move them to' }).click();
  await expect(page.getByRole('option')).toHaveText([
    /Riverside depot/,
    /Mill Lane/,
    /Canal Bridge/,
  ]);
});
