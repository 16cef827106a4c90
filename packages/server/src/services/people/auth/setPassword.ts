// A user chooses their own password, which ends their other sign-ins.

import { UserEntity } from '../../../db/entities/User';
import { inTransaction, type Context } from '../../context';
import { found, invalid } from '../../../lib/refusal';
import type { TokenHolder } from './accessTokens';
import { restoreAllowance } from './rateLimits';
import { hashPassword, matchesPassword } from './passwords';
import { endSignIns } from './signIns';
import { requireActiveSession } from '../../activeSession';

export async function setPassword(
  ctx: Context,
  caller: TokenHolder,
  password: string
): Promise<void> {
  const user = found(
    await ctx.db.findOne(UserEntity, {
      select: { email: true, passwordHash: true, mustChangePassword: true },
      where: { id: caller.id },
    }),
    'Account'
  );
  if (
    user.mustChangePassword &&
    (await matchesPassword(user.passwordHash, password))
  )
    throw invalid('Choose a password other than the temporary one', 'password');

  const passwordHash = await hashPassword(password);
  await inTransaction(ctx, async tx => {
    await tx.db.update(UserEntity, caller.id, {
      passwordHash,
      mustChangePassword: false,
    });
    // Checked under the row's lock: an ended sign-in can't take the account back.
    await requireActiveSession(tx, caller);
    await endSignIns(tx, [caller.id], caller.signInId);
  });
  await restoreAllowance(ctx, 'password', user.email);
}
