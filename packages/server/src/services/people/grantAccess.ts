// The two ways an admin lets someone in: an invitation or a temporary password.

import { UserEntity } from '../../db/entities/User';
import { resetRateLimit } from './auth/rateLimits';
import { inviteUsers } from './invitations';
import { hashPassword, makeTemporaryPassword } from './auth/passwords';
import { endSignIns } from './auth/signIns';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Context, Tx } from '../context';
import { conflict } from '../../lib/refusal';
import { changeSetup } from '../organisations/lockSetup';
import { readUser } from './readUsers';

async function readActiveUser(tx: Tx, caller: Caller, id: string) {
  const user = await readUser(tx, caller, id);
  if (!user.active) throw conflict('deactivated', { name: user.fullName });
  return user;
}

export const resendInvitation = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const { fullName, noMailbox } = await readActiveUser(tx, caller, id);
    if (noMailbox) throw conflict('no_mailbox', { name: fullName });
    await inviteUsers(tx, caller, [id]);
    await recordActivity(tx, caller, 'user.invited', id, { name: fullName });
  });

export async function issueTemporaryPassword(
  ctx: Context,
  caller: Caller,
  id: string
) {
  // It would sign the admin out before they could read it.
  if (id === caller.id) throw conflict('own_account.password');
  const password = makeTemporaryPassword();
  const passwordHash = await hashPassword(password);
  const { email } = await changeSetup(ctx, caller, async tx => {
    const user = await readActiveUser(tx, caller, id);
    await tx.db.update(UserEntity, id, {
      passwordHash,
      mustChangePassword: true,
    });
    await endSignIns(tx, [id]);
    await recordActivity(tx, caller, 'user.passwordIssued', id, {
      name: user.fullName,
    });
    return user;
  });
  await resetRateLimit(ctx, 'password', email);
  return { password };
}
