// The acceptance checks that end in a notification.

import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { test } from 'vitest';
import { berlin, createSite, expect, startProduct } from '../support/product';

const product = await startProduct();

const openPhone = user => product.openPhone(user, { push: 'socket' });
const titlesIn = async phone => (await phone.tray()).map(({ title }) => title);
const cancel = ({ admin }, { id }) =>
  product.as(admin).call(adminTripsApi.cancel, { params: { id } });

test('Acceptance 8: Extra trip approval', async () => {
  const site = await createSite(product);
  await site.addTrip(berlin('2027-01-15 18:15'), { route: site.toHome });
  const [rider, manager] = await Promise.all(
    [site.rider, site.manager].map(openPhone)
  );
  const { page } = rider;

  await page.getByRole('button', { name: 'Request extra trip' }).click();
  await page.getByRole('button', { name: 'Date' }).click();
  await rider.pickDate('2027-01-15');
  await page.getByRole('button', { name: 'Time' }).click();
  await rider.pickTime('18:15');
  await page.getByLabel('Reason').fill('Overtime for the stock count');
  await page.getByRole('button', { name: 'Submit' }).click();
  const row = page.getByRole('button', { name: 'Fri 15 Jan · 18:15' });
  await expect(row).toContainText('Pending');

  await manager.tapNotice('Mei Tanaka asks for an extra trip');
  await expect(manager.page.getByText('Seat free on the 18:15')).toBeVisible();
  await manager.page.getByRole('button', { name: 'Approve Mei' }).click();
  await expect(manager.page.getByText('Nothing to review')).toBeVisible();

  await expect(row).toContainText(/Seat booked.*Approved/);
  await expect.poll(() => titlesIn(rider)).toEqual(['Extra trip approved']);
  await rider.tapNotice('Fri 15 Jan at 18:15 from Plant gate 2');
  await expect(page.getByText('Approved by Nadia Haddad')).toBeVisible();
  await page.getByRole('button', { name: 'Pickup: Fri 15 Jan, 18:15' }).click();
  await expect(page.getByRole('button', { name: /^Cancel/ })).toBeEnabled();
});

test('Acceptance 10: Trip cancelled', async () => {
  const site = await createSite(product);
  const trip = await site.addTrip(berlin('2027-01-13 05:00'));
  const riders = await Promise.all(
    Array.from({ length: 5 }, () => site.addUser('rider'))
  );
  for (const rider of riders) await site.addBooking(trip, rider);
  const phones = await Promise.all(riders.map(openPhone));
  for (const { page } of phones)
    await expect(page.getByText('05:18').first()).toBeVisible();

  await cancel(site, trip);
  for (const phone of phones) {
    await expect.poll(() => titlesIn(phone)).toEqual(['Trip cancelled']);
    await expect(phone.page.getByText('No upcoming trips')).toBeVisible();
  }
  for (const rider of riders) {
    const list = async query =>
      (await product.as(rider).call(notificationsApi.list, { query })).items;
    expect(await list({})).toMatchObject([{ kind: 'trip_cancelled' }]);
    await expect.poll(() => list({ only: 'unacknowledged' })).toEqual([]);
  }

  await phones[0].tapNotice('Wed 13 Jan at 05:18 from Market Square');
  await expect(
    phones[0].page.getByText('This trip was cancelled').first()
  ).toBeVisible();
});

test('with the app closed a cancellation is mailed, and waits in the inbox', async () => {
  const site = await createSite(product);
  const trip = await site.addTrip(berlin('2027-01-13 05:00'));
  await site.addBooking(trip);
  await cancel(site, trip);

  product.clock.advance(MINUTE_MS);
  await product.runJobs();
  const { subject } = await product.mailTo(site.rider.email);
  expect(subject).toBe('Trip cancelled: Wed 13 Jan at 05:18');

  const { page } = await openPhone(site.rider);
  await page
    .getByRole('button', { name: 'Notifications, 1 unread' })
    .press('Enter');
  await expect(page.getByText('05:18 from Market Square')).toBeVisible();
});
