// The acceptance check of the shift-sheet import.

import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { test } from 'vitest';
import { berlin, createSite, expect, startProduct } from '../support/product';
import {
  downloadRows,
  SHIFT_HEADER,
  uploadSheet,
  xlsx,
} from '../support/sheets';

const product = await startProduct();

test('Acceptance 12: Excel import', async () => {
  const site = await createSite(product);
  const trip = await site.addTrip(berlin('2027-01-18 05:00'));
  const mei = await site.addUser('rider', { email: 'm.tanaka@example.test' });
  const file = await xlsx([
    SHIFT_HEADER.slice(0, 5),
    ...[site.rider.email, 'm.tanka@example.test', site.manager.email].map(
      email => [
        email,
        new Date('2027-01-18'),
        'To work',
        'North line',
        'Market Square',
      ]
    ),
  ]);
  const tripsOf = async user =>
    (await product.as(user).call(bookingsApi.list)).items.map(
      ({ tripId }) => tripId
    );
  const page = await product.openPortal(site.admin, { path: '/import' });

  await uploadSheet(page, file);

  const flagged = page.getByRole('table', { name: 'Rows' }).locator('tbody tr');
  await expect(flagged.getByRole('cell')).toHaveText([
    '3',
    'm.tanka@example.test',
    'Mon 18 Jan',
    'To work',
    'North line',
    'Market Square',
    /Unknown employee\s*Did you mean m.tanaka@example.test\?/,
  ]);
  expect(await downloadRows(page, 'Download these rows')).toMatchObject([
    { 'Original row': 3 },
  ]);
  expect(await tripsOf(site.rider)).toEqual([]);

  await page.getByRole('button', { name: 'Confirm 2 bookings' }).click();

  await expect(page.getByText('2 bookings saved')).toBeVisible();
  expect(await tripsOf(site.rider)).toEqual([trip.id]);
  expect(await tripsOf(site.manager)).toEqual([trip.id]);
  expect(await tripsOf(mei)).toEqual([]);
});
