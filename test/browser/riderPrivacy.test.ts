// What the app reads and sends of a rider's location.

import { test } from 'vitest';
import { berlin, createSite, expect, startProduct } from './support/product';
import { photographCode, press, shown } from './support/ride';

const product = await startProduct();

test('a rider’s whole journey watches no location and sends only the home pin', async () => {
  const site = await createSite(product);
  const trip = await site.addTrip(berlin('2027-01-12 05:00'));
  const rider = await product.openPhone(site.rider);
  const { page } = rider;

  const sent: string[] = [];
  page.on('request', request => {
    if (request.url().startsWith('http'))
      sent.push(
        `${request.method()} ${request.url().replace(product.url, '')} ${request.postData()}`
      );
  });
  page.on('websocket', socket =>
    socket.on('framesent', ({ payload }) => sent.push(`socket ${payload}`))
  );
  await rider.restart();
  await rider.feedFix({ lat: 52.0412, lng: 10.0315 });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, /Set on map/);
  await press(page, 'Use my location');
  await press(page, 'Save');
  await page.getByRole('tab', { name: 'Trips' }).click();
  await press(page, /^Book /);
  await page.getByRole('tab', { name: 'Home', exact: true }).click();
  await press(page, 'Track bus');

  product.clock.set(trip.departAt);
  const driver = await product.openPhone(site.driver);
  await driver.feedFix(trip.stops[0]!);
  await press(driver.page, 'Start trip');
  await expect(shown(page, /^Arriving in/)).toBeVisible();
  await press(page, 'Scan to board');
  await rider.showCamera(await photographCode(driver.page));
  await press(page, 'Done');
  await expect(shown(page, /min to go$/)).toBeVisible();

  for (const button of ['Close', 'End trip', 'End trip now'])
    await press(driver.page, button);
  await expect(shown(page, 'This trip has ended')).toBeVisible();

  expect(await driver.usage()).toMatchObject({
    watchesRunning: 0,
    awakeHolds: 0,
  });
  expect(await rider.usage()).toMatchObject({
    watchesStarted: 0,
    locationReads: 1,
  });
  expect(sent.filter(line => /(lat|lng)["=]|\d\.\d{2}/i.test(line))).toEqual([
    expect.stringMatching(/^PUT \/me\/home .*52\.0412/),
  ]);
});
