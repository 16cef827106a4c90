// Signs a user in by password or code. Every wrong guess at one reads alike,
// so nobody can find out who has an account.

import type { Credentials } from '@shiftline/shared/contracts/auth';
import { SignInCodeEntity } from '../../../db/entities/SignInCode';
import { UserEntity } from '../../../db/entities/User';
import { forbidden, unauthorised } from '../../../lib/refusal';
import {
  inTransaction,
  type Caller,
  type Context,
  type Tx,
} from '../../context';
import { matchesPassword } from './passwords';
import { resetRateLimit, spendSignInAttempt } from './rateLimits';
import { isBackupCode, tryCode } from './signInCodes';
import { startSignIn, type Grant } from './signIns';

interface SignInOptions {
  /** The caller's network address. */
  address: string;
  /** Throws to refuse someone whose credentials are right. */
  admit?: (user: Caller) => void;
}

/** Locks the user's row. Null if the password or code has changed meanwhile. */
type Proof = (tx: Tx) => Promise<UserEntity | null>;

const lockUser = ({ db }: Tx, where: { id: string; passwordHash?: string }) =>
  db.findOne(UserEntity, {
    where: { ...where, active: true },
    lock: { mode: 'for_no_key_update' },
  });

async function provePassword(
  { db, clock }: Context,
  email: string,
  password: string
): Promise<Proof | null> {
  const user = await db.findOne(UserEntity, {
    select: {
      id: true,
      active: true,
      passwordHash: true,
      passwordExpiresAt: true,
    },
    where: { email },
  });
  const matches = await matchesPassword(user?.passwordHash, password);
  if (!matches || !user?.passwordHash) return null;
  const { id, active, passwordHash, passwordExpiresAt } = user;
  if (!active) throw unauthorised('wrong_credentials.deactivated');
  if (passwordExpiresAt && passwordExpiresAt <= clock.now())
    throw unauthorised('wrong_credentials.expired');
  return tx => lockUser(tx, { id, passwordHash });
}

async function proveCode(
  ctx: Context,
  email: string,
  code: string
): Promise<Proof | null> {
  const match = await tryCode(ctx, email, code);
  if (!match) return null;
  const { userId, hash } = match;
  return async tx => {
    const user = await lockUser(tx, { id: userId });
    const { affected } = await tx.db.delete(SignInCodeEntity, { userId, hash });
    return affected ? user : null;
  };
}

export async function signIn(
  ctx: Context,
  { email, password = '', code }: Credentials,
  { address, admit }: SignInOptions
): Promise<Grant> {
  const method = code ? 'code' : 'password';
  // Counted first, so that guesses sent all at once are limited too.
  if (!isBackupCode(code))
    await spendSignInAttempt(ctx, method, { email, address });

  const proof = await (code
    ? proveCode(ctx, email, code)
    : provePassword(ctx, email, password));
  const grant =
    proof &&
    (await inTransaction(ctx, async tx => {
      const user = await proof(tx);
      if (!user) return null;
      admit?.(user);
      return startSignIn(tx, user);
    }));
  if (!grant) throw unauthorised(`wrong_credentials.${method}`);

  await resetRateLimit(ctx, method, email);
  if (code) await resetRateLimit(ctx, 'codeMail', email);
  return grant;
}

export function admitToPortal({ role }: Caller): void {
  if (role !== 'admin') throw forbidden('use_phone');
}
