// `npm run screenshots`: takes the README's pictures from the running product,
// on the demo site at 05:14.

import type { Page } from '@playwright/test';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { test } from 'vitest';
import { seedDemo } from '../../dev/demo/demo';
import { LOGINS } from '../../dev/demo/logins';
import { driveOtherBuses } from '../../dev/demo/otherBuses';
import { UserEntity } from '../../packages/server/src/db/entities/User';
import { berlin, expect, startProduct } from '../browser/support/product';
import { photographCode, press, shown } from '../browser/support/ride';

const FOLDER = 'docs/pictures';
const context = { deviceScaleFactor: 1.5, reducedMotion: 'reduce' } as const;
const product = await startProduct();

/** Map tiles fade in, so wait until two pictures in a row are the same. */
async function stillPicture(page: Page, path?: string) {
  let picture = Buffer.alloc(0);
  await expect
    .poll(
      async () => picture.equals((picture = await page.screenshot({ path }))),
      { intervals: [500] }
    )
    .toBe(true);
  return picture;
}

async function saveSideBySide(page: Page, pictures: Buffer[], path: string) {
  const images = pictures.map(
    picture =>
      `<img width="300" style="border-radius:32px" src="data:image/png;base64,${picture.toString('base64')}">`
  );
  const sheet = await page.context().newPage();
  await sheet.setViewportSize({ width: 1400, height: 800 });
  await sheet.setContent(
    `<main style="display:inline-flex;gap:24px;padding:24px;background:#DCE0E8">${images.join('')}</main>`
  );
  await sheet.getByRole('main').screenshot({ path });
}

test('the README’s pictures', async () => {
  const { ctx, db, clock } = product;
  const rewind = () => clock.set(berlin('2027-01-12 05:14'));
  rewind();
  await seedDemo(ctx);
  await db.query('UPDATE notifications SET acknowledged = true');
  const [seat] = await db.query(
    `SELECT "riderId", "driverId", "tripId" FROM bookings b JOIN trips t ON t.id = "tripId"
     WHERE t.status = 'started' AND b.status = 'booked' AND "stopName" = 'Market Square'`
  );
  const userWith = (id: string) => db.findOneByOrFail(UserEntity, { id });
  const open = async (id: string) =>
    product.openPhone(await userWith(id), { context });

  const { page: rider } = await open(seat.riderId);
  const portal = await product.openPortal(await userWith(LOGINS.admin.id), {
    context,
  });
  rewind();
  await driveOtherBuses(ctx);
  await Promise.all([rider.reload(), portal.reload()]);

  await expect(shown(rider, /min away/).first()).toBeVisible();
  const home = await stillPicture(rider);
  await rider.getByRole('tab', { name: 'Trips' }).click();
  await expect(shown(rider, /seats left/).first()).toBeVisible();
  const trips = await stillPicture(rider);
  await rider.getByRole('tab', { name: /^Home/ }).click();
  await rider.emulateMedia({ colorScheme: 'dark' });
  await press(rider, 'Track bus');
  await expect(shown(rider, /Arriving in/)).toBeVisible();
  const tracking = await stillPicture(rider);

  await driveOtherBuses(ctx);
  await expect(portal.getByText('Buses running')).toBeVisible();
  await stillPicture(portal, `${FOLDER}/portal.png`);

  const driver = await open(seat.driverId);
  const { position } = await product
    .as(await userWith(seat.driverId))
    .call(trackingApi.progress, { params: { id: seat.tripId } });
  await driver.feedFix(position);
  await press(driver.page, 'Share from this phone');
  await expect(shown(driver.page, 'Sharing location')).toBeVisible();
  const code = await photographCode(driver.page);
  await saveSideBySide(
    portal,
    [home, trips, tracking, code],
    `${FOLDER}/phone.png`
  );
});
