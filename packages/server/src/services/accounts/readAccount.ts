// A person's own account, as only they may see it.

import type { Account } from '@shiftline/shared/contracts/me';
import { prepared } from '../../db/sql';
import type { Caller, Context } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { found } from '../refusal';

const selectAccount = prepared<Omit<Account, 'organisation'>>(
  'account',
  `SELECT u.id, u."orgId", u.role, u."fullName", u.email, u."routeId",
     u."managerId", manager."fullName" AS "managerName", u."homeLat",
     u."homeLng", u."homeStopId", u.active, u."mustChangePassword",
     u."passwordHash" IS NOT NULL AS "hasPassword", (
       SELECT json_agg(json_build_object('fullName', "fullName", 'email', email)
         ORDER BY "fullName") -> 0
       FROM users WHERE "orgId" = $1 AND role = 'admin' AND active
     ) AS "transportAdmin"
   FROM users u LEFT JOIN users manager ON manager.id = u."managerId"
   WHERE u."orgId" = $1 AND u.id = $2`
);

export async function readAccount(
  ctx: Context,
  user: Pick<Caller, 'id' | 'orgId'>
): Promise<Account> {
  const [account] = await selectAccount(ctx.db, [user.orgId, user.id]);
  return {
    ...found(account, 'Account'),
    organisation: await readOrganisation(ctx, user),
  };
}
