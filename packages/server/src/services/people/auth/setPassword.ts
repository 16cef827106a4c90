// A user chooses their own password, which ends their other sign-ins.

import { UserEntity } from '../../../db/entities/User';
import { badRequest, found } from '../../../lib/refusal';
import { requireActiveSession } from '../../activeSession';
import { inTransaction, type Context } from '../../context';
import type { TokenHolder } from './accessTokens';
import { hashPassword, matchesPassword } from './passwords';
import { resetRateLimit } from './rateLimits';
import { endSignIns } from './signIns';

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
    'account'
  );
  if (
    user.mustChangePassword &&
    (await matchesPassword(user.passwordHash, password))
  )
    throw badRequest('invalid.samePassword').at('password');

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
  await resetRateLimit(ctx, 'password', user.email);
}
