// A rider waits for a full bus, takes another meanwhile, and gets the seat.

import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { test } from 'vitest';
import { berlin, createSite, expect, startProduct } from './support/product';
import { press, shown } from './support/ride';

const product = await startProduct();

test('the first in line gets a freed seat, in place of their fallback', async () => {
  const site = await createSite(product);
  const full = await site.addTrip(berlin('2027-01-13 05:00'), { capacity: 1 });
  await site.addTrip(berlin('2027-01-13 05:10'));
  const seat = await site.addBooking(full, site.manager);
  const { page } = await product.openPhone(site.rider);

  await press(page, 'Book');
  await press(page, /^05:00.*Trip full/);
  await press(page, /You would be 1st in line.*by 21:18 the day before/);
  await page.getByRole('radio', { name: /^Until 04:30/ }).click();
  await press(page, 'Join the waiting list');
  await expect(shown(page, 'If a seat frees up by 04:30')).toBeVisible();
  await expect(page.getByLabel('Stop waiting')).toBeVisible();
  await press(page, /^Book 05:28/);
  await expect(shown(page, 'you keep your seat on the 05:10')).toBeVisible();

  const portal = await product.openPortal(site.admin, {
    path: `/trips/${full.id}`,
  });
  const list = portal.getByRole('table', { name: 'Waiting list' });
  await expect(list).toContainText(/Mei Tanaka.*No\. 1 in line.*On the 05:10/);

  await product.as(site.manager).call(bookingsApi.cancel, { params: seat });
  await expect(page.getByLabel('Cancel booking')).toBeVisible();
  await expect(list).toBeHidden();
});
