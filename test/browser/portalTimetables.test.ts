// Timetables and closures, with a colleague at work and a network that fails.

import {
  closuresApi,
  timetablesApi,
} from '@shiftline/shared/contracts/admin/timetables';
import { test } from 'vitest';
import { loseNextReply } from './support/loseNextReply';
import {
  chooseAction,
  fillIn,
  press,
  rowWith,
  submit,
} from './support/portalForms';
import { createSite, expect, startProduct } from './support/product';

const product = await startProduct();

async function openTimetables(untilDate: string | null = null) {
  const site = await createSite(product);
  const colleague = product.as(await site.addUser('admin'));
  const timetable = await colleague.call(timetablesApi.create, {
    body: {
      routeId: site.toWork.id,
      driverId: site.driver.id,
      vehicleId: site.vehicle.id,
      departTime: '05:00',
      weekdays: [3],
      fromDate: '2027-01-01',
      untilDate,
    },
  });
  const page = await product.openPortal(site.admin, { path: '/timetables' });
  return { site, colleague, timetable, page, dialog: page.getByRole('dialog') };
}

test('an edit that a colleague overtakes is reviewed again, and keeps their change', async () => {
  const { site, colleague, timetable, page, dialog } = await openTimetables();
  const relief = await site.addUser('driver', { fullName: 'Ines Duarte' });
  await page.route(
    `**/admin/timetables/${timetable.id}`,
    async route => {
      await colleague.call(timetablesApi.update, {
        params: timetable,
        body: { ...timetable, driverId: relief.id },
      });
      await route.continue();
    },
    { times: 1 }
  );

  await chooseAction(page, 'North line 05:00', 'Edit');
  await fillIn(dialog, { 'Leaves at': '05:10' });
  await press(dialog, 'Review changes');
  await press(dialog, 'Save changes');
  await expect(dialog).toContainText('has changed since you opened it');
  await submit(page, 'Save changes');
  await expect(rowWith(page, '05:10')).toContainText('Ines Duarte');
});

test('an edit is saved though a colleague’s change took it out of the search', async () => {
  const { site, colleague, timetable, page, dialog } = await openTimetables();
  const relief = await site.addUser('driver', { fullName: 'Ines Duarte' });
  await page.goto(`${page.url()}?search=Tomas`);
  await chooseAction(page, 'North line 05:00', 'Edit');
  await fillIn(dialog, { 'Leaves at': '05:10' });
  await colleague.call(timetablesApi.update, {
    params: timetable,
    body: { ...timetable, driverId: relief.id },
  });
  await expect(rowWith(page, '05:00')).toBeHidden();

  await press(dialog, 'Review changes');
  await expect(dialog).toContainText('has changed since you opened it');
  await submit(page, 'Save changes');
  const { items } = await colleague.call(timetablesApi.list, { query: {} });
  expect(items).toMatchObject([{ departTime: '05:10', driverId: relief.id }]);
});

test('the way home is pointed out, and a lost reply adds nothing twice', async () => {
  const { colleague, page, dialog } = await openTimetables();

  await press(page, 'Add its timetable');
  await fillIn(dialog, {
    'Leaves at': '14:15',
    Driver: /Tomas/,
    Vehicle: /KT/,
  });
  await loseNextReply(page, timetablesApi.create.path);
  await press(dialog, 'Add timetable');
  await expect(dialog.getByRole('alert')).toContainText('No connection');
  await submit(page, 'Add timetable');
  await expect(page.getByText('has no coming trips')).toBeHidden();
  const { items } = await colleague.call(timetablesApi.list, { query: {} });
  expect(items.map(({ direction }) => direction)).toEqual([
    'to_work',
    'to_home',
  ]);

  await page.getByText('Closures', { exact: true }).click();
  await press(page, 'Add closure');
  await fillIn(dialog, { Name: 'Stocktaking' });
  await press(dialog, 'Review');
  await expect(dialog).toContainText(
    /Wed 13 Jan 2027.*2 trips will be cancelled/
  );
  await loseNextReply(page, closuresApi.create.path);
  await press(dialog, 'Add closure');
  await expect(dialog.getByRole('alert')).toContainText('No connection');
  await submit(page, 'Add closure');
  const closures = await colleague.call(closuresApi.list, { query: {} });
  expect(closures.total).toBe(1);
});

test('a copy of a timetable that has ended makes trips', async () => {
  const { page, dialog } = await openTimetables('2027-01-08');
  await chooseAction(page, 'North line 05:00', 'Copy');
  await fillIn(dialog, { 'Leaves at': '05:30' });
  await expect(dialog).toContainText('This makes 4 trips');
});
