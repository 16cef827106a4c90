// What admins see of mail that doesn't arrive.

import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { test } from 'vitest';
import { rowWith, visit } from './support/portalForms';
import { createSite, expect, startProduct } from './support/product';

const product = await startProduct();

test('Today says that mail is stuck, and a row that its address bounced', async () => {
  const { admin, rider, driver } = await createSite(product);
  await product.db.query(
    `UPDATE mail_relay SET fault = 'login', failures = 2, "pausedUntil" = '2099-01-01'`
  );
  await product.db.query('INSERT INTO bounces VALUES ($1, $2)', [
    rider.email,
    product.clock.now(),
  ]);
  await product.as(admin).call(usersApi.invite, { params: driver });

  const page = await product.openPortal(admin);
  await expect(page.getByRole('alert')).toContainText(
    /1 email has been waiting.*refuses Shiftline’s login/
  );
  await visit(page, 'Users');
  await expect(rowWith(page, rider.email)).toContainText('Email bounced');
});
