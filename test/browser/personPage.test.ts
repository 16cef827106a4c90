// An admin finds a rider, and looks after her week from her page.

import AxeBuilder from '@axe-core/playwright';
import { test } from 'vitest';
import { fillIn, press, submit } from './support/portalForms';
import { berlin, createSite, expect, startProduct } from './support/product';

const product = await startProduct();

test('she is booked for several days, moved, marked as away and given her week on paper', async () => {
  const site = await createSite(product);
  await site.addUser('rider', {
    fullName: 'Inés O’Núñez',
    homeStopId: site.toWork.stops[2].id,
  });
  for (const day of [13, 14, 15]) {
    await site.addTrip(berlin(`2027-01-${day} 21:00`));
    await site.addTrip(berlin(`2027-01-${day} 06:15`), { route: site.toHome });
  }
  await site.addTrip(berlin('2027-01-14 20:00'));
  const page = await product.openPortal(site.admin, { path: '/vehicles' });
  const dialog = page.getByRole('dialog');
  const seats = page
    .getByRole('table', { name: 'Coming seats' })
    .locator('tbody tr');

  await page
    .getByRole('combobox', { name: 'Find a person' })
    .fill("o'nunez ines");
  await page.getByRole('option', { name: /Inés/ }).click();

  await press(page, 'Book');
  for (const day of [13, 14, 15]) await press(dialog, `${day} January 2027`);
  await fillIn(dialog, { 'To work': /21:00/, 'To home': /06:15 the next day/ });
  await press(dialog, 'Book 3 days');
  await expect(dialog).toContainText(
    /Booked 5 of 6 seats.*Fri 15 Jan.*No bus leaves at 06:15/
  );
  await press(dialog, 'Done');

  await press(page, 'Move: Thu 14 Jan, 21:18');
  await submit(page, 'Move 1 rider', { 'New trip': /20:00/ });
  await press(page, 'Release: Fri 15 Jan, 21:18');
  await submit(page, 'Release 1 seat');

  await press(page, 'Away from–to');
  await dialog.getByLabel('Last day').click();
  await press(page, '13 January 2027');
  await expect(page.getByText('2 seats will be released.')).toBeVisible();
  await press(page, 'Mark as away');
  await expect(seats).toHaveText([/Thu 14 Jan, 20:18/, /Fri 15 Jan, 06:15/]);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('main')
    .analyze();
  expect(violations).toEqual([]);

  await press(page, 'Print week');
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('row')).toHaveCount(8);
  await expect(page.getByRole('row')).toContainText([
    /Wed 13 JanAwayAway/,
    /Thu 14 Jan20:18Market SquareOutside the pharmacy.*06:15Fri 15 Jan/,
  ]);
});
