// The acceptance check of live tracking.

import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { localTime } from '@shiftline/shared/rules/time';
import { test } from 'vitest';
import { expect, startProduct } from '../support/product';
import { bookedTrip, press, shown } from '../support/ride';

const BLUE = 'rgb(7, 97, 224)';
const GREY = 'rgb(169, 176, 188)';

const product = await startProduct();

test('Acceptance 9: Live tracking', async () => {
  const site = await bookedTrip(product, '05:00');
  const phones = await Promise.all([
    product.openPhone(site.rider),
    product.openPhone(site.driver),
  ]);
  const [{ page }, driver] = phones;
  for (const phone of phones) {
    await phone.page.clock.install();
    await phone.restart();
  }
  async function skip(ms: number) {
    product.clock.advance(ms);
    await Promise.all(phones.map(phone => phone.page.clock.fastForward(ms)));
  }

  await press(page, 'Track bus');
  await expect(
    shown(page, 'Tracking starts when the driver departs')
  ).toBeVisible();
  const bus = page.getByRole('img', { name: /^Bus KT 4821/ });
  await expect(bus).toHaveCount(0);

  await driver.feedFix({ lat: 52, lng: 10 });
  await press(driver.page, 'Start trip');
  await expect(bus).toHaveAttribute('data-point', '52,10');
  await expect(bus).toHaveCSS('color', BLUE);
  await expect(shown(page, /^Arriving in \d+\smin$/)).toBeVisible();
  await expect(shown(driver.page, 'Sharing location')).toBeVisible();

  await driver.feedFix({ lat: 52.002, lng: 10.001, heading: 17 });
  await skip(10_000);
  await expect(bus).toHaveAttribute('data-point', '52.002,10.001');

  await driver.set({ inFront: false });
  await skip(61_000);
  await expect(bus).toHaveCSS('color', GREY);
  const { lastSeenAt } = await product
    .as(site.rider)
    .call(trackingApi.progress, { params: site.params });
  const name = `Last seen ${localTime(lastSeenAt!, site.org.timezone)}`;
  await expect(page.getByRole('heading', { name })).toBeVisible();
});
