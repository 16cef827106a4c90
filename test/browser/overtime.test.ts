// A manager keeps a team late, and the desk sends those without a bus by taxi.

import { test } from 'vitest';
import { loseNextReply } from './support/loseNextReply';
import { press, submit } from './support/portalForms';
import { berlin, createSite, expect, startProduct } from './support/product';

const product = await startProduct();

test('Keep team late ends in a bus for one and a taxi for two', async () => {
  const site = await createSite(product);
  const { managerId, homeStopId } = site.rider;
  const route = site.toHome;
  const usual = await site.addTrip(berlin('2027-01-12 14:15'), { route });
  await site.addTrip(berlin('2027-01-12 18:15'), { route, capacity: 1 });
  await site.addBooking(usual);
  for (const fullName of ['Amara Okafor', 'Jonas Weber'])
    await site.addBooking(
      usual,
      await site.addUser('rider', { fullName, managerId, homeStopId })
    );
  const [manager, rider] = await Promise.all(
    [site.manager, site.rider].map(user =>
      product.openPhone(user, { push: 'socket' })
    )
  );

  const { page } = manager;
  await page.getByRole('tab', { name: 'Approvals' }).click();
  await page.getByRole('button', { name: 'Keep team late' }).click();
  await page.getByRole('button', { name: /^Time/ }).click();
  await manager.pickTime('18:00');
  await page.getByRole('checkbox', { name: 'Everyone' }).click();
  await expect(page.getByRole('checkbox', { name: 'Amara' })).toContainText(
    /Seat free on the 18:15.*14:15 seat on Tue 12 Jan/
  );
  await expect(page.getByRole('checkbox', { name: 'Mei' })).toContainText(
    'The 18:15 is full'
  );
  await loseNextReply(page, '/extra-requests/team');
  await page.getByRole('button', { name: 'Approve for 3 people' }).click();
  await expect(page.getByText('2 people have no bus yet')).toBeVisible();

  await product.runJobs();
  await product.mailTo(site.admin.email, /^2 riders need a bus/);
  const portal = await product.openPortal(site.admin, {
    path: '/requests?view=to_schedule',
  });
  await press(portal, 'Taxi arranged: 2 riders · To home · Tue 12 Jan, 18:00');
  await portal.getByLabel('Note').fill('City Cabs, 18:10 at gate 2');
  await submit(portal, 'Taxi arranged');
  await expect(portal.getByText('Nobody is waiting for a bus')).toBeVisible();

  await rider.tapNotice(/^Taxi arranged.*Tue 12 Jan at 14:15 is released/s);
  await expect(
    rider.page
      .getByRole('dialog')
      .getByText('City Cabs, 18:10 at gate 2', { exact: true })
  ).toBeVisible();
});
