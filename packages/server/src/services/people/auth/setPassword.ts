// A user chooses their own password, which ends their other sign-ins.

import type { NewPassword } from '@shiftline/shared/contracts/auth';
import { needsCurrentPassword } from '@shiftline/shared/rules/passwords';
import { UserEntity } from '../../../db/entities/User';
import { badRequest, forbidden } from '../../../lib/refusal';
import { requireActiveSession } from '../../activeSession';
import { inTransaction, type Context } from '../../context';
import { readAccount } from '../ownAccount';
import type { TokenHolder } from './accessTokens';
import { hashPassword, matchesPassword } from './passwords';
import { resetRateLimit, spendAttempt } from './rateLimits';
import { endSignIns } from './signIns';

export async function setPassword(
  ctx: Context,
  caller: TokenHolder,
  { password, currentPassword }: NewPassword
): Promise<void> {
  const account = await readAccount(ctx, caller);
  const stored = await ctx.db.findOneOrFail(UserEntity, {
    select: { id: true, passwordHash: true },
    where: { id: caller.id },
  });
  const isStored = (text: string) => matchesPassword(stored.passwordHash, text);

  if (needsCurrentPassword(account, ctx.clock.now())) {
    if (!currentPassword)
      throw forbidden('current_password.missing').at('currentPassword');
    await spendAttempt(ctx, 'currentPassword', account.email);
    // The new one is stored already when a call is repeated after a lost reply.
    if (!(await isStored(currentPassword)) && !(await isStored(password)))
      throw forbidden('current_password.wrong').at('currentPassword');
  }
  if (account.mustChangePassword && (await isStored(password)))
    throw badRequest('invalid.samePassword').at('password');

  const passwordHash = await hashPassword(password);
  await inTransaction(ctx, async tx => {
    await tx.db.update(UserEntity, caller.id, {
      passwordHash,
      mustChangePassword: false,
      passwordExpiresAt: null,
    });
    // Checked under the row's lock: an ended sign-in can't take the account back.
    await requireActiveSession(tx, caller);
    await endSignIns(tx, [caller.id], caller.signInId);
    await resetRateLimit(tx, 'password', account.email);
    await resetRateLimit(tx, 'currentPassword', account.email);
  });
}
