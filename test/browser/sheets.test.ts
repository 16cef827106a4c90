import type { Route } from '@playwright/test';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { test } from 'vitest';
import { berlin, createSite, expect, startProduct } from './support/product';
import {
  book,
  csv,
  downloadRows,
  shift,
  SHIFT_HEADER,
  uploadSheet,
} from './support/sheets';

const product = await startProduct();

test('an admin says which sheet and dates are meant, and picks a rider’s shift', async () => {
  const site = await createSite(product);
  const { rider, toHome: route } = site;
  await site.addTrip(berlin('2027-02-01 05:00'));
  await site.addTrip(berlin('2027-02-01 14:15'), { route });
  const night = [
    await site.addTrip(berlin('2027-02-01 21:00')),
    await site.addTrip(berlin('2027-02-02 06:15'), { route }),
  ];
  const page = await product.openPortal(site.admin, { path: '/import' });
  const press = (name: string) => page.getByRole('button', { name }).click();

  const rows = ['To work', 'To home'].map(direction =>
    shift(rider, '01/02/2027', '', { direction })
  );
  await uploadSheet(
    page,
    book('xlsx', {
      'Week 4': [SHIFT_HEADER, shift(rider, '25/01/2027')],
      'Week 5': [SHIFT_HEADER, ...rows],
    })
  );
  await press('Week 5');
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await press('Day first: 1 February 2027');
  await press('Pick shifts');
  await page.getByLabel('Select Mei Tanaka').check();
  await page.getByRole('combobox', { name: 'To work' }).click();
  await page.getByRole('option', { name: '21:00' }).click();
  await press('Apply to 1 rider');
  await page.setViewportSize({ width: 1024, height: 400 });
  await expect(page.getByText('A shift is picked for 1 rider')).toBeVisible();
  // The table is drawn anew once the picked rows arrive.
  await expect(() =>
    page.getByText('1–2 of 2').scrollIntoViewIfNeeded()
  ).toPass({ timeout: 30_000 });
  await press('Confirm 2 bookings');

  await expect(page.getByText('2 bookings saved')).toBeInViewport();
  const { items } = await product.as(rider).call(bookingsApi.list);
  expect(items.map(({ tripId }) => tripId)).toEqual(night.map(({ id }) => id));
});

test('a lost upload is sent again, and a preview that is being replaced can’t be confirmed', async () => {
  const site = await createSite(product);
  await site.addTrip(berlin('2027-02-03 05:00'));
  await site.addTrip(berlin('2027-03-02 05:00'));
  const page = await product.openPortal(site.admin, { path: '/import' });
  const button = (name: string) => page.getByRole('button', { name });
  await expect(page.getByText('No imports yet')).toBeVisible();

  await page.context().setOffline(true);
  await uploadSheet(page, csv([SHIFT_HEADER, shift(site.rider, '03/02/2027')]));
  await expect(page.getByRole('alert')).toContainText('roster.csv wasn’t read');
  await page.context().setOffline(false);
  await button('Upload again').click();
  await button('Day first').click();
  await expect(button('Confirm 1 booking')).toBeEnabled();

  const held: Route[] = [];
  await page.route('**/check', route => void held.push(route));
  await button('Swap day and month').click();
  await expect.poll(() => held.length).toBe(1);
  await expect(button('Confirm 1 booking')).toBeDisabled();
  await held[0].continue();
  await expect(page.getByRole('table')).toContainText('Tue 2 Mar');
  await expect(button('Confirm 1 booking')).toBeEnabled();
});

test('a toast stays clear of the buttons under a preview', async () => {
  const site = await createSite(product);
  const page = await product.openPortal(site.admin, { path: '/import' });
  const button = (name: string) => page.getByRole('button', { name });
  await uploadSheet(page, csv([SHIFT_HEADER, shift(site.rider, '2027-01-14')]));

  await button('Check again').click();
  const toast = page.getByRole('status').filter({ has: button('Dismiss') });
  await toast.hover();
  const { y, height } = await toast.boundingBox();
  expect(y + height).toBeLessThan((await button('Discard').boundingBox()).y);
});

test('a missing column leads to the choice of columns, which can be changed again', async () => {
  const { admin } = await createSite(product);
  const page = await product.openPortal(admin, { path: '/import?kind=people' });
  async function readAs(heading: string, field: string) {
    await page.getByRole('combobox', { name: `Read ${heading} as` }).click();
    await page.getByRole('option', { name: field, exact: true }).click();
    await page.getByRole('button', { name: 'Read it this way' }).click();
  }

  await uploadSheet(
    page,
    csv([
      ['Name', 'Courriel', 'Matricule'],
      ['Ana Silva', 'ana@example.test', '0815'],
    ])
  );
  await expect(page.getByRole('dialog')).toContainText('no “Email” column');
  await readAs('Courriel', 'Email');
  await expect(
    page.getByText('“Courriel” as Email · “Matricule” not used')
  ).toBeVisible();
  await page.getByRole('button', { name: 'Change columns' }).click();
  await readAs('Matricule', 'Staff number');
  await expect(page.getByText('“Matricule” as Staff number')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Confirm 1 person' })
  ).toBeEnabled();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Discard' })
    .click();

  const past = page
    .getByRole('table', { name: 'Past imports' })
    .locator('tbody tr');
  await expect(past).toHaveText([/Not read/]);
  await page.goBack();
  await expect(past).toHaveText([/Not read/]);
});

test('the Reports page agrees with the file that it exports', async () => {
  const site = await createSite(product);
  const trip = await site.addTrip(berlin('2027-01-11 05:00'), {
    status: 'completed',
    capacity: 8,
  });
  for (const status of ['attended', 'attended', 'attended', 'no_show'] as const)
    await site.addBooking(trip, await site.addUser('rider'), { status });
  await site.addBooking(
    await site.addTrip(berlin('2027-01-12 13:00'), { capacity: 2 })
  );
  const page = await product.openPortal(site.admin, { path: '/reports' });

  await expect(page.getByRole('group', { name: 'Seat use' })).toContainText(
    '50%'
  );
  await expect(page.getByRole('group', { name: 'No-show rate' })).toContainText(
    '25%'
  );
  await expect(page.getByText('On 1 trip', { exact: true })).toBeVisible();
  await expect(
    page.getByRole('table', { name: 'Most no-shows' }).getByRole('link')
  ).toHaveCount(1);

  const chosen = page.getByRole('dialog', { name: 'All trips · Run' });
  await page.getByRole('button', { name: 'All trips · Run: 1' }).click();
  await chosen.getByRole('link', { name: 'Mon 11 Jan, 05:00' }).click();
  await expect(page).toHaveURL(new RegExp(trip.id));
  await page.goBack();
  await chosen.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Export' }).click();
  expect(await downloadRows(page, 'Operators as Excel')).toMatchObject([
    { Line: 'North line', Run: 1, 'Still to run': 1 },
  ]);
  expect(await downloadRows(page, 'Trips as Excel')).toMatchObject([
    { Seats: 8, Booked: 4, Attended: 3, 'No-shows': 1 },
    { Seats: 2, Booked: 1 },
  ]);

  await page.getByRole('button', { name: 'Dates' }).click();
  await page.getByRole('button', { name: 'Last month' }).click();
  await expect(page.getByText('No trips on these dates')).toBeVisible();
});
