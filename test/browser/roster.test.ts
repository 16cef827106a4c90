// An admin sets up shifts and rosters a rider, whose phone follows.

import AxeBuilder from '@axe-core/playwright';
import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { test } from 'vitest';
import { fillIn, press, rowWith, submit, visit } from './support/portalForms';
import { createSite, expect, startProduct } from './support/product';

const product = await startProduct();

test('shifts are proposed, a gap is filled, and the rostered seats follow', async () => {
  const site = await createSite(product);
  const weekly = {
    driverId: site.driver.id,
    vehicleId: site.vehicle.id,
    weekdays: [1, 2, 3, 4, 5],
    fromDate: '2027-01-01',
  };
  await product.as(site.admin).call(timetablesApi.createMany, {
    body: {
      items: [
        { ...weekly, routeId: site.toWork.id, departTime: '05:00' },
        { ...weekly, routeId: site.toHome.id, departTime: '14:15' },
      ],
    },
  });
  const page = await product.openPortal(site.admin, {
    path: '/timetables?view=shifts',
  });
  await expect(page.getByText('06:00–14:00')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Roster' })).toHaveCount(0);
  await press(page, 'Add 1 shift');
  await press(page, 'Add shift');
  await submit(page, 'Add shift', {
    Name: 'Night',
    'Starts at': '22:00',
    'Ends at': '06:00',
    Codes: 'N',
  });

  await visit(page, 'Roster');
  await press(page, 'Mei Tanaka, Fri 15 Jan: Not rostered');
  await page.getByRole('dialog').getByText('Night').click();
  await submit(page, 'Save');
  await press(
    page.getByRole('group', { name: 'No bus serves the shift' }),
    'Show who'
  );
  await expect(rowWith(page, 'Nadia Haddad')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('main')
    .analyze();
  expect(violations).toEqual([]);

  await visit(page, 'Fill the gaps');
  await press(page, 'Fill 2 gaps of North line');
  await fillIn(page.getByRole('group', { name: 'Night, to work' }), {
    Driver: /Tomas/,
    Vehicle: /KT 4821/,
  });
  await expect(
    page.getByRole('group', { name: 'Night, to home' })
  ).toContainText('Tue to Sat');
  await submit(page, 'Add 2 timetables');
  await visit(page, 'Roster');
  await press(page, 'Mei Tanaka, Fri 15 Jan: Night');
  await expect(page.getByRole('dialog')).toContainText(
    'Sat 16 Jan, 06:15 from Plant gate 2'
  );
  await press(page, 'Cancel');

  const { page: phone } = await product.openPhone(site.rider);
  await expect(phone.getByText('21:18').first()).toBeVisible();
  await phone.getByRole('tab', { name: 'Profile' }).click();
  const choice = phone.getByRole('switch', { name: 'Book my rostered shifts' });
  await choice.click();
  await press(phone, 'Stop booking');
  await expect(choice).not.toBeChecked();
  await phone.getByRole('tab', { name: 'Home' }).click();
  await expect(phone.getByText('No upcoming trips')).toBeVisible();
});
