// A new rider's first minutes in the app.

import { meApi } from '@shiftline/shared/contracts/me';
import { test } from 'vitest';
import { hashPassword } from '../../packages/server/src/services/people/auth/passwords';
import { createSite, expect, startProduct } from './support/product';
import { press, shown } from './support/ride';

const product = await startProduct();

test('a new rider replaces a temporary password, and drags their home pin without location', async () => {
  const site = await createSite(product);
  const rider = await site.addUser('rider', {
    passwordHash: await hashPassword('from the admin'),
    mustChangePassword: true,
  });
  const { page, restart } = await product.openPhone(null, {
    locationPermission: 'denied',
  });

  await page.getByLabel('Work email').fill(rider.email);
  await page.getByLabel('Password').fill('from the admin');
  await press(page, 'Sign in');
  await page.getByLabel('New password').fill('three plain words');
  await press(page, 'Save password');
  await expect(shown(page, 'No upcoming trips')).toBeVisible();
  await restart();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Set on map');
  const marker = (name: string) => page.getByRole('img', { name, exact: true });
  await marker('Home').dragTo(marker('Canal Bridge'), { steps: 5 });
  await page.getByLabel(/^Home stop: Canal Bridge/).waitFor();
  await press(page, 'Save');

  await expect(shown(page, /from your home point/)).toBeVisible();
  expect(await product.as(rider).call(meApi.get)).toMatchObject({
    homeStopId: site.toWork.stops[3]!.id,
  });
});
