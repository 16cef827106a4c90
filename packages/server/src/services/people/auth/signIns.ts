// Starts, renews and ends sign-ins. Each is a chain of rotating refresh tokens.

import { createHash, randomBytes } from 'node:crypto';
import type { Tokens } from '@shiftline/shared/contracts/auth';
import { DAY_MS } from '@shiftline/shared/rules/time';
import { Any, LessThanOrEqual, MoreThan, Not } from 'typeorm';
import { RefreshTokenEntity, SignInEntity } from '../../../db/entities/SignIn';
import { SignInCodeEntity } from '../../../db/entities/SignInCode';
import { UserEntity } from '../../../db/entities/User';
import { queryRows } from '../../../db/sql';
import {
  inTransaction,
  type Caller,
  type Context,
  type Tx,
} from '../../context';
import { signAccessToken, signedOut } from './accessTokens';

/** Counted from the last use. */
export const SIGN_IN_LIFETIME_MS = 60 * DAY_MS;

export interface Grant {
  tokens: Tokens;
  holder: Caller;
}

const hashToken = (token: string) =>
  createHash('sha256').update(token).digest('base64url');

const lapseLine = ({ clock }: Context) =>
  new Date(clock.now().getTime() - SIGN_IN_LIFETIME_MS);

async function grantTokens(
  tx: Tx,
  holder: UserEntity,
  signInId: string,
  parentHash: string | null
): Promise<Grant> {
  const refreshToken = randomBytes(32).toString('base64url');
  await tx.db.insert(RefreshTokenEntity, {
    hash: hashToken(refreshToken),
    signInId,
    parentHash,
    issuedAt: tx.clock.now(),
  });
  const accessToken = await signAccessToken(tx, { ...holder, signInId });
  return { tokens: { accessToken, refreshToken }, holder };
}

export async function startSignIn(tx: Tx, user: UserEntity): Promise<Grant> {
  const now = tx.clock.now();
  await tx.db.update(UserEntity, user.id, { lastSignInAt: now });
  const { id } = await tx.db.save(SignInEntity, {
    orgId: user.orgId,
    userId: user.id,
    lastUsedAt: now,
  });
  return grantTokens(tx, user, id, null);
}

async function rotate(tx: Tx, hash: string): Promise<Grant | null> {
  const token = await tx.db.findOneBy(RefreshTokenEntity, { hash });
  if (!token) return null;
  const signIn = await tx.db.findOne(SignInEntity, {
    where: { id: token.signInId, lastUsedAt: MoreThan(lapseLine(tx)) },
    lock: { mode: 'pessimistic_write' },
  });
  if (!signIn) return null;

  const user = await tx.db.findOneBy(UserEntity, {
    id: signIn.userId,
    active: true,
  });
  // The chain has moved past this token, so two parties hold copies of it.
  const isReused = ![hash, token.parentHash].includes(signIn.lastUsedHash);
  if (!user || isReused) {
    await tx.db.delete(SignInEntity, signIn.id);
    tx.publish({ userIds: [signIn.userId] }, 'session:ended', null);
    return null;
  }
  await tx.db.update(SignInEntity, signIn.id, {
    lastUsedHash: hash,
    lastUsedAt: tx.clock.now(),
  });
  return grantTokens(tx, user, signIn.id, hash);
}

/** Null when the token belongs to no living sign-in. */
export const tryRenewing = (ctx: Context, refreshToken: string) =>
  inTransaction(ctx, tx => rotate(tx, hashToken(refreshToken)));

export async function renewSignIn(
  ctx: Context,
  refreshToken: string
): Promise<Grant> {
  // Refused after the commit, so that the ending of a chain is kept.
  const grant = await tryRenewing(ctx, refreshToken);
  if (!grant) throw signedOut();
  return grant;
}

export async function signOut(
  { db, publish }: Context,
  refreshToken: string
): Promise<void> {
  const [ended] = await queryRows<{ userId: string }>(
    db,
    `DELETE FROM sign_ins
     WHERE id = (SELECT "signInId" FROM refresh_tokens WHERE hash = $1)
     RETURNING "userId"`,
    [hashToken(refreshToken)]
  );
  if (ended) publish({ userIds: [ended.userId] }, 'session:ended', null);
}

/** Their sockets close too. That of a spared sign-in connects again. */
export async function endSignIns(
  tx: Tx,
  userIds: readonly string[],
  sparedSignInId?: string
): Promise<void> {
  await tx.db.delete(SignInCodeEntity, { userId: Any(userIds) });
  await tx.db.delete(SignInEntity, {
    userId: Any(userIds),
    ...(sparedSignInId && { id: Not(sparedSignInId) }),
  });
  tx.publish({ userIds }, 'session:ended', null);
}

export async function deleteLapsedSignIns(ctx: Context): Promise<void> {
  const line = lapseLine(ctx);
  await ctx.db.delete(SignInEntity, { lastUsedAt: LessThanOrEqual(line) });
  await queryRows(
    ctx.db,
    `DELETE FROM refresh_tokens USING sign_ins
     WHERE sign_ins.id = "signInId" AND "issuedAt" <= $1 AND hash <> "lastUsedHash"`,
    [line]
  );
}
