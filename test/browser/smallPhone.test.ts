// What has to fit on the smallest phone.

import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { test } from 'vitest';
import { expect, startProduct } from './support/product';
import { bookedTrip, press, shown } from './support/ride';

const product = await startProduct();
const size = { width: 360, height: 640 };
const HOME_BAR = 26;

test('Show QR keeps its code, count and buttons in view at 320×568', async () => {
  const site = await bookedTrip(product, '05:00');
  const { page } = await product.openPhone(site.driver, {
    size: { width: 320, height: 568 },
  });
  await press(page, 'Start trip');
  await press(page, 'Show QR');

  const code = page.getByRole('img', { name: 'Check-in code' });
  for (const part of [
    code,
    shown(page, '0 of 1 on board'),
    page.getByRole('button', { name: 'Problem' }),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
  expect((await code.boundingBox()).width).toBe(284);

  const fullName = 'Bartholomew Oluwaseun Adeyemi-Castellanos';
  const walkOn = product.as(await site.addUser('rider', { fullName }));
  const body = await product
    .as(site.driver)
    .call(boardingApi.qr, { params: site.params });
  await expect(walkOn.call(boardingApi.checkIn, { body })).rejects.toThrow();
  await shown(page, fullName).waitFor();
  await expect(code).toBeInViewport({ ratio: 0.97 });
});

test('Submit stays clear of the home bar under what an approval would do', async () => {
  const site = await bookedTrip(product, '03:00');
  const { page, pickTime } = await product.openPhone(site.rider, { size });
  await press(page, 'Request extra trip');
  await press(page, /^Time/);
  await pickTime('18:15');
  await shown(page, /If approved/).waitFor();

  const submit = page.getByRole('button', { name: 'Submit' });
  const { y, height } = await submit.boundingBox();
  expect(y + height).toBeLessThanOrEqual(size.height - HOME_BAR);
});
